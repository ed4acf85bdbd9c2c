use serde_json::{Value, json};
use setfolk::catalog::calculate_fee;

use super::fixtures::spawn_test_market;
use crate::support::get_id;

fn get_amounts(quote: &Value) -> [&Value; 3] {
    [&quote["amountMinor"], &quote["feeMinor"], &quote["totalMinor"]]
}

#[test]
fn fee_rounds_half_up() {
    assert_eq!([9, 10, 1010].map(calculate_fee), [0, 1, 51]);
}

#[actix_web::test]
async fn rental_over_a_clock_change_counts_calendar_days() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "ratePerDayMinor": 2000 })).await;

    let quote = market.buyer.get_dated_quote(&listing, "2027-03-13", "2027-03-15").await.expect_success();

    assert_eq!(quote["dayCount"], 3);
    assert_eq!(get_amounts(&quote), [6000, 300, 6300]);
}

#[actix_web::test]
async fn sale_detail_shows_the_total_of_its_quote() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "mode": "sale", "priceMinor": 10000 })).await;

    let quote = market.buyer.get(&format!("/catalog-items/{}/quote", get_id(&listing))).await.body;

    assert_eq!(get_amounts(&quote), [10000, 500, 10500]);
    assert_eq!(listing["unitQuote"], quote);
}

#[actix_web::test]
async fn rental_quote_requires_dates() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    let response = market.buyer.get(&format!("/catalog-items/{}/quote", get_id(&listing))).await;

    response.assert_error(422, "invalid_request");
}

#[actix_web::test]
async fn range_must_have_1_to_366_days() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    for end_date in ["2027-06-10", "2028-06-11"] {
        market
            .buyer
            .get_dated_quote(&listing, "2027-06-11", end_date)
            .await
            .assert_error(422, "invalid_request");
    }
}

#[actix_web::test]
async fn amount_over_the_limit_is_refused() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({ "ratePerDayMinor": 50_000_001 })).await;

    let response = market.buyer.get_dated_quote(&listing, "2027-06-10", "2027-06-11").await;

    response.assert_error(422, "amount_too_large");
}
