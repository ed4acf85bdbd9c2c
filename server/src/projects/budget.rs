//! A project's orders, their sums and their payment.

use actix_web::{
    HttpResponse, post, put,
    web::{Data, Path},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ProjectErrorCode, queries::lock_own_project};
use crate::{
    accounts::{AuthenticatedAccount, AuthenticatedUser},
    catalog::MAX_AMOUNT_MINOR,
    error::{ApiError, ApiResult},
    http::{IdempotencyKeyHeader, IdempotentJson, ValidJson},
    orders::{OrderStatus, OrderSummary, get_current_order, load_order_summaries, pay_accepted_orders},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectOrder {
    order: OrderSummary,
    /// The location name of the scenes that the order books.
    #[schema(required)]
    location_name: Option<String>,
}

/// Order totals, fees included. Declined, cancelled and refunded orders count nowhere.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectBudget {
    #[schema(required)]
    target_minor: Option<i64>,
    requested_minor: i64,
    to_pay_minor: i64,
    paid_minor: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BudgetTargetRequest {
    #[garde(range(min = 1, max = MAX_AMOUNT_MINOR))]
    #[schema(required)]
    target_minor: Option<i64>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct ProjectPaymentRequest {
    /// The `toPayMinor` that the user saw.
    total_minor: i64,
}

/// Sets or clears the amount that the owner plans to spend.
#[utoipa::path(request_body = BudgetTargetRequest, responses((status = 204)))]
#[put("/projects/{projectId}/budget-target")]
pub async fn set_budget_target(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
    ValidJson(request): ValidJson<BudgetTargetRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let project = lock_own_project(&mut transaction, user.id, *project_id).await?;
    sqlx::query!(
        "UPDATE projects SET budget_target_minor = $2 WHERE id = $1",
        project.id,
        request.target_minor
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Pays all of the project's accepted orders from the wallet, or none. Fails with `insufficient_balance`,
/// `price_changed` or `no_accepted_orders`.
#[utoipa::path(params(IdempotencyKeyHeader), request_body = ProjectPaymentRequest, responses((status = 204)))]
#[post("/projects/{projectId}/payment")]
pub async fn pay_project_orders(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
    request: IdempotentJson<ProjectPaymentRequest>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if request.claim_key(&mut transaction, user.id, now).await?.is_first_use {
        let project = lock_own_project(&mut transaction, user.id, *project_id).await?;
        let order_ids = sqlx::query_scalar!(
            "SELECT id FROM project_orders JOIN orders ON id = order_id WHERE project_id = $1 AND status = 'accepted'",
            project.id,
        )
        .fetch_all(&mut *transaction)
        .await?;
        if order_ids.is_empty() {
            let message = format!("project {} has no accepted order", project.id);
            return Err(ApiError::conflict(ProjectErrorCode::NoAcceptedOrders, message));
        }
        pay_accepted_orders(&mut transaction, user, &order_ids, request.body.total_minor, now).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the orders newest first, with their overdue deadlines applied.
pub async fn load_project_orders(
    state: &AppState,
    owner: AuthenticatedAccount,
    project_id: Uuid,
) -> ApiResult<Vec<ProjectOrder>> {
    let links = sqlx::query!(
        r#"SELECT order_id, location_name, deadline_at <= $3 IS TRUE AS "is_due!"
           FROM project_orders JOIN visible_orders($1) ON id = order_id
           WHERE project_id = $2 ORDER BY created_at DESC, id DESC"#,
        owner.id,
        project_id,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    for link in links.iter().filter(|link| link.is_due) {
        get_current_order(state, link.order_id).await?;
    }
    let order_ids: Vec<Uuid> = links.iter().map(|link| link.order_id).collect();
    // The owner is the buyer of every linked order, so each link has a summary.
    let orders = load_order_summaries(state, owner, &order_ids).await?.into_iter().zip(links);
    Ok(orders.map(|(order, link)| ProjectOrder { order, location_name: link.location_name }).collect())
}

pub fn calculate_budget(target_minor: Option<i64>, orders: &[ProjectOrder]) -> ProjectBudget {
    let mut budget = ProjectBudget { target_minor, ..ProjectBudget::default() };
    for order in orders.iter().map(|project_order| &project_order.order.order) {
        let total_minor = order.quote.total_minor;
        match order.status {
            OrderStatus::Requested => budget.requested_minor += total_minor,
            OrderStatus::Accepted => budget.to_pay_minor += total_minor,
            OrderStatus::Paid | OrderStatus::InProgress | OrderStatus::Completed | OrderStatus::Disputed => {
                budget.paid_minor += total_minor;
            }
            OrderStatus::Refunded | OrderStatus::Cancelled | OrderStatus::Declined => {}
        }
    }
    budget
}
