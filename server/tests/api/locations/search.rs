use serde_json::json;

use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    support::{get_id, pluck},
};

async fn spawn_stocked_market() -> TestMarket {
    let market = spawn_test_market().await;
    let locations = [
        json!({ "title": "Loft", "amenities": ["parking", "wifi"], "blockedDates": ["2027-06-10"] }),
        json!({ "title": "Cliffs", "style": "nature", "dailyRateMinor": 180000, "crewCapacity": 40,
                "amenities": ["parking"], "latitude": 34.0055, "longitude": -118.8021 }),
        json!({ "title": "Island", "style": "outdoor", "dailyRateMinor": 30000, "crewCapacity": 10,
                "latitude": -16.8, "longitude": 179.9 }),
    ];
    for location in locations {
        market.create_live_location(location).await;
    }
    market
}

#[actix_web::test]
async fn each_filter_narrows_list_and_pins() {
    let market = spawn_stocked_market().await;
    let cases: [(&str, &[&str]); 10] = [
        ("", &["Island", "Cliffs", "Loft"]),
        ("minPriceMinor=30001&maxPriceMinor=85000", &["Loft"]),
        ("styles=nature&styles=outdoor", &["Island", "Cliffs"]),
        ("amenities=parking&amenities=wifi", &["Loft"]),
        ("crewSize=25", &["Cliffs", "Loft"]),
        ("startDate=2027-06-09&endDate=2027-06-11", &["Island", "Cliffs"]),
        ("latitude=34.05&longitude=-118.24&radiusKm=10", &["Loft"]),
        ("north=35&south=33&east=-118.5&west=-119", &["Cliffs"]),
        ("north=0&south=-30&east=-170&west=170", &["Island"]),
        ("query=loft&crewSize=26", &[]),
    ];

    for (parameters, expected_titles) in cases {
        let pins = market.buyer.get(&format!("/locations/pins?{parameters}")).await.expect_success();

        assert_eq!(market.buyer.search_location_titles(parameters).await, expected_titles, "{parameters}");
        assert_eq!(pluck(&pins, "/title"), expected_titles, "{parameters}");
    }
}

#[actix_web::test]
async fn distance_order_continues_across_pages() {
    let market = spawn_stocked_market().await;
    let parameters = "sort=distance&latitude=34&longitude=-118.8&limit=2";

    let first_page = market.buyer.get(&format!("/locations?{parameters}")).await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();

    assert_eq!(pluck(&first_page, "/title"), ["Cliffs", "Loft"]);
    assert_eq!(
        market.buyer.search_location_titles(&format!("{parameters}&cursor={cursor}")).await,
        ["Island"]
    );
}

#[actix_web::test]
async fn incomplete_place_filter_names_field() {
    let market = spawn_test_market().await;

    for (parameters, field_name) in
        [("radiusKm=5", "latitude"), ("latitude=34", "longitude"), ("west=1", "north")]
    {
        let response = market.buyer.get(&format!("/locations?{parameters}")).await;

        assert!(response.body["fields"].get(field_name).is_some(), "{parameters}: {}", response.body);
    }
}

#[actix_web::test]
async fn blocked_owner_has_no_locations() {
    let market = spawn_test_market().await;
    let location = market.create_live_location(json!({})).await;

    market
        .buyer
        .put(&format!("/users/{}/block", get_id(&location["owner"])), json!({}))
        .await
        .expect_success();

    assert!(market.buyer.search_location_titles("").await.is_empty());
    assert_eq!(market.buyer.get("/locations/pins").await.expect_success()["items"], json!([]));
}

#[actix_web::test]
async fn radius_reaches_across_the_antimeridian_and_the_pole() {
    let market = spawn_test_market().await;
    market.create_live_location(json!({ "title": "Taveuni", "latitude": -16.8, "longitude": -179.9 })).await;
    market.create_live_location(json!({ "title": "Ice camp", "latitude": 89.8, "longitude": 90.0 })).await;

    for (origin, expected_title) in
        [("latitude=-16.8&longitude=179.9", "Taveuni"), ("latitude=89.9&longitude=-90", "Ice camp")]
    {
        let page = market.buyer.get(&format!("/locations?radiusKm=50&{origin}")).await.expect_success();
        assert_eq!(pluck(&page, "/title"), [expected_title], "{origin}");
    }
}
