use serde_json::{Value, json};

use crate::support::{ApiClient, TestServer, TestUser, get_id};

impl ApiClient {
    /// Returns the post's id.
    pub async fn create_text_post(&self, caption: &str) -> String {
        get_id(&self.create_post(json!({ "kind": "post", "caption": caption })).await).to_owned()
    }

    /// Publishes one photo as a post or a story, and returns the whole `Post`.
    pub async fn create_photo_post(&self, kind: &str) -> Value {
        self.create_post(json!({ "kind": kind, "mediaKeys": [self.upload_test_image().await] })).await
    }

    pub async fn create_post(&self, request: Value) -> Value {
        self.post("/posts", request).await.expect_success()
    }

    pub async fn get_post(&self, post_id: &str) -> Value {
        self.get(&format!("/posts/{post_id}")).await.expect_success()
    }

    pub async fn like_post(&self, post_id: &str) {
        self.put(&format!("/posts/{post_id}/like"), json!({})).await.expect_success();
    }

    /// Returns the comment's id.
    pub async fn create_comment(&self, post_id: &str, text: &str) -> String {
        let response = self.post(&format!("/posts/{post_id}/comments"), json!({ "text": text })).await;
        get_id(&response.expect_success()).to_owned()
    }
}

impl TestServer {
    /// Returns the stored notification texts of a user, oldest first.
    pub async fn list_notification_texts(&self, user: &TestUser) -> Vec<String> {
        let query =
            sqlx::query_scalar("SELECT text FROM notifications WHERE recipient_id = $1 ORDER BY created_at");
        query.bind(user.id).fetch_all(&self.pool).await.unwrap()
    }
}
