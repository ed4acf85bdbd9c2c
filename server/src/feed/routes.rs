use actix_web::{
    get,
    web::{Data, Json},
};

use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor},
    posts::{Post, load_post_page},
    state::AppState,
};

/// Lists the posts and reels of the caller, followed users, connections and joined groups, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/feed")]
pub async fn list_feed(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<Post>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let sort_keys = sqlx::query_file_as!(
        TimeCursor,
        "src/feed/select_feed_page.sql",
        user.id,
        state.clock.now(),
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_post_page(&state, user.id, &page, sort_keys).await?))
}
