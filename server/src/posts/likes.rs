use actix_web::{
    HttpResponse, delete, get, put,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use super::queries::get_post_author_id;
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{Page, PageQuery, TimeCursor},
    notifications::{NewNotification, NotificationKind, notify_users, retract_notifications},
    state::AppState,
    subject::SubjectType,
    users::{UserRecord, UserSummary},
};

/// Likes a post. A repeat changes nothing.
#[utoipa::path(responses((status = 204)))]
#[put("/posts/{postId}/like")]
pub async fn like_post(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let _permit = state.like_limiter.acquire_permit().await?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let author_id = get_post_author_id(&mut *transaction, user.id, *post_id, now).await?;
    let result = sqlx::query!(
        "INSERT INTO post_likes (post_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        *post_id,
        user.id,
        now,
    )
    .execute(&mut *transaction)
    .await
    .map_constraint("post_likes_post_id_fkey", || ApiError::not_found("post", *post_id))?;
    if result.rows_affected() > 0 {
        let notification = NewNotification {
            kind: NotificationKind::Like,
            actor_id: Some(user.id),
            subject_type: SubjectType::Post,
            subject_id: *post_id,
            text: "liked your post.",
        };
        notify_users(&mut transaction, &[author_id], notification, now).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Takes back the caller's like. A repeat changes nothing.
#[utoipa::path(responses((status = 204)))]
#[delete("/posts/{postId}/like")]
pub async fn unlike_post(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let _permit = state.like_limiter.acquire_permit().await?;
    let mut transaction = state.pool.begin().await?;
    let author_id = get_post_author_id(&mut *transaction, user.id, *post_id, state.clock.now()).await?;
    // Deleting a post locks it before its likes; the opposite order here would deadlock with that.
    sqlx::query!("SELECT id FROM posts WHERE id = $1 FOR NO KEY UPDATE", *post_id)
        .fetch_optional(&mut *transaction)
        .await?;
    retract_notifications(&mut transaction, NotificationKind::Like, user.id, *post_id, author_id).await?;
    sqlx::query!("DELETE FROM post_likes WHERE post_id = $1 AND user_id = $2", *post_id, user.id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the users who liked a post, most recent first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<UserSummary>)))]
#[get("/posts/{postId}/likes")]
pub async fn list_post_likers(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<UserSummary>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    get_post_author_id(&state.pool, user.id, *post_id, state.clock.now()).await?;
    let rows = sqlx::query!(
        r#"SELECT liker AS "liker!: UserRecord", created_at
           FROM post_likes JOIN visible_users($1) liker ON liker.id = user_id
           WHERE post_id = $2 AND (created_at, user_id) < ($3, $4)
           ORDER BY created_at DESC, user_id DESC LIMIT $5"#,
        user.id,
        *post_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.liker.id },
        |row| row.liker.into_summary(&signer),
    )))
}
