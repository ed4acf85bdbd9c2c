use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ModerationErrorCode;
use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    notifications::{NewNotification, NotificationKind, notify_users},
    subject::SubjectType,
};

pub const MAX_NOTE_LENGTH: usize = 1000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moderation_action", rename_all = "snake_case")]
pub enum ModerationAction {
    Approve,
    Reject,
    Dismiss,
    Remove,
    Suspend,
    Restore,
    RevokeVerification,
    ResolveForBuyer,
    ResolveForSeller,
    ConfirmTransfer,
    ReturnTransfer,
    Create,
    Update,
}

pub struct NewDecision<'a> {
    pub action: ModerationAction,
    pub subject_type: SubjectType,
    pub subject_id: Uuid,
    /// The subject's author or parties. The decision appears in the history of the first.
    pub affected_user_ids: &'a [Uuid],
    pub note: &'a str,
}

impl<'a> NewDecision<'a> {
    /// A decision whose subject is the account of `user_id`.
    pub fn for_user(action: ModerationAction, user_id: &'a Uuid, note: &'a str) -> Self {
        let affected_user_ids = std::slice::from_ref(user_id);
        Self { action, subject_type: SubjectType::User, subject_id: *user_id, affected_user_ids, note }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct RequiredNote {
    /// Shown to the affected user.
    #[garde(length(chars, min = 1, max = MAX_NOTE_LENGTH))]
    pub note: String,
}

/// Writes the audit log. It fails when the moderator is affected, which rolls the decision back.
pub async fn record_decision(
    transaction: &mut PgConnection,
    moderator: Moderator,
    decision: NewDecision<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if decision.affected_user_ids.contains(&moderator.id) {
        let message = format!("moderator {} is a party to {}", moderator.id, decision.subject_id);
        return Err(ApiError::forbidden(ModerationErrorCode::OwnCase, message));
    }
    sqlx::query!(
        "INSERT INTO moderation_decisions
             (id, moderator_id, action, subject_type, subject_id, affected_user_id, note, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        Uuid::now_v7(),
        moderator.id,
        decision.action as ModerationAction,
        decision.subject_type as SubjectType,
        decision.subject_id,
        decision.affected_user_ids.first(),
        decision.note,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Tells a user of a decision. The subject is their account, because removed content cannot be opened.
pub async fn notify_of_decision(
    transaction: &mut PgConnection,
    user_id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let notification = NewNotification {
        kind: NotificationKind::Moderation,
        actor_id: None,
        subject_type: SubjectType::User,
        subject_id: user_id,
        text,
    };
    notify_users(transaction, &[user_id], notification, now).await
}

pub fn create_already_decided_error(subject_id: Uuid) -> ApiError {
    ApiError::conflict(ModerationErrorCode::AlreadyDecided, format!("case {subject_id} is already decided"))
}
