use serde_json::{Value, json};

use crate::{
    listings::fixtures::TestMarket, moderation::fixtures::spawn_test_community,
    orders::fixtures::spawn_order, support::get_id, users::fixtures::list_inbox_texts,
};

fn build_post_path(case: &Value) -> String {
    format!("/posts/{}", case["subjectId"].as_str().unwrap())
}

#[actix_web::test]
async fn dismissal_keeps_the_post_and_does_not_notify_its_author() {
    let community = spawn_test_community().await;
    let case = community.open_post_case().await;

    community.moderator.decide_report_case(&case, "dismiss", "").await.expect_success();

    assert_eq!(community.viewer.get(&build_post_path(&case)).await.status, 200);
    assert_eq!(list_inbox_texts(&community.author).await.len(), 0);
}

#[actix_web::test]
async fn removal_tells_the_author_why() {
    let community = spawn_test_community().await;
    let case = community.open_post_case().await;

    community.moderator.decide_report_case(&case, "remove", "It is spam.").await.expect_success();

    assert_eq!(list_inbox_texts(&community.author).await, ["A moderator removed your post: It is spam."]);
}

#[actix_web::test]
async fn removal_requires_a_note() {
    let community = spawn_test_community().await;
    let case = community.open_post_case().await;

    community.moderator.decide_report_case(&case, "remove", "").await.assert_error(422, "invalid_request");
}

#[actix_web::test]
async fn removal_of_a_deleted_post_counts_in_the_next_case() {
    let community = spawn_test_community().await;
    let case = community.open_post_case().await;
    community.author.delete(&build_post_path(&case)).await.expect_success();

    community.moderator.decide_report_case(&case, "remove", "Spam.").await.expect_success();

    assert_eq!(community.open_post_case().await["authorHistory"]["removalCount"], 1);
}

#[actix_web::test]
async fn post_removed_with_a_suspension_stays_removed_after_restoration() {
    let community = spawn_test_community().await;
    let case = community.open_post_case().await;
    community.moderator.decide_report_case(&case, "suspend", "Spam.").await.expect_success();

    community
        .moderator
        .post_user_action(&community.author, "restore", "Appeal upheld.")
        .await
        .expect_success();

    community.viewer.get(&build_post_path(&case)).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn case_can_revoke_the_authors_verification() {
    let community = spawn_test_community().await;
    community.moderator.verify_user(&community.author).await;
    let case = community.open_post_case().await;

    community
        .moderator
        .decide_report_case(&case, "revoke_verification", "False credits.")
        .await
        .expect_success();

    assert_eq!(
        community.viewer.get(&build_post_path(&case)).await.expect_success()["author"]["verified"],
        false
    );
}

#[actix_web::test]
async fn second_decision_gets_409() {
    let community = spawn_test_community().await;
    let case = community.open_post_case().await;
    community.moderator.decide_report_case(&case, "dismiss", "").await.expect_success();

    community
        .moderator
        .decide_report_case(&case, "remove", "Spam.")
        .await
        .assert_error(409, "already_decided");
}

#[actix_web::test]
async fn report_after_a_dismissal_opens_a_new_case() {
    let community = spawn_test_community().await;
    let case = community.open_post_case().await;
    community.moderator.decide_report_case(&case, "dismiss", "").await.expect_success();

    let new_case = community.open_report_case("post", case["subjectId"].as_str().unwrap()).await;

    assert_ne!(new_case["id"], case["id"]);
}

#[actix_web::test]
async fn moderator_cannot_dismiss_a_case_about_themselves() {
    let community = spawn_test_community().await;
    let accused = community.server.create_test_moderator("accused").await;
    let case = community.open_report_case("user", &accused.id.to_string()).await;

    accused.decide_report_case(&case, "dismiss", "").await.assert_error(403, "own_case");

    assert_eq!(community.moderator.list_report_cases().await.len(), 1);
}

#[actix_web::test]
async fn removed_review_keeps_only_its_stars() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;
    market.buyer.perform_order_action(&order, "confirm_receipt").await;
    market.buyer.post_review(&order, 1).await.expect_success();
    let path = format!("/users/{}/reviews", market.seller.id);
    let get_review = async || market.seller.get(&path).await.expect_success()["items"][0].clone();
    let review = get_review().await;
    assert_ne!(review["text"], "");
    market.seller.report_as_spam("review", get_id(&review)).await.expect_success();

    let case = &market.moderator.list_report_cases().await[0];
    market.moderator.decide_report_case(case, "remove", "Abusive.").await.expect_success();

    let review = get_review().await;
    assert_eq!((&review["stars"], &review["text"]), (&json!(1), &json!("")));
}

#[actix_web::test]
async fn removed_ad_is_no_longer_visible() {
    let community = spawn_test_community().await;
    let ad = community.moderator.post_ad(json!({})).await.expect_success();
    let case = community.open_report_case("ad", get_id(&ad)).await;

    community.moderator.decide_report_case(&case, "remove", "Misleading.").await.expect_success();

    community.viewer.report_as_spam("ad", get_id(&ad)).await.assert_error(404, "not_found");
}
