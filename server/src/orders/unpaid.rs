//! Cancels unpaid orders after a block, a suspension, an account's deletion or an item's removal. Paid orders
//! carry on.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries::{lock_order, lock_order_items},
    state_machine::{OrderEvent, get_next_status},
    transitions::{Transition, apply_transition},
};
use crate::error::ApiResult;

/// Also deletes the notifications that name one of the two users about an order that was never paid.
pub async fn cancel_unpaid_orders_between(
    transaction: &mut PgConnection,
    first_user_id: Uuid,
    second_user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    cancel_unpaid_orders(transaction, first_user_id, Some(second_user_id), now).await?;
    sqlx::query!(
        "DELETE FROM notifications WHERE actor_id IS NOT NULL AND subject_id IN (
             SELECT id FROM orders WHERE (buyer_id, seller_id) IN (($1, $2), ($2, $1)) AND NOT was_paid
         )",
        first_user_id,
        second_user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// The caller holds the item's lock.
pub async fn cancel_unpaid_orders_of_item(
    transaction: &mut PgConnection,
    item_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let order_ids = sqlx::query_scalar!(
        "SELECT id FROM orders WHERE target_id = $1 AND status IN ('requested', 'accepted')",
        item_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    void_orders(transaction, &order_ids, now).await
}

pub async fn cancel_unpaid_orders_of_user(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    cancel_unpaid_orders(transaction, user_id, None, now).await
}

async fn cancel_unpaid_orders(
    transaction: &mut PgConnection,
    user_id: Uuid,
    counterpart_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let order_ids = sqlx::query_scalar!(
        "SELECT id FROM orders
         WHERE (buyer_id = $1 OR seller_id = $1) AND ($2::uuid IS NULL OR $2 IN (buyer_id, seller_id))
           AND status IN ('requested', 'accepted')",
        user_id,
        counterpart_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    void_orders(transaction, &order_ids, now).await
}

async fn void_orders(
    transaction: &mut PgConnection,
    order_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    lock_order_items(transaction, order_ids).await?;
    for order_id in order_ids {
        let order = lock_order(transaction, *order_id, now).await?;
        // The order may have expired, or have been paid before the lock was taken.
        if get_next_status(&order, OrderEvent::Void, None, now).is_some() {
            apply_transition(transaction, &order, Transition::new(OrderEvent::Void, None, now), now).await?;
        }
    }
    Ok(())
}
