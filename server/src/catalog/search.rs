//! The SQL that the listing and location searches share. It names only the filters in use, so that the planner
//! can choose their indexes, and expects the aliases `item`, `text_match` and `distance`.

use serde::{Deserialize, Serialize};
use sqlx::{Postgres, QueryBuilder};
use utoipa::ToSchema;
use uuid::Uuid;

use super::DateRange;
use crate::{
    error::{ApiError, ApiResult},
    gazetteer::Point,
    http::PageQuery,
};

pub const KM_PER_LATITUDE_DEGREE: f64 = 111.0;

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CatalogSort {
    Relevance,
    Newest,
    PriceAscending,
    PriceDescending,
    Rating,
    Distance,
}

#[derive(Serialize, Deserialize)]
pub struct SearchCursor {
    pub sort_value: i64,
    pub id: Uuid,
}

/// Rows are ordered by an integer expression and then by id, or by id alone.
pub struct SortOrder {
    expression: Option<&'static str>,
    is_descending: bool,
}

impl SortOrder {
    pub fn new(sort: Option<CatalogSort>, has_text: bool) -> Self {
        let (expression, is_descending) = match sort.unwrap_or(CatalogSort::Relevance) {
            CatalogSort::Relevance if has_text => (Some("text_match.relevance"), true),
            CatalogSort::Relevance | CatalogSort::Newest => (None, true),
            CatalogSort::PriceAscending => (Some("item.price_minor"), false),
            CatalogSort::PriceDescending => (Some("item.price_minor"), true),
            CatalogSort::Rating => (Some("item.rating_score"), true),
            // A remote service has no distance, and sorts after the farthest point on Earth.
            CatalogSort::Distance => (Some("(coalesce(distance.distance_km, 40000) * 1000)::bigint"), false),
        };
        Self { expression, is_descending }
    }

    pub fn format_column(&self) -> String {
        format!("({})::bigint AS sort_value", self.expression.unwrap_or("0"))
    }

    pub fn format_order_by(&self) -> String {
        let direction = if self.is_descending { "DESC" } else { "ASC" };
        format!(" ORDER BY sort_value {direction}, id {direction}")
    }

    /// Ends the conditions with the cursor, and adds the order and the limit.
    pub fn push_page(&self, sql: &mut QueryBuilder<Postgres>, page: &PageQuery) -> ApiResult<()> {
        let operator = if self.is_descending { "<" } else { ">" };
        match (page.decode_cursor::<SearchCursor>()?, self.expression) {
            (Some(cursor), Some(expression)) => {
                sql.push(format!(" AND ({expression}, item.id) {operator} ("));
                sql.push_bind(cursor.sort_value).push(", ").push_bind(cursor.id).push(")");
            }
            (Some(cursor), None) => {
                sql.push(format!(" AND item.id {operator} ")).push_bind(cursor.id);
            }
            (None, _) => {}
        }
        sql.push(self.format_order_by()).push(" LIMIT ").push_bind(page.row_limit());
        Ok(())
    }
}

/// Returns the point that distances are measured from. Either coordinate requires the other.
pub fn parse_search_origin(
    latitude: Option<f64>,
    longitude: Option<f64>,
    is_required: bool,
) -> ApiResult<Option<Point>> {
    let reason = "must be a number for a search by distance";
    match (latitude, longitude) {
        (Some(latitude), Some(longitude)) => Point::new(latitude, longitude).map(Some),
        (None, None) if !is_required => Ok(None),
        (None, _) => Err(ApiError::invalid_field("latitude", reason)),
        (_, None) => Err(ApiError::invalid_field("longitude", reason)),
    }
}

pub fn push_price_conditions(
    sql: &mut QueryBuilder<Postgres>,
    min_price_minor: Option<i64>,
    max_price_minor: Option<i64>,
) {
    if let Some(min_price_minor) = min_price_minor {
        sql.push(" AND item.price_minor >= ").push_bind(min_price_minor);
    }
    if let Some(max_price_minor) = max_price_minor {
        sql.push(" AND item.price_minor <= ").push_bind(max_price_minor);
    }
}

pub fn push_date_condition(sql: &mut QueryBuilder<Postgres>, dates: Option<DateRange>) {
    if let Some(dates) = dates {
        sql.push(" AND item.is_dated AND NOT EXISTS (SELECT FROM date_conflicts(item.id, ");
        sql.push_bind(dates.start_date).push(", ").push_bind(dates.end_date).push("))");
    }
}

/// Adds a predicate without a leading `AND`. Its latitude band lets an index narrow the rows before distances
/// are calculated.
pub fn push_radius_predicate(sql: &mut QueryBuilder<Postgres>, latitude: f64, radius_km: i32) {
    let radius_degrees = f64::from(radius_km) / KM_PER_LATITUDE_DEGREE;
    sql.push("latitude BETWEEN ").push_bind(latitude - radius_degrees);
    sql.push(" AND ").push_bind(latitude + radius_degrees);
    sql.push(" AND distance.distance_km <= ").push_bind(radius_km);
}
