use super::{TestServer, wait_until};

impl TestServer {
    /// Includes the email jobs that the outbox has yet to enqueue.
    pub async fn wait_for_jobs(&self) {
        let statement = "SELECT WHERE NOT EXISTS (SELECT FROM inbox_changes)
                           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE status <> 'Done')";
        wait_until("the jobs are done", async || {
            sqlx::query(statement).fetch_optional(&self.pool).await.unwrap()
        })
        .await;
    }
}
