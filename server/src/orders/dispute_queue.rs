//! The moderators' side of a dispute.

use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    disputes::{Dispute, DisputeStatus, list_disputes},
    models::{Order, OrderCardRecord},
    queries::lock_order,
    record::{OrderRole, OrderStatus},
    state_machine::OrderEvent,
    timeline::{OrderStep, list_past_steps},
    transitions::{Transition, apply_transition},
};
use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    http::{IdempotencyKeyHeader, IdempotentJson, Page, PageQuery, TimeCursor},
    moderation::{ModerationAction, NewDecision, create_already_decided_error, record_decision},
    state::AppState,
    subject::SubjectType,
};

#[derive(Serialize, ToSchema)]
struct DisputeCase {
    #[serde(flatten)]
    dispute: Dispute,
    order: Order,
    timeline: Vec<OrderStep>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DisputeDecisionRequest {
    /// The buyer is refunded in full, or the seller is paid.
    #[garde(skip)]
    in_favor_of: OrderRole,
    /// Shown to both parties.
    #[garde(length(chars, min = 1, max = 1000))]
    note: String,
}

/// Lists open disputes without the moderator's own. The oldest come first, so the overdue ones lead.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<DisputeCase>)))]
#[get("/admin/disputes")]
pub async fn list_open_disputes(
    state: Data<AppState>,
    moderator: Moderator,
    page: PageQuery,
) -> ApiResult<Json<Page<DisputeCase>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let rows = sqlx::query!(
        r#"SELECT disputes.id, disputes.created_at,
                  (SELECT card FROM order_card_records card WHERE card.id = order_id) AS "card!: OrderCardRecord"
           FROM disputes JOIN orders ON orders.id = order_id
           WHERE disputes.status = 'open' AND $1 NOT IN (buyer_id, seller_id)
             AND (disputes.created_at, disputes.id) > ($2, $3)
           ORDER BY disputes.created_at, disputes.id LIMIT $4"#,
        moderator.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let cards = page.build_page(rows, |row| TimeCursor { time: row.created_at, id: row.id }, |row| row.card);
    let order_ids: Vec<Uuid> = cards.items.iter().map(|card| card.id).collect();
    let disputes = list_disputes(&state, &order_ids).await?;
    let steps = list_past_steps(&state.pool, &order_ids).await?;
    let signer = state.create_media_signer();
    let cases = cards.items.into_iter().zip(disputes).map(|(card, dispute)| DisputeCase {
        dispute,
        timeline: steps.iter().filter(|step| step.order_id == card.id).cloned().collect(),
        order: card.into_order(&signer),
    });
    Ok(Json(Page { items: cases.collect(), next_cursor: cards.next_cursor }))
}

/// Decides a dispute, which refunds or completes its order.
#[utoipa::path(
    params(("disputeId" = Uuid, Path), IdempotencyKeyHeader),
    request_body = DisputeDecisionRequest,
    responses((status = 204)),
)]
#[post("/admin/disputes/{disputeId}/decision")]
pub async fn decide_dispute(
    state: Data<AppState>,
    moderator: Moderator,
    path: Path<Uuid>,
    request: IdempotentJson<DisputeDecisionRequest>,
) -> ApiResult<HttpResponse> {
    let (dispute_id, note, now) = (*path, &request.body.note, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    if !request.claim_key(&mut transaction, moderator.id, now).await?.is_first_use {
        return Ok(HttpResponse::NoContent().finish());
    }
    let order_id = sqlx::query_scalar!("SELECT order_id FROM disputes WHERE id = $1", dispute_id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("dispute", dispute_id))?;
    let order = lock_order(&mut transaction, order_id, now).await?;
    if order.status != OrderStatus::Disputed {
        return Err(create_already_decided_error(dispute_id));
    }
    let winner = request.body.in_favor_of;
    let (action, event, status) = match winner {
        OrderRole::Buyer => {
            (ModerationAction::ResolveForBuyer, OrderEvent::ResolveForBuyer, DisputeStatus::ResolvedBuyer)
        }
        OrderRole::Seller => {
            (ModerationAction::ResolveForSeller, OrderEvent::ResolveForSeller, DisputeStatus::ResolvedSeller)
        }
    };
    let decision = NewDecision {
        action,
        subject_type: SubjectType::Dispute,
        subject_id: dispute_id,
        affected_user_ids: &[winner.get_counterpart(), winner].map(|role| order.get_party_id(role)),
        note,
    };
    record_decision(&mut transaction, moderator, decision, now).await?;
    sqlx::query!(
        "UPDATE disputes SET status = $2, decision_note = $3, resolved_at = $4 WHERE id = $1",
        dispute_id,
        status as DisputeStatus,
        note,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    apply_transition(&mut transaction, &order, Transition::new(event, None, now), now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
