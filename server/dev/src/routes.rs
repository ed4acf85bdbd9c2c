use std::sync::Arc;

use actix_web::{
    HttpResponse, get, guard, post,
    web::{self, Data, Json, Query, ServiceConfig},
};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use setfolk::{
    clock::Clock,
    error::{ApiError, ApiResult},
    mail::Email,
    state::AppState,
    timers::run_due_timers,
};

use crate::{AdjustableClock, CapturingMailer};

#[derive(Deserialize)]
struct MailQuery {
    to: String,
}

#[derive(Deserialize)]
struct AdvanceClockRequest {
    seconds: i32,
}

#[derive(Serialize)]
struct ClockReading {
    now: DateTime<Utc>,
}

#[derive(Deserialize)]
struct ModeratorRequest {
    email: String,
}

pub fn configure_routes(
    config: &mut ServiceConfig,
    clock: Arc<AdjustableClock>,
    mailer: Arc<CapturingMailer>,
) {
    config
        .app_data(Data::from(clock))
        .app_data(Data::from(mailer))
        .service(web::resource("/{path:.*}").guard(guard::Options()).to(HttpResponse::NoContent))
        .service(list_emails)
        .service(get_clock)
        .service(advance_clock)
        .service(grant_moderator);
}

#[get("/dev/mail")]
async fn list_emails(mailer: Data<CapturingMailer>, query: Query<MailQuery>) -> Json<Vec<Email>> {
    Json(mailer.list_emails(&query.to).await)
}

#[get("/dev/clock")]
async fn get_clock(clock: Data<AdjustableClock>) -> Json<ClockReading> {
    Json(ClockReading { now: clock.now() })
}

/// Moves the clock, backwards if `seconds` is negative, and applies the deadlines that are then due.
#[post("/dev/clock/advance")]
async fn advance_clock(
    state: Data<AppState>,
    clock: Data<AdjustableClock>,
    request: Json<AdvanceClockRequest>,
) -> ApiResult<Json<ClockReading>> {
    clock.advance(TimeDelta::seconds(request.seconds.into()));
    run_due_timers(&state).await?;
    Ok(Json(ClockReading { now: clock.now() }))
}

#[post("/dev/moderators")]
async fn grant_moderator(state: Data<AppState>, request: Json<ModeratorRequest>) -> ApiResult<HttpResponse> {
    if !setfolk::users::set_moderator_role(&state.pool, &request.email, true).await? {
        return Err(ApiError::not_found("profile of", &request.email));
    }
    Ok(HttpResponse::NoContent().finish())
}
