//! Starts and stops the HTTP server, the Socket.IO server and the background workers.

use std::{
    net::{IpAddr, TcpListener},
    sync::Arc,
};

use actix_web::{
    App, HttpRequest, HttpResponse, HttpServer,
    middleware::{DefaultHeaders, from_fn},
    web::{self, Data, PathConfig},
};
use anyhow::Context;
use tokio::task::JoinHandle;
use tokio_util::sync::CancellationToken;

use crate::{
    chat::SocketServer,
    clock::Clock,
    config::Config,
    database,
    error::{ApiError, ApiResult},
    logging::log_request,
    mail::Mailer,
    metrics::{MetricSources, create_metrics_server, record_request},
    routes,
    screenplay::ScreenplayParser,
    state::AppState,
    wallet::TopUpProvider,
    workers,
};

const WORKER_POOL_SIZE: u32 = 10;
const SOCKET_POOL_SIZE: u32 = 8;
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;

/// Adds an entry point's own routes, ahead of the API's.
pub type ExtraRoutes = Arc<dyn Fn(&mut web::ServiceConfig) + Send + Sync>;

/// What an entry point hands to the server.
pub struct Dependencies {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub top_up_provider: Arc<dyn TopUpProvider>,
    pub screenplay_parser: Arc<ScreenplayParser>,
    pub extra_routes: ExtraRoutes,
    /// Headers added to every response.
    pub response_headers: Vec<(&'static str, &'static str)>,
}

pub struct Listeners {
    pub http: TcpListener,
    pub socket: TcpListener,
    pub metrics: Option<TcpListener>,
}

impl Listeners {
    pub fn bind(config: &Config) -> anyhow::Result<Self> {
        let bind_port = |variable_name: &str, host: IpAddr, port: u16| {
            TcpListener::bind((host, port))
                .with_context(|| format!("cannot listen on {variable_name} {port}"))
        };
        Ok(Self {
            http: bind_port("HTTP_PORT", config.http_host, config.http_port)?,
            socket: bind_port("SOCKET_PORT", config.http_host, config.socket_port)?,
            metrics: config
                .metrics_port
                .map(|port| bind_port("METRICS_PORT", config.metrics_host, port))
                .transpose()?,
        })
    }

    fn log_addresses(&self) -> std::io::Result<()> {
        let metrics_address = self.metrics.as_ref().map(TcpListener::local_addr).transpose()?;
        tracing::info!(
            address = %self.http.local_addr()?,
            socket_address = %self.socket.local_addr()?,
            metrics_address = metrics_address.map(tracing::field::display),
            "listening"
        );
        Ok(())
    }
}

pub struct RunningServer {
    pub state: AppState,
    shutdown: CancellationToken,
    tasks: Vec<JoinHandle<anyhow::Result<()>>>,
}

impl RunningServer {
    /// Stops accepting requests, and waits for those in progress and for running jobs.
    pub async fn stop(mut self) -> anyhow::Result<()> {
        self.shutdown.cancel();
        for task in self.tasks.drain(..) {
            task.await??;
        }
        Ok(())
    }

    /// Runs until SIGINT or SIGTERM, or until one of the server's tasks fails.
    pub async fn run_until_signal(self) -> anyhow::Result<()> {
        use tokio::signal::unix::{SignalKind, signal};
        let mut terminate_signal = signal(SignalKind::terminate())?;
        tokio::select! {
            _ = tokio::signal::ctrl_c() => {}
            _ = terminate_signal.recv() => {}
            _ = self.shutdown.cancelled() => {}
        }
        tracing::info!("shutting down");
        self.stop().await
    }

    fn spawn_task(&mut self, task: impl Future<Output = anyhow::Result<()>> + Send + 'static) {
        let shutdown_guard = self.shutdown.clone().drop_guard();
        self.tasks.push(tokio::spawn(async move {
            let _shutdown_guard = shutdown_guard;
            task.await
        }));
    }
}

impl Drop for RunningServer {
    fn drop(&mut self) {
        self.shutdown.cancel();
    }
}

