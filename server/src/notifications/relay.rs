//! Relays the rows of the outbox `inbox_changes`: announces them to every replica, and enqueues their emails.

use std::{collections::BTreeSet, time::Duration};

use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::emails::enqueue_emails;
use crate::state::AppState;

/// Its payload is a comma-separated list of user ids.
pub const INBOX_CHANGED_CHANNEL: &str = "inbox_changed";

const POLL_INTERVAL: Duration = Duration::from_millis(250);
/// This many user ids fit the 8000-byte limit of a NOTIFY payload.
const MAX_IDS_PER_PAYLOAD: usize = 200;

pub async fn relay_inbox_changes(state: AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    // An interrupted transaction rolls back, and its rows stay in the outbox.
    shutdown.run_until_cancelled(poll_outbox(&state)).await;
    Ok(())
}

async fn poll_outbox(state: &AppState) {
    loop {
        tokio::time::sleep(POLL_INTERVAL).await;
        if let Err(error) = drain_outbox(state).await {
            tracing::warn!(error = format!("{error:#}"), "cannot relay inbox changes");
        }
    }
}

async fn drain_outbox(state: &AppState) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let changes = sqlx::query!("DELETE FROM inbox_changes RETURNING recipient_id, emailed_notification_id")
        .fetch_all(&mut *transaction)
        .await?;
    let recipient_ids: BTreeSet<String> = changes.iter().map(|row| row.recipient_id.to_string()).collect();
    for chunk in Vec::from_iter(recipient_ids).chunks(MAX_IDS_PER_PAYLOAD) {
        sqlx::query!("SELECT FROM pg_notify($1, $2)", INBOX_CHANGED_CHANNEL, chunk.join(","))
            .execute(&mut *transaction)
            .await?;
    }
    let emailed_ids: Vec<Uuid> = changes.iter().filter_map(|row| row.emailed_notification_id).collect();
    enqueue_emails(&mut transaction, &emailed_ids).await?;
    Ok(transaction.commit().await?)
}
