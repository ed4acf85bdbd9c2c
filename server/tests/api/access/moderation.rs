use serde_json::json;

use super::{case::Case, fixture::Fixture};
use crate::listings::fixtures::spawn_test_market;

pub fn list_cases() -> Vec<Case> {
    let staff_cases = list_decision_cases().into_iter().chain(list_ad_management_cases());
    // "seller" is a party to every decision, and "buyer" is another member.
    let staff_cases = staff_cases.map(|case| case.refuse_user("seller", 403).refuse_user("buyer", 403));
    list_ad_event_cases().into_iter().chain(staff_cases).collect()
}

fn list_decision_cases() -> Vec<Case> {
    let note = json!({ "note": "Checked." });
    vec![
        Case::new("moderator", "POST /admin/catalog-items/{listing}/decision")
            .with_body(json!({ "isApproved": true, "version": 1 })),
        Case::new("moderator", "POST /admin/disputes/{dispute}/decision")
            .with_body(json!({ "inFavorOf": "seller", "note": "Checked." })),
        Case::new("moderator", "POST /admin/transfers/{withdrawal}/decision")
            .with_body(json!({ "isConfirmed": true })),
        Case::new("moderator", "POST /admin/report-cases/{report_case}/decision")
            .with_body(json!({ "action": "dismiss" })),
        Case::new("moderator", "POST /admin/verification-requests/{verification_request}/decision")
            .with_body(json!({ "isApproved": true })),
        Case::new("moderator", "POST /admin/users/{seller}/revoke-verification").with_body(note.clone()),
        Case::new("moderator", "POST /admin/users/{seller}/suspend").with_body(note.clone()),
        Case::new("moderator", "POST /admin/users/{seller}/restore").with_body(note),
        Case::new("moderator", "GET /admin/users/{seller}"),
        Case::new("moderator", "GET /admin/audit-log?userId={seller}"),
    ]
}

fn list_ad_management_cases() -> Vec<Case> {
    let ad = json!({
        "advertiser": "Halide", "headline": "Lab time", "actionLabel": "Book", "url": "https://halide.example/",
        "imageKey": "{upload}", "startDate": "2027-01-04",
    });
    vec![
        Case::new("moderator", "GET /admin/ads/{ad}"),
        Case::new("moderator", "POST /admin/ads").with_body(ad.clone()).refuse_foreign_upload(),
        Case::new("moderator", "PUT /admin/ads/{ad}").with_body(ad).refuse_foreign_upload(),
        Case::new("moderator", "PUT /admin/ads/{ad}/pause").with_body(json!({ "isPaused": true })),
    ]
}

fn list_ad_event_cases() -> Vec<Case> {
    let offer = json!({ "offerToken": "{offer_token}" });
    vec![
        Case::new("buyer", "POST /ads/{ad}/impressions").with_body(offer.clone()).refuse_user("seller", 422),
        Case::new("buyer", "POST /ads/{ad}/taps").with_body(offer).refuse_user("seller", 422),
    ]
}

#[actix_web::test]
async fn decisions_and_ads_are_kept_from_members() {
    let market = spawn_test_market().await;
    let (seller, buyer, moderator) = (&market.seller, &market.buyer, &market.moderator);
    let mut fixture = Fixture::create(&market.server, &[seller, buyer, moderator]).await;
    fixture.add_entity("listing", &market.create_pending_listing(json!({})).await);
    let order = buyer.open_dispute(&market.create_paid_sale().await).await.expect_success();
    fixture.add_entity("dispute", &order["dispute"]);
    seller.top_up(1000).await;
    fixture.add_entity("withdrawal", &seller.post_withdrawal(1000).await.expect_success());
    buyer.report_as_spam("user", &seller.id.to_string()).await.expect_success();
    fixture.add_entity("report_case", &moderator.list_report_cases().await[0]);
    fixture.add_entity("verification_request", &seller.create_verification_request().await);

    fixture.add_entity("ad", &moderator.post_ad(json!({})).await.expect_success());
    for _ in 0..8 {
        buyer.create_text_post("An ad follows the eighth item").await;
    }
    fixture.add_value("offer_token", buyer.list_placements().await[0]["offerToken"].as_str().unwrap());

    fixture.assert_cases_hold(list_cases()).await;
}
