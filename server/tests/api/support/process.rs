use std::{
    path::Path,
    process::Stdio,
    sync::{Arc, Mutex},
};

use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, Command},
};

use super::{ApiClient, ApiResponse, server::build_server_arguments, wait_until};

/// The production binary as a child process, for tests that kill it or read its log.
pub struct ServerProcess {
    pub client: ApiClient,
    pub child: Child,
    log_entries: Arc<Mutex<Vec<Value>>>,
}

impl ServerProcess {
    pub async fn spawn(database_url: &str, media_directory: &Path, smtp_url: &str) -> Self {
        let mut child = Command::new(env!("CARGO_BIN_EXE_setfolk"))
            .arg("serve")
            .args(build_server_arguments(database_url, media_directory))
            .args(["--smtp-url", smtp_url, "--bank-transfer-details", "Example Bank 12345678"])
            .env("RUST_LOG", "setfolk=info,sqlx::query=debug")
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let mut log_lines = BufReader::new(child.stderr.take().unwrap()).lines();
        let log_entries: Arc<Mutex<Vec<Value>>> = Arc::default();
        let collected_entries = log_entries.clone();
        tokio::spawn(async move {
            while let Ok(Some(line)) = log_lines.next_line().await {
                match serde_json::from_str(&line) {
                    Ok(entry) => collected_entries.lock().unwrap().push(entry),
                    Err(_) => eprintln!("{line}"),
                }
            }
        });
        let base_url = wait_until("the server logs its address", async || {
            let entries = log_entries.lock().unwrap();
            entries.iter().find_map(|entry| Some(format!("http://{}", entry["fields"]["address"].as_str()?)))
        })
        .await;
        Self { client: ApiClient { base_url, access_token: None }, child, log_entries }
    }

    /// Counts the SQL statements that the server logged for the request behind `response`.
    pub async fn count_sql_statements(&self, response: &ApiResponse) -> usize {
        let request_id = response.headers["x-request-id"].to_str().unwrap();
        wait_until("the request is logged", async || {
            let entries = self.log_entries.lock().unwrap();
            let request_entries: Vec<&Value> =
                entries.iter().filter(|entry| entry["span"]["request_id"] == request_id).collect();
            let is_finished = request_entries.last()?["fields"]["message"] == "request finished";
            is_finished
                .then(|| request_entries.iter().filter(|entry| entry["target"] == "sqlx::query").count())
        })
        .await
    }

    /// Sends SIGKILL.
    pub async fn kill(mut self) {
        self.child.kill().await.unwrap();
    }
}
