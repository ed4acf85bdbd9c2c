use serde_json::json;

use super::{case::Case, fixture::Fixture};
use crate::{
    groups::fixtures::{TestGroup, spawn_server_with_group},
    video::support::generate_truncated_video,
};

pub fn list_cases() -> Vec<Case> {
    [list_private_post_cases(), list_story_cases(), list_promotion_cases(), list_authoring_cases()]
        .into_iter()
        .flatten()
        .collect()
}

/// `{poll}` is in a private group.
fn list_private_post_cases() -> Vec<Case> {
    vec![
        Case::new("member", "GET /posts/{poll}").refuse_user("outsider", 404),
        Case::new("member", "GET /users/{owner}/posts")
            .omit_for_user("outsider", "poll")
            .omit_for_user("blocked", "post"),
        Case::new("member", "PUT /posts/{poll}/like").refuse_user("outsider", 404),
        Case::new("member", "GET /posts/{poll}/likes").refuse_user("outsider", 404),
        Case::new("member", "DELETE /posts/{poll}/like").refuse_user("outsider", 404).ignore_user("owner"),
        Case::new("member", "PUT /posts/{poll}/vote")
            .with_body(json!({ "optionIndex": 0 }))
            .refuse_user("outsider", 404),
        Case::new("member", "POST /posts/{poll}/comments")
            .with_body(json!({ "text": "Dawn." }))
            .refuse_user("outsider", 404),
        Case::new("member", "GET /posts/{poll}/comments").refuse_user("outsider", 404),
        Case::new("member", "POST /reports")
            .with_body(json!({ "subjectType": "post", "subjectId": "{poll}", "reason": "spam" }))
            .refuse_user("outsider", 404),
    ]
}

fn list_story_cases() -> Vec<Case> {
    vec![
        Case::new("member", "GET /users/{owner}/stories").omit_for_user("blocked", "story"),
        Case::new("member", "PUT /stories/{story}/view").refuse_user("blocked", 404),
        Case::new("owner", "GET /stories/{story}/viewers").refuse_user("member", 404),
    ]
}

fn list_promotion_cases() -> Vec<Case> {
    vec![
        Case::new("member", "POST /promotions/{promotion}/impressions")
            .with_body(json!({ "offerToken": "{offer_token}" }))
            .refuse_user("outsider", 422),
        Case::new("owner", "GET /promotions/{promotion}").refuse_user("member", 404),
        Case::new("owner", "POST /promotions/{promotion}/stop").refuse_user("member", 404),
        Case::new("owner", "GET /posts/{post}/promotion-estimate?budgetMinor=300&days=3")
            .refuse_user("member", 404),
        Case::new("owner", "POST /posts/{post}/promotions")
            .with_body(json!({ "budgetMinor": 300, "days": 3 }))
            .refuse_user("member", 404),
    ]
}

fn list_authoring_cases() -> Vec<Case> {
    vec![
        Case::new("member", "DELETE /comments/{comment}").refuse_user("outsider", 404),
        Case::new("owner", "PATCH /posts/{post}")
            .with_body(json!({ "caption": "Hire us" }))
            .refuse_user("member", 404),
        Case::new("owner", "PUT /me/demo-reel")
            .with_body(json!({ "postId": "{reel}" }))
            .refuse_user("member", 404),
        Case::new("owner", "DELETE /posts/{post}").refuse_user("member", 404),
        Case::new("owner", "POST /post-cancellations")
            .with_body(json!({ "idempotencyKey": "publish-key" }))
            .ignore_user("member"),
        Case::new("owner", "POST /posts/{failed_post}/retry").refuse_user("member", 404),
    ]
}

#[actix_web::test]
async fn posts_stories_and_promotions_are_kept_from_other_users() {
    let TestGroup { server, id, owner, member, outsider, .. } = spawn_server_with_group("private").await;
    let blocked = server.create_test_user("blocked").await;
    let mut fixture = Fixture::create(&server, &[&owner, &member, &outsider, &blocked]).await;
    owner.block_user(&blocked).await;
    let poll = json!({ "options": ["Dawn", "Dusk"], "durationHours": 24 });
    let request = json!({ "kind": "post", "groupId": id, "caption": "When do we shoot?", "poll": poll });
    fixture.add_entity("poll", &owner.create_post(request).await);
    fixture.add_entity("story", &owner.create_photo_post("story").await);
    fixture.add_entity("reel", &owner.publish_test_reel().await);

    let request = json!({ "kind": "post", "caption": "Sent by mistake" });
    owner.post_with_key("/posts", request, "publish-key").await.expect_success();

    let post_id = owner.create_text_post("Hire me").await;
    fixture.add_value("post", &post_id);
    fixture.add_value("comment", member.create_comment(&post_id, "Gladly.").await);
    owner.top_up(1000).await;
    member.top_up(1000).await;
    fixture.add_entity("promotion", &owner.post_promotion(&post_id, json!({})).await.expect_success());
    member.create_text_post("A promoted post follows the second item").await;
    fixture.add_value("offer_token", member.list_placements().await[0]["offerToken"].as_str().unwrap());

    let failed_post = owner.submit_video(generate_truncated_video().await, json!({})).await.expect_success();
    fixture.add_entity("failed_post", &owner.wait_for_post(&failed_post, "failed").await);
    // The retry fails again, and with another cause that is a change however soon it happens.
    let statement = "UPDATE posts SET failure_code = 'storage_unavailable' WHERE status = 'failed'";
    sqlx::query(statement).execute(&server.pool).await.unwrap();

    fixture.assert_cases_hold(list_cases()).await;
}
