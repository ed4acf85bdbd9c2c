use actix_web::{
    HttpResponse, delete,
    web::{Data, Path},
};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    media::release_media,
    state::AppState,
};

/// Deletes a post with its media. The author and the owner of the post's group may do so.
#[utoipa::path(responses((status = 204)))]
#[delete("/posts/{postId}")]
pub async fn delete_post(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    // Not visible_posts: an author who left a private group can still delete what they posted there.
    let post_id = sqlx::query_scalar!(
        "SELECT posts.id FROM posts LEFT JOIN groups ON groups.id = group_id
         WHERE posts.id = $1 AND $2 IN (author_id, groups.owner_id)",
        *post_id,
        user.id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("own post", post_id))?;
    delete_posts(&mut transaction, &[post_id], state.clock.now()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

pub async fn delete_posts(
    transaction: &mut PgConnection,
    post_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let media_keys =
        sqlx::query_scalar!("DELETE FROM posts WHERE id = ANY ($1) RETURNING media_keys", post_ids)
            .fetch_all(&mut *transaction)
            .await?;
    release_post_resources(transaction, post_ids, &media_keys.concat(), now).await
}

pub async fn delete_group_posts(
    transaction: &mut PgConnection,
    group_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let post_ids = sqlx::query_scalar!("SELECT id FROM posts WHERE group_id = $1", group_id)
        .fetch_all(&mut *transaction)
        .await?;
    delete_posts(transaction, &post_ids, now).await
}

/// A moderator's removal. The row stays, so that the audit log can refer to it.
pub async fn remove_post(transaction: &mut PgConnection, post_id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
    let media_keys = sqlx::query_scalar!(
        "UPDATE posts SET status = 'removed' WHERE id = $1 RETURNING media_keys",
        post_id
    )
    .fetch_all(&mut *transaction)
    .await?;
    sqlx::query!("UPDATE users SET demo_reel_post_id = NULL WHERE demo_reel_post_id = $1", post_id)
        .execute(&mut *transaction)
        .await?;
    release_post_resources(transaction, &[post_id], &media_keys.concat(), now).await
}

pub async fn delete_expired_stories(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let post_ids =
        sqlx::query_scalar!("SELECT id FROM posts WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED", now)
            .fetch_all(&mut *transaction)
            .await?;
    delete_posts(&mut transaction, &post_ids, now).await?;
    Ok(transaction.commit().await?)
}

async fn release_post_resources(
    transaction: &mut PgConnection,
    post_ids: &[Uuid],
    media_keys: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    release_media(transaction, media_keys, now).await?;
    sqlx::query!("DELETE FROM notifications WHERE subject_id = ANY ($1) AND kind <> 'moderation'", post_ids)
        .execute(transaction)
        .await?;
    Ok(())
}
