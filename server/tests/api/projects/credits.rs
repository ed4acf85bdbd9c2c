use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    orders::disputes::create_confirmed_rental,
    support::{get_id, pluck},
};

async fn spawn_project(visibility: &str) -> (TestMarket, Value) {
    let market = spawn_test_market().await;
    let project = market.buyer.create_project(json!({ "visibility": visibility })).await;
    (market, project)
}

#[actix_web::test]
async fn hire_offers_a_credit_until_it_is_reversed() {
    let (market, project) = spawn_project("public").await;
    let call_path = format!("/casting-calls/{}", get_id(&market.create_project_call(&project).await));
    let reel = market.seller.publish_test_reel().await;
    market.seller.put("/me/demo-reel", json!({ "postId": reel["id"] })).await.expect_success();
    let application =
        market.seller.post(&format!("{call_path}/applications"), json!({})).await.expect_success();
    let set_stage = async |stage: &str| {
        let body = json!({ "changes": [{ "applicationId": application["id"], "stage": stage }] });
        market.buyer.put(&format!("{call_path}/applicant-stages"), body).await.expect_success();
        market.server.advance_clock(TimeDelta::minutes(1)).await;
    };

    set_stage("hired").await;
    assert_eq!(market.seller.list_own_credits().await[0]["role"], "Mara");

    set_stage("shortlisted").await;
    assert_eq!(market.seller.list_own_credits().await, json!([]));
}

#[actix_web::test]
async fn attaching_a_completed_order_offers_a_credit() {
    let (market, project) = spawn_project("public").await;
    let order = market.create_paid_sale().await;
    market.buyer.perform_order_action(&order, "confirm_receipt").await;

    market.buyer.attach_item(&project, "order", &order).await.expect_success();

    assert_eq!(market.seller.list_own_credits().await[0]["role"], "Equipment");
}

#[actix_web::test]
async fn credit_reaches_the_profile_once_both_sides_confirm() {
    let (market, project) = spawn_project("public").await;
    let credit = market.create_credit_offer(&project).await;

    market.seller.confirm_credit(&credit, "Equipment").await.expect_success();
    assert_eq!(market.list_seller_credits().await, json!([]));

    market.buyer.confirm_credit(&credit, "Equipment").await.expect_success();
    assert_eq!(market.list_seller_credits().await[0]["project"]["title"], "Low Tide");
}

#[actix_web::test]
async fn credit_of_a_private_project_omits_the_project() {
    let (market, project) = spawn_project("private").await;

    market.create_confirmed_credit(&project).await;

    for credits in [market.list_seller_credits().await, market.seller.list_own_credits().await] {
        assert_eq!(json!([credits[0]["role"], credits[0]["project"]]), json!(["Equipment", null]));
    }
}

#[actix_web::test]
async fn offer_is_announced_once_without_the_title() {
    let (market, project) = spawn_project("private").await;
    market.create_credit_offer(&project).await;

    market.server.advance_clock(TimeDelta::minutes(1)).await;
    market.server.advance_clock(TimeDelta::minutes(1)).await;

    let mut texts = pluck(&market.seller.get("/notifications").await.expect_success(), "/text");
    texts.retain(|text| text.as_str().unwrap().contains("credit"));
    assert_eq!(texts, ["worked with you. Confirm the credit “Equipment”."]);
}

#[actix_web::test]
async fn reworded_role_needs_a_new_confirmation() {
    let (market, project) = spawn_project("public").await;
    let credit = market.create_confirmed_credit(&project).await;

    market.buyer.confirm_credit(&credit, "Lighting package").await.expect_success();

    assert_eq!(market.list_seller_credits().await, json!([]));
    market.seller.confirm_credit(&credit, "Equipment").await.assert_error(409, "credit_role_changed");
}

#[actix_web::test]
async fn third_user_cannot_confirm() {
    let (market, project) = spawn_project("public").await;
    let credit = market.create_credit_offer(&project).await;

    market.moderator.confirm_credit(&credit, "Equipment").await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn declined_credit_is_not_offered_again() {
    let (market, project) = spawn_project("public").await;
    let credit = market.create_credit_offer(&project).await;
    market.seller.delete(&format!("/credits/{}", get_id(&credit))).await.expect_success();

    market.create_credit_offer(&project).await;

    assert_eq!(market.seller.list_own_credits().await, json!([]));
}

#[actix_web::test]
async fn refund_withdraws_an_offer_and_keeps_a_credit_that_both_sides_confirmed() {
    for (is_confirmed, expected_count) in [(false, 0), (true, 1)] {
        let (market, project) = spawn_project("public").await;
        let order = create_confirmed_rental(&market).await;
        market.buyer.attach_item(&project, "order", &order).await.expect_success();
        let credit = &market.seller.list_own_credits().await[0];
        market.seller.confirm_credit(credit, "Equipment").await.expect_success();
        if is_confirmed {
            market.buyer.confirm_credit(credit, "Equipment").await.expect_success();
        }

        let order = market.buyer.open_dispute(&order).await.expect_success();
        market.moderator.decide_dispute(&order["dispute"], "buyer").await.expect_success();

        assert_eq!(market.seller.list_own_credits().await.as_array().unwrap().len(), expected_count);
    }
}
