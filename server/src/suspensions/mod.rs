//! Suspending and restoring accounts.

mod decisions;
mod lists;
mod personal_data;

pub use decisions::apply_suspension;
pub use personal_data::erase_user_data;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(lists::get_own_suspension)
        .service(lists::list_suspended_users)
        .service(decisions::suspend_user)
        .service(decisions::restore_user);
}
