//! The media directory is full, or missing as an unmounted volume is.

use std::fs;

use chrono::TimeDelta;
use serde_json::json;
use setfolk::timers::run_due_timers;
use tempfile::TempDir;

use super::purchases::{audit_purchases, prepare_purchases, try_purchase};
use crate::{
    listings::fixtures::spawn_test_market,
    media::fixtures::generate_video,
    support::{Deployment, TestServer, get_id},
    video::support::spawn_server_with_user,
};

async fn fill_disk(deployment: &mut Deployment) {
    deployment.kill().await;
    deployment.start_with_full_disk().await;
}

async fn free_disk(deployment: &mut Deployment) {
    deployment.kill().await;
    deployment.start().await;
}

/// Runs `action` while the media directory does not exist, and then puts the directory back.
async fn run_without_media_directory(server: &TestServer, action: impl Future<Output = ()>) {
    let backup_directory = TempDir::new().unwrap();
    let backup_path = backup_directory.path().join("media");
    fs::rename(server.media_directory.path(), &backup_path).unwrap();
    action.await;
    fs::rename(backup_path, server.media_directory.path()).unwrap();
}

#[tokio::test]
async fn upload_to_a_full_disk_is_refused_and_leaves_nothing() {
    let (mut server, user) = spawn_server_with_user().await;
    let mut deployment = Deployment::take_over(&mut server).await;
    fill_disk(&mut deployment).await;

    let response = user.upload_file(generate_video(1).await).await;

    response.assert_error(507, "storage_unavailable");
    assert_eq!((server.count_rows("media").await, server.list_media_files()), (0, vec![]));
}

#[tokio::test]
async fn payments_and_stored_media_work_on_a_full_disk() {
    let mut market = spawn_test_market().await;
    let listing = prepare_purchases(&market).await;
    let mut deployment = Deployment::take_over(&mut market.server).await;
    let image = market.buyer.upload_test_image_media().await;
    fill_disk(&mut deployment).await;

    try_purchase(&market, &listing, 0).await;

    assert_eq!(audit_purchases(&market, &listing).await, (489_500, 99));
    assert_eq!(market.server.get_media_status(&image["url"]).await, 200);
}

#[tokio::test]
async fn post_that_fails_on_a_full_disk_can_be_retried() {
    let (mut server, user) = spawn_server_with_user().await;
    let mut deployment = Deployment::take_over(&mut server).await;
    let keys = [user.upload_test_video(1).await];
    fill_disk(&mut deployment).await;
    let post = user.submit_reel(&keys, json!({})).await.expect_success();
    assert_eq!(user.wait_for_post(&post, "failed").await["failureCode"], "storage_unavailable");

    free_disk(&mut deployment).await;
    user.post(&format!("/posts/{}/retry", get_id(&post)), json!({})).await.expect_success();

    assert_eq!(user.wait_for_post(&post, "published").await.get("failureCode"), None);
}

#[tokio::test]
async fn video_is_transcoded_when_the_media_directory_returns() {
    let (server, user) = spawn_server_with_user().await;
    let key = user.upload_test_video(1).await;

    run_without_media_directory(&server, async {
        server.attach_test_video(&user, &key).await.unwrap();
        let media = server.wait_for_media_field(&key, "failureCode").await;
        assert_eq!(media["failureCode"], "storage_unavailable");
    })
    .await;

    let media = server.wait_for_media_field(&key, "url").await;
    assert_eq!(media["failureCode"], json!(null));
    assert_eq!(server.get_media_status(&media["url"]).await, 200);
}

#[tokio::test]
async fn expired_files_are_deleted_when_the_media_directory_returns() {
    let (server, user) = spawn_server_with_user().await;
    user.upload_test_image().await;
    server.clock.advance(TimeDelta::days(8));

    run_without_media_directory(&server, async {
        assert!(run_due_timers(&server.state).await.is_err());
    })
    .await;
    run_due_timers(&server.state).await.unwrap();

    assert_eq!(server.list_media_files(), [""; 0]);
}
