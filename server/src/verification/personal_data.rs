use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{error::ApiResult, media::release_media};

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT coalesce(json_agg(json_build_object(
                      'status', status, 'statement', statement, 'evidenceKeys', evidence_keys, 'note', note,
                      'decidedAt', decided_at, 'createdAt', created_at
                  ) ORDER BY id), '[]') AS "requests!"
           FROM verification_requests WHERE user_id = $1"#,
        user_id,
    );
    Ok(query.fetch_one(connection).await?)
}

pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let evidence_keys = sqlx::query_scalar!(
        "DELETE FROM verification_requests WHERE user_id = $1 RETURNING evidence_keys",
        user_id
    )
    .fetch_all(&mut *transaction)
    .await?;
    release_media(transaction, &evidence_keys.concat(), now).await
}
