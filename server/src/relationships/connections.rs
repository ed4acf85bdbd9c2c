use actix_web::{
    delete, post, put,
    web::{Data, Json, Path},
};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::lock_user_pair;
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::RateLimit,
    notifications::{NewNotification, NotificationKind, notify_users, retract_notifications},
    state::AppState,
    subject::SubjectType,
    users::get_visible_user,
};

const REQUEST_RATE_LIMIT: RateLimit =
    RateLimit { name: "connection_request", max_request_count: 300, window: TimeDelta::hours(1) };

/// The caller's side of a connection. A declined request stays `outgoing` for its requester.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "connection_state", rename_all = "snake_case")]
pub enum ConnectionState {
    None,
    Outgoing,
    Incoming,
    Connected,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ConnectionResponse {
    connection_state: ConnectionState,
}

/// Asks a user to connect. If that user has asked the caller already, the two are connected.
#[utoipa::path(responses((status = 200, body = ConnectionResponse)))]
#[put("/users/{userId}/connection")]
pub async fn request_connection(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<Json<ConnectionResponse>> {
    let (addressee_id, now) = (*path, state.clock.now());
    REQUEST_RATE_LIMIT.enforce(&state, user.id).await?;
    let mut transaction = begin_connection_change(&state, user.id, addressee_id).await?;
    accept_request(&mut transaction, user.id, addressee_id, now).await?;
    let result = sqlx::query!(
        "INSERT INTO connections (id, requester_id, addressee_id, status, created_at)
         VALUES ($1, $2, $3, 'pending', $4)
         ON CONFLICT DO NOTHING",
        Uuid::now_v7(),
        user.id,
        addressee_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() > 0 {
        let notification = build_notification(user.id, "wants to connect with you.");
        notify_users(&mut transaction, &[addressee_id], notification, now).await?;
    }
    commit_connection_change(transaction, user.id, addressee_id).await
}

/// Removes a connection, or cancels the caller's request.
#[utoipa::path(responses((status = 200, body = ConnectionResponse)))]
#[delete("/users/{userId}/connection")]
pub async fn remove_connection(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<Json<ConnectionResponse>> {
    let other_id = *path;
    let mut transaction = begin_connection_change(&state, user.id, other_id).await?;
    sqlx::query!(
        "DELETE FROM connections
         WHERE (requester_id = $1 AND addressee_id = $2)
            OR (requester_id = $2 AND addressee_id = $1 AND status = 'accepted')",
        user.id,
        other_id,
    )
    .execute(&mut *transaction)
    .await?;
    retract_notifications(&mut transaction, NotificationKind::Connection, user.id, user.id, other_id).await?;
    commit_connection_change(transaction, user.id, other_id).await
}

/// Accepts a user's request. Fails with 404 when it was cancelled.
#[utoipa::path(responses((status = 200, body = ConnectionResponse)))]
#[post("/me/connection-requests/{userId}/accept")]
pub async fn accept_connection_request(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<Json<ConnectionResponse>> {
    let requester_id = *path;
    let mut transaction = begin_connection_change(&state, user.id, requester_id).await?;
    accept_request(&mut transaction, user.id, requester_id, state.clock.now()).await?;
    let response = commit_connection_change(transaction, user.id, requester_id).await?;
    if response.connection_state != ConnectionState::Connected {
        return Err(ApiError::not_found("connection request from user", requester_id));
    }
    Ok(response)
}

/// Declines a user's request without telling them.
#[utoipa::path(responses((status = 200, body = ConnectionResponse)))]
#[post("/me/connection-requests/{userId}/decline")]
pub async fn decline_connection_request(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<Json<ConnectionResponse>> {
    let requester_id = *path;
    let mut transaction = begin_connection_change(&state, user.id, requester_id).await?;
    let result = sqlx::query!(
        "UPDATE connections SET status = 'declined'
         WHERE requester_id = $1 AND addressee_id = $2 AND status = 'pending'",
        requester_id,
        user.id,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() > 0 {
        retract_request_notification(&mut transaction, user.id, requester_id).await?;
    }
    commit_connection_change(transaction, user.id, requester_id).await
}

async fn begin_connection_change(
    state: &AppState,
    caller_id: Uuid,
    user_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = state.pool.begin().await?;
    lock_user_pair(&mut transaction, caller_id, user_id).await?;
    get_visible_user(&mut *transaction, caller_id, user_id).await?;
    Ok(transaction)
}

async fn commit_connection_change(
    mut transaction: PgTransaction<'static>,
    caller_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Json<ConnectionResponse>> {
    let response = sqlx::query_as!(
        ConnectionResponse,
        r#"SELECT get_connection_state($1, $2) AS "connection_state!: ConnectionState""#,
        caller_id,
        user_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(response))
}

/// Also accepts a request that was declined, because its requester still sees it as open.
async fn accept_request(
    transaction: &mut PgConnection,
    addressee_id: Uuid,
    requester_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE connections SET status = 'accepted', created_at = $3
         WHERE requester_id = $1 AND addressee_id = $2 AND status <> 'accepted'",
        requester_id,
        addressee_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(());
    }
    retract_request_notification(transaction, addressee_id, requester_id).await?;
    let notification = build_notification(addressee_id, "accepted your connection request.");
    notify_users(transaction, &[requester_id], notification, now).await
}

async fn retract_request_notification(
    transaction: &mut PgConnection,
    addressee_id: Uuid,
    requester_id: Uuid,
) -> ApiResult<()> {
    retract_notifications(transaction, NotificationKind::Connection, requester_id, requester_id, addressee_id)
        .await
}

fn build_notification(actor_id: Uuid, text: &str) -> NewNotification<'_> {
    NewNotification {
        kind: NotificationKind::Connection,
        actor_id: Some(actor_id),
        subject_type: SubjectType::User,
        subject_id: actor_id,
        text,
    }
}
