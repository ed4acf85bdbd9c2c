//! Applies an event to an order: its status, money, dates, stock, timeline and notification.

use actix_web::{ResponseError, http::StatusCode};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::{
    errors::create_unavailable_error,
    notifications::notify_parties,
    queries::get_order_record,
    record::{OrderKind, OrderRecord, OrderRole, OrderStatus},
    state_machine::{
        OrderEvent, calculate_deadline, calculate_dispute_window_end, get_awaited_role, get_due_event,
        get_next_status,
    },
};
use crate::{
    catalog::{free_dates, reserve_dates},
    error::ApiResult,
    listings::{decrement_quantity, increment_quantity},
    wallet::{fund_escrow, refund_escrow, release_escrow, reverse_release},
};

#[derive(Clone, Copy)]
pub struct Transition<'a> {
    pub event: OrderEvent,
    /// `None` when a deadline, a moderator or another order causes the event.
    pub actor: Option<OrderRole>,
    pub note: &'a str,
    pub occurred_at: DateTime<Utc>,
}

impl Transition<'_> {
    pub fn new(event: OrderEvent, actor: Option<OrderRole>, occurred_at: DateTime<Utc>) -> Self {
        Self { event, actor, note: "", occurred_at }
    }
}

/// Fails with `order_action_unavailable` unless the state machine allows it. `order` comes from `lock_order`.
pub async fn apply_transition(
    transaction: &mut PgConnection,
    order: &OrderRecord,
    transition: Transition<'_>,
    now: DateTime<Utc>,
) -> ApiResult<OrderRecord> {
    // A request that waited for the lock read the clock before the change that it waited for.
    let occurred_at = transition.occurred_at.max(order.status_changed_at);
    let status = get_next_status(order, transition.event, transition.actor, occurred_at)
        .ok_or_else(|| create_unavailable_error(order.id, transition.event))?;
    enter_status(transaction, order, status, Transition { occurred_at, ..transition }, now).await
}

/// Applies every deadline that has passed, each at its own time.
pub async fn apply_due_events(
    transaction: &mut PgConnection,
    mut order: OrderRecord,
    now: DateTime<Utc>,
) -> ApiResult<OrderRecord> {
    while let Some((event, due_at)) = get_due_event(&order, now) {
        order = apply_transition(transaction, &order, Transition::new(event, None, due_at), now).await?;
    }
    Ok(order)
}

/// Does not ask the state machine, so only a new order's first status comes here directly.
pub async fn enter_status(
    transaction: &mut PgConnection,
    order: &OrderRecord,
    status: OrderStatus,
    transition: Transition<'_>,
    now: DateTime<Utc>,
) -> ApiResult<OrderRecord> {
    update_availability(transaction, order, status).await?;
    move_funds(transaction, order, status, transition.event, now).await?;
    sqlx::query!(
        "WITH updated AS (
             UPDATE orders SET status = $2, status_changed_at = $3, deadline_at = $4, awaited_user_id = $5,
                               was_paid = was_paid OR $2::order_status = 'paid'
             WHERE id = $1
         )
         INSERT INTO order_events (order_id, status, occurred_at, event, actor_role, note)
         VALUES ($1, $2, $3, $6, $7, $8)",
        order.id,
        status as OrderStatus,
        transition.occurred_at,
        calculate_deadline(order, status, transition.occurred_at),
        get_awaited_role(order, status, transition.actor).map(|role| order.get_party_id(role)),
        transition.event as OrderEvent,
        transition.actor as Option<OrderRole>,
        transition.note,
    )
    .execute(&mut *transaction)
    .await?;
    notify_parties(transaction, order, transition, now).await?;
    get_order_record(transaction, order.id).await
}

async fn update_availability(
    transaction: &mut PgConnection,
    order: &OrderRecord,
    next_status: OrderStatus,
) -> ApiResult<()> {
    let is_sale = order.kind == OrderKind::Sale;
    match (order.get_dates(), next_status) {
        (Some(dates), OrderStatus::Accepted) => {
            reserve_dates(transaction, order.target_id, order.id, dates).await
        }
        (Some(_), OrderStatus::Cancelled | OrderStatus::Refunded) => free_dates(transaction, order.id).await,
        (None, OrderStatus::Paid) if is_sale => decrement_quantity(transaction, order.target_id).await,
        // After a dispute the item may be lost or damaged, so the seller decides whether it is in stock.
        (None, OrderStatus::Refunded) if is_sale && order.status == OrderStatus::Paid => {
            increment_quantity(transaction, order.target_id).await
        }
        _ => Ok(()),
    }
}

async fn move_funds(
    transaction: &mut PgConnection,
    order: &OrderRecord,
    next_status: OrderStatus,
    event: OrderEvent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let escrow = order.build_escrow();
    let window_end = calculate_dispute_window_end(order);
    match next_status {
        OrderStatus::Paid => fund_escrow(transaction, &escrow, now).await,
        OrderStatus::Refunded => refund_escrow(transaction, &escrow, now).await,
        OrderStatus::Completed => {
            // No dispute can follow an automatic completion or a moderator's decision.
            let available_at = window_end.filter(|_| event == OrderEvent::ConfirmReceipt);
            release_escrow(transaction, &escrow, available_at, now).await
        }
        OrderStatus::Disputed if order.status == OrderStatus::Completed => {
            // The funds are missing only if the window ended during this request and the seller spent them.
            reverse_release(transaction, &escrow, window_end, now).await.map_err(|error| {
                match error.status_code() {
                    StatusCode::CONFLICT => create_unavailable_error(order.id, event),
                    _ => error,
                }
            })
        }
        _ => Ok(()),
    }
}
