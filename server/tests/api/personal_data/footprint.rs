//! A user who has used every feature.

use serde_json::{Value, json};

use crate::{
    casting::fixtures::{get_application_path, get_call_path},
    chat::fixtures::build_message,
    groups::fixtures::{add_member, create_group, join_group},
    listings::fixtures::{TestMarket, merge_fields, spawn_test_market},
    projects::fixtures::{SCREENPLAY, format_project_path},
    relationships::fixtures::connect_users,
    support::{PASSWORD, TestUser, get_id},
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
    create_post_data(&market, &user).await;
    create_messages(&market, &user).await;
    let call = create_casting_data(&market, &user).await;
    create_promotion_data(&market, &user).await;
    create_catalog_data(&user).await;
    let purchase = create_disputed_purchase(&market, &user).await;
    let sale = create_reviewed_sale(&market, &user).await;
    create_project_data(&market, &user, &call, &purchase, &sale).await;
    create_moderation_data(&market, &user).await;
    let withdrawal = user.withdraw_balance("zqmarker holder").await;
    market.moderator.decide_transfer(&withdrawal, true).await.expect_success();
    market.server.wait_for_jobs().await;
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
    let sign_up = json!({ "email": user.email, "password": PASSWORD, "acceptsTerms": true, "isAdult": true });
    user.post("/auth/sign-up", sign_up).await.expect_success();
    let sign_in = json!({ "email": user.email, "password": PASSWORD, "deviceName": "zqmarker phone" });
    user.post("/auth/sign-in", sign_in).await.expect_success();
    let preference = json!({ "category": "order_email", "isEnabled": false });
    user.put("/me/notification-preferences", preference).await.expect_success();
}

async fn create_social_data(market: &TestMarket, user: &TestUser) {
    let TestMarket { seller, buyer, .. } = market;
    user.follow_user(seller).await;
    seller.follow_user(user).await;
    seller.request_connection(user).await;
    connect_users(user, buyer).await;
    user.block_user(&market.server.create_test_user("blocked").await).await;
    create_group(user, "zqmarker group", "private").await;
    add_member(seller, &create_group(seller, "Camera Crew", "public").await, user).await;
    join_group(user, &create_group(buyer, "Producers", "private").await).await;
}

async fn create_post_data(market: &TestMarket, user: &TestUser) {
    let TestMarket { seller, buyer, .. } = market;
    let media_keys = [user.upload_test_image().await];
    let request = json!({ "kind": "post", "caption": "zqmarker caption #zqmarker", "mediaKeys": media_keys });
    let post = user.create_post(request).await;
    buyer.create_comment(get_id(&post), "Lovely light.").await;
    buyer.report_as_spam("post", get_id(&post)).await.expect_success();
    user.create_photo_post("story").await;
    user.create_post(build_poll("zqmarker question", "zqmarker option")).await;

    let poll = seller.create_post(build_poll("Which lens?", "35 mm")).await;
    user.put(&format!("/posts/{}/vote", get_id(&poll)), json!({ "optionIndex": 1 })).await.expect_success();
    user.like_post(get_id(&poll)).await;
    user.create_comment(get_id(&poll), "zqmarker comment").await;
    let story = seller.create_photo_post("story").await;
    user.put(&format!("/stories/{}/view", get_id(&story)), json!({})).await.expect_success();
}

fn build_poll(caption: &str, option: &str) -> Value {
    json!({ "kind": "post", "caption": caption, "poll": { "options": [option, "Neither"], "durationHours": 24 } })
}

async fn create_messages(market: &TestMarket, user: &TestUser) {
    let image = json!({ "imageKey": user.upload_test_image().await });
    let message = merge_fields(build_message(&market.seller, "zqmarker message"), image);
    assert_eq!(market.server.connect_socket(user).await.send_message(message).await["status"], "sent");
    market.server.send_test_message(&market.seller, user, "See you on set.").await;
    market.server.send_test_message(&market.seller, &market.buyer, "Between us two.").await;
}

