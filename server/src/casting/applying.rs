use actix_web::{
    post,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    CastingErrorCode,
    applications::{Application, load_application},
    models::{ApplicantStage, ApplicationStatus},
    queries::{LockedCall, lock_visible_call},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader},
    media::release_media,
    notifications::{NewNotification, NotificationKind, notify_users, retract_notifications},
    state::AppState,
    subject::SubjectType,
    video::attach_video,
};

const MAX_SELF_TAPE_DURATION_MS: i32 = 5 * 60 * 1000;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct ApplicationRequest {
    #[serde(default)]
    #[garde(length(chars, max = 500))]
    note: String,
    /// An uploaded video of up to 5 minutes, which only the call's creator can watch.
    self_tape_key: Option<Uuid>,
}

/// Applies with the caller's profile and current demo reel.
#[utoipa::path(
    params(OptionalIdempotencyKeyHeader),
    request_body = ApplicationRequest,
    responses((status = 200, body = Application)),
)]
#[post("/casting-calls/{castingCallId}/applications")]
pub async fn create_application(
    state: Data<AppState>,
    user: AuthenticatedUser,
    call_id: Path<Uuid>,
    request: IdempotentJson<ApplicationRequest>,
) -> ApiResult<Json<Application>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, now).await?;
    if claim.is_first_use {
        let call = lock_visible_call(&mut transaction, user.id, *call_id).await?;
        call.require_open_to_user(user.id, now)?;
        let demo_reel_post_id = get_demo_reel_post_id(&mut transaction, user.id).await?;
        if let Some(self_tape_key) = request.body.self_tape_key {
            attach_video(&mut transaction, user.id, self_tape_key, MAX_SELF_TAPE_DURATION_MS).await?;
        }
        sqlx::query!(
            "INSERT INTO applications (id, call_id, applicant_id, note, demo_reel_post_id, self_tape_key, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)",
            claim.resource_id,
            call.id,
            user.id,
            request.body.note,
            demo_reel_post_id,
            request.body.self_tape_key,
            now,
        )
        .execute(&mut *transaction)
        .await
        .map_constraint("applications_one_per_user", || create_already_applied_error(user.id, call.id))?;
        if !has_unread_notification(&mut transaction, &call).await? {
            notify_creator(&mut transaction, &call, user.id, "applied to", now).await?;
        }
    }
    transaction.commit().await?;
    Ok(Json(load_application(&state, user.id, claim.resource_id).await?))
}

/// Withdraws the caller's undecided application for good, and deletes its self-tape.
#[utoipa::path(responses((status = 200, body = Application)))]
#[post("/applications/{applicationId}/withdraw")]
pub async fn withdraw_application(
    state: Data<AppState>,
    user: AuthenticatedUser,
    application_id: Path<Uuid>,
) -> ApiResult<Json<Application>> {
    let now = state.clock.now();
    let call_id = load_application(&state, user.id, *application_id).await?.casting_call.id;
    let mut transaction = state.pool.begin().await?;
    let call = lock_visible_call(&mut transaction, user.id, call_id).await?;
    let stored = sqlx::query!(
        r#"SELECT status AS "status: ApplicationStatus", stage AS "stage: ApplicantStage", self_tape_key
           FROM applications WHERE id = $1 FOR NO KEY UPDATE"#,
        *application_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    match stored.status {
        ApplicationStatus::Withdrawn => {}
        ApplicationStatus::Hired | ApplicationStatus::Rejected => {
            let message = format!("application {application_id} has status {:?}", stored.status);
            return Err(ApiError::conflict(CastingErrorCode::ApplicationDecided, message));
        }
        ApplicationStatus::Submitted | ApplicationStatus::Viewed | ApplicationStatus::Shortlisted => {
            sqlx::query!(
                "UPDATE applications SET status = 'withdrawn', decided_at = $2, announce_at = NULL, self_tape_key = NULL
                 WHERE id = $1",
                *application_id,
                now,
            )
            .execute(&mut *transaction)
            .await?;
            release_media(&mut transaction, stored.self_tape_key.as_slice(), now).await?;
            retract_notifications(
                &mut transaction,
                NotificationKind::Application,
                user.id,
                call.id,
                call.creator_id,
            )
            .await?;
            if matches!(stored.stage, ApplicantStage::Shortlisted | ApplicantStage::Hired) {
                notify_creator(&mut transaction, &call, user.id, "withdrew from", now).await?;
            }
        }
    }
    transaction.commit().await?;
    Ok(Json(load_application(&state, user.id, *application_id).await?))
}

pub fn create_already_applied_error(user_id: Uuid, call_id: Uuid) -> ApiError {
    let message = format!("user {user_id} has already applied to casting call {call_id}");
    ApiError::conflict(CastingErrorCode::AlreadyApplied, message)
}

async fn get_demo_reel_post_id(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Uuid> {
    let query = sqlx::query_scalar!("SELECT demo_reel_post_id FROM users WHERE id = $1 FOR SHARE", user_id);
    query.fetch_one(connection).await?.ok_or_else(|| {
        ApiError::unprocessable(
            CastingErrorCode::DemoReelRequired,
            format!("user {user_id} has no demo reel"),
        )
    })
}

/// One unread notification stands for all later applicants, so that a popular call does not send an email for each.
async fn has_unread_notification(connection: &mut PgConnection, call: &LockedCall) -> ApiResult<bool> {
    let query = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM visible_notifications($1) WHERE subject_id = $2 AND kind = 'application' AND read_at IS NULL
           ) AS "has_unread!""#,
        call.creator_id,
        call.id,
    );
    Ok(query.fetch_one(connection).await?)
}

async fn notify_creator(
    transaction: &mut PgConnection,
    call: &LockedCall,
    applicant_id: Uuid,
    action_text: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let notification = NewNotification {
        kind: NotificationKind::Application,
        actor_id: Some(applicant_id),
        subject_type: SubjectType::CastingCall,
        subject_id: call.id,
        text: &format!("{action_text} “{}”.", call.title),
    };
    notify_users(transaction, &[call.creator_id], notification, now).await
}
