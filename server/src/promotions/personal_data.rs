use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'promotions', ARRAY(
                   SELECT json_build_object(
                       'id', id, 'postId', post_id, 'budgetMinor', budget_minor, 'currency', currency,
                       'impressionPriceMinor', impression_price_minor, 'days', days, 'roles', roles,
                       'cityId', city_id, 'status', status, 'endReason', end_reason,
                       'impressionCount', impression_count, 'startsAt', starts_at, 'endsAt', ends_at
                   )
                   FROM promotions WHERE user_id = $1 ORDER BY starts_at
               ),
               'promotionsSeen', ARRAY(
                   SELECT json_build_object('promotionId', promotion_id, 'impressionCount', impression_count)
                   FROM promotion_viewers WHERE viewer_id = $1 ORDER BY promotion_id
               )
           ) AS "data!""#,
        user_id,
    );
    Ok(query.fetch_one(connection).await?)
}

/// The user's own promotions stay, because the ledger refers to them. Call `end_due_promotions` before reading
/// the balance, so that it includes their refunds.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM promotion_viewers WHERE viewer_id = $1", user_id).execute(transaction).await?;
    Ok(())
}
