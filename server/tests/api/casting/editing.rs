use serde_json::json;

use super::fixtures::{build_call_request, get_call_path, spawn_test_casting};
use crate::support::pluck;

#[actix_web::test]
async fn unverified_user_cannot_publish() {
    let casting = spawn_test_casting().await;

    let response = casting.artist.post("/casting-calls", build_call_request(json!({}))).await;

    response.assert_error(403, "verification_required");
}

#[actix_web::test]
async fn unverified_user_keeps_a_draft_that_no_one_else_sees() {
    let casting = spawn_test_casting().await;

    let draft = casting
        .artist
        .create_casting_call(json!({ "title": "Idea", "roleNeeded": "", "isDraft": true }))
        .await;

    assert_eq!(pluck(&casting.artist.get("/me/casting-calls").await.body, "/title"), ["Idea"]);
    casting.creator.get(&get_call_path(&draft, "")).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn published_draft_is_listed() {
    let casting = spawn_test_casting().await;
    let draft = casting.creator.create_casting_call(json!({ "isDraft": true })).await;

    casting
        .creator
        .put(&get_call_path(&draft, ""), build_call_request(json!({ "title": "Sister" })))
        .await
        .expect_success();

    assert_eq!(pluck(&casting.artist.get("/casting-calls").await.body, "/title"), ["Sister", "Lead"]);
}

#[actix_web::test]
async fn losing_verification_stops_publishing_and_editing() {
    let casting = spawn_test_casting().await;
    let draft = casting.creator.create_casting_call(json!({ "isDraft": true })).await;

    casting.server.set_verified(&casting.creator, false).await;

    for call in [&draft, &casting.call] {
        let response = casting.creator.put(&get_call_path(call, ""), build_call_request(json!({}))).await;
        response.assert_error(403, "verification_required");
    }
}

#[actix_web::test]
async fn past_deadline_cannot_be_published() {
    let casting = spawn_test_casting().await;

    let response =
        casting.creator.post("/casting-calls", build_call_request(json!({ "deadline": "2027-05-31" }))).await;

    response.assert_error(422, "deadline_passed");
}

#[actix_web::test]
async fn extending_a_passed_deadline_accepts_applications_again() {
    let casting = spawn_test_casting().await;
    casting.server.set_clock("2027-06-14T19:00:00Z").await;

    let request = build_call_request(json!({ "deadline": "2027-06-20" }));
    let call = casting.creator.put(&get_call_path(&casting.call, ""), request).await.expect_success();

    assert_eq!(call["isAcceptingApplications"], true);
}

#[actix_web::test]
async fn invalid_field_is_named() {
    let casting = spawn_test_casting().await;
    let cases = [
        (json!({ "roleNeeded": " " }), "roleNeeded"),
        (json!({ "ageMin": 30, "ageMax": 20 }), "ageMax"),
        (json!({ "deadline": "9999-01-01" }), "deadline"),
        (json!({ "cityId": 1 }), "cityId"),
    ];

    for (overrides, field_name) in cases {
        let response = casting.creator.post("/casting-calls", build_call_request(overrides)).await;
        assert!(response.body["fields"][field_name].is_string(), "{field_name}: {}", response.body);
    }
}

#[actix_web::test]
async fn closed_call_cannot_be_edited() {
    let casting = spawn_test_casting().await;
    casting.close_call().await;

    let response =
        casting.creator.put(&get_call_path(&casting.call, ""), build_call_request(json!({}))).await;

    response.assert_error(409, "casting_call_closed");
}

#[actix_web::test]
async fn only_a_draft_can_be_deleted() {
    let casting = spawn_test_casting().await;
    let draft = casting.creator.create_casting_call(json!({ "isDraft": true })).await;

    let draft_response = casting.creator.delete(&get_call_path(&draft, "")).await;
    let call_response = casting.creator.delete(&get_call_path(&casting.call, "")).await;

    assert_eq!((draft_response.status, call_response.status), (204, 404));
}
