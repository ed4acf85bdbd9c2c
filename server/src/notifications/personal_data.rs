use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::preferences::load_preferences;
use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let notifications = sqlx::query_scalar!(
        r#"SELECT jsonb_build_object(
                      'kind', kind, 'actorId', actor_id, 'subjectType', subject_type, 'subjectId', subject_id,
                      'text', text, 'readAt', read_at, 'createdAt', created_at
                  ) AS "notification!"
           FROM visible_notifications($1) ORDER BY created_at"#,
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(json!({ "notifications": notifications, "preferences": load_preferences(connection, user_id).await? }))
}

/// The other party of an order keeps its notifications, which then name an anonymised actor.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH preferences AS (DELETE FROM disabled_notification_categories WHERE user_id = $1)
         DELETE FROM notifications
         WHERE recipient_id = $1 OR (actor_id = $1 AND kind NOT IN ('order', 'dispute', 'review'))",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
