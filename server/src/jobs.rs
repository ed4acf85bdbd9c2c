//! Durable background jobs on apalis. A job runs at least once, so `run` must be safe to repeat.

use std::time::Duration;

use apalis::{
    layers::retry::{
        HasherRng, RetryPolicy,
        backoff::{ExponentialBackoffMaker, MakeBackoff},
    },
    prelude::*,
};
use apalis_postgres::{Config, PostgresStorage};
use serde::{Serialize, de::DeserializeOwned};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::state::AppState;

const MISSED_HEARTBEAT_COUNT: usize = 3;
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(300);
const RETRY_JITTER: f64 = 0.25;
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// The payload stays in the database after the job ends, so it holds ids and no secrets.
pub trait Job: Serialize + DeserializeOwned + Clone + Send + Sync + Unpin + 'static {
    const QUEUE_NAME: &'static str;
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
        let heartbeat_interval = Duration::from_secs(state.config.job_heartbeat_seconds);
        let config = Config::default()
            .queue(J::QUEUE_NAME)
            .batch_size(J::CONCURRENCY)
            .heartbeat_interval(heartbeat_interval)
            .missed_heartbeats(MISSED_HEARTBEAT_COUNT);
        let backend = PostgresStorage::<J>::new(&state.pool)
            .with_config(config)
            .with_pubsub()
            // Polling finds recovered jobs, and those announced while the listener was disconnected.
            .poll_with_interval(heartbeat_interval)
            .before_start(move |_| async move {
                if restart_count > 0 {
                    tokio::time::sleep(RESTART_DELAY).await;
                }
                Ok(())
            });
        let backoff = ExponentialBackoffMaker::new(
            FIRST_RETRY_DELAY,
            MAX_RETRY_DELAY,
            RETRY_JITTER,
            HasherRng::default(),
        )
        .expect("the backoff constants are valid")
        .make_backoff();
        // A worker that returns under its old name is never seen as dead, and its jobs stay Running.
        WorkerBuilder::new(format!("{}-{}", J::QUEUE_NAME, Uuid::new_v4()))
            .backend(backend)
            .concurrency(J::CONCURRENCY)
            .retry(RetryPolicy::retries(J::MAX_ATTEMPTS - 1).with_backoff(backoff))
            .catch_panic()
            .data(state.clone())
            .build(run_job::<J>)
    })
}

async fn run_job<J: Job>(job: J, state: Data<AppState>) -> Result<(), BoxDynError> {
    job.run(&state).await.map_err(|error| {
        tracing::warn!(queue = J::QUEUE_NAME, error = format!("{error:#}"), "job attempt failed");
        error.into()
    })
}

/// The apalis schema is outside this crate's migrations, so these statements are not checked at compile time.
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
