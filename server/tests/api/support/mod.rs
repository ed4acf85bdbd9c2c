//! Runs the real server on a database of its own, and calls it as a client would.

mod barrier;
mod certificates;
mod client;
mod cluster;
mod database;
mod deployment;
mod locks;
mod metrics;
mod process;
mod queries;
mod server;
mod smtp;
mod users;

pub use barrier::WriteBarrier;
pub use certificates::TestCertificates;
pub use client::{ApiClient, ApiResponse, get_id, pluck};
pub use cluster::PostgresCluster;
pub use database::TestDatabase;
pub use deployment::Deployment;
pub use process::ServerProcess;
pub use server::{
    TestServer, spawn_server_on, spawn_test_server, spawn_test_server_with, spawn_upgraded_server, wait_until,
};
pub use smtp::{SmtpLogin, SmtpSecurity, SmtpServer, SmtpStatus, UNKNOWN_MAILBOX};
pub use users::{LONDON, LOS_ANGELES, MUMBAI, PASSWORD, TestUser};
