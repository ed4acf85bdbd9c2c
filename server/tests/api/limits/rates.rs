use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;

use crate::{
    chat::fixtures::{build_message, spawn_server_with_pair},
    media::fixtures::generate_png,
    support::{ApiResponse, PASSWORD, TestServer, spawn_test_server_with},
    users::fixtures::create_test_users,
    video::support::spawn_server_with_user,
};

/// Stands in for sending the requests, which would take minutes.
async fn set_request_count(server: &TestServer, limit_name: &str, request_count: i32) {
    let statement = sqlx::query("UPDATE rate_limit_windows SET request_count = $2 WHERE name = $1");
    let result = statement.bind(limit_name).bind(request_count).execute(&server.pool).await.unwrap();
    assert!(result.rows_affected() > 0, "{limit_name} has counted no request");
}

/// Checks that request number `max_count` is accepted, and that the next is refused until `Retry-After` has passed.
async fn assert_rate_limit(
    server: &TestServer,
    limit_name: &str,
    max_count: i32,
    send_request: impl AsyncFn() -> ApiResponse,
) {
    send_request().await.expect_success();
    set_request_count(server, limit_name, max_count - 1).await;
    send_request().await.expect_success();

    let refusal = send_request().await;

    refusal.assert_error(429, "rate_limited");
    let retry_after_seconds = refusal.headers["retry-after"].to_str().unwrap().parse().unwrap();
    server.clock.advance(TimeDelta::seconds(retry_after_seconds));
    send_request().await.expect_success();
}

#[actix_web::test]
async fn sign_in_is_limited_by_email_and_by_address() {
    let (server, user) = spawn_server_with_user().await;
    let credentials = json!({ "email": user.email, "password": PASSWORD });
    let sign_in = async || server.client.post("/auth/sign-in", credentials.clone()).await;

    assert_rate_limit(&server, "sign_in_by_email", 30, &sign_in).await;
    assert_rate_limit(&server, "sign_in_by_address", 600, &sign_in).await;
}

#[actix_web::test]
async fn codes_are_limited_by_email_and_by_address() {
    let (server, user) = spawn_server_with_user().await;
    let request_code =
        async || server.client.post("/auth/request-password-reset", json!({ "email": user.email })).await;

    assert_rate_limit(&server, "code_by_email", 8, &request_code).await;
    assert_rate_limit(&server, "code_by_address", 300, &request_code).await;
}

#[actix_web::test]
async fn uploads_are_limited_by_account_and_by_address() {
    let (server, user) = spawn_server_with_user().await;
    let image = generate_png("color=s=8x8").await;
    let upload_image = async || user.upload_file(image.clone()).await;

    assert_rate_limit(&server, "upload_account", 300, &upload_image).await;
    assert_rate_limit(&server, "upload_address", 3000, &upload_image).await;
}

#[actix_web::test]
async fn reports_are_limited_by_user_and_by_address() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let report_user = async || ana.report_as_spam("user", &ben.id.to_string()).await;

    assert_rate_limit(&server, "report_by_user", 30, &report_user).await;
    assert_rate_limit(&server, "report_by_address", 600, &report_user).await;
}

#[actix_web::test]
async fn new_threads_are_limited_by_user_and_by_address() {
    for (limit_name, max_count) in [("new_thread_by_user", 60), ("new_thread_by_address", 1200)] {
        let server = spawn_test_server_with(|config, _| config.trusted_proxy_count = 1).await;
        let [ana, ben, cleo, dev] = create_test_users(&server, ["ana", "ben", "cleo", "dev"]).await;
        server.send_test_message(&ana, &ben, "Hello").await;
        set_request_count(&server, limit_name, max_count - 1).await;
        server.send_test_message(&ana, &cleo, "Hello").await;

        let refusal = server.connect_socket(&ana).await.send_message(build_message(&dev, "Hello")).await;

        assert_eq!(refusal["error"]["code"], "rate_limited", "{limit_name}");
    }
}

#[actix_web::test]
async fn address_is_the_entry_that_the_trusted_proxy_appended() {
    let server = spawn_test_server_with(|config, _| config.trusted_proxy_count = 1).await;
    let request = server.client.build_request(Method::POST, "/auth/resend-code");

    let request = request.header("x-forwarded-for", "198.51.100.1, 2001:db8:1:2:3:4:5:6");
    ApiResponse::receive(request.json(&json!({ "email": "ana@example.com" }))).await.expect_success();

    let statement = sqlx::query_scalar("SELECT key FROM rate_limit_windows WHERE name = 'code_by_address'");
    let key: String = statement.fetch_one(&server.pool).await.unwrap();
    assert_eq!(key, "2001:db8:1:2::");
}
