use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{MediaKind, MediaRecord};

/// Drafts on the phone hold the keys of unattached uploads.
const UNATTACHED_RETENTION: TimeDelta = TimeDelta::days(7);
/// Bounds the disk space that one account can hold without publishing.
const MAX_UNATTACHED_VIDEO_COUNT: i64 = 20;

/// Inserts unattached media, which expires unless an entity attaches it.
pub async fn insert_media(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    record: &MediaRecord,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO media (key, owner_id, kind, width, height, duration_ms, placeholder, is_ready, expires_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        record.key,
        owner_id,
        record.kind as MediaKind,
        record.width,
        record.height,
        record.duration_ms,
        record.placeholder,
        record.is_ready,
        now + UNATTACHED_RETENTION,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn expire_oldest_unattached_videos(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE media SET expires_at = $2
         WHERE NOT is_attached AND key IN (
             SELECT key FROM media WHERE owner_id = $1 AND kind = 'video' AND NOT is_attached
             ORDER BY key DESC OFFSET $3
         )",
        owner_id,
        now,
        MAX_UNATTACHED_VIDEO_COUNT,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns the records of the keys that exist, in the order of `media_keys`.
pub async fn list_media(
    executor: impl PgExecutor<'_>,
    media_keys: &[Uuid],
) -> sqlx::Result<Vec<MediaRecord>> {
    sqlx::query_scalar!(r#"SELECT records AS "records!: Vec<MediaRecord>" FROM media_list($1)"#, media_keys)
        .fetch_one(executor)
        .await
}

pub struct ServableMedia {
    pub kind: MediaKind,
    pub is_ready: bool,
    pub expires_at: Option<DateTime<Utc>>,
}

pub async fn find_servable_media(
    executor: impl PgExecutor<'_>,
    key: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<ServableMedia>> {
    sqlx::query_as!(
        ServableMedia,
        r#"SELECT kind AS "kind: MediaKind", is_ready, expires_at FROM media
           WHERE key = $1 AND (expires_at IS NULL OR expires_at > $2)"#,
        key,
        now,
    )
    .fetch_optional(executor)
    .await
}
