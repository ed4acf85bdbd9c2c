//! The people related to a user, newest first.

use actix_web::{
    get,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor},
    state::AppState,
    users::{Person, PersonRecord, PersonRow, build_people_page, get_visible_user},
};

/// Lists a user's followers.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/users/{userId}/followers")]
pub async fn list_followers(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    let subject = get_visible_user(&state.pool, user.id, *path).await?;
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query_as!(
        PersonRow,
        r#"SELECT person AS "person!: PersonRecord", created_at AS "created_at!"
           FROM follows JOIN visible_people($1) person ON person.id = follower_id
           WHERE followee_id = $5 AND (created_at, follower_id) < ($2, $3)
           ORDER BY created_at DESC, follower_id DESC LIMIT $4"#,
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
        subject.id,
    );
    Ok(Json(build_people_page(&state, &page, rows.fetch_all(&state.pool).await?)))
}

/// Lists the users whom a user follows.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/users/{userId}/following")]
pub async fn list_followed_users(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    let subject = get_visible_user(&state.pool, user.id, *path).await?;
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query_as!(
        PersonRow,
        r#"SELECT person AS "person!: PersonRecord", created_at AS "created_at!"
           FROM follows JOIN visible_people($1) person ON person.id = followee_id
           WHERE follower_id = $5 AND (created_at, followee_id) < ($2, $3)
           ORDER BY created_at DESC, followee_id DESC LIMIT $4"#,
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
        subject.id,
    );
    Ok(Json(build_people_page(&state, &page, rows.fetch_all(&state.pool).await?)))
}

/// Lists a user's connections.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/users/{userId}/connections")]
pub async fn list_connections(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    let subject = get_visible_user(&state.pool, user.id, *path).await?;
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query_as!(
        PersonRow,
        r#"SELECT person AS "person!: PersonRecord", created_at AS "created_at!"
           FROM connected_users($5) connected JOIN visible_people($1) person ON person.id = connected.id
           WHERE (created_at, connected.id) < ($2, $3)
           ORDER BY created_at DESC, connected.id DESC LIMIT $4"#,
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
        subject.id,
    );
    Ok(Json(build_people_page(&state, &page, rows.fetch_all(&state.pool).await?)))
}

/// Lists the users who are waiting for the caller's answer.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/me/connection-requests")]
pub async fn list_connection_requests(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query_as!(
        PersonRow,
        r#"SELECT person AS "person!: PersonRecord", created_at AS "created_at!"
           FROM connections JOIN visible_people($1) person ON person.id = requester_id
           WHERE addressee_id = $1 AND status = 'pending' AND (created_at, requester_id) < ($2, $3)
           ORDER BY created_at DESC, requester_id DESC LIMIT $4"#,
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    );
    Ok(Json(build_people_page(&state, &page, rows.fetch_all(&state.pool).await?)))
}
