use serde_json::json;

use crate::listings::fixtures::spawn_test_market;

#[actix_web::test]
async fn request_across_blocked_date_is_refused() {
    let market = spawn_test_market().await;
    let location = market.create_live_location(json!({ "blockedDates": ["2027-06-10"] })).await;

    let response = market.buyer.request_dates(&location, "2027-06-09", "2027-06-11").await;

    response.assert_error(409, "dates_unavailable");
}

#[actix_web::test]
async fn accepted_booking_appears_in_calendar() {
    let market = spawn_test_market().await;
    let location = market.create_live_location(json!({})).await;
    let order = market.buyer.request_dates(&location, "2027-06-09", "2027-06-10").await.expect_success();

    market.seller.perform_order_action(&order, "accept").await;

    let detail = market.buyer.get_location(&location).await.expect_success();
    assert_eq!(detail["calendar"]["bookedDates"], json!(["2027-06-09", "2027-06-10"]));
}

#[actix_web::test]
async fn crew_is_limited_to_capacity() {
    let market = spawn_test_market().await;
    let location = market.create_live_location(json!({ "crewCapacity": 25 })).await;
    let build_request = |crew_size: i32| {
        json!({ "startDate": "2027-06-09", "endDate": "2027-06-09", "totalMinor": 89250, "purpose": "Ad",
                "crewSize": crew_size })
    };

    market.buyer.post_order(&location, build_request(26)).await.assert_error(422, "crew_too_large");
    market.buyer.post_order(&location, build_request(25)).await.expect_success();
}
