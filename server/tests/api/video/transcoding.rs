//! `attach_video`, which other features call for a video that is not a post.

use serde_json::json;
use setfolk::error::ApiResult;

use super::support::{generate_truncated_video, spawn_server_with_user};
use crate::{
    media::{
        fixtures::{generate_video, probe_file},
        support::get_key,
    },
    support::{TestServer, TestUser, wait_until},
};

async fn upload_and_attach(server: &TestServer, user: &TestUser, video: Vec<u8>) -> ApiResult<String> {
    let key = get_key(&user.upload_file(video).await.expect_success());
    server.attach_test_video(user, &key).await?;
    Ok(key)
}

#[tokio::test]
async fn attached_video_gains_a_url_and_loses_its_source() {
    let (server, user) = spawn_server_with_user().await;
    let key = upload_and_attach(&server, &user, generate_video(1).await).await.unwrap();

    let media = server.wait_for_media_field(&key, "url").await;

    let probe = probe_file(&server.download_media(&media["url"]).await).await;
    assert_eq!(probe["streams"][0]["codec_name"], "h264");
    wait_until("the source is deleted", async || {
        (server.list_media_files() == ["thumbnail.jpg", "video.mp4"]).then_some(())
    })
    .await;
}

#[tokio::test]
async fn truncated_video_gains_a_failure_code() {
    let (server, user) = spawn_server_with_user().await;
    let key = upload_and_attach(&server, &user, generate_truncated_video().await).await.unwrap();

    let media = server.wait_for_media_field(&key, "failureCode").await;

    assert_eq!(json!([media["url"], media["failureCode"]]), json!([null, "media_unreadable"]));
}

#[tokio::test]
async fn video_over_the_limit_is_refused() {
    let (server, user) = spawn_server_with_user().await;

    let error = upload_and_attach(&server, &user, generate_video(13).await).await.unwrap_err();

    assert_eq!(json!(error)["code"], "video_too_long");
}
