use serde_json::json;
use setfolk::moderation::export_user_data;

use super::fixtures::{TestCommunity, spawn_test_community};
use crate::users::fixtures::pluck_all_pages;

#[actix_web::test]
async fn log_lists_every_decision_newest_first() {
    let TestCommunity { server: _server, author, viewer, moderator } = spawn_test_community().await;
    moderator.verify_user(&viewer).await;
    moderator.post_user_action(&author, "suspend", "Spam.").await.expect_success();
    moderator.post_user_action(&author, "restore", "Our mistake.").await.expect_success();

    let actions = pluck_all_pages(&moderator, "/admin/audit-log?limit=2", "/action").await;

    assert_eq!(actions, ["restore", "suspend", "approve"]);
}

#[actix_web::test]
async fn log_of_one_user_omits_other_users() {
    let TestCommunity { server: _server, author, viewer, moderator } = spawn_test_community().await;
    moderator.post_user_action(&author, "suspend", "Spam.").await.expect_success();
    moderator.post_user_action(&viewer, "suspend", "Fraud.").await.expect_success();

    let notes = pluck_all_pages(&moderator, &format!("/admin/audit-log?userId={}", author.id), "/note").await;

    assert_eq!(notes, ["Spam."]);
}

#[actix_web::test]
async fn overview_is_available_to_a_moderator_whom_the_user_blocked() {
    let community = spawn_test_community().await;
    community.open_post_case().await;
    community.author.block_user(&community.moderator).await;

    let overview =
        community.moderator.get(&format!("/admin/users/{}", community.author.id)).await.expect_success();

    assert_eq!((&overview["user"]["handle"], &overview["openCaseCount"]), (&json!("author"), &json!(1)));
}

#[actix_web::test]
async fn queue_counts_omit_the_moderators_own_cases() {
    let community = spawn_test_community().await;
    for user in [&community.author, &community.moderator] {
        user.create_verification_request().await;
        user.post_listing(json!({})).await.expect_success();
        community.viewer.report_as_spam("user", &user.id.to_string()).await.expect_success();
    }

    let counts = community.moderator.get("/admin/queue-counts").await.expect_success();

    assert_eq!(["reports", "verifications", "listings", "disputes"].map(|name| &counts[name]), [1, 1, 1, 0]);
}

#[actix_web::test]
async fn export_does_not_reveal_a_dismissed_report() {
    let community = spawn_test_community().await;
    for (action, note) in [("dismiss", "Harmless."), ("remove", "Spam.")] {
        let case = community.open_post_case().await;
        community.moderator.decide_report_case(&case, action, note).await.expect_success();
    }

    let mut connection = community.server.pool.acquire().await.unwrap();
    let decisions = export_user_data(&mut connection, community.author.id).await.unwrap();

    assert_eq!((decisions.as_array().unwrap().len(), &decisions[0]["note"]), (1, &json!("Spam.")));
}
