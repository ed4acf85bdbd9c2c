use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// There is no export: `moderation::export_user_data` includes each suspension.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM suspensions WHERE user_id = $1", user_id).execute(transaction).await?;
    Ok(())
}
