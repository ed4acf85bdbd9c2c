use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::markup::extract_mentioned_handles;
use crate::{
    error::ApiResult,
    media::release_media,
    notifications::{NewNotification, NotificationKind, notify_users},
    subject::SubjectType,
};

const STORY_LIFETIME: TimeDelta = TimeDelta::hours(24);

/// Makes an `uploading` post visible. Its position in feeds and a story's 24 hours both start at `now`.
pub async fn publish_post(
    transaction: &mut PgConnection,
    post_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let post = sqlx::query!(
        "UPDATE posts SET status = 'published', created_at = $2,
                          expires_at = CASE WHEN kind = 'story' THEN $3::timestamptz END
         WHERE id = $1 AND status = 'uploading'
         RETURNING author_id, caption, media_keys, expires_at",
        post_id,
        now,
        now + STORY_LIFETIME,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if let Some(expires_at) = post.expires_at {
        release_media(transaction, &post.media_keys, expires_at).await?;
    }
    let handles = extract_mentioned_handles(&post.caption);
    notify_mentioned_users(transaction, post.author_id, post_id, &handles, "mentioned you in a post.", now)
        .await
}

/// Notifies the users with `handles` who may see both the post and the actor.
pub async fn notify_mentioned_users(
    transaction: &mut PgConnection,
    actor_id: Uuid,
    post_id: Uuid,
    handles: &[String],
    text: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if handles.is_empty() {
        return Ok(());
    }
    let recipient_ids = sqlx::query_scalar!(
        r#"SELECT mentioned.id AS "id!" FROM visible_users($1) mentioned
           WHERE handle = ANY ($2) AND EXISTS (SELECT FROM visible_posts(mentioned.id, $4) WHERE id = $3)"#,
        actor_id,
        handles,
        post_id,
        now,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let notification = NewNotification {
        kind: NotificationKind::Mention,
        actor_id: Some(actor_id),
        subject_type: SubjectType::Post,
        subject_id: post_id,
        text,
    };
    notify_users(transaction, &recipient_ids, notification, now).await
}
