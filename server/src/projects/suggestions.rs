use actix_web::{
    get,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::queries::load_own_project;
use crate::{
    accounts::AuthenticatedUser,
    catalog::DateRange,
    error::ApiResult,
    gazetteer::get_city,
    http::{Page, ValidQuery},
    locations::{LocationSummary, suggest_scene_locations},
    state::AppState,
};

const SUGGESTION_COUNT: u64 = 10;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct SuggestionQuery {
    /// A scene heading, or a location name.
    #[garde(length(chars, min = 1))]
    heading: String,
}

/// Suggests up to ten locations that suit a scene, are near the project's city and are free on its dates.
#[utoipa::path(params(SuggestionQuery), responses((status = 200, body = Page<LocationSummary>)))]
#[get("/projects/{projectId}/location-suggestions")]
pub async fn list_location_suggestions(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
    ValidQuery(query): ValidQuery<SuggestionQuery>,
) -> ApiResult<Json<Page<LocationSummary>>> {
    let project = load_own_project(&state, user.id, *project_id).await?;
    let city = match project.city_id {
        Some(city_id) => Some(get_city(&state.pool, city_id).await?),
        None => None,
    };
    let dates = DateRange::from_request(project.start_date, project.end_date)?;
    let mut items =
        suggest_scene_locations(&state, user.id, &query.heading, city.as_ref(), dates, SUGGESTION_COUNT)
            .await?;
    // Nobody can book their own location.
    items.retain(|location| location.item.owner_id != user.id);
    Ok(Json(Page { items, next_cursor: None }))
}
