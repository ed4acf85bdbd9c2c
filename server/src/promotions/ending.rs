use actix_web::{
    post,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use super::{
    models::{LEDGER_TITLE, Promotion, PromotionEndReason},
    queries::load_promotion,
};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    notifications::{NewNotification, NotificationKind, notify_users},
    state::AppState,
    subject::SubjectType,
    wallet::{PromotionBudget, settle_promotion},
};

/// Ends the caller's promotion and refunds its unspent budget. A repeat changes nothing.
#[utoipa::path(responses((status = 200, body = Promotion)))]
#[post("/promotions/{promotionId}/stop")]
pub async fn stop_promotion(
    state: Data<AppState>,
    user: AuthenticatedUser,
    promotion_id: Path<Uuid>,
) -> ApiResult<Json<Promotion>> {
    end_due_promotions(&state, Some(user.id)).await?;
    end_promotion(&state, *promotion_id, user.id, PromotionEndReason::Stopped).await?;
    Ok(Json(load_promotion(&state, user.id, *promotion_id).await?))
}

pub async fn run_timers(state: &AppState) -> anyhow::Result<()> {
    Ok(end_due_promotions(state, None).await?)
}

/// Ends the due promotions of `user_id`, or of everyone. One that fails does not hold back the rest.
pub async fn end_due_promotions(state: &AppState, user_id: Option<Uuid>) -> ApiResult<()> {
    let promotions = sqlx::query!(
        r#"SELECT id AS "id!", user_id AS "user_id!", reason AS "reason!: PromotionEndReason"
           FROM due_promotions($1) WHERE $2::uuid IS NULL OR user_id = $2"#,
        state.clock.now(),
        user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let mut results = Vec::new();
    for promotion in promotions {
        results.push(end_promotion(state, promotion.id, promotion.user_id, promotion.reason).await);
    }
    results.into_iter().collect()
}

/// Does nothing unless the promotion is an active one of `user_id`.
async fn end_promotion(
    state: &AppState,
    promotion_id: Uuid,
    user_id: Uuid,
    reason: PromotionEndReason,
) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let promotion = sqlx::query!(
        r#"UPDATE promotions
           SET status = CASE impression_count WHEN 0 THEN 'refunded' ELSE 'ended' END::promotion_status,
               end_reason = $3, ends_at = least(ends_at, $4)
           WHERE id = $1 AND user_id = $2 AND status = 'active'
           RETURNING budget_minor, currency, impression_count * impression_price_minor AS "spent_minor!""#,
        promotion_id,
        user_id,
        reason as PromotionEndReason,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(promotion) = promotion else { return Ok(()) };

    sqlx::query!("DELETE FROM promotion_viewers WHERE promotion_id = $1", promotion_id)
        .execute(&mut *transaction)
        .await?;
    if let Some(text) = describe_ending(reason, promotion.spent_minor < promotion.budget_minor) {
        let notification = NewNotification {
            kind: NotificationKind::Promotion,
            actor_id: None,
            subject_type: SubjectType::Promotion,
            subject_id: promotion_id,
            text,
        };
        notify_users(&mut transaction, &[user_id], notification, now).await?;
    }
    let budget = PromotionBudget {
        promotion_id,
        title: LEDGER_TITLE,
        currency: &promotion.currency,
        user_id,
        budget_minor: promotion.budget_minor,
    };
    settle_promotion(&mut transaction, &budget, promotion.spent_minor, now).await?;
    Ok(transaction.commit().await?)
}

fn describe_ending(reason: PromotionEndReason, has_refund: bool) -> Option<&'static str> {
    match reason {
        PromotionEndReason::Stopped => None,
        PromotionEndReason::Completed if has_refund => {
            Some("Your promotion has finished. The unspent budget is back in your wallet.")
        }
        PromotionEndReason::Completed => Some("Your promotion has finished. See how it did."),
        PromotionEndReason::PostUnavailable => Some(
            "Your promotion ended because its post can't be shown any more. The unspent budget is back in your wallet.",
        ),
    }
}
