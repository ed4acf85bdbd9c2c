use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::remove_user;
use crate::error::ApiResult;

/// Returns null before onboarding.
pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let profile = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'id', id, 'handle', handle, 'displayName', display_name, 'role', role, 'accountType', account_type,
               'bio', bio, 'skills', skills, 'disciplines', disciplines, 'languages', languages,
               'ageMin', age_min, 'ageMax', age_max, 'city', city, 'avatarKey', avatar_key,
               'demoReelPostId', demo_reel_post_id, 'verified', verified, 'isModerator', is_moderator,
               'status', status, 'createdAt', created_at
           ) AS "profile!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(profile.unwrap_or_default())
}

/// Anonymises the row and frees its handle. The new handle has a hyphen, so no user can hold it already.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    remove_user(transaction, user_id, now).await?;
    sqlx::query!(
        "UPDATE users SET handle = 'deleted-' || id, display_name = 'Deleted user', city_id = NULL, city = '',
                          age_min = NULL, age_max = NULL, verified = false, is_moderator = false, status = 'deleted'
         WHERE id = $1",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
