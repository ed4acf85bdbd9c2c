//! Moderator decisions and their audit log.

mod decisions;
mod errors;

pub use decisions::{ModerationAction, NewDecision, create_already_decided_error, record_decision};
pub use errors::ModerationErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
