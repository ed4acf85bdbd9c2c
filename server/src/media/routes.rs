use actix_files::NamedFile;
use actix_multipart::Multipart;
use actix_web::{
    HttpRequest, Responder, get,
    http::header::{CacheControl, CacheDirective, ContentLength},
    post,
    web::{Data, Header, Json, Path},
};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    Media, MediaErrorCode, MediaKind,
    conversion::convert_upload,
    models::{MediaVariant, UploadForm, UrlSignature},
    process::ProcessingError,
    queries,
    receiving::{check_content_length, receive_file},
    storage::{
        CARD_FILE_NAME, DISPLAY_FILE_NAME, MediaStorage, SOURCE_FILE_NAME, THUMBNAIL_FILE_NAME,
        VIDEO_FILE_NAME,
    },
};
use crate::{
    accounts::AuthenticatedAccount,
    error::{ApiError, ApiResult},
    http::{ClientAddress, RateLimit, ValidQuery},
    state::AppState,
};

const ACCOUNT_UPLOAD_LIMIT: RateLimit =
    RateLimit { name: "upload_account", max_request_count: 300, window: TimeDelta::hours(1) };
const ADDRESS_UPLOAD_LIMIT: RateLimit =
    RateLimit { name: "upload_address", max_request_count: 3000, window: TimeDelta::hours(1) };

/// Stores an image or a video. Onboarding uploads an avatar, so the caller needs no profile.
#[utoipa::path(
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = 200, body = Media))
)]
#[post("/media")]
pub async fn upload_media(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    address: ClientAddress,
    content_length: Option<Header<ContentLength>>,
    multipart: Multipart,
) -> ApiResult<Json<Media>> {
    ACCOUNT_UPLOAD_LIMIT.enforce(&state, account.id).await?;
    ADDRESS_UPLOAD_LIMIT.enforce(&state, address.0).await?;
    if let Some(Header(ContentLength(byte_count))) = content_length {
        check_content_length(byte_count as u64)?;
    }

    let storage = MediaStorage::new(&state.config)?;
    let directory = storage.create_temporary_directory().await?;
    let byte_count = receive_file(multipart, &directory.path().join(SOURCE_FILE_NAME)).await?;
    let record = convert_upload(directory.path(), byte_count).await?;

    // The row comes first: if storing is interrupted, the row expires and takes its files with it.
    queries::insert_media(&state.pool, account.id, &record, state.clock.now()).await?;
    storage.store_files(directory.path(), record.key).await?;
    if record.kind == MediaKind::Video {
        queries::expire_oldest_unattached_videos(&state.pool, account.id, state.clock.now()).await?;
    }
    Ok(Json(state.create_media_signer().sign_media(record)))
}

/// Serves the file behind a signed URL of `Media`, with support for `Range`.
#[utoipa::path(
    params(("variant" = inline(MediaVariant), Path), UrlSignature),
    responses(
        (status = 200, description = "The file.", content(("image/jpeg"), ("video/mp4"))),
        (status = 206, description = "The requested range.", content(("image/jpeg"), ("video/mp4"))),
        (status = 304, description = "The cached file is current."),
        (status = 416, description = "The range is outside the file."),
    )
)]
#[get("/media/{key}/{variant}")]
pub async fn get_media_file(
    state: Data<AppState>,
    request: HttpRequest,
    path: Path<(Uuid, MediaVariant)>,
    ValidQuery(signature): ValidQuery<UrlSignature>,
) -> ApiResult<impl Responder> {
    let (key, variant) = path.into_inner();
    let now = state.clock.now();
    if !state.create_media_signer().is_signature_valid(key, &signature) {
        return Err(ApiError::forbidden(MediaErrorCode::InvalidMediaUrl, "the URL's signature is invalid"));
    }
    let create_not_found_error = || ApiError::not_found("media", key);
    let media =
        queries::find_servable_media(&state.pool, key, now).await?.ok_or_else(create_not_found_error)?;
    if signature.expires <= now.timestamp() {
        return Err(ApiError::forbidden(MediaErrorCode::InvalidMediaUrl, "the URL has expired"));
    }
    let directory = MediaStorage::new(&state.config)?.get_directory(key);
    let file_name = match (variant, media.kind) {
        (MediaVariant::Thumbnail, _) | (MediaVariant::Card, MediaKind::Video) => THUMBNAIL_FILE_NAME,
        (MediaVariant::Card, MediaKind::Image) if directory.join(CARD_FILE_NAME).exists() => CARD_FILE_NAME,
        (MediaVariant::Card | MediaVariant::Display, MediaKind::Image) => DISPLAY_FILE_NAME,
        (MediaVariant::Display, MediaKind::Video) if media.is_ready => VIDEO_FILE_NAME,
        (MediaVariant::Display, MediaKind::Video) => return Err(create_not_found_error()),
    };

    let file = NamedFile::open(directory.join(file_name)).map_err(ProcessingError::from)?;
    let cache_until =
        media.expires_at.map_or(signature.expires, |time| time.timestamp().min(signature.expires));
    let max_age_seconds = u32::try_from(cache_until - now.timestamp()).unwrap_or_default();
    let cache_control = CacheControl(vec![CacheDirective::Private, CacheDirective::MaxAge(max_age_seconds)]);
    Ok(file.disable_content_disposition().into_response(&request).customize().insert_header(cache_control))
}
