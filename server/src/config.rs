//! Settings, read from environment variables. `docs/configuration.md` describes each one.

use std::{net::IpAddr, path::PathBuf};

use clap::Args;
use iso_currency::Currency;

const MIN_SECRET_BYTES: usize = 32;

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Connections for requests. Background jobs use up to ten more, and sockets up to eight.
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,
}

#[derive(Args, Clone)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,

    #[arg(long, env, default_value = "127.0.0.1")]
    pub http_host: IpAddr,

    #[arg(long, env, default_value_t = 8080)]
    pub http_port: u16,

    #[arg(long, env, default_value_t = 8082)]
    pub socket_port: u16,

    /// Serves Prometheus metrics at /metrics, without authentication. Unset, nothing is served.
    #[arg(long, env)]
    pub metrics_port: Option<u16>,

    #[arg(long, env, default_value = "127.0.0.1")]
    pub metrics_host: IpAddr,

    /// Request threads. The default is one per core.
    #[arg(long, env)]
    pub http_worker_count: Option<std::num::NonZeroUsize>,

    /// The origin at which phones reach the API; media URLs start with it.
    #[arg(long, env, value_parser = parse_origin)]
    pub public_url: String,

    /// The origin at which phones reach Socket.IO. The default is PUBLIC_URL.
    #[arg(long, env, value_parser = parse_origin)]
    pub public_socket_url: Option<String>,

    /// Reverse proxies in front of the server, each of which appends to X-Forwarded-For.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Signs tokens, email codes and media URLs.
    #[arg(long, env, hide_env_values = true)]
    pub secret_key: String,

    #[arg(long, env)]
    pub media_directory: PathBuf,

    #[arg(long, env)]
    pub mail_from: lettre::message::Mailbox,

    #[arg(long, env)]
    pub support_email: lettre::Address,

    /// An ISO 4217 code.
    #[arg(long, env, default_value = "USD", value_parser = parse_currency)]
    pub currency: Currency,

    /// The price of one promoted impression, in minor units.
    #[arg(long, env, default_value_t = 1, value_parser = clap::value_parser!(i64).range(1..))]
    pub impression_price_minor: i64,

    /// A crashed server's jobs are taken over after three missed heartbeats.
    #[arg(long, env, default_value_t = 10, value_parser = clap::value_parser!(u64).range(1..))]
    pub job_heartbeat_seconds: u64,

    /// When due deadlines are applied, as a cron expression with seconds.
    #[arg(long, env, default_value = "*/15 * * * * *")]
    pub timer_schedule: cron::Schedule,
}

impl Config {
    /// Checks what clap cannot check without printing the secret in its error.
    pub fn validate(&self) -> anyhow::Result<()> {
        anyhow::ensure!(
            self.secret_key.len() >= MIN_SECRET_BYTES,
            "SECRET_KEY must be at least {MIN_SECRET_BYTES} bytes long"
        );
        Ok(())
    }
}

fn parse_origin(value: &str) -> Result<String, String> {
    if value.starts_with("https://") || value.starts_with("http://") {
        Ok(value.trim_end_matches('/').to_owned())
    } else {
        Err("the URL must start with https:// or http://".to_owned())
    }
}

fn parse_currency(value: &str) -> Result<Currency, String> {
    Currency::from_code(&value.to_uppercase())
        .filter(|currency| currency.exponent().is_some())
        .ok_or_else(|| format!("{value} is not an ISO 4217 currency code"))
}
