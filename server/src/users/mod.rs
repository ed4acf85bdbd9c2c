//! Profiles and people search.

mod account_routes;
mod errors;
mod handle;
mod moderator_role;
mod summary;

pub use errors::UserErrorCode;
pub use moderator_role::set_moderator_role;
pub use summary::{AccountType, UserRecord, UserRole, UserSummary, get_visible_user};

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(account_routes::get_account)
        .service(account_routes::create_profile)
        .service(account_routes::get_handle_availability);
}
