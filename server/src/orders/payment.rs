use std::collections::BTreeSet;

use actix_web::{
    post,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    actions::check_parties_visible,
    detail::{OrderDetail, load_order_detail},
    errors::{OrderErrorCode, create_unavailable_error},
    queries::{lock_order, lock_order_items},
    record::{OrderRecord, OrderRole},
    state_machine::{OrderEvent, get_next_status},
    transitions::{Transition, apply_due_events, apply_transition},
};
use crate::{
    accounts::{AuthenticatedAccount, AuthenticatedUser},
    error::{ApiError, ApiResult},
    http::{IdempotencyKeyHeader, IdempotentJson},
    state::AppState,
    wallet::lock_available_funds,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct OrderPaymentRequest {
    /// The total that the user saw.
    total_minor: i64,
}

/// Pays an accepted order from the wallet. Fails with `insufficient_balance` or `price_changed`.
#[utoipa::path(
    params(("orderId" = Uuid, Path), IdempotencyKeyHeader),
    request_body = OrderPaymentRequest,
    responses((status = 200, body = OrderDetail)),
)]
#[post("/orders/{orderId}/payment")]
pub async fn pay_order(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    path: Path<Uuid>,
    request: IdempotentJson<OrderPaymentRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let buyer = account.require_active_user()?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if request.claim_key(&mut transaction, buyer.id, now).await?.is_first_use {
        pay_accepted_orders(&mut transaction, buyer, &[*path], request.body.total_minor, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_order_detail(&state, account, *path).await?))
}

/// Pays all the orders, or fails so that the caller's transaction pays none. The shortfall of
/// `insufficient_balance` is that of their sum.
pub async fn pay_accepted_orders(
    transaction: &mut PgConnection,
    buyer: AuthenticatedUser,
    order_ids: &[Uuid],
    expected_total_minor: i64,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    lock_order_items(transaction, order_ids).await?;
    let mut orders = Vec::new();
    for order_id in BTreeSet::from_iter(order_ids) {
        let order = lock_order(transaction, *order_id, now).await?;
        let role = order.get_role(buyer.id)?;
        if get_next_status(&order, OrderEvent::Pay, Some(role), now).is_none() {
            return Err(create_unavailable_error(order.id, OrderEvent::Pay));
        }
        check_parties_visible(transaction, &order, OrderEvent::Pay).await?;
        orders.push(order);
    }
    let total_minor = orders.iter().map(OrderRecord::calculate_total).sum();
    check_total(total_minor, expected_total_minor)?;
    lock_available_funds(transaction, buyer.id, total_minor, now).await?;
    for order in orders {
        let payment = Transition::new(OrderEvent::Pay, Some(OrderRole::Buyer), now);
        let paid_order = apply_transition(transaction, &order, payment, now).await?;
        // An order that is paid on its start date starts at once.
        apply_due_events(transaction, paid_order, now).await?;
    }
    Ok(())
}

pub fn check_total(total_minor: i64, expected_total_minor: i64) -> ApiResult<()> {
    if total_minor != expected_total_minor {
        let message = format!("the total is {total_minor}, not totalMinor ({expected_total_minor})");
        return Err(ApiError::conflict(OrderErrorCode::PriceChanged, message));
    }
    Ok(())
}
