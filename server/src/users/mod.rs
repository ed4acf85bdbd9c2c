//! Onboarding, profile editing and people search. A full profile includes a post, so it is in `profiles`.

mod account_routes;
mod editing;
mod errors;
mod handle;
mod moderator_role;
mod person;
mod personal_data;
mod search;
mod summary;

pub use editing::{deduplicate_labels, remove_user, validate_age_range};
pub use errors::UserErrorCode;
pub use handle::Handle;
pub use moderator_role::set_moderator_role;
pub use person::{Person, PersonRecord, PersonRow, build_people_page};
pub use personal_data::{erase_user_data, export_user_data};
pub use search::{PeopleFilters, find_people};
pub use summary::{AccountType, UserRecord, UserRole, UserSummary, get_visible_user};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(account_routes::get_account)
        .service(account_routes::create_profile)
        .service(account_routes::get_handle_availability)
        .service(editing::update_profile)
        .service(search::search_people);
}
