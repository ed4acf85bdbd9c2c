//! Reports of content, and their resolution.

mod errors;

pub use errors::ReportErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
