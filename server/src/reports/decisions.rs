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

use super::{
    snapshots::delete_snapshots,
    subjects::{ReportSubjectType, remove_content},
};
use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    http::ValidJson,
    moderation::{
        MAX_NOTE_LENGTH, ModerationAction, NewDecision, create_already_decided_error, notify_of_decision,
        record_decision,
    },
    state::AppState,
    suspensions::apply_suspension,
    verification::revoke_badge,
};

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ReportAction {
    Dismiss,
    Remove,
    /// Also removes the subject, unless it is the profile, which the suspension hides.
    Suspend,
    RevokeVerification,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct ReportDecisionRequest {
    action: ReportAction,
    /// Required, and shown to the author, for every action but `dismiss`.
    #[serde(default)]
    #[garde(length(chars, min = usize::from(self.action != ReportAction::Dismiss), max = MAX_NOTE_LENGTH))]
    note: String,
}

struct ClosedCase {
    subject_type: ReportSubjectType,
    subject_id: Uuid,
    author_id: Option<Uuid>,
}

impl ClosedCase {
    fn require_author_id(&self) -> ApiResult<Uuid> {
        self.author_id.ok_or_else(|| ApiError::invalid_field("action", "needs a subject that has an author"))
    }

    fn build_decision<'a>(&'a self, action: ModerationAction, note: &'a str) -> NewDecision<'a> {
        let (subject_type, affected_user_ids) = (self.subject_type.into(), self.author_id.as_slice());
        NewDecision { action, subject_type, subject_id: self.subject_id, affected_user_ids, note }
    }
}

/// Closes a case with all its reports.
#[utoipa::path(request_body = ReportDecisionRequest, responses((status = 204)))]
#[post("/admin/report-cases/{caseId}/decision")]
pub async fn decide_report_case(
    state: Data<AppState>,
    moderator: Moderator,
    case_id: Path<Uuid>,
    ValidJson(request): ValidJson<ReportDecisionRequest>,
) -> ApiResult<HttpResponse> {
    let (note, now) = (request.note.as_str(), state.clock.now());
    let mut transaction = state.pool.begin().await?;
    let case = close_case(&mut transaction, *case_id, now).await?;
    match request.action {
        ReportAction::Dismiss => {
            let decision = case.build_decision(ModerationAction::Dismiss, note);
            record_decision(&mut transaction, moderator, decision, now).await?;
        }
        ReportAction::Remove => remove_subject(&mut transaction, moderator, &case, note, now).await?,
        ReportAction::Suspend => {
            if case.subject_type != ReportSubjectType::User {
                remove_subject(&mut transaction, moderator, &case, note, now).await?;
            }
            apply_suspension(&mut transaction, moderator, case.require_author_id()?, note, now).await?;
        }
        ReportAction::RevokeVerification => {
            revoke_badge(&mut transaction, moderator, case.require_author_id()?, note, now).await?;
        }
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn close_case(
    transaction: &mut PgConnection,
    case_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<ClosedCase> {
    let row = sqlx::query!(
        r#"SELECT subject_type AS "subject_type: ReportSubjectType", subject_id, author_id, decided_at
           FROM report_cases WHERE id = $1 FOR UPDATE"#,
        case_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("report case", case_id))?;
    if row.decided_at.is_some() {
        return Err(create_already_decided_error(case_id));
    }
    sqlx::query!("UPDATE report_cases SET decided_at = $2 WHERE id = $1", case_id, now)
        .execute(&mut *transaction)
        .await?;
    delete_snapshots(transaction, &[case_id], now).await?;
    Ok(ClosedCase { subject_type: row.subject_type, subject_id: row.subject_id, author_id: row.author_id })
}

async fn remove_subject(
    transaction: &mut PgConnection,
    moderator: Moderator,
    case: &ClosedCase,
    note: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    record_decision(transaction, moderator, case.build_decision(ModerationAction::Remove, note), now).await?;
    remove_content(transaction, case.subject_type, case.subject_id, now).await?;
    let Some(author_id) = case.author_id else { return Ok(()) };
    let text = format!("A moderator removed your {}: {note}", case.subject_type.describe_content());
    notify_of_decision(transaction, author_id, &text, now).await
}
