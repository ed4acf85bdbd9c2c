use serde_json::{Value, json};
use setfolk::casting::{erase_user_data, export_user_data, remove_casting_call};

use super::fixtures::{build_call_request, get_application_path, get_call_path, spawn_test_casting};
use crate::{
    support::{get_id, pluck},
    users::fixtures::set_user_status,
};

#[actix_web::test]
async fn creator_sees_notes_and_the_self_tape() {
    let casting = spawn_test_casting().await;
    let self_tape_key = casting.artist.upload_test_video(1).await;
    let body = json!({ "note": "Free in June.", "selfTapeKey": self_tape_key });
    let application = casting.artist.apply_to_call(&casting.call, body).await.expect_success();
    let note_path = get_application_path(&application, "/private-note");
    casting.creator.put(&note_path, json!({ "privateNote": "Call back." })).await.expect_success();

    let applicant = &casting.list_applicants("").await["items"][0];

    assert_eq!(
        json!([applicant["note"], applicant["privateNote"], applicant["selfTape"]["key"]]),
        json!(["Free in June.", "Call back.", self_tape_key]),
    );
}

#[actix_web::test]
async fn only_the_creator_reviews_or_changes_a_call() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    let moderator = casting.server.create_test_moderator("mod").await;
    let call = &casting.call;

    for user in [&casting.artist, &moderator] {
        let responses = [
            user.get(&get_call_path(call, "/applicants")).await,
            user.set_applicant_stage(call, &application, "hired").await,
            user.put(&get_application_path(&application, "/view"), json!({})).await,
            user.put(&get_application_path(&application, "/private-note"), json!({ "privateNote": "x" }))
                .await,
            user.put(&get_call_path(call, ""), build_call_request(json!({}))).await,
            user.post(&get_call_path(call, "/close"), json!({})).await,
        ];
        assert_eq!(responses.map(|response| response.status), [404; 6]);
        assert_eq!(casting.get_call(user).await["applicantCounts"], Value::Null);
    }
}

#[actix_web::test]
async fn another_user_cannot_read_or_withdraw_an_application() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    let stranger = casting.server.create_test_user("ben").await;

    stranger.get(&get_application_path(&application, "")).await.assert_error(404, "not_found");
    stranger
        .post(&get_application_path(&application, "/withdraw"), json!({}))
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn another_creator_cannot_move_an_application_through_their_own_call() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    let draft = casting.artist.create_casting_call(json!({ "isDraft": true })).await;

    casting.artist.set_applicant_stage(&draft, &application, "hired").await.expect_success();

    assert_eq!(pluck(&casting.list_applicants("").await, "/stage"), ["new"]);
}

#[actix_web::test]
async fn private_note_reaches_neither_the_applicant_nor_their_export() {
    let casting = spawn_test_casting().await;
    let application = casting.create_application().await;
    let note_path = get_application_path(&application, "/private-note");
    casting.creator.put(&note_path, json!({ "privateNote": "Too tall" })).await.expect_success();

    let mut connection = casting.server.pool.acquire().await.unwrap();
    let export = export_user_data(&mut connection, casting.artist.id).await.unwrap();

    assert_eq!(export["applications"][0]["castingCallTitle"], "Lead");
    assert!(!json!([export, casting.get_application(&application).await]).to_string().contains("Too tall"));
}

#[actix_web::test]
async fn self_tape_must_be_an_upload_of_the_applicant() {
    let casting = spawn_test_casting().await;
    let body = json!({ "selfTapeKey": casting.creator.upload_test_video(1).await });

    casting.artist.apply_to_call(&casting.call, body).await.assert_error(422, "media_unavailable");
}

#[actix_web::test]
async fn block_hides_the_call_and_the_applicant_from_each_other() {
    let casting = spawn_test_casting().await;
    casting.create_application().await;

    casting.artist.block_user(&casting.creator).await;

    let call = casting.get_call(&casting.creator).await;
    assert_eq!(json!([call["applicationCount"], call["applicantCounts"]["new"]]), json!([0, 0]));
    assert_eq!(casting.list_applicants("").await["items"], json!([]));
    for path in ["/casting-calls", "/me/applications"] {
        assert_eq!(casting.artist.get(path).await.body["items"], json!([]), "{path}");
    }
}

#[actix_web::test]
async fn suspended_applicant_leaves_the_count_until_restored() {
    let casting = spawn_test_casting().await;
    casting.create_application().await;

    for (status, expected_count) in [("suspended", 0), ("active", 1)] {
        set_user_status(&casting.server, &casting.artist, status).await;
        assert_eq!(casting.get_call(&casting.creator).await["applicationCount"], expected_count);
        assert_eq!(pluck(&casting.list_applicants("").await, "/id").len(), expected_count);
    }
}

#[actix_web::test]
async fn call_of_a_suspended_creator_refuses_applications() {
    let casting = spawn_test_casting().await;

    set_user_status(&casting.server, &casting.creator, "suspended").await;

    casting.artist.apply_to_call(&casting.call, json!({})).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn removed_call_is_hidden_and_its_self_tapes_are_deleted() {
    let casting = spawn_test_casting().await;
    let body = json!({ "selfTapeKey": casting.artist.upload_test_video(1).await });
    let application = casting.artist.apply_to_call(&casting.call, body).await.expect_success();

    let mut connection = casting.server.pool.acquire().await.unwrap();
    let call_id = get_id(&casting.call).parse().unwrap();
    remove_casting_call(&mut connection, call_id, casting.server.state.clock.now()).await.unwrap();

    casting.creator.get(&get_call_path(&casting.call, "")).await.assert_error(404, "not_found");
    assert_eq!(casting.server.get_media_status(&application["selfTape"]["thumbnailUrl"]).await, 404);
}

#[actix_web::test]
async fn erasure_deletes_the_calls_of_a_user_with_their_applications() {
    let casting = spawn_test_casting().await;
    casting.create_application().await;

    let mut connection = casting.server.pool.acquire().await.unwrap();
    erase_user_data(&mut connection, casting.creator.id, casting.server.state.clock.now()).await.unwrap();

    for user in [&casting.creator, &casting.artist] {
        let export = export_user_data(&mut connection, user.id).await.unwrap();
        assert_eq!(export, json!({ "castingCalls": [], "applications": [], "invitations": [] }));
    }
}
