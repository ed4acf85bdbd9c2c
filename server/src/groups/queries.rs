use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Group, GroupErrorCode, GroupRecord, GroupVisibility};
use crate::{
    error::{ApiError, ApiResult},
    notifications::{NewNotification, NotificationKind, notify_users, retract_notifications},
    state::AppState,
    subject::SubjectType,
};

/// A group whose row is locked, which serializes the changes to its members and requests.
pub struct LockedGroup {
    pub id: Uuid,
    pub name: String,
    pub visibility: GroupVisibility,
    pub owner_id: Uuid,
    pub cover_key: Option<Uuid>,
}

pub async fn load_group(state: &AppState, viewer_id: Uuid, group_id: Uuid) -> ApiResult<Group> {
    let record = sqlx::query_scalar!(
        r#"SELECT build_group_record($1, source) AS "record!: GroupRecord"
           FROM visible_groups($1) source WHERE id = $2"#,
        viewer_id,
        group_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("group", group_id))?;
    Ok(record.into_group(&state.create_media_signer()))
}

pub async fn lock_group(
    transaction: &mut PgConnection,
    viewer_id: Uuid,
    group_id: Uuid,
) -> ApiResult<LockedGroup> {
    // is_removed is checked on the locked row too, which is read again after waiting for a concurrent deletion.
    sqlx::query_as!(
        LockedGroup,
        r#"SELECT id, name, visibility AS "visibility: GroupVisibility", owner_id, cover_key FROM groups
           WHERE id = $2 AND NOT is_removed AND id IN (SELECT id FROM visible_groups($1))
           FOR NO KEY UPDATE"#,
        viewer_id,
        group_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("group", group_id))
}

pub async fn lock_owned_group(
    transaction: &mut PgConnection,
    caller_id: Uuid,
    group_id: Uuid,
) -> ApiResult<LockedGroup> {
    let group = lock_group(transaction, caller_id, group_id).await?;
    if group.owner_id != caller_id {
        return Err(create_owner_required_error(group_id));
    }
    Ok(group)
}

pub fn create_owner_required_error(group_id: Uuid) -> ApiError {
    ApiError::forbidden(
        GroupErrorCode::GroupOwnerRequired,
        format!("the caller does not own group {group_id}"),
    )
}

impl LockedGroup {
    /// Returns false when the user is a member already.
    pub async fn add_member(
        &self,
        transaction: &mut PgConnection,
        user_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<bool> {
        let result = sqlx::query!(
            "INSERT INTO group_members (group_id, user_id, role, created_at) VALUES ($1, $2, 'member', $3)
             ON CONFLICT DO NOTHING",
            self.id,
            user_id,
            now,
        )
        .execute(transaction)
        .await?;
        Ok(result.rows_affected() > 0)
    }

    /// Sends "`action_text` {group name}.", which follows the actor's name.
    pub async fn notify_user(
        &self,
        transaction: &mut PgConnection,
        actor_id: Uuid,
        recipient_id: Uuid,
        action_text: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let notification = NewNotification {
            kind: NotificationKind::Group,
            actor_id: Some(actor_id),
            subject_type: SubjectType::Group,
            subject_id: self.id,
            text: &format!("{action_text} {}.", self.name),
        };
        notify_users(transaction, &[recipient_id], notification, now).await
    }

    pub async fn retract_owner_notifications(
        &self,
        transaction: &mut PgConnection,
        actor_id: Uuid,
    ) -> ApiResult<()> {
        retract_notifications(transaction, NotificationKind::Group, actor_id, self.id, self.owner_id).await
    }
}
