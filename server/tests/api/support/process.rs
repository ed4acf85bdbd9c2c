use std::{path::Path, process::Stdio};

use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, Command},
};

use super::{ApiClient, server::build_server_arguments};

/// The production binary as a child process, for tests that kill it.
pub struct ServerProcess {
    pub client: ApiClient,
    pub child: Child,
}

impl ServerProcess {
    pub async fn spawn(database_url: &str, media_directory: &Path, smtp_url: &str) -> Self {
        let mut child = Command::new(env!("CARGO_BIN_EXE_setfolk"))
            .arg("serve")
            .args(build_server_arguments(database_url, media_directory))
            .args(["--smtp-url", smtp_url, "--bank-transfer-details", "Example Bank 12345678"])
            .env("RUST_LOG", "setfolk::server=info")
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let mut log_lines = BufReader::new(child.stderr.take().unwrap()).lines();
        let line = log_lines.next_line().await.unwrap().expect("the server logs its address");
        let entry: Value =
            serde_json::from_str(&line).unwrap_or_else(|_| panic!("the server failed: {line}"));
        tokio::spawn(async move { while let Ok(Some(_)) = log_lines.next_line().await {} });
        let base_url = format!("http://{}", entry["fields"]["address"].as_str().unwrap());
        Self { client: ApiClient { base_url, access_token: None }, child }
    }

    /// Sends SIGKILL.
    pub async fn kill(mut self) {
        self.child.kill().await.unwrap();
    }
}
