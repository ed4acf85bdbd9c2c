use serde_json::json;

use super::{list_strings, search, search_labels, spawn_gazetteer_server};

#[tokio::test]
async fn cities_come_before_postal_localities_and_streets() {
    let (_server, account) = spawn_gazetteer_server().await;

    let places = search(&account, "/addresses", "hobok").await;

    assert_eq!(list_strings(&places, "kind"), ["city", "postal_locality", "street_address"]);
    assert_eq!(
        list_strings(&places, "label"),
        ["Hoboken, New Jersey, US", "Hoboken, NJ 07030", "5 O'Hara Rd, Hoboken, NJ 07030"]
    );
}

#[tokio::test]
async fn address_has_its_coordinates_and_the_city_that_it_names() {
    let (_server, account) = spawn_gazetteer_server().await;

    let place = &search(&account, "/addresses", "5 O’Hara").await[0];

    assert_eq!(
        [&place["latitude"], &place["longitude"], &place["city"]["name"]],
        [&json!(40.735), &json!(-74.015), &json!("Hoboken")]
    );
}

#[tokio::test]
async fn house_number_before_a_street_matches_exactly() {
    let (_server, account) = spawn_gazetteer_server().await;

    assert_eq!(
        search_labels(&account, "20 mai").await,
        ["20 Main Street, Portland, ME 04101", "20 Main Street, Portland, OR 97204"]
    );
}

#[tokio::test]
async fn full_word_finds_its_abbreviation() {
    let (_server, account) = spawn_gazetteer_server().await;

    assert_eq!(search_labels(&account, "ohara road").await, ["5 O'Hara Rd, Hoboken, NJ 07030"]);
}

#[tokio::test]
async fn addresses_near_the_point_come_first() {
    let (_server, account) = spawn_gazetteer_server().await;

    let page = account.get("/addresses?query=main+st&latitude=45.5&longitude=-122.6").await.expect_success();

    assert_eq!(
        list_strings(&page["items"], "label"),
        [
            "20 Main Street, Portland, OR 97204",
            "208 Main Street, Paris, TX 75460",
            "20 Main Street, Portland, ME 04101"
        ]
    );
}

#[tokio::test]
async fn text_search_operators_are_literal() {
    let (_server, account) = spawn_gazetteer_server().await;

    for query in ["%%%", "main | oak", "!main", "main:*", "main\\", "'''", ""] {
        assert_eq!(search(&account, "/addresses", query).await, json!([]), "{query}");
    }
}
