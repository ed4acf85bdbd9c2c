use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    jobs::Job,
    notifications::{NewNotification, NotificationKind, notify_users},
    state::AppState,
    subject::SubjectType,
};

/// Tells the users whom a newly published call fits, once.
#[derive(Clone, Serialize, Deserialize)]
pub struct NotifyMatchingUsers {
    pub call_id: Uuid,
}

impl Job for NotifyMatchingUsers {
    const QUEUE_NAME: &'static str = "casting-match";
    const MAX_ATTEMPTS: usize = 8;
    const CONCURRENCY: usize = 2;

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let mut transaction = state.pool.begin().await?;
        let call = sqlx::query!(
            r#"UPDATE casting_calls SET has_notified_matches = true
               WHERE id = $1 AND status = 'open' AND NOT has_notified_matches
               RETURNING creator_id, title, created_at, ARRAY(
                   SELECT user_id FROM casting_matches JOIN visible_users(creator_id) matched ON matched.id = user_id
                   WHERE call_id = $1
               ) AS "user_ids!""#,
            self.call_id,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        let Some(call) = call else { return Ok(()) };
        let text = format!("posted a casting call that fits you: “{}”.", call.title);
        let notification = NewNotification {
            kind: NotificationKind::CastingMatch,
            actor_id: Some(call.creator_id),
            subject_type: SubjectType::CastingCall,
            subject_id: self.call_id,
            text: &text,
        };
        notify_users(&mut transaction, &call.user_ids, notification, call.created_at).await?;
        Ok(transaction.commit().await?)
    }
}
