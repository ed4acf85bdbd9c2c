use std::time::Duration;

use super::storage::MediaStorage;
use crate::state::AppState;

const BATCH_SIZE: i64 = 100;
/// Longer than any upload or transcode can take.
const TEMPORARY_DIRECTORY_MAX_AGE: Duration = Duration::from_secs(24 * 60 * 60);

/// Deletes released, expired and long-unattached media, and the temporary files of crashed servers.
pub async fn run_timers(state: &AppState) -> anyhow::Result<()> {
    let storage = MediaStorage::new(&state.config)?;
    // This fails while MEDIA_DIRECTORY is missing, so no row is deleted without its files.
    storage.delete_stale_temporary_directories(TEMPORARY_DIRECTORY_MAX_AGE).await?;
    while delete_expired_batch(state, &storage).await? == BATCH_SIZE as usize {}
    Ok(())
}

/// Commits after the files are gone, so an interruption leaves rows for the next run and no orphaned file.
async fn delete_expired_batch(state: &AppState, storage: &MediaStorage) -> anyhow::Result<usize> {
    let mut transaction = state.pool.begin().await?;
    let keys = sqlx::query_scalar!(
        "DELETE FROM media
         WHERE key = ANY (ARRAY(SELECT key FROM media WHERE expires_at <= $1 LIMIT $2 FOR UPDATE SKIP LOCKED))
         RETURNING key",
        state.clock.now(),
        BATCH_SIZE,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for key in &keys {
        storage.delete_files(*key).await?;
    }
    transaction.commit().await?;
    Ok(keys.len())
}
