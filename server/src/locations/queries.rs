use std::collections::HashMap;

use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    LocationErrorCode, LocationFeatures, LocationSummary,
    addresses::find_permitted_address,
    models::{Location, LocationDetail},
    scene::Scene,
};
use crate::{
    accounts::AuthenticatedUser,
    catalog::{CatalogSummaryRecord, get_visible_item, load_calendar},
    error::{ApiError, ApiResult},
    state::AppState,
};

/// Applies no visibility rule.
pub async fn get_location_features(
    executor: impl PgExecutor<'_>,
    location_id: Uuid,
) -> ApiResult<LocationFeatures> {
    let mut features_by_id = list_location_features(executor, &[location_id]).await?;
    features_by_id.remove(&location_id).ok_or_else(|| ApiError::not_found("location", location_id))
}

pub async fn list_location_features(
    executor: impl PgExecutor<'_>,
    location_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, LocationFeatures>> {
    let rows = sqlx::query_scalar!(
        r#"SELECT features AS "features!: LocationFeatures" FROM location_features features WHERE id = ANY ($1)"#,
        location_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(|features| (features.id, features)).collect())
}

/// Fails with `crew_too_large` when the location holds fewer than `crew_size` people.
pub async fn check_crew_capacity(
    executor: impl PgExecutor<'_>,
    location_id: Uuid,
    crew_size: i32,
) -> ApiResult<()> {
    let crew_capacity = get_location_features(executor, location_id).await?.crew_capacity;
    if crew_size > crew_capacity {
        let message = format!("crewSize ({crew_size}) exceeds crewCapacity ({crew_capacity})");
        return Err(ApiError::unprocessable(LocationErrorCode::CrewTooLarge, message));
    }
    Ok(())
}

pub async fn load_location_detail(
    state: &AppState,
    viewer: AuthenticatedUser,
    location_id: Uuid,
) -> ApiResult<LocationDetail> {
    let now = state.clock.now();
    let record = get_visible_item(&state.pool, viewer, location_id).await?;
    let features = get_location_features(&state.pool, location_id).await?;
    let exact_address = find_permitted_address(&state.pool, viewer.id, location_id, now).await?;
    let calendar = load_calendar(&state.pool, location_id, &record.time_zone, now).await?;
    let item = record.into_item(&state.create_media_signer());
    Ok(LocationDetail { location: Location { item, features, exact_address }, calendar })
}

/// Returns the locations in the order of `location_ids`, with the terms of `scene` that each one matches.
/// Applies no visibility rule.
pub async fn load_location_summaries(
    state: &AppState,
    location_ids: &[Uuid],
    scene: Option<&Scene>,
) -> ApiResult<Vec<LocationSummary>> {
    let rows = sqlx::query!(
        r#"SELECT record AS "record!: CatalogSummaryRecord", features AS "features!: LocationFeatures",
                  ARRAY(SELECT search_vector @@ query FROM unnest($2::text[]::tsquery[]) query) AS "term_matches!"
           FROM unnest($1::uuid[]) WITH ORDINALITY requested (id, position) JOIN catalog_items USING (id)
           JOIN catalog_summary_records record USING (id) JOIN location_features features USING (id)
           ORDER BY position"#,
        location_ids,
        &scene.map(Scene::list_tsqueries).unwrap_or_default(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    let summaries = rows.into_iter().map(|row| LocationSummary {
        item: row.record.into_summary(&signer),
        features: row.features,
        distance_km: None,
        matched_terms: scene.map(|scene| scene.list_matched_terms(&row.term_matches)).unwrap_or_default(),
    });
    Ok(summaries.collect())
}
