//! Trimming, templates and transcoding.

mod errors;

pub use errors::VideoErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub fn register_workers(
    monitor: apalis::prelude::Monitor,
    _state: &crate::state::AppState,
) -> apalis::prelude::Monitor {
    monitor
}
