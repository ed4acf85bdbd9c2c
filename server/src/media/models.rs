use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_kind", rename_all = "snake_case")]
pub enum MediaKind {
    Image,
    Video,
}

/// Why a video could not be rendered. Each value is also an API error code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_failure_code", rename_all = "snake_case")]
pub enum MediaFailureCode {
    MediaUnreadable,
    ProcessingTimedOut,
    StorageUnavailable,
    InternalError,
}

/// A row of the `media_records` view. `MediaSigner` turns it into `Media`.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "media_records")]
pub struct MediaRecord {
    pub key: Uuid,
    pub kind: MediaKind,
    pub width: i32,
    pub height: i32,
    pub duration_ms: Option<i32>,
    pub placeholder: String,
    pub is_ready: bool,
    pub failure_code: Option<MediaFailureCode>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Media {
    pub key: Uuid,
    pub kind: MediaKind,
    pub width: i32,
    pub height: i32,
    #[schema(required)]
    pub duration_ms: Option<i32>,
    /// A base64 ThumbHash.
    pub placeholder: String,
    /// An image of up to 2048 pixels a side, or an MP4. Null for a video that is not transcoded yet.
    #[schema(required)]
    pub url: Option<String>,
    /// An image about 1080 pixels wide, or a video's poster.
    pub card_url: String,
    /// An image of up to 720 pixels a side, or a video's poster.
    pub thumbnail_url: String,
    /// Present when the video's transcoding failed, so that it will never have a `url`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub failure_code: Option<MediaFailureCode>,
}

/// Describes the multipart body in the OpenAPI document.
#[derive(ToSchema)]
pub struct UploadForm {
    /// An image of up to 30 MB and 120 megapixels, or a video of up to 1 GB and 20 minutes.
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MediaVariant {
    Display,
    Card,
    Thumbnail,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct UrlSignature {
    /// A Unix time in seconds.
    pub expires: i64,
    pub signature: String,
}
