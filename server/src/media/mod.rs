//! Uploaded images and videos, and their signed URLs.

mod attachment;
mod cleanup;
pub(crate) mod color;
mod conversion;
pub(crate) mod dimensions;
mod errors;
pub(crate) mod ffmpeg;
mod image;
mod models;
pub(crate) mod probe;
pub mod process;
mod queries;
mod receiving;
mod routes;
mod signing;
pub mod storage;
pub(crate) mod vips;

pub use attachment::{attach_media, release_media, replace_images};
pub use cleanup::run_timers;
pub use errors::MediaErrorCode;
pub use models::{Media, MediaFailureCode, MediaKind, MediaRecord, UploadForm};
pub use queries::{insert_media, list_media};
pub use signing::MediaSigner;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(routes::get_media_file).service(routes::upload_media);
}
