//! Identifies an upload by its content, checks its limits and prepares the files that are served.

use std::{path::Path, time::Duration};

use actix_web::http::StatusCode;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::{
    MediaErrorCode, MediaKind, MediaRecord,
    dimensions::Dimensions,
    ffmpeg::write_poster,
    image::convert_image,
    probe::{VideoProbe, probe_video},
    process::ProcessingError,
    storage::SOURCE_FILE_NAME,
    vips::Vips,
};
use crate::error::{ApiError, ApiResult, CommonErrorCode};

const MAX_IMAGE_BYTES: u64 = 30 * 1024 * 1024;
const MAX_IMAGE_MEGAPIXELS: i64 = 120;
const MAX_VIDEO_DURATION_MS: i32 = 20 * 60 * 1000;
const MAX_VIDEO_SIDE: i32 = 8192;
const IMAGE_MIME_TYPES: [&str; 7] =
    ["image/jpeg", "image/png", "image/webp", "image/gif", "image/heif", "image/avif", "image/tiff"];
const VIDEO_MIME_TYPES: [&str; 5] =
    ["video/mp4", "video/quicktime", "video/x-m4v", "video/webm", "video/x-matroska"];

/// Bounds the memory and CPU that the decoders of one server process take.
static CONVERSION_PERMITS: Semaphore = Semaphore::const_new(4);
const PERMIT_TIMEOUT: Duration = Duration::from_secs(120);

/// Converts the source file of `directory`, which holds `byte_count` bytes.
pub async fn convert_upload(directory: &Path, byte_count: u64) -> ApiResult<MediaRecord> {
    let file_type = infer::get_from_path(directory.join(SOURCE_FILE_NAME)).map_err(ProcessingError::from)?;
    let mime_type = file_type.map_or("", |file_type| file_type.mime_type());
    let _permit = tokio::time::timeout(PERMIT_TIMEOUT, CONVERSION_PERMITS.acquire()).await.map_err(|_| {
        let message = format!("no conversion capacity became free within {PERMIT_TIMEOUT:?}");
        ApiError::new(StatusCode::SERVICE_UNAVAILABLE, CommonErrorCode::ServiceUnavailable, message)
    })?;

    if IMAGE_MIME_TYPES.contains(&mime_type) {
        return convert_image_upload(directory, byte_count).await;
    }
    // `infer` does not know every camera's brand of MP4, so ffprobe decides what is a video.
    match probe_video(directory, SOURCE_FILE_NAME).await {
        Err(ProcessingError::Undecodable(_)) if !VIDEO_MIME_TYPES.contains(&mime_type) => Err(ApiError::new(
            StatusCode::UNSUPPORTED_MEDIA_TYPE,
            MediaErrorCode::UnsupportedMediaType,
            "the content is not a JPEG, PNG, WebP, GIF, HEIC, AVIF or TIFF image, or an MP4, MOV or WebM video",
        )),
        probe => convert_video_upload(directory, &probe?).await,
    }
}

async fn convert_image_upload(directory: &Path, byte_count: u64) -> ApiResult<MediaRecord> {
    if byte_count > MAX_IMAGE_BYTES {
        let message =
            format!("the image has {byte_count} bytes; the limit is 30 MB ({MAX_IMAGE_BYTES} bytes)");
        return Err(ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, MediaErrorCode::ImageTooLarge, message));
    }
    let header = Vips::for_uploads(directory).read_header(SOURCE_FILE_NAME).await?;
    let source = header.get_dimensions()?;
    if source.pixel_count() > MAX_IMAGE_MEGAPIXELS * 1_000_000 {
        let Dimensions { width, height } = source;
        let message =
            format!("the image is {width}x{height}; the limit is {MAX_IMAGE_MEGAPIXELS} megapixels");
        return Err(ApiError::unprocessable(MediaErrorCode::ImageResolutionTooHigh, message));
    }

    let image = convert_image(directory, &header).await?;
    Ok(MediaRecord {
        key: Uuid::now_v7(),
        kind: MediaKind::Image,
        width: image.dimensions.width,
        height: image.dimensions.height,
        duration_ms: None,
        placeholder: image.thumbhash,
        is_ready: true,
        failure_code: None,
    })
}

async fn convert_video_upload(directory: &Path, probe: &VideoProbe) -> ApiResult<MediaRecord> {
    let Dimensions { width, height } = probe.dimensions;
    if probe.duration_ms > MAX_VIDEO_DURATION_MS {
        let message = format!("the video lasts {} ms; the limit is 20 minutes", probe.duration_ms);
        return Err(ApiError::unprocessable(MediaErrorCode::SourceVideoTooLong, message));
    }
    if probe.dimensions.long_side() > MAX_VIDEO_SIDE {
        let message = format!("the video is {width}x{height}; the limit is {MAX_VIDEO_SIDE} pixels a side");
        return Err(ApiError::unprocessable(MediaErrorCode::VideoResolutionTooHigh, message));
    }

    Ok(MediaRecord {
        key: Uuid::now_v7(),
        kind: MediaKind::Video,
        width,
        height,
        duration_ms: Some(probe.duration_ms),
        placeholder: write_poster(directory, SOURCE_FILE_NAME, probe, 0).await?,
        is_ready: false,
        failure_code: None,
    })
}
