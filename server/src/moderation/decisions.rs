use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ModerationErrorCode;
use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    subject::SubjectType,
};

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

pub fn create_already_decided_error(subject_id: Uuid) -> ApiError {
    ApiError::conflict(ModerationErrorCode::AlreadyDecided, format!("case {subject_id} is already decided"))
}
