use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

use super::process::ProcessingError;
use crate::error::{ApiError, ErrorCode};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MediaErrorCode {
    MediaUnavailable,
    MediaUnreadable,
    UnsupportedMediaType,
    FileTooLarge,
    ImageTooLarge,
    ImageResolutionTooHigh,
    SourceVideoTooLong,
    VideoResolutionTooHigh,
    ProcessingTimedOut,
    StorageUnavailable,
    InvalidMediaUrl,
}

impl ErrorCode for MediaErrorCode {}

/// The tools' own messages go to the log only.
impl From<ProcessingError> for ApiError {
    fn from(error: ProcessingError) -> Self {
        match error {
            ProcessingError::Undecodable(_) => {
                tracing::info!(%error, "upload refused");
                Self::unprocessable(
                    MediaErrorCode::MediaUnreadable,
                    "the file is corrupt, truncated or in an unsupported codec",
                )
            }
            ProcessingError::TimedOut(_) => Self::new(
                StatusCode::SERVICE_UNAVAILABLE,
                MediaErrorCode::ProcessingTimedOut,
                error.to_string(),
            ),
            ProcessingError::StorageUnavailable(_) => Self::new(
                StatusCode::INSUFFICIENT_STORAGE,
                MediaErrorCode::StorageUnavailable,
                error.to_string(),
            ),
            ProcessingError::Interrupted | ProcessingError::Internal(_) => anyhow::Error::from(error).into(),
        }
    }
}
