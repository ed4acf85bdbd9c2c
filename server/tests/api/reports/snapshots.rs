use chrono::TimeDelta;
use serde_json::{Value, json};
use setfolk::reports::{erase_user_data, export_user_data};

use crate::{
    listings::fixtures::spawn_test_market,
    moderation::fixtures::{get_media_status, spawn_test_community},
    support::get_id,
};

fn list_snapshot_texts(case: &Value) -> Vec<&Value> {
    case["snapshots"].as_array().unwrap().iter().map(|snapshot| &snapshot["text"]).collect()
}

#[actix_web::test]
async fn location_snapshot_holds_its_public_text_without_the_address() {
    let market = spawn_test_market().await;
    let text_fields =
        json!({ "description": "North light.", "tags": ["brick", "loft"], "houseRules": "Pay in cash." });
    let location = market.create_live_location(text_fields).await;

    market.buyer.report_as_spam("location", get_id(&location)).await.expect_success();

    let cases = market.moderator.list_report_cases().await;
    assert_eq!(list_snapshot_texts(&cases[0]), ["North light.\nArts District\nbrick, loft\nPay in cash."]);
}

#[actix_web::test]
async fn case_keeps_each_reported_version_once() {
    let community = spawn_test_community().await;
    let post_id = community.author.create_text_post("First version").await;
    community.open_report_case("post", &post_id).await;
    community.open_report_case("post", &post_id).await;

    let edit = json!({ "caption": "Second version" });
    community.author.patch(&format!("/posts/{post_id}"), edit).await.expect_success();

    let case = community.open_report_case("post", &post_id).await;
    assert_eq!(list_snapshot_texts(&case), ["First version", "Second version"]);
}

#[actix_web::test]
async fn photo_of_a_deleted_post_is_served_to_the_moderator_only() {
    let community = spawn_test_community().await;
    let post = community.author.create_photo_post("post").await;
    let case = community.open_report_case("post", get_id(&post)).await;

    community.author.delete(&format!("/posts/{}", get_id(&post))).await.expect_success();
    community.server.advance_clock(TimeDelta::minutes(1)).await;

    assert_eq!(get_media_status(&community.viewer, &post["media"][0]).await, 404);
    assert_eq!(get_media_status(&community.moderator, &case["snapshots"][0]["media"][0]).await, 200);
}

#[actix_web::test]
async fn dismissal_deletes_the_copy_and_keeps_the_original() {
    let community = spawn_test_community().await;
    let post = community.author.create_photo_post("post").await;
    let case = community.open_report_case("post", get_id(&post)).await;

    community.moderator.decide_report_case(&case, "dismiss", "").await.expect_success();
    community.server.advance_clock(TimeDelta::minutes(1)).await;

    assert_eq!(get_media_status(&community.viewer, &post["media"][0]).await, 200);
    assert_eq!(get_media_status(&community.moderator, &case["snapshots"][0]["media"][0]).await, 404);
}

#[actix_web::test]
async fn case_shows_the_reported_message_and_no_other() {
    let community = spawn_test_community().await;
    let (server, author, viewer) = (&community.server, &community.author, &community.viewer);
    server.send_test_message(author, viewer, "Earlier message").await;
    let message = server.send_test_message(author, viewer, "Pay me or else").await;

    let case = community.open_report_case("message", get_id(&message)).await;

    assert_eq!(list_snapshot_texts(&case), ["Pay me or else"]);
    assert!(!case.to_string().contains("Earlier message"));
}

#[actix_web::test]
async fn erasing_the_author_deletes_the_case() {
    let community = spawn_test_community().await;
    community.open_post_case().await;
    let mut connection = community.server.pool.acquire().await.unwrap();
    assert_eq!(export_user_data(&mut connection, community.viewer.id).await.unwrap()[0]["reason"], "spam");

    erase_user_data(&mut connection, community.author.id, community.server.state.clock.now()).await.unwrap();

    assert_eq!(community.moderator.list_report_cases().await.len(), 0);
}
