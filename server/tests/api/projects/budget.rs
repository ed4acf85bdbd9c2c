use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::format_project_path;
use crate::listings::fixtures::{TestMarket, spawn_test_market};

/// The buyer's project has two accepted rentals and one requested rental, at 63.00 each.
async fn spawn_project_with_orders() -> (TestMarket, Value) {
    let market = spawn_test_market().await;
    let project = market.buyer.create_project(json!({})).await;
    for order in [
        market.create_accepted_rental().await,
        market.create_accepted_rental().await,
        market.create_requested_rental().await,
    ] {
        market.buyer.attach_item(&project, "order", &order).await.expect_success();
    }
    (market, project)
}

/// Returns `[requestedMinor, toPayMinor, paidMinor]`.
async fn get_budget_totals(market: &TestMarket, project: &Value) -> Value {
    let budget = market.buyer.get_project(project).await["workspace"]["budget"].take();
    json!([budget["requestedMinor"], budget["toPayMinor"], budget["paidMinor"]])
}

#[actix_web::test]
async fn repeated_payment_pays_every_accepted_order_once() {
    let (market, project) = spawn_project_with_orders().await;
    market.buyer.top_up(30000).await;
    let path = format_project_path(&project, "/payment");

    for _ in 0..2 {
        market.buyer.post_with_key(&path, json!({ "totalMinor": 12600 }), "key").await.expect_success();
    }

    assert_eq!(get_budget_totals(&market, &project).await, json!([6300, 0, 12600]));
    assert_eq!(market.buyer.get_balance().await, 17400);
}

#[actix_web::test]
async fn balance_for_only_one_order_pays_none() {
    let (market, project) = spawn_project_with_orders().await;
    market.buyer.top_up(10000).await;

    let response =
        market.buyer.post(&format_project_path(&project, "/payment"), json!({ "totalMinor": 12600 })).await;

    response.assert_error(409, "insufficient_balance");
    assert_eq!(get_budget_totals(&market, &project).await, json!([6300, 12600, 0]));
    assert_eq!(market.buyer.get_balance().await, 10000);
}

#[actix_web::test]
async fn payment_of_an_outdated_total_is_refused() {
    let (market, project) = spawn_project_with_orders().await;
    market.buyer.top_up(30000).await;

    let response =
        market.buyer.post(&format_project_path(&project, "/payment"), json!({ "totalMinor": 6300 })).await;

    response.assert_error(409, "price_changed");
}

#[actix_web::test]
async fn concurrent_payments_with_different_keys_pay_once() {
    let (market, project) = spawn_project_with_orders().await;
    market.buyer.top_up(30000).await;
    let path = format_project_path(&project, "/payment");
    let post_payment = |key| market.buyer.post_with_key(&path, json!({ "totalMinor": 12600 }), key);

    let (first, second) = tokio::join!(post_payment("first"), post_payment("second"));

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [204, 409]);
    assert_eq!(market.buyer.get_balance().await, 17400);
}

#[actix_web::test]
async fn one_expired_order_prevents_the_payment_of_the_others() {
    let market = spawn_test_market().await;
    let project = market.buyer.create_project(json!({})).await;
    market.buyer.top_up(30000).await;
    let valid_order = market.create_requested_rental().await;
    let expiring_order = market.create_accepted_rental().await;
    market.server.clock.advance(TimeDelta::hours(24));
    market.seller.perform_order_action(&valid_order, "accept").await;
    for order in [&valid_order, &expiring_order] {
        market.buyer.attach_item(&project, "order", order).await.expect_success();
    }
    market.server.clock.advance(TimeDelta::hours(25));

    let response =
        market.buyer.post(&format_project_path(&project, "/payment"), json!({ "totalMinor": 12600 })).await;

    response.assert_error(409, "order_action_unavailable");
    assert_eq!(get_budget_totals(&market, &project).await, json!([0, 6300, 0]));
    assert_eq!(market.buyer.get_balance().await, 30000);
}

#[actix_web::test]
async fn expired_orders_leave_the_budget_before_the_timer_runs() {
    let (market, project) = spawn_project_with_orders().await;

    market.server.clock.advance(TimeDelta::hours(49));

    assert_eq!(get_budget_totals(&market, &project).await, json!([0, 0, 0]));
}

#[actix_web::test]
async fn target_is_stored() {
    let market = spawn_test_market().await;
    let project = market.buyer.create_project(json!({})).await;

    let path = format_project_path(&project, "/budget-target");
    market.buyer.put(&path, json!({ "targetMinor": 500000 })).await.expect_success();

    assert_eq!(market.buyer.get_project(&project).await["workspace"]["budget"]["targetMinor"], 500000);
}

#[actix_web::test]
async fn order_belongs_to_one_project() {
    let (market, project) = spawn_project_with_orders().await;
    let order = market.buyer.get_project(&project).await["workspace"]["orders"][0]["order"].take();
    let other_project = market.buyer.create_project(json!({})).await;

    let response = market.buyer.attach_item(&other_project, "order", &order).await;

    response.assert_error(409, "attached_to_other_project");
}

#[actix_web::test]
async fn seller_cannot_attach_an_order() {
    let market = spawn_test_market().await;
    let project = market.seller.create_project(json!({})).await;

    let response =
        market.seller.attach_item(&project, "order", &market.create_requested_rental().await).await;

    response.assert_error(404, "not_found");
}
