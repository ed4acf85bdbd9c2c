use serde_json::json;

use super::{case::Case, fixture::Fixture};
use crate::{listings::fixtures::spawn_test_market, projects::fixtures::SCREENPLAY};

/// "buyer" owns `{project}`, which is public, and `{private_project}`. "seller" owns each `{foreign_*}`.
pub fn list_cases() -> Vec<Case> {
    [list_attachment_cases(), list_breakdown_cases(), list_credit_cases(), list_project_cases()]
        .into_iter()
        .flatten()
        .collect()
}

fn list_attachment_cases() -> Vec<Case> {
    vec![
        Case::new("buyer", "PUT /projects/{private_project}/attachments/{post}")
            .with_body(json!({ "itemType": "post" }))
            .refuse_id("private_project", "foreign_project", 404)
            .refuse_id("post", "foreign_post", 404),
        Case::new("buyer", "PUT /projects/{project}/attachments/{call}")
            .with_body(json!({ "itemType": "casting_call" }))
            .refuse_id("call", "foreign_call", 404),
        Case::new("buyer", "PUT /projects/{project}/attachments/{rental}")
            .with_body(json!({ "itemType": "order" }))
            .refuse_user("seller", 404),
        Case::new("buyer", "GET /projects/{private_project}/posts").refuse_user("seller", 404),
        Case::new("buyer", "POST /projects/{project}/payment")
            .with_body(json!({ "totalMinor": 6300 }))
            .refuse_user("seller", 404),
        Case::new("buyer", "DELETE /projects/{project}/attachments/{rental}")
            .refuse_user("seller", 404)
            .ignore_id("rental", "foreign_post"),
    ]
}

fn list_breakdown_cases() -> Vec<Case> {
    let scene = json!({ "heading": "INT. KITCHEN - DAY", "characterNames": ["MARA"] });
    vec![
        Case::new("buyer", "GET /projects/{project}/location-suggestions?heading=WAREHOUSE")
            .refuse_user("seller", 404),
        Case::new("buyer", "POST /projects/{project}/scenes")
            .with_body(scene.clone())
            .refuse_user("seller", 404),
        Case::new("buyer", "PUT /projects/{project}/scenes/{scene}")
            .with_body(scene)
            .refuse_user("seller", 404)
            .refuse_id("scene", "foreign_scene", 404),
        Case::new("buyer", "DELETE /projects/{project}/scenes/{scene}").refuse_user("seller", 404).refuse_id(
            "scene",
            "foreign_scene",
            404,
        ),
        Case::new("buyer", "POST /projects/{project}/character-corrections")
            .with_body(json!({ "name": "MARA", "newName": "NOOR" }))
            .refuse_user("seller", 404),
        Case::new("buyer", "POST /projects/{project}/screenplay?replacesEdits=true")
            .with_file(SCREENPLAY)
            .refuse_user("seller", 404),
    ]
}

fn list_credit_cases() -> Vec<Case> {
    vec![
        Case::new("seller", "PUT /credits/{credit}/confirmation")
            .with_body(json!({ "role": "Equipment" }))
            .refuse_user("moderator", 404),
        Case::new("moderator", "GET /users/{seller}/credits").omit_for_user("blocked", "credit"),
        Case::new("seller", "DELETE /credits/{credit}").refuse_user("moderator", 404),
    ]
}

fn list_project_cases() -> Vec<Case> {
    let project = json!({ "title": "High Tide", "coverKey": "{upload}" });
    vec![
        Case::new("buyer", "GET /projects/{private_project}").refuse_user("seller", 404),
        Case::new("buyer", "GET /projects/{project}").omit_for_user("seller", "imported_heading"),
        Case::new("buyer", "PUT /projects/{project}/budget-target")
            .with_body(json!({ "targetMinor": 50000 }))
            .refuse_user("seller", 404),
        Case::new("buyer", "POST /projects").with_body(project.clone()).refuse_foreign_upload(),
        Case::new("buyer", "PUT /projects/{project}")
            .with_body(project)
            .refuse_user("seller", 404)
            .refuse_foreign_upload(),
        Case::new("buyer", "DELETE /projects/{private_project}").refuse_user("seller", 404),
    ]
}

#[actix_web::test]
async fn projects_and_credits_are_kept_from_other_users() {
    let market = spawn_test_market().await;
    let (server, seller, buyer) = (&market.server, &market.seller, &market.buyer);
    let blocked = server.create_test_user("blocked").await;
    let mut fixture = Fixture::create(server, &[seller, buyer, &market.moderator, &blocked]).await;
    seller.block_user(&blocked).await;
    let project = buyer.create_project(json!({})).await;
    let foreign_project = seller.create_project(json!({})).await;
    for (owner, project, prefix) in [(buyer, &project, ""), (seller, &foreign_project, "foreign_")] {
        server.set_verified(owner, true).await;
        owner.top_up(6300).await;
        let breakdown = owner.post_screenplay(project, SCREENPLAY, "").await.expect_success();
        fixture.add_entity(&format!("{prefix}project"), project);
        fixture.add_entity(&format!("{prefix}scene"), &breakdown["scenes"][0]);
        fixture.add_entity(&format!("{prefix}call"), &owner.create_casting_call(json!({})).await);
    }
    fixture.add_value("post", buyer.create_text_post("First look").await);
    let foreign_post = seller.create_photo_post("post").await;
    seller.attach_item(&foreign_project, "post", &foreign_post).await.expect_success();
    fixture.add_entity("foreign_post", &foreign_post);
    fixture.add_value("imported_heading", "CLIFF PATH");
    fixture.add_entity("private_project", &buyer.create_project(json!({ "visibility": "private" })).await);
    fixture.add_entity("rental", &market.create_accepted_rental().await);
    let credit = market.create_credit_offer(&project).await;
    buyer.confirm_credit(&credit, "Equipment").await.expect_success();
    fixture.add_entity("credit", &credit);

    fixture.assert_cases_hold(list_cases()).await;
}
