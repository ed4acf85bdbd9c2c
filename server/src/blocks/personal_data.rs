use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// Returns the handles that the user has blocked, and not who has blocked the user.
pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        "SELECT handle FROM blocks JOIN users ON id = blocked_id WHERE blocker_id = $1 ORDER BY blocks.created_at",
        user_id,
    );
    Ok(json!(query.fetch_all(connection).await?))
}

pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1", user_id)
        .execute(transaction)
        .await?;
    Ok(())
}
