use actix_web::{
    get,
    web::{Data, Json},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use super::post_matches::{PostSearch, RANKS};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor, ValidQuery},
    posts::{Post, load_posts, normalize_tag},
    state::AppState,
    text_search::{fetch_tiers, prepare_search_query},
};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchText {
    #[garde(length(chars, max = 100))]
    pub query: String,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
struct PostCursor {
    rank: i32,
    sort_key: TimeCursor,
}

const FIRST_PAGE: PostCursor = PostCursor { rank: i32::MAX, sort_key: TimeCursor::NEWEST };

/// Searches the captions of posts and reels. A matching tag ranks first, then the exact phrase, then all of its
/// words; within a rank the newest comes first. An empty query finds nothing.
#[utoipa::path(params(SearchText, PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/search/posts")]
pub async fn search_posts(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(text): ValidQuery<SearchText>,
    page: PageQuery,
) -> ApiResult<Json<Page<Post>>> {
    Ok(Json(find_posts(&state, user.id, &text.query, &page).await?))
}

pub async fn find_posts(
    state: &AppState,
    viewer_id: Uuid,
    query: &str,
    page: &PageQuery,
) -> ApiResult<Page<Post>> {
    let cursor = page.decode_cursor()?.unwrap_or(FIRST_PAGE);
    let Some(query) = prepare_search_query(Some(query)) else {
        return Ok(Page { items: Vec::new(), next_cursor: None });
    };
    let search = PostSearch { viewer_id, now: state.clock.now(), tag: normalize_tag(&query), query };
    let ranks = RANKS.into_iter().filter(|rank| *rank <= cursor.rank);
    let rows = fetch_tiers(&state.pool, ranks, page.row_limit(), async |connection, rank, row_limit| {
        let before = if rank == cursor.rank { cursor.sort_key } else { TimeCursor::NEWEST };
        let sort_keys = search.fetch_rank(connection, rank, before, row_limit).await?;
        Ok(sort_keys.into_iter().map(|sort_key| PostCursor { rank, sort_key }).collect())
    })
    .await?;
    let id_page = page.build_page(rows, |row| *row, |row| row.sort_key.id);
    Ok(Page { items: load_posts(state, viewer_id, &id_page.items).await?, next_cursor: id_page.next_cursor })
}
