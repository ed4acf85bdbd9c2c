//! A deadline is an indexed column, and a timer applies whatever is due at `clock.now()`. Timers therefore
//! catch up after downtime and follow a test's clock. Every replica runs them, so they lock the rows they take.

use crate::{http, jobs, state::AppState};

/// Runs every timer, including those after one that fails, and returns the first error.
pub async fn run_due_timers(state: &AppState) -> anyhow::Result<()> {
    let results = [
        ("orders", crate::orders::run_timers(state).await),
        ("wallet", crate::wallet::run_timers(state).await),
        ("promotions", crate::promotions::run_timers(state).await),
        ("casting", crate::casting::run_timers(state).await),
        // After the features that earn credits.
        ("projects", crate::projects::run_timers(state).await),
        ("posts", crate::posts::run_timers(state).await),
        ("verification", crate::verification::run_timers(state).await),
        ("personal_data", crate::personal_data::run_timers(state).await),
        ("notifications", crate::notifications::run_timers(state).await),
        ("accounts", crate::accounts::run_timers(state).await),
        // After the features that release media.
        ("media", crate::media::run_timers(state).await),
        ("idempotency", http::delete_expired_idempotency_keys(state).await),
        ("rate_limit", http::delete_expired_rate_limit_windows(state).await),
        ("jobs", jobs::delete_finished_jobs(state).await),
    ];
    for (timer, result) in &results {
        state.metrics.record_timer_run(timer, result);
        if let Err(error) = result {
            tracing::error!(timer, error = format!("{error:#}"), "timer failed");
        }
    }
    results.into_iter().try_for_each(|(_, result)| result)
}
