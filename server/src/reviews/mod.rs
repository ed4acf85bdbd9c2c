//! Reviews of completed orders.

mod errors;

pub use errors::ReviewErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
