use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::spawn_order;
use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    wallet::fixtures::spawn_bank_transfer_market,
};

/// An accepted rental whose buyer has a pending top-up, 60 hours later.
async fn spawn_order_awaiting_top_up() -> (TestMarket, Value, Value) {
    let market = spawn_bank_transfer_market().await;
    let order = market.create_accepted_rental().await;
    let top_up = market.buyer.top_up(6300).await;
    market.server.advance_clock(TimeDelta::hours(60)).await;
    (market, order, top_up)
}

#[actix_web::test]
async fn request_reserves_no_dates() {
    let (market, order) = spawn_order(TestMarket::create_requested_rental).await;

    assert_eq!(order["status"], "requested");
    assert_eq!(market.count_booked_dates(&order).await, 0);
}

#[actix_web::test]
async fn identical_open_request_is_refused() {
    let (market, order) = spawn_order(TestMarket::create_requested_rental).await;
    let listing = market.get_ordered_listing(&order).await;

    market
        .buyer
        .request_dates(&listing, "2027-01-20", "2027-01-22")
        .await
        .assert_error(409, "already_requested");
}

#[actix_web::test]
async fn request_over_a_blocked_date_is_refused() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "blockedDates": ["2027-06-10"] })).await;

    market
        .buyer
        .request_dates(&listing, "2027-06-09", "2027-06-11")
        .await
        .assert_error(409, "dates_unavailable");
}

#[actix_web::test]
async fn acceptance_reserves_the_dates_and_declines_overlapping_requests() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    let mut orders = Vec::new();
    for (start_day, end_day) in [(10, 12), (9, 13), (11, 11), (8, 10), (12, 14), (13, 14)] {
        let (start_date, end_date) = (format!("2027-06-{start_day:02}"), format!("2027-06-{end_day:02}"));
        orders.push(market.buyer.request_dates(&listing, &start_date, &end_date).await.expect_success());
    }

    market.seller.perform_order_action(&orders[0], "accept").await;

    let expected_statuses = ["accepted", "declined", "declined", "declined", "declined", "requested"];
    for (order, expected_status) in orders.iter().zip(expected_statuses) {
        assert_eq!(market.read_order_status(order).await, expected_status);
    }
    assert_eq!(market.count_booked_dates(&orders[0]).await, 3);
}

#[actix_web::test]
async fn buyer_cannot_accept_their_own_request() {
    let (market, order) = spawn_order(TestMarket::create_requested_rental).await;

    market.buyer.post_order_action(&order, "accept").await.assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn seller_declines_a_request() {
    let (market, order) = spawn_order(TestMarket::create_requested_rental).await;

    assert_eq!(market.seller.perform_order_action(&order, "decline").await["status"], "declined");
}

#[actix_web::test]
async fn buyer_cancels_a_request() {
    let (market, order) = spawn_order(TestMarket::create_requested_rental).await;

    assert_eq!(market.buyer.perform_order_action(&order, "cancel").await["status"], "cancelled");
}

#[actix_web::test]
async fn unanswered_and_unpaid_orders_expire_after_48_hours() {
    let market = spawn_test_market().await;
    let (requested, accepted) =
        (market.create_requested_rental().await, market.create_accepted_rental().await);
    market.server.advance_clock(TimeDelta::minutes(47 * 60 + 55)).await;
    assert_eq!(market.read_order_status(&requested).await, "requested");
    assert_eq!(market.read_order_status(&accepted).await, "accepted");

    market.server.advance_clock(TimeDelta::minutes(5)).await;

    assert_eq!(market.read_order_status(&requested).await, "cancelled");
    assert_eq!(market.read_order_status(&accepted).await, "cancelled");
    assert_eq!(market.count_booked_dates(&accepted).await, 0);
}

#[actix_web::test]
async fn unanswered_and_unpaid_orders_expire_when_the_start_date_ends() {
    let market = spawn_bank_transfer_market().await;
    market.server.set_clock("2027-01-20T20:00:00Z").await;
    let orders = [market.create_requested_rental().await, market.create_accepted_rental().await];
    market.buyer.top_up(6300).await;

    market.server.set_clock("2027-01-21T08:00:00Z").await;

    for order in &orders {
        assert_eq!(market.read_order_status(order).await, "cancelled");
    }
}

#[actix_web::test]
async fn handlers_enforce_deadlines_when_the_timer_is_late() {
    let market = spawn_test_market().await;
    let (requested, accepted) =
        (market.create_requested_rental().await, market.create_accepted_rental().await);
    market.buyer.top_up(6300).await;

    market.server.clock.advance(TimeDelta::hours(48));

    market.seller.post_order_action(&requested, "accept").await.assert_error(409, "order_action_unavailable");
    market.buyer.pay_order(&accepted).await.assert_error(409, "order_action_unavailable");
    assert_eq!(market.buyer.get_order(&requested).await["status"], "cancelled");
}

#[actix_web::test]
async fn overdue_order_does_not_keep_its_dates_from_a_new_request() {
    let (market, order) = spawn_order(TestMarket::create_accepted_rental).await;
    let listing = market.get_ordered_listing(&order).await;
    market.server.clock.advance(TimeDelta::hours(48));

    let fields = json!({ "startDate": "2027-01-20", "endDate": "2027-01-22", "totalMinor": 6300 });
    let response = market.moderator.post_order(&listing, fields).await;

    assert_eq!(response.body["status"], "requested");
}

#[actix_web::test]
async fn either_party_cancels_an_accepted_order_and_frees_its_dates() {
    let market = spawn_test_market().await;

    for party in [&market.buyer, &market.seller] {
        let order = market.create_accepted_rental().await;
        assert_eq!(party.perform_order_action(&order, "cancel").await["status"], "cancelled");
        assert_eq!(market.count_booked_dates(&order).await, 0);
    }
}

#[actix_web::test]
async fn pending_top_up_extends_the_payment_deadline_to_five_days() {
    let (market, order, _) = spawn_order_awaiting_top_up().await;
    market.server.advance_clock(TimeDelta::hours(59)).await;
    assert_eq!(market.read_order_status(&order).await, "accepted");

    market.server.advance_clock(TimeDelta::hours(1)).await;

    assert_eq!(market.read_order_status(&order).await, "cancelled");
}

#[actix_web::test]
async fn buyer_has_a_day_to_pay_after_a_late_confirmation() {
    let (market, order, top_up) = spawn_order_awaiting_top_up().await;
    market.moderator.decide_transfer(&top_up, true).await.expect_success();

    market.server.advance_clock(TimeDelta::hours(23)).await;

    assert_eq!(market.buyer.pay_order(&order).await.body["status"], "paid");
}

#[actix_web::test]
async fn cancelling_the_top_up_ends_the_extension() {
    let (market, order, top_up) = spawn_order_awaiting_top_up().await;

    market.buyer.cancel_top_up(&top_up).await.expect_success();

    assert_eq!(market.buyer.get_order(&order).await["status"], "cancelled");
}
