//! PostgreSQL crashes and recovers while the servers keep running.

use std::time::Duration;

use serde_json::json;

use super::purchases::{audit_purchases, prepare_purchases, purchase_during_fault, repeat_purchases};
use crate::{
    chat::fixtures::build_message,
    listings::fixtures::TestMarket,
    support::{PostgresCluster, TestDatabase, TestServer, WriteBarrier, spawn_server_on, wait_until},
    video::support::{block_rendering, spawn_server_with_user},
};

const DELIVERY_TIMEOUT: Duration = Duration::from_millis(500);

/// Returns the cluster first, so that it is dropped last.
async fn spawn_server_with_cluster() -> (PostgresCluster, TestServer) {
    let cluster = PostgresCluster::create().await;
    let database = TestDatabase::create_in(&cluster).await;
    (cluster, spawn_server_on(database, |config, _| config.job_heartbeat_seconds = 1).await)
}

/// The pools check a connection only after a second without use, so a request before then can still fail.
async fn restart_cluster(cluster: &PostgresCluster) {
    cluster.crash().await;
    tokio::time::sleep(Duration::from_secs(1)).await;
    cluster.start().await;
}

#[tokio::test]
async fn concurrent_payments_are_each_charged_once() {
    let (cluster, server) = spawn_server_with_cluster().await;
    let market = TestMarket::create(server).await;
    let listing = prepare_purchases(&market).await;

    let order_ids = purchase_during_fault(&market, &listing, restart_cluster(&cluster)).await;

    repeat_purchases(&market, &listing, &order_ids).await;
    assert_eq!(audit_purchases(&market, &listing).await, (185_000, 70));
}

#[tokio::test]
async fn request_cut_off_by_a_database_shutdown_is_a_503() {
    let (server, user) = spawn_server_with_user().await;
    let mut barrier = WriteBarrier::block_commit(&server.database.url, "INSERT ON ledger_entries").await;

    let (response, ()) = tokio::join!(user.post_top_up(1000), async {
        let statement = sqlx::query("SELECT pg_terminate_backend($1)").bind(barrier.wait_for_write().await);
        statement.execute(&server.pool).await.unwrap();
    });

    response.assert_error(503, "service_unavailable");
    assert_eq!(server.count_rows("ledger_entries").await, 0);
}

#[tokio::test]
async fn interrupted_job_runs_again() {
    let (cluster, server) = spawn_server_with_cluster().await;
    let user = server.create_test_user("ana").await;
    let mut barrier = block_rendering(&server).await;
    let keys = [user.upload_test_video(1).await];
    let post = user.submit_reel(&keys, json!({})).await.expect_success();
    barrier.wait_for_write().await;

    restart_cluster(&cluster).await;

    user.wait_for_post(&post, "published").await;
    assert_eq!(server.count_rows("media WHERE expires_at IS NULL").await, 1);
}

#[tokio::test]
async fn chat_between_replicas_resumes_after_an_outage_that_outlasts_the_pool_timeout() {
    let (cluster, server) = spawn_server_with_cluster().await;
    let replica = server.spawn_replica().await;
    let (ana, ben) = (server.create_test_user("ana").await, server.create_test_user("ben").await);
    server.send_test_message(&ana, &ben, "Before").await;
    let old_sockets = [server.connect_socket(&ana).await, replica.connect_socket(&ben).await];

    cluster.crash().await;
    // The health check then times out waiting for a connection, after the listeners have.
    tokio::time::sleep(Duration::from_secs(2)).await;
    replica.client.get("/health").await.assert_error(503, "service_unavailable");
    cluster.start().await;

    for mut socket in old_sockets {
        socket.wait_for_disconnect().await;
    }
    assert_eq!(ben.pluck_messages(&ana, "/text").await, ["Before"]);
    let (mut sender, mut recipient) = (server.connect_socket(&ana).await, replica.connect_socket(&ben).await);
    // An event is lost while a replica's listener is still reconnecting.
    let message = wait_until("a message reaches the other replica", async || {
        sender.send_message(build_message(&ben, "After")).await;
        tokio::time::timeout(DELIVERY_TIMEOUT, recipient.receive_event("message:new")).await.ok()
    })
    .await;
    assert_eq!(message["text"], "After");
}
