//! The market search. Its SQL names only the filters in use, so that the planner can choose their indexes.

use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{FromRow, Postgres, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{ListingCategory, ListingMode, ListingSummary, ListingTerms};
use crate::{
    catalog::{CatalogSummaryRecord, DateRange},
    error::{ApiError, ApiResult},
    http::{Page, PageQuery},
    state::AppState,
    users::{begin_search_transaction, prepare_search_query},
};

const KM_PER_LATITUDE_DEGREE: f64 = 111.0;

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ListingSort {
    Relevance,
    Newest,
    PriceAscending,
    PriceDescending,
    Rating,
    Distance,
}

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
    pub sort: Option<ListingSort>,
}

#[derive(Serialize, Deserialize)]
struct SearchCursor {
    sort_value: i64,
    id: Uuid,
}

#[derive(FromRow)]
struct SearchRow {
    record: CatalogSummaryRecord,
    terms: ListingTerms,
    distance_km: Option<f64>,
    sort_value: i64,
}

/// Rows are ordered by an integer expression and then by id, or by id alone.
struct SortOrder {
    expression: Option<&'static str>,
    is_descending: bool,
}

pub async fn search_listings(
    state: &AppState,
    viewer_id: Uuid,
    filters: &ListingFilters,
    page: &PageQuery,
) -> ApiResult<Page<ListingSummary>> {
    filters.check_origin()?;
    let order = filters.get_sort_order();
    let mut sql = QueryBuilder::new(format!(
        "SELECT record, terms, distance_km, sort_value FROM (
             SELECT item.id, distance.distance_km, ({})::bigint AS sort_value",
        order.expression.unwrap_or("0"),
    ));
    push_sources(&mut sql, viewer_id, filters);
    push_item_conditions(&mut sql, filters)?;
    push_place_conditions(&mut sql, filters);
    push_page(&mut sql, &order, page)?;
    let direction = order.get_direction();
    sql.push(format!(
        ") page JOIN catalog_summary_records record USING (id) JOIN listing_terms terms USING (id)
         ORDER BY sort_value {direction}, id {direction}"
    ));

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

    fn check_origin(&self) -> ApiResult<()> {
        let coordinates = [("latitude", self.latitude), ("longitude", self.longitude)];
        let needs_origin = self.radius_km.is_some()
            || self.sort == Some(ListingSort::Distance)
            || coordinates.iter().any(|(_, value)| value.is_some());
        match coordinates.iter().find(|(_, value)| !value.is_some_and(f64::is_finite)) {
            Some((name, _)) if needs_origin => {
                Err(ApiError::invalid_field(name, "must be a number for a search by distance"))
            }
            _ => Ok(()),
        }
    }

    fn get_sort_order(&self) -> SortOrder {
        let (expression, is_descending) = match self.sort.unwrap_or(ListingSort::Relevance) {
            ListingSort::Relevance if self.get_text().is_some() => (Some("text_match.relevance"), true),
            ListingSort::Relevance | ListingSort::Newest => (None, true),
            ListingSort::PriceAscending => (Some("item.price_minor"), false),
            ListingSort::PriceDescending => (Some("item.price_minor"), true),
            ListingSort::Rating => (Some("item.rating_score"), true),
            // A remote service has no distance, and sorts after the farthest point on Earth.
            ListingSort::Distance => (Some("(coalesce(distance.distance_km, 40000) * 1000)::bigint"), false),
        };
        SortOrder { expression, is_descending }
    }
}

impl SortOrder {
    fn get_direction(&self) -> &'static str {
        if self.is_descending { "DESC" } else { "ASC" }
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
    if let Some(min_price_minor) = filters.min_price_minor {
        sql.push(" AND item.price_minor >= ").push_bind(min_price_minor);
    }
    if let Some(max_price_minor) = filters.max_price_minor {
        sql.push(" AND item.price_minor <= ").push_bind(max_price_minor);
    }
    if let Some(dates) = DateRange::from_request(filters.start_date, filters.end_date)? {
        sql.push(" AND item.is_dated AND NOT EXISTS (SELECT FROM date_conflicts(item.id, ");
        sql.push_bind(dates.start_date).push(", ").push_bind(dates.end_date).push("))");
    }
    Ok(())
}

fn push_place_conditions(sql: &mut QueryBuilder<Postgres>, filters: &ListingFilters) {
    if let Some(city_id) = filters.city_id {
        sql.push(" AND (is_remote OR item.city_id = ").push_bind(city_id).push(")");
    }
    if let Some((latitude, radius_km)) = filters.latitude.zip(filters.radius_km) {
        // The latitude band lets an index narrow the rows before distances are calculated.
        let radius_degrees = f64::from(radius_km) / KM_PER_LATITUDE_DEGREE;
        sql.push(" AND (is_remote OR latitude BETWEEN ").push_bind(latitude - radius_degrees);
        sql.push(" AND ").push_bind(latitude + radius_degrees);
        sql.push(" AND distance.distance_km <= ").push_bind(radius_km).push(")");
    }
}

fn push_page(sql: &mut QueryBuilder<Postgres>, order: &SortOrder, page: &PageQuery) -> ApiResult<()> {
    let operator = if order.is_descending { "<" } else { ">" };
    match (page.decode_cursor::<SearchCursor>()?, order.expression) {
        (Some(cursor), Some(expression)) => {
            sql.push(format!(" AND ({expression}, item.id) {operator} ("));
            sql.push_bind(cursor.sort_value).push(", ").push_bind(cursor.id).push(")");
        }
        (Some(cursor), None) => {
            sql.push(format!(" AND item.id {operator} ")).push_bind(cursor.id);
        }
        (None, _) => {}
    }
    let direction = order.get_direction();
    sql.push(format!(" ORDER BY sort_value {direction}, item.id {direction} LIMIT "));
    sql.push_bind(page.row_limit());
    Ok(())
}
