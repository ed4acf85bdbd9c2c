//! A queued email survives faults. These tests run the production binary against a real SMTP connection.

use serde_json::json;
use tempfile::TempDir;

use crate::support::{PASSWORD, ServerProcess, SmtpServer, TestDatabase, wait_until};

async fn sign_up(server: &ServerProcess) {
    let request =
        json!({ "email": "ana@example.com", "password": PASSWORD, "acceptsTerms": true, "isAdult": true });
    server.client.post("/auth/sign-up", request).await.expect_success();
}

#[tokio::test]
async fn email_is_sent_after_an_smtp_outage() {
    let (database, media_directory) = (TestDatabase::create().await, TempDir::new().unwrap());
    let smtp = SmtpServer::start().await;
    let server = ServerProcess::spawn(&database.url, media_directory.path(), &smtp.url).await;
    smtp.set_down(true);
    sign_up(&server).await;
    smtp.wait_for_refusal().await;

    smtp.set_down(false);

    assert!(smtp.wait_for_message().await.contains("To: ana@example.com"));
}

#[tokio::test]
async fn email_is_sent_after_a_server_crash() {
    let (database, media_directory) = (TestDatabase::create().await, TempDir::new().unwrap());
    let smtp = SmtpServer::start().await;
    let server = ServerProcess::spawn(&database.url, media_directory.path(), &smtp.url).await;
    smtp.set_down(true);
    sign_up(&server).await;
    smtp.wait_for_refusal().await;

    server.kill().await;
    smtp.set_down(false);
    let _restarted_server = ServerProcess::spawn(&database.url, media_directory.path(), &smtp.url).await;

    assert!(smtp.wait_for_message().await.contains("To: ana@example.com"));
}

#[tokio::test]
async fn email_is_sent_after_the_database_drops_its_connections() {
    let (database, media_directory) = (TestDatabase::create().await, TempDir::new().unwrap());
    let smtp = SmtpServer::start().await;
    let server = ServerProcess::spawn(&database.url, media_directory.path(), &smtp.url).await;
    smtp.set_down(true);
    sign_up(&server).await;
    smtp.wait_for_refusal().await;

    database.terminate_connections().await;
    wait_until("the server reconnects", async || {
        (server.client.get("/health").await.status == 200).then_some(())
    })
    .await;
    smtp.set_down(false);

    assert!(smtp.wait_for_message().await.contains("To: ana@example.com"));
}
