//! Announces, confirms and declines credits. No notification names the project, which can be or become private.

use actix_web::{
    HttpResponse, delete, put,
    web::{Data, Path},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ProjectErrorCode;
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::ValidJson,
    notifications::{NewNotification, NotificationKind, delete_subject_notifications, notify_users},
    state::AppState,
    subject::SubjectType,
};

const BATCH_SIZE: i64 = 500;

#[derive(Deserialize, Validate, ToSchema)]
struct CreditConfirmation {
    /// The role that the caller agrees to. The project's owner can reword it, which asks the other side again.
    #[garde(length(chars, min = 1, max = 100))]
    role: String,
}

struct LockedCredit {
    id: Uuid,
    user_id: Uuid,
    owner_id: Uuid,
    role: String,
    is_confirmed_by_owner: bool,
    is_confirmed_by_user: bool,
}

/// Confirms a credit as the project's owner or as the credited user. Fails with `credit_role_changed`.
#[utoipa::path(request_body = CreditConfirmation, responses((status = 204)))]
#[put("/credits/{creditId}/confirmation")]
pub async fn confirm_credit(
    state: Data<AppState>,
    user: AuthenticatedUser,
    credit_id: Path<Uuid>,
    ValidJson(CreditConfirmation { role }): ValidJson<CreditConfirmation>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let credit = lock_credit(&mut transaction, user.id, *credit_id).await?;
    let (is_owner, is_same_role) = (user.id == credit.owner_id, role == credit.role);
    if !is_owner && !is_same_role {
        let message = format!("the role of credit {} is {}, not {role}", credit.id, credit.role);
        return Err(ApiError::conflict(ProjectErrorCode::CreditRoleChanged, message));
    }
    let was_confirmed_by_caller =
        if is_owner { credit.is_confirmed_by_owner } else { credit.is_confirmed_by_user };
    if !(was_confirmed_by_caller && is_same_role) {
        let credit = LockedCredit {
            role,
            is_confirmed_by_owner: is_owner || credit.is_confirmed_by_owner,
            is_confirmed_by_user: !is_owner || (credit.is_confirmed_by_user && is_same_role),
            ..credit
        };
        save_confirmation(&mut transaction, &credit, user.id, state.clock.now()).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Declines an offer, or removes a confirmed credit, as either side. The other side is not told.
#[utoipa::path(responses((status = 204)))]
#[delete("/credits/{creditId}")]
pub async fn decline_credit(
    state: Data<AppState>,
    user: AuthenticatedUser,
    credit_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let credit = lock_credit(&mut transaction, user.id, *credit_id).await?;
    sqlx::query!("UPDATE credits SET is_declined = true, is_announced = true WHERE id = $1", credit.id)
        .execute(&mut *transaction)
        .await?;
    delete_subject_notifications(&mut transaction, credit.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Tells both sides of each new offer.
pub async fn announce_credit_offers(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let credits = sqlx::query_as!(
        LockedCredit,
        "UPDATE credits SET is_announced = true FROM projects
         WHERE projects.id = project_id AND credits.id = ANY (ARRAY(
             SELECT id FROM credits WHERE NOT is_announced LIMIT $1 FOR NO KEY UPDATE SKIP LOCKED
         ))
         RETURNING credits.id, user_id, owner_id, role, is_confirmed_by_owner, is_confirmed_by_user",
        BATCH_SIZE,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for credit in &credits {
        let text = format!("worked with you. Confirm the credit “{}”.", credit.role);
        notify_other_side(&mut transaction, credit, credit.owner_id, &text, now).await?;
        notify_other_side(&mut transaction, credit, credit.user_id, &text, now).await?;
    }
    Ok(transaction.commit().await?)
}

async fn lock_credit(
    transaction: &mut PgConnection,
    user_id: Uuid,
    credit_id: Uuid,
) -> ApiResult<LockedCredit> {
    sqlx::query_as!(
        LockedCredit,
        "SELECT credits.id, user_id, owner_id, role, is_confirmed_by_owner, is_confirmed_by_user
         FROM credits JOIN projects ON projects.id = project_id
         WHERE credits.id = $2 AND $1 IN (user_id, owner_id) AND NOT is_declined
           AND EXISTS (SELECT FROM visible_credits($1) WHERE id = $2)
         FOR NO KEY UPDATE OF credits",
        user_id,
        credit_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("credit", credit_id))
}

/// The notification to the other side replaces the credit's earlier ones.
async fn save_confirmation(
    transaction: &mut PgConnection,
    credit: &LockedCredit,
    actor_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE credits SET role = $2, is_confirmed_by_owner = $3, is_confirmed_by_user = $4, is_announced = true
         WHERE id = $1",
        credit.id,
        credit.role,
        credit.is_confirmed_by_owner,
        credit.is_confirmed_by_user,
    )
    .execute(&mut *transaction)
    .await?;
    delete_subject_notifications(transaction, credit.id).await?;
    let text = if credit.is_confirmed_by_owner && credit.is_confirmed_by_user {
        format!("confirmed the credit “{}”.", credit.role)
    } else {
        format!("asked you to confirm the credit “{}”.", credit.role)
    };
    notify_other_side(transaction, credit, actor_id, &text, now).await
}

async fn notify_other_side(
    transaction: &mut PgConnection,
    credit: &LockedCredit,
    actor_id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let notification = NewNotification {
        kind: NotificationKind::Credit,
        actor_id: Some(actor_id),
        subject_type: SubjectType::Credit,
        subject_id: credit.id,
        text,
    };
    notify_users(transaction, &[credit.user_id, credit.owner_id], notification, now).await
}
