use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// Returns the decisions about the user. A dismissal is omitted, because it would reveal a report.
///
/// There is no erasure: the audit log stays and refers to the anonymised user.
pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT coalesce(json_agg(json_build_object(
                      'action', action, 'subjectType', subject_type, 'note', note, 'createdAt', created_at
                  ) ORDER BY created_at), '[]') AS "decisions!"
           FROM moderation_decisions WHERE affected_user_id = $1 AND action <> 'dismiss'"#,
        user_id,
    );
    Ok(query.fetch_one(connection).await?)
}
