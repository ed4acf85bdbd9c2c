use actix_web::{
    HttpResponse, delete, put,
    web::{Data, Path},
};
use uuid::Uuid;

use super::lock_user_pair;
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    notifications::{NewNotification, NotificationKind, notify_users, retract_notifications},
    state::AppState,
    subject::SubjectType,
    users::get_visible_user,
};

/// Follows a user. A repeat changes nothing.
#[utoipa::path(responses((status = 204)))]
#[put("/users/{userId}/follow")]
pub async fn follow_user(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let (followee_id, now) = (*path, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    lock_user_pair(&mut transaction, user.id, followee_id).await?;
    get_visible_user(&mut *transaction, user.id, followee_id).await?;
    let result = sqlx::query!(
        "INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        user.id,
        followee_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() > 0 {
        let notification = NewNotification {
            kind: NotificationKind::Follow,
            actor_id: Some(user.id),
            subject_type: SubjectType::User,
            subject_id: user.id,
            text: "started following you.",
        };
        notify_users(&mut transaction, &[followee_id], notification, now).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Stops following a user. A repeat changes nothing.
#[utoipa::path(responses((status = 204)))]
#[delete("/users/{userId}/follow")]
pub async fn unfollow_user(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let followee_id = *path;
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2", user.id, followee_id)
        .execute(&mut *transaction)
        .await?;
    retract_notifications(&mut transaction, NotificationKind::Follow, user.id, user.id, followee_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
