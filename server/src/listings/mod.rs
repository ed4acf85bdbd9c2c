//! Gear and services for sale or rent.

mod errors;

pub use errors::ListingErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
