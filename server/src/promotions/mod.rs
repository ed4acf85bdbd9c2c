//! Paid promotion of posts.

mod errors;

pub use errors::PromotionErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub async fn run_timers(_state: &crate::state::AppState) -> anyhow::Result<()> {
    Ok(())
}
