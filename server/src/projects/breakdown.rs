//! A project's scenes and characters, and the corrections that its owner can make.

use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ProjectErrorCode;
use crate::{
    error::{ApiError, ApiResult},
    screenplay::{Breakdown, Scene, SceneSetting, remove_duplicates},
};

const MAX_SCENE_COUNT: usize = 2000;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectScene {
    pub id: Uuid,
    pub heading: String,
    #[schema(required)]
    pub setting: Option<SceneSetting>,
    pub location_name: String,
    #[schema(required)]
    pub time_of_day: Option<String>,
    pub character_names: Vec<String>,
}

impl ProjectScene {
    pub fn new(id: Uuid, scene: Scene) -> Self {
        let Scene { heading, setting, location_name, time_of_day, character_names } = scene;
        Self { id, heading, setting, location_name, time_of_day, character_names }
    }
}

#[derive(Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectBreakdown {
    /// In the screenplay's order.
    pub scenes: Vec<ProjectScene>,
    pub character_names: Vec<String>,
    /// Whether the owner has made corrections since the last import.
    pub is_edited: bool,
}

impl From<Breakdown> for ProjectBreakdown {
    fn from(Breakdown { scenes, character_names }: Breakdown) -> Self {
        let scenes = scenes.into_iter().map(|scene| ProjectScene::new(Uuid::now_v7(), scene)).collect();
        Self { scenes, character_names, is_edited: false }
    }
}

impl ProjectBreakdown {
    pub fn find_scene_index(&self, scene_id: Uuid) -> ApiResult<usize> {
        let index = self.scenes.iter().position(|scene| scene.id == scene_id);
        index.ok_or_else(|| ApiError::not_found("scene", scene_id))
    }

    /// Replaces the scene that has the same id, or else appends it.
    pub fn put_scene(&mut self, mut scene: ProjectScene) {
        remove_duplicates(&mut scene.character_names);
        self.character_names.extend(scene.character_names.iter().cloned());
        remove_duplicates(&mut self.character_names);
        match self.scenes.iter_mut().find(|stored_scene| stored_scene.id == scene.id) {
            Some(stored_scene) => *stored_scene = scene,
            None => self.scenes.push(scene),
        }
    }

    /// Renaming to an existing character merges the two. `None` removes the character.
    pub fn replace_character(&mut self, name: &str, new_name: Option<&str>) {
        let scene_names = self.scenes.iter_mut().map(|scene| &mut scene.character_names);
        for names in scene_names.chain([&mut self.character_names]) {
            *names = names
                .iter()
                .filter_map(|stored_name| if stored_name == name { new_name } else { Some(stored_name) })
                .map(str::to_owned)
                .collect();
            remove_duplicates(names);
        }
    }
}

pub async fn load_breakdown(executor: impl PgExecutor<'_>, project_id: Uuid) -> ApiResult<ProjectBreakdown> {
    let breakdown = sqlx::query_scalar!(
        r#"SELECT breakdown AS "breakdown: Json<ProjectBreakdown>" FROM project_breakdowns WHERE project_id = $1"#,
        project_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(breakdown.map(|Json(breakdown)| breakdown).unwrap_or_default())
}

pub async fn save_breakdown(
    transaction: &mut PgConnection,
    project_id: Uuid,
    breakdown: &ProjectBreakdown,
) -> ApiResult<()> {
    if breakdown.scenes.len() > MAX_SCENE_COUNT {
        let message = format!("{} scenes exceed the limit of {MAX_SCENE_COUNT}", breakdown.scenes.len());
        return Err(ApiError::unprocessable(ProjectErrorCode::TooManyScenes, message));
    }
    sqlx::query!(
        "INSERT INTO project_breakdowns (project_id, breakdown) VALUES ($1, $2)
         ON CONFLICT (project_id) DO UPDATE SET breakdown = $2",
        project_id,
        Json(breakdown) as _,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
