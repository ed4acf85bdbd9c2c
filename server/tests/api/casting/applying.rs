use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fixtures::{get_application_path, get_call_path, spawn_test_casting};
use crate::{
    support::{MUMBAI, get_id, pluck},
    users::fixtures::list_inbox_texts,
};

#[actix_web::test]
async fn concurrent_applications_of_one_user_create_one() {
    let casting = spawn_test_casting().await;

    let responses = join_all((0..5).map(|_| casting.artist.apply_to_call(&casting.call, json!({})))).await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 409, 409, 409, 409]);
    assert_eq!(casting.get_call(&casting.creator).await["applicationCount"], 1);
}

#[actix_web::test]
async fn repeated_request_returns_the_same_application() {
    let casting = spawn_test_casting().await;
    let path = get_call_path(&casting.call, "/applications");

    let first = casting.artist.post_with_key(&path, json!({}), "key").await.expect_success();
    let second = casting.artist.post_with_key(&path, json!({}), "key").await.expect_success();

    assert_eq!(first["id"], second["id"]);
}

#[actix_web::test]
async fn application_in_the_last_second_of_the_local_deadline_day_is_accepted() {
    let casting = spawn_test_casting().await;
    casting.server.set_clock("2027-06-12T23:59:59-07:00").await;

    let application = casting.create_application().await;

    assert_eq!(application["castingCall"]["remainingDayCount"], 0);
}

#[actix_web::test]
async fn deadline_passes_at_midnight_in_the_city_of_the_call() {
    let casting = spawn_test_casting().await;
    let call = casting.creator.create_casting_call(json!({ "title": "In Mumbai", "cityId": MUMBAI })).await;

    casting.server.set_clock("2027-06-13T00:00:00+05:30").await;

    casting.artist.apply_to_call(&call, json!({})).await.assert_error(409, "deadline_passed");
    assert_eq!(pluck(&casting.artist.get("/casting-calls").await.body, "/title"), ["Lead"]);
}

#[actix_web::test]
async fn closed_call_refuses_applications() {
    let casting = spawn_test_casting().await;

    casting.close_call().await;

    casting.artist.apply_to_call(&casting.call, json!({})).await.assert_error(409, "casting_call_closed");
}

#[actix_web::test]
async fn application_requires_a_demo_reel() {
    let casting = spawn_test_casting().await;
    let newcomer = casting.server.create_test_user("ben").await;

    newcomer.apply_to_call(&casting.call, json!({})).await.assert_error(422, "demo_reel_required");
}

#[actix_web::test]
async fn creator_cannot_apply_to_their_own_call() {
    let casting = spawn_test_casting().await;

    casting.creator.apply_to_call(&casting.call, json!({})).await.assert_error(422, "own_casting_call");
}

#[actix_web::test]
async fn note_is_limited_to_500_code_points_with_crlf_as_one() {
    let casting = spawn_test_casting().await;
    let build_body = |emoji_count| json!({ "note": format!("a\r\n{}", "🎬".repeat(emoji_count)) });

    let long_response = casting.artist.apply_to_call(&casting.call, build_body(499)).await;
    let full_response = casting.artist.apply_to_call(&casting.call, build_body(498)).await;

    assert_eq!((long_response.status, full_response.status), (422, 200));
}

#[actix_web::test]
async fn application_keeps_the_demo_reel_that_it_was_sent_with() {
    let casting = spawn_test_casting().await;
    let reel = casting.artist.set_new_demo_reel().await;
    casting.create_application().await;

    casting.artist.set_new_demo_reel().await;

    assert_eq!(pluck(&casting.list_applicants("").await, "/demoReel/key"), [reel["media"][0]["key"].clone()]);
}

#[actix_web::test]
async fn deleted_demo_reel_is_null_for_both_sides() {
    let casting = spawn_test_casting().await;
    let reel = casting.artist.set_new_demo_reel().await;
    let application = casting.create_application().await;

    casting.artist.delete(&format!("/posts/{}", get_id(&reel))).await.expect_success();

    assert_eq!(pluck(&casting.list_applicants("").await, "/demoReel"), [Value::Null]);
    assert_eq!(casting.get_application(&application).await["demoReel"], Value::Null);
}

#[actix_web::test]
async fn withdrawal_hides_the_application_and_deletes_its_self_tape() {
    let casting = spawn_test_casting().await;
    let body = json!({ "selfTapeKey": casting.artist.upload_test_video(1).await });
    let application = casting.artist.apply_to_call(&casting.call, body).await.expect_success();

    let response = casting.artist.post(&get_application_path(&application, "/withdraw"), json!({})).await;

    assert_eq!(
        (&response.body["status"], &response.body["castingCall"]["applicationCount"]),
        (&json!("withdrawn"), &json!(0))
    );
    assert_eq!(casting.list_applicants("").await["items"], json!([]));
    assert_eq!(casting.server.get_media_status(&application["selfTape"]["thumbnailUrl"]).await, 404);
}

#[actix_web::test]
async fn decided_application_cannot_be_withdrawn() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    casting.announce_stage(&application, "hired").await;

    let response = casting.artist.post(&get_application_path(&application, "/withdraw"), json!({})).await;

    response.assert_error(409, "application_decided");
}

#[actix_web::test]
async fn creator_has_one_unread_notification_for_several_applicants() {
    let casting = spawn_test_casting().await;
    let second_artist = casting.server.create_test_applicant("ben").await;

    casting.create_application().await;
    second_artist.apply_to_call(&casting.call, json!({})).await.expect_success();

    assert_eq!(list_inbox_texts(&casting.creator).await, ["applied to “Lead”."]);
}
