use chrono::TimeDelta;
use serde_json::{Value, json};

use super::support::{PublishedVideo, spawn_server_with_user};
use crate::{
    media::{
        fixtures::{generate_png, read_color_name},
        support::get_key,
    },
    support::TestServer,
};

async fn publish_slideshow(photo_graphs: &[&str], fields: Value) -> (TestServer, PublishedVideo) {
    let (server, user) = spawn_server_with_user().await;
    let mut keys = Vec::new();
    for graph in photo_graphs {
        keys.push(get_key(&user.upload_file(generate_png(graph).await).await.expect_success()));
    }
    let post = user.submit_reel(&keys, fields).await.expect_success();
    let video = PublishedVideo::download(&server, &user.wait_for_post(&post, "published").await).await;
    (server, video)
}

#[tokio::test]
async fn photos_show_for_3_seconds_each_in_order() {
    let photos = ["color=red:s=48x64", "color=blue:s=48x64", "color=white:s=48x64"];

    let (_server, video) = publish_slideshow(&photos, json!({})).await;

    assert_eq!(video.media["durationMs"], 9000);
    assert_eq!(read_color_name(&video.file, 2900, 0.5, 0.5).await, "red");
    assert_eq!(read_color_name(&video.file, 3500, 0.5, 0.5).await, "blue");
    assert_eq!(read_color_name(&video.file, 8900, 0.5, 0.5).await, "white");
}

#[tokio::test]
async fn photo_of_another_shape_is_centred_on_black() {
    let (_server, video) = publish_slideshow(&["color=red:s=48x96", "color=white:s=90x30"], json!({})).await;

    assert_eq!(video.get_size(), json!([48, 96]));
    assert_eq!(read_color_name(&video.file, 4000, 0.5, 0.1).await, "black");
    assert_eq!(read_color_name(&video.file, 4000, 0.5, 0.5).await, "white");
}

#[tokio::test]
async fn template_with_an_aspect_ratio_crops_every_photo() {
    let photos = ["color=red:s=160x160", "color=white:s=90x30"];

    let (_server, video) = publish_slideshow(&photos, json!({ "templateId": "on_set" })).await;

    assert_eq!(video.get_size(), json!([90, 160]));
    assert_eq!(read_color_name(&video.file, 4000, 0.5, 0.02).await, "white");
}

#[tokio::test]
async fn single_photo_is_replaced_by_the_video() {
    let (server, _) = publish_slideshow(&["color=red:s=48x64"], json!({})).await;

    server.advance_clock(TimeDelta::zero()).await;

    assert_eq!(server.list_media_files(), ["thumbnail.jpg", "video.mp4"]);
}

#[tokio::test]
async fn slideshow_cannot_be_trimmed() {
    let (_server, user) = spawn_server_with_user().await;
    let keys = [user.upload_test_image().await];

    let response = user.submit_reel(&keys, json!({ "trim": { "startMs": 0, "endMs": 1000 } })).await;

    response.assert_error(422, "invalid_request");
}
