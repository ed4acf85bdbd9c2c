use serde_json::json;
use setfolk::catalog::free_dates;

use super::fixtures::{AUCKLAND, spawn_test_market};
use crate::support::get_id;

#[actix_web::test]
async fn date_blocked_in_auckland_is_the_only_blocked_date_for_a_viewer_in_los_angeles() {
    let market = spawn_test_market().await;
    let listing =
        market.create_live_listing(json!({ "cityId": AUCKLAND, "blockedDates": ["2027-06-10"] })).await;

    let detail = market.buyer.get_listing(&listing).await.expect_success();

    let expected = json!({ "today": "2027-01-05", "blockedDates": ["2027-06-10"], "bookedDates": [] });
    assert_eq!(detail["calendar"], expected);
}

#[actix_web::test]
async fn calendar_lists_booked_dates_from_today() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    market.reserve_dates(&listing, "2027-01-02", "2027-01-05").await.unwrap();

    let calendar = market.buyer.get(&format!("/catalog-items/{}/calendar", get_id(&listing))).await.body;

    assert_eq!(calendar["bookedDates"], json!(["2027-01-04", "2027-01-05"]));
}

#[actix_web::test]
async fn range_over_a_blocked_date_is_unavailable() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "blockedDates": ["2027-06-10"] })).await;

    let response = market.buyer.get_dated_quote(&listing, "2027-06-09", "2027-06-11").await;

    response.assert_error(409, "dates_unavailable");
}

#[actix_web::test]
async fn only_a_range_outside_a_reservation_is_available() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    market.reserve_dates(&listing, "2027-06-10", "2027-06-12").await.unwrap();

    let mut statuses = Vec::new();
    for (start_day, end_day) in [("09", "13"), ("11", "11"), ("08", "10"), ("12", "14"), ("13", "14")] {
        let (start_date, end_date) = (format!("2027-06-{start_day}"), format!("2027-06-{end_day}"));
        statuses.push(market.buyer.get_dated_quote(&listing, &start_date, &end_date).await.status);
    }

    assert_eq!(statuses, [409, 409, 409, 409, 200]);
}

#[actix_web::test]
async fn one_of_two_concurrent_overlapping_reservations_succeeds() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    let (first, second) = tokio::join!(
        market.reserve_dates(&listing, "2027-06-10", "2027-06-12"),
        market.reserve_dates(&listing, "2027-06-12", "2027-06-14"),
    );

    let errors = [first, second].into_iter().filter_map(Result::err);
    assert_eq!(errors.map(|error| json!(error)["code"].clone()).collect::<Vec<_>>(), ["dates_unavailable"]);
}

#[actix_web::test]
async fn freed_dates_are_available_again() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    let order_id = market.reserve_dates(&listing, "2027-06-10", "2027-06-12").await.unwrap();

    free_dates(&mut market.server.pool.acquire().await.unwrap(), order_id).await.unwrap();

    assert_eq!(market.buyer.get_dated_quote(&listing, "2027-06-10", "2027-06-12").await.status, 200);
}

#[actix_web::test]
async fn seller_cannot_block_a_reserved_date() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    market.reserve_dates(&listing, "2027-06-10", "2027-06-12").await.unwrap();

    let response = market.seller.edit_listing(&listing, json!({ "blockedDates": ["2027-06-12"] })).await;

    response.assert_error(409, "dates_unavailable");
}

#[actix_web::test]
async fn edit_replaces_blocked_dates_and_keeps_reservations() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "blockedDates": ["2027-06-01"] })).await;
    market.reserve_dates(&listing, "2027-06-10", "2027-06-10").await.unwrap();

    let edit = json!({ "blockedDates": ["2027-06-02", "2027-06-02"] });
    let edited = market.seller.edit_listing(&listing, edit).await.expect_success();

    let expected =
        json!({ "today": "2027-01-04", "blockedDates": ["2027-06-02"], "bookedDates": ["2027-06-10"] });
    assert_eq!(edited["calendar"], expected);
}

#[actix_web::test]
async fn past_is_measured_in_the_time_zone_of_the_item() {
    let market = spawn_test_market().await;
    let in_los_angeles = market.create_live_listing(json!({})).await;
    let in_auckland = market.create_live_listing(json!({ "cityId": AUCKLAND })).await;

    market.buyer.get_dated_quote(&in_los_angeles, "2027-01-04", "2027-01-04").await.expect_success();
    let response = market.buyer.get_dated_quote(&in_auckland, "2027-01-04", "2027-01-04").await;

    response.assert_error(422, "dates_in_past");
}
