use serde_json::json;

use super::fixtures::{TestCasting, spawn_test_casting};
use crate::{support::MUMBAI, users::fixtures::pluck_all_pages};

/// Oldest first: Lead (closes 12 June), Dancer (3 June), Gaffer (8 June) and Singer (10 June).
async fn spawn_casting_with_calls() -> TestCasting {
    let casting = spawn_test_casting().await;
    let pay = json!({ "amountMinor": 35000, "unit": "day" });
    for fields in [
        json!({ "title": "Dancer", "deadline": "2027-06-03", "skills": ["Dance", "Improv"], "pay": pay }),
        json!({ "title": "Gaffer", "deadline": "2027-06-08", "description": "Two night shoots", "productionType": "series" }),
        json!({ "title": "Singer 100%", "deadline": "2027-06-10", "skills": ["Dance"], "cityId": MUMBAI }),
    ] {
        casting.creator.create_casting_call(fields).await;
    }
    casting
}

async fn assert_titles(casting: &TestCasting, query: &str, expected_titles: &[&str]) {
    let titles = pluck_all_pages(&casting.artist, &format!("/casting-calls?limit=1&{query}"), "/title").await;
    assert_eq!(titles, expected_titles, "{query}");
}

#[actix_web::test]
async fn calls_are_paged_newest_first() {
    assert_titles(&spawn_casting_with_calls().await, "", &["Singer 100%", "Gaffer", "Dancer", "Lead"]).await;
}

#[actix_web::test]
async fn closing_soon_pages_the_next_seven_days_by_deadline() {
    assert_titles(&spawn_casting_with_calls().await, "isClosingSoon=true", &["Dancer", "Gaffer"]).await;
}

#[actix_web::test]
async fn each_filter_narrows_the_calls() {
    let casting = spawn_casting_with_calls().await;

    assert_titles(&casting, "isPaid=true", &["Dancer"]).await;
    assert_titles(&casting, "cityId=1275339", &["Singer 100%"]).await;
    assert_titles(&casting, "skills=dance&skills=IMPROV", &["Dancer"]).await;
    assert_titles(&casting, "productionType=series", &["Gaffer"]).await;
}

#[actix_web::test]
async fn query_matches_typos_descriptions_and_a_literal_percent_sign() {
    let casting = spawn_casting_with_calls().await;

    assert_titles(&casting, "query=gafer", &["Gaffer"]).await;
    assert_titles(&casting, "query=night", &["Gaffer"]).await;
    assert_titles(&casting, "query=%25", &["Singer 100%"]).await;
}
