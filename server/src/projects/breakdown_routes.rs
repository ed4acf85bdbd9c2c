//! Corrections to a breakdown. Each returns the whole corrected breakdown.

use actix_web::{
    delete, post, put,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    breakdown::{ProjectBreakdown, ProjectScene, load_breakdown, save_breakdown},
    queries::lock_own_project,
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader, ValidJson},
    screenplay::{parse_character_name, parse_heading},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SceneRequest {
    /// The location name and time of day are read from it.
    #[garde(length(chars, min = 1, max = 200))]
    heading: String,
    #[garde(length(max = 100), inner(length(chars, min = 1, max = 60)))]
    character_names: Vec<String>,
}

impl SceneRequest {
    fn build_scene(&self, scene_id: Uuid) -> ApiResult<ProjectScene> {
        let mut scene = parse_heading(&self.heading);
        if scene.location_name.is_empty() {
            return Err(ApiError::invalid_field("heading", "must name a location"));
        }
        let names = self.character_names.iter().map(|name| parse_name_field("characterNames", name));
        scene.character_names = names.collect::<ApiResult<_>>()?;
        Ok(ProjectScene::new(scene_id, scene))
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct CharacterCorrection {
    name: String,
    /// Another character's name merges the two. Null removes the character.
    #[garde(length(chars, min = 1, max = 60))]
    #[schema(required)]
    new_name: Option<String>,
}

/// Adds a scene at the end.
#[utoipa::path(params(OptionalIdempotencyKeyHeader), request_body = SceneRequest, responses((status = 200, body = ProjectBreakdown)))]
#[post("/projects/{projectId}/scenes")]
pub async fn create_scene(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
    request: IdempotentJson<SceneRequest>,
) -> ApiResult<Json<ProjectBreakdown>> {
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, state.clock.now()).await?;
    let scene = request.body.build_scene(claim.resource_id)?;
    let breakdown = edit_breakdown(&mut transaction, user, *project_id, |breakdown| {
        breakdown.put_scene(scene);
        Ok(())
    })
    .await?;
    transaction.commit().await?;
    Ok(Json(breakdown))
}

/// Replaces a scene's heading and characters.
#[utoipa::path(request_body = SceneRequest, responses((status = 200, body = ProjectBreakdown)))]
#[put("/projects/{projectId}/scenes/{sceneId}")]
pub async fn update_scene(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<SceneRequest>,
) -> ApiResult<Json<ProjectBreakdown>> {
    let (project_id, scene_id) = *path;
    let scene = request.build_scene(scene_id)?;
    let new_location_name = scene.location_name.clone();
    let mut old_location_name = String::new();
    let mut transaction = state.pool.begin().await?;
    let breakdown = edit_breakdown(&mut transaction, user, project_id, |breakdown| {
        old_location_name.clone_from(&breakdown.scenes[breakdown.find_scene_index(scene_id)?].location_name);
        breakdown.put_scene(scene);
        Ok(())
    })
    .await?;
    // A location's orders follow its last scene to the new name.
    if breakdown.scenes.iter().all(|scene| scene.location_name != old_location_name) {
        sqlx::query!(
            "UPDATE project_orders SET location_name = $3 WHERE project_id = $1 AND location_name = $2",
            project_id,
            old_location_name,
            new_location_name,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    Ok(Json(breakdown))
}

#[utoipa::path(responses((status = 200, body = ProjectBreakdown)))]
#[delete("/projects/{projectId}/scenes/{sceneId}")]
pub async fn delete_scene(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<Json<ProjectBreakdown>> {
    let (project_id, scene_id) = *path;
    let mut transaction = state.pool.begin().await?;
    let breakdown = edit_breakdown(&mut transaction, user, project_id, |breakdown| {
        breakdown.scenes.remove(breakdown.find_scene_index(scene_id)?);
        Ok(())
    })
    .await?;
    transaction.commit().await?;
    Ok(Json(breakdown))
}

/// Renames, merges or removes a character in every scene. The character's calls follow it.
#[utoipa::path(request_body = CharacterCorrection, responses((status = 200, body = ProjectBreakdown)))]
#[post("/projects/{projectId}/character-corrections")]
pub async fn correct_character(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
    ValidJson(request): ValidJson<CharacterCorrection>,
) -> ApiResult<Json<ProjectBreakdown>> {
    let new_name = request.new_name.map(|name| parse_name_field("newName", &name)).transpose()?;
    let mut transaction = state.pool.begin().await?;
    let breakdown = edit_breakdown(&mut transaction, user, *project_id, |breakdown| {
        if !breakdown.character_names.contains(&request.name) {
            return Err(ApiError::not_found("character", &request.name));
        }
        breakdown.replace_character(&request.name, new_name.as_deref());
        Ok(())
    })
    .await?;
    sqlx::query!(
        "UPDATE project_calls SET character_name = $3 WHERE project_id = $1 AND character_name = $2",
        *project_id,
        request.name,
        new_name,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(breakdown))
}

async fn edit_breakdown(
    transaction: &mut PgConnection,
    user: AuthenticatedUser,
    project_id: Uuid,
    apply_edit: impl FnOnce(&mut ProjectBreakdown) -> ApiResult<()>,
) -> ApiResult<ProjectBreakdown> {
    lock_own_project(transaction, user.id, project_id).await?;
    let mut breakdown = load_breakdown(&mut *transaction, project_id).await?;
    apply_edit(&mut breakdown)?;
    breakdown.is_edited = true;
    save_breakdown(transaction, project_id, &breakdown).await?;
    Ok(breakdown)
}

fn parse_name_field(field_name: &str, cue: &str) -> ApiResult<String> {
    match parse_character_name(cue) {
        name if name.is_empty() => Err(ApiError::invalid_field(field_name, format!("{cue} holds no name"))),
        name => Ok(name),
    }
}
