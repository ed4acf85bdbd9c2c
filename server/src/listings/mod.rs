//! Gear and services for sale or rent.

mod errors;
mod models;
mod personal_data;
mod queries;
mod request;
mod routes;
mod search;
mod stock;

pub use errors::ListingErrorCode;
pub use models::{ListingCategory, ListingCondition, ListingMode, ListingSummary, ListingTerms};
pub use personal_data::{erase_user_data, export_user_data};
pub use queries::get_listing_terms;
pub use search::{ListingFilters, search_listings};
pub use stock::{decrement_quantity, increment_quantity};

pub use crate::catalog::remove_item as remove_listing;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(routes::list_listings)
        .service(routes::get_listing)
        .service(routes::create_listing)
        .service(routes::update_listing)
        .service(routes::list_own_listings)
        .service(routes::list_pending_listings)
        .configure(crate::catalog::configure_routes);
}
