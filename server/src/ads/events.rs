use uuid::Uuid;

use crate::{error::ApiResult, state::AppState};

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "ad_event", rename_all = "snake_case")]
pub enum AdEvent {
    Impression,
    Tap,
}

/// Counts each kind of event once per viewer and UTC date.
pub async fn count_ad_event(state: &AppState, viewer_id: Uuid, ad_id: Uuid, event: AdEvent) -> ApiResult<()> {
    sqlx::query!(
        "WITH counted AS (
             INSERT INTO ad_viewers (viewer_id, ad_id, event, last_date)
             SELECT $1, id, $3, $4 FROM ads WHERE id = $2
             ON CONFLICT (viewer_id, ad_id, event) DO UPDATE SET last_date = $4 WHERE ad_viewers.last_date < $4
             RETURNING event
         )
         UPDATE ads SET impression_count = impression_count + (event = 'impression')::integer,
                        tap_count = tap_count + (event = 'tap')::integer
         FROM counted WHERE id = $2",
        viewer_id,
        ad_id,
        event as AdEvent,
        state.clock.now().date_naive(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
