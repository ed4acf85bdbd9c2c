use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    deadlines::apply_deadlines,
    detail::load_order_summaries,
    models::OrderSummary,
    record::{OrderRole, OrderStatus},
};
use crate::{
    accounts::AuthenticatedAccount,
    catalog::{CatalogItemType, DateRange},
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
};

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct OrderFilters {
    /// The caller's side. The default is both.
    #[param(inline)]
    role: Option<OrderRole>,
    /// True keeps the orders that wait for the caller.
    needs_action: Option<bool>,
    #[serde(default)]
    #[param(inline, required = false)]
    status: Vec<OrderStatus>,
    #[param(inline)]
    target_type: Option<CatalogItemType>,
    target_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct OrderCalendarQuery {
    start_date: NaiveDate,
    end_date: NaiveDate,
    #[param(inline)]
    target_type: Option<CatalogItemType>,
    target_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OrderCounts {
    /// The orders that wait for the caller.
    needs_action_count: i64,
    /// Those of them that are requests to book the caller's locations.
    booking_request_count: i64,
}

/// Lists the caller's orders, newest first.
#[utoipa::path(params(OrderFilters, PageQuery), responses((status = 200, body = Page<OrderSummary>)))]
#[get("/orders")]
pub async fn list_orders(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    ValidQuery(filters): ValidQuery<OrderFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<OrderSummary>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    apply_deadlines(&state, Some(account.id)).await?;
    // Each side has an index of its own.
    let positions = sqlx::query_as!(
        TimeCursor,
        r#"WITH matching AS NOT MATERIALIZED (
               SELECT id, created_at, buyer_id, seller_id FROM visible_orders($1)
               WHERE (NOT $3 OR awaited_user_id = $1)
                 AND (cardinality($4::order_status[]) = 0 OR status = ANY ($4))
                 AND ($5::catalog_item_type IS NULL OR target_type = $5) AND ($6::uuid IS NULL OR target_id = $6)
                 AND (created_at, id) < ($7, $8)
           )
           SELECT created_at AS "time!", id AS "id!" FROM (
               (SELECT * FROM matching WHERE buyer_id = $1 AND $2::order_role IS DISTINCT FROM 'seller'
                ORDER BY created_at DESC, id DESC LIMIT $9)
               UNION ALL
               (SELECT * FROM matching WHERE seller_id = $1 AND $2 IS DISTINCT FROM 'buyer'
                ORDER BY created_at DESC, id DESC LIMIT $9)
           ) sides ORDER BY created_at DESC, id DESC LIMIT $9"#,
        account.id,
        filters.role as Option<OrderRole>,
        filters.needs_action.unwrap_or(false),
        filters.status as Vec<OrderStatus>,
        filters.target_type as Option<CatalogItemType>,
        filters.target_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_order_page(&state, account, &page, positions).await?))
}

/// Counts the orders that wait for the caller, for badges.
#[utoipa::path(responses((status = 200, body = OrderCounts)))]
#[get("/orders/counts")]
pub async fn get_order_counts(
    state: Data<AppState>,
    account: AuthenticatedAccount,
) -> ApiResult<Json<OrderCounts>> {
    apply_deadlines(&state, Some(account.id)).await?;
    let counts = sqlx::query_as!(
        OrderCounts,
        r#"SELECT count(*) AS "needs_action_count!",
                  count(*) FILTER (WHERE status = 'requested' AND kind = 'booking') AS "booking_request_count!"
           FROM visible_orders($1) WHERE awaited_user_id = $1"#,
        account.id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(counts))
}

/// Lists the orders that reserve the caller's items on any day of a range, earliest first.
#[utoipa::path(params(OrderCalendarQuery, PageQuery), responses((status = 200, body = Page<OrderSummary>)))]
#[get("/orders/calendar")]
pub async fn list_order_calendar(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    ValidQuery(query): ValidQuery<OrderCalendarQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<OrderSummary>>> {
    DateRange::from_request(Some(query.start_date), Some(query.end_date))?;
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    apply_deadlines(&state, Some(account.id)).await?;
    let positions = sqlx::query_as!(
        TimeCursor,
        r#"SELECT starts_at AS "time!", id AS "id!" FROM visible_orders($1)
           WHERE seller_id = $1 AND status IN ('accepted', 'paid', 'in_progress', 'completed', 'disputed')
             AND start_date <= $3 AND end_date >= $2
             AND ($4::catalog_item_type IS NULL OR target_type = $4) AND ($5::uuid IS NULL OR target_id = $5)
             AND starts_at IS NOT NULL AND (starts_at, id) > ($6, $7)
           ORDER BY starts_at, id LIMIT $8"#,
        account.id,
        query.start_date,
        query.end_date,
        query.target_type as Option<CatalogItemType>,
        query.target_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_order_page(&state, account, &page, positions).await?))
}

async fn load_order_page(
    state: &AppState,
    viewer: AuthenticatedAccount,
    page: &PageQuery,
    positions: Vec<TimeCursor>,
) -> ApiResult<Page<OrderSummary>> {
    let id_page = page.build_page(positions, |position| *position, |position| position.id);
    let items = load_order_summaries(state, viewer, &id_page.items).await?;
    Ok(Page { items, next_cursor: id_page.next_cursor })
}
