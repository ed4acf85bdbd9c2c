use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let reviews = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'orderId', order_id, 'isAuthor', author_id = $1, 'stars', stars, 'text', text, 'createdAt', created_at
           ) AS "review!"
           FROM reviews WHERE author_id = $1 OR subject_id = $1 ORDER BY created_at"#,
        user_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(reviews.into())
}

/// Deletes the text of the user's reviews. The stars stay.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("UPDATE reviews SET text = '' WHERE author_id = $1", user_id).execute(transaction).await?;
    Ok(())
}
