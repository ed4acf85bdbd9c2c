//! Deleting a group with its posts. It is apart from `groups`, which `posts` depends on.

mod deletion;
mod personal_data;

pub use deletion::remove_group;
pub use personal_data::{erase_user_data, export_user_data};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(deletion::delete_group);
}
