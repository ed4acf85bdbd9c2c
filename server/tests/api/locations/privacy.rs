use serde_json::{Value, json};

use super::fixtures::{ADDRESS, PIN_LATITUDE, PIN_LONGITUDE};
use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    support::get_id,
};

// The times around the end of free cancellation for a booking that starts on 20 January 2027 in Los Angeles.
const BEFORE_CANCELLATION_DEADLINE: &str = "2027-01-17T07:55:00Z";
const AFTER_CANCELLATION_DEADLINE: &str = "2027-01-17T08:05:00Z";

async fn spawn_location() -> (TestMarket, Value) {
    let market = spawn_test_market().await;
    let location = market.create_live_location(json!({})).await;
    (market, location)
}

async fn request_booking(market: &TestMarket, location: &Value) -> Value {
    market.buyer.request_dates(location, "2027-01-20", "2027-01-22").await.expect_success()
}

fn get_public_point(location: &Value) -> (f64, f64) {
    (location["latitude"].as_f64().unwrap(), location["longitude"].as_f64().unwrap())
}

/// About 100 m around the point.
fn format_bounds((latitude, longitude): (f64, f64)) -> String {
    let (north, south, east, west) =
        (latitude + 0.001, latitude - 0.001, longitude + 0.001, longitude - 0.001);
    format!("north={north}&south={south}&east={east}&west={west}")
}

async fn measure_distance_km(market: &TestMarket, (latitude, longitude): (f64, f64)) -> f64 {
    let path = format!("/locations?sort=distance&latitude={latitude}&longitude={longitude}");
    market.buyer.get(&path).await.expect_success()["items"][0]["distanceKm"].as_f64().unwrap()
}

#[actix_web::test]
async fn no_response_before_payment_holds_address_or_pin() {
    let (market, location) = spawn_location().await;
    let order = request_booking(&market, &location).await;
    market.seller.perform_order_action(&order, "accept").await;
    let location_id = get_id(&location);
    let paths = [
        "/locations".to_owned(),
        "/locations?query=loft".to_owned(),
        "/locations?sort=distance&latitude=34&longitude=-118".to_owned(),
        "/locations/pins?north=35&south=33&east=-117&west=-119".to_owned(),
        format!("/locations/{location_id}"),
        "/orders".to_owned(),
        format!("/orders/{}", get_id(&order)),
    ];

    for path in paths {
        let text = market.buyer.get(&path).await.expect_success().to_string();

        assert!(text.contains(location_id), "{path} lacks the location");
        for secret in ["Molino", "34.041837", "118.233341"] {
            assert!(!text.contains(secret), "{path} holds {secret}");
        }
    }
    market.buyer.get_location_address(&location).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn distance_is_measured_to_public_point() {
    let (market, location) = spawn_location().await;

    let distance_from_pin_km = measure_distance_km(&market, (PIN_LATITUDE, PIN_LONGITUDE)).await;
    let distance_from_public_point_km = measure_distance_km(&market, get_public_point(&location)).await;

    assert!((0.35..0.66).contains(&distance_from_pin_km), "{distance_from_pin_km}");
    assert!(distance_from_public_point_km < 0.001, "{distance_from_public_point_km}");
}

#[actix_web::test]
async fn bounds_match_public_point_and_not_pin() {
    let (market, location) = spawn_location().await;

    for path in ["/locations", "/locations/pins"] {
        for (point, expected_count) in [((PIN_LATITUDE, PIN_LONGITUDE), 0), (get_public_point(&location), 1)]
        {
            let page = market.buyer.get(&format!("{path}?{}", format_bounds(point))).await.expect_success();

            assert_eq!(page["items"].as_array().unwrap().len(), expected_count, "{path} around {point:?}");
        }
    }
}

#[actix_web::test]
async fn scene_search_does_not_match_address() {
    let (market, _) = spawn_location().await;

    assert!(market.buyer.search_location_titles("query=418 Molino Street").await.is_empty());
}

#[actix_web::test]
async fn public_point_is_kept_for_same_or_adjusted_pin() {
    let (market, location) = spawn_location().await;

    for changes in [json!({ "title": "Renamed loft" }), json!({ "latitude": 34.0422 })] {
        let edited = market.seller.edit_location(&location, changes).await.expect_success();

        assert_eq!(get_public_point(&edited), get_public_point(&location));
    }
}

#[actix_web::test]
async fn public_point_follows_pin_to_antimeridian() {
    let (market, location) = spawn_location().await;

    let edited = market.seller.edit_location(&location, json!({ "latitude": -16.8, "longitude": 180 })).await;

    let (latitude, longitude) = get_public_point(&edited.expect_success());
    assert!((-16.81..-16.79).contains(&latitude), "{latitude}");
    assert!((179.99..=180.0).contains(&longitude.abs()), "{longitude}");
}

#[actix_web::test]
async fn owner_and_moderator_get_exact_address() {
    let (market, location) = spawn_location().await;

    for viewer in [&market.seller, &market.moderator] {
        let detail = viewer.get_location(&location).await.expect_success();

        assert_eq!(
            detail["exactAddress"],
            json!({ "address": ADDRESS, "latitude": 34.041837, "longitude": -118.233341 })
        );
    }
}

#[actix_web::test]
async fn paid_buyer_gets_address_when_free_cancellation_ends() {
    let (market, location) = spawn_location().await;
    market.accept_and_pay(&request_booking(&market, &location).await).await;

    market.server.set_clock(BEFORE_CANCELLATION_DEADLINE).await;
    let earlier_detail = market.buyer.get_location(&location).await.expect_success();
    market.server.set_clock(AFTER_CANCELLATION_DEADLINE).await;
    let later_detail = market.buyer.get_location(&location).await.expect_success();

    assert_eq!(earlier_detail["exactAddress"], Value::Null);
    assert_eq!(later_detail["exactAddress"]["address"], ADDRESS);
}

#[actix_web::test]
async fn paid_buyer_keeps_address_of_archived_location() {
    let (market, location) = spawn_location().await;
    market.accept_and_pay(&request_booking(&market, &location).await).await;
    market.seller.post_item_action(&location, "archive").await.expect_success();
    market.server.set_clock(AFTER_CANCELLATION_DEADLINE).await;

    let address = market.buyer.get_location_address(&location).await.expect_success();

    assert_eq!(address["address"], ADDRESS);
}
