use actix_web::{
    get,
    web::{Data, Json, Path},
};
use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    CastingCall, CastingCallStatus, CastingErrorCode, ProductionType,
    models::{ApplicantCounts, ApplicationReference, ApplicationStatus, CastingPay, PayUnit},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    state::AppState,
    users::{UserRecord, get_visible_user},
};

pub struct LockedCall {
    pub id: Uuid,
    pub creator_id: Uuid,
    pub status: CastingCallStatus,
    pub title: String,
    pub deadline: NaiveDate,
    pub closes_at: DateTime<Utc>,
}

#[utoipa::path(responses((status = 200, body = CastingCall)))]
#[get("/casting-calls/{castingCallId}")]
pub async fn get_casting_call(
    state: Data<AppState>,
    user: AuthenticatedUser,
    call_id: Path<Uuid>,
) -> ApiResult<Json<CastingCall>> {
    Ok(Json(load_casting_call(&state, user.id, *call_id).await?))
}

pub async fn load_casting_call(state: &AppState, viewer_id: Uuid, call_id: Uuid) -> ApiResult<CastingCall> {
    let mut calls = load_casting_calls(state, viewer_id, &[call_id]).await?;
    calls.pop().ok_or_else(|| ApiError::not_found("casting call", call_id))
}

/// Returns those of `call_ids` that `viewer_id` may see, in the same order.
pub async fn load_casting_calls(
    state: &AppState,
    viewer_id: Uuid,
    call_ids: &[Uuid],
) -> ApiResult<Vec<CastingCall>> {
    let rows =
        sqlx::query_file!("src/casting/load_casting_calls.sql", viewer_id, call_ids, state.clock.now())
            .fetch_all(&state.pool)
            .await?;
    let signer = state.create_media_signer();
    let calls = rows.into_iter().map(|row| CastingCall {
        id: row.id,
        applicant_counts: (row.creator.id == viewer_id).then_some(ApplicantCounts {
            new: row.new_count,
            shortlisted: row.shortlisted_count,
            hired: row.hired_count,
            rejected: row.rejected_count,
        }),
        creator: row.creator.into_summary(&signer),
        status: row.status,
        title: row.title,
        role_needed: row.role_needed,
        description: row.description,
        production_type: row.production_type,
        skills: row.skills,
        age_min: row.age_min,
        age_max: row.age_max,
        city_id: row.city_id,
        city: row.city,
        deadline: row.deadline,
        remaining_day_count: row.remaining_day_count,
        is_accepting_applications: row.is_accepting_applications,
        pay: row.pay_minor.zip(row.pay_unit).map(|(amount_minor, unit)| CastingPay { amount_minor, unit }),
        currency: row.currency,
        shoot_start_date: row.shoot_start_date,
        shoot_end_date: row.shoot_end_date,
        application_count: row.application_count,
        is_match: row.is_match,
        is_invited: row.is_invited,
        own_application: row
            .application_id
            .zip(row.application_status)
            .map(|(id, status)| ApplicationReference { id, status }),
        closed_at: row.closed_at,
        created_at: row.created_at,
    });
    Ok(calls.collect())
}

/// Holds off a concurrent edit, closing or application until `transaction` ends.
pub async fn lock_visible_call(
    transaction: &mut PgConnection,
    viewer_id: Uuid,
    call_id: Uuid,
) -> ApiResult<LockedCall> {
    sqlx::query_as!(
        LockedCall,
        r#"SELECT id, creator_id, status AS "status: CastingCallStatus", title, deadline, closes_at
           FROM casting_calls WHERE id = $2 AND EXISTS (SELECT FROM visible_casting_calls($1) WHERE id = $2)
           FOR NO KEY UPDATE"#,
        viewer_id,
        call_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("casting call", call_id))
}

pub async fn lock_own_call(
    transaction: &mut PgConnection,
    user_id: Uuid,
    call_id: Uuid,
) -> ApiResult<LockedCall> {
    let call = lock_visible_call(transaction, user_id, call_id).await?;
    if call.creator_id == user_id { Ok(call) } else { Err(ApiError::not_found("own casting call", call_id)) }
}

pub async fn require_verified_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    if !get_visible_user(connection, user_id, user_id).await?.verified {
        let message = format!("user {user_id} is not verified");
        return Err(ApiError::forbidden(CastingErrorCode::VerificationRequired, message));
    }
    Ok(())
}

impl LockedCall {
    pub fn create_closed_error(&self) -> ApiError {
        let message = format!("casting call {} has status {:?}", self.id, self.status);
        ApiError::conflict(CastingErrorCode::CastingCallClosed, message)
    }

    /// Fails unless `user_id` may apply at `now`.
    pub fn require_open_to_user(&self, user_id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
        if user_id == self.creator_id {
            let message = format!("user {user_id} is the creator of casting call {}", self.id);
            return Err(ApiError::unprocessable(CastingErrorCode::OwnCastingCall, message));
        }
        if self.status != CastingCallStatus::Open {
            return Err(self.create_closed_error());
        }
        if now >= self.closes_at {
            let message = format!("deadline ({}) ended at {}", self.deadline, self.closes_at);
            return Err(ApiError::conflict(CastingErrorCode::DeadlinePassed, message));
        }
        Ok(())
    }
}
