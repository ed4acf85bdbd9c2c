use uuid::Uuid;

use super::{
    LocationFilters, LocationSummary,
    filters::MAX_QUERY_LENGTH,
    models::{LocationPin, LocationPinList},
    queries::load_location_summaries,
    scene::expand_scene,
};
use crate::{
    catalog::DateRange,
    error::ApiResult,
    gazetteer::City,
    http::{Page, PageQuery},
    state::AppState,
};

const MAX_PIN_COUNT: usize = 500;
/// The distance that a crew travels for a day's shoot.
const SUGGESTION_RADIUS_KM: i32 = 100;

pub async fn search_locations(
    state: &AppState,
    viewer_id: Uuid,
    filters: &LocationFilters,
    page: &PageQuery,
) -> ApiResult<Page<LocationSummary>> {
    let scene = expand_scene(&state.pool, filters.query.as_deref()).await?;
    let matches = filters.build_search(viewer_id, scene.as_ref())?.fetch_page(&state.pool, page).await?;
    let mut items = load_location_summaries(state, &matches.ids, scene.as_ref()).await?;
    for location in &mut items {
        location.distance_km = matches.get_distance_km(location.item.id);
    }
    Ok(Page { items, next_cursor: matches.next_cursor })
}

/// Returns up to `limit` locations that suit `scene`, the best first, within 100 km of `city` and free on `dates`.
/// An imported heading can be longer than a query, so only the start of `scene` is matched.
pub async fn suggest_scene_locations(
    state: &AppState,
    viewer_id: Uuid,
    scene: &str,
    city: Option<&City>,
    dates: Option<DateRange>,
    limit: u64,
) -> ApiResult<Vec<LocationSummary>> {
    let filters = LocationFilters {
        query: Some(scene.chars().take(MAX_QUERY_LENGTH).collect()),
        latitude: city.map(|city| city.latitude),
        longitude: city.map(|city| city.longitude),
        radius_km: city.map(|_| SUGGESTION_RADIUS_KM),
        start_date: dates.map(|dates| dates.start_date),
        end_date: dates.map(|dates| dates.end_date),
        ..LocationFilters::default()
    };
    let page = PageQuery { cursor: None, limit: Some(limit) };
    Ok(search_locations(state, viewer_id, &filters, &page).await?.items)
}

pub async fn search_pins(
    state: &AppState,
    viewer_id: Uuid,
    filters: &LocationFilters,
) -> ApiResult<LocationPinList> {
    let scene = expand_scene(&state.pool, filters.query.as_deref()).await?;
    let search = filters.build_search(viewer_id, scene.as_ref())?;
    let location_ids = search.fetch_first_ids(&state.pool, MAX_PIN_COUNT as i64 + 1).await?;
    let items = sqlx::query_as!(
        LocationPin,
        "SELECT locations.id, title, price_minor, currency, latitude, longitude
         FROM unnest($1::uuid[]) WITH ORDINALITY requested (id, position)
         JOIN catalog_items USING (id) JOIN locations USING (id)
         ORDER BY position",
        &location_ids[..location_ids.len().min(MAX_PIN_COUNT)],
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(LocationPinList { items, is_truncated: location_ids.len() > MAX_PIN_COUNT })
}
