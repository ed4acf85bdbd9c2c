use std::{
    net::SocketAddr,
    path::Path,
    process::{ExitStatus, Stdio},
    sync::{Arc, Mutex},
};

use serde::Deserialize;
use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, BufReader},
    process::{Child, ChildStderr, Command},
};

use super::{
    ApiClient, ApiResponse,
    server::{Settings, build_server_settings},
    wait_until,
};

type LogEntries = Arc<Mutex<Vec<Value>>>;

/// The fields of the server's "listening" log entry.
#[derive(Clone, Copy, Deserialize)]
pub struct ListeningAddresses {
    #[serde(rename = "address")]
    pub http: SocketAddr,
    #[serde(rename = "socket_address")]
    pub socket: SocketAddr,
    #[serde(rename = "metrics_address")]
    pub metrics: Option<SocketAddr>,
}

/// The production binary as a child process, outside the checkout and set up by environment variables alone.
pub struct ServerProcess {
    pub client: ApiClient,
    pub addresses: ListeningAddresses,
    child: Child,
    log_entries: LogEntries,
}

pub fn build_process_settings(database_url: &str, media_directory: &Path, smtp_url: &str) -> Settings {
    let mut settings = build_server_settings(database_url, media_directory);
    let process_settings = [
        ("SMTP_URL", smtp_url),
        ("BANK_TRANSFER_DETAILS", "Example Bank 12345678"),
        ("JOB_HEARTBEAT_SECONDS", "1"),
        ("RUST_LOG", "setfolk=info,sqlx::query=debug"),
    ];
    settings.extend(process_settings.map(|(name, value)| (name, value.to_owned())));
    settings
}

impl ServerProcess {
    pub async fn spawn(database_url: &str, media_directory: &Path, smtp_url: &str) -> Self {
        Self::spawn_with(&build_process_settings(database_url, media_directory, smtp_url), "").await
    }

    /// `shell_setup` runs in a shell, which the server then replaces.
    pub async fn spawn_with(settings: &Settings, shell_setup: &str) -> Self {
        let mut child = Command::new("sh")
            .args(["-c", &format!("{shell_setup}\nexec \"$0\" serve"), env!("CARGO_BIN_EXE_setfolk")])
            .envs(settings)
            .current_dir(std::env::temp_dir())
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let log_entries = LogEntries::default();
        tokio::spawn(collect_log_entries(child.stderr.take().unwrap(), log_entries.clone()));
        let addresses = wait_until("the server logs its addresses", async || {
            let entries = log_entries.lock().unwrap();
            entries.iter().find_map(|entry| ListeningAddresses::deserialize(&entry["fields"]).ok())
        })
        .await;
        let client = ApiClient { base_url: format!("http://{}", addresses.http), access_token: None };
        Self { client, addresses, child, log_entries }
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

    /// Returns the error of the first failed job attempt.
    pub async fn wait_for_job_failure(&self) -> String {
        wait_until("a job attempt fails", async || {
            let entries = self.log_entries.lock().unwrap();
            let entry = entries.iter().find(|entry| entry["fields"]["message"] == "job attempt failed")?;
            entry["fields"]["error"].as_str().map(str::to_owned)
        })
        .await
    }

    /// Sends a signal, such as "KILL", and waits for the process to exit.
    pub async fn stop(mut self, signal_name: &str) -> ExitStatus {
        let command = format!("kill -s {signal_name} {}", self.child.id().unwrap());
        assert!(Command::new("sh").args(["-c", &command]).status().await.unwrap().success());
        self.child.wait().await.unwrap()
    }
}

/// Warnings and errors also go to the test's output.
async fn collect_log_entries(stderr: ChildStderr, log_entries: LogEntries) {
    let mut lines = BufReader::new(stderr).lines();
    while let Ok(Some(line)) = lines.next_line().await {
        let entry: Value = serde_json::from_str(&line).unwrap_or_default();
        if entry["level"] != "DEBUG" && entry["level"] != "INFO" {
            eprintln!("{line}");
        }
        log_entries.lock().unwrap().push(entry);
    }
}
