use sqlx::PgConnection;
use uuid::Uuid;

use super::{Project, models::ProjectRecord};
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

pub struct LockedProject {
    pub id: Uuid,
    pub cover_key: Option<Uuid>,
}

pub async fn load_project(state: &AppState, viewer_id: Uuid, project_id: Uuid) -> ApiResult<Project> {
    let record = sqlx::query_scalar!(
        r#"SELECT record AS "record!: ProjectRecord"
           FROM visible_projects($1) JOIN project_records record USING (id) WHERE id = $2"#,
        viewer_id,
        project_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("project", project_id))?;
    Ok(record.into_project(&state.create_media_signer()))
}

pub async fn load_own_project(state: &AppState, user_id: Uuid, project_id: Uuid) -> ApiResult<Project> {
    let project = load_project(state, user_id, project_id).await?;
    if project.owner.id == user_id { Ok(project) } else { Err(ApiError::not_found("project", project_id)) }
}

/// Serializes the changes to a project, its breakdown and its attachments.
pub async fn lock_own_project(
    transaction: &mut PgConnection,
    user_id: Uuid,
    project_id: Uuid,
) -> ApiResult<LockedProject> {
    sqlx::query_as!(
        LockedProject,
        "SELECT id, cover_key FROM projects WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE",
        project_id,
        user_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("project", project_id))
}
