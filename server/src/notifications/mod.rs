//! The notification inbox and its emails.

mod creation;

pub use creation::{
    NewNotification, NotificationKind, delete_subject_notifications, notify_users, retract_notifications,
};

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub async fn run_timers(_state: &crate::state::AppState) -> anyhow::Result<()> {
    Ok(())
}

pub fn register_workers(
    monitor: apalis::prelude::Monitor,
    _state: &crate::state::AppState,
) -> apalis::prelude::Monitor {
    monitor
}
