use serde_json::json;

use crate::support::{TestServer, TestUser, pluck, spawn_upgraded_server};

const POST_ID: &str = "00000000-0000-7000-8000-000000000001";

/// A tagged poll with the votes of two active users and a suspended one, as the first release stored it.
async fn spawn_server_with_old_poll() -> (TestServer, TestUser) {
    let fixture_sql = format!(
        "INSERT INTO users (id, handle, display_name, role, account_type, city, status, created_at)
         SELECT md5(handle)::uuid, handle, handle, 'Crew', 'person', 'London', status::user_status, '2026-01-01'
         FROM (VALUES ('ben', 'active'), ('cleo', 'active'), ('dev', 'suspended')) people (handle, status);
         INSERT INTO posts (id, author_id, kind, status, caption, tags, poll_options, poll_closes_at, created_at)
         VALUES ('{POST_ID}', md5('ben')::uuid, 'post', 'published', '#lens', '{{lens}}', '{{35,50}}',
                 '2026-01-02', '2026-01-01');
         INSERT INTO poll_votes SELECT '{POST_ID}', id, 1, '2026-01-01' FROM users"
    );
    let server = spawn_upgraded_server(60, &fixture_sql).await;
    let viewer = server.create_test_user("ana").await;
    (server, viewer)
}

#[tokio::test]
async fn old_poll_keeps_its_vote_counts() {
    let (_server, viewer) = spawn_server_with_old_poll().await;

    let post = viewer.get_post(POST_ID).await;

    let expected_options = json!([{ "text": "35", "voteCount": 0 }, { "text": "50", "voteCount": 2 }]);
    assert_eq!(post["poll"]["options"], expected_options);
}

#[tokio::test]
async fn old_post_is_listed_under_its_tag() {
    let (_server, viewer) = spawn_server_with_old_poll().await;

    let page = viewer.get("/tagged-posts?tag=lens").await.expect_success();

    assert_eq!(pluck(&page, "/id"), [POST_ID]);
}

#[tokio::test]
async fn old_users_count_towards_an_audience() {
    let (_server, viewer) = spawn_server_with_old_poll().await;
    let post_id = viewer.create_text_post("Hire me").await;

    let path = format!("/posts/{post_id}/promotion-estimate?budgetMinor=300&days=3");

    assert_eq!(viewer.get(&path).await.expect_success()["audienceCount"], 2);
}
