//! A user who has used every feature.

use serde_json::{Value, json};

use crate::{
    chat::fixtures::build_message,
    groups::fixtures::{add_member, create_group},
    listings::fixtures::{TestMarket, merge_fields, spawn_test_market},
    projects::fixtures::SCREENPLAY,
    relationships::fixtures::connect_users,
    support::{LOS_ANGELES, TestUser, get_id},
    users::fixtures::put_profile,
};

/// Occurs in the user's name, handle and email, and in every text that they write.
pub const MARKER: &str = "zqmarker";

/// `user` has dealt with the market's seller and buyer, and has no outstanding funds.
pub struct Footprint {
    pub market: TestMarket,
    pub user: TestUser,
    pub purchase: Value,
    pub sale: Value,
}

pub async fn spawn_footprint() -> Footprint {
    let market = spawn_test_market().await;
    let user = market.server.create_test_user(MARKER).await;
    create_profile_data(&market, &user).await;
    create_social_data(&market, &user).await;
    create_messages(&market, &user).await;
    create_casting_data(&market, &user).await;
    create_project_data(&user).await;
    create_promotion_data(&user).await;
    create_catalog_data(&user).await;
    let purchase = create_disputed_purchase(&market, &user).await;
    let sale = create_reviewed_sale(&market, &user).await;
    create_moderation_data(&market, &user).await;
    let withdrawal = user.withdraw_balance("zqmarker holder").await;
    market.moderator.decide_transfer(&withdrawal, true).await.expect_success();
    Footprint { market, user, purchase, sale }
}

async fn create_profile_data(market: &TestMarket, user: &TestUser) {
    let profile = json!({
        "bio": "zqmarker bio",
        "skills": ["zqmarker skill"],
        "disciplines": ["zqmarker discipline"],
        "languages": ["zqmarker language"],
        "avatarKey": user.upload_test_image().await,
    });
    put_profile(user, profile).await.expect_success();
    let request =
        json!({ "evidenceKeys": [user.upload_test_image().await], "statement": "zqmarker statement" });
    let verification = user.post("/me/verification", request).await.expect_success();
    market.moderator.decide_verification(&verification["latestRequest"], true, "").await.expect_success();
    user.upload_test_image().await;
    user.post("/auth/request-password-reset", json!({ "email": user.email })).await.expect_success();
    market.server.wait_for_email(&user.email, 1).await;
}

async fn create_social_data(market: &TestMarket, user: &TestUser) {
    let TestMarket { seller, buyer, .. } = market;
    user.follow_user(seller).await;
    connect_users(user, buyer).await;
    user.block_user(&market.server.create_test_user("blocked").await).await;
    create_group(user, "zqmarker group", "private").await;
    add_member(seller, &create_group(seller, "Camera Crew", "public").await, user).await;

    let media_keys = [user.upload_test_image().await];
    let request = json!({ "kind": "post", "caption": "zqmarker caption #zqmarker", "mediaKeys": media_keys });
    buyer.create_comment(get_id(&user.create_post(request).await), "Lovely light.").await;
    user.create_photo_post("story").await;

    let other_post_id = seller.create_text_post("New lenses").await;
    user.like_post(&other_post_id).await;
    user.create_comment(&other_post_id, "zqmarker comment").await;
}

async fn create_messages(market: &TestMarket, user: &TestUser) {
    let image = json!({ "imageKey": user.upload_test_image().await });
    let message = merge_fields(build_message(&market.seller, "zqmarker message"), image);
    assert_eq!(market.server.connect_socket(user).await.send_message(message).await["status"], "sent");
    market.server.send_test_message(&market.seller, user, "See you on set.").await;
    market.server.send_test_message(&market.seller, &market.buyer, "Between us two.").await;
}

async fn create_casting_data(market: &TestMarket, user: &TestUser) {
    let own_call = json!({
        "title": "zqmarker call",
        "roleNeeded": "zqmarker role",
        "productionType": "short_film",
        "cityId": LOS_ANGELES,
        "deadline": "2027-01-31",
    });
    user.post("/casting-calls", own_call).await.expect_success();
    let call = market.create_project_call(&market.buyer.create_project(json!({})).await).await;
    user.put("/me/demo-reel", json!({ "postId": user.publish_test_reel().await["id"] }))
        .await
        .expect_success();
    let path = format!("/casting-calls/{}/applications", get_id(&call));
    user.post(&path, json!({ "note": "zqmarker application" })).await.expect_success();
}

async fn create_project_data(user: &TestUser) {
    let fields = json!({ "title": "zqmarker project", "coverKey": user.upload_test_image().await });
    let project = user.create_project(fields).await;
    user.post_screenplay(&project, &SCREENPLAY.replace("MARA", "ZQMARKER"), "").await.expect_success();
}

async fn create_promotion_data(user: &TestUser) {
    user.top_up(1000).await;
    let post_id = user.create_text_post("zqmarker promoted post").await;
    let promotion = user.post_promotion(&post_id, json!({})).await.expect_success();
    user.stop_promotion(&promotion).await.expect_success();
}

async fn create_catalog_data(user: &TestUser) {
    user.post_listing(json!({ "title": "zqmarker listing" })).await.expect_success();
    let location =
        json!({ "title": "zqmarker location", "address": "1 zqmarker Street", "area": "zqmarker area" });
    user.post_location(location).await.expect_success();
}

async fn create_disputed_purchase(market: &TestMarket, user: &TestUser) -> Value {
    let terms = json!({ "mode": "sale", "priceMinor": 10000, "offersDelivery": true });
    let listing = market.create_live_listing(terms).await;
    user.top_up(10500).await;
    let fields = json!({
        "totalMinor": 10500,
        "fulfillment": "delivery",
        "deliveryAddress": "2 zqmarker Road",
        "note": "zqmarker order note",
    });
    let order = user.post_order(&listing, fields).await.expect_success();
    let dispute =
        json!({ "reason": "zqmarker dispute reason", "photoKeys": [user.upload_test_image().await] });
    let order = user.post(&format!("/orders/{}/dispute", get_id(&order)), dispute).await.expect_success();
    market.moderator.decide_dispute(&order["dispute"], "seller").await.expect_success();
    let review = json!({ "stars": 2, "text": "zqmarker review" });
    user.post(&format!("/orders/{}/review", get_id(&order)), review).await.expect_success();
    order
}

/// The title has no marker, because the title of an ordered item stays on the other party's order.
async fn create_reviewed_sale(market: &TestMarket, user: &TestUser) -> Value {
    let terms = json!({ "mode": "sale", "priceMinor": 10000, "description": "zqmarker description" });
    let listing = user.post_listing(terms).await.expect_success();
    market.moderator.decide_item(&listing, true, "").await.expect_success();
    market.buyer.top_up(10500).await;
    let order = market.buyer.post_sale_order(&listing).await.expect_success();
    market.buyer.perform_order_action(&order, "confirm_receipt").await;
    market.buyer.post_review(&order, 5).await.expect_success();
    order
}

async fn create_moderation_data(market: &TestMarket, user: &TestUser) {
    let report = json!({
        "subjectType": "user",
        "subjectId": market.seller.id,
        "reason": "spam",
        "details": "zqmarker report",
    });
    user.post("/reports", report).await.expect_success();
    market.buyer.report_as_spam("user", &user.id.to_string()).await.expect_success();
}
