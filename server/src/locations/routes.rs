use actix_web::{
    get, post, put,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use super::{
    LocationFilters, LocationSummary,
    addresses::{find_permitted_address, list_addresses},
    editing::{SaveMode, save_location},
    models::{Location, LocationAddress, LocationDetail, LocationPinList},
    queries::{list_location_features, load_location_detail, load_location_summaries},
    request::LocationRequest,
    search::{search_locations, search_pins},
};
use crate::{
    accounts::{AuthenticatedAccount, AuthenticatedUser, Moderator},
    catalog::{CatalogItemType, OwnedItemsQuery, list_owned_item_ids, list_pending_items, lock_item},
    error::{ApiError, ApiResult},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader, Page, PageQuery, ValidJson, ValidQuery},
    state::AppState,
};

/// Searches the live locations.
#[utoipa::path(params(LocationFilters, PageQuery), responses((status = 200, body = Page<LocationSummary>)))]
#[get("/locations")]
pub async fn list_locations(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(filters): ValidQuery<LocationFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<LocationSummary>>> {
    Ok(Json(search_locations(&state, user.id, &filters, &page).await?))
}

/// Returns the first 500 results of a search as map pins.
#[utoipa::path(params(LocationFilters), responses((status = 200, body = LocationPinList)))]
#[get("/locations/pins")]
pub async fn list_location_pins(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(filters): ValidQuery<LocationFilters>,
) -> ApiResult<Json<LocationPinList>> {
    Ok(Json(search_pins(&state, user.id, &filters).await?))
}

/// Returns a location with its owner, calendar and total.
#[utoipa::path(responses((status = 200, body = LocationDetail)))]
#[get("/locations/{locationId}")]
pub async fn get_location(
    state: Data<AppState>,
    user: AuthenticatedUser,
    location_id: Path<Uuid>,
) -> ApiResult<Json<LocationDetail>> {
    Ok(Json(load_location_detail(&state, user, *location_id).await?))
}

/// Returns the exact address to the owner, a moderator, and a buyer who has paid and can no longer cancel for free.
#[utoipa::path(responses((status = 200, body = LocationAddress)))]
#[get("/locations/{locationId}/address")]
pub async fn get_location_address(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    location_id: Path<Uuid>,
) -> ApiResult<Json<LocationAddress>> {
    let address = find_permitted_address(&state.pool, account.id, *location_id, state.clock.now()).await?;
    address.map(Json).ok_or_else(|| ApiError::not_found("address of location", *location_id))
}

/// Creates a location that is pending review.
#[utoipa::path(
    params(OptionalIdempotencyKeyHeader),
    request_body = LocationRequest,
    responses((status = 200, body = LocationDetail)),
)]
#[post("/locations")]
pub async fn create_location(
    state: Data<AppState>,
    user: AuthenticatedUser,
    request: IdempotentJson<LocationRequest>,
) -> ApiResult<Json<LocationDetail>> {
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, state.clock.now()).await?;
    if claim.is_first_use {
        save_location(&state, &mut transaction, user.id, claim.resource_id, &request.body, SaveMode::Create)
            .await?;
    }
    transaction.commit().await?;
    Ok(Json(load_location_detail(&state, user, claim.resource_id).await?))
}

/// Replaces the caller's location. A new title, description, photo, style, area, address or pin returns it to review.
#[utoipa::path(request_body = LocationRequest, responses((status = 200, body = LocationDetail)))]
#[put("/locations/{locationId}")]
pub async fn update_location(
    state: Data<AppState>,
    user: AuthenticatedUser,
    location_id: Path<Uuid>,
    ValidJson(request): ValidJson<LocationRequest>,
) -> ApiResult<Json<LocationDetail>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, *location_id).await?;
    save_location(&state, &mut transaction, user.id, *location_id, &request, SaveMode::Update).await?;
    transaction.commit().await?;
    Ok(Json(load_location_detail(&state, user, *location_id).await?))
}

/// Lists the caller's locations, newest first.
#[utoipa::path(params(OwnedItemsQuery, PageQuery), responses((status = 200, body = Page<LocationSummary>)))]
#[get("/me/locations")]
pub async fn list_own_locations(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(query): ValidQuery<OwnedItemsQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<LocationSummary>>> {
    let Page { items, next_cursor } =
        list_owned_item_ids(&state.pool, user.id, CatalogItemType::Location, query.status, &page).await?;
    Ok(Json(Page { items: load_location_summaries(&state, &items, None).await?, next_cursor }))
}

/// Lists the locations that are pending review, oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Location>)))]
#[get("/admin/locations")]
pub async fn list_pending_locations(
    state: Data<AppState>,
    moderator: Moderator,
    page: PageQuery,
) -> ApiResult<Json<Page<Location>>> {
    let pending = list_pending_items(&state, moderator, CatalogItemType::Location, &page).await?;
    let location_ids: Vec<Uuid> = pending.items.iter().map(|item| item.summary.id).collect();
    let mut features_by_id = list_location_features(&state.pool, &location_ids).await?;
    let mut addresses_by_id = list_addresses(&state.pool, &location_ids).await?;
    let locations = pending.items.into_iter().filter_map(|item| {
        let id = item.summary.id;
        Some(Location {
            item,
            features: features_by_id.remove(&id)?,
            exact_address: addresses_by_id.remove(&id),
        })
    });
    Ok(Json(Page { items: locations.collect(), next_cursor: pending.next_cursor }))
}
