//! An upload belongs to at most one entity, which attaches it and later releases it.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{MediaErrorCode, MediaKind};
use crate::error::{ApiError, ApiResult};

/// Fails unless every key is a distinct, unattached upload of `owner_id` and of `kind`.
pub async fn attach_media(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    kind: MediaKind,
    media_keys: &[Uuid],
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE media SET is_attached = true, expires_at = NULL
         WHERE key = ANY ($1) AND owner_id = $2 AND kind = $3 AND NOT is_attached",
        media_keys,
        owner_id,
        kind as MediaKind,
    )
    .execute(transaction)
    .await?;
    if result.rows_affected() != media_keys.len() as u64 {
        let message =
            format!("media keys {media_keys:?} are not all unattached {kind:?} uploads of the caller");
        return Err(ApiError::unprocessable(MediaErrorCode::MediaUnavailable, message));
    }
    Ok(())
}

/// Stops serving the media at `expires_at`, unless it expires earlier. A timer then deletes the files.
pub async fn release_media(
    transaction: &mut PgConnection,
    media_keys: &[Uuid],
    expires_at: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE media SET expires_at = LEAST(expires_at, $2) WHERE key = ANY ($1)",
        media_keys,
        expires_at
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Attaches the images that an edit adds, and releases those that it drops.
pub async fn replace_images(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    old_keys: &[Uuid],
    new_keys: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let added_keys: Vec<Uuid> = new_keys.iter().filter(|key| !old_keys.contains(key)).copied().collect();
    let dropped_keys: Vec<Uuid> = old_keys.iter().filter(|key| !new_keys.contains(key)).copied().collect();
    attach_media(transaction, owner_id, MediaKind::Image, &added_keys).await?;
    release_media(transaction, &dropped_keys, now).await
}
