use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::{BEFORE_DISPUTE_WINDOW_END, DISPUTE_WINDOW_END, RENTAL_START, spawn_order};
use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    support::{get_id, pluck},
};

async fn create_disputed_rental(market: &TestMarket) -> Value {
    market.buyer.open_dispute(&market.create_paid_rental().await).await.expect_success()
}

pub async fn create_confirmed_rental(market: &TestMarket) -> Value {
    let order = market.create_paid_rental().await;
    market.server.set_clock(RENTAL_START).await;
    market.buyer.perform_order_action(&order, "confirm_receipt").await
}

#[actix_web::test]
async fn dispute_freezes_the_release() {
    let (market, order) = spawn_order(create_disputed_rental).await;

    market.server.set_clock("2027-02-15T00:00:00Z").await;

    assert_eq!(market.read_order_status(&order).await, "disputed");
    assert_eq!(market.server.describe_ledger_transfers(&order).await, ["payment: wallet -6300, escrow 6300"]);
}

#[actix_web::test]
async fn seller_disputes_an_order_in_progress() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock(RENTAL_START).await;

    assert_eq!(market.seller.open_dispute(&order).await.body["status"], "disputed");
}

#[actix_web::test]
async fn unpaid_order_and_completed_sale_cannot_be_disputed() {
    let (market, sale) = spawn_order(TestMarket::create_paid_sale).await;
    market.buyer.perform_order_action(&sale, "confirm_receipt").await;

    for order in [sale, market.create_accepted_rental().await] {
        market.buyer.open_dispute(&order).await.assert_error(409, "order_action_unavailable");
    }
}

#[actix_web::test]
async fn dispute_of_a_completed_order_takes_the_payout_back() {
    let (market, order) = spawn_order(create_confirmed_rental).await;
    market.seller.top_up(500).await;
    market.server.set_clock(BEFORE_DISPUTE_WINDOW_END).await;

    market.buyer.open_dispute(&order).await.expect_success();

    let transfers = market.server.describe_ledger_transfers(&order).await;
    assert_eq!(transfers[2], "payout_hold: wallet -6000, platform -300, escrow 6300");
    let wallet = market.seller.get_wallet().await;
    assert_eq!([&wallet["balanceMinor"], &wallet["availableMinor"]], [500, 500]);
    assert_eq!(wallet["heldFunds"], json!([]));
}

#[actix_web::test]
async fn completed_order_cannot_be_disputed_after_the_window() {
    let (market, order) = spawn_order(create_confirmed_rental).await;

    market.server.set_clock(DISPUTE_WINDOW_END).await;

    market.buyer.open_dispute(&order).await.assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn decision_for_the_buyer_refunds_the_total_and_frees_the_dates() {
    let (market, order) = spawn_order(create_disputed_rental).await;

    market.moderator.decide_dispute(&order["dispute"], "buyer").await.expect_success();

    let decided_order = market.buyer.get_order(&order).await;
    assert_eq!(
        [&decided_order["status"], &decided_order["dispute"]["status"]],
        ["refunded", "resolved_buyer"]
    );
    assert_eq!(market.buyer.get_balance().await, 6300);
    assert_eq!(market.count_booked_dates(&order).await, 0);
}

#[actix_web::test]
async fn decision_for_the_seller_pays_them_and_is_final() {
    let (market, order) = spawn_order(create_disputed_rental).await;

    market.moderator.decide_dispute(&order["dispute"], "seller").await.expect_success();

    assert_eq!(market.seller.get_wallet().await["availableMinor"], 6000);
    market.buyer.open_dispute(&order).await.assert_error(409, "order_action_unavailable");
    market.moderator.decide_dispute(&order["dispute"], "buyer").await.assert_error(409, "already_decided");
}

#[actix_web::test]
async fn moderator_cannot_decide_their_own_dispute() {
    let (market, order) = spawn_order(create_disputed_rental).await;
    setfolk::users::set_moderator_role(&market.server.pool, &market.seller.email, true).await.unwrap();

    market.seller.decide_dispute(&order["dispute"], "seller").await.assert_error(403, "own_case");
    assert_eq!(market.seller.get("/admin/disputes").await.body["items"], json!([]));
}

#[actix_web::test]
async fn only_the_other_party_responds_and_only_once() {
    let (market, order) = spawn_order(create_disputed_rental).await;
    let path = format!("/orders/{}/dispute/response", get_id(&order));
    let response = json!({ "response": "It worked at pickup." });

    market.buyer.post(&path, response.clone()).await.assert_error(409, "order_action_unavailable");
    market.seller.post(&path, response.clone()).await.expect_success();
    market.seller.post(&path, response).await.assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn queue_shows_the_evidence_of_both_parties() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;
    let path = format!("/orders/{}/dispute", get_id(&order));
    let (buyer_key, seller_key) =
        (market.buyer.upload_test_image().await, market.seller.upload_test_image().await);
    market
        .buyer
        .post(&path, json!({ "reason": "Cracked.", "photoKeys": [buyer_key] }))
        .await
        .expect_success();
    let response = json!({ "response": "Intact.", "photoKeys": [seller_key] });
    market.seller.post(&format!("{path}/response"), response).await.expect_success();

    let case = &market.moderator.get("/admin/disputes").await.body["items"][0];

    assert_eq!([&case["reason"], &case["response"]], ["Cracked.", "Intact."]);
    assert_eq!(
        json!([case["photos"][0]["key"], case["responsePhotos"][0]["key"]]),
        json!([buyer_key, seller_key])
    );
}

#[actix_web::test]
async fn dispute_older_than_five_days_leads_the_queue_as_overdue() {
    let market = spawn_test_market().await;
    let old_order = create_disputed_rental(&market).await;
    market.server.advance_clock(TimeDelta::days(5)).await;
    let new_order = create_disputed_rental(&market).await;

    let queue = market.moderator.get("/admin/disputes").await.expect_success();

    assert_eq!(pluck(&queue, "/order/id"), [get_id(&old_order), get_id(&new_order)]);
    assert_eq!(pluck(&queue, "/isOverdue"), [true, false]);
}
