//! Orders, their state machine and disputes.

mod errors;

pub use errors::OrderErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub async fn run_timers(_state: &crate::state::AppState) -> anyhow::Result<()> {
    Ok(())
}
