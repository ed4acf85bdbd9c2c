//! Applications as the call's creator sees and sorts them.

use actix_web::{
    HttpResponse, get, put,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    CastingCall,
    announcements::ANNOUNCEMENT_DELAY,
    models::ApplicantStage,
    queries::{load_casting_call, lock_own_call},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor, ValidJson, ValidQuery},
    media::{Media, MediaRecord},
    state::AppState,
    users::{Person, PersonRecord},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Applicant {
    /// The application's id.
    id: Uuid,
    person: Person,
    stage: ApplicantStage,
    is_viewed: bool,
    note: String,
    private_note: String,
    /// The demo reel at the time of applying. Null once its post is deleted.
    #[schema(required)]
    demo_reel: Option<Media>,
    #[schema(required)]
    self_tape: Option<Media>,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct ApplicantFilters {
    #[param(inline)]
    stage: Option<ApplicantStage>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ApplicantStageChange {
    application_id: Uuid,
    stage: ApplicantStage,
}

#[derive(Deserialize, Validate, ToSchema)]
struct ApplicantStagesRequest {
    #[garde(length(min = 1, max = 3000))]
    changes: Vec<ApplicantStageChange>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PrivateNoteRequest {
    #[garde(length(chars, max = 1000))]
    private_note: String,
}

/// Lists the applicants of the caller's call in the order in which they applied.
#[utoipa::path(params(ApplicantFilters, PageQuery), responses((status = 200, body = Page<Applicant>)))]
#[get("/casting-calls/{castingCallId}/applicants")]
pub async fn list_applicants(
    state: Data<AppState>,
    user: AuthenticatedUser,
    call_id: Path<Uuid>,
    ValidQuery(filters): ValidQuery<ApplicantFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<Applicant>>> {
    sqlx::query_scalar!(
        "SELECT id FROM visible_casting_calls($1) WHERE id = $2 AND creator_id = $1",
        user.id,
        *call_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("own casting call", *call_id))?;
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let rows = sqlx::query!(
        r#"SELECT application.id AS "id!", person AS "person!: PersonRecord", stage AS "stage!: ApplicantStage",
                  viewed_at, note AS "note!", private_note AS "private_note!", created_at AS "created_at!",
                  (SELECT video FROM demo_reel_video($1, demo_reel_post_id, $7) video) AS "demo_reel: MediaRecord",
                  (SELECT record FROM media_records record WHERE key = self_tape_key) AS "self_tape: MediaRecord"
           FROM (
               SELECT * FROM received_applications($1)
               WHERE call_id = $2 AND ($3::applicant_stage IS NULL OR stage = $3) AND (created_at, id) > ($4, $5)
               ORDER BY created_at, id LIMIT $6
           ) application
           JOIN visible_people($1) person ON person.id = applicant_id
           ORDER BY created_at, application.id"#,
        user.id,
        *call_id,
        filters.stage as Option<ApplicantStage>,
        cursor.time,
        cursor.id,
        page.row_limit(),
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.id },
        |row| Applicant {
            id: row.id,
            person: row.person.into_person(&signer),
            stage: row.stage,
            is_viewed: row.viewed_at.is_some(),
            note: row.note,
            private_note: row.private_note,
            demo_reel: row.demo_reel.map(|video| signer.sign_media(video)),
            self_tape: row.self_tape.map(|video| signer.sign_media(video)),
            created_at: row.created_at,
        },
    )))
}

/// Moves applicants between stages and returns the call with its new counts. An applicant is told 30 seconds after
/// their last move, so an undo within that time never reaches them. Withdrawn and hidden applications are skipped.
#[utoipa::path(request_body = ApplicantStagesRequest, responses((status = 200, body = CastingCall)))]
#[put("/casting-calls/{castingCallId}/applicant-stages")]
pub async fn set_applicant_stages(
    state: Data<AppState>,
    user: AuthenticatedUser,
    call_id: Path<Uuid>,
    ValidJson(request): ValidJson<ApplicantStagesRequest>,
) -> ApiResult<Json<CastingCall>> {
    let (application_ids, stages): (Vec<Uuid>, Vec<ApplicantStage>) =
        request.changes.into_iter().map(|change| (change.application_id, change.stage)).unzip();
    let mut transaction = state.pool.begin().await?;
    let call = lock_own_call(&mut transaction, user.id, *call_id).await?;
    sqlx::query!(
        "UPDATE applications SET stage = change.stage, announce_at = $5
         FROM unnest($3::uuid[], $4::applicant_stage[]) AS change (id, stage)
         JOIN received_applications($1) received USING (id)
         WHERE applications.id = change.id AND received.call_id = $2 AND received.stage <> change.stage",
        user.id,
        call.id,
        &application_ids,
        &stages as &[ApplicantStage],
        state.clock.now() + ANNOUNCEMENT_DELAY,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(load_casting_call(&state, user.id, call.id).await?))
}

/// Records that the call's creator has opened the application.
#[utoipa::path(responses((status = 204)))]
#[put("/applications/{applicationId}/view")]
pub async fn mark_application_viewed(
    state: Data<AppState>,
    user: AuthenticatedUser,
    application_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let result = sqlx::query!(
        "UPDATE applications
         SET viewed_at = coalesce(viewed_at, $3), status = CASE status WHEN 'submitted' THEN 'viewed' ELSE status END
         WHERE id = $2 AND EXISTS (SELECT FROM received_applications($1) WHERE id = $2)",
        user.id,
        *application_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    build_update_response(result.rows_affected(), *application_id)
}

/// Replaces the note that only the call's creator sees.
#[utoipa::path(request_body = PrivateNoteRequest, responses((status = 204)))]
#[put("/applications/{applicationId}/private-note")]
pub async fn set_application_private_note(
    state: Data<AppState>,
    user: AuthenticatedUser,
    application_id: Path<Uuid>,
    ValidJson(request): ValidJson<PrivateNoteRequest>,
) -> ApiResult<HttpResponse> {
    let result = sqlx::query!(
        "UPDATE applications SET private_note = $3
         WHERE id = $2 AND EXISTS (SELECT FROM received_applications($1) WHERE id = $2)",
        user.id,
        *application_id,
        request.private_note,
    )
    .execute(&state.pool)
    .await?;
    build_update_response(result.rows_affected(), *application_id)
}

fn build_update_response(row_count: u64, application_id: Uuid) -> ApiResult<HttpResponse> {
    match row_count {
        0 => Err(ApiError::not_found("received application", application_id)),
        _ => Ok(HttpResponse::NoContent().finish()),
    }
}
