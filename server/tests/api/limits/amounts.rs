use serde_json::json;

use super::assert_maximum;
use crate::{
    casting::fixtures::build_call_request, listings::fixtures::spawn_test_market,
    projects::fixtures::format_project_path, video::support::spawn_server_with_user,
};

const MAX_AMOUNT_MINOR: i64 = 100_000_000;

#[actix_web::test]
async fn top_up_withdrawal_and_promotion_take_up_to_the_maximum_amount() {
    let (_server, user) = spawn_server_with_user().await;
    let post_id = user.create_text_post("Hire me").await;
    user.top_up(MAX_AMOUNT_MINOR).await;

    assert_maximum("amountMinor", MAX_AMOUNT_MINOR, async |amount| user.post_top_up(amount).await).await;
    assert_maximum("amountMinor", MAX_AMOUNT_MINOR, async |amount| user.post_withdrawal(amount).await).await;
    assert_maximum("budgetMinor", MAX_AMOUNT_MINOR, async |amount| {
        user.post_promotion(&post_id, json!({ "budgetMinor": amount })).await
    })
    .await;
}

#[actix_web::test]
async fn prices_take_up_to_the_maximum_amount() {
    let (_server, user) = spawn_server_with_user().await;

    assert_maximum("priceMinor", MAX_AMOUNT_MINOR, async |amount| {
        user.post_listing(json!({ "mode": "sale", "priceMinor": amount })).await
    })
    .await;
    assert_maximum("ratePerDayMinor", MAX_AMOUNT_MINOR, async |amount| {
        user.post_listing(json!({ "ratePerDayMinor": amount })).await
    })
    .await;
    assert_maximum("dailyRateMinor", MAX_AMOUNT_MINOR, async |amount| {
        user.post_location(json!({ "dailyRateMinor": amount })).await
    })
    .await;
}

#[actix_web::test]
async fn pay_and_budget_target_take_up_to_the_maximum_amount() {
    let (_server, user) = spawn_server_with_user().await;
    let target_path = format_project_path(&user.create_project(json!({})).await, "/budget-target");

    assert_maximum("pay.amountMinor", MAX_AMOUNT_MINOR, async |amount| {
        let call = json!({ "isDraft": true, "pay": { "amountMinor": amount, "unit": "day" } });
        user.post("/casting-calls", build_call_request(call)).await
    })
    .await;
    assert_maximum("targetMinor", MAX_AMOUNT_MINOR, async |amount| {
        user.put(&target_path, json!({ "targetMinor": amount })).await
    })
    .await;
}

#[actix_web::test]
async fn order_of_the_maximum_amount_is_paid_with_its_fee() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "ratePerDayMinor": 50_000_000 })).await;
    market.buyer.top_up(5_000_000).await;
    market.buyer.top_up(MAX_AMOUNT_MINOR).await;

    let three_days = market.buyer.request_dates(&listing, "2027-02-01", "2027-02-03").await;
    let two_days = market.buyer.request_dates(&listing, "2027-02-01", "2027-02-02").await.expect_success();
    market.seller.perform_order_action(&two_days, "accept").await;

    three_days.assert_error(422, "amount_too_large");
    assert_eq!(market.buyer.pay_order(&two_days).await.expect_success()["totalMinor"], 105_000_000);
}
