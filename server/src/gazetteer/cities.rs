use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;

use super::Point;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct City {
    pub id: i32,
    pub name: String,
    #[schema(required)]
    pub region: Option<String>,
    pub country_code: String,
    pub latitude: f64,
    pub longitude: f64,
    pub time_zone: String,
}

/// Fails with a field error on `cityId` when the gazetteer has no such city.
pub async fn get_city(executor: impl PgExecutor<'_>, city_id: i32) -> ApiResult<City> {
    sqlx::query_as!(
        City,
        "SELECT id, name, region, country_code, latitude, longitude, time_zone FROM cities WHERE id = $1",
        city_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::invalid_field("cityId", format!("{city_id} is not a known city")))
}

/// Returns the city that `point` belongs to, or else the closest one.
pub async fn find_nearest_city(executor: impl PgExecutor<'_>, point: Point) -> sqlx::Result<City> {
    sqlx::query_as!(
        City,
        "SELECT id, name, region, country_code, latitude, longitude, time_zone
         FROM cities WHERE id = (SELECT find_nearest_city_id($1, $2))",
        point.latitude,
        point.longitude,
    )
    .fetch_one(executor)
    .await
}
