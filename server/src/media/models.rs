use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_kind", rename_all = "snake_case")]
pub enum MediaKind {
    Image,
    Video,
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
    /// Null for a video that is not transcoded yet.
    #[schema(required)]
    pub url: Option<String>,
    pub thumbnail_url: String,
}
