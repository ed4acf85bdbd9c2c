use actix_web::{
    get,
    web::{Data, Json},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::placements::{FeedPlacement, PlacementProgress, plan_placements};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{PageQuery, TimeCursor},
    posts::{Post, load_posts},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FeedPage {
    items: Vec<Post>,
    /// The promoted posts and ads to show between `items`.
    placements: Vec<FeedPlacement>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// Lists the posts and reels of the caller, followed users, connections and joined groups, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = FeedPage)))]
#[get("/feed")]
pub async fn list_feed(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<FeedPage>> {
    let cursor = page.decode_cursor()?.unwrap_or_else(FeedCursor::for_first_page);
    let sort_keys = sqlx::query_file_as!(
        TimeCursor,
        "src/feed/select_feed_page.sql",
        user.id,
        state.clock.now(),
        cursor.sort_key.time,
        cursor.sort_key.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let post_ids: Vec<Uuid> = sort_keys.iter().take(page.page_size()).map(|sort_key| sort_key.id).collect();
    let plan = plan_placements(&state, user.id, &post_ids, cursor.progress).await?;
    let get_cursor = |sort_key: &TimeCursor| FeedCursor { sort_key: *sort_key, progress: plan.progress };
    let next_cursor = page.build_page(sort_keys, get_cursor, drop).next_cursor;

    let posts =
        load_posts(&state, user.id, &[post_ids.clone(), plan.list_promoted_post_ids()].concat()).await?;
    let (items, promoted_posts) = posts.into_iter().partition(|post| post_ids.contains(&post.id));
    let placements = plan.into_placements(&state, user.id, promoted_posts);
    Ok(Json(FeedPage { items, placements, next_cursor }))
}

#[derive(Serialize, Deserialize)]
struct FeedCursor {
    sort_key: TimeCursor,
    progress: PlacementProgress,
}

impl FeedCursor {
    fn for_first_page() -> Self {
        Self { sort_key: TimeCursor::NEWEST, progress: PlacementProgress::default() }
    }
}
