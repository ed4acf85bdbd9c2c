//! Follows and connections.

mod connections;
mod errors;
mod follows;
mod lists;
mod personal_data;
mod suggestions;
mod user_pair;

pub use connections::ConnectionState;
pub use errors::RelationshipErrorCode;
pub use personal_data::{erase_user_data, export_user_data};
pub use user_pair::{delete_relationships_between, lock_user_pair};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(follows::follow_user)
        .service(follows::unfollow_user)
        .service(connections::request_connection)
        .service(connections::remove_connection)
        .service(connections::accept_connection_request)
        .service(connections::decline_connection_request)
        .service(lists::list_followers)
        .service(lists::list_followed_users)
        .service(lists::list_connections)
        .service(lists::list_connection_requests)
        .service(suggestions::list_follow_suggestions);
}
