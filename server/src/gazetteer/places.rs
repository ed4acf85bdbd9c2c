use serde::Serialize;
use utoipa::ToSchema;

use super::City;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug)]
pub struct Point {
    pub latitude: f64,
    pub longitude: f64,
}

impl Point {
    /// Fails with a field error on `latitude` or `longitude` when it is out of range or not a number.
    pub fn new(latitude: f64, longitude: f64) -> ApiResult<Self> {
        if !(-90.0..=90.0).contains(&latitude) {
            return Err(ApiError::invalid_field("latitude", format!("{latitude} is not from -90 to 90")));
        }
        if !(-180.0..=180.0).contains(&longitude) {
            return Err(ApiError::invalid_field("longitude", format!("{longitude} is not from -180 to 180")));
        }
        Ok(Self { latitude, longitude })
    }
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "place_kind", rename_all = "snake_case")]
pub enum PlaceKind {
    City,
    PostalLocality,
    StreetAddress,
}

/// A suggestion of the address autocomplete.
#[derive(Serialize, ToSchema)]
pub struct Place {
    pub kind: PlaceKind,
    pub label: String,
    pub latitude: f64,
    pub longitude: f64,
    pub city: City,
}

impl From<City> for Place {
    fn from(city: City) -> Self {
        let region = city.region.as_deref().filter(|region| *region != city.name);
        let label_parts = [Some(city.name.as_str()), region, Some(city.country_code.as_str())];
        Self {
            kind: PlaceKind::City,
            label: label_parts.into_iter().flatten().collect::<Vec<_>>().join(", "),
            latitude: city.latitude,
            longitude: city.longitude,
            city,
        }
    }
}
