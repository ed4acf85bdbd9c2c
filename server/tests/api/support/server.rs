use std::{
    collections::BTreeMap,
    path::Path,
    sync::Arc,
    time::{Duration, Instant},
};

use chrono::TimeDelta;
use clap::Parser;
use setfolk::{
    config::Config,
    database::connect_pool,
    server::{Dependencies, Listeners, RunningServer, start_server},
    state::AppState,
    timers::run_due_timers,
};
use setfolk_dev::{AdjustableClock, CapturingMailer, create_dev_dependencies};
use sqlx::PgPool;
use tempfile::TempDir;

use super::{ApiClient, TestDatabase};

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);
/// Every test starts at this time, so that its dates can be literals.
const START_TIME: &str = "2027-01-04T12:00:00Z";

/// Environment variables by name.
pub type Settings = BTreeMap<&'static str, String>;

#[derive(Parser)]
struct TestArguments {
    #[command(flatten)]
    config: Config,
}

pub struct TestServer {
    /// An anonymous client.
    pub client: ApiClient,
    pub socket_url: String,
    pub state: AppState,
    pub pool: PgPool,
    pub clock: Arc<AdjustableClock>,
    pub mailer: Arc<CapturingMailer>,
    pub media_directory: Arc<TempDir>,
    /// Copies, which keep the ports after the server has stopped.
    pub listeners: Listeners,
    // Fields drop in order, so the server stops before its database is dropped.
    running_server: Option<RunningServer>,
    pub database: Arc<TestDatabase>,
}

pub async fn spawn_test_server() -> TestServer {
    spawn_test_server_with(|_, _| {}).await
}

pub async fn spawn_test_server_with(customize: impl FnOnce(&mut Config, &mut Dependencies)) -> TestServer {
    spawn_server_on(TestDatabase::create().await, customize).await
}

/// Applies the migrations up to `version`, runs `fixture_sql`, and starts a server, which applies the rest.
pub async fn spawn_upgraded_server(version: i64, fixture_sql: &str) -> TestServer {
    spawn_server_on(TestDatabase::create_at_version(version, fixture_sql).await, |_, _| {}).await
}

pub async fn spawn_server_on(
    database: TestDatabase,
    customize: impl FnOnce(&mut Config, &mut Dependencies),
) -> TestServer {
    let clock = Arc::new(AdjustableClock::default());
    clock.set_time(START_TIME.parse().unwrap());
    let media_directory = Arc::new(TempDir::new().unwrap());
    TestServer::start(Arc::new(database), media_directory, clock, Arc::default(), customize).await
}

/// The settings of a test's server. Timers run only when the test runs them.
pub fn build_server_settings(database_url: &str, media_directory: &Path) -> Settings {
    let settings = [
        ("DATABASE_URL", database_url),
        ("DATABASE_POOL_SIZE", "6"),
        ("MEDIA_DIRECTORY", media_directory.to_str().unwrap()),
        ("HTTP_HOST", "127.0.0.1"),
        ("HTTP_PORT", "0"),
        ("SOCKET_PORT", "0"),
        ("METRICS_PORT", "0"),
        ("HTTP_WORKER_COUNT", "1"),
        ("PUBLIC_URL", "http://127.0.0.1"),
        ("SECRET_KEY", "test-secret-key-of-at-least-32-bytes"),
        ("MAIL_FROM", "no-reply@setfolk.example"),
        ("SUPPORT_EMAIL", "support@setfolk.example"),
        ("TIMER_SCHEDULE", "0 0 0 29 2 *"),
    ];
    settings.map(|(name, value)| (name, value.to_owned())).into()
}

impl TestServer {
    async fn start(
        database: Arc<TestDatabase>,
        media_directory: Arc<TempDir>,
        clock: Arc<AdjustableClock>,
        mailer: Arc<CapturingMailer>,
        customize: impl FnOnce(&mut Config, &mut Dependencies),
    ) -> Self {
        let arguments = build_server_settings(&database.url, media_directory.path())
            .into_iter()
            .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")));
        let mut config = TestArguments::parse_from(["test".to_owned()].into_iter().chain(arguments)).config;
        let listeners = Listeners::bind(&config).unwrap();
        let base_url = format!("http://{}", listeners.http.local_addr().unwrap());
        let socket_url = format!("http://{}", listeners.socket.local_addr().unwrap());
        config.public_url = base_url.clone();
        let mut dependencies =
            create_dev_dependencies(clock.clone(), mailer.clone(), env!("CARGO_BIN_EXE_setfolk").into());
        customize(&mut config, &mut dependencies);
        let running_server = start_server(config, clone_listeners(&listeners), dependencies).await.unwrap();
        Self {
            client: ApiClient { base_url, access_token: None },
            socket_url,
            state: running_server.state.clone(),
            pool: running_server.state.pool.clone(),
            clock,
            mailer,
            media_directory,
            listeners,
            running_server: Some(running_server),
            database,
        }
    }

    /// Starts a second server on the same database, media directory and clock.
    pub async fn spawn_replica(&self) -> TestServer {
        self.spawn_replica_with(|_, _| {}).await
    }

    pub async fn spawn_replica_with(
        &self,
        customize: impl FnOnce(&mut Config, &mut Dependencies),
    ) -> TestServer {
        let (clock, mailer) = (self.clock.clone(), self.mailer.clone());
        Self::start(self.database.clone(), self.media_directory.clone(), clock, mailer, customize).await
    }

    /// Stops the server once its jobs are done. `pool` and `state` stay usable.
    pub async fn stop(&mut self) {
        self.wait_for_jobs().await;
        self.running_server.take().unwrap().stop().await.unwrap();
        // The server's idle connections would count towards PostgreSQL's limit until the test ends.
        self.pool = connect_pool(&self.database.url, 2).await.unwrap();
        self.state.pool = self.pool.clone();
    }

    /// Moves the clock and applies the deadlines that are then due. `self.clock.advance` only moves it.
    pub async fn advance_clock(&self, duration: TimeDelta) {
        self.clock.advance(duration);
        run_due_timers(&self.state).await.unwrap();
    }

    /// Like `advance_clock`, to an RFC 3339 time.
    pub async fn set_clock(&self, time: &str) {
        self.clock.set_time(time.parse().unwrap());
        run_due_timers(&self.state).await.unwrap();
    }
}

fn clone_listeners(listeners: &Listeners) -> Listeners {
    Listeners {
        http: listeners.http.try_clone().unwrap(),
        socket: listeners.socket.try_clone().unwrap(),
        metrics: listeners.metrics.as_ref().map(|listener| listener.try_clone().unwrap()),
    }
}

/// Polls until `get_result` returns a value.
pub async fn wait_until<T>(description: &str, mut get_result: impl AsyncFnMut() -> Option<T>) -> T {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    loop {
        if let Some(result) = get_result().await {
            return result;
        }
        assert!(Instant::now() < deadline, "timeout after {WAIT_TIMEOUT:?} waiting until {description}");
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
