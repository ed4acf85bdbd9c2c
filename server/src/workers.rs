//! Runs the apalis workers: one for each job queue, and one that ticks the timers.

use std::time::Duration;

use apalis::prelude::*;
use apalis_cron::{CronScheduler, Tick};
use tokio_util::sync::CancellationToken;

use crate::{
    accounts::SendEmailCode, casting, jobs::register_worker, notifications, posts, state::AppState,
    timers::run_due_timers, video,
};

/// A job that is still running after this is taken over once the worker's heartbeat is missed.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn run_workers(state: AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    let monitor = register_worker::<SendEmailCode>(Monitor::new(), &state);
    let monitor = notifications::register_workers(monitor, &state);
    let monitor = video::register_workers(monitor, &state);
    let monitor = posts::register_workers(monitor, &state);
    let monitor = casting::register_workers(monitor, &state);
    let restart_shutdown = shutdown.clone();
    monitor
        .register(move |_| {
            WorkerBuilder::new("timers")
                .backend(CronScheduler::new(state.config.timer_schedule.clone()))
                .concurrency(1)
                .catch_panic()
                .data(state.clone())
                .build(handle_tick)
        })
        // By default a lost database connection stops a worker for good.
        .should_restart(move |worker, error| {
            let should_restart = !restart_shutdown.is_cancelled();
            if should_restart {
                tracing::warn!(worker = worker.name(), %error, "restarting worker");
            }
            should_restart
        })
        .shutdown_timeout(SHUTDOWN_TIMEOUT)
        .run_with_signal(async move {
            shutdown.cancelled().await;
            Ok(())
        })
        .await?;
    Ok(())
}

async fn handle_tick(_: Tick, state: Data<AppState>) -> Result<(), BoxDynError> {
    Ok(run_due_timers(&state).await?)
}
