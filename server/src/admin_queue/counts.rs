use actix_web::{
    get,
    web::{Data, Json},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{accounts::Moderator, error::ApiResult, state::AppState};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct QueueCounts {
    reports: i64,
    verifications: i64,
    listings: i64,
    locations: i64,
    disputes: i64,
    transfers: i64,
}

/// Counts the cases of each tab that the caller can decide.
#[utoipa::path(responses((status = 200, body = QueueCounts)))]
#[get("/admin/queue-counts")]
pub async fn get_queue_counts(state: Data<AppState>, moderator: Moderator) -> ApiResult<Json<QueueCounts>> {
    let query = sqlx::query_as!(
        QueueCounts,
        r#"SELECT (SELECT count(*) FROM open_report_cases($1)) AS "reports!",
                  (SELECT count(*) FROM pending_verification_requests($1)) AS "verifications!",
                  (SELECT count(*) FROM pending_catalog_items($1) WHERE item_type = 'listing') AS "listings!",
                  (SELECT count(*) FROM pending_catalog_items($1) WHERE item_type = 'location') AS "locations!",
                  (SELECT count(*) FROM disputes JOIN orders ON orders.id = order_id
                   WHERE disputes.status = 'open' AND $1 NOT IN (buyer_id, seller_id)) AS "disputes!",
                  (SELECT count(*) FROM bank_transfers WHERE status = 'pending' AND user_id <> $1) AS "transfers!""#,
        moderator.id,
    );
    Ok(Json(query.fetch_one(&state.pool).await?))
}
