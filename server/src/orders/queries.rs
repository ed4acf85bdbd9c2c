use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{record::OrderRecord, transitions::apply_due_events};
use crate::error::{ApiError, ApiResult};

pub async fn get_order_record(executor: impl PgExecutor<'_>, order_id: Uuid) -> ApiResult<OrderRecord> {
    sqlx::query_scalar!(
        r#"SELECT record AS "record!: OrderRecord" FROM order_records record WHERE id = $1"#,
        order_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("order", order_id))
}

/// Locks the orders' items in id order. An item's lock guards all its orders, its dates and its stock.
pub async fn lock_order_items(transaction: &mut PgConnection, order_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!(
        "SELECT FROM catalog_items WHERE id IN (SELECT target_id FROM orders WHERE id = ANY ($1))
         ORDER BY id FOR NO KEY UPDATE",
        order_ids,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Locks the order and applies its due deadlines.
pub async fn lock_order(
    transaction: &mut PgConnection,
    order_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<OrderRecord> {
    lock_order_items(transaction, &[order_id]).await?;
    let order = get_order_record(&mut *transaction, order_id).await?;
    apply_due_events(transaction, order, now).await
}

/// Whether the user is a party to an order whose money can still move: one that is paid and unfinished, or
/// completed and still open to a dispute.
pub async fn has_funds_in_escrow(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let has_funds = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM orders WHERE (buyer_id = $1 OR seller_id = $1) AND (
                   status IN ('paid', 'in_progress', 'disputed')
                   OR (status = 'completed'
                       AND EXISTS (SELECT FROM ledger_entries WHERE subject_id = orders.id AND available_at > $2))
               )
           ) AS "has_funds!""#,
        user_id,
        now,
    )
    .fetch_one(executor)
    .await?;
    Ok(has_funds)
}
