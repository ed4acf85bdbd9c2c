//! The production binary, started outside the checkout from environment variables alone.

use serde_json::json;
use tempfile::TempDir;

use crate::{
    support::{ApiClient, Deployment, ServerProcess, SmtpServer, TestDatabase, spawn_test_server},
    video::support::spawn_server_with_user,
};

#[tokio::test]
async fn first_user_signs_up_on_an_empty_database() {
    let (database, media_directory) = (TestDatabase::create_empty().await, TempDir::new().unwrap());
    let smtp = SmtpServer::start().await;
    let process = ServerProcess::spawn(&database.url, media_directory.path(), &smtp.url).await;

    process.client.sign_up("ana@example.com").await;
    let message = smtp.wait_for_message("ana@example.com").await;
    let code = &message.split_once("Subject: ").unwrap().1[..6];
    let tokens = process.client.confirm_email("ana@example.com", code).await;

    let access_token = tokens["accessToken"].as_str().map(str::to_owned);
    ApiClient { access_token, ..process.client.clone() }.create_test_profile("ana").await;
    let metrics = process.scrape_metrics().await;
    let series = r#"setfolk_http_requests_total{method="POST",route="/me/profile",status="200"}"#;
    assert_eq!(metrics.get_value(series), Some(1));
    let account_count = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM accounts");
    assert_eq!(account_count.fetch_one(&mut database.connect().await).await.unwrap(), 1);
}

#[tokio::test]
async fn dev_routes_do_not_exist() {
    let mut server = spawn_test_server().await;
    let _deployment = Deployment::take_over(&mut server).await;
    let client = &server.client;

    let responses = [
        client.get("/dev/clock").await,
        client.get("/dev/mail?to=ana@example.com").await,
        client.post("/dev/clock/advance", json!({ "seconds": 1 })).await,
        client.post("/dev/moderators", json!({ "email": "ana@example.com" })).await,
    ];

    for response in responses {
        assert!(response.body["message"].as_str().unwrap().contains(" /dev/"), "{response:?}");
        assert_eq!((response.status, response.headers.get("access-control-allow-origin")), (404, None));
    }
}

#[tokio::test]
async fn top_up_waits_for_a_bank_transfer() {
    let (mut server, user) = spawn_server_with_user().await;
    let _deployment = Deployment::take_over(&mut server).await;

    let top_up = user.top_up(5000).await;

    assert_eq!(
        json!([top_up["status"], top_up["instructions"]]),
        json!(["pending", "Example Bank 12345678"])
    );
    assert_eq!(user.get_balance().await, 0);
}

#[tokio::test]
async fn metrics_are_off_without_metrics_port() {
    let mut server = spawn_test_server().await;
    let mut deployment = Deployment::take_over(&mut server).await;
    deployment.kill().await;

    deployment.settings.remove("METRICS_PORT");
    deployment.start().await;

    assert_eq!(deployment.get_process().addresses.metrics, None);
    server.client.get("/metrics").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn sigterm_stops_the_server_cleanly() {
    let mut server = spawn_test_server().await;
    let mut deployment = Deployment::take_over(&mut server).await;
    server.client.get("/health").await.expect_success();

    assert!(deployment.terminate().await.success());
}
