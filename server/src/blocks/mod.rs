//! Blocking a user, with its effects on other features.

mod personal_data;
mod routes;

pub use personal_data::{erase_user_data, export_user_data};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(routes::block_user).service(routes::unblock_user).service(routes::list_blocked_users);
}
