use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;

use super::support::{block_rendering, spawn_server_with_user};
use crate::{media::fixtures::generate_video, support::get_id};

#[tokio::test]
async fn unrendered_post_is_visible_to_its_author_only() {
    let (server, user) = spawn_server_with_user().await;
    let viewer = server.create_test_user("ben").await;
    let _barrier = block_rendering(&server).await;

    let post = user.submit_video(generate_video(1).await, json!({})).await.expect_success();

    assert_eq!(json!([post["status"], post["media"][0]["url"]]), json!(["uploading", null]));
    viewer.get(&format!("/posts/{}", get_id(&post))).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn published_video_supports_range_requests() {
    let (server, user) = spawn_server_with_user().await;
    let post = user.publish_test_reel().await;

    let request = server.request_media(&post["media"][0]["url"]).header("Range", "bytes=0-1");
    let response = request.send().await.unwrap();

    assert_eq!(response.status(), 206);
    assert_eq!(response.headers()["content-type"], "video/mp4");
    assert_eq!(response.bytes().await.unwrap().len(), 2);
}

#[tokio::test]
async fn media_urls_are_the_same_on_a_later_request() {
    let (server, user) = spawn_server_with_user().await;
    let post = user.publish_test_reel().await;

    server.clock.advance(TimeDelta::hours(1));

    assert_eq!(user.wait_for_post(&post, "published").await["media"], post["media"]);
}

#[tokio::test]
async fn source_is_deleted_after_publication() {
    let (server, user) = spawn_server_with_user().await;
    user.publish_test_reel().await;

    server.advance_clock(TimeDelta::zero()).await;

    assert_eq!(server.list_media_files(), ["thumbnail.jpg", "video.mp4"]);
}

#[tokio::test]
async fn deleted_reel_has_no_url_and_no_files() {
    let (server, user) = spawn_server_with_user().await;
    let post = user.publish_test_reel().await;

    user.delete(&format!("/posts/{}", get_id(&post))).await.expect_success();

    assert_eq!(server.get_media_status(&post["media"][0]["url"]).await, 404);
    server.advance_clock(TimeDelta::zero()).await;
    assert_eq!(server.list_media_files(), [""; 0]);
}

#[tokio::test]
async fn story_lifetime_starts_at_publication() {
    let (server, user) = spawn_server_with_user().await;
    let barrier = block_rendering(&server).await;
    let story = user.submit_video(generate_video(1).await, json!({ "kind": "story" })).await.expect_success();

    server.set_clock("2027-01-04T15:00:00Z").await;
    barrier.release().await;

    let story = user.wait_for_post(&story, "published").await;
    let expires_at: DateTime<Utc> = story["expiresAt"].as_str().unwrap().parse().unwrap();
    assert_eq!(expires_at.format("%F %H").to_string(), "2027-01-05 15");
}

#[tokio::test]
async fn story_video_expires_with_the_story() {
    let (server, user) = spawn_server_with_user().await;
    let story = user.publish_video(generate_video(1).await, json!({ "kind": "story" })).await;
    server.clock.advance(TimeDelta::hours(23));
    let story = user.wait_for_post(&story, "published").await;

    server.clock.advance(TimeDelta::hours(1));

    assert_eq!(server.get_media_status(&story["media"][0]["url"]).await, 404);
}

#[tokio::test]
async fn video_becomes_the_demo_reel_when_it_is_published() {
    let (_server, user) = spawn_server_with_user().await;

    let post = user.publish_video(generate_video(1).await, json!({ "isDemoReel": true })).await;

    assert_eq!(post["isDemoReel"], true);
}

#[tokio::test]
async fn repeated_request_returns_the_same_post() {
    let (_server, user) = spawn_server_with_user().await;
    let request = json!({ "kind": "reel", "mediaKeys": [user.upload_test_video(1).await] });

    let first = user.post_with_key("/posts", request.clone(), "take-1").await.expect_success();
    let second = user.post_with_key("/posts", request, "take-1").await.expect_success();

    assert_eq!(second["id"], first["id"]);
}

#[tokio::test]
async fn card_url_of_a_video_serves_its_cover() {
    let (server, user) = spawn_server_with_user().await;
    let post = user.publish_test_reel().await;

    let card = server.download_media(&post["media"][0]["cardUrl"]).await;

    assert_eq!(card, server.download_media(&post["media"][0]["thumbnailUrl"]).await);
}
