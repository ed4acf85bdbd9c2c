use serde_json::json;
use setfolk::locations::{erase_user_data, export_user_data};

use super::fixtures::ADDRESS;
use crate::{
    listings::fixtures::spawn_test_market,
    support::{get_id, pluck},
};

#[actix_web::test]
async fn pin_determines_city_and_time_zone() {
    let market = spawn_test_market().await;

    let location =
        market.seller.post_location(json!({ "latitude": 19.07, "longitude": 72.88 })).await.expect_success();

    assert_eq!((&location["city"], &location["timeZone"]), (&json!("Mumbai"), &json!("Asia/Kolkata")));
}

#[actix_web::test]
async fn pending_location_is_hidden_from_other_users() {
    let market = spawn_test_market().await;

    let location = market.seller.post_location(json!({})).await.expect_success();

    market.buyer.get_location(&location).await.assert_error(404, "not_found");
    assert!(market.buyer.search_location_titles("").await.is_empty());
    assert_eq!(
        pluck(&market.seller.get("/me/locations").await.expect_success(), "/status"),
        ["pending_review"]
    );
}

#[actix_web::test]
async fn queue_shows_exact_address() {
    let market = spawn_test_market().await;
    market.seller.post_location(json!({})).await.expect_success();

    let queue = market.moderator.get("/admin/locations").await.expect_success();

    assert_eq!(pluck(&queue, "/exactAddress/address"), [ADDRESS]);
}

#[actix_web::test]
async fn invalid_field_is_named() {
    let market = spawn_test_market().await;
    let two_keys = [market.seller.upload_test_image().await, market.seller.upload_test_image().await];
    let cases = [
        ("photoKeys", json!(two_keys)),
        ("latitude", json!(91)),
        ("address", json!("  ")),
        ("crewCapacity", json!(0)),
    ];

    for (field_name, value) in cases {
        let response = market.seller.post_location(json!({ field_name: value })).await;

        assert!(response.body["fields"].get(field_name).is_some(), "{field_name}: {}", response.body);
    }
}

#[actix_web::test]
async fn repeated_tags_and_amenities_are_stored_once() {
    let market = spawn_test_market().await;
    let fields = json!({ "tags": ["Loft", "loft"], "amenities": ["wifi", "parking", "wifi"] });

    let location = market.seller.post_location(fields).await.expect_success();

    assert_eq!((&location["tags"], &location["amenities"]), (&json!(["Loft"]), &json!(["parking", "wifi"])));
}

#[actix_web::test]
async fn only_reviewed_fields_return_location_to_review() {
    let market = spawn_test_market().await;
    let cases = [
        (json!({ "dailyRateMinor": 90000, "blockedDates": ["2027-06-10"], "crewCapacity": 30 }), "live"),
        (json!({ "address": "420 Molino Street" }), "pending_review"),
        (json!({ "latitude": 34.042 }), "pending_review"),
        (json!({ "style": "studio" }), "pending_review"),
    ];

    for (changes, expected_status) in cases {
        let location = market.create_live_location(json!({})).await;

        let edited = market.seller.edit_location(&location, changes.clone()).await.expect_success();

        assert_eq!(edited["status"], expected_status, "{changes}");
    }
}

#[actix_web::test]
async fn only_owner_can_edit() {
    let market = spawn_test_market().await;
    let location = market.create_live_location(json!({})).await;

    let response = market.buyer.edit_location(&location, json!({})).await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn erasure_deletes_exported_address() {
    let market = spawn_test_market().await;
    let location = market.create_live_location(json!({})).await;
    let owner_id = get_id(&location["owner"]).parse().unwrap();
    let mut connection = market.server.pool.acquire().await.unwrap();
    let export = export_user_data(&mut connection, owner_id).await.unwrap();

    erase_user_data(&mut connection, owner_id, chrono::Utc::now()).await.unwrap();

    assert_eq!(export[0]["exactAddress"]["address"], ADDRESS);
    market.moderator.get_location_address(&location).await.assert_error(404, "not_found");
}
