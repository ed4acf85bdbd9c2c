//! The inbox takes `AuthenticatedAccount`, because a suspended or deleting user still has orders to finish.

use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::NotificationKind;
use crate::{
    accounts::AuthenticatedAccount,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor},
    state::AppState,
    subject::SubjectType,
    users::{UserRecord, UserSummary},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Notification {
    id: Uuid,
    kind: NotificationKind,
    #[schema(required)]
    actor: Option<UserSummary>,
    /// For a like, how many users besides `actor` liked the subject.
    other_actor_count: i64,
    subject_type: SubjectType,
    subject_id: Uuid,
    /// Continues the actor's name, or is a whole sentence when there is no actor.
    text: String,
    is_read: bool,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct UnreadNotificationCount {
    /// Stops at 100.
    count: i64,
}

/// Lists the caller's notifications, newest first. The likes of one subject are one item.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Notification>)))]
#[get("/notifications")]
pub async fn list_notifications(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    page: PageQuery,
) -> ApiResult<Json<Page<Notification>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query_file!(
        "src/notifications/list_notifications.sql",
        account.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.id },
        |row| Notification {
            id: row.id,
            kind: row.kind,
            actor: row.actor.map(|actor| actor.into_summary(&signer)),
            other_actor_count: row.other_actor_count,
            subject_type: row.subject_type,
            subject_id: row.subject_id,
            text: row.text,
            is_read: row.read_at.is_some(),
            created_at: row.created_at,
        },
    )))
}

/// Counts the unread items of the caller's inbox.
#[utoipa::path(responses((status = 200, body = UnreadNotificationCount)))]
#[get("/notifications/unread-count")]
pub async fn get_unread_notification_count(
    state: Data<AppState>,
    account: AuthenticatedAccount,
) -> ApiResult<Json<UnreadNotificationCount>> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM (SELECT FROM inbox_notifications($1) WHERE read_at IS NULL LIMIT 100) unread"#,
        account.id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(UnreadNotificationCount { count }))
}

/// Marks the caller's whole inbox as read.
#[utoipa::path(responses((status = 204)))]
#[post("/notifications/read")]
pub async fn mark_all_notifications_read(
    state: Data<AppState>,
    account: AuthenticatedAccount,
) -> ApiResult<HttpResponse> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $2 WHERE recipient_id = $1 AND read_at IS NULL",
        account.id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Marks a notification as read, with the older ones of the same kind and subject.
#[utoipa::path(responses((status = 204)))]
#[post("/notifications/{notificationId}/read")]
pub async fn mark_notification_read(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    notification_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let is_found = sqlx::query_scalar!(
        r#"WITH opened AS (SELECT * FROM notifications WHERE id = $2 AND recipient_id = $1),
           updated AS (
               UPDATE notifications older SET read_at = $3 FROM opened
               WHERE older.recipient_id = $1 AND older.read_at IS NULL AND older.kind = opened.kind
                 AND older.subject_id = opened.subject_id AND older.created_at <= opened.created_at
           )
           SELECT EXISTS (SELECT FROM opened) AS "is_found!""#,
        account.id,
        *notification_id,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await?;
    if !is_found {
        return Err(ApiError::not_found("notification", notification_id));
    }
    Ok(HttpResponse::NoContent().finish())
}
