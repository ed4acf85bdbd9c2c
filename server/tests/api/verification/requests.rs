use chrono::TimeDelta;
use serde_json::{Value, json};
use setfolk::verification::{erase_user_data, export_user_data};

use crate::{
    moderation::fixtures::{TestCommunity, get_media_status, spawn_test_community},
    support::{TestUser, pluck},
    users::fixtures::list_inbox_texts,
};

async fn get_latest_request(user: &TestUser) -> Value {
    user.get("/me/verification").await.expect_success()["latestRequest"].clone()
}

async fn list_cases(moderator: &TestUser) -> Value {
    moderator.get("/admin/verification-requests").await.expect_success()
}

#[actix_web::test]
async fn approval_shows_the_badge_to_other_users() {
    let TestCommunity { server: _server, author, viewer, moderator } = spawn_test_community().await;

    moderator.verify_user(&author).await;

    assert_eq!(viewer.get(&format!("/users/{}", author.id)).await.expect_success()["verified"], true);
    assert_eq!(list_inbox_texts(&author).await, ["You're verified. The badge now shows beside your name."]);
}

#[actix_web::test]
async fn rejection_shows_the_note_and_allows_a_new_request() {
    let TestCommunity { server: _server, author, moderator, .. } = spawn_test_community().await;
    let request = author.create_verification_request().await;

    moderator.decide_verification(&request, false, "The photo is blurred.").await.expect_success();

    let rejected = get_latest_request(&author).await;
    assert_eq!(
        (&rejected["status"], &rejected["note"]),
        (&json!("rejected"), &json!("The photo is blurred."))
    );
    assert_eq!(author.create_verification_request().await["status"], "pending");
}

#[actix_web::test]
async fn rejection_requires_a_note() {
    let TestCommunity { server: _server, author, moderator, .. } = spawn_test_community().await;
    let request = author.create_verification_request().await;

    moderator.decide_verification(&request, false, "  ").await.assert_error(422, "invalid_request");
}

#[actix_web::test]
async fn second_pending_request_is_refused() {
    let TestCommunity { server: _server, author, .. } = spawn_test_community().await;
    author.create_verification_request().await;

    author.request_verification().await.assert_error(409, "verification_pending");
}

#[actix_web::test]
async fn verified_user_cannot_request_again() {
    let TestCommunity { server: _server, author, moderator, .. } = spawn_test_community().await;
    moderator.verify_user(&author).await;

    author.request_verification().await.assert_error(409, "already_verified");
}

#[actix_web::test]
async fn evidence_of_another_user_is_refused() {
    let TestCommunity { server: _server, author, viewer, .. } = spawn_test_community().await;
    let body = json!({ "evidenceKeys": [viewer.upload_test_image().await] });

    author.post("/me/verification", body).await.assert_error(422, "media_unavailable");
}

#[actix_web::test]
async fn one_of_two_concurrent_decisions_gets_409() {
    let TestCommunity { server, author, moderator, .. } = spawn_test_community().await;
    let second_moderator = server.create_test_moderator("second").await;
    let request = author.create_verification_request().await;

    let (approval, rejection) = tokio::join!(
        moderator.decide_verification(&request, true, ""),
        second_moderator.decide_verification(&request, false, "Unclear."),
    );

    let mut statuses = [approval.status, rejection.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 409]);
}

#[actix_web::test]
async fn moderator_cannot_approve_their_own_request() {
    let TestCommunity { server: _server, moderator, .. } = spawn_test_community().await;
    let request = moderator.create_verification_request().await;

    moderator.decide_verification(&request, true, "").await.assert_error(403, "own_case");

    assert_eq!(get_latest_request(&moderator).await["status"], "pending");
}

#[actix_web::test]
async fn queue_lists_requests_of_others_oldest_first() {
    let TestCommunity { server: _server, author, viewer, moderator } = spawn_test_community().await;
    for user in [&viewer, &moderator, &author] {
        user.create_verification_request().await;
    }

    assert_eq!(pluck(&list_cases(&moderator).await, "/user/handle"), ["viewer", "author"]);
}

#[actix_web::test]
async fn revocation_removes_the_badge_and_tells_why() {
    let TestCommunity { server: _server, author, moderator, .. } = spawn_test_community().await;
    moderator.verify_user(&author).await;

    moderator.post_user_action(&author, "revoke-verification", "False credits.").await.expect_success();

    assert_eq!(author.get("/me").await.expect_success()["profile"]["verified"], false);
    assert_eq!(get_latest_request(&author).await["status"], "revoked");
    assert_eq!(list_inbox_texts(&author).await[0], "A moderator removed your verified badge: False credits.");
}

#[actix_web::test]
async fn revoking_an_unverified_user_gets_409() {
    let TestCommunity { server: _server, author, moderator, .. } = spawn_test_community().await;

    let response = moderator.post_user_action(&author, "revoke-verification", "False credits.").await;

    response.assert_error(409, "already_decided");
}

#[actix_web::test]
async fn evidence_is_deleted_30_days_after_the_decision() {
    let TestCommunity { server, author, moderator, .. } = spawn_test_community().await;
    moderator.verify_user(&author).await;
    let count_evidence = async || -> (i64, i64) {
        let sql =
            "SELECT (SELECT count(*) FROM media), count(*) FROM verification_requests WHERE statement <> ''";
        sqlx::query_as(sql).fetch_one(&server.pool).await.unwrap()
    };

    server.advance_clock(TimeDelta::days(29)).await;
    assert_eq!(count_evidence().await, (1, 1));
    server.advance_clock(TimeDelta::days(1)).await;
    assert_eq!(count_evidence().await, (0, 0));
}

#[actix_web::test]
async fn erasure_deletes_requests_and_their_evidence() {
    let TestCommunity { server, author, moderator, .. } = spawn_test_community().await;
    author.create_verification_request().await;
    let evidence = list_cases(&moderator).await["items"][0]["evidence"][0].clone();
    let mut connection = server.pool.acquire().await.unwrap();
    assert_eq!(export_user_data(&mut connection, author.id).await.unwrap()[0]["statement"], "My union card.");

    erase_user_data(&mut connection, author.id, server.state.clock.now()).await.unwrap();

    assert_eq!(export_user_data(&mut connection, author.id).await.unwrap(), json!([]));
    assert_eq!(get_media_status(&moderator, &evidence).await, 404);
}
