//! What a party can do to an order.

use actix_web::{
    post,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    detail::{OrderDetail, load_order_detail},
    errors::create_unavailable_error,
    queries::lock_order,
    record::{OrderRecord, OrderRole, OrderStatus},
    state_machine::{OrderEvent, get_next_status},
    transitions::{Transition, apply_transition},
};
use crate::{
    accounts::AuthenticatedAccount,
    error::ApiResult,
    http::{IdempotencyKeyHeader, IdempotentJson},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OrderAction {
    Accept,
    Decline,
    Pay,
    Dispatch,
    ConfirmReceipt,
    Cancel,
    OpenDispute,
    RespondToDispute,
    Review,
}

const ACTION_EVENTS: [(OrderAction, OrderEvent); 7] = [
    (OrderAction::Accept, OrderEvent::Accept),
    (OrderAction::Decline, OrderEvent::Decline),
    (OrderAction::Pay, OrderEvent::Pay),
    (OrderAction::Dispatch, OrderEvent::Dispatch),
    (OrderAction::ConfirmReceipt, OrderEvent::ConfirmReceipt),
    (OrderAction::Cancel, OrderEvent::Cancel),
    (OrderAction::OpenDispute, OrderEvent::OpenDispute),
];

/// The actions that have no operation of their own.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum OrderStatusAction {
    Accept,
    Decline,
    Dispatch,
    ConfirmReceipt,
    Cancel,
}

impl From<OrderStatusAction> for OrderEvent {
    fn from(action: OrderStatusAction) -> Self {
        match action {
            OrderStatusAction::Accept => Self::Accept,
            OrderStatusAction::Decline => Self::Decline,
            OrderStatusAction::Dispatch => Self::Dispatch,
            OrderStatusAction::ConfirmReceipt => Self::ConfirmReceipt,
            OrderStatusAction::Cancel => Self::Cancel,
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
struct OrderActionRequest {
    #[garde(skip)]
    action: OrderStatusAction,
    /// Shown on the timeline: a reason, or a tracking number.
    #[serde(default)]
    #[garde(length(chars, max = 500))]
    note: String,
}

/// A suspended or deleting user can only finish a paid order.
pub fn list_available_actions(
    order: &OrderRecord,
    role: OrderRole,
    is_active_user: bool,
    has_reviewed: bool,
    now: DateTime<Utc>,
) -> Vec<OrderAction> {
    if !is_active_user && !order.was_paid {
        return Vec::new();
    }
    let can_review = order.status == OrderStatus::Completed && is_active_user && !has_reviewed;
    ACTION_EVENTS
        .into_iter()
        .filter(|(_, event)| get_next_status(order, *event, Some(role), now).is_some())
        .map(|(action, _)| action)
        .chain(can_respond_to_dispute(order, role).then_some(OrderAction::RespondToDispute))
        .chain(can_review.then_some(OrderAction::Review))
        .collect()
}

pub fn can_respond_to_dispute(order: &OrderRecord, role: OrderRole) -> bool {
    order.status == OrderStatus::Disputed && order.awaited_user_id == Some(order.get_party_id(role))
}

/// Accepts, declines, dispatches, confirms or cancels an order. Cancelling a paid order refunds it.
#[utoipa::path(
    params(("orderId" = Uuid, Path), IdempotencyKeyHeader),
    request_body = OrderActionRequest,
    responses((status = 200, body = OrderDetail)),
)]
#[post("/orders/{orderId}/actions")]
pub async fn perform_order_action(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    path: Path<Uuid>,
    request: IdempotentJson<OrderActionRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if request.claim_key(&mut transaction, account.id, now).await?.is_first_use {
        let order = lock_order(&mut transaction, *path, now).await?;
        let role = order.get_role(account.id)?;
        if !order.was_paid {
            account.require_active_user()?;
        }
        let event = request.body.action.into();
        if event == OrderEvent::Accept {
            check_parties_visible(&mut transaction, &order, event).await?;
        }
        let transition = Transition { note: &request.body.note, ..Transition::new(event, Some(role), now) };
        apply_transition(&mut transaction, &order, transition, now).await?;
        if event == OrderEvent::Accept {
            decline_overlapping_requests(&mut transaction, &order, now).await?;
        }
    }
    transaction.commit().await?;
    Ok(Json(load_order_detail(&state, account, *path).await?))
}

/// A request that is placed during a block or a suspension escapes its cancellation, and must go no further.
pub async fn check_parties_visible(
    transaction: &mut PgConnection,
    order: &OrderRecord,
    event: OrderEvent,
) -> ApiResult<()> {
    let are_visible = sqlx::query_scalar!(
        r#"SELECT count(*) = 2 AS "are_visible!" FROM visible_users($1) WHERE id IN ($1, $2)"#,
        order.buyer_id,
        order.seller_id,
    )
    .fetch_one(transaction)
    .await?;
    if !are_visible {
        return Err(create_unavailable_error(order.id, event));
    }
    Ok(())
}

async fn decline_overlapping_requests(
    transaction: &mut PgConnection,
    accepted_order: &OrderRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let order_ids = sqlx::query_scalar!(
        "SELECT id FROM orders WHERE target_id = $1 AND status = 'requested' AND start_date <= $3 AND end_date >= $2",
        accepted_order.target_id,
        accepted_order.start_date,
        accepted_order.end_date,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for order_id in order_ids {
        let order = lock_order(transaction, order_id, now).await?;
        if order.status == OrderStatus::Requested {
            apply_transition(
                transaction,
                &order,
                Transition::new(OrderEvent::DeclineOverlap, None, now),
                now,
            )
            .await?;
        }
    }
    Ok(())
}
