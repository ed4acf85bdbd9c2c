use actix_web::{
    post, put,
    web::{Data, Json, Path},
};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    CastingCall, CastingCallStatus,
    matches::NotifyMatchingUsers,
    queries::{LockedCall, load_casting_call, lock_own_call, require_verified_user},
    request::CastingCallRequest,
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader, RateLimit, ValidJson},
    jobs::enqueue_job,
    notifications::{NewNotification, NotificationKind, notify_users},
    state::AppState,
    subject::SubjectType,
};

const CREATION_LIMIT: RateLimit =
    RateLimit { name: "casting_call", max_request_count: 200, window: TimeDelta::days(1) };

/// Saves a draft, or publishes a call and notifies the users that it fits.
#[utoipa::path(
    params(OptionalIdempotencyKeyHeader),
    request_body = CastingCallRequest,
    responses((status = 200, body = CastingCall)),
)]
#[post("/casting-calls")]
pub async fn create_casting_call(
    state: Data<AppState>,
    user: AuthenticatedUser,
    request: IdempotentJson<CastingCallRequest>,
) -> ApiResult<Json<CastingCall>> {
    CREATION_LIMIT.enforce(&state, user.id).await?;
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, state.clock.now()).await?;
    if claim.is_first_use {
        if !request.body.is_draft {
            authorize_publication(&mut transaction, user.id, claim.resource_id).await?;
        }
        request.body.write_call(&state, &mut transaction, claim.resource_id, user.id, None).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_casting_call(&state, user.id, claim.resource_id).await?))
}

/// Replaces the caller's draft or open call. Without `isDraft`, a draft is published.
#[utoipa::path(request_body = CastingCallRequest, responses((status = 200, body = CastingCall)))]
#[put("/casting-calls/{castingCallId}")]
pub async fn update_casting_call(
    state: Data<AppState>,
    user: AuthenticatedUser,
    call_id: Path<Uuid>,
    ValidJson(request): ValidJson<CastingCallRequest>,
) -> ApiResult<Json<CastingCall>> {
    let mut transaction = state.pool.begin().await?;
    let call = lock_own_call(&mut transaction, user.id, *call_id).await?;
    match (call.status, request.is_draft) {
        (CastingCallStatus::Draft, true) => {}
        (CastingCallStatus::Draft, false) => {
            authorize_publication(&mut transaction, user.id, call.id).await?
        }
        (CastingCallStatus::Open, false) => require_verified_user(&mut transaction, user.id).await?,
        (CastingCallStatus::Open, true) => {
            return Err(ApiError::invalid_field("isDraft", "must be false for a published call"));
        }
        (CastingCallStatus::Closed | CastingCallStatus::Removed, _) => return Err(call.create_closed_error()),
    }
    request.write_call(&state, &mut transaction, call.id, user.id, Some(&call)).await?;
    transaction.commit().await?;
    Ok(Json(load_casting_call(&state, user.id, call.id).await?))
}

/// Closes the caller's call for good, and notifies the applicants who are neither hired nor rejected.
#[utoipa::path(responses((status = 200, body = CastingCall)))]
#[post("/casting-calls/{castingCallId}/close")]
pub async fn close_casting_call(
    state: Data<AppState>,
    user: AuthenticatedUser,
    call_id: Path<Uuid>,
) -> ApiResult<Json<CastingCall>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let call = lock_own_call(&mut transaction, user.id, *call_id).await?;
    match call.status {
        CastingCallStatus::Open => {
            sqlx::query!(
                "UPDATE casting_calls SET status = 'closed', closed_at = $2 WHERE id = $1",
                call.id,
                now
            )
            .execute(&mut *transaction)
            .await?;
            notify_undecided_applicants(&mut transaction, &call, now).await?;
        }
        CastingCallStatus::Closed => {}
        CastingCallStatus::Draft | CastingCallStatus::Removed => return Err(call.create_closed_error()),
    }
    transaction.commit().await?;
    Ok(Json(load_casting_call(&state, user.id, call.id).await?))
}

/// Checks that the creator may publish, and queues the notifications of the call.
async fn authorize_publication(
    transaction: &mut PgConnection,
    creator_id: Uuid,
    call_id: Uuid,
) -> ApiResult<()> {
    require_verified_user(transaction, creator_id).await?;
    Ok(enqueue_job(transaction, &NotifyMatchingUsers { call_id }).await?)
}

async fn notify_undecided_applicants(
    transaction: &mut PgConnection,
    call: &LockedCall,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let applicant_ids = sqlx::query_scalar!(
        r#"SELECT applicant_id AS "applicant_id!" FROM received_applications($1)
           WHERE call_id = $2 AND stage IN ('new', 'shortlisted')"#,
        call.creator_id,
        call.id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let text = format!("closed “{}”. Thank you for applying.", call.title);
    let notification = NewNotification {
        kind: NotificationKind::Application,
        actor_id: Some(call.creator_id),
        subject_type: SubjectType::CastingCall,
        subject_id: call.id,
        text: &text,
    };
    notify_users(transaction, &applicant_ids, notification, now).await
}
