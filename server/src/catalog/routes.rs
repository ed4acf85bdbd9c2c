use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Path},
};
use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    AvailabilityCalendar, DateRange, Quote, editing::set_archived, get_visible_item, load_calendar,
    queries::get_live_item, quote_order,
};
use crate::{accounts::AuthenticatedUser, error::ApiResult, http::ValidQuery, state::AppState};

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct QuoteQuery {
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
}

/// Returns what an order of a live listing or location costs. An item with a day rate needs free dates.
#[utoipa::path(params(QuoteQuery), responses((status = 200, body = Quote)))]
#[get("/catalog-items/{itemId}/quote")]
pub async fn get_catalog_quote(
    state: Data<AppState>,
    user: AuthenticatedUser,
    item_id: Path<Uuid>,
    ValidQuery(query): ValidQuery<QuoteQuery>,
) -> ApiResult<Json<Quote>> {
    let dates = DateRange::from_request(query.start_date, query.end_date)?;
    let item = get_live_item(&state.pool, user.id, *item_id).await?;
    Ok(Json(quote_order(&state.pool, &item, dates, state.clock.now()).await?))
}

/// Returns the blocked and booked dates of a listing or location.
#[utoipa::path(responses((status = 200, body = AvailabilityCalendar)))]
#[get("/catalog-items/{itemId}/calendar")]
pub async fn get_catalog_calendar(
    state: Data<AppState>,
    user: AuthenticatedUser,
    item_id: Path<Uuid>,
) -> ApiResult<Json<AvailabilityCalendar>> {
    let item = get_visible_item(&state.pool, user, *item_id).await?;
    Ok(Json(load_calendar(&state.pool, item.id, &item.time_zone, state.clock.now()).await?))
}

/// Hides the caller's listing or location from others. Its orders carry on.
#[utoipa::path(responses((status = 204)))]
#[post("/catalog-items/{itemId}/archive")]
pub async fn archive_catalog_item(
    state: Data<AppState>,
    user: AuthenticatedUser,
    item_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    set_archived(&state.pool, user.id, *item_id, true).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the caller's archived listing or location to the status of its review.
#[utoipa::path(responses((status = 204)))]
#[post("/catalog-items/{itemId}/restore")]
pub async fn restore_catalog_item(
    state: Data<AppState>,
    user: AuthenticatedUser,
    item_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    set_archived(&state.pool, user.id, *item_id, false).await?;
    Ok(HttpResponse::NoContent().finish())
}
