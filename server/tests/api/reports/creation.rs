use serde_json::json;

use crate::{
    groups::fixtures::{create_group, create_group_photo_post},
    moderation::fixtures::{TestCommunity, spawn_test_community},
    support::get_id,
};

#[actix_web::test]
async fn reports_of_one_subject_share_a_case() {
    let TestCommunity { server, author, viewer, moderator } = spawn_test_community().await;
    let post_id = author.create_text_post("Buy followers").await;

    for reporter in [&viewer, &server.create_test_user("other").await] {
        reporter.report_as_spam("post", &post_id).await.expect_success();
    }

    let cases = moderator.list_report_cases().await;
    assert_eq!((cases.len(), &cases[0]["reasons"]), (1, &json!([{ "reason": "spam", "reportCount": 2 }])));
}

#[actix_web::test]
async fn repeated_report_replaces_the_first() {
    let community = spawn_test_community().await;
    let case = community.open_post_case().await;

    let report = json!({ "subjectType": "post", "subjectId": case["subjectId"], "reason": "scam" });
    community.viewer.post("/reports", report).await.expect_success();

    let cases = community.moderator.list_report_cases().await;
    assert_eq!(cases[0]["reasons"], json!([{ "reason": "scam", "reportCount": 1 }]));
}

#[actix_web::test]
async fn queue_lists_cases_oldest_first() {
    let community = spawn_test_community().await;
    community.open_post_case().await;
    community.open_report_case("user", &community.author.id.to_string()).await;

    let cases = community.moderator.list_report_cases().await;

    assert_eq!(cases.iter().map(|case| &case["subjectType"]).collect::<Vec<_>>(), ["post", "user"]);
}

#[actix_web::test]
async fn own_content_is_refused() {
    let TestCommunity { server: _server, author, .. } = spawn_test_community().await;
    let post_id = author.create_text_post("Hello").await;

    author.report_as_spam("post", &post_id).await.assert_error(422, "own_content");
}

#[actix_web::test]
async fn post_in_a_private_group_is_not_found_for_a_non_member() {
    let TestCommunity { server: _server, author, viewer, .. } = spawn_test_community().await;
    let post = create_group_photo_post(&author, &create_group(&author, "Producers", "private").await).await;

    viewer.report_as_spam("post", get_id(&post)).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn message_between_other_users_is_not_found() {
    let TestCommunity { server, author, viewer, moderator } = spawn_test_community().await;
    let message = server.send_test_message(&author, &viewer, "Private").await;

    moderator.report_as_spam("message", get_id(&message)).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn message_can_be_reported_after_its_sender_blocks_the_recipient() {
    let TestCommunity { server, author, viewer, .. } = spawn_test_community().await;
    let message = server.send_test_message(&author, &viewer, "Pay me or else").await;

    author.block_user(&viewer).await;

    assert_eq!(viewer.report_as_spam("message", get_id(&message)).await.status, 204);
}

#[actix_web::test]
async fn other_reason_requires_details() {
    let TestCommunity { server: _server, author, viewer, .. } = spawn_test_community().await;

    let report = json!({ "subjectType": "user", "subjectId": author.id, "reason": "other", "details": " " });

    viewer.post("/reports", report).await.assert_error(422, "invalid_request");
}

#[actix_web::test]
async fn thirty_first_report_in_an_hour_gets_429() {
    let TestCommunity { server: _server, author, viewer, .. } = spawn_test_community().await;
    let author_id = author.id.to_string();
    for _ in 0..30 {
        viewer.report_as_spam("user", &author_id).await.expect_success();
    }

    viewer.report_as_spam("user", &author_id).await.assert_error(429, "rate_limited");
}
