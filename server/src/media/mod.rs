//! Uploaded images and videos, and their signed URLs.

mod attachment;
mod errors;
mod models;
mod signing;

pub use attachment::{attach_media, release_media, replace_images};
pub use errors::MediaErrorCode;
pub use models::{Media, MediaKind, MediaRecord};
pub use signing::MediaSigner;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub async fn run_timers(_state: &crate::state::AppState) -> anyhow::Result<()> {
    Ok(())
}
