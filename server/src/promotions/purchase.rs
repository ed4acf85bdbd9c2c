use actix_web::{
    get, post,
    web::{Data, Json, Path},
};
use chrono::TimeDelta;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    PromotionErrorCode, end_due_promotions,
    models::{LEDGER_TITLE, Promotion},
    queries::load_promotion,
};
use crate::{
    accounts::AuthenticatedUser,
    catalog::MAX_AMOUNT_MINOR,
    error::{ApiError, ApiResult, ConstraintResultExt},
    gazetteer::get_city,
    http::{IdempotencyKeyHeader, IdempotentJson, ValidQuery},
    state::AppState,
    users::UserRole,
    wallet::{PromotionBudget, fund_promotion},
};

#[derive(Deserialize, Validate, ToSchema, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct PromotionTerms {
    #[garde(range(min = 1, max = MAX_AMOUNT_MINOR))]
    budget_minor: i64,
    #[garde(range(min = 1, max = 30))]
    days: i32,
    /// Empty for every role.
    #[serde(default)]
    #[param(inline, required = false)]
    #[garde(length(max = 6))]
    roles: Vec<UserRole>,
    city_id: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PromotionEstimate {
    /// The targeted users whose feed does not hold the post anyway.
    audience_count: i64,
    max_viewer_count: i64,
    max_impression_count: i64,
    max_spend_minor: i64,
    impression_price_minor: i64,
    /// The post cannot be promoted again until this promotion ends.
    #[schema(required)]
    active_promotion_id: Option<Uuid>,
}

/// Counts the audience of the caller's post, and what the terms can deliver to it at most.
#[utoipa::path(params(PromotionTerms), responses((status = 200, body = PromotionEstimate)))]
#[get("/posts/{postId}/promotion-estimate")]
pub async fn estimate_promotion(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
    ValidQuery(terms): ValidQuery<PromotionTerms>,
) -> ApiResult<Json<PromotionEstimate>> {
    end_due_promotions(&state, Some(user.id)).await?;
    lock_promotable_post(&state.pool, user.id, *post_id).await?;
    let row = sqlx::query!(
        r#"SELECT (SELECT coalesce(sum(user_count), 0) FROM audience_counts WHERE is_targeted(role, city_id, $2, $3))
                      - (SELECT count(*) FROM (SELECT DISTINCT id FROM excluded_viewers(post)) excluded
                         WHERE (SELECT is_targeted(role, city_id, $2, $3) FROM users
                                WHERE id = excluded.id AND status = 'active'))
                      AS "audience_count!",
                  (SELECT id FROM promotions WHERE post_id = $1 AND status = 'active') AS active_promotion_id
           FROM promotable_posts post WHERE post.id = $1"#,
        *post_id,
        &terms.roles as &[UserRole],
        terms.city_id,
    )
    .fetch_one(&state.pool)
    .await?;
    let impression_price_minor = state.config.impression_price_minor;
    let max_impression_count =
        (terms.budget_minor / impression_price_minor).min(row.audience_count * i64::from(terms.days));
    Ok(Json(PromotionEstimate {
        audience_count: row.audience_count,
        max_viewer_count: max_impression_count.min(row.audience_count),
        max_impression_count,
        max_spend_minor: max_impression_count * impression_price_minor,
        impression_price_minor,
        active_promotion_id: row.active_promotion_id,
    }))
}

/// Pays the budget from the wallet and starts promoting the caller's post.
#[utoipa::path(
    params(IdempotencyKeyHeader),
    request_body = PromotionTerms,
    responses((status = 200, body = Promotion)),
)]
#[post("/posts/{postId}/promotions")]
pub async fn create_promotion(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
    request: IdempotentJson<PromotionTerms>,
) -> ApiResult<Json<Promotion>> {
    check_terms(&state, &request.body).await?;
    end_due_promotions(&state, Some(user.id)).await?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_key(&mut transaction, user.id, now).await?;
    if claim.is_first_use {
        let terms = &request.body;
        let budget = PromotionBudget {
            promotion_id: claim.resource_id,
            title: LEDGER_TITLE,
            currency: state.config.currency.code(),
            user_id: user.id,
            budget_minor: terms.budget_minor,
        };
        lock_promotable_post(&mut *transaction, user.id, *post_id).await?;
        sqlx::query!(
            "INSERT INTO promotions (id, user_id, post_id, budget_minor, impression_price_minor, currency, days,
                                     roles, city_id, daily_impression_counts, starts_at, ends_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, array_fill(0::bigint, ARRAY[$7::integer]), $10, $11)",
            budget.promotion_id,
            user.id,
            *post_id,
            budget.budget_minor,
            state.config.impression_price_minor,
            budget.currency,
            terms.days,
            &terms.roles as &[UserRole],
            terms.city_id,
            now,
            now + TimeDelta::days(terms.days.into()),
        )
        .execute(&mut *transaction)
        .await
        .map_constraint("promotions_one_active_per_post", || {
            let message = format!("post {post_id} has an active promotion");
            ApiError::conflict(PromotionErrorCode::PostAlreadyPromoted, message)
        })?;
        fund_promotion(&mut transaction, &budget, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_promotion(&state, user.id, claim.resource_id).await?))
}

async fn check_terms(state: &AppState, terms: &PromotionTerms) -> ApiResult<()> {
    let min_budget_minor = state.config.impression_price_minor * i64::from(terms.days);
    if terms.budget_minor < min_budget_minor {
        let reason = format!("must be at least {min_budget_minor}, the price of one impression a day");
        return Err(ApiError::invalid_field("budgetMinor", reason));
    }
    if let Some(city_id) = terms.city_id {
        get_city(&state.pool, city_id).await?;
    }
    Ok(())
}

/// Inside a transaction, the lock delays the post's deletion until the commit.
async fn lock_promotable_post(executor: impl PgExecutor<'_>, user_id: Uuid, post_id: Uuid) -> ApiResult<()> {
    let is_promotable = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM promotable_posts WHERE id = $1) AS "is_promotable!"
           FROM posts WHERE id = $1 AND author_id = $2 FOR KEY SHARE"#,
        post_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("own post", post_id))?;
    if !is_promotable {
        let message = format!("post {post_id} is a story, is not published or is in a private group");
        return Err(ApiError::unprocessable(PromotionErrorCode::PostNotPromotable, message));
    }
    Ok(())
}
