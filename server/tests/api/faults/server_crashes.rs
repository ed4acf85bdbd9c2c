//! The production binary receives SIGKILL and starts again.

use futures_util::{StreamExt, stream};
use reqwest::{
    Body, Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};

use super::purchases::{
    audit_purchases, prepare_purchases, purchase_during_fault, repeat_purchases, try_purchase,
};
use crate::{
    chat::fixtures::{build_message, spawn_server_with_pair},
    listings::fixtures::{TestMarket, spawn_test_market},
    media::fixtures::{generate_video, probe_file},
    support::{Deployment, WriteBarrier, pluck, wait_until},
    video::support::{block_rendering, spawn_server_with_user},
};

async fn spawn_deployed_market() -> (TestMarket, Value, Deployment) {
    let mut market = spawn_test_market().await;
    let listing = prepare_purchases(&market).await;
    let deployment = Deployment::take_over(&mut market.server).await;
    (market, listing, deployment)
}

async fn crash_at_barrier(deployment: &mut Deployment, mut barrier: WriteBarrier) {
    barrier.wait_for_write().await;
    deployment.kill().await;
    barrier.release().await;
    deployment.start().await;
}

#[tokio::test]
async fn payment_killed_before_its_commit_charges_nothing() {
    let (market, listing, mut deployment) = spawn_deployed_market().await;
    let database_url = &market.server.database.url;
    let barrier = WriteBarrier::block_statement(database_url, "INSERT ON ledger_entries", "true").await;

    let (order_id, ()) =
        tokio::join!(try_purchase(&market, &listing, 0), crash_at_barrier(&mut deployment, barrier));

    assert_eq!(order_id, None);
    assert_eq!(audit_purchases(&market, &listing).await, (500_000, 100));
}

#[tokio::test]
async fn payment_committed_without_an_answer_is_not_charged_again() {
    let (market, listing, mut deployment) = spawn_deployed_market().await;
    let barrier = WriteBarrier::block_commit(&market.server.database.url, "INSERT ON ledger_entries").await;
    let (order_id, ()) =
        tokio::join!(try_purchase(&market, &listing, 0), crash_at_barrier(&mut deployment, barrier));
    assert_eq!((order_id, audit_purchases(&market, &listing).await), (None, (489_500, 99)));

    let repeated_order_id = try_purchase(&market, &listing, 0).await;

    assert!(repeated_order_id.is_some());
    assert_eq!(audit_purchases(&market, &listing).await, (489_500, 99));
}

#[tokio::test]
async fn concurrent_payments_are_each_charged_once() {
    let (market, listing, mut deployment) = spawn_deployed_market().await;

    let order_ids = purchase_during_fault(&market, &listing, deployment.kill()).await;
    deployment.start().await;

    repeat_purchases(&market, &listing, &order_ids).await;
    assert_eq!(audit_purchases(&market, &listing).await, (185_000, 70));
}

#[tokio::test]
async fn only_the_acknowledged_upload_is_stored() {
    let (mut server, user) = spawn_server_with_user().await;
    let mut deployment = Deployment::take_over(&mut server).await;
    let image = user.upload_test_image_media().await;
    let file = server.download_media(&image["url"]).await;
    let endless_body = stream::iter([std::io::Result::Ok(vec![0; 1 << 20])]).chain(stream::pending());
    let form = Form::new().part("file", Part::stream(Body::wrap_stream(endless_body)));
    let upload = tokio::spawn(user.build_request(Method::POST, "/media").multipart(form).send());
    wait_until("the upload reaches the disk", async || {
        server.list_media_files().contains(&"source".to_owned()).then_some(())
    })
    .await;

    deployment.kill().await;
    deployment.start().await;

    assert!(upload.await.unwrap().is_err());
    assert_eq!(server.download_media(&image["url"]).await, file);
    assert_eq!(server.count_rows("media").await, 1);
}

#[tokio::test]
async fn post_killed_during_its_rendering_is_published_once() {
    let (mut server, user) = spawn_server_with_user().await;
    let mut deployment = Deployment::take_over(&mut server).await;
    let barrier = block_rendering(&server).await;
    let post = user.submit_video(generate_video(1).await, json!({})).await.expect_success();

    crash_at_barrier(&mut deployment, barrier).await;

    let post = user.wait_for_post(&post, "published").await;
    let probe = probe_file(&server.download_media(&post["media"][0]["url"]).await).await;
    assert_eq!(probe["streams"][0]["codec_name"], "h264");
    assert_eq!(server.count_rows("media WHERE expires_at IS NULL").await, 1);
}

#[tokio::test]
async fn video_killed_during_its_transcoding_becomes_playable() {
    let (mut server, user) = spawn_server_with_user().await;
    let mut deployment = Deployment::take_over(&mut server).await;
    let barrier =
        WriteBarrier::block_statement(&server.database.url, "UPDATE ON media", "NEW.is_ready").await;
    let key = user.upload_test_video(1).await;
    server.attach_test_video(&user, &key).await.unwrap();

    crash_at_barrier(&mut deployment, barrier).await;

    let media = server.wait_for_media_field(&key, "url").await;
    let probe = probe_file(&server.download_media(&media["url"]).await).await;
    assert_eq!(probe["streams"][0]["codec_name"], "h264");
}

#[tokio::test]
async fn message_committed_without_an_acknowledgement_is_stored_once() {
    let (mut server, ana, ben) = spawn_server_with_pair().await;
    let mut deployment = Deployment::take_over(&mut server).await;
    server.send_test_message(&ana, &ben, "Acknowledged").await;
    let barrier = WriteBarrier::block_commit(&server.database.url, "INSERT ON messages").await;
    let message = build_message(&ben, "Interrupted");
    let mut socket = server.connect_socket(&ana).await;
    socket.emit_events("message:send", std::slice::from_ref(&message)).await;
    crash_at_barrier(&mut deployment, barrier).await;

    let acknowledgement = server.connect_socket(&ana).await.send_message(message).await;

    assert_eq!(acknowledgement["message"]["sequence"], 2);
    assert_eq!(ben.pluck_messages(&ana, "/text").await, ["Interrupted", "Acknowledged"]);
    assert_eq!(pluck(&ben.get("/threads").await.expect_success(), "/unreadCount"), [2]);
}
