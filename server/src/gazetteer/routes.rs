use actix_web::{
    get,
    web::{Data, Json},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;

use super::{City, Place, Point, address_search, city_search, find_nearest_city};
use crate::{
    accounts::AuthenticatedAccount,
    error::{ApiError, ApiResult},
    http::{Page, RouteRegistry, ValidQuery},
    state::AppState,
    text::normalize_text,
};

const SUGGESTION_COUNT: i64 = 10;
const MAX_QUERY_LENGTH: usize = 200;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(search_cities).service(get_nearest_city).service(search_addresses);
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct CityQuery {
    /// The start of a name, optionally followed by a region or country.
    #[garde(length(chars, max = MAX_QUERY_LENGTH))]
    query: String,
}

/// Suggests up to ten cities, the most populous first.
#[utoipa::path(params(CityQuery), responses((status = 200, body = Page<City>)))]
#[get("/cities")]
async fn search_cities(
    state: Data<AppState>,
    _account: AuthenticatedAccount,
    ValidQuery(CityQuery { query }): ValidQuery<CityQuery>,
) -> ApiResult<Json<Page<City>>> {
    let items = city_search::search_cities(&state.pool, &normalize_text(&query), SUGGESTION_COUNT).await?;
    Ok(Json(Page { items, next_cursor: None }))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct PointQuery {
    latitude: f64,
    longitude: f64,
}

/// Returns the city of a map pin or of the device's position.
#[utoipa::path(params(PointQuery), responses((status = 200, body = City)))]
#[get("/cities/nearest")]
async fn get_nearest_city(
    state: Data<AppState>,
    _account: AuthenticatedAccount,
    ValidQuery(query): ValidQuery<PointQuery>,
) -> ApiResult<Json<City>> {
    Ok(Json(find_nearest_city(&state.pool, Point::new(query.latitude, query.longitude)?).await?))
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct AddressQuery {
    /// Words of a city, postal code or street address, in any order.
    #[garde(length(chars, max = MAX_QUERY_LENGTH))]
    query: String,
    /// With `longitude`, puts the addresses closest to this point first.
    latitude: Option<f64>,
    longitude: Option<f64>,
}

/// Suggests up to ten cities, postal localities and street addresses.
#[utoipa::path(params(AddressQuery), responses((status = 200, body = Page<Place>)))]
#[get("/addresses")]
async fn search_addresses(
    state: Data<AppState>,
    _account: AuthenticatedAccount,
    ValidQuery(AddressQuery { query, latitude, longitude }): ValidQuery<AddressQuery>,
) -> ApiResult<Json<Page<Place>>> {
    let near = match (latitude, longitude) {
        (Some(latitude), Some(longitude)) => Some(Point::new(latitude, longitude)?),
        (None, None) => None,
        (None, Some(_)) => return Err(ApiError::invalid_field("latitude", "is required with longitude")),
        (Some(_), None) => return Err(ApiError::invalid_field("longitude", "is required with latitude")),
    };
    let items =
        address_search::search_places(&state.pool, &normalize_text(&query), near, SUGGESTION_COUNT).await?;
    Ok(Json(Page { items, next_cursor: None }))
}
