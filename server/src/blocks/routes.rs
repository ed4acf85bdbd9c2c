use actix_web::{
    HttpResponse, delete, get, put,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{Page, PageQuery, TimeCursor},
    orders::cancel_unpaid_orders_between,
    relationships::{delete_relationships_between, lock_user_pair},
    state::AppState,
    users::{UserRecord, UserSummary},
};

/// Hides two users from each other, and ends their follows, connection and unpaid orders. A repeat changes nothing.
#[utoipa::path(responses((status = 204)))]
#[put("/users/{userId}/block")]
pub async fn block_user(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let (blocked_id, now) = (*path, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    lock_user_pair(&mut transaction, user.id, blocked_id).await?;
    sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        user.id,
        blocked_id,
        now,
    )
    .execute(&mut *transaction)
    .await
    .map_constraint("blocks_blocked_id_fkey", || ApiError::not_found("user", blocked_id))?;
    delete_relationships_between(&mut transaction, user.id, blocked_id).await?;
    cancel_unpaid_orders_between(&mut transaction, user.id, blocked_id, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lifts the caller's block. It restores no follow or connection.
#[utoipa::path(responses((status = 204)))]
#[delete("/users/{userId}/block")]
pub async fn unblock_user(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    sqlx::query!("DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2", user.id, *path)
        .execute(&state.pool)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the active users whom the caller has blocked, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<UserSummary>)))]
#[get("/me/blocks")]
pub async fn list_blocked_users(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<UserSummary>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query!(
        r#"SELECT blocked AS "blocked!: UserRecord", created_at
           FROM blocks JOIN user_records blocked ON blocked.id = blocked_id
           WHERE blocker_id = $1 AND status = 'active' AND (created_at, blocked_id) < ($2, $3)
           ORDER BY created_at DESC, blocked_id DESC LIMIT $4"#,
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.blocked.id },
        |row| row.blocked.into_summary(&signer),
    )))
}
