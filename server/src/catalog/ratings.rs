use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// Returns `None` without ratings.
pub fn calculate_rating_average(rating_sum: i32, rating_count: i32) -> Option<f64> {
    (rating_count > 0).then(|| f64::from(rating_sum) / f64::from(rating_count))
}

pub async fn add_item_rating(transaction: &mut PgConnection, item_id: Uuid, stars: i32) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE catalog_items SET rating_sum = rating_sum + $2, rating_count = rating_count + 1 WHERE id = $1",
        item_id,
        stars,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn add_user_rating(transaction: &mut PgConnection, user_id: Uuid, stars: i32) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET rating_sum = rating_sum + $2, rating_count = rating_count + 1 WHERE id = $1",
        user_id,
        stars,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
