//! Groups and their members. Deleting a group also deletes its posts, so that is in `group_deletion`.

mod editing;
mod errors;
mod join_requests;
mod members;
mod models;
mod queries;
mod search;

pub use errors::GroupErrorCode;
pub use members::assign_group_owner;
pub use models::{Group, GroupMembership, GroupRecord, GroupVisibility};
pub use queries::lock_owned_group;
pub use search::{GroupFilters, GroupScope, find_groups};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(search::list_groups)
        .service(editing::create_group)
        .service(editing::get_group)
        .service(editing::update_group)
        .service(members::join_group)
        .service(members::leave_group)
        .service(members::list_group_members)
        .service(members::remove_group_member)
        .service(members::transfer_group)
        .service(join_requests::list_group_join_requests)
        .service(join_requests::approve_group_join_request)
        .service(join_requests::decline_group_join_request);
}
