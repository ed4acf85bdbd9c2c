use chrono::TimeDelta;
use serde_json::{Value, json};
use setfolk::chat::remove_message;
use uuid::Uuid;

use super::fixtures::spawn_server_with_pair;
use crate::{
    casting::fixtures::spawn_test_casting,
    listings::fixtures::spawn_test_market,
    support::{TestServer, TestUser, get_id},
};

async fn send_image(server: &TestServer, sender: &TestUser, recipient: &TestUser, image_key: &str) -> Value {
    let payload = json!({ "id": Uuid::new_v4(), "recipientId": recipient.id, "imageKey": image_key });
    server.connect_socket(sender).await.send_message(payload).await
}

async fn share_subject(
    server: &TestServer,
    sender: &TestUser,
    recipient: &TestUser,
    subject_type: &str,
    subject: &Value,
) -> Value {
    let shared_subject = json!({ "subjectType": subject_type, "subjectId": subject["id"] });
    let payload =
        json!({ "id": Uuid::new_v4(), "recipientId": recipient.id, "sharedSubject": shared_subject });
    server.connect_socket(sender).await.send_message(payload).await["message"].take()
}

#[actix_web::test]
async fn image_outlives_the_expiry_of_unused_uploads() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    send_image(&server, &ana, &ben, &ana.upload_test_image().await).await;

    server.advance_clock(TimeDelta::days(8)).await;

    let image_urls = ben.pluck_messages(&ana, "/image/url").await;
    assert_eq!(server.get_media_status(&image_urls[0]).await, 200);
}

#[actix_web::test]
async fn another_users_upload_is_refused() {
    let (server, ana, ben) = spawn_server_with_pair().await;

    let acknowledgement = send_image(&server, &ana, &ben, &ben.upload_test_image().await).await;

    assert_eq!(acknowledgement["error"]["code"], "media_unavailable");
}

#[actix_web::test]
async fn removed_message_keeps_its_sequence_and_loses_its_image() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let message = send_image(&server, &ana, &ben, &ana.upload_test_image().await).await["message"].take();
    let mut connection = server.pool.acquire().await.unwrap();

    remove_message(&mut connection, get_id(&message).parse().unwrap(), server.state.clock.now())
        .await
        .unwrap();

    assert_eq!(ben.pluck_messages(&ana, "/isRemoved").await, [true]);
    assert_eq!(server.get_media_status(&message["image"]["url"]).await, 404);
}

#[actix_web::test]
async fn shared_post_has_a_card_with_its_author_and_caption() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let post = ana.post("/posts", json!({ "kind": "post", "caption": "Wrapped" })).await.expect_success();

    share_subject(&server, &ana, &ben, "post", &post).await;

    let card = &ben.pluck_messages(&ana, "/sharedCard").await[0];
    assert_eq!((&card["title"], &card["subtitle"]), (&json!("ana Test"), &json!("Wrapped")));
}

#[actix_web::test]
async fn shared_story_has_no_card_after_it_expires() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let story = json!({ "kind": "story", "mediaKeys": [ana.upload_test_image().await] });
    share_subject(&server, &ana, &ben, "post", &ana.post("/posts", story).await.expect_success()).await;

    server.clock.advance(TimeDelta::hours(25));

    assert_eq!(ben.pluck_messages(&ana, "/sharedCard").await, [Value::Null]);
}

#[actix_web::test]
async fn private_group_post_has_a_card_for_members_only() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let group = json!({ "name": "Salt Road crew", "description": "Call sheets", "visibility": "private" });
    let group = ana.post("/groups", group).await.expect_success();
    let post = json!({ "kind": "post", "caption": "Secret", "groupId": group["id"] });
    let post = ana.post("/posts", post).await.expect_success();
    let mut ben_socket = server.connect_socket(&ben).await;

    let message = share_subject(&server, &ana, &ben, "post", &post).await;

    assert_eq!(message["sharedCard"]["subtitle"], "Secret");
    assert_eq!(ben_socket.receive_event("message:new").await["sharedCard"], Value::Null);
    assert_eq!(ben.pluck_messages(&ana, "/sharedCard").await, [Value::Null]);
}

#[actix_web::test]
async fn shared_location_has_a_card_with_its_city_and_day_rate() {
    let market = spawn_test_market().await;
    let location = market.create_live_location(json!({})).await;

    let message = share_subject(&market.server, &market.buyer, &market.seller, "location", &location).await;

    let card = &message["sharedCard"];
    assert_eq!(
        json!([card["title"], card["subtitle"], card["priceMinor"], card["isPricePerDay"]]),
        json!(["Brick loft", "Los Angeles", 85000, true])
    );
}

#[actix_web::test]
async fn shared_listing_has_a_card_with_its_price() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "title": "LED softbox pair" })).await;

    let message = share_subject(&market.server, &market.buyer, &market.seller, "listing", &listing).await;

    let card = &message["sharedCard"];
    assert_eq!((&card["title"], &card["priceMinor"]), (&json!("LED softbox pair"), &json!(2000)));
}

#[actix_web::test]
async fn shared_casting_call_has_a_card_with_its_city() {
    let casting = spawn_test_casting().await;

    let message =
        share_subject(&casting.server, &casting.artist, &casting.creator, "casting_call", &casting.call)
            .await;

    let card = &message["sharedCard"];
    assert_eq!((&card["title"], &card["subtitle"]), (&json!("Lead"), &json!("Los Angeles")));
}
