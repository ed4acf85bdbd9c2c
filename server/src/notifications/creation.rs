use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::preferences::NotificationCategory;
use crate::{error::ApiResult, subject::SubjectType};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    Like,
    Comment,
    Mention,
    Follow,
    Connection,
    Group,
    Post,
    Verification,
    Moderation,
    Listing,
    Order,
    Dispute,
    Review,
    Wallet,
    CastingMatch,
    Invitation,
    Application,
    Promotion,
    Credit,
}

pub struct NewNotification<'a> {
    pub kind: NotificationKind,
    /// `None` when the cause is a timer or a moderator.
    pub actor_id: Option<Uuid>,
    /// What a tap opens.
    pub subject_type: SubjectType,
    pub subject_id: Uuid,
    /// In the user's words. With an actor it continues their name ("liked your post."); without one it is
    /// a whole sentence.
    pub text: &'a str,
}

/// Notifies each recipient other than the actor, once `transaction` commits.
pub async fn notify_users(
    transaction: &mut PgConnection,
    recipient_ids: &[Uuid],
    notification: NewNotification<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let category = NotificationCategory::from_kind(notification.kind);
    let is_emailed = category.is_some_and(|category| category.get_email_subject().is_some());
    // Disabling a category stops its emails, or the notification itself if the category sends none.
    sqlx::query!(
        "INSERT INTO notifications
             (id, recipient_id, kind, actor_id, subject_type, subject_id, text, created_at, is_email_pending)
         SELECT gen_random_uuid(), users.id, $2, $3, $4, $5, $6, $7, $9 AND disabled.user_id IS NULL
         FROM users
         LEFT JOIN disabled_notification_categories disabled
             ON disabled.user_id = users.id AND disabled.category = $8
         WHERE users.id = ANY ($1) AND users.id IS DISTINCT FROM $3 AND status <> 'deleted'
           AND ($9 OR disabled.user_id IS NULL)",
        recipient_ids,
        notification.kind as NotificationKind,
        notification.actor_id,
        notification.subject_type as SubjectType,
        notification.subject_id,
        notification.text,
        now,
        category as Option<NotificationCategory>,
        is_emailed,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Withdraws the notifications of an action that the actor undid, such as a like.
pub async fn retract_notifications(
    transaction: &mut PgConnection,
    kind: NotificationKind,
    actor_id: Uuid,
    subject_id: Uuid,
    recipient_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM notifications WHERE kind = $1 AND actor_id = $2 AND subject_id = $3 AND recipient_id = $4",
        kind as NotificationKind,
        actor_id,
        subject_id,
        recipient_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Deletes every notification about a subject that no longer exists.
pub async fn delete_subject_notifications(transaction: &mut PgConnection, subject_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM notifications WHERE subject_id = $1", subject_id).execute(transaction).await?;
    Ok(())
}
