use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::{Poll, PollOption, Post, PostGroup, PostKind, PostStatus};
use crate::{
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor},
    media::{MediaFailureCode, MediaRecord},
    state::AppState,
    users::UserRecord,
};

/// Loads those of `post_ids` that the viewer may see, in the given order, with one statement.
pub async fn load_posts(state: &AppState, viewer_id: Uuid, post_ids: &[Uuid]) -> ApiResult<Vec<Post>> {
    let now = state.clock.now();
    let rows = sqlx::query_file!("src/posts/load_posts.sql", viewer_id, now, post_ids)
        .fetch_all(&state.pool)
        .await?;
    let signer = state.create_media_signer();
    let posts = rows.into_iter().map(|row| Post {
        id: row.id,
        can_delete: row.author.id == viewer_id || row.group_owner_id == Some(viewer_id),
        author: row.author.into_summary(&signer),
        group: row.group_id.zip(row.group_name).map(|(id, name)| PostGroup {
            id,
            name,
            is_private: row.is_private,
        }),
        kind: row.kind,
        status: row.status,
        failure_code: row.failure_code,
        caption: row.caption,
        tags: row.tags,
        media: signer.sign_media_list(row.media),
        template_id: row.template_id,
        poll: row.poll_options.zip(row.poll_closes_at).map(|(texts, closes_at)| Poll {
            options: std::iter::zip(texts, row.vote_counts.unwrap_or_default())
                .map(|(text, vote_count)| PollOption { text, vote_count })
                .collect(),
            voted_option_index: row.voted_option_index,
            closes_at,
            is_closed: closes_at <= now,
        }),
        like_count: row.like_count,
        comment_count: row.comment_count,
        is_liked: row.is_liked,
        is_author_followed: row.is_author_followed,
        is_portfolio: row.is_portfolio,
        is_demo_reel: row.is_demo_reel,
        is_edited: row.edited_at.is_some(),
        expires_at: row.expires_at,
        created_at: row.created_at,
    });
    Ok(posts.collect())
}

pub async fn load_post(state: &AppState, viewer_id: Uuid, post_id: Uuid) -> ApiResult<Post> {
    load_posts(state, viewer_id, &[post_id]).await?.pop().ok_or_else(|| ApiError::not_found("post", post_id))
}

/// Turns the sort keys that a list query selected into a page of posts.
pub async fn load_post_page(
    state: &AppState,
    viewer_id: Uuid,
    page: &PageQuery,
    sort_keys: Vec<TimeCursor>,
) -> ApiResult<Page<Post>> {
    let id_page = page.build_page(sort_keys, |sort_key| *sort_key, |sort_key| sort_key.id);
    Ok(Page { items: load_posts(state, viewer_id, &id_page.items).await?, next_cursor: id_page.next_cursor })
}

/// Returns the author of a published post that the viewer may see, or fails with 404.
pub async fn get_post_author_id(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"SELECT author_id AS "author_id!" FROM visible_posts($1, $2) WHERE id = $3 AND status = 'published'"#,
        viewer_id,
        now,
        post_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("post", post_id))
}
