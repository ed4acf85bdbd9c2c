use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::snapshots::delete_snapshots;
use crate::error::ApiResult;

/// Returns the reports that the user made, and not those about the user.
pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT coalesce(json_agg(json_build_object(
                      'subjectType', subject_type, 'subjectId', subject_id, 'reason', reason, 'details', details,
                      'createdAt', reports.created_at
                  ) ORDER BY reports.created_at), '[]') AS "reports!"
           FROM reports JOIN report_cases ON id = case_id WHERE reporter_id = $1"#,
        user_id,
    );
    Ok(query.fetch_one(connection).await?)
}

/// Deletes the cases about the user's content. The user's own reports stay, without their text.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let case_ids =
        sqlx::query_scalar!("SELECT id FROM report_cases WHERE author_id = $1 FOR UPDATE", user_id)
            .fetch_all(&mut *transaction)
            .await?;
    delete_snapshots(transaction, &case_ids, now).await?;
    sqlx::query!("DELETE FROM report_cases WHERE id = ANY ($1)", &case_ids)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("UPDATE reports SET details = '' WHERE reporter_id = $1", user_id)
        .execute(transaction)
        .await?;
    Ok(())
}
