//! The filters of the location list and the map. They read only the public point.

use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use sqlx::{Postgres, QueryBuilder};
use utoipa::IntoParams;
use uuid::Uuid;

use super::{LocationAmenity, LocationStyle, scene::Scene};
use crate::{
    catalog::{CatalogItemType, CatalogSearch, CatalogSort, DateRange, parse_search_origin},
    error::{ApiError, ApiResult},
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
    pub(super) fn build_search(
        &self,
        viewer_id: Uuid,
        scene: Option<&Scene>,
    ) -> ApiResult<CatalogSearch<'_>> {
        let bounds = self.parse_bounds()?;
        Ok(CatalogSearch {
            item_type: CatalogItemType::Location,
            viewer_id,
            text_match: scene.map(Scene::build_text_match),
            owner_id: self.owner_id,
            min_price_minor: self.min_price_minor,
            max_price_minor: self.max_price_minor,
            dates: DateRange::from_request(self.start_date, self.end_date)?,
            city_id: self.city_id,
            origin: parse_search_origin(self.latitude, self.longitude, self.radius_km, self.sort)?,
            radius_km: self.radius_km,
            sort: self.sort.unwrap_or(CatalogSort::Relevance),
            push_conditions: Box::new(move |sql| {
                self.push_feature_conditions(sql);
                if let Some(bounds) = &bounds {
                    bounds.push_conditions(sql);
                }
            }),
        })
    }

    fn push_feature_conditions(&self, sql: &mut QueryBuilder<Postgres>) {
        if !self.styles.is_empty() {
            sql.push(" AND style = ANY (").push_bind(&self.styles).push(")");
        }
        if !self.amenities.is_empty() {
            sql.push(" AND amenities @> ").push_bind(&self.amenities);
        }
        if let Some(crew_size) = self.crew_size {
            sql.push(" AND crew_capacity >= ").push_bind(crew_size);
        }
    }

    fn parse_bounds(&self) -> ApiResult<Option<MapBounds>> {
        match (self.north, self.south, self.east, self.west) {
            (Some(north), Some(south), Some(east), Some(west)) => {
                Ok(Some(MapBounds { north, south, east, west }))
            }
            (None, None, None, None) => Ok(None),
            _ => Err(ApiError::invalid_field("north", "north, south, east and west are required together")),
        }
    }
}

struct MapBounds {
    north: f64,
    south: f64,
    east: f64,
    west: f64,
}

impl MapBounds {
    fn push_conditions(&self, sql: &mut QueryBuilder<Postgres>) {
        sql.push(" AND latitude BETWEEN ").push_bind(self.south).push(" AND ").push_bind(self.north);
        let operator = if self.west <= self.east { "AND" } else { "OR" };
        sql.push(" AND (longitude >= ").push_bind(self.west);
        sql.push(format!(" {operator} longitude <= ")).push_bind(self.east).push(")");
    }
}
