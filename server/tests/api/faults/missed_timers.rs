//! No timer runs for the week from 29 January 2027, in which every kind of deadline falls due.

use serde_json::{Value, json};
use setfolk::{notifications::NotificationKind, timers::run_due_timers};

use crate::{
    listings::fixtures::TestMarket,
    notifications::fixtures::{build_notification, notify_user},
    support::{TestServer, TestUser, wait_until},
    wallet::fixtures::spawn_bank_transfer_market,
};

const OUTAGE_START: &str = "2027-01-29T12:00:00Z";
const OUTAGE_END: &str = "2027-02-05T13:00:00Z";

async fn spawn_market_after_outage() -> TestMarket {
    let market = spawn_bank_transfer_market().await;
    let TestMarket { server, buyer, seller, .. } = &market;
    server.set_clock("2026-08-05T12:00:00Z").await;
    notify_user(server, buyer, build_notification(NotificationKind::Like, Some(seller), "liked your post."))
        .await;

    server.set_clock("2027-01-04T12:00:00Z").await;
    seller.top_up(700).await;
    let call = market.create_project_call(&buyer.create_project(json!({})).await).await;
    seller.set_new_demo_reel().await;
    let application = seller.apply_to_call(&call, json!({})).await.expect_success();

    server.set_clock("2027-01-19T12:00:00Z").await;
    fund_wallet(&market, buyer, 21_300).await;
    buy_item(&market, "Undelivered sale").await;
    seller.perform_order_action(&buy_item(&market, "Dispatched sale").await, "dispatch").await;

    server.set_clock(OUTAGE_START).await;
    request_rental(&market, buyer, "Unanswered rental").await;
    seller.perform_order_action(&request_rental(&market, buyer, "Unpaid rental").await, "accept").await;
    rent_and_delete_account(&market).await;
    buyer.post_promotion(&buyer.create_text_post("Hire me").await, json!({})).await.expect_success();
    buyer.set_applicant_stage(&call, &application, "hired").await.expect_success();
    buyer.create_photo_post("story").await;
    buyer.upload_test_image().await;
    server.client.sign_up("eve@example.com").await;
    server.wait_for_jobs().await;

    server.clock.set_time(OUTAGE_END.parse().unwrap());
    market
}

async fn fund_wallet(market: &TestMarket, user: &TestUser, amount_minor: i64) {
    market.moderator.decide_transfer(&user.top_up(amount_minor).await, true).await.expect_success();
}

async fn buy_item(market: &TestMarket, title: &str) -> Value {
    let fields = json!({ "title": title, "mode": "sale", "priceMinor": 10000, "quantity": 1 });
    market.buyer.post_sale_order(&market.create_live_listing(fields).await).await.expect_success()
}

async fn request_rental(market: &TestMarket, renter: &TestUser, title: &str) -> Value {
    let listing = market.create_live_listing(json!({ "title": title })).await;
    renter.request_dates(&listing, "2027-01-31", "2027-01-31").await.expect_success()
}

/// The account cannot be erased until its rental has started, ended and been paid out.
async fn rent_and_delete_account(market: &TestMarket) {
    let renter = market.server.create_test_user("renter").await;
    let order = request_rental(market, &renter, "Paid rental").await;
    market.seller.perform_order_action(&order, "accept").await;
    fund_wallet(market, &renter, 2100).await;
    renter.pay_order(&order).await.expect_success();
    assert!(!renter.delete_account().await);
}

/// Reads the database, because handlers apply overdue deadlines themselves.
async fn read_outcome(server: &TestServer) -> Value {
    let statement = sqlx::query_scalar(include_str!("read_timer_outcome.sql"));
    statement.bind(OUTAGE_END).fetch_one(&server.pool).await.unwrap()
}

fn build_expected_outcome() -> Value {
    json!({
        "orders": {
            "Dispatched sale": "completed",
            "Paid rental": "completed",
            "Unanswered rental": "cancelled",
            "Undelivered sale": "refunded",
            "Unpaid rental": "cancelled",
        },
        "balances": { "buyer": 10800, "seller": 12000 },
        "topUps": ["cancelled"],
        "promotions": ["refunded"],
        "applications": ["hired"],
        "deletedUserCount": 1,
        "overdueTables": null,
        "notificationCounts": {
            "buyer credit": 1,
            "buyer order": 4,
            "buyer promotion": 1,
            "seller application": 1,
            "seller credit": 1,
            "seller order": 6,
            "seller wallet": 1,
        },
    })
}

#[tokio::test]
async fn scheduled_timers_catch_up() {
    let mut market = spawn_market_after_outage().await;
    market.server.stop().await;

    let every_second = "* * * * * *".parse().unwrap();
    let replica = market.server.spawn_replica_with(|config, _| config.timer_schedule = every_second).await;

    wait_until("the last timer has run", async || {
        replica.scrape_metrics().await.get_value(r#"setfolk_timer_runs_total{timer="jobs",result="success"}"#)
    })
    .await;
    assert_eq!(read_outcome(&replica).await, build_expected_outcome());
    assert_eq!(replica.list_ledger_problems().await, [""; 0]);
}

#[tokio::test]
async fn two_replicas_apply_each_deadline_once() {
    let market = spawn_market_after_outage().await;
    let replica = market.server.spawn_replica().await;

    tokio::try_join!(run_due_timers(&market.server.state), run_due_timers(&replica.state)).unwrap();

    assert_eq!(read_outcome(&replica).await, build_expected_outcome());
    assert_eq!(replica.list_ledger_problems().await, [""; 0]);
}
