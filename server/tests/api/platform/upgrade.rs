use crate::support::{pluck, spawn_upgraded_server};

const FIRST_RELEASE_VERSION: i64 = 60;

#[tokio::test]
async fn user_of_the_first_release_is_found_after_the_upgrade() {
    let server = spawn_upgraded_server(
        FIRST_RELEASE_VERSION,
        "INSERT INTO users (id, handle, display_name, role, account_type, city_id, city, created_at)
         VALUES (gen_random_uuid(), 'meher', 'Meher Rao', 'Artist', 'person', 1275339, 'Mumbai', '2026-12-01')",
    )
    .await;
    let viewer = server.create_test_user("ana").await;

    let page = viewer.get("/users?query=meher").await.expect_success();

    assert_eq!(pluck(&page, "/displayName"), ["Meher Rao"]);
}
