//! Durable background jobs on apalis. A job runs at least once, so `run` must be safe to repeat.

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use serde::{Serialize, de::DeserializeOwned};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::state::AppState;

const MISSED_HEARTBEAT_COUNT: usize = 3;
/// Polling finds retried and recovered jobs, and all jobs once a database outage has ended the listener.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY_SECONDS: f64 = 3600.0;
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// The payload stays in the database after the job ends, so it holds ids and no secrets.
pub trait Job: Serialize + DeserializeOwned + Clone + Send + Sync + Unpin + 'static {
    const QUEUE_NAME: &'static str;
    /// The delay between attempts doubles from a second up to an hour, so 12 attempts span half an hour.
    const MAX_ATTEMPTS: usize;
    /// Jobs of this type that one server runs at a time.
    const CONCURRENCY: usize;

    fn run(self, state: &AppState) -> impl Future<Output = anyhow::Result<()>> + Send;
}

/// The job starts when `transaction` commits, and is dropped if it rolls back.
pub async fn enqueue_job<J: Job>(transaction: &mut PgConnection, job: &J) -> anyhow::Result<()> {
    let task = TaskBuilder::new(serde_json::to_vec(job)?).max_attempts(J::MAX_ATTEMPTS).build();
    apalis_postgres::queries::push_tasks(transaction, J::QUEUE_NAME, vec![task]).await?;
    Ok(())
}

pub fn register_worker<J: Job>(monitor: Monitor, state: &AppState) -> Monitor {
    let state = state.clone();
    monitor.register(move |restart_count| {
        let config = Config::default()
            .queue(J::QUEUE_NAME)
            .batch_size(J::CONCURRENCY)
            .heartbeat_interval(Duration::from_secs(state.config.job_heartbeat_seconds))
            .missed_heartbeats(MISSED_HEARTBEAT_COUNT);
        let backend = PostgresStorage::<J>::new(&state.pool)
            .with_config(config)
            .with_pubsub()
            .poll_with_interval(POLL_INTERVAL)
            .before_start(move |_| async move {
                if restart_count > 0 {
                    tokio::time::sleep(RESTART_DELAY).await;
                }
                Ok(())
            });
        // A worker that returns under its old name is never seen as dead, and its jobs stay Running.
        WorkerBuilder::new(format!("{}-{}", J::QUEUE_NAME, Uuid::new_v4()))
            .backend(backend)
            .concurrency(J::CONCURRENCY)
            .catch_panic()
            .data(state.clone())
            .build(run_job::<J>)
    })
}

async fn run_job<J: Job>(job: J, state: Data<AppState>, task_id: TaskId) -> Result<(), BoxDynError> {
    let result = job.run(&state).await;
    state.metrics.record_job_attempt(J::QUEUE_NAME, &result);
    if let Err(error) = &result {
        tracing::warn!(queue = J::QUEUE_NAME, error = format!("{error:#}"), "job attempt failed");
        delay_next_attempt(&state.pool, &task_id).await?;
    }
    Ok(result?)
}

// The apalis schema is outside this crate's migrations, so the statements below are not checked at compile time.

/// apalis fetches a failed job again at `run_at`. Its retry layer would wait inside the worker instead, where a
/// few failing jobs take all of `CONCURRENCY` and stop the queue.
async fn delay_next_attempt(pool: &PgPool, task_id: &TaskId) -> sqlx::Result<()> {
    sqlx::query(
        "UPDATE apalis.jobs SET run_at = now() + least(2 ^ attempts, $2) * interval '1 second' WHERE id = $1",
    )
    .bind(task_id.to_string())
    .bind(MAX_RETRY_DELAY_SECONDS)
    .execute(pool)
    .await?;
    Ok(())
}

#[derive(sqlx::FromRow)]
pub struct JobCount {
    pub queue_name: String,
    /// "waiting", "running", or "failed" once no attempt is left.
    pub state: String,
    pub job_count: i64,
}

pub async fn count_unfinished_jobs(pool: &PgPool) -> sqlx::Result<Vec<JobCount>> {
    sqlx::query_as(
        "SELECT job_type AS queue_name, count(*) AS job_count, CASE
             WHEN status IN ('Queued', 'Running') THEN 'running'
             WHEN status = 'Pending' OR (status = 'Failed' AND attempts < max_attempts) THEN 'waiting'
             ELSE 'failed'
         END AS state
         FROM apalis.jobs WHERE status <> 'Done' GROUP BY queue_name, state",
    )
    .fetch_all(pool)
    .await
}

pub async fn delete_finished_jobs(state: &AppState) -> anyhow::Result<()> {
    sqlx::raw_sql(
        "DELETE FROM apalis.jobs
         WHERE (status = 'Done' AND done_at < now() - interval '1 hour')
            OR ((status = 'Killed' OR attempts >= max_attempts) AND run_at < now() - interval '7 days');
         DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '7 days'
           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
