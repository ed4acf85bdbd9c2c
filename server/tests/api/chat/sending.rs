use serde_json::json;

use super::fixtures::{build_message, get_statuses, spawn_server_with_pair};

#[actix_web::test]
async fn recipient_receives_the_message_and_its_unread_count() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let mut ben_socket = server.connect_socket(&ben).await;

    let message = server.send_test_message(&ana, &ben, "Call time is 6").await;

    assert_eq!(ben_socket.receive_event("message:new").await, message);
    assert_eq!(
        ben_socket.receive_event("thread:unread").await,
        json!({ "userId": ana.id, "unreadCount": 1, "lastSequence": 1 })
    );
}

#[actix_web::test]
async fn users_on_two_replicas_exchange_messages() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let replica = server.spawn_replica().await;
    let (mut ana_socket, mut ben_socket) =
        (server.connect_socket(&ana).await, replica.connect_socket(&ben).await);

    ana_socket.send_message(build_message(&ben, "Ready?")).await;
    ben_socket.send_message(build_message(&ana, "Rolling")).await;

    for socket in [&mut ana_socket, &mut ben_socket] {
        let events = [socket.receive_event("message:new").await, socket.receive_event("message:new").await];
        let mut texts = events.map(|event| event["text"].as_str().unwrap().to_owned());
        texts.sort();
        assert_eq!(texts, ["Ready?", "Rolling"]);
    }
}

#[actix_web::test]
async fn messages_near_the_notify_payload_limit_cross_replicas() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let replica = server.spawn_replica().await;
    let (mut ana_socket, mut ben_socket) =
        (server.connect_socket(&ana).await, replica.connect_socket(&ben).await);

    for character_count in (1700..=2000).step_by(5) {
        let text = "🎬".repeat(character_count);
        ana_socket.send_message(build_message(&ben, &text)).await;

        assert_eq!(ben_socket.receive_event("message:new").await["text"], text);
    }
}

#[actix_web::test]
async fn repeated_id_is_acknowledged_with_the_stored_message() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let mut socket = server.connect_socket(&ana).await;
    let payload = build_message(&ben, "Once");

    let first = socket.send_message(payload.clone()).await;
    let second = socket.send_message(payload).await;

    assert_eq!(second, first);
    assert_eq!(ben.pluck_messages(&ana, "/text").await, ["Once"]);
}

#[actix_web::test]
async fn concurrent_repeats_store_one_message_and_leave_no_gap() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let mut socket = server.connect_socket(&ana).await;
    socket.send_message(build_message(&ben, "First")).await;

    let acknowledgements =
        socket.emit_concurrently("message:send", &vec![build_message(&ben, "Second"); 5]).await;
    socket.send_message(build_message(&ben, "Third")).await;

    assert_eq!(get_statuses(&acknowledgements), ["sent"; 5]);
    assert_eq!(ben.pluck_messages(&ana, "/sequence").await, [3, 2, 1]);
}

#[actix_web::test]
async fn concurrent_messages_on_two_replicas_get_consecutive_sequences() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let replica = server.spawn_replica().await;
    let (mut ana_socket, mut ben_socket) =
        (server.connect_socket(&ana).await, replica.connect_socket(&ben).await);
    let to_ben: Vec<_> = (0..20).map(|_| build_message(&ben, "Take")).collect();
    let to_ana: Vec<_> = (0..20).map(|_| build_message(&ana, "Cut")).collect();

    tokio::join!(
        ana_socket.emit_concurrently("message:send", &to_ben),
        ben_socket.emit_concurrently("message:send", &to_ana),
    );

    assert_eq!(ana.pluck_messages(&ben, "/sequence").await, (1..=40).rev().collect::<Vec<_>>());
    assert_eq!(ana.get("/threads").await.body["items"][0]["unreadCount"], 20);
}

#[actix_web::test]
async fn invalid_payloads_are_acknowledged_with_an_error() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let mut socket = server.connect_socket(&ana).await;
    let payloads = [
        json!(null),
        json!("text"),
        json!({ "id": "1", "recipientId": ben.id, "text": "Hello" }),
        build_message(&ben, " \n "),
        build_message(&ben, "a\0b"),
        build_message(&ben, &"a".repeat(2001)),
    ];

    for payload in payloads {
        assert_eq!(
            socket.send_message(payload.clone()).await["error"]["code"],
            "invalid_request",
            "{payload}"
        );
    }
}

#[actix_web::test]
async fn text_is_normalized_like_other_input() {
    let (server, ana, ben) = spawn_server_with_pair().await;

    let message = server.send_test_message(&ana, &ben, " Ame\u{301}lia\r\n'); -- ").await;

    assert_eq!(message["text"], "Amélia\n'); --");
}

#[actix_web::test]
async fn user_cannot_message_themselves() {
    let (server, ana, _) = spawn_server_with_pair().await;

    let acknowledgement = server.connect_socket(&ana).await.send_message(build_message(&ana, "Note")).await;

    assert_eq!(acknowledgement["error"]["code"], "recipient_unavailable");
}

#[actix_web::test]
async fn rate_limit_refuses_new_threads_but_not_existing_ones() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let cleo = server.create_test_user("cleo").await;
    let mut socket = server.connect_socket(&ana).await;
    socket.send_message(build_message(&ben, "Hello")).await;
    let statement = "UPDATE rate_limit_windows SET request_count = 60 WHERE name = 'new_thread_by_user'";
    sqlx::query(statement).execute(&server.pool).await.unwrap();

    assert_eq!(socket.send_message(build_message(&cleo, "Hello")).await["error"]["code"], "rate_limited");
    assert_eq!(socket.send_message(build_message(&ben, "Again")).await["status"], "sent");
}