pub async fn start_server(
    config: Config,
    listeners: Listeners,
    dependencies: Dependencies,
) -> anyhow::Result<RunningServer> {
    config.validate()?;
    std::fs::create_dir_all(&config.media_directory).context("cannot create MEDIA_DIRECTORY")?;
    let database_url = &config.database.database_url.clone();
    // A connection opened on an Actix thread dies with that thread, so the workers have their own pool.
    let worker_pool = database::connect_pool(database_url, WORKER_POOL_SIZE).await?;
    database::run_migrations(&worker_pool).await?;
    crate::wallet::check_stored_currency(&worker_pool, config.currency).await?;
    let state = AppState {
        pool: database::connect_request_pool(database_url, config.database.database_pool_size).await?,
        like_limiter: Arc::new(crate::posts::LikeLimiter::new(config.database.database_pool_size)),
        config: Arc::new(config),
        clock: dependencies.clock.clone(),
        mailer: dependencies.mailer.clone(),
        metrics: Arc::default(),
        top_up_provider: dependencies.top_up_provider.clone(),
        screenplay_parser: dependencies.screenplay_parser.clone(),
    };
    let worker_state = AppState { pool: worker_pool, ..state.clone() };
    let socket_pool = database::connect_pool(database_url, SOCKET_POOL_SIZE).await?;
    let socket_state = AppState { pool: socket_pool.clone(), ..state.clone() };
    listeners.log_addresses()?;
    let socket_server = SocketServer::create(socket_state, listeners.socket).await?;

    let metric_sources = MetricSources {
        state: state.clone(),
        pools: [
            ("requests", state.pool.clone()),
            ("jobs", worker_state.pool.clone()),
            ("sockets", socket_pool),
        ],
        count_sockets: Box::new(socket_server.create_socket_counter()),
    };

    let shutdown = CancellationToken::new();
    let http_server = create_http_server(state, listeners.http, dependencies)?;
    let mut server =
        RunningServer { state: worker_state.clone(), shutdown: shutdown.clone(), tasks: Vec::new() };
    server.spawn_task(run_http_server(http_server, shutdown.clone()));
    if let Some(listener) = listeners.metrics {
        server
            .spawn_task(run_http_server(create_metrics_server(metric_sources, listener)?, shutdown.clone()));
    }
    server.spawn_task(socket_server.run(shutdown.clone()));
    server.spawn_task(crate::notifications::relay_inbox_changes(worker_state.clone(), shutdown.clone()));
    server.spawn_task(workers::run_workers(worker_state, shutdown));
    Ok(server)
}

fn create_http_server(
    state: AppState,
    listener: TcpListener,
    dependencies: Dependencies,
) -> anyhow::Result<actix_web::dev::Server> {
    let worker_count = match state.config.http_worker_count {
        Some(worker_count) => worker_count,
        None => std::thread::available_parallelism()?,
    };
    let state = Data::new(state);
    let Dependencies { extra_routes, response_headers, .. } = dependencies;
    let server = HttpServer::new(move || {
        let default_headers = DefaultHeaders::new().add(("X-Content-Type-Options", "nosniff"));
        App::new()
            .wrap(from_fn(crate::moderation::guard_staff_paths))
            .wrap(response_headers.iter().copied().fold(default_headers, DefaultHeaders::add))
            .wrap(from_fn(record_request))
            .wrap(from_fn(log_request))
            .app_data(state.clone())
            .app_data(PathConfig::default().error_handler(|_, request| create_route_error(request).into()))
            .configure(|config| extra_routes(config))
            .configure(routes::configure_routes)
            .default_service(web::to(reject_unknown_route))
    });
    Ok(server
        .workers(worker_count.get())
        .disable_signals()
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run())
}

/// Stops through the handle, because `shutdown_signal` also stops every other server of the Actix system.
async fn run_http_server(
    mut server: actix_web::dev::Server,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    let handle = server.handle();
    tokio::select! {
        result = &mut server => Ok(result?),
        _ = shutdown.cancelled() => Ok(tokio::join!(handle.stop(true), server).1?),
    }
}

async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    Err(create_route_error(&request))
}

fn create_route_error(request: &HttpRequest) -> ApiError {
    ApiError::not_found(request.method().as_str(), request.path())
}
