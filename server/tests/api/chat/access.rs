use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::{build_message, spawn_server_with_pair};
use crate::support::{PASSWORD, TestServer, TestUser, pluck};

async fn sign_in(server: &TestServer, user: &TestUser) -> Value {
    let credentials = json!({ "email": user.email, "password": PASSWORD });
    server.client.post("/auth/sign-in", credentials).await.expect_success()
}

async fn suspend_user(server: &TestServer, user: &TestUser) {
    let statement = sqlx::query("UPDATE users SET status = 'suspended' WHERE id = $1");
    statement.bind(user.id).execute(&server.pool).await.unwrap();
}

#[actix_web::test]
async fn handshake_without_a_valid_token_is_refused() {
    let (server, _, _) = spawn_server_with_pair().await;

    for handshake in [json!({}), json!({ "token": "not-a-token" })] {
        assert_eq!(server.open_socket(handshake).await.err().unwrap(), "unauthenticated");
    }
}

#[actix_web::test]
async fn handshake_of_a_suspended_user_is_refused() {
    let (server, ana, _) = spawn_server_with_pair().await;
    suspend_user(&server, &ana).await;

    let result = server.open_socket(json!({ "token": ana.access_token })).await;

    assert_eq!(result.err().unwrap(), "account_restricted");
}

#[actix_web::test]
async fn socket_closes_when_its_token_expires() {
    let (server, ana, _) = spawn_server_with_pair().await;
    let client = server.create_client(&sign_in(&server, &ana).await);
    let mut socket = server.connect_socket(&client).await;

    server.clock.advance(TimeDelta::minutes(15));

    socket.wait_for_disconnect().await;
}

#[actix_web::test]
async fn sign_out_closes_only_that_sessions_socket_on_another_replica() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let replica = server.spawn_replica().await;
    let tokens = sign_in(&server, &ana).await;
    let mut revoked_socket = replica.connect_socket(&server.create_client(&tokens)).await;
    let mut other_socket = replica.connect_socket(&ana).await;

    server
        .client
        .post("/auth/sign-out", json!({ "refreshToken": tokens["refreshToken"] }))
        .await
        .expect_success();

    revoked_socket.wait_for_disconnect().await;
    assert_eq!(other_socket.send_message(build_message(&ben, "Still here")).await["status"], "sent");
}

#[actix_web::test]
async fn socket_closes_when_its_user_is_suspended() {
    let (server, ana, _) = spawn_server_with_pair().await;
    let mut socket = server.connect_socket(&ana).await;

    suspend_user(&server, &ana).await;

    socket.wait_for_disconnect().await;
}

#[actix_web::test]
async fn sockets_close_and_chat_resumes_after_the_database_connections_drop() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let mut socket = server.connect_socket(&ana).await;

    server.database.terminate_connections().await;

    socket.wait_for_disconnect().await;
    assert_eq!(server.send_test_message(&ana, &ben, "Back").await["sequence"], 1);
}

#[actix_web::test]
async fn third_user_cannot_read_a_thread() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let cleo = server.create_test_user("cleo").await;
    let mut cleo_socket = server.connect_socket(&cleo).await;
    let thread_id = server.send_test_message(&ana, &ben, "Private").await["threadId"].take();
    let thread_path = format!("/threads/{}", thread_id.as_str().unwrap());

    server.send_test_message(&ana, &cleo, "For Cleo").await;

    assert_eq!(cleo_socket.receive_event("message:new").await["text"], "For Cleo");
    assert_eq!(pluck(&cleo.get("/threads").await.body, "/lastMessage/text"), ["For Cleo"]);
    assert_eq!(cleo.pluck_messages(&ana, "/text").await, ["For Cleo"]);
    assert_eq!(cleo.get(&format!("{thread_path}/messages")).await.body["items"], json!([]));
    cleo.get(&thread_path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn third_user_cannot_change_a_thread() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let cleo = server.create_test_user("cleo").await;
    let message = server.send_test_message(&ana, &ben, "Private").await;
    let mut socket = server.connect_socket(&cleo).await;

    let acknowledgement = socket.send_message(message).await;
    socket.mark_read(&ana, 1).await;
    cleo.patch(&format!("/threads/{}", ana.id), json!({ "isArchived": true })).await.expect_success();

    assert_eq!(acknowledgement["error"]["code"], "message_id_reused");
    assert_eq!(pluck(&ben.get("/threads").await.body, "/unreadCount"), [1]);
}

#[actix_web::test]
async fn block_refuses_messages_in_both_directions() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    server.send_test_message(&ben, &ana, "Hello").await;

    ana.put(&format!("/users/{}/block", ben.id), json!({})).await.expect_success();

    for (sender, recipient) in [(&ana, &ben), (&ben, &ana)] {
        let acknowledgement =
            server.connect_socket(sender).await.send_message(build_message(recipient, "Hi")).await;
        assert_eq!(acknowledgement["error"]["code"], "recipient_unavailable");
    }
}

#[actix_web::test]
async fn block_hides_the_thread_its_messages_and_its_unread_count() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    server.send_test_message(&ben, &ana, "Hello").await;

    ana.put(&format!("/users/{}/block", ben.id), json!({})).await.expect_success();

    assert_eq!(ana.get("/threads").await.body["items"], json!([]));
    assert_eq!(ana.get("/threads/unread-count").await.body["count"], 0);
    assert!(ana.pluck_messages(&ben, "/text").await.is_empty());
    ana.get(&format!("/threads/{}", ben.id)).await.assert_error(404, "not_found");
}
