use serde_json::{Value, json};

use super::fixtures::{get_call_path, spawn_test_casting};
use crate::{
    support::{MUMBAI, TestUser, pluck, wait_until},
    users::fixtures::{create_user_with_profile, list_inbox_texts},
};

const PASADENA: i32 = 5381396;

fn build_dancer_fields() -> Value {
    json!({ "skills": ["Dance"], "ageMin": 18, "ageMax": 25 })
}

async fn wait_for_inbox_texts(user: &TestUser) -> Vec<Value> {
    wait_until("the user is notified", async || {
        Some(list_inbox_texts(user).await).filter(|texts| !texts.is_empty())
    })
    .await
}

#[actix_web::test]
async fn call_fits_an_overlapping_age_with_every_skill_nearby() {
    let casting = spawn_test_casting().await;
    casting
        .creator
        .create_casting_call(json!({ "skills": ["Dance", "Dancer"], "ageMin": 18, "ageMax": 25 }))
        .await;
    let cases = [
        (json!({ "ageMin": 24, "ageMax": 30, "cityId": PASADENA }), 1),
        (json!({ "ageMin": 26, "ageMax": 30 }), 0),
        (json!({}), 0),
        (json!({ "ageMin": 20, "ageMax": 22, "skills": [] }), 0),
        (json!({ "ageMin": 20, "ageMax": 22, "cityId": MUMBAI }), 0),
    ];

    for (index, (mut profile, expected_count)) in cases.into_iter().enumerate() {
        profile["disciplines"] = json!(["dancer"]);
        profile.as_object_mut().unwrap().entry("skills").or_insert(json!(["DANCÉ"]));
        let user = create_user_with_profile(&casting.server, &format!("user{index}"), profile.clone()).await;
        let page = user.get("/casting-calls?fitsMe=true").await.expect_success();
        assert_eq!(pluck(&page, "/id").len(), expected_count, "{profile}");
    }
}

#[actix_web::test]
async fn new_call_notifies_matching_users_who_have_not_turned_it_off() {
    let casting = spawn_test_casting().await;
    let dancer = create_user_with_profile(&casting.server, "ben", build_dancer_fields()).await;
    let opted_out_dancer = create_user_with_profile(&casting.server, "dev", build_dancer_fields()).await;
    let preference = json!({ "category": "casting_match", "isEnabled": false });
    opted_out_dancer.put("/me/notification-preferences", preference).await.expect_success();

    casting.creator.create_casting_call(build_dancer_fields()).await;

    assert_eq!(wait_for_inbox_texts(&dancer).await, ["posted a casting call that fits you: “Lead”."]);
    assert_eq!(list_inbox_texts(&opted_out_dancer).await.len(), 0);
}

#[actix_web::test]
async fn repeated_invitation_notifies_once() {
    let casting = spawn_test_casting().await;
    let invitee = casting.server.create_test_user("ben").await;
    let path = get_call_path(&casting.call, &format!("/invitations/{}", invitee.id));

    casting.creator.put(&path, json!({})).await.expect_success();
    casting.creator.put(&path, json!({})).await.expect_success();

    assert_eq!(list_inbox_texts(&invitee).await, ["invited you to apply to “Lead”."]);
    assert_eq!(casting.get_call(&invitee).await["isInvited"], true);
}

#[actix_web::test]
async fn applicant_cannot_be_invited() {
    let casting = spawn_test_casting().await;
    casting.create_application().await;

    let path = get_call_path(&casting.call, &format!("/invitations/{}", casting.artist.id));

    casting.creator.put(&path, json!({})).await.assert_error(409, "already_applied");
}
