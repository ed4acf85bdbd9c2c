use std::collections::HashMap;

use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    LocationErrorCode, LocationFeatures, LocationSummary,
    addresses::find_permitted_address,
    models::{Location, LocationDetail},
};
use crate::{
    accounts::AuthenticatedUser,
    catalog::{CatalogStatus, CatalogSummaryRecord, get_visible_item, load_calendar},
    error::{ApiError, ApiResult},
    http::{Page, PageQuery},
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

pub async fn list_owned_locations(
    state: &AppState,
    owner_id: Uuid,
    status: Option<CatalogStatus>,
    page: &PageQuery,
) -> ApiResult<Page<LocationSummary>> {
    let rows = sqlx::query!(
        r#"SELECT record AS "record!: CatalogSummaryRecord", features AS "features!: LocationFeatures"
           FROM visible_locations($1) item
           JOIN catalog_summary_records record USING (id)
           JOIN location_features features USING (id)
           WHERE item.owner_id = $1 AND item.status = coalesce($2, item.status) AND id < $3
           ORDER BY id DESC LIMIT $4"#,
        owner_id,
        status as Option<CatalogStatus>,
        page.decode_cursor()?.unwrap_or(Uuid::max()),
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(page.build_page(
        rows,
        |row| row.record.id,
        |row| LocationSummary {
            item: row.record.into_summary(&signer),
            features: row.features,
            distance_km: None,
            matched_terms: Vec::new(),
        },
    ))
}
