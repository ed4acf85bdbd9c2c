//! Groups and their members.

mod errors;

pub use errors::GroupErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
