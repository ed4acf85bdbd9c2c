use sqlx::{FromRow, QueryBuilder};
use uuid::Uuid;

use super::{
    LocationFeatures, LocationFilters, LocationSummary,
    filters::MAX_QUERY_LENGTH,
    models::{LocationPin, LocationPinList},
};
use crate::{
    catalog::{CatalogSummaryRecord, DateRange, search::SearchCursor},
    error::ApiResult,
    gazetteer::City,
    http::{Page, PageQuery},
    state::AppState,
    users::begin_search_transaction,
};

const MAX_PIN_COUNT: usize = 500;
/// The distance that a crew travels for a day's shoot.
const SUGGESTION_RADIUS_KM: i32 = 100;

#[derive(FromRow)]
struct SearchRow {
    record: CatalogSummaryRecord,
    features: LocationFeatures,
    distance_km: Option<f64>,
    matched_terms: Vec<String>,
    sort_value: i64,
}

pub async fn search_locations(
    state: &AppState,
    viewer_id: Uuid,
    filters: &LocationFilters,
    page: &PageQuery,
) -> ApiResult<Page<LocationSummary>> {
    let order = filters.get_sort_order();
    let mut sql = QueryBuilder::new(format!(
        "SELECT record, features, distance_km, matched_terms, sort_value
         FROM (SELECT item.id, distance_km, matched_terms, {}",
        order.format_column(),
    ));
    filters.push_matches(&mut sql, viewer_id)?;
    order.push_page(&mut sql, page)?;
    sql.push(
        ") page JOIN catalog_summary_records record USING (id) JOIN location_features features USING (id)",
    );
    sql.push(order.format_order_by());

    let mut transaction = begin_search_transaction(&state.pool).await?;
    let rows: Vec<SearchRow> = sql.build_query_as().fetch_all(&mut *transaction).await?;
    transaction.commit().await?;
    let signer = state.create_media_signer();
    Ok(page.build_page(
        rows,
        |row| SearchCursor { sort_value: row.sort_value, id: row.record.id },
        |row| LocationSummary {
            item: row.record.into_summary(&signer),
            features: row.features,
            distance_km: row.distance_km,
            matched_terms: row.matched_terms,
        },
    ))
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
    let order = filters.get_sort_order();
    let mut sql = QueryBuilder::new(format!(
        "SELECT item.id, title, price_minor, currency, latitude, longitude, {}",
        order.format_column(),
    ));
    filters.push_matches(&mut sql, viewer_id)?;
    sql.push(format!("{} LIMIT {}", order.format_order_by(), MAX_PIN_COUNT + 1));

    let mut transaction = begin_search_transaction(&state.pool).await?;
    let mut items: Vec<LocationPin> = sql.build_query_as().fetch_all(&mut *transaction).await?;
    transaction.commit().await?;
    let is_truncated = items.len() > MAX_PIN_COUNT;
    items.truncate(MAX_PIN_COUNT);
    Ok(LocationPinList { items, is_truncated })
}
