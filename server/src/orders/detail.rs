use actix_web::{
    get,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    actions::list_available_actions,
    deadlines::get_current_order,
    disputes::{Dispute, list_disputes},
    models::{OrderCardRecord, OrderSummary},
    record::OrderRole,
    timeline::{OrderStep, list_future_steps, list_past_steps},
};
use crate::{
    accounts::{AuthenticatedAccount, UserStatus},
    error::{ApiError, ApiResult},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderDetail {
    #[serde(flatten)]
    summary: OrderSummary,
    /// Past steps, then future ones.
    timeline: Vec<OrderStep>,
    #[schema(required)]
    dispute: Option<Dispute>,
    reviews: Vec<OrderReview>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OrderReview {
    author_role: OrderRole,
    stars: i32,
    text: String,
    created_at: DateTime<Utc>,
}

/// Returns an order of which the caller is a party, with its timeline and the actions that are possible now.
#[utoipa::path(params(("orderId" = Uuid, Path)), responses((status = 200, body = OrderDetail)))]
#[get("/orders/{orderId}")]
pub async fn get_order(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    path: Path<Uuid>,
) -> ApiResult<Json<OrderDetail>> {
    Ok(Json(load_order_detail(&state, account, *path).await?))
}

/// Takes connections from the pool, so the caller must not hold one.
pub async fn load_order_detail(
    state: &AppState,
    viewer: AuthenticatedAccount,
    order_id: Uuid,
) -> ApiResult<OrderDetail> {
    let order = get_current_order(state, order_id).await?;
    let summary = load_order_summaries(state, viewer, &[order_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("order", order_id))?;
    let mut timeline = list_past_steps(&state.pool, &[order_id]).await?;
    timeline.extend(list_future_steps(&order));
    let reviews = sqlx::query_as!(
        OrderReview,
        r#"SELECT author_role AS "author_role: OrderRole", stars, text, created_at
           FROM reviews WHERE order_id = $1 ORDER BY created_at"#,
        order_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let dispute = list_disputes(state, &[order_id]).await?.pop();
    Ok(OrderDetail { summary, timeline, dispute, reviews })
}

/// Returns the orders in the order of `order_ids`, without those of which `viewer` is not a party.
pub async fn load_order_summaries(
    state: &AppState,
    viewer: AuthenticatedAccount,
    order_ids: &[Uuid],
) -> ApiResult<Vec<OrderSummary>> {
    let rows = sqlx::query!(
        r#"SELECT card AS "card!: OrderCardRecord",
                  EXISTS (SELECT FROM reviews WHERE order_id = card.id AND author_id = $1) AS "has_reviewed!"
           FROM order_card_records card JOIN orders USING (id)
           WHERE id = ANY ($2) AND $1 IN (buyer_id, seller_id)
           ORDER BY array_position($2, id)"#,
        viewer.id,
        order_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let (now, signer) = (state.clock.now(), state.create_media_signer());
    let is_active_user = viewer.status == Some(UserStatus::Active);
    rows.into_iter()
        .map(|row| {
            let record = &row.card.record;
            let role = record.get_role(viewer.id)?;
            Ok(OrderSummary {
                role,
                actions: list_available_actions(record, role, is_active_user, row.has_reviewed, now),
                needs_action: record.awaited_user_id == Some(viewer.id),
                order: row.card.into_order(&signer),
            })
        })
        .collect()
}
