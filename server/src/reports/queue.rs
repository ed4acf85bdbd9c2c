use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{creation::ReportReason, subjects::ReportSubjectType};
use crate::{
    accounts::Moderator,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor},
    media::{Media, MediaRecord, MediaSigner},
    moderation::UserHistory,
    state::AppState,
    users::{UserRecord, UserSummary},
};

/// Bounds the reports and the snapshots that one case returns.
const MAX_DETAIL_COUNT: i64 = 10;

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "report_records")]
struct ReportRecord {
    case_id: Uuid,
    reporter_handle: String,
    reason: ReportReason,
    details: String,
    created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "report_reason_count")]
struct ReportReasonCount {
    reason: ReportReason,
    report_count: i64,
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "report_snapshot_records")]
struct SnapshotRecord {
    id: Uuid,
    case_id: Uuid,
    title: String,
    text: String,
    media: Vec<MediaRecord>,
    created_at: DateTime<Utc>,
}

/// The subject as a reporter saw it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportSnapshot {
    id: Uuid,
    title: String,
    text: String,
    media: Vec<Media>,
    created_at: DateTime<Utc>,
}

impl SnapshotRecord {
    fn into_snapshot(self, signer: &MediaSigner) -> ReportSnapshot {
        let media = self.media.into_iter().map(|record| signer.sign_media(record)).collect();
        ReportSnapshot { id: self.id, title: self.title, text: self.text, media, created_at: self.created_at }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportCase {
    id: Uuid,
    subject_type: ReportSubjectType,
    subject_id: Uuid,
    #[schema(required)]
    author: Option<UserSummary>,
    #[schema(required)]
    author_history: Option<UserHistory>,
    /// The first ten versions, oldest first.
    snapshots: Vec<ReportSnapshot>,
    /// Counts every report, most frequent reason first.
    reasons: Vec<ReportReasonCount>,
    /// Up to ten reports, those with details first.
    reports: Vec<ReportRecord>,
    created_at: DateTime<Utc>,
}

/// Lists open report cases, oldest first, without those about the moderator's own content.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<ReportCase>)))]
#[get("/admin/report-cases")]
pub async fn list_report_cases(
    state: Data<AppState>,
    moderator: Moderator,
    page: PageQuery,
) -> ApiResult<Json<Page<ReportCase>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", subject_type AS "subject_type!: ReportSubjectType", subject_id AS "subject_id!",
                  created_at AS "created_at!",
                  (SELECT record FROM user_records record WHERE record.id = author_id) AS "author: UserRecord",
                  (SELECT history FROM user_histories history WHERE user_id = author_id) AS "history: UserHistory",
                  ARRAY(SELECT record FROM report_snapshot_records record WHERE case_id = open_case.id
                        ORDER BY record.id LIMIT $5) AS "snapshots!: Vec<SnapshotRecord>",
                  ARRAY(SELECT (reason, count(*))::report_reason_count FROM reports WHERE case_id = open_case.id
                        GROUP BY reason ORDER BY count(*) DESC, reason) AS "reasons!: Vec<ReportReasonCount>",
                  ARRAY(SELECT record FROM report_records record WHERE case_id = open_case.id
                        ORDER BY details = '', record.created_at LIMIT $5) AS "reports!: Vec<ReportRecord>"
           FROM open_report_cases($1) open_case
           WHERE (created_at, id) > ($2, $3)
           ORDER BY created_at, id LIMIT $4"#,
        moderator.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
        MAX_DETAIL_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.id },
        |row| ReportCase {
            id: row.id,
            subject_type: row.subject_type,
            subject_id: row.subject_id,
            author: row.author.map(|author| author.into_summary(&signer)),
            author_history: row.history,
            snapshots: row.snapshots.into_iter().map(|record| record.into_snapshot(&signer)).collect(),
            reasons: row.reasons,
            reports: row.reports,
            created_at: row.created_at,
        },
    )))
}
