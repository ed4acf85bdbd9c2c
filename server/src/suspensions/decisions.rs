use actix_web::{
    HttpResponse, post,
    web::{Data, Path},
};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    accounts::{Moderator, UserStatus},
    error::{ApiError, ApiResult},
    http::ValidJson,
    moderation::{
        ModerationAction, NewDecision, RequiredNote, create_already_decided_error, notify_of_decision,
        record_decision,
    },
    orders::cancel_unpaid_orders_of_user,
    state::AppState,
};

/// Hides an active user and their content, cancels their unpaid orders and closes their sockets.
#[utoipa::path(request_body = RequiredNote, responses((status = 204)))]
#[post("/admin/users/{userId}/suspend")]
pub async fn suspend_user(
    state: Data<AppState>,
    moderator: Moderator,
    user_id: Path<Uuid>,
    ValidJson(request): ValidJson<RequiredNote>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    apply_suspension(&mut transaction, moderator, *user_id, &request.note, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Ends a suspension. Content that a moderator removed stays removed.
#[utoipa::path(request_body = RequiredNote, responses((status = 204)))]
#[post("/admin/users/{userId}/restore")]
pub async fn restore_user(
    state: Data<AppState>,
    moderator: Moderator,
    path: Path<Uuid>,
    ValidJson(request): ValidJson<RequiredNote>,
) -> ApiResult<HttpResponse> {
    let (user_id, now) = (*path, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    change_status(&mut transaction, user_id, UserStatus::Suspended, UserStatus::Active).await?;
    sqlx::query!("DELETE FROM suspensions WHERE user_id = $1", user_id).execute(&mut *transaction).await?;
    let decision = NewDecision::for_user(ModerationAction::Restore, &user_id, &request.note);
    record_decision(&mut transaction, moderator, decision, now).await?;
    let text = format!("Your account is restored: {}", request.note);
    notify_of_decision(&mut transaction, user_id, &text, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Fails with 409 when the user is not active. Triggers on `users.status` close sockets and correct counts.
pub async fn apply_suspension(
    transaction: &mut PgConnection,
    moderator: Moderator,
    user_id: Uuid,
    note: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    change_status(transaction, user_id, UserStatus::Active, UserStatus::Suspended).await?;
    sqlx::query!(
        "INSERT INTO suspensions (user_id, note, created_at) VALUES ($1, $2, $3)",
        user_id,
        note,
        now
    )
    .execute(&mut *transaction)
    .await?;
    let decision = NewDecision::for_user(ModerationAction::Suspend, &user_id, note);
    record_decision(transaction, moderator, decision, now).await?;
    cancel_unpaid_orders_of_user(transaction, user_id, now).await?;
    let text = format!("Your account is suspended: {note}");
    notify_of_decision(transaction, user_id, &text, now).await
}

async fn change_status(
    transaction: &mut PgConnection,
    user_id: Uuid,
    expected_status: UserStatus,
    new_status: UserStatus,
) -> ApiResult<()> {
    let status = sqlx::query_scalar!(
        r#"SELECT status AS "status: UserStatus" FROM users WHERE id = $1 FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("user", user_id))?;
    if status != expected_status {
        return Err(create_already_decided_error(user_id));
    }
    sqlx::query!("UPDATE users SET status = $2 WHERE id = $1", user_id, new_status as UserStatus)
        .execute(transaction)
        .await?;
    Ok(())
}
