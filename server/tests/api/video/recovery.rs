use std::fs;

use chrono::TimeDelta;
use serde_json::json;
use tempfile::TempDir;

use super::support::{JobBarrier, generate_truncated_video, spawn_server_with_user};
use crate::{
    media::fixtures::generate_video,
    support::{
        ApiClient, LOS_ANGELES, PASSWORD, ServerProcess, SmtpServer, TestDatabase, get_id, wait_until,
    },
};

async fn create_user_by_email(server: &ServerProcess, smtp: &SmtpServer) -> ApiClient {
    let email = "ana@example.com";
    let sign_up = json!({ "email": email, "password": PASSWORD, "acceptsTerms": true, "isAdult": true });
    server.client.post("/auth/sign-up", sign_up).await.expect_success();
    let message = smtp.wait_for_message().await;
    let confirmation = json!({ "email": email, "code": message.split_once("Subject: ").unwrap().1[..6], "password": PASSWORD });
    let tokens = server.client.post("/auth/confirm-email", confirmation).await.expect_success();
    let user = ApiClient {
        access_token: tokens["accessToken"].as_str().map(str::to_owned),
        ..server.client.clone()
    };
    let profile = json!({ "displayName": "Ana", "handle": "ana", "role": "Crew", "accountType": "person", "cityId": LOS_ANGELES });
    user.post("/me/profile", profile).await.expect_success();
    user
}

#[tokio::test]
async fn post_is_published_after_a_crash_during_its_job() {
    let (database, media_directory) = (TestDatabase::create().await, TempDir::new().unwrap());
    let smtp = SmtpServer::start().await;
    let server = ServerProcess::spawn(&database.url, media_directory.path(), &smtp.url).await;
    let user = create_user_by_email(&server, &smtp).await;
    let mut barrier = JobBarrier::install(&database.url).await;
    let post = user.submit_video(generate_video(1).await, json!({})).await.expect_success();
    barrier.wait_for_job().await;

    server.kill().await;
    barrier.release().await;
    let server = ServerProcess::spawn(&database.url, media_directory.path(), &smtp.url).await;

    let user = ApiClient { base_url: server.client.base_url.clone(), ..user };
    assert!(user.wait_for_post(&post, "published").await["media"][0]["url"].is_string());
}

#[tokio::test]
async fn post_deleted_during_its_job_leaves_no_file() {
    let (server, user) = spawn_server_with_user().await;
    let mut barrier = JobBarrier::install(&server.database.url).await;
    let post = user.submit_video(generate_video(1).await, json!({})).await.expect_success();
    barrier.wait_for_job().await;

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
