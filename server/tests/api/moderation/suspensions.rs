use serde_json::json;

use super::fixtures::{TestCommunity, spawn_test_community};
use crate::{
    listings::fixtures::spawn_test_market,
    support::{get_id, pluck},
    users::fixtures::list_inbox_texts,
};

#[actix_web::test]
async fn suspended_user_is_told_why() {
    let TestCommunity { server, author, moderator, .. } = spawn_test_community().await;

    moderator.post_user_action(&author, "suspend", "Repeated spam.").await.expect_success();

    assert_eq!(author.get("/me/suspension").await.expect_success()["note"], "Repeated spam.");
    assert_eq!(list_inbox_texts(&author).await, ["Your account is suspended: Repeated spam."]);
    assert!(server.wait_for_email(&author.email, 1).await.body.contains("Repeated spam."));
}

#[actix_web::test]
async fn suspended_user_keeps_only_orders_and_wallet() {
    let TestCommunity { server: _server, author, moderator, .. } = spawn_test_community().await;

    moderator.post_user_action(&author, "suspend", "Spam.").await.expect_success();

    author.get("/feed").await.assert_error(403, "account_restricted");
    assert_eq!((author.get("/orders/counts").await.status, author.get("/wallet").await.status), (200, 200));
}

#[actix_web::test]
async fn suspension_closes_the_socket() {
    let TestCommunity { server, author, moderator, .. } = spawn_test_community().await;
    let mut socket = server.connect_socket(&author).await;

    moderator.post_user_action(&author, "suspend", "Spam.").await.expect_success();

    socket.wait_for_disconnect().await;
    let refusal = server.open_socket(json!({ "token": author.access_token })).await.err();
    assert_eq!(refusal.as_deref(), Some("account_restricted"));
}

#[actix_web::test]
async fn suspension_cancels_unpaid_orders() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    market.server.set_clock("2030-06-01T12:00:00Z").await;
    let request = json!({ "targetId": listing["id"], "startDate": "2030-06-09", "endDate": "2030-06-11", "totalMinor": 6300 });
    let order = market.buyer.post("/orders", request).await.expect_success();

    market.moderator.post_user_action(&market.seller, "suspend", "Fraud.").await.expect_success();

    assert_eq!(
        market.buyer.get(&format!("/orders/{}", get_id(&order))).await.expect_success()["status"],
        "cancelled"
    );
}

#[actix_web::test]
async fn second_suspension_gets_409() {
    let TestCommunity { server: _server, author, moderator, .. } = spawn_test_community().await;
    moderator.post_user_action(&author, "suspend", "Spam.").await.expect_success();

    moderator.post_user_action(&author, "suspend", "Spam.").await.assert_error(409, "already_decided");
}

#[actix_web::test]
async fn moderator_cannot_suspend_themselves() {
    let TestCommunity { server: _server, moderator, .. } = spawn_test_community().await;

    moderator.post_user_action(&moderator, "suspend", "Spam.").await.assert_error(403, "own_case");

    assert_eq!(moderator.get("/me").await.expect_success()["status"], "active");
}

#[actix_web::test]
async fn list_holds_only_users_who_are_still_suspended() {
    let TestCommunity { server: _server, author, viewer, moderator } = spawn_test_community().await;
    moderator.post_user_action(&author, "suspend", "Spam.").await.expect_success();
    moderator.post_user_action(&viewer, "suspend", "Spam.").await.expect_success();

    moderator.post_user_action(&viewer, "restore", "Our mistake.").await.expect_success();

    assert_eq!(pluck(&moderator.get("/admin/suspensions").await.expect_success(), "/handle"), ["author"]);
}
