//! The ledger, top-ups and withdrawals.

mod errors;
mod top_up_provider;

pub use errors::WalletErrorCode;
pub use top_up_provider::{BankTransferProvider, TopUpOutcome, TopUpProvider};

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub async fn run_timers(_state: &crate::state::AppState) -> anyhow::Result<()> {
    Ok(())
}
