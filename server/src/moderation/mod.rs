//! Moderator decisions and their audit log.

mod audit_log;
mod decisions;
mod errors;
mod history;
mod personal_data;
mod staff_guard;

pub use decisions::{
    MAX_NOTE_LENGTH, ModerationAction, NewDecision, RequiredNote, create_already_decided_error,
    notify_of_decision, record_decision,
};
pub use errors::ModerationErrorCode;
pub use history::UserHistory;
pub use personal_data::export_user_data;
pub use staff_guard::guard_staff_paths;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(audit_log::list_audit_log);
}
