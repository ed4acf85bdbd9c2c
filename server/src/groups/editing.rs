use actix_web::{
    get, post, put,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Group, GroupErrorCode, GroupVisibility,
    queries::{load_group, lock_owned_group},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader, ValidJson},
    media::{MediaKind, attach_media, replace_images},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct GroupRequest {
    #[garde(length(chars, min = 3, max = 60))]
    name: String,
    #[garde(length(chars, max = 1000))]
    description: String,
    visibility: GroupVisibility,
    cover_key: Option<Uuid>,
}

/// Creates a group that the caller owns.
#[utoipa::path(params(OptionalIdempotencyKeyHeader), request_body = GroupRequest, responses((status = 200, body = Group)))]
#[post("/groups")]
pub async fn create_group(
    state: Data<AppState>,
    user: AuthenticatedUser,
    request: IdempotentJson<GroupRequest>,
) -> ApiResult<Json<Group>> {
    let (body, now) = (&request.body, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, now).await?;
    if claim.is_first_use {
        attach_media(&mut transaction, user.id, MediaKind::Image, body.cover_key.as_slice()).await?;
        sqlx::query!(
            "WITH new_group AS (
                 INSERT INTO groups (id, owner_id, name, description, visibility, cover_key, created_at)
                 VALUES ($1, $2, $3, $4, $5, $6, $7)
             )
             INSERT INTO group_members (group_id, user_id, role, created_at) VALUES ($1, $2, 'owner', $7)",
            claim.resource_id,
            user.id,
            body.name,
            body.description,
            body.visibility as GroupVisibility,
            body.cover_key,
            now,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    Ok(Json(load_group(&state, user.id, claim.resource_id).await?))
}

/// Returns a group. A private group's name and description are visible to everyone.
#[utoipa::path(responses((status = 200, body = Group)))]
#[get("/groups/{groupId}")]
pub async fn get_group(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<Json<Group>> {
    Ok(Json(load_group(&state, user.id, *path).await?))
}

/// Replaces a group's details. A private group stays private, because its posts were written for members only.
#[utoipa::path(request_body = GroupRequest, responses((status = 200, body = Group)))]
#[put("/groups/{groupId}")]
pub async fn update_group(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    ValidJson(request): ValidJson<GroupRequest>,
) -> ApiResult<Json<Group>> {
    let mut transaction = state.pool.begin().await?;
    let group = lock_owned_group(&mut transaction, user.id, *path).await?;
    if group.visibility == GroupVisibility::Private && request.visibility == GroupVisibility::Public {
        let message = format!("visibility of group {} cannot change from private to public", group.id);
        return Err(ApiError::conflict(GroupErrorCode::GroupCannotBecomePublic, message));
    }
    let (old_keys, new_keys) = (group.cover_key.as_slice(), request.cover_key.as_slice());
    replace_images(&mut transaction, user.id, old_keys, new_keys, state.clock.now()).await?;
    sqlx::query!(
        "UPDATE groups SET name = $2, description = $3, visibility = $4, cover_key = $5 WHERE id = $1",
        group.id,
        request.name,
        request.description,
        request.visibility as GroupVisibility,
        request.cover_key,
    )
    .execute(&mut *transaction)
    .await?;
    if group.visibility != request.visibility {
        clear_portfolio_flags(&mut transaction, group.id).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_group(&state, user.id, group.id).await?))
}

/// A post in a private group can be neither portfolio work nor a demo reel.
async fn clear_portfolio_flags(transaction: &mut PgConnection, group_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH updated_posts AS (
             UPDATE posts SET is_portfolio = false, becomes_demo_reel = false
             WHERE group_id = $1 AND (is_portfolio OR becomes_demo_reel)
         )
         UPDATE users SET demo_reel_post_id = NULL
         WHERE demo_reel_post_id IN (SELECT id FROM posts WHERE group_id = $1)",
        group_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
