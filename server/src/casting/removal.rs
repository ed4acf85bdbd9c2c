use actix_web::{
    HttpResponse, delete,
    web::{Data, Path},
};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    media::release_media,
    state::AppState,
};

/// Deletes the caller's draft. A published call is closed instead.
#[utoipa::path(responses((status = 204)))]
#[delete("/casting-calls/{castingCallId}")]
pub async fn delete_casting_draft(
    state: Data<AppState>,
    user: AuthenticatedUser,
    call_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    sqlx::query_scalar!(
        "DELETE FROM casting_calls WHERE id = $1 AND creator_id = $2 AND status = 'draft' RETURNING id",
        *call_id,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("own draft", call_id))?;
    Ok(HttpResponse::NoContent().finish())
}

/// A moderator's removal. The row stays, so that the audit log can refer to it; its applications do not.
pub async fn remove_casting_call(
    transaction: &mut PgConnection,
    call_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("UPDATE casting_calls SET status = 'removed' WHERE id = $1", call_id)
        .execute(&mut *transaction)
        .await?;
    let application_ids = sqlx::query_scalar!("SELECT id FROM applications WHERE call_id = $1", call_id)
        .fetch_all(&mut *transaction)
        .await?;
    delete_applications(transaction, &application_ids, now).await?;
    delete_notifications(transaction, &[call_id]).await
}

pub async fn delete_applications(
    transaction: &mut PgConnection,
    application_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let self_tape_keys = sqlx::query_scalar!(
        "DELETE FROM applications WHERE id = ANY ($1) RETURNING self_tape_key",
        application_ids
    )
    .fetch_all(&mut *transaction)
    .await?;
    let self_tape_keys: Vec<Uuid> = self_tape_keys.into_iter().flatten().collect();
    release_media(transaction, &self_tape_keys, now).await?;
    delete_notifications(transaction, application_ids).await
}

async fn delete_notifications(transaction: &mut PgConnection, subject_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!("DELETE FROM notifications WHERE subject_id = ANY ($1)", subject_ids)
        .execute(transaction)
        .await?;
    Ok(())
}
