use serde_json::json;
use setfolk::{
    mail::Email,
    notifications::NotificationKind::{CastingMatch, Like, Order, Wallet},
};

use super::fixtures::{build_notification, notify_user};
use crate::{
    chat::fixtures::spawn_server_with_pair,
    support::{TestServer, TestUser, pluck},
};

/// The emails of one batch of the outbox are sent in no fixed order, so it waits for all of them.
async fn get_only_notification_email(server: &TestServer, user: &TestUser) -> Email {
    server.wait_for_jobs().await;
    let [_sign_up_code, email] = server.mailer.list_emails(&user.email).await.try_into().unwrap();
    email
}

async fn set_preference(user: &TestUser, category: &str, is_enabled: bool) {
    let preference = json!({ "category": category, "isEnabled": is_enabled });
    user.put("/me/notification-preferences", preference).await.expect_success();
}

#[actix_web::test]
async fn order_notification_is_emailed_and_a_like_is_not() {
    let (server, ana, ben) = spawn_server_with_pair().await;

    notify_user(&server, &ana, build_notification(Like, Some(&ben), "liked your post.")).await;
    notify_user(&server, &ana, build_notification(Order, Some(&ben), "accepted your request.")).await;

    let email = get_only_notification_email(&server, &ana).await;
    assert_eq!(email.subject, "An update on your Setfolk order");
    assert_eq!(email.body.lines().next(), Some("ben Test accepted your request."));
}

#[actix_web::test]
async fn disabled_email_category_stops_the_email_and_keeps_the_notification() {
    let (server, ana, _) = spawn_server_with_pair().await;
    set_preference(&ana, "order_email", false).await;

    notify_user(&server, &ana, build_notification(Order, None, "Your order is complete.")).await;
    notify_user(&server, &ana, build_notification(Wallet, None, "Your top-up arrived.")).await;

    let email = get_only_notification_email(&server, &ana).await;
    assert_eq!(email.subject, "An update on your Setfolk wallet");
    assert_eq!(pluck(&ana.get("/notifications").await.body, "/kind"), ["wallet", "order"]);
}

#[actix_web::test]
async fn casting_matches_arrive_only_while_their_category_is_enabled() {
    let (server, ana, _) = spawn_server_with_pair().await;

    set_preference(&ana, "casting_match", false).await;
    notify_user(&server, &ana, build_notification(CastingMatch, None, "While disabled.")).await;
    set_preference(&ana, "casting_match", true).await;
    notify_user(&server, &ana, build_notification(CastingMatch, None, "While enabled.")).await;

    assert_eq!(pluck(&ana.get("/notifications").await.body, "/text"), ["While enabled."]);
}
