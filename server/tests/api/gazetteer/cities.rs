use serde_json::json;

use super::{list_strings, search, search_city_names, spawn_gazetteer_server};

#[tokio::test]
async fn alternate_name_finds_the_city_with_its_time_zone() {
    let (_server, account) = spawn_gazetteer_server().await;

    assert_eq!(
        search(&account, "/cities", "Bombay").await,
        json!([{
            "id": 1275339, "name": "Mumbai", "region": "Maharashtra", "countryCode": "IN",
            "latitude": 19.0728, "longitude": 72.8826, "timeZone": "Asia/Kolkata",
        }])
    );
}

#[tokio::test]
async fn search_ignores_case_accents_and_punctuation() {
    let (_server, account) = spawn_gazetteer_server().await;

    for (query, expected_name) in [
        (" SAO  paulo ", "São Paulo"),
        ("München", "Munich"),
        ("Mu\u{308}nchen", "Munich"),
        ("東京", "Tokyo"),
        ("st louis", "St. Louis"),
    ] {
        assert_eq!(search_city_names(&account, query).await, [expected_name], "{query}");
    }
}

#[tokio::test]
async fn prefix_matches_are_ranked_by_population() {
    let (_server, account) = spawn_gazetteer_server().await;

    let cities = search(&account, "/cities", "p").await;

    assert_eq!(list_strings(&cities, "region"), ["Île-de-France", "Oregon", "California", "Maine", "Texas"]);
}

#[tokio::test]
async fn one_letter_does_not_match_alternate_names() {
    let (_server, account) = spawn_gazetteer_server().await;

    assert_eq!(search_city_names(&account, "n").await, ["New York City"]);
}

#[tokio::test]
async fn region_or_country_narrows_the_search() {
    let (_server, account) = spawn_gazetteer_server().await;

    for (query, expected_region) in [
        ("Portland, Maine", "Maine"),
        ("portland, me, usa", "Maine"),
        ("paris tx", "Texas"),
        ("paris united states", "Texas"),
        ("Paris, Fr", "Île-de-France"),
    ] {
        assert_eq!(
            list_strings(&search(&account, "/cities", query).await, "region"),
            [expected_region],
            "{query}"
        );
    }
}

#[tokio::test]
async fn search_tolerates_a_typo() {
    let (_server, account) = spawn_gazetteer_server().await;

    for (query, expected_name) in [("lodnon", "London"), ("mumbi", "Mumbai"), ("los angelos", "Los Angeles")]
    {
        assert_eq!(search_city_names(&account, query).await, [expected_name], "{query}");
    }
}

#[tokio::test]
async fn wildcards_and_blank_queries_match_nothing() {
    let (_server, account) = spawn_gazetteer_server().await;

    for query in ["%", "londo%", "l_ndon", "\\", "", " ", ",", ", tx"] {
        assert_eq!(search(&account, "/cities", query).await, json!([]), "{query}");
    }
}

#[tokio::test]
async fn gazetteer_requires_an_account() {
    let (server, _account) = spawn_gazetteer_server().await;

    for path in ["/cities?query=lon", "/addresses?query=lon", "/cities/nearest?latitude=0&longitude=0"] {
        assert_eq!(server.client.get(path).await.status, 401, "{path}");
    }
}

#[tokio::test]
async fn nearest_city_accounts_for_city_size_and_the_antimeridian() {
    let (_server, account) = spawn_gazetteer_server().await;

    for (latitude, longitude, expected_name) in [
        (40.7441, -73.99, "New York City"),
        (40.745, -74.031, "Hoboken"),
        (34.5, -96.0, "Paris"),
        (-16.8, -179.9, "Labasa"),
    ] {
        let path = format!("/cities/nearest?latitude={latitude}&longitude={longitude}");
        assert_eq!(account.get(&path).await.expect_success()["name"], expected_name);
    }
}

#[tokio::test]
async fn invalid_point_is_rejected() {
    let (_server, account) = spawn_gazetteer_server().await;

    for path in [
        "/cities/nearest?latitude=91&longitude=0",
        "/cities/nearest?latitude=0&longitude=NaN",
        "/addresses?query=main&latitude=10",
    ] {
        assert_eq!(account.get(path).await.status, 422, "{path}");
    }
}
