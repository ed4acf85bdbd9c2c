use actix_web::{
    HttpResponse, get, put,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{Page, PageQuery, TimeCursor},
    state::AppState,
    users::{UserRecord, UserSummary},
};

/// Records that the caller saw a story. A repeat changes nothing.
#[utoipa::path(responses((status = 204)))]
#[put("/stories/{storyId}/view")]
pub async fn mark_story_viewed(
    state: Data<AppState>,
    user: AuthenticatedUser,
    story_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    get_story_author_id(&state, user.id, *story_id).await?;
    sqlx::query!(
        "INSERT INTO story_views (story_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        *story_id,
        user.id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await
    .map_constraint("story_views_story_id_fkey", || ApiError::not_found("story", *story_id))?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists who saw the caller's own story, most recent first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<UserSummary>)))]
#[get("/stories/{storyId}/viewers")]
pub async fn list_story_viewers(
    state: Data<AppState>,
    user: AuthenticatedUser,
    story_id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<UserSummary>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    if get_story_author_id(&state, user.id, *story_id).await? != user.id {
        return Err(ApiError::not_found("own story", *story_id));
    }
    let rows = sqlx::query!(
        r#"SELECT viewer AS "viewer!: UserRecord", created_at
           FROM story_views JOIN visible_users($1) viewer ON viewer.id = user_id
           WHERE story_id = $2 AND user_id <> $1 AND (created_at, user_id) < ($3, $4)
           ORDER BY created_at DESC, user_id DESC LIMIT $5"#,
        user.id,
        *story_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.viewer.id },
        |row| row.viewer.into_summary(&signer),
    )))
}

/// Fails with 404 unless `story_id` is an active story that the viewer may see.
async fn get_story_author_id(state: &AppState, viewer_id: Uuid, story_id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"SELECT author_id AS "author_id!" FROM visible_stories($1, $2) WHERE id = $3"#,
        viewer_id,
        state.clock.now(),
        story_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("story", story_id))
}
