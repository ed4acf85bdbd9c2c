use std::sync::LazyLock;

use reqwest::{Client, Method, RequestBuilder, header::HeaderMap};
use serde_json::Value;
use uuid::Uuid;

// Without pooling, no connection outlives the runtime of the test that opened it.
static HTTP_CLIENT: LazyLock<Client> =
    LazyLock::new(|| Client::builder().no_proxy().pool_max_idle_per_host(0).build().unwrap());

#[derive(Clone)]
pub struct ApiClient {
    pub base_url: String,
    pub access_token: Option<String>,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Value,
}

impl ApiClient {
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = HTTP_CLIENT.request(method, format!("{}{path}", self.base_url));
        match &self.access_token {
            Some(access_token) => request.bearer_auth(access_token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::GET, path)).await
    }

    /// Sends a new `Idempotency-Key`.
    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        self.post_with_key(path, body, &Uuid::new_v4().to_string()).await
    }

    pub async fn post_with_key(&self, path: &str, body: Value, key: &str) -> ApiResponse {
        ApiResponse::receive(
            self.build_request(Method::POST, path).header("Idempotency-Key", key).json(&body),
        )
        .await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::DELETE, path)).await
    }
}

impl ApiResponse {
    /// `body` is null when the response is not JSON.
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        Self { status, headers, body: response.json().await.unwrap_or(Value::Null) }
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "expected 2xx, received {}: {}", self.status, self.body);
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (expected_status, Some(expected_code)),
            "{}",
            self.body
        );
    }
}

#[track_caller]
pub fn get_id(entity: &Value) -> &str {
    entity["id"].as_str().unwrap()
}

/// Returns the value at a JSON pointer, such as `/author/handle`, of each item of a page.
#[track_caller]
pub fn pluck(page: &Value, pointer: &str) -> Vec<Value> {
    page["items"].as_array().unwrap().iter().map(|item| item.pointer(pointer).unwrap().clone()).collect()
}
