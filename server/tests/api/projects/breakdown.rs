use serde_json::{Value, json};

use super::fixtures::{SCREENPLAY, format_project_path};
use crate::{
    listings::fixtures::{TestMarket, spawn_test_market},
    support::{LOS_ANGELES, get_id, pluck},
};

/// Returns the market, the buyer's project and its breakdown of `SCREENPLAY`.
async fn spawn_breakdown() -> (TestMarket, Value, Value) {
    let market = spawn_test_market().await;
    let project = market.buyer.post("/projects", json!({ "title": "Low Tide" })).await.expect_success();
    let breakdown = market.buyer.post_screenplay(&project, SCREENPLAY, "").await.expect_success();
    (market, project, breakdown)
}

async fn correct_character(
    market: &TestMarket,
    project: &Value,
    name: &str,
    new_name: Option<&str>,
) -> Value {
    let path = format_project_path(project, "/character-corrections");
    market.buyer.post(&path, json!({ "name": name, "newName": new_name })).await.expect_success()
}

#[actix_web::test]
async fn import_returns_scenes_and_characters() {
    let (_market, _, breakdown) = spawn_breakdown().await;

    let scene = &breakdown["scenes"][0];
    assert_eq!(
        json!([scene["heading"], scene["locationName"], scene["timeOfDay"], scene["characterNames"]]),
        json!(["INT. WAREHOUSE - NIGHT", "WAREHOUSE", "NIGHT", ["MARA", "DEV"]]),
    );
    assert_eq!(breakdown["characterNames"], json!(["MARA", "DEV"]));
}

#[actix_web::test]
async fn pasted_text_can_exceed_the_json_body_limit() {
    let (market, project, _) = spawn_breakdown().await;
    let scene = format!("INT. HALL - DAY\r\n\r\nMARA\r\n{}\r\n\r\n", "We keep on talking. ".repeat(70));

    let breakdown = market.buyer.post_screenplay(&project, &scene.repeat(200), "").await.expect_success();

    assert_eq!(breakdown["scenes"].as_array().unwrap().len(), 200);
}

#[actix_web::test]
async fn text_without_scenes_is_refused_and_keeps_the_breakdown() {
    let (market, project, breakdown) = spawn_breakdown().await;

    market.buyer.post_screenplay(&project, "Milk, eggs, bread.", "").await.assert_error(422, "no_scenes");

    assert_eq!(market.buyer.get_project(&project).await["workspace"]["breakdown"], breakdown);
}

#[actix_web::test]
async fn screenplay_over_10_mb_is_refused() {
    let (market, project, _) = spawn_breakdown().await;

    let response = market.buyer.post_screenplay(&project, &"a".repeat(10 * 1024 * 1024 + 1), "").await;

    response.assert_error(413, "screenplay_too_large");
}

#[actix_web::test]
async fn edited_heading_sets_location_and_time() {
    let (market, project, breakdown) = spawn_breakdown().await;
    let path = format_project_path(&project, &format!("/scenes/{}", get_id(&breakdown["scenes"][1])));

    let body = json!({ "heading": "ext beach, dawn", "characterNames": ["Mara", "lifeguard"] });
    let breakdown = market.buyer.put(&path, body).await.expect_success();

    let scene = &breakdown["scenes"][1];
    assert_eq!(json!([scene["locationName"], scene["timeOfDay"]]), json!(["BEACH", "DAWN"]));
    assert_eq!(breakdown["characterNames"], json!(["MARA", "DEV", "LIFEGUARD"]));
}

#[actix_web::test]
async fn scenes_can_be_added_and_deleted() {
    let (market, project, breakdown) = spawn_breakdown().await;
    let scene = json!({ "heading": "INT. KITCHEN - DAY", "characterNames": [] });
    market.buyer.post(&format_project_path(&project, "/scenes"), scene).await.expect_success();

    let path = format_project_path(&project, &format!("/scenes/{}", get_id(&breakdown["scenes"][0])));
    let breakdown = market.buyer.delete(&path).await.expect_success();

    assert_eq!(pluck(&json!({ "items": breakdown["scenes"] }), "/locationName"), ["CLIFF PATH", "KITCHEN"]);
}

