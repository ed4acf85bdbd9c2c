use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::{TestCasting, get_application_path, get_call_path, spawn_test_casting};
use crate::{
    support::{get_id, pluck},
    users::fixtures::{list_inbox_texts, pluck_all_pages},
};

async fn list_decision_texts(casting: &TestCasting) -> Vec<Value> {
    let inbox = casting.artist.get("/notifications").await.expect_success();
    let notifications = inbox["items"].as_array().unwrap().iter();
    notifications.filter(|item| item["kind"] == "application").map(|item| item["text"].clone()).collect()
}

#[actix_web::test]
async fn opening_an_application_marks_it_viewed() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;

    casting.creator.put(&get_application_path(&application, "/view"), json!({})).await.expect_success();

    assert_eq!(casting.get_application(&application).await["status"], "viewed");
}

#[actix_web::test]
async fn decision_reaches_the_applicant_after_30_seconds() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    casting.creator.set_applicant_stage(&casting.call, &application, "hired").await.expect_success();
    assert_eq!(casting.get_application(&application).await["status"], "submitted");

    casting.server.advance_clock(TimeDelta::seconds(30)).await;

    assert_eq!(casting.get_application(&application).await["status"], "hired");
    let email = casting.server.wait_for_email(&casting.artist.email, 1).await;
    assert_eq!(email.body.lines().next(), Some("cora Test hired you for “Lead”. Congratulations!"));
}

#[actix_web::test]
async fn undone_decision_never_reaches_the_applicant() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    casting.creator.set_applicant_stage(&casting.call, &application, "rejected").await.expect_success();
    casting.server.advance_clock(TimeDelta::seconds(20)).await;

    casting.announce_stage(&application, "new").await;

    assert_eq!(casting.get_application(&application).await["status"], "submitted");
    assert_eq!(list_decision_texts(&casting).await.len(), 0);
    casting.server.wait_for_jobs().await;
    assert_eq!(casting.server.mailer.list_emails(&casting.artist.email).await.len(), 1);
}

#[actix_web::test]
async fn decision_reversed_after_its_announcement_is_replaced_by_a_correction() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    casting.announce_stage(&application, "rejected").await;

    casting.announce_stage(&application, "new").await;

    assert_eq!(list_decision_texts(&casting).await, ["moved your application for “Lead” back to review."]);
    assert_eq!(casting.get_application(&application).await["decidedAt"], Value::Null);
}

#[actix_web::test]
async fn status_keeps_the_date_of_each_step() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    casting.announce_stage(&application, "shortlisted").await;
    casting.server.advance_clock(TimeDelta::days(2)).await;

    casting.announce_stage(&application, "hired").await;

    let application = casting.get_application(&application).await;
    let dates = ["shortlistedAt", "decidedAt"].map(|name| &application[name].as_str().unwrap()[..10]);
    assert_eq!(dates, ["2027-06-01", "2027-06-03"]);
}

#[actix_web::test]
async fn withdrawal_cancels_a_pending_decision() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    casting.creator.set_applicant_stage(&casting.call, &application, "hired").await.expect_success();

    casting.artist.post(&get_application_path(&application, "/withdraw"), json!({})).await.expect_success();
    casting.server.advance_clock(TimeDelta::seconds(30)).await;

    assert_eq!(casting.get_application(&application).await["status"], "withdrawn");
    assert_eq!(list_inbox_texts(&casting.creator).await, ["withdrew from “Lead”."]);
}

#[actix_web::test]
async fn closing_notifies_undecided_applicants_once() {
    let casting = spawn_test_casting().await;
    casting.create_application().await;

    casting.close_call().await;
    casting.close_call().await;

    assert_eq!(list_decision_texts(&casting).await, ["closed “Lead”. Thank you for applying."]);
}

#[actix_web::test]
async fn closing_does_not_notify_a_hired_applicant() {
    let casting = spawn_test_casting().await;
    casting.announce_stage(&casting.create_application().await, "hired").await;

    casting.close_call().await;

    assert_eq!(list_decision_texts(&casting).await, ["hired you for “Lead”. Congratulations!"]);
}

#[actix_web::test]
async fn stage_filter_lists_only_that_stage() {
    let casting = spawn_test_casting().await;
    let second_artist = casting.server.create_test_applicant("ben").await;
    second_artist.apply_to_call(&casting.call, json!({})).await.expect_success();

    casting.announce_stage(&casting.create_application().await, "shortlisted").await;

    assert_eq!(pluck(&casting.list_applicants("stage=shortlisted").await, "/person/handle"), ["ana"]);
}

#[actix_web::test]
async fn two_thousand_applicants_are_paged_and_moved_in_one_request() {
    let casting = spawn_test_casting().await;
    sqlx::query(
        "WITH applicants AS (
             INSERT INTO users (id, handle, display_name, role, account_type, city, created_at)
             SELECT gen_random_uuid(), 'user' || index, 'User', 'Artist', 'person', 'Goa', now()
             FROM generate_series(1, 2000) index RETURNING id
         )
         INSERT INTO applications (id, call_id, applicant_id, note, created_at)
         SELECT gen_random_uuid(), $1::uuid, id, '', '2027-06-01' FROM applicants",
    )
    .bind(get_id(&casting.call))
    .execute(&casting.server.pool)
    .await
    .unwrap();

    let path = get_call_path(&casting.call, "/applicants?limit=50");
    let application_ids = pluck_all_pages(&casting.creator, &path, "/id").await;
    let changes: Vec<Value> =
        application_ids.iter().map(|id| json!({ "applicationId": id, "stage": "rejected" })).collect();
    let response = casting
        .creator
        .put(&get_call_path(&casting.call, "/applicant-stages"), json!({ "changes": changes }))
        .await;

    assert_eq!(application_ids.len(), 2000);
    assert_eq!(
        response.body["applicantCounts"],
        json!({ "new": 0, "shortlisted": 0, "hired": 0, "rejected": 2000 })
    );
}
