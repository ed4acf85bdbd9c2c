//! Shooting locations.

mod addresses;
mod editing;
mod errors;
mod filters;
mod models;
mod personal_data;
mod queries;
mod request;
mod routes;
mod scene;
mod search;

pub use errors::LocationErrorCode;
pub use filters::LocationFilters;
pub use models::{LocationAmenity, LocationFeatures, LocationStyle, LocationSummary};
pub use personal_data::{erase_user_data, export_user_data};
pub use queries::check_crew_capacity;
pub use search::{search_locations, suggest_scene_locations};

pub use crate::catalog::remove_item as remove_location;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(routes::list_locations)
        .service(routes::list_location_pins)
        .service(routes::get_location)
        .service(routes::get_location_address)
        .service(routes::create_location)
        .service(routes::update_location)
        .service(routes::list_own_locations)
        .service(routes::list_pending_locations);
}
