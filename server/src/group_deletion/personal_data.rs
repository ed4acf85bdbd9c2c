use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::remove_group;
use crate::{error::ApiResult, groups::assign_group_owner};

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT coalesce(json_agg(
               json_build_object(
                   'id', id, 'name', name, 'description', description, 'membership', membership, 'since', since
               )
               ORDER BY since
           ), '[]') AS "groups!"
           FROM groups JOIN (
               SELECT group_id, role::text AS membership, created_at AS since FROM group_members WHERE user_id = $1
               UNION ALL
               SELECT group_id, 'requested', created_at FROM group_join_requests WHERE user_id = $1
           ) memberships ON group_id = id"#,
        user_id,
    );
    Ok(query.fetch_one(connection).await?)
}

/// Passes each of the user's groups to its longest-standing active member, or deletes it when there is none.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let owned_groups = sqlx::query!(
        "SELECT id, (
             SELECT user_id FROM group_members JOIN users ON users.id = user_id
             WHERE group_id = groups.id AND user_id <> $1 AND status = 'active'
             ORDER BY group_members.created_at, user_id LIMIT 1
         ) AS successor_id
         FROM groups WHERE owner_id = $1 AND NOT is_removed
         FOR NO KEY UPDATE",
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for group in owned_groups {
        match group.successor_id {
            Some(successor_id) => assign_group_owner(transaction, group.id, successor_id).await?,
            None => remove_group(transaction, group.id, now).await?,
        }
    }
    sqlx::query!(
        "WITH deleted_requests AS (DELETE FROM group_join_requests WHERE user_id = $1),
              anonymised_groups AS (UPDATE groups SET name = '', description = '' WHERE owner_id = $1)
         DELETE FROM group_members WHERE user_id = $1",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
