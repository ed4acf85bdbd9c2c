//! The rendering step that every video job shares.

use tempfile::TempDir;
use uuid::Uuid;

use super::{
    models::VideoEdit,
    render::{RenderSource, Renderer},
};
use crate::media::{
    MediaFailureCode, MediaKind, MediaRecord,
    process::{ProcessingError, ProcessingResult},
    storage::MediaStorage,
};

/// Only a shutdown, or an outage of the database or the media directory, fails an attempt. These span 13 hours.
pub const VIDEO_JOB_MAX_ATTEMPTS: usize = 25;
/// FFmpeg uses every core by itself. The second job keeps one long video from blocking the queue.
pub const VIDEO_JOB_CONCURRENCY: usize = 2;

/// A rendered video whose files are still temporary.
pub struct RenderOutput {
    pub record: MediaRecord,
    pub directory: TempDir,
}

pub async fn render_media(
    storage: &MediaStorage,
    sources: &[MediaRecord],
    edit: &VideoEdit,
) -> ProcessingResult<RenderOutput> {
    let source = match sources {
        [clip] if clip.kind == MediaKind::Video => RenderSource::Clip(storage.get_directory(clip.key)),
        photos => {
            RenderSource::Slideshow(photos.iter().map(|photo| storage.get_directory(photo.key)).collect())
        }
    };
    let directory = storage.create_temporary_directory().await?;
    let scratch_directory = storage.create_temporary_directory().await?;
    let renderer =
        Renderer { edit, output_directory: directory.path(), scratch_directory: scratch_directory.path() };
    let video = renderer.render_video(&source).await?;

    let record = MediaRecord {
        key: Uuid::now_v7(),
        kind: MediaKind::Video,
        width: video.dimensions.width,
        height: video.dimensions.height,
        duration_ms: Some(video.duration_ms),
        placeholder: video.thumbhash,
        is_ready: true,
        failure_code: None,
    };
    Ok(RenderOutput { record, directory })
}

/// Returns the cause to show the user, or an error when the job should run again instead.
pub fn classify_failure(error: ProcessingError) -> anyhow::Result<MediaFailureCode> {
    tracing::warn!(error = format!("{error:#}"), "video rendering failed");
    match error {
        ProcessingError::Undecodable(_) => Ok(MediaFailureCode::MediaUnreadable),
        ProcessingError::TimedOut(_) => Ok(MediaFailureCode::ProcessingTimedOut),
        ProcessingError::StorageUnavailable(_) => Ok(MediaFailureCode::StorageUnavailable),
        ProcessingError::Internal(_) => Ok(MediaFailureCode::InternalError),
        ProcessingError::Interrupted => Err(error.into()),
    }
}
