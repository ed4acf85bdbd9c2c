//! Casting calls and applications.

mod errors;

pub use errors::CastingErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub async fn run_timers(_state: &crate::state::AppState) -> anyhow::Result<()> {
    Ok(())
}

pub fn register_workers(
    monitor: apalis::prelude::Monitor,
    _state: &crate::state::AppState,
) -> apalis::prelude::Monitor {
    monitor
}
