use actix_web::{
    post,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ReviewErrorCode;
use crate::{
    accounts::AuthenticatedAccount,
    catalog::{add_item_rating, add_user_rating},
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader},
    notifications::NotificationKind,
    orders::{
        OrderAction, OrderDetail, OrderRole, OrderStatus, create_unavailable_error, get_current_order,
        load_order_detail,
    },
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
struct ReviewRequest {
    #[garde(range(min = 1, max = 5))]
    stars: i32,
    #[serde(default)]
    #[garde(length(chars, max = 1000))]
    text: String,
}

/// Reviews a completed order, once per party. The buyer's review counts for the item and the seller, and the
/// seller's for the buyer.
#[utoipa::path(
    params(("orderId" = Uuid, Path), OptionalIdempotencyKeyHeader),
    request_body = ReviewRequest,
    responses((status = 200, body = OrderDetail)),
)]
#[post("/orders/{orderId}/review")]
pub async fn create_review(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    path: Path<Uuid>,
    request: IdempotentJson<ReviewRequest>,
) -> ApiResult<Json<OrderDetail>> {
    let author = account.require_active_user()?;
    let order = get_current_order(&state, *path).await?;
    let role = order.get_role(author.id)?;
    let (stars, now) = (request.body.stars, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, author.id, now).await?;
    if claim.is_first_use {
        if order.status != OrderStatus::Completed {
            return Err(create_unavailable_error(order.id, OrderAction::Review));
        }
        let subject_id = order.get_party_id(role.get_counterpart());
        let item_id = (role == OrderRole::Buyer).then_some(order.target_id);
        sqlx::query!(
            "INSERT INTO reviews (id, order_id, author_id, author_role, subject_id, item_id, stars, text, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
            claim.resource_id,
            order.id,
            author.id,
            role as OrderRole,
            subject_id,
            item_id,
            stars,
            request.body.text,
            now,
        )
        .execute(&mut *transaction)
        .await
        .map_constraint("reviews_one_per_party", || {
            let message = format!("user {} has already reviewed order {}", author.id, order.id);
            ApiError::conflict(ReviewErrorCode::AlreadyReviewed, message)
        })?;
        // The user before the item, which is the order in which a suspension locks them.
        add_user_rating(&mut transaction, subject_id, stars).await?;
        if let Some(item_id) = item_id {
            add_item_rating(&mut transaction, item_id, stars).await?;
        }
        let text = format!("left you a {stars}-star review for “{}”.", order.title);
        order.notify_parties(&mut transaction, NotificationKind::Review, Some(role), &text, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_order_detail(&state, account, order.id).await?))
}
