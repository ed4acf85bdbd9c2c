use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT json_build_object('adEvents', ARRAY(
               SELECT json_build_object('adId', ad_id, 'event', event, 'lastDate', last_date)
               FROM ad_viewers WHERE viewer_id = $1 ORDER BY last_date
           )) AS "data!""#,
        user_id,
    );
    Ok(query.fetch_one(connection).await?)
}

pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM ad_viewers WHERE viewer_id = $1", user_id).execute(transaction).await?;
    Ok(())
}
