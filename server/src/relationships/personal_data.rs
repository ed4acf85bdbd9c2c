use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// Returns handles. A sent request has no status, because a decline is silent.
pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'following', ARRAY(
                   SELECT handle FROM follows JOIN visible_users($1) ON id = followee_id
                   WHERE follower_id = $1 ORDER BY created_at),
               'followers', ARRAY(
                   SELECT handle FROM follows JOIN visible_users($1) ON id = follower_id
                   WHERE followee_id = $1 ORDER BY created_at),
               'connections', ARRAY(
                   SELECT handle FROM connected_users($1) JOIN visible_users($1) USING (id) ORDER BY created_at),
               'sentConnectionRequests', ARRAY(
                   SELECT handle FROM connections JOIN visible_users($1) addressee ON addressee.id = addressee_id
                   WHERE requester_id = $1 AND connections.status <> 'accepted' ORDER BY created_at),
               'receivedConnectionRequests', ARRAY(
                   SELECT handle FROM connections JOIN visible_users($1) requester ON requester.id = requester_id
                   WHERE addressee_id = $1 AND connections.status = 'pending' ORDER BY created_at)
           ) AS "relationships!""#,
        user_id,
    );
    Ok(query.fetch_one(connection).await?)
}

pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_follows AS (DELETE FROM follows WHERE follower_id = $1 OR followee_id = $1)
         DELETE FROM connections WHERE requester_id = $1 OR addressee_id = $1",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
