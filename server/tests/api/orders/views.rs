use serde_json::{Value, json};

use super::fixtures::{DISPUTE_WINDOW_END, RENTAL_START, spawn_order};
use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    support::{TestUser, get_id, pluck},
};

async fn list_order_statuses(user: &TestUser, path: &str) -> Vec<Value> {
    pluck(&user.get(path).await.expect_success(), "/status")
}

#[actix_web::test]
async fn each_party_is_offered_only_its_own_actions() {
    let market = spawn_test_market().await;
    let cases = [
        (market.create_requested_rental().await, json!([["cancel"], ["accept", "decline"]])),
        (market.create_accepted_rental().await, json!([["pay", "cancel"], ["cancel"]])),
        (market.create_paid_rental().await, json!([["cancel", "open_dispute"], ["cancel", "open_dispute"]])),
        (
            market.create_paid_sale().await,
            json!([["confirm_receipt", "cancel", "open_dispute"], ["dispatch", "cancel", "open_dispute"]]),
        ),
    ];

    for (order, expected_actions) in cases {
        let (buyer_view, seller_view) =
            (market.buyer.get_order(&order).await, market.seller.get_order(&order).await);
        assert_eq!(json!([buyer_view["actions"], seller_view["actions"]]), expected_actions);
    }
}

#[actix_web::test]
async fn timeline_has_past_steps_and_future_steps_with_their_times() {
    let (_market, order) = spawn_order(TestMarket::create_paid_rental).await;

    let steps = json!({ "items": order["timeline"] });

    assert_eq!(pluck(&steps, "/status"), ["requested", "accepted", "paid", "in_progress", "completed"]);
    assert_eq!(json!(pluck(&steps, "/event")), json!(["request", "accept", "pay", null, null]));
    assert_eq!(pluck(&steps, "/dueAt")[3..], [RENTAL_START, DISPUTE_WINDOW_END]);
}

#[actix_web::test]
async fn each_transition_notifies_the_other_party() {
    let (market, _) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock(RENTAL_START).await;

    let buyer_texts = pluck(&market.buyer.get("/notifications").await.body, "/text");
    let seller_texts = pluck(&market.seller.get("/notifications").await.body, "/text");

    let start_text = "The booking of “LED softbox pair” has started.";
    assert_eq!(buyer_texts, [start_text, "accepted your request for “LED softbox pair”. Pay to confirm it."]);
    assert_eq!(
        seller_texts[..3],
        [start_text, "paid for “LED softbox pair”.", "asked to rent “LED softbox pair”."]
    );
}

#[actix_web::test]
async fn wallet_history_links_to_the_order() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;

    let txn = &market.buyer.get("/wallet/transactions").await.body["items"][0];

    assert_eq!(
        [&txn["type"], &txn["title"], &txn["orderId"]],
        ["payment", "LED softbox pair", get_id(&order)]
    );
}

#[actix_web::test]
async fn list_applies_its_filters() {
    let (market, request) = spawn_order(TestMarket::create_requested_rental).await;
    market.create_accepted_rental().await;
    market.create_paid_rental().await;
    let item_filter = format!("targetId={}", request["targetId"].as_str().unwrap());
    let cases: [(&str, &[&str]); 6] = [
        ("role=seller", &["paid", "accepted", "requested"]),
        ("role=buyer", &[]),
        ("needsAction=true", &["requested"]),
        ("status=paid&status=accepted", &["paid", "accepted"]),
        ("targetType=location", &[]),
        (&item_filter, &["requested"]),
    ];

    for (filter, expected_statuses) in cases {
        assert_eq!(
            list_order_statuses(&market.seller, &format!("/orders?{filter}")).await,
            expected_statuses
        );
    }
    assert_eq!(market.buyer.get("/orders/counts").await.body["needsActionCount"], 1);
}

#[actix_web::test]
async fn list_continues_from_its_cursor() {
    let (market, _) = spawn_order(TestMarket::create_requested_rental).await;
    market.create_paid_sale().await;
    let first_page = market.buyer.get("/orders?limit=1").await.expect_success();

    let next_path = format!("/orders?cursor={}", first_page["nextCursor"].as_str().unwrap());

    assert_eq!(list_order_statuses(&market.buyer, &next_path).await, ["requested"]);
}

#[actix_web::test]
async fn calendar_has_the_reservations_that_touch_the_range() {
    let (market, _) = spawn_order(TestMarket::create_paid_rental).await;
    market.create_requested_rental().await;
    let build_path = |start_date| format!("/orders/calendar?startDate={start_date}&endDate=2027-01-31");

    assert_eq!(list_order_statuses(&market.seller, &build_path("2027-01-22")).await, ["paid"]);
    assert_eq!(list_order_statuses(&market.seller, &build_path("2027-01-23")).await, [""; 0]);
}
