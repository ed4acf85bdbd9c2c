//! The market search.

use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use sqlx::{FromRow, Postgres, QueryBuilder};
use utoipa::IntoParams;
use uuid::Uuid;

use super::{ListingCategory, ListingMode, ListingSummary, ListingTerms};
use crate::{
    catalog::{
        CatalogSort, CatalogSummaryRecord, DateRange,
        search::{
            SearchCursor, SortOrder, parse_search_origin, push_date_condition, push_price_conditions,
            push_radius_predicate,
        },
    },
    error::ApiResult,
    http::{Page, PageQuery},
    state::AppState,
    users::{begin_search_transaction, prepare_search_query},
};

#[derive(Default, Deserialize, Validate, IntoParams)]
#[serde(default, rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct ListingFilters {
    #[garde(length(chars, max = 200))]
    pub query: Option<String>,
    #[param(inline)]
    pub category: Option<ListingCategory>,
    #[param(inline, required = false)]
    pub modes: Vec<ListingMode>,
    pub seller_id: Option<Uuid>,
    /// Compared with the price, or the rate per day.
    pub min_price_minor: Option<i64>,
    pub max_price_minor: Option<i64>,
    /// A remote service matches every city and radius.
    pub city_id: Option<i32>,
    #[garde(range(min = -90.0, max = 90.0))]
    pub latitude: Option<f64>,
    #[garde(range(min = -180.0, max = 180.0))]
    pub longitude: Option<f64>,
    /// Around `latitude` and `longitude`.
    #[garde(range(min = 1, max = 20_000))]
    pub radius_km: Option<i32>,
    /// With `endDate`, keeps the listings that have a day rate and are free on all of these dates.
    pub start_date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
    /// The default is relevance, which without `query` is newest first.
    #[param(inline)]
    pub sort: Option<CatalogSort>,
}

#[derive(FromRow)]
struct SearchRow {
    record: CatalogSummaryRecord,
    terms: ListingTerms,
    distance_km: Option<f64>,
    sort_value: i64,
}

pub async fn search_listings(
    state: &AppState,
    viewer_id: Uuid,
    filters: &ListingFilters,
    page: &PageQuery,
) -> ApiResult<Page<ListingSummary>> {
    let needs_origin = filters.radius_km.is_some() || filters.sort == Some(CatalogSort::Distance);
    parse_search_origin(filters.latitude, filters.longitude, needs_origin)?;
    let order = SortOrder::new(filters.sort, filters.get_text().is_some());
    let mut sql = QueryBuilder::new(format!(
        "SELECT record, terms, distance_km, sort_value FROM (SELECT item.id, distance.distance_km, {}",
        order.format_column(),
    ));
    push_sources(&mut sql, viewer_id, filters);
    push_item_conditions(&mut sql, filters)?;
    push_place_conditions(&mut sql, filters);
    order.push_page(&mut sql, page)?;
    sql.push(") page JOIN catalog_summary_records record USING (id) JOIN listing_terms terms USING (id)");
    sql.push(order.format_order_by());

    let mut transaction = begin_search_transaction(&state.pool).await?;
    let rows: Vec<SearchRow> = sql.build_query_as().fetch_all(&mut *transaction).await?;
    transaction.commit().await?;
    let signer = state.create_media_signer();
    Ok(page.build_page(
        rows,
        |row| SearchCursor { sort_value: row.sort_value, id: row.record.id },
        |row| ListingSummary {
            distance_km: row.distance_km,
            ..ListingSummary::new(row.record, row.terms, &signer)
        },
    ))
}

impl ListingFilters {
    fn get_text(&self) -> Option<String> {
        prepare_search_query(self.query.as_deref())
    }
}

fn push_sources(sql: &mut QueryBuilder<Postgres>, viewer_id: Uuid, filters: &ListingFilters) {
    sql.push(" FROM visible_listings(").push_bind(viewer_id).push(") item JOIN listings USING (id)");
    if let Some(text) = filters.get_text() {
        sql.push(" JOIN match_catalog_items(").push_bind(text).push(") text_match USING (id)");
    }
    sql.push(", LATERAL (SELECT ");
    if let Some((latitude, longitude)) = filters.latitude.zip(filters.longitude) {
        sql.push("CASE WHEN NOT is_remote THEN calculate_distance_km(latitude, longitude, ");
        sql.push_bind(latitude).push(", ").push_bind(longitude).push(") END");
    } else {
        sql.push("NULL::float8");
    }
    sql.push(" AS distance_km) distance WHERE item.status = 'live' AND (quantity IS NULL OR quantity > 0)");
}

fn push_item_conditions(sql: &mut QueryBuilder<Postgres>, filters: &ListingFilters) -> ApiResult<()> {
    if let Some(category) = filters.category {
        sql.push(" AND category = ").push_bind(category);
    }
    if !filters.modes.is_empty() {
        sql.push(" AND mode = ANY (").push_bind(filters.modes.clone()).push(")");
    }
    if let Some(seller_id) = filters.seller_id {
        sql.push(" AND item.owner_id = ").push_bind(seller_id);
    }
    push_price_conditions(sql, filters.min_price_minor, filters.max_price_minor);
    push_date_condition(sql, DateRange::from_request(filters.start_date, filters.end_date)?);
    Ok(())
}

fn push_place_conditions(sql: &mut QueryBuilder<Postgres>, filters: &ListingFilters) {
    if let Some(city_id) = filters.city_id {
        sql.push(" AND (is_remote OR item.city_id = ").push_bind(city_id).push(")");
    }
    if let Some((latitude, radius_km)) = filters.latitude.zip(filters.radius_km) {
        sql.push(" AND (is_remote OR ");
        push_radius_predicate(sql, latitude, radius_km);
        sql.push(")");
    }
}
