//! Serves `GET /metrics` on a port of its own, so that the API's proxy cannot publish it.

use std::{net::TcpListener, time::Duration};

use actix_web::{App, HttpResponse, HttpServer, dev::Server, get, web::Data};
use anyhow::Context;
use prometheus_client::{
    encoding::text::encode,
    metrics::{
        family::Family,
        gauge::{ConstGauge, Gauge},
    },
    registry::Registry,
};
use sqlx::PgPool;

use super::Label;
use crate::{error::ApiResult, jobs::count_unfinished_jobs, state::AppState};

const CONTENT_TYPE: &str = "application/openmetrics-text; version=1.0.0; charset=utf-8";
/// Shorter than Prometheus's scrape timeout, so that the other metrics arrive while the database is down.
const JOB_COUNT_TIMEOUT: Duration = Duration::from_secs(2);

pub struct MetricSources {
    pub state: AppState,
    pub pools: [(&'static str, PgPool); 3],
    pub count_sockets: Box<dyn Fn() -> usize + Send + Sync>,
}

pub fn create_metrics_server(sources: MetricSources, listener: TcpListener) -> std::io::Result<Server> {
    let sources = Data::new(sources);
    let server = HttpServer::new(move || App::new().app_data(sources.clone()).service(get_metrics));
    // A scraper's idle connection would otherwise delay the shutdown.
    Ok(server.workers(1).disable_signals().shutdown_timeout(0).listen(listener)?.run())
}

#[get("/metrics")]
async fn get_metrics(sources: Data<MetricSources>) -> ApiResult<HttpResponse> {
    let mut registry = Registry::with_prefix("setfolk");
    sources.state.metrics.register_all(&mut registry);
    register_pool_gauges(&mut registry, &sources.pools);
    let socket_count = (sources.count_sockets)() as i64;
    registry.register("open_sockets", "Authenticated Socket.IO connections", ConstGauge::new(socket_count));
    if let Err(error) = register_job_gauges(&mut registry, &sources.state.pool).await {
        tracing::warn!(error = format!("{error:#}"), "cannot count the unfinished jobs");
    }
    let mut body = String::new();
    encode(&mut body, &registry).context("cannot encode the metrics")?;
    Ok(HttpResponse::Ok().content_type(CONTENT_TYPE).body(body))
}

fn register_pool_gauges(registry: &mut Registry, pools: &[(&'static str, PgPool)]) {
    let connections = Family::<[Label; 2], Gauge>::default();
    let limits = Family::<[Label; 1], Gauge>::default();
    for (pool_name, pool) in pools {
        let pool_label = ("pool", *pool_name);
        let idle_count = pool.num_idle() as i64;
        let busy_count = (i64::from(pool.size()) - idle_count).max(0);
        connections.get_or_create(&[pool_label, ("state", "idle")]).set(idle_count);
        connections.get_or_create(&[pool_label, ("state", "busy")]).set(busy_count);
        limits.get_or_create(&[pool_label]).set(pool.options().get_max_connections().into());
    }
    registry.register("database_connections", "Open database connections", connections);
    registry.register("database_connection_limit", "Maximum size of a connection pool", limits);
}

async fn register_job_gauges(registry: &mut Registry, pool: &PgPool) -> anyhow::Result<()> {
    let jobs = Family::<[(&'static str, String); 2], Gauge>::default();
    for count in tokio::time::timeout(JOB_COUNT_TIMEOUT, count_unfinished_jobs(pool)).await?? {
        jobs.get_or_create(&[("queue", count.queue_name), ("state", count.state)]).set(count.job_count);
    }
    registry.register("jobs", "Unfinished background jobs of all replicas", jobs);
    Ok(())
}
