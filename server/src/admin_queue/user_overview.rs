use actix_web::{
    get,
    web::{Data, Json, Path},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    moderation::UserHistory,
    state::AppState,
    users::{UserRecord, UserSummary},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UserOverview {
    user: UserSummary,
    history: UserHistory,
    /// Undecided report cases about the user's content.
    open_case_count: i64,
}

/// Returns a user's standing, whatever their status and whoever they have blocked.
#[utoipa::path(responses((status = 200, body = UserOverview)))]
#[get("/admin/users/{userId}")]
pub async fn get_user_overview(
    state: Data<AppState>,
    moderator: Moderator,
    user_id: Path<Uuid>,
) -> ApiResult<Json<UserOverview>> {
    let row = sqlx::query!(
        r#"SELECT record AS "user!: UserRecord", history AS "history!: UserHistory",
                  (SELECT count(*) FROM open_report_cases($2) WHERE author_id = $1) AS "open_case_count!"
           FROM user_records record JOIN user_histories history ON history.user_id = record.id
           WHERE record.id = $1"#,
        *user_id,
        moderator.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("user", user_id))?;
    Ok(Json(UserOverview {
        user: row.user.into_summary(&state.create_media_signer()),
        history: row.history,
        open_case_count: row.open_case_count,
    }))
}
