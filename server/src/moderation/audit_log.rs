use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::ModerationAction;
use crate::{
    accounts::Moderator,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
    subject::SubjectType,
    users::{UserRecord, UserSummary},
};

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct AuditLogQuery {
    /// Limits the log to the decisions that affected this user.
    user_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditLogEntry {
    id: Uuid,
    moderator: UserSummary,
    action: ModerationAction,
    subject_type: SubjectType,
    subject_id: Uuid,
    #[schema(required)]
    affected_user: Option<UserSummary>,
    note: String,
    created_at: DateTime<Utc>,
}

/// Lists moderators' decisions, newest first.
#[utoipa::path(params(AuditLogQuery, PageQuery), responses((status = 200, body = Page<AuditLogEntry>)))]
#[get("/admin/audit-log")]
pub async fn list_audit_log(
    state: Data<AppState>,
    _moderator: Moderator,
    ValidQuery(query): ValidQuery<AuditLogQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<AuditLogEntry>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    // One branch runs for each form of $1, so that both use their index.
    let rows = sqlx::query!(
        r#"SELECT decision.id AS "id!", action AS "action!: ModerationAction",
                  subject_type AS "subject_type!: SubjectType", subject_id AS "subject_id!",
                  note AS "note!", created_at AS "created_at!",
                  (SELECT record FROM user_records record WHERE record.id = moderator_id) AS "moderator!: UserRecord",
                  (SELECT record FROM user_records record WHERE record.id = affected_user_id) AS "affected_user: UserRecord"
           FROM (
               (SELECT * FROM moderation_decisions WHERE $1::uuid IS NULL AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
               UNION ALL
               (SELECT * FROM moderation_decisions WHERE affected_user_id = $1 AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
           ) decision
           ORDER BY created_at DESC, id DESC"#,
        query.user_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.id },
        |row| AuditLogEntry {
            id: row.id,
            moderator: row.moderator.into_summary(&signer),
            action: row.action,
            subject_type: row.subject_type,
            subject_id: row.subject_id,
            affected_user: row.affected_user.map(|user| user.into_summary(&signer)),
            note: row.note,
            created_at: row.created_at,
        },
    )))
}