#[actix_web::test]
async fn renaming_to_an_existing_character_merges_scenes_and_calls() {
    let (market, project, _) = spawn_breakdown().await;
    market.create_project_call(&project).await;

    let breakdown = correct_character(&market, &project, "MARA", Some("dev")).await;

    assert_eq!(breakdown["scenes"][0]["characterNames"], json!(["DEV"]));
    assert_eq!(market.buyer.get_project(&project).await["workspace"]["calls"][0]["characterName"], "DEV");
}

#[actix_web::test]
async fn import_replaces_corrections_only_on_request() {
    let (market, project, _) = spawn_breakdown().await;
    correct_character(&market, &project, "DEV", None).await;

    market.buyer.post_screenplay(&project, SCREENPLAY, "").await.assert_error(409, "breakdown_edited");
    let breakdown =
        market.buyer.post_screenplay(&project, SCREENPLAY, "replacesEdits=true").await.expect_success();

    assert_eq!(breakdown["characterNames"], json!(["MARA", "DEV"]));
}

#[actix_web::test]
async fn suggestions_match_are_near_and_are_free() {
    let market = spawn_test_market().await;
    for overrides in [
        json!({ "title": "Free warehouse" }),
        json!({ "title": "Blocked warehouse", "blockedDates": ["2027-01-21"] }),
        json!({ "title": "London warehouse", "latitude": 51.5, "longitude": -0.12 }),
        json!({ "title": "Pine forest", "style": "nature" }),
    ] {
        market.create_live_location(overrides).await;
    }
    let details = json!({ "cityId": LOS_ANGELES, "startDate": "2027-01-20", "endDate": "2027-01-22" });
    let project = market.buyer.create_project(details).await;

    let path = format_project_path(&project, "/location-suggestions?heading=INT.%20WAREHOUSE");
    let suggestions = market.buyer.get(&path).await.expect_success();

    assert_eq!(pluck(&suggestions, "/title"), ["Free warehouse"]);
}

#[actix_web::test]
async fn heading_longer_than_a_search_query_gets_suggestions() {
    let market = spawn_test_market().await;
    market.create_live_location(json!({ "title": "Free warehouse" })).await;
    let project = market.buyer.create_project(json!({})).await;

    let suffix = format!("/location-suggestions?heading=INT. WAREHOUSE{}", " BY THE DOCKS".repeat(20));
    let suggestions = market.buyer.get(&format_project_path(&project, &suffix)).await.expect_success();

    assert_eq!(pluck(&suggestions, "/title"), ["Free warehouse"]);
}

#[actix_web::test]
async fn order_follows_the_last_scene_of_a_corrected_location() {
    let (market, project, _) = spawn_breakdown().await;
    let screenplay = "INT. WARHOUSE - DAY\n\nEmpty.\n\nINT. WARHOUSE - NIGHT\n\nDark.\n";
    let breakdown = market.buyer.post_screenplay(&project, screenplay, "").await.expect_success();
    let order = market.create_requested_rental().await;
    let path = format_project_path(&project, &format!("/attachments/{}", get_id(&order)));
    market
        .buyer
        .put(&path, json!({ "itemType": "order", "breakdownName": "WARHOUSE" }))
        .await
        .expect_success();

    for (scene_index, expected_name) in [(0, "WARHOUSE"), (1, "WAREHOUSE")] {
        let scene_id = get_id(&breakdown["scenes"][scene_index]);
        let path = format_project_path(&project, &format!("/scenes/{scene_id}"));
        let body = json!({ "heading": "INT. WAREHOUSE - DAY", "characterNames": [] });
        market.buyer.put(&path, body).await.expect_success();

        let detail = market.buyer.get_project(&project).await;
        assert_eq!(detail["workspace"]["orders"][0]["locationName"], expected_name);
    }
}
