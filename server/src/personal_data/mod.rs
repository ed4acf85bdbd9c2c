//! Account deletion and data export, composed from the `personal_data` module of each feature.

mod account;
mod deletion;
mod erasure;
mod export;
mod outstanding_funds;

pub use erasure::erase_settled_accounts as run_timers;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(export::export_personal_data)
        .service(outstanding_funds::get_outstanding_funds)
        .service(deletion::delete_account);
}
