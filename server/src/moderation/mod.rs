//! Moderator decisions and their audit log.

mod errors;

pub use errors::ModerationErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
