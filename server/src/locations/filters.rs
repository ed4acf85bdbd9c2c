//! The filters of the location list and the map. They read only the public point.

use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use sqlx::{Postgres, QueryBuilder};
use utoipa::IntoParams;
use uuid::Uuid;

use super::{LocationAmenity, LocationStyle};
use crate::{
    catalog::{
        CatalogSort, DateRange,
        search::{
            SortOrder, parse_search_origin, push_date_condition, push_price_conditions, push_radius_predicate,
        },
    },
    error::{ApiError, ApiResult},
    users::prepare_search_query,
};

pub(super) const MAX_QUERY_LENGTH: usize = 200;

#[derive(Default, Deserialize, Validate, IntoParams)]
#[serde(default, rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct LocationFilters {
    /// A scene heading, a description or a title.
    #[garde(length(chars, max = MAX_QUERY_LENGTH))]
    pub query: Option<String>,
    /// Any of these.
    #[param(inline, required = false)]
    pub styles: Vec<LocationStyle>,
    /// All of these.
    #[param(inline, required = false)]
    pub amenities: Vec<LocationAmenity>,
    pub crew_size: Option<i32>,
    pub owner_id: Option<Uuid>,
    pub city_id: Option<i32>,
    /// Compared with the daily rate.
    pub min_price_minor: Option<i64>,
    pub max_price_minor: Option<i64>,
    /// With `endDate`, keeps the locations that are free on all of these dates.
    pub start_date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
    pub latitude: Option<f64>,
    pub longitude: Option<f64>,
    /// Around `latitude` and `longitude`.
    #[garde(range(min = 1, max = 20_000))]
    pub radius_km: Option<i32>,
    /// The map's bounds: all four or none. They cross the antimeridian when `west` is greater than `east`.
    #[garde(range(min = -90.0, max = 90.0))]
    pub north: Option<f64>,
    #[garde(range(min = -90.0, max = 90.0))]
    pub south: Option<f64>,
    #[garde(range(min = -180.0, max = 180.0))]
    pub east: Option<f64>,
    #[garde(range(min = -180.0, max = 180.0))]
    pub west: Option<f64>,
    /// The default is relevance, which without `query` is newest first.
    #[param(inline)]
    pub sort: Option<CatalogSort>,
}

impl LocationFilters {
    pub(super) fn get_sort_order(&self) -> SortOrder {
        SortOrder::new(self.sort, prepare_search_query(self.query.as_deref()).is_some())
    }

    /// Adds `FROM` and `WHERE`, which provide `item`, `locations`, `distance_km` and `matched_terms`.
    pub(super) fn push_matches(&self, sql: &mut QueryBuilder<Postgres>, viewer_id: Uuid) -> ApiResult<()> {
        self.push_sources(sql, viewer_id)?;
        sql.push(" WHERE item.status = 'live'");
        self.push_feature_conditions(sql);
        push_price_conditions(sql, self.min_price_minor, self.max_price_minor);
        push_date_condition(sql, DateRange::from_request(self.start_date, self.end_date)?);
        if let Some((latitude, radius_km)) = self.latitude.zip(self.radius_km) {
            push_radius_predicate(sql.push(" AND "), latitude, radius_km);
        }
        self.push_bounds_condition(sql)
    }

    fn push_sources(&self, sql: &mut QueryBuilder<Postgres>, viewer_id: Uuid) -> ApiResult<()> {
        sql.push(" FROM visible_locations(").push_bind(viewer_id).push(") item JOIN locations USING (id)");
        match prepare_search_query(self.query.as_deref()) {
            Some(scene) => {
                sql.push(" JOIN match_location_scene(").push_bind(scene).push(") text_match USING (id)")
            }
            None => sql.push(", (SELECT ARRAY[]::text[] AS matched_terms) text_match"),
        };
        let needs_origin = self.radius_km.is_some() || self.sort == Some(CatalogSort::Distance);
        sql.push(", LATERAL (SELECT ");
        if let Some(origin) = parse_search_origin(self.latitude, self.longitude, needs_origin)? {
            sql.push("calculate_distance_km(latitude, longitude, ");
            sql.push_bind(origin.latitude).push(", ").push_bind(origin.longitude).push(")");
        } else {
            sql.push("NULL::float8");
        }
        sql.push(" AS distance_km) distance");
        Ok(())
    }

    fn push_feature_conditions(&self, sql: &mut QueryBuilder<Postgres>) {
        if !self.styles.is_empty() {
            sql.push(" AND style = ANY (").push_bind(self.styles.clone()).push(")");
        }
        if !self.amenities.is_empty() {
            sql.push(" AND amenities @> ").push_bind(self.amenities.clone());
        }
        if let Some(crew_size) = self.crew_size {
            sql.push(" AND crew_capacity >= ").push_bind(crew_size);
        }
        if let Some(city_id) = self.city_id {
            sql.push(" AND item.city_id = ").push_bind(city_id);
        }
        if let Some(owner_id) = self.owner_id {
            sql.push(" AND item.owner_id = ").push_bind(owner_id);
        }
    }

    fn push_bounds_condition(&self, sql: &mut QueryBuilder<Postgres>) -> ApiResult<()> {
        let (north, south, east, west) = match (self.north, self.south, self.east, self.west) {
            (Some(north), Some(south), Some(east), Some(west)) => (north, south, east, west),
            (None, None, None, None) => return Ok(()),
            _ => {
                return Err(ApiError::invalid_field(
                    "north",
                    "north, south, east and west are required together",
                ));
            }
        };
        sql.push(" AND latitude BETWEEN ").push_bind(south).push(" AND ").push_bind(north);
        let operator = if west <= east { "AND" } else { "OR" };
        sql.push(" AND (longitude >= ").push_bind(west);
        sql.push(format!(" {operator} longitude <= ")).push_bind(east).push(")");
        Ok(())
    }
}
