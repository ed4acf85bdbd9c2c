use std::time::Duration;

use futures_util::future::join_all;
use serde_json::json;
use setfolk::{
    catalog::lock_item,
    orders::run_timers,
    wallet::{Escrow, fund_escrow},
};
use uuid::Uuid;

use super::{
    disputes::create_confirmed_rental,
    fixtures::{BEFORE_DISPUTE_WINDOW_END, DISPUTE_WINDOW_END, spawn_order},
};
use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    support::get_id,
    wallet::fixtures::sort_statuses,
};

#[actix_web::test]
async fn one_balance_is_spent_once() {
    let market = spawn_test_market().await;
    let listings = [market.create_sale_listing(5).await, market.create_sale_listing(5).await];
    market.buyer.top_up(10500).await;

    let (first_order, second_order, withdrawal) = tokio::join!(
        market.buyer.post_sale_order(&listings[0]),
        market.buyer.post_sale_order(&listings[1]),
        market.buyer.post_withdrawal(10500),
    );

    assert_eq!(sort_statuses(&[first_order, second_order, withdrawal]), [200, 409, 409]);
    assert_eq!(market.buyer.get_balance().await, 0);
}

#[actix_web::test]
async fn one_of_two_buyers_gets_the_last_unit() {
    let market = spawn_test_market().await;
    let listing = market.create_sale_listing(1).await;
    let buyers = [&market.buyer, &market.moderator];
    join_all(buyers.map(|buyer| buyer.top_up(10500))).await;

    let responses = join_all(buyers.map(|buyer| buyer.post_sale_order(&listing))).await;

    let loser_index = responses.iter().position(|response| response.status != 200).unwrap();
    responses[loser_index].assert_error(409, "sold_out");
    assert_eq!(buyers[loser_index].get_balance().await, 10500);
    assert_eq!(buyers[1 - loser_index].get_balance().await, 0);
}

#[actix_web::test]
async fn payment_repeated_with_one_key_debits_once() {
    let market = spawn_test_market().await;
    let listing = market.create_sale_listing(5).await;
    market.buyer.top_up(50000).await;
    let body = json!({ "targetId": get_id(&listing), "totalMinor": 10500 });
    let post_order = || market.buyer.post_with_key("/orders", body.clone(), "key");

    let (first, concurrent) = tokio::join!(post_order(), post_order());
    let later = post_order().await;

    assert_eq!([&concurrent.body, &later.body], [&first.body, &first.body]);
    assert_eq!(market.buyer.get_balance().await, 39500);
}

#[actix_web::test]
async fn accepted_order_is_paid_once_with_different_keys() {
    let (market, order) = spawn_order(TestMarket::create_accepted_rental).await;
    market.buyer.top_up(20000).await;

    let responses = join_all((0..3).map(|_| market.buyer.pay_order(&order))).await;

    assert_eq!(sort_statuses(&responses), [200, 409, 409]);
    assert_eq!(market.buyer.get_balance().await, 13700);
}

#[actix_web::test]
async fn one_of_two_overlapping_requests_is_accepted() {
    let (market, first_order) = spawn_order(TestMarket::create_requested_rental).await;
    let listing = market.get_ordered_listing(&first_order).await;
    let second_order =
        market.moderator.request_dates(&listing, "2027-01-22", "2027-01-24").await.expect_success();

    let acceptances =
        [&first_order, &second_order].map(|order| market.seller.post_order_action(order, "accept"));

    assert_eq!(sort_statuses(&join_all(acceptances).await), [200, 409]);
}

#[actix_web::test]
async fn dispute_and_confirmation_of_a_sale_exclude_each_other() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;

    let (dispute, confirmation) = tokio::join!(
        market.seller.open_dispute(&order),
        market.buyer.post_order_action(&order, "confirm_receipt")
    );

    assert_eq!(market.seller.get_balance().await, if dispute.status == 200 { 0 } else { 10000 });
    assert_eq!(sort_statuses(&[dispute, confirmation]), [200, 409]);
}

#[actix_web::test]
async fn dispute_that_gets_the_lock_before_the_timer_freezes_the_release() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock(BEFORE_DISPUTE_WINDOW_END).await;
    let mut lock_holder = market.server.pool.begin().await.unwrap();
    lock_item(&mut lock_holder, order["targetId"].as_str().unwrap().parse().unwrap()).await.unwrap();

    let (dispute, ..) = tokio::join!(
        market.buyer.open_dispute(&order),
        async {
            market.server.wait_for_lock_waiters(1).await;
            market.server.clock.set_time(DISPUTE_WINDOW_END.parse().unwrap());
            run_timers(&market.server.state).await.unwrap();
        },
        async {
            market.server.wait_for_lock_waiters(2).await;
            lock_holder.rollback().await.unwrap();
        },
    );

    assert_eq!(dispute.body["status"], "disputed");
    assert_eq!(market.seller.get_balance().await, 0);
}

#[actix_web::test]
async fn dispute_with_an_earlier_clock_loses_to_the_automatic_release() {
    let (market, order) = spawn_order(TestMarket::create_paid_rental).await;
    market.server.set_clock(DISPUTE_WINDOW_END).await;

    market.server.set_clock(BEFORE_DISPUTE_WINDOW_END).await;

    market.buyer.open_dispute(&order).await.assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn dispute_with_an_earlier_clock_loses_to_the_withdrawal_of_the_payout() {
    let (market, order) = spawn_order(create_confirmed_rental).await;
    market.server.set_clock(DISPUTE_WINDOW_END).await;
    market.seller.post_withdrawal(6000).await.expect_success();

    market.server.set_clock(BEFORE_DISPUTE_WINDOW_END).await;

    market.buyer.open_dispute(&order).await.assert_error(409, "order_action_unavailable");
}

#[actix_web::test]
async fn two_replicas_release_an_order_once() {
    let (market, _) = spawn_order(TestMarket::create_paid_rental).await;
    let replica = market.server.spawn_replica().await;
    market.server.clock.set_time(DISPUTE_WINDOW_END.parse().unwrap());

    tokio::try_join!(run_timers(&market.server.state), run_timers(&replica.state)).unwrap();

    assert_eq!(market.seller.get_balance().await, 6000);
}

#[actix_web::test]
async fn uncommitted_payment_does_not_block_another_buyer() {
    let market = spawn_test_market().await;
    let listing = market.create_sale_listing(1).await;
    join_all([&market.buyer, &market.moderator].map(|buyer| buyer.top_up(10500))).await;
    let escrow = Escrow {
        order_id: Uuid::now_v7(),
        title: "Uncommitted order",
        currency: "USD",
        buyer_id: market.moderator.id,
        seller_id: market.seller.id,
        amount_minor: 10000,
        fee_minor: 500,
    };
    let mut transaction = market.server.pool.begin().await.unwrap();
    fund_escrow(&mut transaction, &escrow, market.server.state.clock.now()).await.unwrap();

    let response =
        tokio::time::timeout(Duration::from_secs(30), market.buyer.post_sale_order(&listing)).await;

    assert_eq!(response.unwrap().body["status"], "paid");
}
