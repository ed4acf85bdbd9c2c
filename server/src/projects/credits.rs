//! Reads credits. Database triggers offer them: see `update_credit_offers`.

use actix_web::{
    get,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Project, models::ProjectRecord};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor},
    state::AppState,
    users::{UserRecord, UserSummary},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Credit {
    id: Uuid,
    role: String,
    user: UserSummary,
    /// The project's owner.
    owner: UserSummary,
    /// Null for a private project, unless the caller is its owner.
    #[schema(required)]
    project: Option<Project>,
    /// Whether both sides have confirmed it.
    is_confirmed: bool,
    /// Whether it waits for the caller.
    needs_confirmation: bool,
    created_at: DateTime<Utc>,
}

/// Lists a user's confirmed credits, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Credit>)))]
#[get("/users/{userId}/credits")]
pub async fn list_user_credits(
    state: Data<AppState>,
    user: AuthenticatedUser,
    credited_user_id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Credit>>> {
    Ok(Json(find_confirmed_credits(&state, user.id, *credited_user_id, &page).await?))
}

pub async fn find_confirmed_credits(
    state: &AppState,
    viewer_id: Uuid,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Credit>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let credit_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM visible_credits($1)
           WHERE user_id = $2 AND is_confirmed AND (created_at, id) < ($3, $4)
           ORDER BY created_at DESC, id DESC LIMIT $5"#,
        viewer_id,
        user_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    load_credit_page(state, viewer_id, page, &credit_ids).await
}

/// Lists the credits of the caller and of their projects, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Credit>)))]
#[get("/me/credits")]
pub async fn list_own_credits(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<Credit>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    // OFFSET 0 keeps the sort ahead of the visibility check, which then stops at the limit.
    let credit_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!"
           FROM (SELECT id, created_at FROM credits
                 WHERE (user_id = $1 OR project_id = ANY (ARRAY(SELECT id FROM projects WHERE owner_id = $1)))
                   AND (created_at, id) < ($2, $3)
                 ORDER BY created_at DESC, id DESC OFFSET 0) credit
           WHERE (SELECT true FROM visible_credits($1) WHERE id = credit.id)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_credit_page(&state, user.id, &page, &credit_ids).await?))
}

pub async fn load_project_credits(
    state: &AppState,
    viewer_id: Uuid,
    project_id: Uuid,
) -> ApiResult<Vec<Credit>> {
    let credit_ids = sqlx::query_scalar!("SELECT id FROM credits WHERE project_id = $1", project_id)
        .fetch_all(&state.pool)
        .await?;
    load_credits(state, viewer_id, &credit_ids).await
}

async fn load_credit_page(
    state: &AppState,
    viewer_id: Uuid,
    page: &PageQuery,
    credit_ids: &[Uuid],
) -> ApiResult<Page<Credit>> {
    let credits = load_credits(state, viewer_id, credit_ids).await?;
    let get_cursor = |credit: &Credit| TimeCursor { time: credit.created_at, id: credit.id };
    Ok(page.build_page(credits, get_cursor, |credit| credit))
}

/// Returns those of `credit_ids` that `viewer_id` may see, newest first.
async fn load_credits(state: &AppState, viewer_id: Uuid, credit_ids: &[Uuid]) -> ApiResult<Vec<Credit>> {
    if credit_ids.is_empty() {
        return Ok(Vec::new());
    }
    let rows = sqlx::query!(
        r#"SELECT credit.id AS "id!", credit.role AS "role!", is_confirmed AS "is_confirmed!",
                  credit.created_at AS "created_at!",
                  (user_id = $1 AND NOT is_confirmed_by_user) OR (owner_id = $1 AND NOT is_confirmed_by_owner)
                      AS "needs_confirmation!",
                  (SELECT record FROM user_records record WHERE id = user_id) AS "user!: UserRecord",
                  (SELECT record FROM user_records record WHERE id = owner_id) AS "owner!: UserRecord",
                  (SELECT record FROM visible_projects($1) JOIN project_records record USING (id)
                   WHERE id = project_id) AS "project: ProjectRecord"
           FROM visible_credits($1) credit JOIN projects ON projects.id = project_id
           WHERE credit.id = ANY ($2) ORDER BY credit.created_at DESC, credit.id DESC"#,
        viewer_id,
        credit_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    let credits = rows.into_iter().map(|row| Credit {
        id: row.id,
        role: row.role,
        user: row.user.into_summary(&signer),
        owner: row.owner.into_summary(&signer),
        project: row.project.map(|project| project.into_project(&signer)),
        is_confirmed: row.is_confirmed,
        needs_confirmation: row.needs_confirmation,
        created_at: row.created_at,
    });
    Ok(credits.collect())
}
