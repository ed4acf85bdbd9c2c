use serde_json::json;

use super::fixtures::{TestPromoter, spawn_test_promoter};
use crate::{
    groups::fixtures::{create_group, create_group_photo_post},
    support::{LONDON, get_id, pluck},
    users::fixtures::{create_user_with_profile, put_profile, set_user_status},
};

#[actix_web::test]
async fn repeated_payment_debits_the_budget_once() {
    let TestPromoter { server: _server, author, post_id } = spawn_test_promoter().await;
    let path = format!("/posts/{post_id}/promotions");
    let send_payment = || author.post_with_key(&path, json!({ "budgetMinor": 300, "days": 3 }), "key");

    let (first, second) = tokio::join!(send_payment(), send_payment());

    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(author.get_balance().await, 700);
}

#[actix_web::test]
async fn budget_above_the_balance_creates_nothing() {
    let TestPromoter { server: _server, author, post_id } = spawn_test_promoter().await;

    let response = author.post_promotion(&post_id, json!({ "budgetMinor": 1001 })).await;

    response.assert_error(409, "insufficient_balance");
    assert_eq!(pluck(&author.get("/promotions").await.expect_success(), "/id").len(), 0);
}

#[actix_web::test]
async fn invalid_terms_name_their_field() {
    let TestPromoter { server: _server, author, post_id } = spawn_test_promoter().await;

    for (field, value) in [("days", 0), ("days", 31), ("budgetMinor", 2), ("cityId", 1)] {
        let response = author.post_promotion(&post_id, json!({ field: value })).await;
        response.assert_error(422, "invalid_request");
        assert!(response.body["fields"][field].is_string(), "{field} = {value}: {}", response.body);
    }
}

#[actix_web::test]
async fn post_has_one_active_promotion() {
    let promoter = spawn_test_promoter().await;
    promoter.create_promotion(json!({})).await;

    let response = promoter.author.post_promotion(&promoter.post_id, json!({})).await;

    response.assert_error(409, "post_already_promoted");
}

#[actix_web::test]
async fn story_and_private_group_post_cannot_be_promoted() {
    let TestPromoter { server: _server, author, .. } = spawn_test_promoter().await;
    let group_id = create_group(&author, "Writers", "private").await;

    for post in [author.create_photo_post("story").await, create_group_photo_post(&author, &group_id).await] {
        author.post_promotion(get_id(&post), json!({})).await.assert_error(422, "post_not_promotable");
    }
}

#[actix_web::test]
async fn another_user_cannot_promote_read_or_stop() {
    let promoter = spawn_test_promoter().await;
    let promotion = promoter.create_promotion(json!({})).await;
    let stranger = promoter.server.create_test_user("stranger").await;

    stranger.post_promotion(&promoter.post_id, json!({})).await.assert_error(404, "not_found");
    stranger.get(&format!("/promotions/{}", get_id(&promotion))).await.assert_error(404, "not_found");
    stranger.stop_promotion(&promotion).await.assert_error(404, "not_found");
    assert_eq!(promoter.author.get_promotion(&promotion).await["status"], "active");
}

#[actix_web::test]
async fn estimate_counts_the_targeted_users_who_do_not_follow_the_author() {
    let TestPromoter { server, author, post_id } = spawn_test_promoter().await;
    for (handle, role) in [("first", "Crew"), ("second", "Director"), ("vendor", "Vendor")] {
        create_user_with_profile(&server, handle, json!({ "role": role, "cityId": LONDON })).await;
    }
    create_user_with_profile(&server, "elsewhere", json!({ "role": "Crew" })).await;
    let follower =
        create_user_with_profile(&server, "follower", json!({ "role": "Crew", "cityId": LONDON })).await;
    follower.follow_user(&author).await;

    let terms = format!("budgetMinor=300&days=3&roles=Crew&roles=Director&cityId={LONDON}");
    let estimate = author.get(&format!("/posts/{post_id}/promotion-estimate?{terms}")).await.expect_success();

    let expected_estimate = json!({
        "audienceCount": 2,
        "maxViewerCount": 2,
        "maxImpressionCount": 6,
        "maxSpendMinor": 6,
        "impressionPriceMinor": 1,
        "activePromotionId": null,
    });
    assert_eq!(estimate, expected_estimate);
}

async fn count_crew_audience(promoter: &TestPromoter) -> serde_json::Value {
    let path = format!("/posts/{}/promotion-estimate?budgetMinor=300&days=3&roles=Crew", promoter.post_id);
    promoter.author.get(&path).await.expect_success()["audienceCount"].clone()
}

#[actix_web::test]
async fn estimate_follows_a_change_of_role() {
    let promoter = spawn_test_promoter().await;
    let user = create_user_with_profile(&promoter.server, "ben", json!({ "role": "Crew" })).await;
    assert_eq!(count_crew_audience(&promoter).await, 1);

    put_profile(&user, json!({ "role": "Vendor" })).await.expect_success();

    assert_eq!(count_crew_audience(&promoter).await, 0);
}

#[actix_web::test]
async fn estimate_leaves_out_a_suspended_follower_once() {
    let promoter = spawn_test_promoter().await;
    create_user_with_profile(&promoter.server, "ana", json!({ "role": "Crew" })).await;
    let follower = create_user_with_profile(&promoter.server, "ben", json!({ "role": "Crew" })).await;
    follower.follow_user(&promoter.author).await;

    set_user_status(&promoter.server, &follower, "suspended").await;

    assert_eq!(count_crew_audience(&promoter).await, 1);
}
