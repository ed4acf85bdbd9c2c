use serde_json::{Value, json};
use setfolk::{
    catalog::remove_item,
    orders::{cancel_unpaid_orders_of_user, erase_user_data, export_user_data, has_funds_in_escrow},
};

use super::{
    disputes::create_confirmed_rental,
    fixtures::{DISPUTE_WINDOW_END, spawn_order},
};
use crate::{
    listings::fixtures::TestMarket,
    support::{get_id, pluck},
    users::fixtures::set_user_status,
};

async fn block_buyer(market: &TestMarket) {
    market.seller.put(&format!("/users/{}/block", market.buyer.id), json!({})).await.expect_success();
}

#[actix_web::test]
async fn order_is_hidden_from_other_users() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;
    let stranger = market.server.create_test_user("stranger").await;

    stranger.get(&format!("/orders/{}", get_id(&order))).await.assert_error(404, "not_found");
    stranger.post_order_action(&order, "cancel").await.assert_error(404, "not_found");
    stranger.open_dispute(&order).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn block_cancels_and_hides_unpaid_orders() {
    let (market, order) = spawn_order(TestMarket::create_accepted_rental).await;

    block_buyer(&market).await;

    assert_eq!(market.read_order_status(&order).await, "cancelled");
    assert_eq!(market.count_booked_dates(&order).await, 0);
    for path in ["/orders", "/notifications"] {
        let body = market.seller.get(path).await.expect_success().to_string();
        assert!(!body.contains(&market.buyer.id.to_string()), "{body}");
    }
}

#[actix_web::test]
async fn paid_order_carries_on_after_a_block() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;

    block_buyer(&market).await;

    assert_eq!(market.buyer.perform_order_action(&order, "confirm_receipt").await["status"], "completed");
    assert_eq!(market.buyer.post_review(&order, 2).await.status, 200);
    assert_eq!(pluck(&market.seller.get("/orders").await.body, "/id"), [get_id(&order)]);
}

#[actix_web::test]
async fn cancelling_a_users_orders_leaves_the_paid_ones() {
    let (market, paid_order) = spawn_order(TestMarket::create_paid_sale).await;
    let request = market.create_requested_rental().await;
    let mut transaction = market.server.pool.begin().await.unwrap();

    cancel_unpaid_orders_of_user(&mut transaction, market.seller.id, market.server.state.clock.now())
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    assert_eq!(market.read_order_status(&request).await, "cancelled");
    assert_eq!(market.read_order_status(&paid_order).await, "paid");
}

#[actix_web::test]
async fn removing_an_item_cancels_only_its_unpaid_orders() {
    let (market, paid_order) = spawn_order(TestMarket::create_paid_rental).await;
    let listing = market.get_ordered_listing(&paid_order).await;
    let request = market.buyer.request_dates(&listing, "2027-02-01", "2027-02-02").await.expect_success();
    let mut connection = market.server.pool.acquire().await.unwrap();

    remove_item(&mut connection, get_id(&listing).parse().unwrap(), market.server.state.clock.now())
        .await
        .unwrap();

    assert_eq!(market.read_order_status(&request).await, "cancelled");
    assert_eq!(market.read_order_status(&paid_order).await, "paid");
}

#[actix_web::test]
async fn suspended_seller_only_finishes_paid_orders() {
    let (market, paid_order) = spawn_order(TestMarket::create_paid_sale).await;
    let request = market.create_requested_rental().await;

    set_user_status(&market.server, &market.seller, "suspended").await;

    assert_eq!(market.seller.perform_order_action(&paid_order, "dispatch").await["status"], "in_progress");
    market.seller.post_order_action(&request, "accept").await.assert_error(403, "account_restricted");
}

#[actix_web::test]
async fn suspended_seller_cannot_be_paid_for_a_new_order() {
    let (market, order) = spawn_order(TestMarket::create_accepted_rental).await;
    market.buyer.top_up(6300).await;

    set_user_status(&market.server, &market.seller, "suspended").await;

    market.buyer.pay_order(&order).await.assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn funds_count_as_held_until_the_dispute_window_ends() {
    let (market, _) = spawn_order(create_confirmed_rental).await;
    let has_funds = |now| has_funds_in_escrow(&market.server.pool, market.buyer.id, now);

    assert!(has_funds(market.server.state.clock.now()).await.unwrap());
    assert!(!has_funds(DISPUTE_WINDOW_END.parse().unwrap()).await.unwrap());
}

#[actix_web::test]
async fn erasure_deletes_what_the_user_wrote_and_keeps_the_order() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;
    let dispute = json!({ "reason": "Cracked.", "photoKeys": [market.buyer.upload_test_image().await] });
    market.buyer.post(&format!("/orders/{}/dispute", get_id(&order)), dispute).await.expect_success();
    let mut connection = market.server.pool.acquire().await.unwrap();
    let export = export_user_data(&mut connection, market.buyer.id).await.unwrap();
    assert_eq!(export[0]["disputeStatement"], "Cracked.");

    erase_user_data(&mut connection, market.buyer.id, market.server.state.clock.now()).await.unwrap();

    let dispute: &Value = &market.seller.get_order(&order).await["dispute"];
    assert_eq!((&dispute["reason"], &dispute["photos"]), (&json!(""), &json!([])));
}
