use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{NotificationKind, preferences::NotificationCategory};
use crate::{
    jobs::{Job, enqueue_job},
    mail::Email,
    state::AppState,
};

const EMAILS_PER_JOB: usize = 100;

#[derive(Clone, Serialize, Deserialize)]
pub struct SendNotificationEmails {
    notification_ids: Vec<Uuid>,
}

impl Job for SendNotificationEmails {
    const QUEUE_NAME: &'static str = "notification-email";
    /// Outlasts a mail outage of a day.
    const MAX_ATTEMPTS: usize = 37;
    const CONCURRENCY: usize = 4;

    /// One refused address does not hold back the others, and a retry sends only what is still pending.
    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let mut result = Ok(());
        for notification_id in self.notification_ids {
            result = result.and(send_pending_email(state, notification_id).await);
        }
        result
    }
}

pub async fn enqueue_emails(transaction: &mut PgConnection, notification_ids: &[Uuid]) -> anyhow::Result<()> {
    for chunk in notification_ids.chunks(EMAILS_PER_JOB) {
        enqueue_job(transaction, &SendNotificationEmails { notification_ids: chunk.to_vec() }).await?;
    }
    Ok(())
}

async fn send_pending_email(state: &AppState, notification_id: Uuid) -> anyhow::Result<()> {
    let notification = sqlx::query!(
        r#"SELECT accounts.email, pending.kind AS "kind: NotificationKind",
                  concat_ws(' ', actor.display_name, pending.text) AS "sentence!"
           FROM notifications pending
           JOIN accounts ON accounts.id = pending.recipient_id
           LEFT JOIN users actor ON actor.id = pending.actor_id
           WHERE pending.id = $1 AND pending.is_email_pending
             AND EXISTS (SELECT FROM visible_notifications(pending.recipient_id) WHERE id = $1)"#,
        notification_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(notification) = notification else { return Ok(()) };
    let category = NotificationCategory::from_kind(notification.kind);
    let Some(subject) = category.and_then(NotificationCategory::get_email_subject) else { return Ok(()) };
    let body = format!(
        "{}\n\nOpen it in Setfolk: setfolk://notifications\n\n\
         To stop these emails, open Settings in Setfolk and choose Notifications.",
        notification.sentence,
    );
    state.mailer.send_email(Email { to: notification.email, subject: subject.to_owned(), body }).await?;
    sqlx::query!("UPDATE notifications SET is_email_pending = false WHERE id = $1", notification_id)
        .execute(&state.pool)
        .await?;
    Ok(())
}
