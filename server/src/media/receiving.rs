//! Streams the `file` field of a multipart request to disk.

use std::{path::Path, time::Duration};

use actix_multipart::{Multipart, MultipartError};
use actix_web::http::StatusCode;
use futures_util::{Stream, TryStreamExt};
use tokio::{
    fs::File,
    io::{AsyncWriteExt, BufWriter},
};

use super::{MediaErrorCode, process::ProcessingError};
use crate::error::{ApiError, ApiResult, CommonErrorCode};

const FIELD_NAME: &str = "file";
const MAX_UPLOAD_BYTES: u64 = 1024 * 1024 * 1024;
/// Room for the multipart boundaries and part headers around a file of the maximum size.
const MAX_ENVELOPE_BYTES: u64 = 64 * 1024;
const IDLE_TIMEOUT: Duration = Duration::from_secs(120);
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

/// Refuses a request that announces more than any file may hold, before its body is read.
pub fn check_content_length(content_length: u64) -> ApiResult<()> {
    check_upload_size(content_length.saturating_sub(MAX_ENVELOPE_BYTES))
}

/// Writes the file to `path`, and returns its size in bytes.
pub async fn receive_file(mut multipart: Multipart, path: &Path) -> ApiResult<u64> {
    let mut field = loop {
        match read_next(&mut multipart).await? {
            Some(field) if field.name() == Some(FIELD_NAME) => break field,
            Some(_) => {}
            None => return Err(ApiError::invalid_field(FIELD_NAME, "multipart field is required")),
        }
    };

    let file = File::create(path).await.map_err(ProcessingError::from)?;
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, file);
    let mut byte_count = 0;
    while let Some(chunk) = read_next(&mut field).await? {
        byte_count += chunk.len() as u64;
        check_upload_size(byte_count)?;
        writer.write_all(&chunk).await.map_err(ProcessingError::from)?;
    }
    writer.flush().await.map_err(ProcessingError::from)?;
    Ok(byte_count)
}

fn check_upload_size(byte_count: u64) -> ApiResult<()> {
    if byte_count > MAX_UPLOAD_BYTES {
        let message = format!("the file exceeds the limit of 1 GB ({MAX_UPLOAD_BYTES} bytes)");
        return Err(ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, MediaErrorCode::FileTooLarge, message));
    }
    Ok(())
}

async fn read_next<T>(
    stream: &mut (impl Stream<Item = Result<T, MultipartError>> + Unpin),
) -> ApiResult<Option<T>> {
    let create_error = |status, message| ApiError::new(status, CommonErrorCode::InvalidRequest, message);
    tokio::time::timeout(IDLE_TIMEOUT, stream.try_next())
        .await
        .map_err(|_| {
            create_error(StatusCode::REQUEST_TIMEOUT, format!("no data arrived for {IDLE_TIMEOUT:?}"))
        })?
        .map_err(|error| create_error(StatusCode::BAD_REQUEST, format!("invalid multipart body: {error}")))
}
