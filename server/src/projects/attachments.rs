//! Links the owner's calls, orders and posts to a project.

use actix_web::{
    HttpResponse, delete, put,
    web::{Data, Path},
};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ProjectErrorCode, queries::lock_own_project};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::ValidJson,
    state::AppState,
};

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum AttachmentType {
    CastingCall,
    Order,
    Post,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct AttachmentRequest {
    item_type: AttachmentType,
    /// The character that a call casts, or the location name of the scenes that an order books.
    #[garde(length(chars, min = 1, max = 200))]
    breakdown_name: Option<String>,
}

/// Attaches a call that the caller created, an order that they placed or a post that they wrote.
#[utoipa::path(request_body = AttachmentRequest, responses((status = 204)))]
#[put("/projects/{projectId}/attachments/{itemId}")]
pub async fn attach_project_item(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<AttachmentRequest>,
) -> ApiResult<HttpResponse> {
    let (project_id, item_id) = *path;
    let mut transaction = state.pool.begin().await?;
    lock_own_project(&mut transaction, user.id, project_id).await?;
    let attached_project_id = insert_link(&mut transaction, user.id, project_id, item_id, &request)
        .await?
        .ok_or_else(|| ApiError::not_found(&format!("own {:?}", request.item_type), item_id))?;
    if attached_project_id != project_id {
        let message = format!("item {item_id} is attached to project {attached_project_id}");
        return Err(ApiError::conflict(ProjectErrorCode::AttachedToOtherProject, message));
    }
    update_credit_offers(&mut transaction, project_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Detaches a call, an order or a post, and withdraws the unconfirmed credits that it offered.
#[utoipa::path(responses((status = 204)))]
#[delete("/projects/{projectId}/attachments/{itemId}")]
pub async fn detach_project_item(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (project_id, item_id) = *path;
    let mut transaction = state.pool.begin().await?;
    lock_own_project(&mut transaction, user.id, project_id).await?;
    sqlx::query!(
        "WITH deleted_call AS (DELETE FROM project_calls WHERE project_id = $1 AND call_id = $2),
              deleted_order AS (DELETE FROM project_orders WHERE project_id = $1 AND order_id = $2)
         DELETE FROM project_posts WHERE project_id = $1 AND post_id = $2",
        project_id,
        item_id,
    )
    .execute(&mut *transaction)
    .await?;
    update_credit_offers(&mut transaction, project_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the project that the item belongs to, which is its earlier one if it had one, or `None` if the item is
/// not the user's.
async fn insert_link(
    transaction: &mut PgConnection,
    user_id: Uuid,
    project_id: Uuid,
    item_id: Uuid,
    request: &AttachmentRequest,
) -> sqlx::Result<Option<Uuid>> {
    let query = match request.item_type {
        AttachmentType::CastingCall => sqlx::query_scalar!(
            "INSERT INTO project_calls (call_id, project_id, character_name)
             SELECT id, $3, $4 FROM visible_casting_calls($1) WHERE id = $2 AND creator_id = $1
             ON CONFLICT (call_id) DO UPDATE SET character_name = $4 RETURNING project_id",
            user_id,
            item_id,
            project_id,
            request.breakdown_name,
        ),
        AttachmentType::Order => sqlx::query_scalar!(
            "INSERT INTO project_orders (order_id, project_id, location_name)
             SELECT id, $3, $4 FROM orders WHERE id = $2 AND buyer_id = $1
             ON CONFLICT (order_id) DO UPDATE SET location_name = $4 RETURNING project_id",
            user_id,
            item_id,
            project_id,
            request.breakdown_name,
        ),
        AttachmentType::Post => sqlx::query_scalar!(
            "INSERT INTO project_posts (post_id, project_id)
             SELECT id, $3 FROM posts WHERE id = $2 AND author_id = $1 AND kind <> 'story' AND status <> 'removed'
             ON CONFLICT (post_id) DO UPDATE SET post_id = $2 RETURNING project_id",
            user_id,
            item_id,
            project_id,
        ),
    };
    query.fetch_optional(transaction).await
}

async fn update_credit_offers(transaction: &mut PgConnection, project_id: Uuid) -> ApiResult<()> {
    sqlx::query!("SELECT FROM update_credit_offers($1)", project_id).execute(transaction).await?;
    Ok(())
}
