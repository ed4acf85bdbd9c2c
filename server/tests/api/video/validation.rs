use serde_json::{Value, json};

use super::support::spawn_server_with_user;
use crate::{media::fixtures::generate_file, support::ApiResponse};

async fn generate_still_video(duration_seconds: u32) -> Vec<u8> {
    generate_file(&format!("color=s=16x16:r=1:d={duration_seconds}"), "output.mp4").await
}

async fn submit_still_video(duration_seconds: u32, fields: Value) -> ApiResponse {
    let (_server, user) = spawn_server_with_user().await;
    user.submit_video(generate_still_video(duration_seconds).await, fields).await
}

async fn assert_invalid_field(fields: Value, expected_field_name: &str) {
    let response = submit_still_video(10, fields).await;

    response.assert_error(422, "invalid_request");
    assert!(response.body["fields"][expected_field_name].is_string(), "{}", response.body);
}

#[tokio::test]
async fn reel_of_100_seconds_publishes_only_when_trimmed_to_90() {
    let (_server, user) = spawn_server_with_user().await;
    let media = user.upload_file(generate_still_video(100).await).await.expect_success();
    let keys = [media["key"].as_str().unwrap().to_owned()];

    user.submit_reel(&keys, json!({})).await.assert_error(422, "video_too_long");
    let too_long = json!({ "trim": { "startMs": 0, "endMs": 90_001 } });
    user.submit_reel(&keys, too_long).await.assert_error(422, "video_too_long");
    let post =
        user.submit_reel(&keys, json!({ "trim": { "startMs": 0, "endMs": 90_000 } })).await.expect_success();

    assert_eq!(user.wait_for_post(&post, "published").await["media"][0]["durationMs"], 90_000);
}

#[tokio::test]
async fn story_holds_15_seconds_of_video() {
    submit_still_video(15, json!({ "kind": "story" })).await.expect_success();
    submit_still_video(16, json!({ "kind": "story" })).await.assert_error(422, "video_too_long");
}

#[tokio::test]
async fn post_holds_5_minutes_of_video() {
    submit_still_video(300, json!({ "kind": "post" })).await.expect_success();
    submit_still_video(301, json!({ "kind": "post" })).await.assert_error(422, "video_too_long");
}

#[tokio::test]
async fn reversed_trim_is_refused() {
    assert_invalid_field(json!({ "trim": { "startMs": 5000, "endMs": 2000 } }), "trim").await;
}

#[tokio::test]
async fn negative_trim_is_refused() {
    assert_invalid_field(json!({ "trim": { "startMs": i32::MIN, "endMs": 2000 } }), "trim").await;
}

#[tokio::test]
async fn trim_after_the_end_is_refused() {
    assert_invalid_field(json!({ "trim": { "startMs": 11_000, "endMs": 12_000 } }), "trim").await;
}

#[tokio::test]
async fn cover_outside_the_trim_is_refused() {
    assert_invalid_field(json!({ "trim": { "startMs": 5000, "endMs": 8000 }, "coverMs": 0 }), "coverMs")
        .await;
}

#[tokio::test]
async fn unknown_template_is_refused() {
    assert_invalid_field(json!({ "templateId": "unknown" }), "templateId").await;
}

#[tokio::test]
async fn title_over_40_characters_is_refused() {
    assert_invalid_field(json!({ "titleCard": { "title": "田".repeat(41) } }), "titleCard.title").await;
}

#[tokio::test]
async fn story_cannot_be_the_demo_reel() {
    let response = submit_still_video(1, json!({ "kind": "story", "isDemoReel": true })).await;

    response.assert_error(422, "not_portfolio_eligible");
}

#[tokio::test]
async fn photo_post_cannot_be_the_demo_reel() {
    let (_server, user) = spawn_server_with_user().await;
    let keys = [user.upload_test_image().await];

    let response = user.submit_reel(&keys, json!({ "kind": "post", "isDemoReel": true })).await;

    response.assert_error(422, "not_portfolio_eligible");
}

#[tokio::test]
async fn video_of_another_user_is_refused() {
    let (server, user) = spawn_server_with_user().await;
    let key = server.create_test_user("ben").await.upload_test_video(1).await;

    user.submit_reel(&[key], json!({})).await.assert_error(422, "media_unavailable");
}

#[tokio::test]
async fn video_among_photos_is_refused() {
    let (_server, user) = spawn_server_with_user().await;
    let keys = [user.upload_test_video(1).await, user.upload_test_image().await];

    user.submit_reel(&keys, json!({ "kind": "post" })).await.assert_error(422, "media_unavailable");
}
