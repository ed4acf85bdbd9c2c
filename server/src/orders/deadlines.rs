//! Applies deadlines from the timer, and from reads that must not show an overdue status.

use uuid::Uuid;

use super::{
    queries::{get_order_record, lock_order},
    record::OrderRecord,
    state_machine::get_due_event,
};
use crate::{error::ApiResult, state::AppState};

pub async fn run_timers(state: &AppState) -> anyhow::Result<()> {
    let failure_count = apply_deadlines(state, None).await?;
    anyhow::ensure!(failure_count == 0, "the deadlines of {failure_count} orders could not be applied");
    Ok(())
}

/// Applies the due deadlines of a party's or an item's orders, or of all orders when `party_or_item_id` is
/// `None`. Each order has a transaction of its own, so one that fails does not hold back the rest. Returns how
/// many failed.
pub async fn apply_deadlines(state: &AppState, party_or_item_id: Option<Uuid>) -> ApiResult<usize> {
    let order_ids = sqlx::query_scalar!(
        "SELECT id FROM orders
         WHERE deadline_at <= $1 AND ($2::uuid IS NULL OR $2 IN (buyer_id, seller_id, target_id))
         ORDER BY deadline_at",
        state.clock.now(),
        party_or_item_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let mut failure_count = 0;
    for order_id in order_ids {
        if let Err(error) = get_current_order(state, order_id).await {
            tracing::error!(%order_id, %error, "cannot apply the order's deadline");
            failure_count += 1;
        }
    }
    Ok(failure_count)
}

/// Returns the order as it is now, even when the timer is late. Takes no lock unless a deadline is due.
pub async fn get_current_order(state: &AppState, order_id: Uuid) -> ApiResult<OrderRecord> {
    let now = state.clock.now();
    let order = get_order_record(&state.pool, order_id).await?;
    if get_due_event(&order, now).is_none() {
        return Ok(order);
    }
    let mut transaction = state.pool.begin().await?;
    let order = lock_order(&mut transaction, order.id, now).await?;
    transaction.commit().await?;
    Ok(order)
}
