//! The parties' side of a dispute.

use actix_web::{
    post,
    web::{Data, Json, Path},
};
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    actions::{OrderAction, can_respond_to_dispute},
    detail::{OrderDetail, load_order_detail},
    errors::create_unavailable_error,
    queries::lock_order,
    state_machine::OrderEvent,
    transitions::{Transition, apply_transition},
};
use crate::{
    accounts::AuthenticatedAccount,
    error::ApiResult,
    http::{IdempotencyKeyHeader, IdempotentJson, OptionalIdempotencyKeyHeader},
    media::{Media, MediaKind, MediaRecord, attach_media},
    notifications::NotificationKind,
    state::AppState,
};

const RESOLUTION_PERIOD: TimeDelta = TimeDelta::days(5);
const MAX_STATEMENT_LENGTH: usize = 2000;
const MAX_PHOTO_COUNT: usize = 10;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "dispute_status", rename_all = "snake_case")]
pub enum DisputeStatus {
    Open,
    ResolvedBuyer,
    ResolvedSeller,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dispute {
    pub id: Uuid,
    pub order_id: Uuid,
    pub opener_id: Uuid,
    pub status: DisputeStatus,
    pub reason: String,
    pub photos: Vec<Media>,
    #[schema(required)]
    pub response: Option<String>,
    pub response_photos: Vec<Media>,
    #[schema(required)]
    pub responded_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub decision_note: Option<String>,
    #[schema(required)]
    pub resolved_at: Option<DateTime<Utc>>,
    /// When a moderator should have decided. The funds stay frozen after it.
    pub due_at: DateTime<Utc>,
    pub is_overdue: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OpenDisputeRequest {
    #[garde(length(chars, min = 1, max = MAX_STATEMENT_LENGTH))]
    reason: String,
    #[serde(default)]
    #[garde(length(max = MAX_PHOTO_COUNT))]
    photo_keys: Vec<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DisputeResponseRequest {
    #[garde(length(chars, min = 1, max = MAX_STATEMENT_LENGTH))]
    response: String,
    #[serde(default)]
    #[garde(length(max = MAX_PHOTO_COUNT))]
    photo_keys: Vec<Uuid>,
}

/// Opens the order's one dispute, which freezes its funds until a moderator decides.
#[utoipa::path(
    params(("orderId" = Uuid, Path), IdempotencyKeyHeader),
    request_body = OpenDisputeRequest,
    responses((status = 200, body = OrderDetail)),
)]
#[post("/orders/{orderId}/dispute")]
pub async fn open_dispute(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    path: Path<Uuid>,
    request: IdempotentJson<OpenDisputeRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_key(&mut transaction, account.id, now).await?;
    if claim.is_first_use {
        let order = lock_order(&mut transaction, *path, now).await?;
        let transition = Transition::new(OrderEvent::OpenDispute, Some(order.get_role(account.id)?), now);
        apply_transition(&mut transaction, &order, transition, now).await?;
        attach_media(&mut transaction, account.id, MediaKind::Image, &request.body.photo_keys).await?;
        sqlx::query!(
            "INSERT INTO disputes (id, order_id, opener_id, reason, photo_keys, created_at)
             VALUES ($1, $2, $3, $4, $5, $6)",
            claim.resource_id,
            order.id,
            account.id,
            request.body.reason,
            &request.body.photo_keys,
            now,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    Ok(Json(load_order_detail(&state, account, *path).await?))
}

/// Adds the other party's one response to an open dispute.
#[utoipa::path(
    params(("orderId" = Uuid, Path), OptionalIdempotencyKeyHeader),
    request_body = DisputeResponseRequest,
    responses((status = 200, body = OrderDetail)),
)]
#[post("/orders/{orderId}/dispute/response")]
pub async fn respond_to_dispute(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    path: Path<Uuid>,
    request: IdempotentJson<DisputeResponseRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if request.claim_optional_key(&mut transaction, account.id, now).await?.is_first_use {
        let order = lock_order(&mut transaction, *path, now).await?;
        let role = order.get_role(account.id)?;
        if !can_respond_to_dispute(&order, role) {
            return Err(create_unavailable_error(order.id, OrderAction::RespondToDispute));
        }
        attach_media(&mut transaction, account.id, MediaKind::Image, &request.body.photo_keys).await?;
        sqlx::query!(
            "WITH updated AS (UPDATE orders SET awaited_user_id = NULL WHERE id = $1)
             UPDATE disputes SET response = $2, response_photo_keys = $3, responded_at = $4 WHERE order_id = $1",
            order.id,
            request.body.response,
            &request.body.photo_keys,
            now,
        )
        .execute(&mut *transaction)
        .await?;
        let text = format!("responded to your dispute about “{}”.", order.title);
        order.notify_parties(&mut transaction, NotificationKind::Dispute, Some(role), &text, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_order_detail(&state, account, *path).await?))
}

/// Returns the disputes of those orders that have one, in the order of `order_ids`.
pub async fn list_disputes(state: &AppState, order_ids: &[Uuid]) -> ApiResult<Vec<Dispute>> {
    let rows = sqlx::query!(
        r#"SELECT id, order_id, opener_id, status AS "status: DisputeStatus", reason, response, responded_at,
                  decision_note, resolved_at, created_at,
                  (SELECT records FROM media_list(photo_keys)) AS "photos!: Vec<MediaRecord>",
                  (SELECT records FROM media_list(response_photo_keys)) AS "response_photos!: Vec<MediaRecord>"
           FROM disputes WHERE order_id = ANY ($1) ORDER BY array_position($1, order_id)"#,
        order_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let (now, signer) = (state.clock.now(), state.create_media_signer());
    let disputes = rows.into_iter().map(|row| Dispute {
        id: row.id,
        order_id: row.order_id,
        opener_id: row.opener_id,
        status: row.status,
        reason: row.reason,
        photos: signer.sign_media_list(row.photos),
        response: row.response,
        response_photos: signer.sign_media_list(row.response_photos),
        responded_at: row.responded_at,
        decision_note: row.decision_note,
        resolved_at: row.resolved_at,
        due_at: row.created_at + RESOLUTION_PERIOD,
        is_overdue: row.status == DisputeStatus::Open && row.created_at + RESOLUTION_PERIOD < now,
        created_at: row.created_at,
    });
    Ok(disputes.collect())
}
