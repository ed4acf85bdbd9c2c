//! Builders of verification requests, for these tests and those of other features.

use serde_json::{Value, json};

use crate::support::{ApiResponse, TestUser, get_id};

impl TestUser {
    pub async fn request_verification(&self) -> ApiResponse {
        let body = json!({ "evidenceKeys": [self.upload_test_image().await], "statement": "My union card." });
        self.post("/me/verification", body).await
    }

    /// Returns the new request.
    pub async fn create_verification_request(&self) -> Value {
        self.request_verification().await.expect_success()["latestRequest"].clone()
    }

    pub async fn decide_verification(&self, request: &Value, is_approved: bool, note: &str) -> ApiResponse {
        let path = format!("/admin/verification-requests/{}/decision", get_id(request));
        self.post(&path, json!({ "isApproved": is_approved, "note": note })).await
    }

    /// Gives `user` the badge. `self` is a moderator.
    pub async fn verify_user(&self, user: &TestUser) {
        self.decide_verification(&user.create_verification_request().await, true, "").await.expect_success();
    }

    /// `action` is "suspend", "restore" or "revoke-verification". `self` is a moderator.
    pub async fn post_user_action(&self, user: &TestUser, action: &str, note: &str) -> ApiResponse {
        self.post(&format!("/admin/users/{}/{action}", user.id), json!({ "note": note })).await
    }
}
