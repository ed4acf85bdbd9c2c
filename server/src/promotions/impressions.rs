use uuid::Uuid;

use crate::{error::ApiResult, state::AppState};

/// Charges one impression, unless the promotion may not deliver one to the viewer now.
pub async fn count_promotion_impression(
    state: &AppState,
    viewer_id: Uuid,
    promotion_id: Uuid,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    // A separate statement, so that the next one reads what the lock's previous holder committed.
    sqlx::query!("SELECT id FROM promotions WHERE id = $1 FOR NO KEY UPDATE", promotion_id)
        .fetch_optional(&mut *transaction)
        .await?;
    sqlx::query!(
        "WITH viewer AS (
             INSERT INTO promotion_viewers (promotion_id, viewer_id, last_day_number)
             SELECT id, $2, day_number FROM deliverable_promotions($2, $3) WHERE id = $1
             ON CONFLICT (promotion_id, viewer_id) DO UPDATE
             SET last_day_number = excluded.last_day_number, impression_count = promotion_viewers.impression_count + 1
             RETURNING last_day_number AS day_number, impression_count = 1 AS is_new
         )
         UPDATE promotions
         SET impression_count = impression_count + 1, viewer_count = viewer_count + is_new::integer,
             daily_impression_counts[day_number] = daily_impression_counts[day_number] + 1
         FROM viewer WHERE id = $1",
        promotion_id,
        viewer_id,
        state.clock.now(),
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}
