use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    accounts::Moderator,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor},
    media::{Media, MediaRecord},
    moderation::UserHistory,
    state::AppState,
    users::{UserRecord, UserSummary},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerificationCase {
    id: Uuid,
    user: UserSummary,
    history: UserHistory,
    statement: String,
    evidence: Vec<Media>,
    created_at: DateTime<Utc>,
}

/// Lists pending verification requests, oldest first, without the moderator's own.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<VerificationCase>)))]
#[get("/admin/verification-requests")]
pub async fn list_verification_cases(
    state: Data<AppState>,
    moderator: Moderator,
    page: PageQuery,
) -> ApiResult<Json<Page<VerificationCase>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", statement AS "statement!", created_at AS "created_at!",
                  (SELECT record FROM user_records record WHERE record.id = request.user_id) AS "user!: UserRecord",
                  (SELECT history FROM user_histories history WHERE history.user_id = request.user_id)
                      AS "history!: UserHistory",
                  (SELECT records FROM media_list(evidence_keys)) AS "evidence!: Vec<MediaRecord>"
           FROM pending_verification_requests($1) request
           WHERE (created_at, id) > ($2, $3)
           ORDER BY created_at, id LIMIT $4"#,
        moderator.id,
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
        |row| VerificationCase {
            id: row.id,
            user: row.user.into_summary(&signer),
            history: row.history,
            statement: row.statement,
            evidence: row.evidence.into_iter().map(|record| signer.sign_media(record)).collect(),
            created_at: row.created_at,
        },
    )))
}
