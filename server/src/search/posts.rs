use actix_web::{
    get,
    web::{Data, Json},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor, ValidQuery},
    posts::{Post, load_posts},
    state::AppState,
    users::{begin_search_transaction, prepare_search_query},
};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchText {
    #[garde(length(chars, max = 100))]
    pub query: String,
}

#[derive(Serialize, Deserialize)]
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
    let mut transaction = begin_search_transaction(&state.pool).await?;
    let rows = sqlx::query!(
        r#"SELECT rank AS "rank!", created_at AS "created_at!", id AS "id!"
           FROM visible_posts($1, $2), LATERAL (
               SELECT CASE WHEN ltrim(normalize_search_text($3), '#') = ANY (normalize_labels(tags)) THEN 2
                           WHEN strpos(normalize_search_text(caption), normalize_search_text($3)) > 0 THEN 1
                           ELSE 0 END AS rank
           ) ranking
           WHERE status = 'published' AND kind <> 'story' AND caption <> ''
             AND (build_keyword_vector(ARRAY[caption]) @@ build_keyword_query($3)
                  OR normalize_search_text(caption) LIKE '%' || escape_like_pattern(normalize_search_text($3)) || '%')
             AND (rank, created_at, id) < ($4, $5, $6)
           ORDER BY rank DESC, created_at DESC, id DESC LIMIT $7"#,
        viewer_id,
        state.clock.now(),
        prepare_search_query(Some(query)),
        cursor.rank,
        cursor.sort_key.time,
        cursor.sort_key.id,
        page.row_limit(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    let id_page = page.build_page(
        rows,
        |row| PostCursor { rank: row.rank, sort_key: TimeCursor { time: row.created_at, id: row.id } },
        |row| row.id,
    );
    Ok(Page { items: load_posts(state, viewer_id, &id_page.items).await?, next_cursor: id_page.next_cursor })
}
