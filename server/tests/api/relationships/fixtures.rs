use serde_json::{Value, json};

use crate::support::{ApiClient, TestUser};

impl ApiClient {
    pub async fn follow_user(&self, user: &TestUser) {
        self.put(&format!("/users/{}/follow", user.id), json!({})).await.expect_success();
    }

    pub async fn block_user(&self, user: &TestUser) {
        self.put(&format!("/users/{}/block", user.id), json!({})).await.expect_success();
    }

    /// Returns the caller's connection state.
    pub async fn request_connection(&self, user: &TestUser) -> Value {
        let response = self.put(&format!("/users/{}/connection", user.id), json!({})).await;
        response.expect_success()["connectionState"].clone()
    }
}

pub async fn connect_users(first: &TestUser, second: &TestUser) {
    first.request_connection(second).await;
    second.request_connection(first).await;
}
