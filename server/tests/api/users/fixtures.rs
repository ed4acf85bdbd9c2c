use serde_json::{Value, json};

use crate::support::{ApiResponse, LOS_ANGELES, TestServer, TestUser, pluck};

/// Saves the profile that `create_test_user` made, with the fields of `overrides`.
pub async fn put_profile(user: &TestUser, overrides: Value) -> ApiResponse {
    let handle = user.email.split('@').next().unwrap();
    let mut profile = json!({
        "displayName": format!("{handle} Test"),
        "handle": handle,
        "role": "Artist",
        "accountType": "person",
        "cityId": LOS_ANGELES,
        "bio": "",
        "skills": [],
        "disciplines": [],
        "languages": [],
    });
    profile.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    user.put("/me/profile", profile).await
}

pub async fn create_user_with_profile(server: &TestServer, handle: &str, overrides: Value) -> TestUser {
    let user = server.create_test_user(handle).await;
    put_profile(&user, overrides).await.expect_success();
    user
}

pub async fn create_test_users<const COUNT: usize>(
    server: &TestServer,
    handles: [&str; COUNT],
) -> [TestUser; COUNT] {
    let mut users = Vec::new();
    for handle in handles {
        users.push(server.create_test_user(handle).await);
    }
    users.try_into().ok().unwrap()
}

pub async fn get_profile(viewer: &TestUser, user: &TestUser) -> Value {
    viewer.get(&format!("/users/{}", user.id)).await.expect_success()
}

/// Returns the handles on the first page of a list of people.
pub async fn list_handles(viewer: &TestUser, path: &str) -> Vec<Value> {
    pluck(&viewer.get(path).await.expect_success(), "/handle")
}

/// Follows the cursors of `path`, which must have a query string, and returns the value at `pointer` of every item.
pub async fn pluck_all_pages(viewer: &TestUser, path: &str, pointer: &str) -> Vec<Value> {
    let mut page = viewer.get(path).await.expect_success();
    let mut values = pluck(&page, pointer);
    while let Some(cursor) = page["nextCursor"].as_str() {
        page = viewer.get(&format!("{path}&cursor={cursor}")).await.expect_success();
        values.extend(pluck(&page, pointer));
    }
    values
}

pub async fn set_user_status(server: &TestServer, user: &TestUser, status: &str) {
    let statement = sqlx::query("UPDATE users SET status = $2::user_status WHERE id = $1");
    statement.bind(user.id).bind(status).execute(&server.pool).await.unwrap();
}

/// Returns the texts in the user's inbox, newest first.
pub async fn list_inbox_texts(user: &TestUser) -> Vec<Value> {
    pluck(&user.get("/notifications").await.expect_success(), "/text")
}
