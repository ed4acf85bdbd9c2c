//! Requests to join a private group.

use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    GroupMembership,
    queries::{LockedGroup, create_owner_required_error, load_group, lock_owned_group},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor},
    state::AppState,
    users::{Person, PersonRecord, PersonRow, build_people_page, get_visible_user},
};

/// Lists the users who asked to join the caller's group, oldest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/groups/{groupId}/join-requests")]
pub async fn list_group_join_requests(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    let group = load_group(&state, user.id, *path).await?;
    if group.membership != GroupMembership::Owner {
        return Err(create_owner_required_error(group.id));
    }
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let rows = sqlx::query_as!(
        PersonRow,
        r#"SELECT person AS "person!: PersonRecord", created_at
           FROM group_join_requests JOIN visible_people($1) person ON person.id = user_id
           WHERE group_id = $2 AND (created_at, user_id) > ($3, $4)
           ORDER BY created_at, user_id LIMIT $5"#,
        user.id,
        group.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    );
    Ok(Json(build_people_page(&state, &page, rows.fetch_all(&state.pool).await?)))
}

/// Makes the requester a member. Fails with 404 when the request is no longer open.
#[utoipa::path(responses((status = 204)))]
#[post("/groups/{groupId}/join-requests/{userId}/approve")]
pub async fn approve_group_join_request(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let ((group_id, requester_id), now) = (*path, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    let group = lock_owned_group(&mut transaction, user.id, group_id).await?;
    get_visible_user(&mut *transaction, user.id, requester_id).await?;
    if !delete_join_request(&mut transaction, &group, requester_id).await? {
        return Err(ApiError::not_found("join request from user", requester_id));
    }
    group.add_member(&mut transaction, requester_id, now).await?;
    group.notify_user(&mut transaction, user.id, requester_id, "approved your request to join", now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Declines a request without notifying the requester.
#[utoipa::path(responses((status = 204)))]
#[post("/groups/{groupId}/join-requests/{userId}/decline")]
pub async fn decline_group_join_request(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (group_id, requester_id) = *path;
    let mut transaction = state.pool.begin().await?;
    let group = lock_owned_group(&mut transaction, user.id, group_id).await?;
    delete_join_request(&mut transaction, &group, requester_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns false when the user is a member or has asked already.
pub async fn insert_join_request(
    transaction: &mut PgConnection,
    group: &LockedGroup,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "INSERT INTO group_join_requests (group_id, user_id, created_at)
         SELECT $1, $2, $3 WHERE NOT EXISTS (SELECT FROM group_members WHERE group_id = $1 AND user_id = $2)
         ON CONFLICT DO NOTHING",
        group.id,
        user_id,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Also withdraws the request's notification. Returns whether a request existed.
pub async fn delete_join_request(
    transaction: &mut PgConnection,
    group: &LockedGroup,
    user_id: Uuid,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "DELETE FROM group_join_requests WHERE group_id = $1 AND user_id = $2",
        group.id,
        user_id
    )
    .execute(&mut *transaction)
    .await?;
    let has_deleted = result.rows_affected() > 0;
    if has_deleted {
        group.retract_owner_notifications(transaction, user_id).await?;
    }
    Ok(has_deleted)
}
