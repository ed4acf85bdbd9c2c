use actix_web::{
    HttpResponse, delete, post, put,
    web::{Data, Json, Path},
};
use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Project,
    models::ProjectVisibility,
    queries::{LockedProject, load_project, lock_own_project},
};
use crate::{
    accounts::AuthenticatedUser,
    casting::ProductionType,
    catalog::DateRange,
    error::ApiResult,
    gazetteer::get_city,
    http::{IdempotentJson, OptionalIdempotencyKeyHeader, ValidJson},
    media::{release_media, replace_images},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct ProjectRequest {
    #[garde(length(chars, min = 1, max = 80))]
    title: String,
    #[serde(default)]
    #[garde(length(chars, max = 300))]
    logline: String,
    production_type: Option<ProductionType>,
    /// The default is private.
    #[serde(default)]
    visibility: ProjectVisibility,
    cover_key: Option<Uuid>,
    city_id: Option<i32>,
    /// Both shoot dates are set, or neither.
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
}

/// Creates a project that the caller owns.
#[utoipa::path(params(OptionalIdempotencyKeyHeader), request_body = ProjectRequest, responses((status = 200, body = Project)))]
#[post("/projects")]
pub async fn create_project(
    state: Data<AppState>,
    user: AuthenticatedUser,
    request: IdempotentJson<ProjectRequest>,
) -> ApiResult<Json<Project>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, now).await?;
    if claim.is_first_use {
        let new_project = LockedProject { id: claim.resource_id, cover_key: None };
        write_project(&mut transaction, user.id, &new_project, &request.body, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_project(&state, user.id, claim.resource_id).await?))
}

/// Replaces a project's details.
#[utoipa::path(request_body = ProjectRequest, responses((status = 200, body = Project)))]
#[put("/projects/{projectId}")]
pub async fn update_project(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
    ValidJson(request): ValidJson<ProjectRequest>,
) -> ApiResult<Json<Project>> {
    let mut transaction = state.pool.begin().await?;
    let project = lock_own_project(&mut transaction, user.id, *project_id).await?;
    write_project(&mut transaction, user.id, &project, &request, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(Json(load_project(&state, user.id, project.id).await?))
}

/// Deletes a project with its breakdown and credits. Its calls, orders and posts remain.
#[utoipa::path(responses((status = 204)))]
#[delete("/projects/{projectId}")]
pub async fn delete_project(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let project = lock_own_project(&mut transaction, user.id, *project_id).await?;
    remove_project(&mut transaction, project.id, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

pub async fn remove_project(
    transaction: &mut PgConnection,
    project_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let cover_key = sqlx::query_scalar!(
        "WITH deleted_notifications AS (
             DELETE FROM notifications WHERE subject_id IN (SELECT id FROM credits WHERE project_id = $1)
         )
         DELETE FROM projects WHERE id = $1 RETURNING cover_key",
        project_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    release_media(transaction, cover_key.flatten().as_slice(), now).await
}

async fn write_project(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    project: &LockedProject,
    request: &ProjectRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    DateRange::from_request(request.start_date, request.end_date)?;
    let city_name = match request.city_id {
        Some(city_id) => Some(get_city(&mut *transaction, city_id).await?.name),
        None => None,
    };
    replace_images(transaction, owner_id, project.cover_key.as_slice(), request.cover_key.as_slice(), now)
        .await?;
    sqlx::query!(
        "INSERT INTO projects (
             id, owner_id, title, logline, production_type, visibility, cover_key, city_id, city, start_date,
             end_date, created_at
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
         ON CONFLICT (id) DO UPDATE SET
             title = $3, logline = $4, production_type = $5, visibility = $6, cover_key = $7, city_id = $8,
             city = $9, start_date = $10, end_date = $11",
        project.id,
        owner_id,
        request.title,
        request.logline,
        request.production_type as Option<ProductionType>,
        request.visibility as ProjectVisibility,
        request.cover_key,
        request.city_id,
        city_name,
        request.start_date,
        request.end_date,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
