//! The ledger, top-ups and withdrawals. `docs/money.md` lists every movement of money.

mod audit;
mod balance;
mod bank_transfers;
mod errors;
mod escrow;
mod ledger;
mod models;
mod personal_data;
mod promotion_budgets;
mod queue;
mod routes;
mod top_up_provider;
mod top_ups;
mod withdrawals;

pub use audit::{audit_ledger, check_stored_currency};
pub use balance::{get_available_balance, has_wallet_funds, lock_available_funds};
pub use errors::WalletErrorCode;
pub use escrow::{Escrow, fund_escrow, refund_escrow, release_escrow, reverse_release};
pub use personal_data::{erase_user_data, export_user_data};
pub use promotion_budgets::{PromotionBudget, fund_promotion, settle_promotion};
pub use top_up_provider::{BankTransferProvider, TopUpOutcome, TopUpProvider};
pub use top_ups::cancel_stale_top_ups as run_timers;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(routes::get_wallet)
        .service(routes::list_wallet_txns)
        .service(routes::get_bank_transfer)
        .service(top_ups::create_top_up)
        .service(top_ups::cancel_top_up)
        .service(withdrawals::create_withdrawal)
        .service(queue::list_pending_transfers)
        .service(queue::decide_transfer);
}
