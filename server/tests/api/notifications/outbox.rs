use serde_json::{Value, json};
use setfolk::notifications::NotificationKind::Order;

use super::fixtures::{build_notification, notify_user};
use crate::chat::fixtures::spawn_server_with_pair;

#[actix_web::test]
async fn notification_commits_without_the_job_queue_and_is_emailed_afterwards() {
    let (server, ana, _) = spawn_server_with_pair().await;
    let mut transaction = server.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE apalis.jobs IN SHARE MODE").execute(&mut *transaction).await.unwrap();

    notify_user(&server, &ana, build_notification(Order, None, "Your order is complete.")).await;
    transaction.commit().await.unwrap();

    // Index 0 is the sign-up code.
    let email = server.wait_for_email(&ana.email, 1).await;
    assert_eq!(email.body.lines().next(), Some("Your order is complete."));
}

#[actix_web::test]
async fn marking_the_inbox_read_is_announced_to_the_users_sockets() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let mut socket = server.connect_socket(&ana).await;
    ben.like_post(&ana.create_text_post("Hello").await).await;
    socket.receive_event("notification:changed").await;

    ana.post("/notifications/read", json!({})).await.expect_success();

    assert_eq!(socket.receive_event("notification:changed").await, Value::Null);
}
