use serde_json::json;

use super::{case::Case, fixture::Fixture};
use crate::{
    casting::fixtures::{build_call_request, spawn_test_casting},
    users::fixtures::create_test_users,
};

/// "cora" created `{call}` and `{draft}`, and "ana" sent `{application}`. "rival" is another verified creator.
pub fn list_cases() -> Vec<Case> {
    vec![
        Case::new("cora", "GET /casting-calls/{draft}").refuse_user("rival", 404),
        Case::new("ana", "GET /casting-calls?creatorId={cora}").omit_for_user("blocked", "call"),
        Case::new("cora", "PUT /casting-calls/{call}")
            .with_body(build_call_request(json!({ "title": "Second lead" })))
            .refuse_user("rival", 404),
        Case::new("cora", "PUT /casting-calls/{call}/invitations/{rival}")
            .refuse_user("ana", 404)
            .refuse_id("rival", "blocked", 404),
        Case::new("cora", "GET /casting-calls/{call}/applicants")
            .refuse_user("rival", 404)
            .refuse_user("ana", 404),
        Case::new("ana", "GET /applications/{application}").refuse_user("rival", 404),
        Case::new("cora", "PUT /applications/{application}/view")
            .refuse_user("rival", 404)
            .refuse_user("ana", 404),
        Case::new("cora", "PUT /applications/{application}/private-note")
            .with_body(json!({ "privateNote": "Strong reel." }))
            .refuse_user("rival", 404)
            .refuse_user("ana", 404),
        Case::new("cora", "PUT /casting-calls/{call}/applicant-stages")
            .with_body(json!({ "changes": [{ "applicationId": "{application}", "stage": "shortlisted" }] }))
            .refuse_user("rival", 404)
            .refuse_user("ana", 404)
            .ignore_id("application", "rival_application"),
        Case::new("ana", "POST /applications/{application}/withdraw").refuse_user("cora", 404),
        Case::new("ana", "POST /casting-calls/{second_call}/applications")
            .with_body(json!({ "selfTapeKey": "{self_tape}" }))
            .refuse_id("second_call", "draft", 404)
            .refuse_id("self_tape", "rival_video", 422),
        Case::new("cora", "POST /casting-calls/{call}/close").refuse_user("rival", 404),
        Case::new("cora", "DELETE /casting-calls/{draft}").refuse_user("rival", 404),
    ]
}

#[actix_web::test]
async fn calls_and_applications_are_kept_from_other_users() {
    let casting = spawn_test_casting().await;
    let (server, cora, ana) = (&casting.server, &casting.creator, &casting.artist);
    let [rival, blocked] = create_test_users(server, ["rival", "blocked"]).await;
    let mut fixture = Fixture::create(server, &[cora, ana, &rival, &blocked]).await;
    cora.block_user(&blocked).await;
    fixture.add_entity("call", &casting.call);
    fixture.add_entity("second_call", &cora.create_casting_call(json!({})).await);
    fixture.add_entity("draft", &cora.create_casting_call(json!({ "isDraft": true })).await);
    fixture.add_entity("application", &casting.create_application().await);
    fixture.add_value("self_tape", ana.upload_test_video(1).await);

    server.set_verified(&rival, true).await;
    let rival_call = rival.create_casting_call(json!({})).await;
    fixture
        .add_entity("rival_application", &ana.apply_to_call(&rival_call, json!({})).await.expect_success());
    fixture.add_value("rival_video", rival.upload_test_video(1).await);

    fixture.assert_cases_hold(list_cases()).await;
}
