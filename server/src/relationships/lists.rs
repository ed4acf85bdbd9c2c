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

/// What the listed people are to the user.
#[derive(sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
enum Relation {
    Follower,
    Followed,
    Connected,
    Requester,
}

/// Lists a user's followers.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/users/{userId}/followers")]
pub async fn list_followers(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    Ok(Json(list_related_people(&state, user.id, *path, Relation::Follower, &page).await?))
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
    Ok(Json(list_related_people(&state, user.id, *path, Relation::Followed, &page).await?))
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
    Ok(Json(list_related_people(&state, user.id, *path, Relation::Connected, &page).await?))
}

/// Lists the users who are waiting for the caller's answer.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/me/connection-requests")]
pub async fn list_connection_requests(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    Ok(Json(list_related_people(&state, user.id, user.id, Relation::Requester, &page).await?))
}

async fn list_related_people(
    state: &AppState,
    viewer_id: Uuid,
    user_id: Uuid,
    relation: Relation,
    page: &PageQuery,
) -> ApiResult<Page<Person>> {
    get_visible_user(&state.pool, viewer_id, user_id).await?;
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query_file_as!(
        PersonRow,
        "src/relationships/select_related_people.sql",
        viewer_id,
        user_id,
        relation as Relation,
        cursor.time,
        cursor.id,
        page.row_limit(),
    );
    Ok(build_people_page(state, page, rows.fetch_all(&state.pool).await?))
}
