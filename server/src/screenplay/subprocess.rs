//! Runs the parser in a child process, where a stack overflow, a decompression bomb or an endless loop ends only
//! that process.

use std::io::{self, Read};
use std::path::PathBuf;
use std::process::Stdio;
use std::time::Duration;

use tokio::io::AsyncWriteExt;
use tokio::process::{Child, Command};
use tokio::sync::Semaphore;

use super::{Breakdown, ScreenplayError, parse_screenplay};

const DEFAULT_TIMEOUT: Duration = Duration::from_secs(30);
const MAX_CONCURRENT_PROCESSES: usize = 2;
/// Limits the data segment to 512 MiB where the system enforces it, and writes no core dump.
const SHELL_SCRIPT: &str = r#"ulimit -c 0; ulimit -d 524288; exec "$0" parse-screenplay"#;

type ParseResult = Result<Breakdown, ScreenplayError>;

pub struct ScreenplayParser {
    executable_path: PathBuf,
    timeout: Duration,
    process_permits: Semaphore,
}

impl ScreenplayParser {
    /// `executable_path` is a binary whose `parse-screenplay` subcommand calls [`parse_standard_input`].
    pub fn new(executable_path: PathBuf) -> Self {
        Self {
            executable_path,
            timeout: DEFAULT_TIMEOUT,
            process_permits: Semaphore::new(MAX_CONCURRENT_PROCESSES),
        }
    }

    pub fn with_timeout(self, timeout: Duration) -> Self {
        Self { timeout, ..self }
    }

    /// The outer error is the server's fault, and the inner error is the file's.
    pub async fn parse(&self, bytes: &[u8]) -> anyhow::Result<ParseResult> {
        let _permit = self.process_permits.acquire().await?;
        let child = Command::new("/bin/sh")
            .args(["-c", SHELL_SCRIPT])
            .arg(&self.executable_path)
            .env_clear()
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()?;
        tokio::time::timeout(self.timeout, exchange_with_child(child, bytes)).await.unwrap_or_else(|_| {
            Ok(Err(ScreenplayError::UnreadableFile(format!(
                "parsing exceeded the timeout of {:?}",
                self.timeout
            ))))
        })
    }
}

async fn exchange_with_child(mut child: Child, bytes: &[u8]) -> anyhow::Result<ParseResult> {
    let write_result = match child.stdin.take() {
        Some(mut stdin) => stdin.write_all(bytes).await,
        None => Err(io::ErrorKind::BrokenPipe.into()),
    };
    let output = child.wait_with_output().await?;
    match output.status.code() {
        Some(0) => {
            write_result?;
            Ok(serde_json::from_slice(&output.stdout)?)
        }
        Some(code) => {
            anyhow::bail!(
                "parse-screenplay exited with code {code}: {}",
                String::from_utf8_lossy(&output.stderr)
            )
        }
        None => Ok(Err(ScreenplayError::UnreadableFile("parsing exceeded the memory limit".to_owned()))),
    }
}

/// The child's side: reads a screenplay from standard input and prints the result as JSON.
pub fn parse_standard_input() -> anyhow::Result<()> {
    let mut bytes = Vec::new();
    io::stdin().read_to_end(&mut bytes)?;
    println!("{}", serde_json::to_string(&parse_screenplay(&bytes))?);
    Ok(())
}
