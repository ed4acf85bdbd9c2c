use std::fs;

use chrono::TimeDelta;
use serde_json::json;

use super::support::{block_rendering, generate_truncated_video, spawn_server_with_user};
use crate::{
    media::fixtures::generate_video,
    support::{get_id, wait_until},
};

#[tokio::test]
async fn post_deleted_during_its_job_leaves_no_file() {
    let (server, user) = spawn_server_with_user().await;
    let mut barrier = block_rendering(&server).await;
    let post = user.submit_video(generate_video(1).await, json!({})).await.expect_success();
    barrier.wait_for_write().await;

    user.delete(&format!("/posts/{}", get_id(&post))).await.expect_success();
    barrier.release().await;

    wait_until("the job is done", async || {
        let query = sqlx::query("SELECT FROM apalis.jobs WHERE job_type = 'render_post' AND status = 'Done'");
        query.fetch_optional(&server.pool).await.unwrap()
    })
    .await;
    server.advance_clock(TimeDelta::zero()).await;
    assert_eq!(server.list_media_files(), [""; 0]);
}

#[tokio::test]
async fn truncated_video_fails_with_its_cause_and_keeps_its_source() {
    let (server, user) = spawn_server_with_user().await;

    let post = user.submit_video(generate_truncated_video().await, json!({})).await.expect_success();

    assert_eq!(user.wait_for_post(&post, "failed").await["failureCode"], "media_unreadable");
    server.advance_clock(TimeDelta::days(30)).await;
    assert_eq!(server.list_media_files(), ["source", "thumbnail.jpg"]);
}

#[tokio::test]
async fn storage_failure_can_be_retried() {
    let (server, user) = spawn_server_with_user().await;
    let keys = [user.upload_test_video(1).await];
    let temporary_root = server.media_directory.path().join("tmp");
    fs::remove_dir_all(&temporary_root).unwrap();
    fs::write(&temporary_root, "not a directory").unwrap();
    let post = user.submit_reel(&keys, json!({})).await.expect_success();
    assert_eq!(user.wait_for_post(&post, "failed").await["failureCode"], "storage_unavailable");

    fs::remove_file(&temporary_root).unwrap();
    user.post(&format!("/posts/{}/retry", get_id(&post)), json!({})).await.expect_success();

    assert_eq!(user.wait_for_post(&post, "published").await.get("failureCode"), None);
}

#[tokio::test]
async fn only_the_author_can_retry() {
    let (server, user) = spawn_server_with_user().await;
    let post = user.submit_video(generate_truncated_video().await, json!({})).await.expect_success();
    user.wait_for_post(&post, "failed").await;
    let other_user = server.create_test_user("ben").await;

    let response = other_user.post(&format!("/posts/{}/retry", get_id(&post)), json!({})).await;

    response.assert_error(404, "not_found");
    assert_eq!(user.get(&format!("/posts/{}", get_id(&post))).await.body["status"], "failed");
}
