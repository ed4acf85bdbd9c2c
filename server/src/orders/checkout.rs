//! The terms of a new order, which checkout shows and `create_order` stores.

use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    deadlines::apply_deadlines,
    record::{OrderFulfillment, OrderKind},
    state_machine::{Schedule, calculate_schedule},
};
use crate::{
    accounts::AuthenticatedUser,
    catalog::{
        CatalogItemType, CatalogSummary, DateRange, OrderableItem, Quote, get_visible_item,
        lock_orderable_item, quote_order,
    },
    error::ApiResult,
    http::ValidQuery,
    listings::{ListingMode, get_listing_terms},
    state::AppState,
    users::UserSummary,
    wallet::get_available_balance,
};

pub struct OrderTerms {
    pub item: OrderableItem,
    pub kind: OrderKind,
    pub quote: Quote,
    pub dates: Option<DateRange>,
    pub schedule: Option<Schedule>,
    pub fulfillment_options: Vec<OrderFulfillment>,
    pub delivery_days: Option<i32>,
    pub quantity: Option<i32>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct CheckoutQuery {
    /// A listing or location.
    target_id: Uuid,
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Checkout {
    item: CatalogSummary,
    seller: UserSummary,
    /// A sale is paid at once. Any other kind starts as a request, and is paid once the seller accepts it.
    kind: OrderKind,
    quote: Quote,
    /// Empty for a service or a location.
    fulfillment_options: Vec<OrderFulfillment>,
    /// The delivery time of a fixed-price service.
    #[schema(required)]
    delivery_days: Option<i32>,
    is_sold_out: bool,
    /// Until when the buyer of a dated order can cancel it after paying. It may be past.
    #[schema(required)]
    free_cancellation_ends_at: Option<DateTime<Utc>>,
    available_minor: i64,
    /// What the wallet lacks for the total, or 0.
    shortfall_minor: i64,
}

/// Fails unless the buyer can order the item for `dates`.
pub async fn lock_order_terms(
    transaction: &mut PgConnection,
    buyer_id: Uuid,
    item_id: Uuid,
    dates: Option<DateRange>,
    now: DateTime<Utc>,
) -> ApiResult<OrderTerms> {
    let item = lock_orderable_item(transaction, buyer_id, item_id).await?;
    let quote = quote_order(&mut *transaction, &item, dates, now).await?;
    let listing = match item.item_type {
        CatalogItemType::Listing => Some(get_listing_terms(transaction, item_id).await?),
        CatalogItemType::Location => None,
    };
    let kind = match listing.as_ref().map(|listing| listing.mode) {
        Some(ListingMode::Sale) => OrderKind::Sale,
        Some(ListingMode::Rent) => OrderKind::Rental,
        Some(ListingMode::Service) => OrderKind::Service,
        None => OrderKind::Booking,
    };
    let fulfillment_options = listing.iter().flat_map(|listing| {
        let pickup = listing.offers_pickup.then_some(OrderFulfillment::Pickup);
        pickup.into_iter().chain(listing.offers_delivery.then_some(OrderFulfillment::Delivery))
    });
    Ok(OrderTerms {
        kind,
        quote,
        dates,
        schedule: dates.map(|dates| calculate_schedule(dates, &item.time_zone)).transpose()?,
        fulfillment_options: fulfillment_options.collect(),
        delivery_days: listing.as_ref().and_then(|listing| listing.delivery_days),
        quantity: listing.and_then(|listing| listing.quantity),
        item,
    })
}

/// Returns what ordering an item would cost, and whether the wallet covers it. It reserves nothing.
#[utoipa::path(params(CheckoutQuery), responses((status = 200, body = Checkout)))]
#[get("/checkout")]
pub async fn get_checkout(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(query): ValidQuery<CheckoutQuery>,
) -> ApiResult<Json<Checkout>> {
    let dates = DateRange::from_request(query.start_date, query.end_date)?;
    apply_deadlines(&state, Some(query.target_id)).await?;
    let now = state.clock.now();
    // Outside a transaction, the item's lock ends with its statement.
    let mut connection = state.pool.acquire().await?;
    let terms = lock_order_terms(&mut connection, user.id, query.target_id, dates, now).await?;
    let record = get_visible_item(&mut *connection, user, query.target_id).await?;
    let available_minor = get_available_balance(&mut *connection, user.id, now).await?;
    let signer = state.create_media_signer();
    Ok(Json(Checkout {
        item: record.summary.into_summary(&signer),
        seller: record.owner.into_summary(&signer),
        kind: terms.kind,
        fulfillment_options: terms.fulfillment_options,
        delivery_days: terms.delivery_days,
        is_sold_out: terms.quantity == Some(0),
        free_cancellation_ends_at: terms.schedule.map(|schedule| schedule.free_cancellation_ends_at),
        available_minor,
        shortfall_minor: (terms.quote.total_minor - available_minor).max(0),
        quote: terms.quote,
    }))
}
