//! Applications as their applicant sees them: without the creator's stage and private note.

use actix_web::{
    get,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{CastingCall, load_casting_calls, models::ApplicationStatus};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor},
    media::{Media, MediaRecord},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Application {
    id: Uuid,
    pub casting_call: CastingCall,
    status: ApplicationStatus,
    note: String,
    /// The demo reel at the time of applying. Null once its post is deleted.
    #[schema(required)]
    demo_reel: Option<Media>,
    #[schema(required)]
    self_tape: Option<Media>,
    created_at: DateTime<Utc>,
    #[schema(required)]
    viewed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    shortlisted_at: Option<DateTime<Utc>>,
    /// When the status became hired, rejected or withdrawn.
    #[schema(required)]
    decided_at: Option<DateTime<Utc>>,
}

/// Lists the caller's applications, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Application>)))]
#[get("/me/applications")]
pub async fn list_own_applications(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<Application>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query_as!(
        TimeCursor,
        "SELECT applications.created_at AS time, applications.id
         FROM applications JOIN visible_casting_calls($1) casting_call ON casting_call.id = call_id
         WHERE applicant_id = $1 AND (applications.created_at, applications.id) < ($2, $3)
         ORDER BY applications.created_at DESC, applications.id DESC LIMIT $4",
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let Page { items: application_ids, next_cursor } = page.build_page(rows, |row| *row, |row| row.id);
    Ok(Json(Page { items: load_applications(&state, user.id, &application_ids).await?, next_cursor }))
}

/// Returns one of the caller's applications.
#[utoipa::path(responses((status = 200, body = Application)))]
#[get("/applications/{applicationId}")]
pub async fn get_application(
    state: Data<AppState>,
    user: AuthenticatedUser,
    application_id: Path<Uuid>,
) -> ApiResult<Json<Application>> {
    Ok(Json(load_application(&state, user.id, *application_id).await?))
}

pub async fn load_application(
    state: &AppState,
    applicant_id: Uuid,
    application_id: Uuid,
) -> ApiResult<Application> {
    let mut applications = load_applications(state, applicant_id, &[application_id]).await?;
    applications.pop().ok_or_else(|| ApiError::not_found("own application", application_id))
}

async fn load_applications(
    state: &AppState,
    applicant_id: Uuid,
    application_ids: &[Uuid],
) -> ApiResult<Vec<Application>> {
    let rows = sqlx::query!(
        r#"SELECT id, call_id, status AS "status: ApplicationStatus", note, created_at, viewed_at, shortlisted_at,
                  decided_at, (SELECT video FROM demo_reel_video($1, demo_reel_post_id, $3) video) AS "demo_reel: MediaRecord",
                  (SELECT record FROM media_records record WHERE key = self_tape_key) AS "self_tape: MediaRecord"
           FROM applications
           WHERE applicant_id = $1 AND id = ANY ($2)
           ORDER BY array_position($2, id)"#,
        applicant_id,
        application_ids,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    let call_ids: Vec<Uuid> = rows.iter().map(|row| row.call_id).collect();
    let calls = load_casting_calls(state, applicant_id, &call_ids).await?;
    let signer = state.create_media_signer();
    let applications = rows.into_iter().filter_map(|row| {
        Some(Application {
            id: row.id,
            casting_call: calls.iter().find(|call| call.id == row.call_id)?.clone(),
            status: row.status,
            note: row.note,
            demo_reel: row.demo_reel.map(|video| signer.sign_media(video)),
            self_tape: row.self_tape.map(|video| signer.sign_media(video)),
            created_at: row.created_at,
            viewed_at: row.viewed_at,
            shortlisted_at: row.shortlisted_at,
            decided_at: row.decided_at,
        })
    });
    Ok(applications.collect())
}
