//! The caller's own verification.

use actix_web::{
    get, post,
    web::{Data, Json},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::VerificationErrorCode;
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::ValidJson,
    media::{MediaKind, attach_media},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "verification_status", rename_all = "snake_case")]
pub enum VerificationStatus {
    Pending,
    Approved,
    Rejected,
    Revoked,
}

/// A request as its author sees it. Only moderators see the evidence.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerificationRequest {
    id: Uuid,
    status: VerificationStatus,
    /// The moderator's note.
    note: String,
    #[schema(required)]
    decided_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Verification {
    #[schema(required)]
    latest_request: Option<VerificationRequest>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerificationEvidence {
    #[garde(length(min = 1, max = 5))]
    evidence_keys: Vec<Uuid>,
    /// Credits, links or anything else that explains the photos.
    #[serde(default)]
    #[garde(length(chars, max = 1000))]
    statement: String,
}

/// Returns the caller's latest request for the verified badge.
#[utoipa::path(responses((status = 200, body = Verification)))]
#[get("/me/verification")]
pub async fn get_verification(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Verification>> {
    Ok(Json(load_verification(&state.pool, user.id).await?))
}

/// Requests the verified badge. A user has one pending request at a time.
#[utoipa::path(request_body = VerificationEvidence, responses((status = 200, body = Verification)))]
#[post("/me/verification")]
pub async fn request_verification(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidJson(evidence): ValidJson<VerificationEvidence>,
) -> ApiResult<Json<Verification>> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO verification_requests (id, user_id, statement, evidence_keys, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        Uuid::now_v7(),
        user.id,
        evidence.statement,
        &evidence.evidence_keys,
        state.clock.now(),
    )
    .execute(&mut *transaction)
    .await
    .map_constraint("verification_requests_one_pending", || {
        ApiError::conflict(VerificationErrorCode::VerificationPending, "the caller has a pending request")
    })?;
    // After the insert, which waits for a concurrent approval of the previous request.
    let is_verified = sqlx::query_scalar!("SELECT verified FROM users WHERE id = $1", user.id)
        .fetch_one(&mut *transaction)
        .await?;
    if is_verified {
        return Err(ApiError::conflict(VerificationErrorCode::AlreadyVerified, "the caller is verified"));
    }
    attach_media(&mut transaction, user.id, MediaKind::Image, &evidence.evidence_keys).await?;
    let verification = load_verification(&mut *transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(verification))
}

async fn load_verification(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<Verification> {
    let latest_request = sqlx::query_as!(
        VerificationRequest,
        r#"SELECT id, status AS "status: VerificationStatus", note, decided_at, created_at
           FROM verification_requests WHERE user_id = $1 ORDER BY id DESC LIMIT 1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(Verification { latest_request })
}
