use actix_web::{
    HttpResponse, delete,
    web::{Data, Path},
};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser, error::ApiResult, groups::lock_owned_group, media::release_media,
    notifications::delete_subject_notifications, posts::delete_group_posts, state::AppState,
};

/// Deletes the caller's group with its posts.
#[utoipa::path(responses((status = 204)))]
#[delete("/groups/{groupId}")]
pub async fn delete_group(
    state: Data<AppState>,
    user: AuthenticatedUser,
    group_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let group = lock_owned_group(&mut transaction, user.id, *group_id).await?;
    remove_group(&mut transaction, group.id, state.clock.now()).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Hides a group and deletes its posts, members and cover. The row stays, so that a report can refer to it.
pub async fn remove_group(
    transaction: &mut PgConnection,
    group_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let cover_key = sqlx::query_scalar!(
        "UPDATE groups SET is_removed = true WHERE id = $1 RETURNING cover_key",
        group_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    release_media(transaction, cover_key.flatten().as_slice(), now).await?;
    sqlx::query!(
        "WITH deleted_requests AS (DELETE FROM group_join_requests WHERE group_id = $1)
         DELETE FROM group_members WHERE group_id = $1",
        group_id,
    )
    .execute(&mut *transaction)
    .await?;
    delete_group_posts(transaction, group_id, now).await?;
    delete_subject_notifications(transaction, group_id).await
}
