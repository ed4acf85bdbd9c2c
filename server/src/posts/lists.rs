use actix_web::{
    get,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{Post, load_post, load_post_page, markup::normalize_tag};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
    text::normalize_text,
};

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum UserPostFilter {
    Portfolio,
    /// Published videos that can be the demo reel.
    Videos,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct UserPostQuery {
    #[param(inline)]
    filter: Option<UserPostFilter>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct TagQuery {
    #[garde(length(chars, min = 1, max = 2200))]
    tag: String,
}

/// Returns one post, reel or story.
#[utoipa::path(responses((status = 200, body = Post)))]
#[get("/posts/{postId}")]
pub async fn get_post(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
) -> ApiResult<Json<Post>> {
    Ok(Json(load_post(&state, user.id, *post_id).await?))
}

/// Lists a user's posts and reels, newest first. The author also sees those that are not published yet.
#[utoipa::path(params(UserPostQuery, PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/users/{userId}/posts")]
pub async fn list_user_posts(
    state: Data<AppState>,
    user: AuthenticatedUser,
    author_id: Path<Uuid>,
    ValidQuery(query): ValidQuery<UserPostQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<Post>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let sort_keys = sqlx::query_as!(
        TimeCursor,
        r#"SELECT created_at AS "time!", id AS "id!" FROM visible_posts($1, $2) post
           WHERE author_id = $3 AND kind <> 'story' AND (created_at, id) < ($4, $5)
             AND (NOT $7 OR (is_portfolio AND status = 'published'))
             AND (NOT $8 OR (status = 'published'
                             AND (SELECT media.kind FROM media WHERE key = post.media_keys[1]) = 'video'
                             AND NOT EXISTS (SELECT FROM groups WHERE id = post.group_id AND visibility = 'private')))
           ORDER BY created_at DESC, id DESC LIMIT $6"#,
        user.id,
        state.clock.now(),
        *author_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
        query.filter == Some(UserPostFilter::Portfolio),
        query.filter == Some(UserPostFilter::Videos),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_post_page(&state, user.id, &page, sort_keys).await?))
}

/// Lists a group's posts, newest first. The list is empty for a private group that the caller is not in.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/groups/{groupId}/posts")]
pub async fn list_group_posts(
    state: Data<AppState>,
    user: AuthenticatedUser,
    group_id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Post>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let sort_keys = sqlx::query_as!(
        TimeCursor,
        r#"SELECT created_at AS "time!", id AS "id!" FROM visible_posts($1, $2)
           WHERE group_id = $3 AND status = 'published' AND (created_at, id) < ($4, $5)
           ORDER BY created_at DESC, id DESC LIMIT $6"#,
        user.id,
        state.clock.now(),
        *group_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_post_page(&state, user.id, &page, sort_keys).await?))
}

/// Lists the posts and reels with a tag, newest first.
#[utoipa::path(params(TagQuery, PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/tagged-posts")]
pub async fn list_tag_posts(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(query): ValidQuery<TagQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<Post>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let sort_keys = sqlx::query_as!(
        TimeCursor,
        r#"SELECT created_at AS time, post_id AS id FROM post_tags
           WHERE tag = $3 AND (created_at, post_id) < ($4, $5)
             AND (SELECT kind <> 'story' AND status = 'published' FROM visible_posts($1, $2) WHERE id = post_id)
           ORDER BY created_at DESC, post_id DESC LIMIT $6"#,
        user.id,
        state.clock.now(),
        normalize_tag(&normalize_text(&query.tag)),
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_post_page(&state, user.id, &page, sort_keys).await?))
}

/// Lists everyone's reels, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/reels")]
pub async fn list_reels(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<Post>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let sort_keys = sqlx::query_as!(
        TimeCursor,
        r#"SELECT created_at AS "time!", id AS "id!" FROM visible_posts($1, $2)
           WHERE kind = 'reel' AND status = 'published' AND (created_at, id) < ($3, $4)
           ORDER BY created_at DESC, id DESC LIMIT $5"#,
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
