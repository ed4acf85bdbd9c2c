use actix_web::{
    post,
    web::{Data, Json},
};
use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    checkout::{OrderTerms, lock_order_terms},
    deadlines::apply_deadlines,
    detail::{OrderDetail, load_order_detail},
    errors::OrderErrorCode,
    payment::check_total,
    queries::get_order_record,
    record::{OrderFulfillment, OrderKind, OrderRole, OrderStatus},
    state_machine::OrderEvent,
    transitions::{Transition, enter_status},
};
use crate::{
    accounts::AuthenticatedAccount,
    catalog::{CatalogItemType, DateRange},
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{IdempotencyKeyHeader, IdempotentJson},
    locations::check_crew_capacity,
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct CreateOrderRequest {
    /// A listing or location.
    target_id: Uuid,
    /// The total that the user saw.
    total_minor: i64,
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
    #[serde(default)]
    #[garde(length(chars, max = 1000))]
    note: String,
    /// One of the checkout's `fulfillmentOptions`. The default is the first.
    fulfillment: Option<OrderFulfillment>,
    /// Required for a delivery.
    #[garde(length(chars, max = 300))]
    delivery_address: Option<String>,
    /// Required for a location.
    #[garde(length(chars, min = 1, max = 200))]
    purpose: Option<String>,
    /// Required for a location.
    #[garde(range(min = 1, max = 10_000))]
    crew_size: Option<i32>,
}

/// Buys an item that is for sale from the wallet, or requests any other item. Fails with `price_changed` when
/// `totalMinor` is not the current total, and with `insufficient_balance`, `sold_out` or `dates_unavailable`.
#[utoipa::path(
    params(IdempotencyKeyHeader),
    request_body = CreateOrderRequest,
    responses((status = 200, body = OrderDetail)),
)]
#[post("/orders")]
pub async fn create_order(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    request: IdempotentJson<CreateOrderRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let buyer = account.require_active_user()?;
    let dates = DateRange::from_request(request.body.start_date, request.body.end_date)?;
    // An overdue order must not keep its dates or its unit from this one.
    apply_deadlines(&state, Some(request.body.target_id)).await?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_key(&mut transaction, buyer.id, now).await?;
    if claim.is_first_use {
        let terms = lock_order_terms(&mut transaction, buyer.id, request.body.target_id, dates, now).await?;
        check_total(terms.quote.total_minor, request.body.total_minor)?;
        let (event, status) = match terms.kind {
            OrderKind::Sale => (OrderEvent::Pay, OrderStatus::Paid),
            _ => (OrderEvent::Request, OrderStatus::Requested),
        };
        insert_order(&mut transaction, claim.resource_id, buyer.id, &terms, &request.body, status, now)
            .await?;
        let order = get_order_record(&mut *transaction, claim.resource_id).await?;
        let transition = Transition::new(event, Some(OrderRole::Buyer), now);
        enter_status(&mut transaction, &order, status, transition, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_order_detail(&state, account, claim.resource_id).await?))
}

async fn insert_order(
    transaction: &mut PgConnection,
    order_id: Uuid,
    buyer_id: Uuid,
    terms: &OrderTerms,
    request: &CreateOrderRequest,
    status: OrderStatus,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let OrderTerms { item, quote, dates, schedule, .. } = terms;
    let fulfillment = choose_fulfillment(terms, request)?;
    let delivery_address = request.delivery_address.as_deref().filter(|address| !address.is_empty());
    let is_delivery = fulfillment == Some(OrderFulfillment::Delivery);
    let is_booking = terms.kind == OrderKind::Booking;
    if let Some(crew_size) = request.crew_size.filter(|_| is_booking) {
        check_crew_capacity(&mut *transaction, item.id, crew_size).await?;
    }
    sqlx::query!(
        "INSERT INTO orders (
             id, buyer_id, seller_id, target_type, target_id, kind, title, currency, unit_price_minor, amount_minor,
             fee_minor, time_zone, start_date, end_date, free_cancellation_ends_at, starts_at, start_date_ends_at,
             ends_at, delivery_days, fulfillment, delivery_address, note, purpose, crew_size, status,
             status_changed_at, created_at
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21,
                   $22, $23, $24, $25, $26, $26)",
        order_id,
        buyer_id,
        item.owner_id,
        item.item_type as CatalogItemType,
        item.id,
        terms.kind as OrderKind,
        item.title,
        quote.currency,
        quote.unit_price_minor,
        quote.amount_minor,
        quote.fee_minor,
        item.time_zone,
        dates.map(|dates| dates.start_date),
        dates.map(|dates| dates.end_date),
        schedule.map(|schedule| schedule.free_cancellation_ends_at),
        schedule.map(|schedule| schedule.starts_at),
        schedule.map(|schedule| schedule.start_date_ends_at),
        schedule.map(|schedule| schedule.ends_at),
        terms.delivery_days,
        fulfillment as Option<OrderFulfillment>,
        require_field_if(is_delivery, "deliveryAddress", delivery_address)?,
        request.note,
        require_field_if(is_booking, "purpose", request.purpose.as_deref())?,
        require_field_if(is_booking, "crewSize", request.crew_size)?,
        status as OrderStatus,
        now,
    )
    .execute(transaction)
    .await
    .map_constraint("orders_one_open_request", || {
        let message = format!("the caller has an identical open request for item {}", item.id);
        ApiError::conflict(OrderErrorCode::AlreadyRequested, message)
    })?;
    Ok(())
}

fn choose_fulfillment(
    terms: &OrderTerms,
    request: &CreateOrderRequest,
) -> ApiResult<Option<OrderFulfillment>> {
    match request.fulfillment {
        Some(fulfillment) if !terms.fulfillment_options.contains(&fulfillment) => {
            Err(ApiError::invalid_field("fulfillment", format!("the item does not offer {fulfillment:?}")))
        }
        fulfillment => Ok(fulfillment.or(terms.fulfillment_options.first().copied())),
    }
}

/// Drops the value of a field that the order does not need.
fn require_field_if<T>(is_required: bool, field_name: &str, value: Option<T>) -> ApiResult<Option<T>> {
    match value {
        None if is_required => Err(ApiError::invalid_field(field_name, "is required for this order")),
        value => Ok(value.filter(|_| is_required)),
    }
}
