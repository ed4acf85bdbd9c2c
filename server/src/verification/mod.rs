//! Requests for the verified badge.

mod decisions;
mod errors;
mod personal_data;
mod queue;
mod requests;

pub use decisions::revoke_badge;
pub use errors::VerificationErrorCode;
pub use personal_data::{erase_user_data, export_user_data};

use chrono::TimeDelta;

use crate::{http::RouteRegistry, state::AppState};

/// Counts from the decision.
const EVIDENCE_RETENTION: TimeDelta = TimeDelta::days(30);

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(requests::get_verification)
        .service(requests::request_verification)
        .service(queue::list_verification_cases)
        .service(decisions::decide_verification_request)
        .service(decisions::revoke_verification);
}

/// Empties old evidence. The decision has already set the expiry of its photos.
pub async fn run_timers(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE verification_requests SET statement = '', evidence_keys = '{}' WHERE id IN (
             SELECT id FROM verification_requests WHERE evidence_keys <> '{}' AND decided_at <= $1
             FOR UPDATE SKIP LOCKED
         )",
        state.clock.now() - EVIDENCE_RETENTION,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
