use serde_json::json;

use super::fixtures::spawn_test_market;
use crate::support::pluck;

#[actix_web::test]
async fn approval_makes_a_listing_live() {
    let market = spawn_test_market().await;
    let listing = market.create_pending_listing(json!({})).await;

    market.moderator.decide_item(&listing, true, "").await.expect_success();

    assert_eq!(market.buyer.get_listing(&listing).await.expect_success()["status"], "live");
}

#[actix_web::test]
async fn rejection_shows_its_note_to_the_seller() {
    let market = spawn_test_market().await;
    let listing = market.create_pending_listing(json!({})).await;

    market.moderator.decide_item(&listing, false, "The photo is blurred.").await.expect_success();

    let listing = market.seller.get_listing(&listing).await.expect_success();
    assert_eq!([&listing["status"], &listing["rejectionNote"]], ["rejected", "The photo is blurred."]);
}

#[actix_web::test]
async fn rejection_requires_a_note() {
    let market = spawn_test_market().await;
    let listing = market.create_pending_listing(json!({})).await;

    market.moderator.decide_item(&listing, false, "  ").await.assert_error(422, "invalid_request");
}

#[actix_web::test]
async fn decision_is_logged_and_notifies_the_seller() {
    let market = spawn_test_market().await;
    let listing = market.create_pending_listing(json!({})).await;

    market.moderator.decide_item(&listing, false, "Add a photo.").await.expect_success();

    let statement = "SELECT action::text, note, text FROM moderation_decisions
                     JOIN notifications USING (subject_id) WHERE recipient_id = $1";
    let (action, note, text): (String, String, String) =
        sqlx::query_as(statement).bind(market.seller.id).fetch_one(&market.server.pool).await.unwrap();
    assert_eq!(
        [action, note, text],
        ["reject", "Add a photo.", "“LED softbox pair” wasn't approved: Add a photo."]
    );
}

#[actix_web::test]
async fn decision_on_an_outdated_version_is_refused() {
    let market = spawn_test_market().await;
    let listing = market.create_pending_listing(json!({})).await;
    market.seller.edit_listing(&listing, json!({ "title": "Something else" })).await.expect_success();

    market.moderator.decide_item(&listing, true, "").await.assert_error(409, "item_changed");
}

#[actix_web::test]
async fn second_decision_is_refused() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    market.moderator.decide_item(&listing, false, "No.").await.assert_error(409, "already_decided");
}

#[actix_web::test]
async fn moderator_cannot_approve_their_own_listing() {
    let market = spawn_test_market().await;
    let listing = market.moderator.post_listing(json!({})).await.expect_success();

    market.moderator.decide_item(&listing, true, "").await.assert_error(403, "own_case");
}

#[actix_web::test]
async fn member_cannot_decide_or_read_the_queue() {
    let market = spawn_test_market().await;
    let listing = market.create_pending_listing(json!({})).await;

    market.buyer.decide_item(&listing, true, "").await.assert_error(403, "forbidden");
    market.buyer.get("/admin/listings").await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn queue_lists_pending_listings_oldest_first() {
    let market = spawn_test_market().await;
    market.create_pending_listing(json!({ "title": "First" })).await;
    market.create_live_listing(json!({ "title": "Approved" })).await;
    market.create_pending_listing(json!({ "title": "Second" })).await;

    let queue = market.moderator.get("/admin/listings").await.expect_success();

    assert_eq!(pluck(&queue, "/title"), ["First", "Second"]);
}
