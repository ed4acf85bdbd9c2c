use sqlx::AssertSqlSafe;

use super::{TestServer, wait_until};

impl TestServer {
    /// `source` is a table, with an optional WHERE clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let statement = sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {source}")));
        statement.fetch_one(&self.pool).await.unwrap()
    }

    /// Also waits for the notifications whose emails are not yet jobs.
    pub async fn wait_for_jobs(&self) {
        wait_until("every job is done", async || {
            let is_done = self.count_rows("inbox_changes").await == 0
                && self.count_rows("apalis.jobs WHERE status <> 'Done'").await == 0;
            is_done.then_some(())
        })
        .await;
    }
}
