use reqwest::Method;
use serde_json::{Value, json};
use setfolk::{accounts::AuthenticatedUser, error::ApiResult, orders::pay_accepted_orders};

use super::fixtures::spawn_order;
use crate::{
    listings::fixtures::{TestMarket, parse_id, spawn_test_market},
    support::{ApiResponse, get_id},
};

async fn pay_orders(market: &TestMarket, orders: &[Value], total_minor: i64) -> ApiResult<()> {
    let buyer = AuthenticatedUser { id: market.buyer.id, is_moderator: false };
    let order_ids: Vec<_> = orders.iter().map(parse_id).collect();
    let mut transaction = market.server.pool.begin().await?;
    pay_accepted_orders(&mut transaction, buyer, &order_ids, total_minor, market.server.state.clock.now())
        .await?;
    Ok(transaction.commit().await?)
}

#[actix_web::test]
async fn short_balance_names_the_shortfall_and_changes_nothing() {
    let market = spawn_test_market().await;
    let listing = market.create_sale_listing(1).await;
    market.buyer.top_up(500).await;

    let response = market.buyer.post_sale_order(&listing).await;

    response.assert_error(409, "insufficient_balance");
    assert_eq!(response.body["fields"]["shortfallMinor"], "10000");
    assert_eq!(market.buyer.get_listing(&listing).await.body["quantity"], 1);
    assert_eq!(market.buyer.get("/orders").await.body["items"], json!([]));
}

#[actix_web::test]
async fn checkout_shows_the_total_and_the_shortfall() {
    let market = spawn_test_market().await;
    let listing = market.create_sale_listing(1).await;

    let checkout =
        market.buyer.get(&format!("/checkout?targetId={}", get_id(&listing))).await.expect_success();

    assert_eq!([&checkout["quote"]["totalMinor"], &checkout["shortfallMinor"]], [10500, 10500]);
    assert_eq!(checkout["fulfillmentOptions"], json!(["pickup"]));
}

#[actix_web::test]
async fn sale_is_paid_at_once_and_takes_one_unit() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;

    assert_eq!(order["status"], "paid");
    assert_eq!(market.buyer.get_balance().await, 0);
    assert_eq!(market.get_ordered_listing(&order).await["quantity"], 0);
    assert_eq!(
        market.server.describe_ledger_transfers(&order).await,
        ["payment: wallet -10500, escrow 10500"]
    );
}

#[actix_web::test]
async fn rental_over_a_clock_change_costs_three_days_and_ends_at_local_midnight() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    let order = market.buyer.request_dates(&listing, "2027-03-13", "2027-03-15").await.expect_success();

    assert_eq!([&order["amountMinor"], &order["feeMinor"], &order["totalMinor"]], [6000, 300, 6300]);
    assert_eq!(order["timeline"][3]["dueAt"], "2027-03-13T08:00:00Z");
    assert_eq!(order["disputeWindowEndsAt"], "2027-03-19T07:00:00Z");
}

#[actix_web::test]
async fn total_other_than_the_current_one_is_refused() {
    let market = spawn_test_market().await;
    let listing = market.create_sale_listing(1).await;
    market.buyer.top_up(20000).await;
    market.seller.edit_listing(&listing, json!({ "priceMinor": 11000 })).await.expect_success();

    market.buyer.post_sale_order(&listing).await.assert_error(409, "price_changed");
}

#[actix_web::test]
async fn order_keeps_its_title_and_price() {
    let (market, order) = spawn_order(TestMarket::create_requested_rental).await;
    let listing = market.get_ordered_listing(&order).await;
    let edit = json!({ "title": "Renamed", "ratePerDayMinor": 9000 });
    market.seller.edit_listing(&listing, edit).await.expect_success();

    let paid_order = market.accept_and_pay(&order).await;

    assert_eq!((&paid_order["title"], &paid_order["totalMinor"]), (&json!("LED softbox pair"), &json!(6300)));
}

#[actix_web::test]
async fn seller_cannot_order_their_own_item() {
    let market = spawn_test_market().await;
    let listing = market.create_sale_listing(1).await;

    market.seller.post_sale_order(&listing).await.assert_error(403, "own_item");
}

#[actix_web::test]
async fn delivery_must_be_offered_and_have_an_address() {
    let market = spawn_test_market().await;
    let pickup_listing = market.create_sale_listing(1).await;
    let terms = json!({ "mode": "sale", "priceMinor": 10000, "quantity": 1, "offersDelivery": true });
    let delivery_listing = market.create_live_listing(terms).await;
    let fields = json!({ "totalMinor": 10500, "fulfillment": "delivery", "deliveryAddress": " " });

    for (listing, field_name) in [(pickup_listing, "fulfillment"), (delivery_listing, "deliveryAddress")] {
        let response = market.buyer.post_order(&listing, fields.clone()).await;
        assert!(response.status == 422 && response.body["fields"][field_name].is_string(), "{response:?}");
    }
}

#[actix_web::test]
async fn payment_requires_an_idempotency_key() {
    let (market, order) = spawn_order(TestMarket::create_accepted_rental).await;
    let request = market.buyer.build_request(Method::POST, &format!("/orders/{}/payment", get_id(&order)));

    let response = ApiResponse::receive(request.json(&json!({ "totalMinor": 6300 }))).await;

    response.assert_error(422, "invalid_request");
}

#[actix_web::test]
async fn several_orders_are_paid_together() {
    let market = spawn_test_market().await;
    let orders = [market.create_accepted_rental().await, market.create_accepted_rental().await];
    market.buyer.top_up(12600).await;

    pay_orders(&market, &orders, 12600).await.unwrap();

    for order in &orders {
        assert_eq!(market.read_order_status(order).await, "paid");
    }
}

#[actix_web::test]
async fn no_order_is_paid_when_the_balance_covers_only_one() {
    let market = spawn_test_market().await;
    let orders = [market.create_accepted_rental().await, market.create_accepted_rental().await];
    market.buyer.top_up(7000).await;

    let error = pay_orders(&market, &orders, 12600).await.unwrap_err();

    assert_eq!(json!(error)["fields"]["shortfallMinor"], "5600");
    assert_eq!(market.buyer.get_balance().await, 7000);
}
