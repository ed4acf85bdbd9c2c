use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    accounts::{AuthenticatedAccount, Moderator},
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor},
    state::AppState,
    users::{UserRecord, UserSummary},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Suspension {
    note: String,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct SuspendedUser {
    #[serde(flatten)]
    user: UserSummary,
    suspension: Suspension,
}

/// Returns why the caller is suspended, or 404.
#[utoipa::path(responses((status = 200, body = Suspension)))]
#[get("/me/suspension")]
pub async fn get_own_suspension(
    state: Data<AppState>,
    account: AuthenticatedAccount,
) -> ApiResult<Json<Suspension>> {
    sqlx::query_as!(Suspension, "SELECT note, created_at FROM suspensions WHERE user_id = $1", account.id)
        .fetch_optional(&state.pool)
        .await?
        .map(Json)
        .ok_or_else(|| ApiError::not_found("suspension of user", account.id))
}

/// Lists suspended users, most recently suspended first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<SuspendedUser>)))]
#[get("/admin/suspensions")]
pub async fn list_suspended_users(
    state: Data<AppState>,
    _moderator: Moderator,
    page: PageQuery,
) -> ApiResult<Json<Page<SuspendedUser>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query!(
        r#"SELECT (SELECT record FROM user_records record WHERE id = user_id) AS "user!: UserRecord", note, created_at
           FROM suspensions
           WHERE (SELECT status FROM users WHERE id = user_id) = 'suspended' AND (created_at, user_id) < ($1, $2)
           ORDER BY created_at DESC, user_id DESC LIMIT $3"#,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.user.id },
        |row| SuspendedUser {
            user: row.user.into_summary(&signer),
            suspension: Suspension { note: row.note, created_at: row.created_at },
        },
    )))
}
