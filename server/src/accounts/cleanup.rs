use chrono::TimeDelta;

use super::tokens::REFRESH_TOKEN_LIFETIME;
use crate::state::AppState;

const SIGN_UP_RETENTION: TimeDelta = TimeDelta::days(7);

/// Deletes expired codes, abandoned sign-ups and login sessions that can no longer be refreshed.
pub async fn run_timers(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    sqlx::query!("DELETE FROM email_codes WHERE expires_at <= $1", now).execute(&state.pool).await?;
    sqlx::query!("DELETE FROM sign_ups WHERE created_at <= $1", now - SIGN_UP_RETENTION)
        .execute(&state.pool)
        .await?;
    sqlx::query!("DELETE FROM login_sessions WHERE refreshed_at <= $1", now - REFRESH_TOKEN_LIFETIME)
        .execute(&state.pool)
        .await?;
    Ok(())
}
