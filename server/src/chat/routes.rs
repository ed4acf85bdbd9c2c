//! A thread is addressed by its other member, so no path can name a thread that is not the caller's.

use actix_web::{
    get, patch,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    messages::resolve_messages,
    models::{Message, MessageRecord, Thread, ThreadSummary},
    threads::load_thread,
};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor, ValidJson, ValidQuery},
    state::AppState,
    users::UserRecord,
};

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ThreadFilter {
    /// Part of the other member's name or handle.
    #[garde(length(chars, max = 100))]
    query: Option<String>,
    /// Lists the archived threads instead of the others.
    #[garde(skip)]
    is_archived: Option<bool>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateThreadRequest {
    #[garde(skip)]
    is_archived: bool,
}

#[derive(Serialize, ToSchema)]
struct UnreadThreadCount {
    /// Stops at 100.
    count: i64,
}

/// Lists the caller's threads, most recent message first.
#[utoipa::path(params(ThreadFilter, PageQuery), responses((status = 200, body = Page<ThreadSummary>)))]
#[get("/threads")]
pub async fn list_threads(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(filter): ValidQuery<ThreadFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<ThreadSummary>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query!(
        r#"SELECT other_user AS "user!: UserRecord", unread_count, is_archived, last_message_at,
                  (SELECT message FROM threads
                   JOIN message_records message ON message.thread_id = threads.id AND sequence = last_sequence
                   WHERE threads.id = member.thread_id) AS "last_message!: MessageRecord"
           FROM thread_members member JOIN visible_users($1) other_user ON other_user.id = other_user_id
           WHERE user_id = $1 AND is_archived = $2 AND (last_message_at, other_user_id) < ($4, $5)
             AND ($3::text IS NULL OR (
                 SELECT strpos(search_name, (SELECT normalize_search_text($3))) > 0
                     OR starts_with('@' || users.handle, (SELECT normalize_search_text($3)))
                 FROM users WHERE users.id = other_user_id
             ))
           ORDER BY last_message_at DESC, other_user_id DESC LIMIT $6"#,
        user.id,
        filter.is_archived.unwrap_or(false),
        filter.query,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.last_message_at, id: row.user.id },
        |row| ThreadSummary {
            user: row.user.into_summary(&signer),
            unread_count: row.unread_count,
            is_archived: row.is_archived,
            last_message: row.last_message.into_message(&signer, None),
        },
    )))
}

/// Counts the caller's threads that have unread messages and are not archived.
#[utoipa::path(responses((status = 200, body = UnreadThreadCount)))]
#[get("/threads/unread-count")]
pub async fn get_unread_thread_count(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<UnreadThreadCount>> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM (
               SELECT FROM thread_members JOIN visible_users($1) other_user ON other_user.id = other_user_id
               WHERE user_id = $1 AND NOT is_archived AND unread_count > 0 LIMIT 100
           ) unread"#,
        user.id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(UnreadThreadCount { count }))
}

/// Returns the caller's thread with a user, also before its first message.
#[utoipa::path(responses((status = 200, body = Thread)))]
#[get("/threads/{userId}")]
pub async fn get_thread(
    state: Data<AppState>,
    user: AuthenticatedUser,
    user_id: Path<Uuid>,
) -> ApiResult<Json<Thread>> {
    Ok(Json(load_thread(&state, user.id, *user_id).await?))
}

/// Archives or restores a thread for the caller. A new message restores it too.
#[utoipa::path(request_body = UpdateThreadRequest, responses((status = 200, body = Thread)))]
#[patch("/threads/{userId}")]
pub async fn update_thread(
    state: Data<AppState>,
    user: AuthenticatedUser,
    user_id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdateThreadRequest>,
) -> ApiResult<Json<Thread>> {
    sqlx::query!(
        "UPDATE thread_members SET is_archived = $3 WHERE user_id = $1 AND other_user_id = $2",
        user.id,
        *user_id,
        request.is_archived,
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_thread(&state, user.id, *user_id).await?))
}

/// Lists the messages between the caller and a user, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Message>)))]
#[get("/threads/{userId}/messages")]
pub async fn list_messages(
    state: Data<AppState>,
    user: AuthenticatedUser,
    user_id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Message>>> {
    let records = sqlx::query_scalar!(
        r#"SELECT message AS "message!: MessageRecord" FROM message_records message
           WHERE sequence < $3 AND thread_id = (
               SELECT thread_id FROM thread_members JOIN visible_users($1) other_user ON other_user.id = $2
               WHERE user_id = $1 AND other_user_id = $2
           )
           ORDER BY sequence DESC LIMIT $4"#,
        user.id,
        *user_id,
        page.decode_cursor()?.unwrap_or(i32::MAX),
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let messages = resolve_messages(&state, user.id, records).await?;
    Ok(Json(page.build_page(messages, |message| message.sequence, |message| message)))
}
