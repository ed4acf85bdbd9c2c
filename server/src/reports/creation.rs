use actix_web::{HttpResponse, post, web::Data};
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ReportErrorCode,
    snapshots::{copy_media_files, insert_snapshot},
    subjects::{ReportSubjectType, get_visible_content},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{ClientAddress, RateLimit, ValidJson},
    state::AppState,
};

const USER_LIMIT: RateLimit =
    RateLimit { name: "report_by_user", max_request_count: 30, window: TimeDelta::hours(1) };
const ADDRESS_LIMIT: RateLimit =
    RateLimit { name: "report_by_address", max_request_count: 600, window: TimeDelta::hours(1) };

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    Spam,
    Scam,
    Harassment,
    Hate,
    SexualContent,
    Violence,
    Impersonation,
    Copyright,
    Other,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct CreateReportRequest {
    subject_type: ReportSubjectType,
    subject_id: Uuid,
    reason: ReportReason,
    /// Required when `reason` is `other`.
    #[serde(default)]
    #[garde(length(chars, min = usize::from(self.reason == ReportReason::Other), max = 1000))]
    details: String,
}

/// Reports content that the caller can see. A repeat replaces the caller's report in the open case.
#[utoipa::path(request_body = CreateReportRequest, responses((status = 204)))]
#[post("/reports")]
pub async fn create_report(
    state: Data<AppState>,
    user: AuthenticatedUser,
    address: ClientAddress,
    ValidJson(request): ValidJson<CreateReportRequest>,
) -> ApiResult<HttpResponse> {
    USER_LIMIT.enforce(&state, user.id).await?;
    ADDRESS_LIMIT.enforce(&state, address.0).await?;
    let now = state.clock.now();
    let content =
        get_visible_content(&state.pool, user.id, request.subject_type, request.subject_id, now).await?;
    if content.author_id == Some(user.id) {
        let message = format!("the caller is the author of {}", request.subject_id);
        return Err(ApiError::unprocessable(ReportErrorCode::OwnContent, message));
    }

    let mut transaction = state.pool.begin().await?;
    let case_id = lock_or_open_case(&mut transaction, &request, content.author_id, now).await?;
    sqlx::query!(
        "INSERT INTO reports (case_id, reporter_id, reason, details, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (case_id, reporter_id) DO UPDATE SET reason = $3, details = $4",
        case_id,
        user.id,
        request.reason as ReportReason,
        request.details,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    let media_copies = insert_snapshot(&mut transaction, case_id, &content, now).await?;
    transaction.commit().await?;
    // After the commit, so that no file exists without the row that later deletes it.
    copy_media_files(&state, &media_copies).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn lock_or_open_case(
    transaction: &mut PgConnection,
    request: &CreateReportRequest,
    author_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    // The update changes nothing. It locks the open case and returns its id.
    sqlx::query_scalar!(
        "INSERT INTO report_cases (id, subject_type, subject_id, author_id, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (subject_type, subject_id) WHERE decided_at IS NULL DO UPDATE SET decided_at = NULL
         RETURNING id",
        Uuid::now_v7(),
        request.subject_type as ReportSubjectType,
        request.subject_id,
        author_id,
        now,
    )
    .fetch_one(transaction)
    .await
}
