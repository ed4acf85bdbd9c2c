use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::spawn_order;
use crate::listings::fixtures::{TestMarket, spawn_test_market};

/// A service for 0.09, which has no fee, with a delivery time of 7 days.
async fn create_paid_service(market: &TestMarket) -> Value {
    let terms = json!({ "mode": "service", "priceMinor": 9, "ratePerDayMinor": null, "deliveryDays": 7 });
    let listing = market.create_live_listing(terms).await;
    market
        .accept_and_pay(&market.buyer.post_order(&listing, json!({ "totalMinor": 9 })).await.expect_success())
        .await
}

/// Asserts that the order has `statuses[0]` an hour before `day_count` days pass, and then `statuses[1]`.
async fn assert_status_change(market: &TestMarket, order: &Value, day_count: i64, statuses: [&str; 2]) {
    market.server.advance_clock(TimeDelta::hours(day_count * 24 - 1)).await;
    assert_eq!(market.read_order_status(order).await, statuses[0]);
    market.server.advance_clock(TimeDelta::hours(1)).await;
    assert_eq!(market.read_order_status(order).await, statuses[1]);
}

#[actix_web::test]
async fn either_party_cancels_a_sale_which_restores_the_unit() {
    let market = spawn_test_market().await;

    for party in [&market.buyer, &market.seller] {
        let order = market.create_paid_sale().await;
        assert_eq!(party.perform_order_action(&order, "cancel").await["status"], "refunded");
        assert_eq!(market.get_ordered_listing(&order).await["quantity"], 1);
    }
    assert_eq!(market.buyer.get_balance().await, 21000);
}

#[actix_web::test]
async fn dispatched_sale_cannot_be_cancelled() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;

    assert_eq!(market.seller.perform_order_action(&order, "dispatch").await["status"], "in_progress");

    for party in [&market.buyer, &market.seller] {
        party.post_order_action(&order, "cancel").await.assert_error(409, "order_action_unavailable");
    }
}

#[actix_web::test]
async fn confirmation_makes_the_amount_available_to_the_seller() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;
    assert_eq!(market.seller.get_wallet().await["incomingMinor"], 10000);

    market.buyer.perform_order_action(&order, "confirm_receipt").await;

    let wallet = market.seller.get_wallet().await;
    assert_eq!([&wallet["availableMinor"], &wallet["incomingMinor"]], [10000, 0]);
}

#[actix_web::test]
async fn seller_cannot_confirm_receipt() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;

    market
        .seller
        .post_order_action(&order, "confirm_receipt")
        .await
        .assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn sale_that_is_not_dispatched_is_refunded_after_14_days() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;

    assert_status_change(&market, &order, 14, ["paid", "refunded"]).await;

    assert_eq!(market.get_ordered_listing(&order).await["quantity"], 1);
}

#[actix_web::test]
async fn sale_completes_14_days_after_dispatch() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;
    market.server.advance_clock(TimeDelta::days(3)).await;
    market.seller.perform_order_action(&order, "dispatch").await;

    assert_status_change(&market, &order, 14, ["in_progress", "completed"]).await;
}

#[actix_web::test]
async fn service_is_refunded_14_days_after_its_delivery_time() {
    let (market, order) = spawn_order(create_paid_service).await;

    assert_status_change(&market, &order, 21, ["paid", "refunded"]).await;
}

#[actix_web::test]
async fn buyer_cannot_cancel_a_paid_service() {
    let (market, order) = spawn_order(create_paid_service).await;

    market.buyer.post_order_action(&order, "cancel").await.assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn order_without_a_fee_pays_the_platform_nothing() {
    let (market, order) = spawn_order(create_paid_service).await;

    market.buyer.perform_order_action(&order, "confirm_receipt").await;

    assert_eq!(market.server.describe_ledger_transfers(&order).await[1], "release: escrow -9, wallet 9");
}
