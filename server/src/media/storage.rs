//! The layout of `MEDIA_DIRECTORY`: a directory for each key, and `tmp/` for work in progress.
//! A key's files are prepared in `tmp/` and renamed into position, so none is ever seen half-written.

use std::{
    io::{self, ErrorKind},
    path::{Path, PathBuf},
    time::Duration,
};

use tempfile::TempDir;
use tokio::fs;
use uuid::Uuid;

use super::process::ProcessingResult;
use crate::config::Config;

/// The upload as it arrived. It is never served.
pub const SOURCE_FILE_NAME: &str = "source";
pub const DISPLAY_FILE_NAME: &str = "display.jpg";
/// Optional: the display file stands in for it.
pub const CARD_FILE_NAME: &str = "card.jpg";
pub const THUMBNAIL_FILE_NAME: &str = "thumbnail.jpg";
pub const VIDEO_FILE_NAME: &str = "video.mp4";

pub struct MediaStorage {
    root: PathBuf,
}

impl MediaStorage {
    /// Paths are absolute, because child processes run in other working directories.
    pub fn new(config: &Config) -> ProcessingResult<Self> {
        Ok(Self { root: std::path::absolute(&config.media_directory)? })
    }

    /// The key's last byte is random, so it spreads keys evenly over 256 parent directories.
    pub fn get_directory(&self, key: Uuid) -> PathBuf {
        self.get_shard_directory(key).join(key.to_string())
    }

    /// The directory and its files are deleted when the result is dropped.
    pub async fn create_temporary_directory(&self) -> ProcessingResult<TempDir> {
        Ok(TempDir::new_in(self.ensure_temporary_root().await?)?)
    }

    /// Makes the files of `directory` durable, and moves them to the directory of `key`.
    pub async fn store_files(&self, directory: &Path, key: Uuid) -> ProcessingResult<()> {
        let key_directory = self.get_directory(key);
        ensure_directory(&self.get_shard_directory(key)).await?;
        ensure_directory(&key_directory).await?;
        let mut entries = fs::read_dir(directory).await?;
        while let Some(entry) = entries.next_entry().await? {
            fs::File::open(entry.path()).await?.sync_all().await?;
            fs::rename(entry.path(), key_directory.join(entry.file_name())).await?;
        }
        Ok(fs::File::open(key_directory).await?.sync_all().await?)
    }

    pub async fn delete_files(&self, key: Uuid) -> io::Result<()> {
        ignore_error(fs::remove_dir_all(self.get_directory(key)).await, ErrorKind::NotFound)
    }

    pub async fn delete_source(&self, key: Uuid) -> io::Result<()> {
        ignore_error(
            fs::remove_file(self.get_directory(key).join(SOURCE_FILE_NAME)).await,
            ErrorKind::NotFound,
        )
    }

    /// Deletes what a crashed server left behind. Ages follow the system time, which stamps the files.
    pub async fn delete_stale_temporary_directories(&self, max_age: Duration) -> io::Result<()> {
        let mut entries = fs::read_dir(self.ensure_temporary_root().await?).await?;
        while let Some(entry) = entries.next_entry().await? {
            let result = delete_directory_if_stale(&entry.path(), max_age).await;
            ignore_error(result, ErrorKind::NotFound)?;
        }
        Ok(())
    }

    fn get_shard_directory(&self, key: Uuid) -> PathBuf {
        self.root.join(format!("{:02x}", key.as_bytes()[15]))
    }

    async fn ensure_temporary_root(&self) -> io::Result<PathBuf> {
        let path = self.root.join("tmp");
        ensure_directory(&path).await?;
        Ok(path)
    }
}

/// Creates no parent: a missing `MEDIA_DIRECTORY` is an unmounted volume, and has to fail.
async fn ensure_directory(path: &Path) -> io::Result<()> {
    ignore_error(fs::create_dir(path).await, ErrorKind::AlreadyExists)
}

async fn delete_directory_if_stale(path: &Path, max_age: Duration) -> io::Result<()> {
    let age = fs::metadata(path).await?.modified()?.elapsed().unwrap_or_default();
    if age > max_age { fs::remove_dir_all(path).await } else { Ok(()) }
}

fn ignore_error(result: io::Result<()>, kind: ErrorKind) -> io::Result<()> {
    result.or_else(|error| if error.kind() == kind { Ok(()) } else { Err(error) })
}
