//! The notification inbox and its emails.

mod creation;
mod emails;
mod inbox;
pub mod personal_data;
mod preferences;
mod relay;

pub use creation::{
    NewNotification, NotificationKind, delete_subject_notifications, notify_users, retract_notifications,
};
pub use relay::{INBOX_CHANGED_CHANNEL, relay_inbox_changes};

use apalis::prelude::Monitor;
use chrono::TimeDelta;

use crate::{http::RouteRegistry, jobs::register_worker, state::AppState};

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(180);

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(inbox::list_notifications)
        .service(inbox::get_unread_notification_count)
        .service(inbox::mark_all_notifications_read)
        .service(inbox::mark_notification_read)
        .service(preferences::get_notification_preferences)
        .service(preferences::update_notification_preference);
}

pub async fn run_timers(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM notifications WHERE id IN (
             SELECT id FROM notifications WHERE created_at <= $1 FOR UPDATE SKIP LOCKED
         )",
        state.clock.now() - RETENTION_PERIOD,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

pub fn register_workers(monitor: Monitor, state: &AppState) -> Monitor {
    register_worker::<emails::SendNotificationEmails>(monitor, state)
}
