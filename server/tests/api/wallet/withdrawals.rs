use serde_json::{Value, json};
use setfolk::wallet::{erase_user_data, export_user_data, has_wallet_funds};

use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    support::pluck,
    users::fixtures::set_user_status,
};

/// The buyer tops up 10.00 and withdraws all of it.
async fn spawn_withdrawal() -> (TestMarket, Value) {
    let market = spawn_test_market().await;
    market.buyer.top_up(1000).await;
    let withdrawal = market.buyer.post_withdrawal(1000).await.expect_success();
    (market, withdrawal)
}

#[actix_web::test]
async fn paid_withdrawal_leaves_the_platform() {
    let (market, withdrawal) = spawn_withdrawal().await;

    market.moderator.decide_transfer(&withdrawal, true).await.expect_success();

    assert_eq!(
        market.server.describe_ledger_transfers(&withdrawal).await,
        [
            "withdraw: wallet -1000, pending_withdrawals 1000",
            "withdraw: pending_withdrawals -1000, external 1000"
        ]
    );
}

#[actix_web::test]
async fn returned_withdrawal_goes_back_to_the_wallet() {
    let (market, withdrawal) = spawn_withdrawal().await;

    market.moderator.decide_transfer(&withdrawal, false).await.expect_success();

    let transfers = market.server.describe_ledger_transfers(&withdrawal).await;
    assert_eq!(transfers[1], "refund: pending_withdrawals -1000, wallet 1000");
}

#[actix_web::test]
async fn withdrawal_above_the_balance_names_the_shortfall() {
    let market = spawn_test_market().await;
    market.buyer.top_up(1000).await;

    let response = market.buyer.post_withdrawal(1001).await;

    response.assert_error(409, "insufficient_balance");
    assert_eq!(response.body["fields"], json!({ "shortfallMinor": "1" }));
}

#[actix_web::test]
async fn withdrawal_cannot_be_cancelled_as_a_top_up() {
    let (market, withdrawal) = spawn_withdrawal().await;

    market.buyer.cancel_top_up(&withdrawal).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn bank_details_reach_only_the_owner_and_moderators() {
    let (market, withdrawal) = spawn_withdrawal().await;

    let queue = market.moderator.get("/admin/transfers").await.expect_success();

    assert_eq!(pluck(&queue, "/bankDetails/accountNumber"), ["87654321"]);
    assert_eq!(market.buyer.get_wallet().await["lastBankDetails"]["accountNumber"], "87654321");
    market.seller.get_transfer(&withdrawal).await.assert_error(404, "not_found");
    market.seller.get("/admin/transfers").await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn suspended_user_can_withdraw_but_not_top_up() {
    let market = spawn_test_market().await;
    market.buyer.top_up(1000).await;

    set_user_status(&market.server, &market.buyer, "suspended").await;

    assert_eq!(market.buyer.post_withdrawal(1000).await.body["status"], "pending");
    market.buyer.post_top_up(1000).await.assert_error(403, "account_restricted");
}

#[actix_web::test]
async fn wallet_has_funds_until_the_withdrawal_is_paid() {
    let (market, withdrawal) = spawn_withdrawal().await;
    assert!(has_wallet_funds(&market.server.pool, market.buyer.id).await.unwrap());

    market.moderator.decide_transfer(&withdrawal, true).await.expect_success();

    assert!(!has_wallet_funds(&market.server.pool, market.buyer.id).await.unwrap());
}

#[actix_web::test]
async fn erasure_deletes_bank_details_and_keeps_the_ledger() {
    let (market, _) = spawn_withdrawal().await;
    let mut connection = market.server.pool.acquire().await.unwrap();

    erase_user_data(&mut connection, market.buyer.id, market.server.state.clock.now()).await.unwrap();

    let export = export_user_data(&mut connection, market.buyer.id).await.unwrap();
    assert_eq!(export["transfers"][1]["bankDetails"], Value::Null);
    assert_eq!(export["transactions"][1]["amountMinor"], -1000);
}
