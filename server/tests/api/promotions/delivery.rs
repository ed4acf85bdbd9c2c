use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::fixtures::spawn_test_promoter;
use crate::{
    relationships::fixtures::connect_users,
    support::{LONDON, pluck},
    users::fixtures::put_profile,
};

#[actix_web::test]
async fn promoted_post_follows_the_second_item_of_a_stranger() {
    let promoter = spawn_test_promoter().await;
    promoter.create_promotion(json!({})).await;
    let viewer = promoter.server.create_feed_reader("viewer").await;

    let page = viewer.get("/feed").await.expect_success();

    assert_eq!(pluck(&page, "/caption"), ["Second", "First"]);
    assert_eq!(page["placements"][0]["post"]["caption"], "Hire me");
    assert_eq!(page["placements"][0]["afterPostId"], page["items"][1]["id"]);
}

#[actix_web::test]
async fn author_followers_connections_and_blockers_get_no_offer() {
    let promoter = spawn_test_promoter().await;
    let (server, author) = (&promoter.server, &promoter.author);
    promoter.create_promotion(json!({})).await;
    author.create_text_post("Second").await;
    let follower = server.create_feed_reader("follower").await;
    let connection = server.create_feed_reader("connection").await;
    let blocker = server.create_feed_reader("blocker").await;

    follower.follow_user(author).await;
    connect_users(&connection, author).await;
    blocker.block_user(author).await;

    for viewer in [author, &follower, &connection, &blocker] {
        assert_eq!(viewer.list_placements().await.len(), 0, "{}", viewer.email);
    }
}

#[actix_web::test]
async fn offer_needs_the_targeted_role_and_city() {
    let promoter = spawn_test_promoter().await;
    promoter.create_promotion(json!({ "roles": ["Crew"], "cityId": LONDON })).await;
    let viewer = promoter.server.create_feed_reader("viewer").await;

    for (profile, expected_count) in [
        (json!({ "role": "Crew" }), 0),
        (json!({ "cityId": LONDON }), 0),
        (json!({ "role": "Crew", "cityId": LONDON }), 1),
    ] {
        put_profile(&viewer, profile.clone()).await.expect_success();
        assert_eq!(viewer.list_placements().await.len(), expected_count, "{profile}");
    }
}

#[actix_web::test]
async fn impression_counts_once_per_viewer_per_day() {
    let promoter = spawn_test_promoter().await;
    let promotion = promoter.create_promotion(json!({})).await;
    let viewer = promoter.server.create_feed_reader("viewer").await;
    let placement = viewer.list_placements().await.remove(0);

    join_all((0..5).map(|_| viewer.post_impression(&placement))).await;
    promoter.server.advance_clock(TimeDelta::days(1)).await;
    viewer.view_placements().await;

    let promotion = promoter.author.get_promotion(&promotion).await;
    assert_eq!(promotion["dailyImpressionCounts"], json!([1, 1, 0]));
    assert_eq!([&promotion["spentMinor"], &promotion["viewerCount"]], [2, 1]);
}

#[actix_web::test]
async fn impression_needs_an_unexpired_offer_to_the_same_viewer() {
    let promoter = spawn_test_promoter().await;
    let promotion = promoter.create_promotion(json!({})).await;
    let viewer = promoter.server.create_feed_reader("viewer").await;
    let stranger = promoter.server.create_test_user("stranger").await;
    let placement = viewer.list_placements().await.remove(0);

    stranger.post_impression(&placement).await.assert_error(422, "invalid_request");
    promoter.server.advance_clock(TimeDelta::hours(12)).await;
    viewer.post_impression(&placement).await.assert_error(422, "invalid_request");

    assert_eq!(promoter.author.get_promotion(&promotion).await["impressionCount"], 0);
}

#[actix_web::test]
async fn concurrent_impressions_stop_at_the_budget() {
    let promoter = spawn_test_promoter().await;
    let promotion = promoter.create_promotion(json!({ "budgetMinor": 2, "days": 1 })).await;
    let mut offers = Vec::new();
    for index in 0..5 {
        let viewer = promoter.server.create_feed_reader(&format!("viewer{index}")).await;
        offers.push((viewer.list_placements().await.remove(0), viewer));
    }

    let responses =
        join_all(offers.iter().map(|(placement, viewer)| viewer.post_impression(placement))).await;

    assert_eq!(responses.iter().map(|response| response.status).collect::<Vec<_>>(), [204; 5]);
    let promotion = promoter.author.get_promotion(&promotion).await;
    assert_eq!([&promotion["spentMinor"], &promotion["refundedMinor"]], [2, 0]);
    assert_eq!(promotion["endReason"], "completed");
}

#[actix_web::test]
async fn budget_is_paced_over_the_days() {
    let promoter = spawn_test_promoter().await;
    let promotion = promoter.create_promotion(json!({ "budgetMinor": 3, "days": 3 })).await;
    let first = promoter.server.create_feed_reader("first").await;
    let second = promoter.server.create_feed_reader("second").await;

    for _ in 0..2 {
        first.view_placements().await;
        second.view_placements().await;
        promoter.server.advance_clock(TimeDelta::days(1)).await;
    }

    assert_eq!(promoter.author.get_promotion(&promotion).await["dailyImpressionCounts"], json!([1, 1, 0]));
}
