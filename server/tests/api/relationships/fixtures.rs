use serde_json::{Value, json};

use crate::support::TestUser;

pub async fn follow_user(follower: &TestUser, followee: &TestUser) {
    follower.put(&format!("/users/{}/follow", followee.id), json!({})).await.expect_success();
}

/// Returns the requester's connection state.
pub async fn request_connection(requester: &TestUser, addressee: &TestUser) -> Value {
    let response = requester.put(&format!("/users/{}/connection", addressee.id), json!({})).await;
    response.expect_success()["connectionState"].clone()
}

pub async fn connect_users(first: &TestUser, second: &TestUser) {
    request_connection(first, second).await;
    request_connection(second, first).await;
}

pub async fn block_user(blocker: &TestUser, blocked: &TestUser) {
    blocker.put(&format!("/users/{}/block", blocked.id), json!({})).await.expect_success();
}
