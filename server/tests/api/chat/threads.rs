use serde_json::json;
use setfolk::chat::personal_data::{erase_user_data, export_user_data};

use super::fixtures::spawn_server_with_pair;
use crate::support::pluck;

#[actix_web::test]
async fn thread_is_listed_only_from_its_first_message() {
    let (_server, ana, ben) = spawn_server_with_pair().await;

    let thread = ana.get(&format!("/threads/{}", ben.id)).await.expect_success();

    assert_eq!(thread["user"]["handle"], "ben");
    assert_eq!(ana.get("/threads").await.body["items"], json!([]));
}

#[actix_web::test]
async fn threads_are_ordered_by_their_last_message() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let cleo = server.create_test_user("cleo").await;
    server.send_test_message(&ben, &ana, "First").await;
    server.send_test_message(&cleo, &ana, "Second").await;

    server.send_test_message(&ana, &ben, "Third").await;

    assert_eq!(pluck(&ana.get("/threads").await.body, "/lastMessage/text"), ["Third", "Second"]);
}

#[actix_web::test]
async fn search_ignores_case_and_accents_and_treats_percent_as_text() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    server.send_test_message(&ben, &ana, "Hello").await;

    assert_eq!(pluck(&ana.get("/threads?query=BÉN").await.body, "/user/handle"), ["ben"]);
    assert_eq!(ana.get("/threads?query=%25").await.body["items"], json!([]));
}

#[actix_web::test]
async fn search_finds_a_handle_after_an_at_sign() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    server.send_test_message(&ben, &ana, "Hello").await;

    assert_eq!(pluck(&ana.get("/threads?query=@Be").await.body, "/user/handle"), ["ben"]);
    assert_eq!(ana.get("/threads?query=@test").await.body["items"], json!([]));
}

#[actix_web::test]
async fn messages_page_from_newest_to_oldest() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    for text in ["One", "Two", "Three"] {
        server.send_test_message(&ana, &ben, text).await;
    }
    let path = format!("/threads/{}/messages?limit=2", ana.id);

    let first_page = ben.get(&path).await.body;
    let second_page =
        ben.get(&format!("{path}&cursor={}", first_page["nextCursor"].as_str().unwrap())).await.body;

    assert_eq!(pluck(&first_page, "/text"), ["Three", "Two"]);
    assert_eq!(pluck(&second_page, "/text"), ["One"]);
}

#[actix_web::test]
async fn reading_lowers_the_unread_count_by_the_received_messages() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    for (sender, recipient) in [(&ana, &ben), (&ben, &ana), (&ana, &ben), (&ana, &ben)] {
        server.send_test_message(sender, recipient, "Hello").await;
    }
    let mut socket = server.connect_socket(&ben).await;

    socket.mark_read(&ana, 3).await;

    assert_eq!(socket.receive_event("thread:unread").await["unreadCount"], 1);
}

#[actix_web::test]
async fn read_receipt_reaches_the_sender_and_stops_at_the_last_message() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    server.send_test_message(&ana, &ben, "Hello").await;
    let mut ana_socket = server.connect_socket(&ana).await;

    server.connect_socket(&ben).await.mark_read(&ana, 99).await;

    assert_eq!(ana_socket.receive_event("message:read").await["sequence"], 1);
    assert_eq!(ana.get(&format!("/threads/{}", ben.id)).await.body["otherReadSequence"], 1);
}

#[actix_web::test]
async fn archived_thread_moves_to_the_archive_of_that_user_only() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    server.send_test_message(&ben, &ana, "Hello").await;

    ana.patch(&format!("/threads/{}", ben.id), json!({ "isArchived": true })).await.expect_success();

    assert_eq!(ana.get("/threads").await.body["items"], json!([]));
    assert_eq!(pluck(&ana.get("/threads?isArchived=true").await.body, "/user/handle"), ["ben"]);
    assert_eq!(pluck(&ben.get("/threads").await.body, "/user/handle"), ["ana"]);
}

#[actix_web::test]
async fn new_message_restores_an_archived_thread() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    server.send_test_message(&ben, &ana, "Hello").await;
    ana.patch(&format!("/threads/{}", ben.id), json!({ "isArchived": true })).await.expect_success();

    server.send_test_message(&ben, &ana, "Again").await;

    assert_eq!(pluck(&ana.get("/threads").await.body, "/unreadCount"), [2]);
}

#[actix_web::test]
async fn erasure_removes_the_sent_messages_and_keeps_the_received_ones() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    server.send_test_message(&ana, &ben, "From Ana").await;
    server.send_test_message(&ben, &ana, "From Ben").await;
    let mut connection = server.pool.acquire().await.unwrap();

    erase_user_data(&mut connection, ana.id, server.state.clock.now()).await.unwrap();

    let export = export_user_data(&mut connection, ben.id).await.unwrap();
    assert_eq!(pluck(&json!({ "items": export["messages"] }), "/text"), ["From Ben"]);
}
