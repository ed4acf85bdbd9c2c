use serde_json::json;

use super::{case::Case, fixture::Fixture};
use crate::wallet::fixtures::spawn_bank_transfer_market;

/// The cases take `{rental}` from its request to its dispute.
pub fn list_cases() -> Vec<Case> {
    let request = json!({
        "targetId": "{listing}", "startDate": "2027-02-01", "endDate": "2027-02-01", "totalMinor": 2100,
    });
    vec![
        Case::new("buyer", "POST /orders").with_body(request).refuse_id("listing", "pending_listing", 404),
        Case::new("buyer", "GET /orders/{rental}").refuse_user("outsider", 404),
        Case::new("buyer", "GET /orders?targetId={listing}").omit_for_user("outsider", "rental"),
        Case::new("seller", "POST /orders/{rental}/actions")
            .with_body(json!({ "action": "accept" }))
            .refuse_user("outsider", 404)
            .refuse_user("moderator", 404)
            .refuse_user("buyer", 409),
        Case::new(
            "seller",
            "GET /orders/calendar?startDate=2027-01-01&endDate=2027-01-31&targetId={listing}",
        )
        .omit_for_user("outsider", "rental"),
        Case::new("buyer", "POST /orders/{rental}/payment")
            .with_body(json!({ "totalMinor": 6300 }))
            .refuse_user("outsider", 404)
            .refuse_user("seller", 409),
        Case::new("buyer", "POST /orders/{rental}/dispute")
            .with_body(json!({ "reason": "One panel is broken.", "photoKeys": ["{upload}"] }))
            .refuse_user("outsider", 404)
            .refuse_foreign_upload(),
        Case::new("seller", "POST /orders/{rental}/dispute/response")
            .with_body(json!({ "response": "It left whole.", "photoKeys": ["{upload}"] }))
            .refuse_user("outsider", 404)
            .refuse_user("buyer", 409)
            .refuse_foreign_upload(),
        Case::new("buyer", "POST /orders/{sale}/review")
            .with_body(json!({ "stars": 5 }))
            .refuse_user("outsider", 404),
        Case::new("buyer", "GET /wallet/transfers/{top_up}").refuse_user("outsider", 404),
        Case::new("buyer", "POST /wallet/top-ups/{top_up}/cancel")
            .refuse_user("outsider", 404)
            .refuse_user("moderator", 404),
    ]
}

#[actix_web::test]
async fn orders_and_transfers_are_kept_from_other_users() {
    let market = spawn_bank_transfer_market().await;
    let (seller, buyer, moderator) = (&market.seller, &market.buyer, &market.moderator);
    let outsider = market.server.create_test_user("outsider").await;
    let mut fixture = Fixture::create(&market.server, &[seller, buyer, moderator, &outsider]).await;
    // Everyone could afford to pay, so that no refusal is for a short balance.
    for user in [seller, buyer, &outsider] {
        moderator.decide_transfer(&user.top_up(20000).await, true).await.expect_success();
    }
    fixture.add_entity("top_up", &buyer.top_up(1000).await);
    fixture.add_entity(
        "sale",
        &buyer.perform_order_action(&market.create_paid_sale().await, "confirm_receipt").await,
    );
    fixture.add_entity("pending_listing", &market.create_pending_listing(json!({})).await);
    let rental = market.create_requested_rental().await;
    fixture.add_entity("rental", &rental);
    fixture.add_value("listing", rental["targetId"].as_str().unwrap());

    fixture.assert_cases_hold(list_cases()).await;
}
