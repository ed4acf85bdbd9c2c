use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{build_message, get_statuses, spawn_server_with_pair};
use crate::support::{TestServer, TestUser};

/// Sends two messages to `recipient`, and queues `payloads` while the second waits for a lock, so that they
/// form one batch. Returns their acknowledgements.
async fn send_batch(
    server: &TestServer,
    sender: &TestUser,
    recipient: &TestUser,
    payloads: &[Value],
) -> Vec<Value> {
    let mut socket = server.connect_socket(sender).await;
    socket.send_message(build_message(recipient, "First")).await;
    let mut transaction = server.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM threads FOR UPDATE").execute(&mut *transaction).await.unwrap();
    socket.emit_events("message:send", &[build_message(recipient, "Second")]).await;
    server.wait_for_lock_waiters(1).await;
    let acknowledgement_ids = socket.emit_events("message:send", payloads).await;
    // An invalid payload is acknowledged without the writer, after the earlier ones are queued.
    socket.send_message(Value::Null).await;
    transaction.commit().await.unwrap();
    socket.receive_acknowledgements(acknowledgement_ids).await
}

#[actix_web::test]
async fn waiting_messages_are_stored_by_one_transaction() {
    let (server, ana, ben) = spawn_server_with_pair().await;

    send_batch(&server, &ana, &ben, &["A", "B", "C"].map(|text| build_message(&ben, text))).await;

    let statement =
        sqlx::query_as("SELECT count(*), count(DISTINCT xmin::text) FROM messages WHERE sequence > 2");
    let (message_count, transaction_count): (i64, i64) = statement.fetch_one(&server.pool).await.unwrap();
    assert_eq!((message_count, transaction_count), (3, 1));
}

#[actix_web::test]
async fn refused_message_does_not_fail_its_batch() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let unknown_recipient = json!({ "id": Uuid::new_v4(), "recipientId": Uuid::new_v4(), "text": "Hello" });
    let unknown_image = json!({ "id": Uuid::new_v4(), "recipientId": ben.id, "imageKey": Uuid::new_v4() });
    let payloads = [build_message(&ben, "A"), unknown_recipient, unknown_image, build_message(&ben, "B")];

    let acknowledgements = send_batch(&server, &ana, &ben, &payloads).await;

    assert_eq!(get_statuses(&acknowledgements), ["sent", "failed", "failed", "sent"]);
    assert_eq!(ben.pluck_messages(&ana, "/sequence").await, [4, 3, 2, 1]);
}

#[actix_web::test]
async fn message_that_violates_a_constraint_does_not_fail_its_batch() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    sqlx::query("ALTER TABLE messages ADD CHECK (text <> 'B')").execute(&server.pool).await.unwrap();
    let payloads = ["A", "B", "C"].map(|text| build_message(&ben, text));

    let acknowledgements = send_batch(&server, &ana, &ben, &payloads).await;

    assert_eq!(get_statuses(&acknowledgements), ["sent", "failed", "sent"]);
    assert_eq!(ben.pluck_messages(&ana, "/text").await, ["C", "A", "Second", "First"]);
}
