use setfolk::{
    notifications::{NewNotification, NotificationKind, notify_users},
    subject::SubjectType,
};
use uuid::Uuid;

use crate::support::{TestServer, TestUser};

pub fn build_notification<'a>(
    kind: NotificationKind,
    actor: Option<&TestUser>,
    text: &'a str,
) -> NewNotification<'a> {
    let actor_id = actor.map(|actor| actor.id);
    NewNotification { kind, actor_id, subject_type: SubjectType::Post, subject_id: Uuid::nil(), text }
}

pub async fn notify_user(server: &TestServer, recipient: &TestUser, notification: NewNotification<'_>) {
    let mut transaction = server.pool.begin().await.unwrap();
    notify_users(&mut transaction, &[recipient.id], notification, server.state.clock.now()).await.unwrap();
    transaction.commit().await.unwrap();
}
