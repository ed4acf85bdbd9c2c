use serde_json::{Value, json};
use setfolk::listings::{decrement_quantity, increment_quantity};

use super::fixtures::{PASADENA, parse_id, spawn_test_market};
use crate::support::LOS_ANGELES;

#[actix_web::test]
async fn new_listing_is_pending_review() {
    let market = spawn_test_market().await;

    let listing = market.create_pending_listing(json!({})).await;

    assert_eq!(listing["status"], "pending_review");
}

#[actix_web::test]
async fn repeated_idempotency_key_returns_the_same_listing() {
    let market = spawn_test_market().await;
    let body = json!({
        "title": "Colour grade", "category": "services", "mode": "service", "ratePerDayMinor": 40000,
        "cityId": LOS_ANGELES, "photoKeys": [market.seller.upload_test_image().await],
    });

    let first = market.seller.post_with_key("/listings", body.clone(), "key").await.expect_success();
    let second = market.seller.post_with_key("/listings", body, "key").await.expect_success();

    assert_eq!(first["id"], second["id"]);
}

#[actix_web::test]
async fn invalid_listing_names_its_field() {
    let market = spawn_test_market().await;
    let cases = [
        (json!({ "title": " a " }), "title"),
        (json!({ "photoKeys": [] }), "photoKeys"),
        (json!({ "ratePerDayMinor": null }), "ratePerDayMinor"),
        (json!({ "ratePerDayMinor": 100_000_001 }), "ratePerDayMinor"),
        (json!({ "condition": null }), "condition"),
        (json!({ "category": "services" }), "category"),
        (json!({ "cityId": 1 }), "cityId"),
        (json!({ "blockedDates": ["-9000-01-01"] }), "blockedDates"),
        (json!({ "mode": "sale" }), "priceMinor"),
        (json!({ "mode": "sale", "priceMinor": 100, "offersPickup": false }), "offersPickup"),
        (json!({ "mode": "service", "priceMinor": 100, "ratePerDayMinor": null }), "deliveryDays"),
    ];

    for (overrides, expected_field) in cases {
        let response = market.seller.post_listing(overrides).await;

        response.assert_error(422, "invalid_request");
        assert!(response.body["fields"][expected_field].is_string(), "{expected_field}: {}", response.body);
    }
}

#[actix_web::test]
async fn another_users_photo_is_refused() {
    let market = spawn_test_market().await;
    let photo_key = market.buyer.upload_test_image().await;

    let response = market.seller.post_listing(json!({ "photoKeys": [photo_key] })).await;

    response.assert_error(422, "media_unavailable");
}

#[actix_web::test]
async fn edit_keeps_the_order_of_photos() {
    let market = spawn_test_market().await;
    let (first, second) = (market.seller.upload_test_image().await, market.seller.upload_test_image().await);
    let listing = market.create_pending_listing(json!({ "photoKeys": [first, second] })).await;

    let edited = market.seller.edit_listing(&listing, json!({ "photoKeys": [second, first] })).await.body;

    assert_eq!([&edited["coverPhoto"]["key"], &edited["photos"][1]["key"]], [&second, &first]);
}

#[actix_web::test]
async fn content_edit_returns_a_live_listing_to_review() {
    let market = spawn_test_market().await;
    let edits = [
        json!({ "title": "Three softboxes" }),
        json!({ "description": "Now with a case." }),
        json!({ "category": "props" }),
        json!({ "cityId": PASADENA }),
        json!({ "photoKeys": [market.seller.upload_test_image().await] }),
    ];

    for edit in edits {
        let listing = market.create_live_listing(json!({})).await;

        let edited = market.seller.edit_listing(&listing, edit.clone()).await.expect_success();

        assert_eq!(edited["status"], "pending_review", "{edit}");
    }
}

#[actix_web::test]
async fn price_and_calendar_edit_keeps_a_listing_live() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    let edit = json!({ "ratePerDayMinor": 2500, "blockedDates": ["2027-06-10"] });
    let edited = market.seller.edit_listing(&listing, edit).await.expect_success();

    assert_eq!([&edited["status"], &edited["ratePerDayMinor"]], [&json!("live"), &json!(2500)]);
}

#[actix_web::test]
async fn saving_a_rejected_listing_resubmits_it() {
    let market = spawn_test_market().await;
    let listing = market.create_pending_listing(json!({})).await;
    market.moderator.decide_item(&listing, false, "The price looks wrong.").await.expect_success();

    let edited = market.seller.edit_listing(&listing, json!({ "ratePerDayMinor": 2500 })).await.body;

    assert_eq!([&edited["status"], &edited["rejectionNote"]], [&json!("pending_review"), &Value::Null]);
}

#[actix_web::test]
async fn only_the_seller_edits_or_archives() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    market.buyer.edit_listing(&listing, json!({})).await.assert_error(404, "not_found");
    market.buyer.post_item_action(&listing, "archive").await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn restore_makes_an_approved_listing_live_again() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    market.seller.post_item_action(&listing, "archive").await.expect_success();

    market.seller.post_item_action(&listing, "restore").await.expect_success();

    assert_eq!(market.seller.get_listing(&listing).await.body["status"], "live");
}

#[actix_web::test]
async fn content_edit_while_archived_is_reviewed_after_restore() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    market.seller.post_item_action(&listing, "archive").await.expect_success();
    market.seller.edit_listing(&listing, json!({ "title": "Something else" })).await.expect_success();

    market.seller.post_item_action(&listing, "restore").await.expect_success();

    assert_eq!(market.seller.get_listing(&listing).await.body["status"], "pending_review");
}

#[actix_web::test]
async fn edit_without_quantity_keeps_a_concurrent_sale() {
    let market = spawn_test_market().await;
    let listing =
        market.create_live_listing(json!({ "mode": "sale", "priceMinor": 100, "quantity": 3 })).await;
    let mut connection = market.server.pool.acquire().await.unwrap();
    decrement_quantity(&mut connection, parse_id(&listing)).await.unwrap();

    let edited = market.seller.edit_listing(&listing, json!({ "quantity": null })).await.expect_success();

    assert_eq!(edited["quantity"], 2);
}

#[actix_web::test]
async fn last_unit_sells_again_only_after_it_is_returned() {
    let market = spawn_test_market().await;
    let listing_id =
        parse_id(&market.create_live_listing(json!({ "mode": "sale", "priceMinor": 100 })).await);
    let mut connection = market.server.pool.acquire().await.unwrap();
    decrement_quantity(&mut connection, listing_id).await.unwrap();

    let error = decrement_quantity(&mut connection, listing_id).await.unwrap_err();
    increment_quantity(&mut connection, listing_id).await.unwrap();

    assert_eq!(json!(error)["code"], "sold_out");
    assert!(decrement_quantity(&mut connection, listing_id).await.is_ok());
}
