//! Runs libvips and FFmpeg as child processes, so a decoder crash cannot take the server down.

use std::{io, os::unix::process::ExitStatusExt, path::Path, process::Stdio, time::Duration};

use anyhow::anyhow;
use tokio::process::Command;

const MAX_LOGGED_STDERR_CHARS: usize = 2000;
const STORAGE_ERROR_MESSAGES: [&str; 3] = ["No space left on device", "quota exceeded", "File too large"];

/// The exit codes with which `nice` reports that it could not start the program.
const NICE_FAILURE_EXIT_CODES: std::ops::RangeInclusive<i32> = 125..=127;
/// SIGINT and SIGTERM, which a shutdown sends to the server's children too.
const SHUTDOWN_SIGNALS: [i32; 2] = [2, 15];
/// FFmpeg handles those signals and exits with this code.
const FFMPEG_SIGNAL_EXIT_CODE: i32 = 255;

#[derive(Debug, thiserror::Error)]
pub enum ProcessingError {
    #[error("input cannot be decoded: {0}")]
    Undecodable(String),
    #[error("processing exceeded its timeout ({0:?})")]
    TimedOut(Duration),
    #[error("MEDIA_DIRECTORY is unavailable: {0}")]
    StorageUnavailable(#[from] io::Error),
    #[error("child process was interrupted by a shutdown signal")]
    Interrupted,
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

pub type ProcessingResult<T> = Result<T, ProcessingError>;

/// The CPU priority of a child process. Both values yield to request handling.
#[derive(Clone, Copy)]
pub enum Priority {
    /// A request is waiting for the result.
    Request,
    Background,
}

/// Builds a command that runs in `working_directory`. Naming files relative to it keeps the configured
/// path away from the option syntax of both tools (`name[options]`, `protocol:name`, `%d`).
pub fn build_command(program: &str, working_directory: &Path, priority: Priority) -> Command {
    let niceness = match priority {
        Priority::Request => "5",
        Priority::Background => "10",
    };
    let mut command = Command::new("nice");
    command.args(["-n", niceness, program]).current_dir(working_directory);
    command.stdin(Stdio::null()).kill_on_drop(true);
    command
}

/// Returns the standard output of `command`, and kills the process when `timeout` elapses.
pub async fn run_command(command: &mut Command, timeout: Duration) -> ProcessingResult<String> {
    let output = tokio::time::timeout(timeout, command.output())
        .await
        .map_err(|_| ProcessingError::TimedOut(timeout))?
        .map_err(|error| anyhow!("cannot spawn {:?}: {error}", command.as_std()))?;
    let stderr = String::from_utf8_lossy(&output.stderr);
    // FFmpeg exits with 0 when only the end of its output cannot be written.
    if let Some(message) = STORAGE_ERROR_MESSAGES.into_iter().find(|message| stderr.contains(message)) {
        return Err(io::Error::other(message).into());
    }
    if output.status.success() {
        return Ok(String::from_utf8_lossy(&output.stdout).into_owned());
    }

    let message: String = stderr.trim().chars().take(MAX_LOGGED_STDERR_CHARS).collect();
    match (output.status.code(), output.status.signal()) {
        (Some(FFMPEG_SIGNAL_EXIT_CODE), _) => Err(ProcessingError::Interrupted),
        (_, Some(signal)) if SHUTDOWN_SIGNALS.contains(&signal) => Err(ProcessingError::Interrupted),
        (Some(code), _) if !NICE_FAILURE_EXIT_CODES.contains(&code) => {
            Err(ProcessingError::Undecodable(message))
        }
        _ => Err(anyhow!("child process ended with {}: {message}", output.status).into()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    async fn run_program(program: &str, arguments: &[&str], timeout_ms: u64) -> ProcessingResult<String> {
        let mut command = build_command(program, Path::new("."), Priority::Request);
        run_command(command.args(arguments), Duration::from_millis(timeout_ms)).await
    }

    #[tokio::test]
    async fn slow_process_times_out() {
        let result = run_program("sleep", &["30"], 50).await;

        assert!(matches!(result, Err(ProcessingError::TimedOut(_))));
    }

    #[tokio::test]
    async fn missing_program_is_an_internal_error() {
        let result = run_program("setfolk-missing-program", &[], 30_000).await;

        assert!(matches!(result, Err(ProcessingError::Internal(_))));
    }

    #[tokio::test]
    async fn terminated_process_is_interrupted() {
        let result = run_program("sh", &["-c", "kill -TERM $$"], 30_000).await;

        assert!(matches!(result, Err(ProcessingError::Interrupted)));
    }

    #[tokio::test]
    async fn full_disk_is_a_storage_error_with_any_exit_code() {
        for exit_code in [0, 1] {
            let script = format!("echo 'No space left on device' >&2; exit {exit_code}");

            let result = run_program("sh", &["-c", &script], 30_000).await;

            assert!(matches!(result, Err(ProcessingError::StorageUnavailable(_))), "{exit_code}");
        }
    }
}
