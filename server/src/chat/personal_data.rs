use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::messages::remove_messages;
use crate::error::ApiResult;

/// Exports every message that the user sent, and the received ones that the user can still open.
pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let messages = sqlx::query_scalar!(
        r#"SELECT jsonb_build_object(
                      'id', id, 'senderId', sender_id, 'recipientId', recipient_id, 'text', text,
                      'imageKey', image_key, 'sharedType', shared_type, 'sharedId', shared_id,
                      'createdAt', created_at
                  ) AS "message!"
           FROM thread_members JOIN messages USING (thread_id)
           WHERE user_id = $1 AND NOT is_removed
             AND (sender_id = $1 OR EXISTS (SELECT FROM visible_users($1) sender WHERE sender.id = sender_id))
           ORDER BY thread_id, sequence"#,
        user_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(json!({ "messages": messages }))
}

/// Messages that the user received stay, because they are their senders' data.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let message_ids = sqlx::query_scalar!(
        "WITH memberships AS (DELETE FROM thread_members WHERE user_id = $1 RETURNING thread_id)
         SELECT id FROM memberships JOIN messages USING (thread_id) WHERE sender_id = $1",
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    remove_messages(transaction, &message_ids, now).await
}
