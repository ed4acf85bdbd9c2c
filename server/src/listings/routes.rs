use actix_web::{
    get, post, put,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use super::{
    ListingFilters, ListingSummary,
    models::{Listing, ListingDetail},
    queries::{
        get_listing_terms, list_listing_terms, load_listing_detail, load_listing_summaries,
        write_listing_terms,
    },
    request::ListingRequest,
    search_listings,
};
use crate::{
    accounts::{AuthenticatedUser, Moderator},
    catalog::{
        CatalogItemType, OwnedItemsQuery, insert_item, list_owned_item_ids, list_pending_items, lock_item,
        update_item,
    },
    error::ApiResult,
    gazetteer::get_city,
    http::{IdempotentJson, OptionalIdempotencyKeyHeader, Page, PageQuery, ValidJson, ValidQuery},
    state::AppState,
};

/// Searches the live listings that are in stock.
#[utoipa::path(params(ListingFilters, PageQuery), responses((status = 200, body = Page<ListingSummary>)))]
#[get("/listings")]
pub async fn list_listings(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(filters): ValidQuery<ListingFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<ListingSummary>>> {
    Ok(Json(search_listings(&state, user.id, &filters, &page).await?))
}

/// Returns a listing with its seller, calendar and total.
#[utoipa::path(responses((status = 200, body = ListingDetail)))]
#[get("/listings/{listingId}")]
pub async fn get_listing(
    state: Data<AppState>,
    user: AuthenticatedUser,
    listing_id: Path<Uuid>,
) -> ApiResult<Json<ListingDetail>> {
    Ok(Json(load_listing_detail(&state, user, *listing_id).await?))
}

/// Creates a listing that is pending review.
#[utoipa::path(
    params(OptionalIdempotencyKeyHeader),
    request_body = ListingRequest,
    responses((status = 200, body = ListingDetail)),
)]
#[post("/listings")]
pub async fn create_listing(
    state: Data<AppState>,
    user: AuthenticatedUser,
    request: IdempotentJson<ListingRequest>,
) -> ApiResult<Json<ListingDetail>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, now).await?;
    if claim.is_first_use {
        let city = get_city(&mut *transaction, request.body.city_id).await?;
        let content = request.body.build_content(user.id, &city, state.config.currency.code())?;
        let terms = request.body.build_terms(claim.resource_id, None)?;
        insert_item(&mut transaction, claim.resource_id, &content, now).await?;
        write_listing_terms(&mut transaction, &terms, &city).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_listing_detail(&state, user, claim.resource_id).await?))
}

/// Replaces the caller's listing. A new title, description, category, city or photo returns it to review.
#[utoipa::path(request_body = ListingRequest, responses((status = 200, body = ListingDetail)))]
#[put("/listings/{listingId}")]
pub async fn update_listing(
    state: Data<AppState>,
    user: AuthenticatedUser,
    listing_id: Path<Uuid>,
    ValidJson(request): ValidJson<ListingRequest>,
) -> ApiResult<Json<ListingDetail>> {
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, *listing_id).await?;
    let stored_terms = get_listing_terms(&mut *transaction, *listing_id).await?;
    let city = get_city(&mut *transaction, request.city_id).await?;
    let content = request.build_content(user.id, &city, state.config.currency.code())?;
    let terms = request.build_terms(*listing_id, stored_terms.quantity)?;
    let has_new_category = terms.category != stored_terms.category;
    update_item(&mut transaction, *listing_id, &content, has_new_category, state.clock.now()).await?;
    write_listing_terms(&mut transaction, &terms, &city).await?;
    transaction.commit().await?;
    Ok(Json(load_listing_detail(&state, user, *listing_id).await?))
}

/// Lists the caller's listings, newest first.
#[utoipa::path(params(OwnedItemsQuery, PageQuery), responses((status = 200, body = Page<ListingSummary>)))]
#[get("/me/listings")]
pub async fn list_own_listings(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(query): ValidQuery<OwnedItemsQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<ListingSummary>>> {
    let Page { items, next_cursor } =
        list_owned_item_ids(&state.pool, user.id, CatalogItemType::Listing, query.status, &page).await?;
    Ok(Json(Page { items: load_listing_summaries(&state, &items).await?, next_cursor }))
}

/// Lists the listings that are pending review, oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Listing>)))]
#[get("/admin/listings")]
pub async fn list_pending_listings(
    state: Data<AppState>,
    moderator: Moderator,
    page: PageQuery,
) -> ApiResult<Json<Page<Listing>>> {
    let Page { items, next_cursor } =
        list_pending_items(&state, moderator, CatalogItemType::Listing, &page).await?;
    let listing_ids: Vec<Uuid> = items.iter().map(|item| item.summary.id).collect();
    let mut terms_by_id = list_listing_terms(&state.pool, &listing_ids).await?;
    let listings = items
        .into_iter()
        .filter_map(|item| Some(Listing { terms: terms_by_id.remove(&item.summary.id)?, item }));
    Ok(Json(Page { items: listings.collect(), next_cursor }))
}
