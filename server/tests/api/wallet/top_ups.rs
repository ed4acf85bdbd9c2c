use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::fixtures::{BANK_INSTRUCTIONS, sort_statuses, spawn_bank_transfer_market};
use crate::{
    listings::fixtures::spawn_test_market,
    support::{get_id, pluck},
};

#[actix_web::test]
async fn instant_top_up_moves_money_from_external_to_the_wallet() {
    let market = spawn_test_market().await;

    let top_up = market.buyer.top_up(10500).await;

    assert_eq!(top_up["status"], "confirmed");
    assert_eq!(
        market.server.describe_ledger_transfers(&top_up).await,
        ["topup: external -10500, wallet 10500"]
    );
}

#[actix_web::test]
async fn amount_outside_its_limits_is_refused() {
    let market = spawn_test_market().await;

    for amount_minor in [-1, 0, 100_000_001] {
        market.buyer.post_top_up(amount_minor).await.assert_error(422, "invalid_request");
    }
}

#[actix_web::test]
async fn top_up_repeated_with_one_key_credits_once() {
    let market = spawn_test_market().await;
    let post_top_up = |_| market.buyer.post_with_key("/wallet/top-ups", json!({ "amountMinor": 500 }), "key");

    let responses = join_all((0..3).map(post_top_up)).await;

    assert_eq!(sort_statuses(&responses), [200, 200, 200]);
    assert_eq!(market.buyer.get_balance().await, 500);
}

#[actix_web::test]
async fn bank_transfer_is_pending_with_instructions() {
    let market = spawn_bank_transfer_market().await;

    let top_up = market.buyer.top_up(10500).await;

    let wallet = market.buyer.get_wallet().await;
    assert_eq!([&top_up["status"], &top_up["instructions"]], ["pending", BANK_INSTRUCTIONS]);
    assert_eq!((&wallet["balanceMinor"], &wallet["pendingTransfers"]), (&json!(0), &json!([top_up])));
}

#[actix_web::test]
async fn checkout_succeeds_after_a_moderator_confirms_the_bank_transfer() {
    let market = spawn_bank_transfer_market().await;
    let listing = market.create_sale_listing(1).await;
    let return_to = json!({ "subjectType": "listing", "subjectId": get_id(&listing) });
    let request = json!({ "amountMinor": 10500, "returnTo": return_to });
    let top_up = market.buyer.post("/wallet/top-ups", request).await.expect_success();
    market.buyer.post_sale_order(&listing).await.assert_error(409, "insufficient_balance");

    market.moderator.decide_transfer(&top_up, true).await.expect_success();

    let inbox = market.buyer.get("/notifications").await.expect_success();
    assert_eq!(pluck(&inbox, "/subjectId"), [get_id(&top_up)]);
    assert_eq!(market.buyer.get_transfer(&top_up).await.body["returnTo"], return_to);
    assert_eq!(market.buyer.post_sale_order(&listing).await.body["status"], "paid");
    assert_eq!(market.buyer.get_balance().await, 0);
}

#[actix_web::test]
async fn rejected_top_up_credits_nothing() {
    let market = spawn_bank_transfer_market().await;
    let top_up = market.buyer.top_up(500).await;

    market.moderator.decide_transfer(&top_up, false).await.expect_success();

    assert_eq!(market.buyer.get_transfer(&top_up).await.body["status"], "rejected");
    assert_eq!(market.buyer.get_balance().await, 0);
}

#[actix_web::test]
async fn concurrent_confirmations_credit_once() {
    let market = spawn_bank_transfer_market().await;
    let top_up = market.buyer.top_up(500).await;

    let responses = join_all((0..3).map(|_| market.moderator.decide_transfer(&top_up, true))).await;

    assert_eq!(sort_statuses(&responses), [204, 409, 409]);
    assert_eq!(market.buyer.get_balance().await, 500);
}

#[actix_web::test]
async fn cancelled_top_up_cannot_be_confirmed() {
    let market = spawn_bank_transfer_market().await;
    let top_up = market.buyer.top_up(500).await;

    market.buyer.cancel_top_up(&top_up).await.expect_success();

    market.moderator.decide_transfer(&top_up, true).await.assert_error(409, "already_decided");
}

#[actix_web::test]
async fn only_the_owner_cancels_a_top_up() {
    let market = spawn_bank_transfer_market().await;
    let top_up = market.buyer.top_up(500).await;

    market.seller.cancel_top_up(&top_up).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn only_another_moderator_confirms_a_top_up() {
    let market = spawn_bank_transfer_market().await;
    let top_up = market.moderator.top_up(500).await;

    market.moderator.decide_transfer(&top_up, true).await.assert_error(403, "own_case");
    market.buyer.decide_transfer(&top_up, true).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn queue_finds_a_reference_as_a_bank_statement_prints_it() {
    let market = spawn_bank_transfer_market().await;
    market.seller.top_up(100).await;
    let top_up = market.buyer.top_up(500).await;
    let typed_reference = top_up["reference"].as_str().unwrap().to_lowercase().replacen("sf", "sf-%20", 1);

    let queue = market.moderator.get(&format!("/admin/transfers?reference={typed_reference}")).await.body;

    assert_eq!(pluck(&queue, "/user/handle"), ["buyer"]);
}

#[actix_web::test]
async fn eleventh_pending_top_up_is_refused() {
    let market = spawn_bank_transfer_market().await;
    for _ in 0..10 {
        market.buyer.top_up(100).await;
    }

    market.buyer.post_top_up(100).await.assert_error(409, "too_many_pending_transfers");
}

#[actix_web::test]
async fn top_up_is_cancelled_after_30_days() {
    let market = spawn_bank_transfer_market().await;
    let top_up = market.buyer.top_up(500).await;

    market.server.advance_clock(TimeDelta::days(30)).await;

    assert_eq!(market.buyer.get_transfer(&top_up).await.body["status"], "cancelled");
}
