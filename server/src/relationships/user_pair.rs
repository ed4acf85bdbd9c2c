use sqlx::PgConnection;
use uuid::Uuid;

use super::RelationshipErrorCode;
use crate::error::{ApiError, ApiResult};

/// Serializes the follows, connections and blocks between two users, so that none outlives a concurrent block.
pub async fn lock_user_pair(transaction: &mut PgConnection, caller_id: Uuid, user_id: Uuid) -> ApiResult<()> {
    if caller_id == user_id {
        let message = format!("userId ({user_id}) is the caller");
        return Err(ApiError::unprocessable(RelationshipErrorCode::SelfRelationship, message));
    }
    let lock_name = format!("user_pair:{}:{}", caller_id.min(user_id), caller_id.max(user_id));
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))", lock_name)
        .execute(transaction)
        .await?;
    Ok(())
}

/// Deletes the follows and the connection between two users, in both directions.
pub async fn delete_relationships_between(
    transaction: &mut PgConnection,
    first_user_id: Uuid,
    second_user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_follows AS (DELETE FROM follows WHERE (follower_id, followee_id) IN (($1, $2), ($2, $1)))
         DELETE FROM connections WHERE (requester_id, addressee_id) IN (($1, $2), ($2, $1))",
        first_user_id,
        second_user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
