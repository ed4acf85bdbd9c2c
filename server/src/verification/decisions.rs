use actix_web::{
    HttpResponse, post,
    web::{Data, Path},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{EVIDENCE_RETENTION, requests::VerificationStatus};
use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    http::ValidJson,
    media::release_media,
    moderation::{
        MAX_NOTE_LENGTH, ModerationAction, NewDecision, RequiredNote, create_already_decided_error,
        record_decision,
    },
    notifications::{NewNotification, NotificationKind, notify_users},
    state::AppState,
    subject::SubjectType,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct VerificationDecisionRequest {
    is_approved: bool,
    /// Required for a rejection, and shown to the user.
    #[serde(default)]
    #[garde(length(chars, min = usize::from(!self.is_approved), max = MAX_NOTE_LENGTH))]
    note: String,
}

/// Approves or rejects a pending verification request.
#[utoipa::path(request_body = VerificationDecisionRequest, responses((status = 204)))]
#[post("/admin/verification-requests/{requestId}/decision")]
pub async fn decide_verification_request(
    state: Data<AppState>,
    moderator: Moderator,
    path: Path<Uuid>,
    ValidJson(request): ValidJson<VerificationDecisionRequest>,
) -> ApiResult<HttpResponse> {
    let (request_id, note, now) = (*path, request.note.as_str(), state.clock.now());
    let (action, status, text) = if request.is_approved {
        let text = "You're verified. The badge now shows beside your name.".to_owned();
        (ModerationAction::Approve, VerificationStatus::Approved, text)
    } else {
        let text = format!("Your verification request wasn't approved: {note}");
        (ModerationAction::Reject, VerificationStatus::Rejected, text)
    };
    let mut transaction = state.pool.begin().await?;
    let user_id = close_request(&mut transaction, request_id, status, note, now).await?;
    set_verified(&mut transaction, user_id, request.is_approved).await?;
    let decision = NewDecision {
        action,
        subject_type: SubjectType::VerificationRequest,
        subject_id: request_id,
        affected_user_ids: &[user_id],
        note,
    };
    record_decision(&mut transaction, moderator, decision, now).await?;
    notify_applicant(&mut transaction, user_id, request_id, &text, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Stores the outcome, starts the evidence's retention period and returns the user's id.
async fn close_request(
    transaction: &mut PgConnection,
    request_id: Uuid,
    status: VerificationStatus,
    note: &str,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let request = sqlx::query!(
        "SELECT user_id, evidence_keys, decided_at FROM verification_requests WHERE id = $1 FOR UPDATE",
        request_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("verification request", request_id))?;
    if request.decided_at.is_some() {
        return Err(create_already_decided_error(request_id));
    }
    sqlx::query!(
        "UPDATE verification_requests SET status = $2, note = $3, decided_at = $4 WHERE id = $1",
        request_id,
        status as VerificationStatus,
        note,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    release_media(transaction, &request.evidence_keys, now + EVIDENCE_RETENTION).await?;
    Ok(request.user_id)
}

/// Takes a user's verified badge away. They can request it again.
#[utoipa::path(request_body = RequiredNote, responses((status = 204)))]
#[post("/admin/users/{userId}/revoke-verification")]
pub async fn revoke_verification(
    state: Data<AppState>,
    moderator: Moderator,
    user_id: Path<Uuid>,
    ValidJson(request): ValidJson<RequiredNote>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    revoke_badge(&mut transaction, moderator, *user_id, &request.note, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Fails with 409 when the user is not verified.
pub async fn revoke_badge(
    transaction: &mut PgConnection,
    moderator: Moderator,
    user_id: Uuid,
    note: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let request_id = sqlx::query_scalar!(
        "UPDATE verification_requests SET status = 'revoked', note = $2 WHERE user_id = $1 AND status = 'approved'
         RETURNING id",
        user_id,
        note,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| create_already_decided_error(user_id))?;
    set_verified(transaction, user_id, false).await?;
    let decision = NewDecision::for_user(ModerationAction::RevokeVerification, &user_id, note);
    record_decision(transaction, moderator, decision, now).await?;
    let text = format!("A moderator removed your verified badge: {note}");
    notify_applicant(transaction, user_id, request_id, &text, now).await
}

async fn set_verified(transaction: &mut PgConnection, user_id: Uuid, is_verified: bool) -> ApiResult<()> {
    sqlx::query!("UPDATE users SET verified = $2 WHERE id = $1", user_id, is_verified)
        .execute(transaction)
        .await?;
    Ok(())
}

async fn notify_applicant(
    transaction: &mut PgConnection,
    user_id: Uuid,
    request_id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let notification = NewNotification {
        kind: NotificationKind::Verification,
        actor_id: None,
        subject_type: SubjectType::VerificationRequest,
        subject_id: request_id,
        text,
    };
    notify_users(transaction, &[user_id], notification, now).await
}
