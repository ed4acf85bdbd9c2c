use serde_json::{Value, json};
use setfolk::catalog::add_item_rating;

use super::fixtures::{PASADENA, TestMarket, parse_id, spawn_test_market};
use crate::support::{LONDON, pluck};

const NEAR_PASADENA: &str = "latitude=34.15&longitude=-118.14";

/// Creates, oldest first, the listings that every test searches.
async fn spawn_stocked_market() -> TestMarket {
    let market = spawn_test_market().await;
    let listings = [
        json!({ "title": "Cinema camera kit", "category": "cameras", "ratePerDayMinor": 24000,
                "description": "With a tripod.", "blockedDates": ["2027-06-10"] }),
        json!({ "title": "Carbon tripod", "category": "cameras", "mode": "sale", "priceMinor": 42000,
                "cityId": PASADENA }),
        json!({ "title": "Café chairs, 100% oak", "category": "props", "ratePerDayMinor": 2000,
                "cityId": LONDON }),
        json!({ "title": "Colour grade", "category": "services", "mode": "service", "priceMinor": 60000,
                "ratePerDayMinor": null, "deliveryDays": 5, "isRemote": true, "cityId": LONDON }),
    ];
    for listing in listings {
        market.create_live_listing(listing).await;
    }
    market
}

/// Reads pages of one item, so that every search also exercises its cursor.
async fn search_titles(market: &TestMarket, parameters: &str) -> Vec<Value> {
    let mut titles = Vec::new();
    let mut cursor_parameter = String::new();
    loop {
        let path = format!("/listings?limit=1&{parameters}{cursor_parameter}");
        let page = market.buyer.get(&path).await.expect_success();
        titles.extend(pluck(&page, "/title"));
        let Some(cursor) = page["nextCursor"].as_str() else { return titles };
        cursor_parameter = format!("&cursor={cursor}");
    }
}

#[actix_web::test]
async fn default_order_is_newest_first() {
    let market = spawn_stocked_market().await;

    let titles = search_titles(&market, "query=%20").await;

    assert_eq!(titles, ["Colour grade", "Café chairs, 100% oak", "Carbon tripod", "Cinema camera kit"]);
}

#[actix_web::test]
async fn filters_by_category_mode_and_price() {
    let market = spawn_stocked_market().await;

    assert_eq!(search_titles(&market, "category=cameras").await, ["Carbon tripod", "Cinema camera kit"]);
    assert_eq!(search_titles(&market, "modes=sale&modes=service").await, ["Colour grade", "Carbon tripod"]);
    assert_eq!(
        search_titles(&market, "minPriceMinor=24000&maxPriceMinor=41999").await,
        ["Cinema camera kit"]
    );
}

#[actix_web::test]
async fn title_match_ranks_above_description_match() {
    let market = spawn_stocked_market().await;

    assert_eq!(search_titles(&market, "query=tripods").await, ["Carbon tripod", "Cinema camera kit"]);
}

#[actix_web::test]
async fn text_ignores_case_accents_and_a_typo() {
    let market = spawn_stocked_market().await;

    assert_eq!(search_titles(&market, "query=CAFE").await, ["Café chairs, 100% oak"]);
    assert_eq!(search_titles(&market, "query=camra").await, ["Cinema camera kit"]);
}

#[actix_web::test]
async fn shared_word_ending_is_not_a_typo() {
    let market = spawn_test_market().await;
    market.create_live_listing(json!({ "title": "Studio microphone" })).await;

    assert!(search_titles(&market, "query=xylophone").await.is_empty());
}

#[actix_web::test]
async fn percent_sign_is_literal() {
    let market = spawn_stocked_market().await;

    assert_eq!(search_titles(&market, "query=%25").await, ["Café chairs, 100% oak"]);
}

#[actix_web::test]
async fn text_matches_the_category() {
    let market = spawn_stocked_market().await;

    assert_eq!(search_titles(&market, "query=props").await, ["Café chairs, 100% oak"]);
}

#[actix_web::test]
async fn city_filter_keeps_remote_services() {
    let market = spawn_stocked_market().await;

    let titles = search_titles(&market, &format!("cityId={PASADENA}")).await;

    assert_eq!(titles, ["Colour grade", "Carbon tripod"]);
}

#[actix_web::test]
async fn distance_search_lists_the_nearest_first_and_remote_services_last() {
    let market = spawn_stocked_market().await;

    let titles = search_titles(&market, &format!("{NEAR_PASADENA}&radiusKm=25&sort=distance")).await;

    assert_eq!(titles, ["Carbon tripod", "Cinema camera kit", "Colour grade"]);
}

#[actix_web::test]
async fn distance_search_requires_both_coordinates() {
    let market = spawn_test_market().await;

    for parameters in ["sort=distance", "radiusKm=5", "latitude=34", "latitude=NaN&longitude=0"] {
        market.buyer.get(&format!("/listings?{parameters}")).await.assert_error(422, "invalid_request");
    }
}

#[actix_web::test]
async fn dates_keep_free_listings_with_a_day_rate() {
    let market = spawn_stocked_market().await;

    let titles = search_titles(&market, "startDate=2027-06-09&endDate=2027-06-10").await;

    assert_eq!(titles, ["Café chairs, 100% oak"]);
}

#[actix_web::test]
async fn sorts_by_price_in_both_directions() {
    let market = spawn_stocked_market().await;

    let ascending = search_titles(&market, "sort=price_ascending").await;
    let descending = search_titles(&market, "sort=price_descending").await;

    assert_eq!(ascending, ["Café chairs, 100% oak", "Cinema camera kit", "Carbon tripod", "Colour grade"]);
    assert_eq!(descending, ["Colour grade", "Carbon tripod", "Cinema camera kit", "Café chairs, 100% oak"]);
}

#[actix_web::test]
async fn sorts_by_average_rating() {
    let market = spawn_test_market().await;
    let mut connection = market.server.pool.acquire().await.unwrap();
    for (title, ratings) in [("Best", vec![5]), ("Unrated", vec![]), ("Mixed", vec![5, 4])] {
        let listing = market.create_live_listing(json!({ "title": title })).await;
        for stars in ratings {
            add_item_rating(&mut connection, parse_id(&listing), stars).await.unwrap();
        }
    }

    assert_eq!(search_titles(&market, "sort=rating").await, ["Best", "Mixed", "Unrated"]);
}

#[actix_web::test]
async fn seller_filter_keeps_only_their_listings() {
    let market = spawn_test_market().await;
    market.create_live_listing(json!({})).await;

    assert_eq!(search_titles(&market, &format!("sellerId={}", market.seller.id)).await, ["LED softbox pair"]);
    assert_eq!(search_titles(&market, &format!("sellerId={}", market.buyer.id)).await.len(), 0);
}

#[actix_web::test]
async fn each_kind_of_match_ranks_above_the_newer_weaker_ones() {
    let market = spawn_test_market().await;
    let titles = ["Slider kit", "Camslider", "Motion rig", "Sliver of glass", "Sliding door"];
    for title in titles {
        let description = if title == "Motion rig" { "With a slider." } else { "Like new." };
        market.create_live_listing(json!({ "title": title, "description": description })).await;
    }

    assert_eq!(search_titles(&market, "query=slider").await, titles);
}

#[actix_web::test]
async fn distance_search_without_a_radius_reaches_every_listing() {
    let market = spawn_stocked_market().await;

    let titles = search_titles(&market, &format!("{NEAR_PASADENA}&sort=distance")).await;

    assert_eq!(titles, ["Carbon tripod", "Cinema camera kit", "Café chairs, 100% oak", "Colour grade"]);
}
