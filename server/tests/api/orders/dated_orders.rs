use serde_json::{Value, json};

use super::fixtures::{BEFORE_DISPUTE_WINDOW_END, DISPUTE_WINDOW_END, RENTAL_START, spawn_order};
use crate::listings::fixtures::{TestMarket, spawn_test_market};

async fn has_binding_booking(market: &TestMarket, order: &Value) -> bool {
    let statement = sqlx::query_scalar("SELECT has_binding_booking($1, $2::uuid, $3)").bind(market.buyer.id);
    let statement = statement.bind(order["targetId"].as_str()).bind(market.server.state.clock.now());
    statement.fetch_one(&market.server.pool).await.unwrap()
}

#[actix_web::test]
async fn paid_order_starts_at_local_midnight() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock("2027-01-20T07:55:00Z").await;
    assert_eq!(market.read_order_status(&order).await, "paid");

    market.server.set_clock(RENTAL_START).await;

    assert_eq!(market.read_order_status(&order).await, "in_progress");
}

#[actix_web::test]
async fn order_paid_on_its_start_date_starts_at_once() {
    let market = spawn_test_market().await;
    market.server.set_clock("2027-01-20T20:00:00Z").await;

    assert_eq!(market.create_paid_rental().await["status"], "in_progress");
}

#[actix_web::test]
async fn buyer_cancels_72_hours_before_the_start_for_a_full_refund() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock("2027-01-17T07:55:00Z").await;

    assert_eq!(market.buyer.perform_order_action(&order, "cancel").await["status"], "refunded");

    assert_eq!(market.server.describe_ledger_transfers(&order).await[1], "refund: escrow -6300, wallet 6300");
    assert_eq!(market.count_booked_dates(&order).await, 0);
}

#[actix_web::test]
async fn only_the_seller_cancels_within_72_hours_of_the_start() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;

    market.server.set_clock("2027-01-17T08:00:01Z").await;

    market.buyer.post_order_action(&order, "cancel").await.assert_error(409, "order_action_unavailable");
    assert_eq!(market.seller.perform_order_action(&order, "cancel").await["status"], "refunded");
}

#[actix_web::test]
async fn order_cannot_be_confirmed_or_dispatched_before_its_start() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;

    market
        .buyer
        .post_order_action(&order, "confirm_receipt")
        .await
        .assert_error(409, "order_action_unavailable");
    market.seller.post_order_action(&order, "dispatch").await.assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn early_confirmation_completes_the_order_and_keeps_its_dates() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock(RENTAL_START).await;

    assert_eq!(market.buyer.perform_order_action(&order, "confirm_receipt").await["status"], "completed");

    assert_eq!(market.count_booked_dates(&order).await, 3);
}

#[actix_web::test]
async fn early_payout_is_not_available_until_the_dispute_window_ends() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock(RENTAL_START).await;
    market.buyer.perform_order_action(&order, "confirm_receipt").await;
    market.server.set_clock(BEFORE_DISPUTE_WINDOW_END).await;

    let wallet = market.seller.get_wallet().await;
    assert_eq!([&wallet["balanceMinor"], &wallet["availableMinor"]], [6000, 0]);
    assert_eq!(wallet["heldFunds"][0]["availableAt"], DISPUTE_WINDOW_END);
    market.seller.post_withdrawal(1).await.assert_error(409, "insufficient_balance");

    market.server.set_clock(DISPUTE_WINDOW_END).await;
    assert_eq!(market.seller.post_withdrawal(6000).await.status, 200);
}

#[actix_web::test]
async fn order_completes_72_hours_after_its_end_date() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock(BEFORE_DISPUTE_WINDOW_END).await;
    assert_eq!(market.read_order_status(&order).await, "in_progress");

    market.server.set_clock(DISPUTE_WINDOW_END).await;

    let transfers = market.server.describe_ledger_transfers(&order).await;
    assert_eq!(transfers[1], "release: escrow -6300, wallet 6000, platform 300");
    assert_eq!(market.seller.get_wallet().await["availableMinor"], 6000);
}

#[actix_web::test]
async fn timer_catches_up_several_steps_at_their_own_times() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;

    market.server.set_clock("2027-02-15T00:00:00Z").await;

    assert_eq!(market.read_order_status(&order).await, "completed");
    let timeline = &market.buyer.get_order(&order).await["timeline"];
    assert_eq!([&timeline[3]["occurredAt"], &timeline[4]["occurredAt"]], [RENTAL_START, DISPUTE_WINDOW_END]);
}

#[actix_web::test]
async fn order_that_fails_does_not_hold_back_the_others() {
    let market = spawn_test_market().await;
    let (failing_order, order) = (market.create_paid_sale().await, market.create_paid_rental().await);
    let corruption = sqlx::query("UPDATE orders SET amount_minor = 99999 WHERE kind = 'sale'");
    corruption.execute(&market.server.pool).await.unwrap();
    market.server.clock.set_time(DISPUTE_WINDOW_END.parse().unwrap());

    let error = setfolk::orders::run_timers(&market.server.state).await.unwrap_err();

    assert_eq!(error.to_string(), "the deadlines of 1 orders could not be applied");
    assert_eq!(market.read_order_status(&failing_order).await, "paid");
    assert_eq!(market.read_order_status(&order).await, "completed");
}

#[actix_web::test]
async fn booking_binds_once_it_is_paid_and_free_cancellation_has_ended() {
    let market = spawn_test_market().await;
    let early_order = market.create_paid_rental().await;
    assert!(!has_binding_booking(&market, &early_order).await);

    market.server.set_clock("2027-01-17T08:00:01Z").await;

    assert!(has_binding_booking(&market, &early_order).await);
    assert!(!has_binding_booking(&market, &market.create_accepted_rental().await).await);
    market.seller.perform_order_action(&early_order, "cancel").await;
    assert!(!has_binding_booking(&market, &early_order).await);
}

#[actix_web::test]
async fn service_with_a_day_rate_is_dated() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "mode": "service", "category": "services" })).await;
    let order = market.buyer.request_dates(&listing, "2027-01-20", "2027-01-22").await.expect_success();

    let paid_order = market.accept_and_pay(&order).await;

    assert_eq!([&paid_order["kind"], &paid_order["deadlineAt"]], ["service", RENTAL_START]);
}
