//! Makes an uploaded video playable under its own key, without an edit.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    models::VideoEdit,
    output::{RenderOutput, VIDEO_JOB_CONCURRENCY, VIDEO_JOB_MAX_ATTEMPTS, classify_failure, render_media},
    validation::validate_edit,
};
use crate::{
    error::ApiResult,
    jobs::{Job, enqueue_job},
    media::{MediaFailureCode, MediaKind, attach_media, list_media, storage::MediaStorage},
    state::AppState,
};

/// Attaches an uploaded video and queues its transcoding. Its `Media` then gains a `url` or a `failureCode`.
pub async fn attach_video(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    media_key: Uuid,
    max_duration_ms: i32,
) -> ApiResult<()> {
    attach_media(transaction, owner_id, MediaKind::Video, &[media_key]).await?;
    let sources = list_media(&mut *transaction, &[media_key]).await?;
    validate_edit(&VideoEdit::default(), &sources, max_duration_ms)?;
    Ok(enqueue_job(transaction, &TranscodeVideo { media_key }).await?)
}

#[derive(Clone, Deserialize, Serialize)]
pub struct TranscodeVideo {
    media_key: Uuid,
}

impl Job for TranscodeVideo {
    const QUEUE_NAME: &'static str = "transcode_video";
    const MAX_ATTEMPTS: usize = VIDEO_JOB_MAX_ATTEMPTS;
    const CONCURRENCY: usize = VIDEO_JOB_CONCURRENCY;

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let storage = MediaStorage::new(&state.config)?;
        let Some(source) = list_media(&state.pool, &[self.media_key]).await?.pop() else { return Ok(()) };
        if !source.is_ready {
            match render_media(&storage, &[source], &VideoEdit::default()).await {
                Ok(output) => store_transcoded_video(state, &storage, self.media_key, output).await?,
                Err(error) => return record_failure(state, self.media_key, classify_failure(error)?).await,
            }
        }
        Ok(storage.delete_source(self.media_key).await?)
    }
}

/// Holds the row's lock while the files move, so the cleanup timer cannot delete the row in between.
async fn store_transcoded_video(
    state: &AppState,
    storage: &MediaStorage,
    media_key: Uuid,
    output: RenderOutput,
) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE media
         SET width = $2, height = $3, duration_ms = $4, placeholder = $5, is_ready = true, failure_code = NULL
         WHERE key = $1 AND NOT is_ready",
        media_key,
        output.record.width,
        output.record.height,
        output.record.duration_ms,
        output.record.placeholder,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 1 {
        storage.store_files(output.directory.path(), media_key).await?;
    }
    Ok(transaction.commit().await?)
}

async fn record_failure(
    state: &AppState,
    media_key: Uuid,
    failure_code: MediaFailureCode,
) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE media SET failure_code = $2 WHERE key = $1 AND NOT is_ready",
        media_key,
        failure_code as MediaFailureCode,
    )
    .execute(&state.pool)
    .await?;
    // Unlike a post, the video has no Retry button. A later attempt that succeeds clears the code.
    anyhow::ensure!(
        !matches!(failure_code, MediaFailureCode::StorageUnavailable),
        "MEDIA_DIRECTORY is unavailable for media_key {media_key}"
    );
    Ok(())
}
