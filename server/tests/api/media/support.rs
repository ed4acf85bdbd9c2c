//! Uploads and downloads for the tests of every feature.

use std::path::{Path, PathBuf};

use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use serde_json::Value;
use tokio::sync::OnceCell;

use super::fixtures::{generate_png, generate_video};
use crate::support::{ApiClient, ApiResponse, TestServer};

static TEST_IMAGE: OnceCell<Vec<u8>> = OnceCell::const_new();

impl ApiClient {
    /// Uploads a 64x48 image, and returns its key.
    pub async fn upload_test_image(&self) -> String {
        get_key(&self.upload_test_image_media().await)
    }

    /// Like `upload_test_image`, and returns the whole `Media`.
    pub async fn upload_test_image_media(&self) -> Value {
        let image = TEST_IMAGE.get_or_init(|| generate_png("testsrc2=s=64x48")).await;
        self.upload_file(image.clone()).await.expect_success()
    }

    /// Uploads a 64x48 video with audio, and returns its key.
    pub async fn upload_test_video(&self, duration_seconds: u32) -> String {
        get_key(&self.upload_file(generate_video(duration_seconds).await).await.expect_success())
    }

    /// Declares every file as a JPEG, which the server must disregard.
    pub async fn upload_file(&self, file: Vec<u8>) -> ApiResponse {
        let part = Part::bytes(file).file_name("photo.jpg").mime_str("image/jpeg").unwrap();
        let form = Form::new().part("file", part);
        ApiResponse::receive(self.build_request(Method::POST, "/media").multipart(form)).await
    }
}

impl TestServer {
    /// Builds an anonymous request for a signed URL.
    pub fn request_media(&self, url: &Value) -> RequestBuilder {
        let path = url.as_str().unwrap().strip_prefix(&self.client.base_url).unwrap();
        self.client.build_request(Method::GET, path)
    }

    pub async fn get_media_status(&self, url: &Value) -> u16 {
        self.request_media(url).send().await.unwrap().status().as_u16()
    }

    pub async fn download_media(&self, url: &Value) -> Vec<u8> {
        let response = self.request_media(url).send().await.unwrap().error_for_status().unwrap();
        response.bytes().await.unwrap().into()
    }

    /// Returns the sorted names of all files in the media directory.
    pub fn list_media_files(&self) -> Vec<String> {
        let paths = list_files(self.media_directory.path());
        let mut names: Vec<String> =
            paths.iter().map(|path| path.file_name().unwrap().to_str().unwrap().to_owned()).collect();
        names.sort();
        names
    }
}

pub fn get_key(media: &Value) -> String {
    media["key"].as_str().unwrap().to_owned()
}

/// Skips a directory that a running job deletes meanwhile.
fn list_files(directory: &Path) -> Vec<PathBuf> {
    let paths = std::fs::read_dir(directory).into_iter().flatten().flatten().map(|entry| entry.path());
    paths.flat_map(|path| if path.is_dir() { list_files(&path) } else { vec![path] }).collect()
}