/// Returns the user's own call.
async fn create_casting_data(market: &TestMarket, user: &TestUser) -> Value {
    let TestMarket { server, seller, buyer, .. } = market;
    let fields = json!({ "title": "zqmarker call", "roleNeeded": "zqmarker role", "description": "zqmarker synopsis" });
    let own_call = user.create_casting_call(fields).await;
    invite_user(user, &own_call, buyer).await;
    seller.set_new_demo_reel().await;
    let application = seller.apply_to_call(&own_call, json!({})).await.expect_success();
    let note = json!({ "privateNote": "zqmarker impression" });
    user.put(&get_application_path(&application, "/private-note"), note).await.expect_success();

    server.set_verified(buyer, true).await;
    let call = buyer.create_casting_call(json!({ "title": "Night shoot" })).await;
    invite_user(buyer, &call, user).await;
    user.set_new_demo_reel().await;
    let application =
        json!({ "note": "zqmarker application", "selfTapeKey": user.upload_test_video(1).await });
    user.apply_to_call(&call, application).await.expect_success();
    own_call
}

async fn invite_user(creator: &TestUser, call: &Value, invitee: &TestUser) {
    let path = get_call_path(call, &format!("/invitations/{}", invitee.id));
    creator.put(&path, json!({})).await.expect_success();
}

/// The purchase offers the seller a credit, and the sale offers the user one.
async fn create_project_data(
    market: &TestMarket,
    user: &TestUser,
    call: &Value,
    purchase: &Value,
    sale: &Value,
) {
    let cover_key = user.upload_test_image().await;
    let fields = json!({ "title": "zqmarker project", "logline": "zqmarker logline", "coverKey": cover_key });
    let project = user.create_project(fields).await;
    user.post_screenplay(&project, &SCREENPLAY.replace("MARA", "ZQMARKER LEAD"), "").await.expect_success();
    let post = user.create_photo_post("post").await;
    for (item_type, item, breakdown_name) in [
        ("casting_call", call, "zqmarker character"),
        ("order", purchase, "zqmarker set"),
        ("post", &post, "-"),
    ] {
        let path = format_project_path(&project, &format!("/attachments/{}", get_id(item)));
        user.put(&path, json!({ "itemType": item_type, "breakdownName": breakdown_name }))
            .await
            .expect_success();
    }
    market
        .buyer
        .attach_item(&market.buyer.create_project(json!({})).await, "order", sale)
        .await
        .expect_success();
}

async fn create_promotion_data(market: &TestMarket, user: &TestUser) {
    user.top_up(1000).await;
    let post_id = user.create_text_post("zqmarker promoted post").await;
    let promotion = user.post_promotion(&post_id, json!({})).await.expect_success();
    user.stop_promotion(&promotion).await.expect_success();

    let advertiser = &market.moderator;
    advertiser.top_up(1000).await;
    advertiser
        .post_promotion(&advertiser.create_text_post("Hire me").await, json!({}))
        .await
        .expect_success();
    advertiser.post_ad(json!({})).await.expect_success();
    for _ in 0..8 {
        market.seller.create_text_post("An ad follows the eighth item").await;
    }
    user.view_placements().await;
}

async fn create_catalog_data(user: &TestUser) {
    let listing = json!({ "title": "zqmarker listing", "blockedDates": ["2027-02-01"] });
    user.post_listing(listing).await.expect_success();
    let location = json!({
        "title": "zqmarker location",
        "address": "1 zqmarker Street",
        "area": "zqmarker area",
        "houseRules": "zqmarker rules",
        "tags": ["zqmarker tag"],
    });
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
    let dispatch = json!({ "action": "dispatch", "note": "zqmarker tracking number" });
    user.post(&format!("/orders/{}/actions", get_id(&order)), dispatch).await.expect_success();
    let dispute = market.buyer.open_dispute(&order).await.expect_success()["dispute"].take();
    let response = json!({ "response": "zqmarker response", "photoKeys": [user.upload_test_image().await] });
    user.post(&format!("/orders/{}/dispute/response", get_id(&order)), response).await.expect_success();
    market.moderator.decide_dispute(&dispute, "seller").await.expect_success();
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
