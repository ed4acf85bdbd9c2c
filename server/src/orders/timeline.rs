use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    record::{OrderRecord, OrderRole, OrderStatus},
    state_machine::{OrderEvent, calculate_dispute_window_end},
};
use crate::error::ApiResult;

const REGULAR_STATUSES: [OrderStatus; 5] = [
    OrderStatus::Requested,
    OrderStatus::Accepted,
    OrderStatus::Paid,
    OrderStatus::InProgress,
    OrderStatus::Completed,
];

/// A past step has `event` and `occurredAt`. A future step has neither.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderStep {
    #[serde(skip)]
    pub order_id: Uuid,
    pub status: OrderStatus,
    #[schema(required)]
    pub event: Option<OrderEvent>,
    /// Null unless a party caused the step.
    #[schema(required)]
    pub actor_role: Option<OrderRole>,
    pub note: String,
    #[schema(required)]
    pub occurred_at: Option<DateTime<Utc>>,
    /// When a future step happens by itself, or by when a party must take it. Null while that is unknown.
    #[schema(required)]
    pub due_at: Option<DateTime<Utc>>,
}

/// Returns the past steps of the orders, each order's oldest first.
pub async fn list_past_steps(executor: impl PgExecutor<'_>, order_ids: &[Uuid]) -> ApiResult<Vec<OrderStep>> {
    let steps = sqlx::query_as!(
        OrderStep,
        r#"SELECT order_id, status AS "status: OrderStatus", event AS "event?: OrderEvent",
                  actor_role AS "actor_role: OrderRole", note, occurred_at AS "occurred_at?",
                  NULL::timestamptz AS due_at
           FROM order_events WHERE order_id = ANY ($1) ORDER BY order_id, position"#,
        order_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(steps)
}

/// Returns the steps that remain if all goes well. A finished or disputed order has none.
pub fn list_future_steps(order: &OrderRecord) -> Vec<OrderStep> {
    let remaining_statuses =
        REGULAR_STATUSES.into_iter().skip_while(|status| *status != order.status).skip(1);
    remaining_statuses
        .enumerate()
        .map(|(index, status)| OrderStep {
            order_id: order.id,
            status,
            event: None,
            actor_role: None,
            note: String::new(),
            occurred_at: None,
            due_at: match status {
                _ if index == 0 => order.deadline_at,
                OrderStatus::InProgress => order.starts_at,
                OrderStatus::Completed => calculate_dispute_window_end(order),
                _ => None,
            },
        })
        .collect()
}
