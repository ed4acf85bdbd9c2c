use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let data = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'storyViews', ARRAY(
                   SELECT json_build_object('storyId', story_id, 'createdAt', created_at)
                   FROM story_views WHERE user_id = $1 ORDER BY created_at
               )
           ) AS "data!""#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(data)
}

pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM story_views WHERE user_id = $1", user_id).execute(transaction).await?;
    Ok(())
}
