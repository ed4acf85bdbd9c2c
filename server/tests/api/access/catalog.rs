use serde_json::json;

use super::{case::Case, fixture::Fixture};
use crate::{
    listings::fixtures::spawn_test_market,
    locations::fixtures::{ADDRESS, PIN_LATITUDE, PIN_LONGITUDE},
    support::LOS_ANGELES,
};

pub fn list_cases() -> Vec<Case> {
    [list_reading_cases(), list_editing_cases()].into_iter().flatten().collect()
}

fn list_reading_cases() -> Vec<Case> {
    vec![
        Case::new("seller", "GET /listings/{pending_listing}").refuse_user("buyer", 404),
        Case::new("seller", "GET /locations/{pending_location}").refuse_user("buyer", 404),
        Case::new("seller", "GET /locations/{location}/address").refuse_user("buyer", 404),
        Case::new("seller", "GET /catalog-items/{pending_listing}/calendar").refuse_user("buyer", 404),
        Case::new("buyer", "GET /catalog-items/{listing}/quote?startDate=2027-02-01&endDate=2027-02-02")
            .refuse_user("blocked", 404)
            .refuse_id("listing", "pending_listing", 404),
        Case::new("buyer", "GET /checkout?targetId={listing}&startDate=2027-02-01&endDate=2027-02-02")
            .refuse_user("blocked", 404)
            .refuse_id("listing", "pending_listing", 404),
        Case::new("buyer", "GET /catalog-items/{sold_listing}/reviews").refuse_user("blocked", 404),
        Case::new("buyer", "GET /users/{seller}/reviews").refuse_user("blocked", 404),
        Case::new("buyer", "GET /listings?sellerId={seller}").omit_for_user("blocked", "listing"),
        Case::new("buyer", "GET /locations?ownerId={seller}").omit_for_user("blocked", "location"),
        Case::new("buyer", "GET /locations/pins?ownerId={seller}").omit_for_user("blocked", "location"),
    ]
}

fn list_editing_cases() -> Vec<Case> {
    let listing = json!({
        "title": "Boom pole", "category": "sound", "mode": "rent", "condition": "good", "ratePerDayMinor": 900,
        "offersPickup": true, "cityId": LOS_ANGELES, "photoKeys": ["{upload}"],
    });
    let build_location = |photo_keys: [&str; 3]| {
        json!({
            "title": "Roof terrace", "style": "outdoor", "address": ADDRESS, "latitude": PIN_LATITUDE,
            "longitude": PIN_LONGITUDE, "dailyRateMinor": 40000, "crewCapacity": 10, "photoKeys": photo_keys,
        })
    };
    vec![
        Case::new("seller", "POST /catalog-items/{listing}/archive").refuse_user("buyer", 404),
        Case::new("seller", "POST /catalog-items/{listing}/restore").refuse_user("buyer", 404),
        Case::new("seller", "POST /listings").with_body(listing.clone()).refuse_foreign_upload(),
        Case::new("seller", "PUT /listings/{listing}")
            .with_body(listing)
            .refuse_user("buyer", 404)
            .refuse_foreign_upload(),
        Case::new("seller", "POST /locations")
            .with_body(build_location(["{upload}", "{photo_1}", "{photo_2}"]))
            .refuse_foreign_upload(),
        Case::new("seller", "PUT /locations/{location}")
            .with_body(build_location(["{upload}", "{photo_3}", "{photo_4}"]))
            .refuse_user("buyer", 404)
            .refuse_foreign_upload(),
    ]
}

#[actix_web::test]
async fn listings_and_locations_are_kept_from_other_users() {
    let market = spawn_test_market().await;
    let (seller, buyer) = (&market.seller, &market.buyer);
    let blocked = market.server.create_test_user("blocked").await;
    let mut fixture = Fixture::create(&market.server, &[seller, buyer, &blocked]).await;
    seller.block_user(&blocked).await;
    fixture.add_entity("listing", &market.create_live_listing(json!({})).await);
    fixture.add_entity("pending_listing", &market.create_pending_listing(json!({})).await);
    fixture.add_entity("location", &market.create_live_location(json!({})).await);
    fixture.add_entity("pending_location", &seller.post_location(json!({})).await.expect_success());
    for name in ["photo_1", "photo_2", "photo_3", "photo_4"] {
        fixture.add_value(name, seller.upload_test_image().await);
    }
    let order = buyer.perform_order_action(&market.create_paid_sale().await, "confirm_receipt").await;
    fixture.add_entity("review", &buyer.post_review(&order, 5).await.expect_success());
    fixture.add_value("sold_listing", order["targetId"].as_str().unwrap());

    fixture.assert_cases_hold(list_cases()).await;
}
