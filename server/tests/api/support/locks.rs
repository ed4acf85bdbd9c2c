use super::{TestServer, wait_until};

impl TestServer {
    /// Waits until exactly `expected_count` connections to the test's database wait for a lock.
    pub async fn wait_for_lock_waiters(&self, expected_count: i64) {
        wait_until("the requests wait for the lock", async || {
            let statement = sqlx::query_scalar(
                "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
            );
            let waiter_count: i64 = statement.fetch_one(&self.pool).await.unwrap();
            (waiter_count == expected_count).then_some(())
        })
        .await;
    }
}
