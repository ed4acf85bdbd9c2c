use serde_json::{Value, json};

use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    support::pluck,
    users::fixtures::pluck_all_pages,
};

async fn spawn_stocked_market() -> TestMarket {
    let market = spawn_test_market().await;
    let locations = [
        json!({ "title": "Dockside warehouse", "amenities": ["night_shoots", "parking"] }),
        json!({ "title": "Daytime warehouse" }),
        json!({ "title": "Garment factory" }),
        json!({ "title": "Family home", "style": "residential", "tags": ["kitchen", "patio"],
                "amenities": ["natural_light"] }),
        json!({ "title": "Café Olé", "style": "indoor", "description": "A working kitchen." }),
        json!({ "title": "Sea cliffs", "style": "nature" }),
    ];
    for location in locations {
        market.create_live_location(location).await;
    }
    market
}

async fn search_scene(market: &TestMarket, scene: &str) -> Value {
    market.buyer.get(&format!("/locations?query={scene}")).await.expect_success()
}

#[actix_web::test]
async fn scene_heading_ranks_by_place_and_then_by_time() {
    let market = spawn_stocked_market().await;

    let page = search_scene(&market, "INT. WAREHOUSE - NIGHT").await;

    assert_eq!(pluck(&page, "/title"), ["Dockside warehouse", "Daytime warehouse", "Garment factory"]);
    assert_eq!(
        pluck(&page, "/matchedTerms"),
        [
            json!(["warehouse", "night shoots", "indoor"]),
            json!(["warehouse", "indoor"]),
            json!(["factory", "indoor"])
        ]
    );
}

#[actix_web::test]
async fn description_matches_through_synonyms() {
    let market = spawn_stocked_market().await;

    let page = search_scene(&market, "sunlit kitchen with a garden").await;

    assert_eq!(pluck(&page, "/title"), ["Family home", "Café Olé"]);
    assert_eq!(page["items"][0]["matchedTerms"], json!(["kitchen", "natural light", "patio"]));
}

#[actix_web::test]
async fn typed_variants_find_same_location() {
    let market = spawn_stocked_market().await;
    let cases = [
        ("12A INT./EXT. MAYA’S CAFE — CONTINUOUS", "Café Olé"),
        ("ext.beach-dusk", "Sea cliffs"),
        ("exterior", "Sea cliffs"),
        ("garmet factry", "Garment factory"),
        ("INT. LIVING ROOM", "Family home"),
    ];

    for (scene, expected_title) in cases {
        assert_eq!(pluck(&search_scene(&market, scene).await, "/title"), [expected_title], "{scene}");
    }
}

#[actix_web::test]
async fn unmatched_place_finds_nothing() {
    let market = spawn_stocked_market().await;

    for scene in ["INT. SUBMARINE - NIGHT", "EXT. PARK", "%25", "'!|:*"] {
        assert_eq!(search_scene(&market, scene).await["items"], json!([]), "{scene}");
    }
}

#[actix_web::test]
async fn scene_order_continues_across_pages() {
    let market = spawn_stocked_market().await;

    let path = "/locations?limit=1&query=INT. WAREHOUSE - NIGHT";
    let titles = pluck_all_pages(&market.buyer, path, "/title").await;

    assert_eq!(titles, ["Dockside warehouse", "Daytime warehouse", "Garment factory"]);
}
