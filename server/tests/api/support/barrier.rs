use sqlx::{AssertSqlSafe, Connection, PgConnection};

use super::wait_until;

/// Holds the server inside a database write, so that a test can inject a fault at an exact point.
pub struct WriteBarrier(PgConnection);

impl WriteBarrier {
    /// Holds each statement that causes `event`, such as "INSERT ON orders", for a row that meets `condition`.
    /// A transaction whose server is killed here rolls back.
    pub async fn block_statement(database_url: &str, event: &str, condition: &str) -> Self {
        Self::install(database_url, &format!("{event} FOR EACH ROW WHEN ({condition})")).await
    }

    /// Holds the commit that follows `event`. It completes on release, even if its server has been killed.
    pub async fn block_commit(database_url: &str, event: &str) -> Self {
        Self::install(database_url, &format!("{event} INITIALLY DEFERRED FOR EACH ROW")).await
    }

    async fn install(database_url: &str, trigger_clauses: &str) -> Self {
        let mut connection = PgConnection::connect(database_url).await.unwrap();
        let statements = format!(
            "CREATE FUNCTION wait_at_barrier() RETURNS trigger LANGUAGE plpgsql
                 AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
             CREATE CONSTRAINT TRIGGER wait_at_barrier AFTER {trigger_clauses}
                 EXECUTE FUNCTION wait_at_barrier();
             SELECT pg_advisory_lock(1)"
        );
        sqlx::raw_sql(AssertSqlSafe(statements)).execute(&mut connection).await.unwrap();
        Self(connection)
    }

    /// Returns the process id of the connection that is held.
    pub async fn wait_for_write(&mut self) -> i32 {
        let query = "SELECT pid FROM pg_stat_activity
                     WHERE datname = current_database() AND wait_event = 'advisory'";
        wait_until("a write reaches the barrier", async || {
            sqlx::query_scalar(query).fetch_optional(&mut self.0).await.unwrap()
        })
        .await
    }

    /// Returns once the transaction that was held has ended.
    pub async fn release(mut self) {
        let statements = "SELECT pg_advisory_unlock(1); SELECT pg_advisory_xact_lock(1)";
        sqlx::raw_sql(statements).execute(&mut self.0).await.unwrap();
    }
}
