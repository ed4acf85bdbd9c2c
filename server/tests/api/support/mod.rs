//! Runs the real server on a database of its own, and calls it as a client would.

mod client;
mod database;
mod jobs;
mod locks;
mod process;
mod server;
mod smtp;
mod users;

pub use client::{ApiClient, ApiResponse, get_id, pluck};
pub use database::TestDatabase;
pub use process::ServerProcess;
pub use server::{TestServer, spawn_test_server, spawn_test_server_with, spawn_upgraded_server, wait_until};
pub use smtp::SmtpServer;
pub use users::{LONDON, LOS_ANGELES, MUMBAI, PASSWORD, TestUser};
