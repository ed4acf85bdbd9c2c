//! Purchases by a client that gets no answer to some of them, and repeats them with the same keys.

use futures_util::{StreamExt, stream::FuturesUnordered};
use reqwest::Method;
use serde_json::{Value, json};

use crate::{listings::fixtures::TestMarket, support::get_id};

const PURCHASE_COUNT: usize = 30;
const ANSWER_COUNT_BEFORE_FAULT: usize = 5;

/// Lists 100 units at 105.00 with the fee, and gives the buyer 5000.00.
pub async fn prepare_purchases(market: &TestMarket) -> Value {
    market.buyer.top_up(500_000).await;
    market.create_sale_listing(100).await
}

/// Returns the order's id, or `None` when the server does not acknowledge the purchase.
pub async fn try_purchase(market: &TestMarket, listing: &Value, key: usize) -> Option<String> {
    let body = json!({ "targetId": listing["id"], "totalMinor": 10500 });
    let request = market.buyer.build_request(Method::POST, "/orders").header("Idempotency-Key", key);
    let response = request.json(&body).send().await.ok()?.error_for_status().ok()?;
    Some(get_id(&response.json::<Value>().await.ok()?).to_owned())
}

/// Sends 30 purchases at once, and runs `inject_fault` after the fifth answer. Returns the order id of each key.
pub async fn purchase_during_fault(
    market: &TestMarket,
    listing: &Value,
    inject_fault: impl Future<Output = ()>,
) -> Vec<Option<String>> {
    let mut purchases: FuturesUnordered<_> =
        (0..PURCHASE_COUNT).map(async |key| (key, try_purchase(market, listing, key).await)).collect();
    let mut answers: Vec<_> = purchases.by_ref().take(ANSWER_COUNT_BEFORE_FAULT).collect().await;
    let (later_answers, ()) = tokio::join!(purchases.collect::<Vec<_>>(), inject_fault);
    answers.extend(later_answers);
    answers.sort();
    answers.into_iter().map(|(_, order_id)| order_id).collect()
}

/// Repeats every purchase, and checks that each acknowledged one returns its first order.
pub async fn repeat_purchases(market: &TestMarket, listing: &Value, order_ids: &[Option<String>]) {
    assert!(order_ids.iter().flatten().count() >= ANSWER_COUNT_BEFORE_FAULT, "{order_ids:?}");
    for (key, acknowledged_id) in order_ids.iter().enumerate() {
        let repeated_id = try_purchase(market, listing, key).await;
        assert!(repeated_id.is_some(), "the repeat of purchase {key} failed");
        assert!(acknowledged_id.is_none() || *acknowledged_id == repeated_id, "purchase {key} was lost");
    }
}

/// Returns the buyer's balance and the listing's stock, after auditing the ledger.
pub async fn audit_purchases(market: &TestMarket, listing: &Value) -> (i64, i64) {
    assert_eq!(market.server.list_ledger_problems().await, [""; 0]);
    let listing = market.seller.get_listing(listing).await.expect_success();
    (market.buyer.get_balance().await, listing["quantity"].as_i64().unwrap())
}
