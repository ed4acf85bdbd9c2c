use actix_web::{
    HttpResponse, put,
    web::{Data, Path},
};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    applying::create_already_applied_error,
    queries::{lock_own_call, require_verified_user},
};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::RateLimit,
    notifications::{NewNotification, NotificationKind, notify_users},
    state::AppState,
    subject::SubjectType,
    users::get_visible_user,
};

const INVITATION_LIMIT: RateLimit =
    RateLimit { name: "casting_invitation", max_request_count: 500, window: TimeDelta::days(1) };

/// Invites a user to apply to the caller's call. Only the first invitation notifies them.
#[utoipa::path(responses((status = 204)))]
#[put("/casting-calls/{castingCallId}/invitations/{userId}")]
pub async fn invite_to_casting_call(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let ((call_id, invitee_id), now) = (*path, state.clock.now());
    INVITATION_LIMIT.enforce(&state, user.id).await?;
    let mut transaction = state.pool.begin().await?;
    let call = lock_own_call(&mut transaction, user.id, call_id).await?;
    require_verified_user(&mut transaction, user.id).await?;
    get_visible_user(&mut *transaction, user.id, invitee_id).await?;
    call.require_open_to_user(invitee_id, now)?;
    let application_query = sqlx::query_scalar!(
        "SELECT id FROM applications WHERE call_id = $1 AND applicant_id = $2",
        call_id,
        invitee_id
    );
    if application_query.fetch_optional(&mut *transaction).await?.is_some() {
        return Err(create_already_applied_error(invitee_id, call_id));
    }
    let new_invitee_ids = sqlx::query_scalar!(
        "INSERT INTO casting_invitations (call_id, user_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING RETURNING user_id",
        call_id,
        invitee_id,
        now,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let text = format!("invited you to apply to “{}”.", call.title);
    let notification = NewNotification {
        kind: NotificationKind::Invitation,
        actor_id: Some(user.id),
        subject_type: SubjectType::CastingCall,
        subject_id: call_id,
        text: &text,
    };
    notify_users(&mut transaction, &new_invitee_ids, notification, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
