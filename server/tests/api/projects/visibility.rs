use serde_json::{Value, json};
use setfolk::projects::{erase_user_data, export_user_data};

use super::fixtures::{SCREENPLAY, format_project_path};
use crate::{listings::fixtures::spawn_test_market, support::pluck};

#[actix_web::test]
async fn project_is_private_by_default() {
    let market = spawn_test_market().await;

    let project = market.buyer.post("/projects", json!({ "title": "Low Tide" })).await.expect_success();

    for suffix in ["", "/posts"] {
        market.seller.get(&format_project_path(&project, suffix)).await.assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn public_page_has_team_and_calls_but_no_workspace() {
    let market = spawn_test_market().await;
    let project = market.buyer.create_project(json!({})).await;
    market.create_project_call(&project).await;
    market.create_confirmed_credit(&project).await;

    let page = market.moderator.get_project(&project).await;

    assert_eq!(
        json!([page["credits"][0]["user"]["handle"], page["openCalls"][0]["title"], page["workspace"]]),
        json!(["seller", "Lead role", null]),
    );
}

#[actix_web::test]
async fn public_page_lists_linked_posts() {
    let market = spawn_test_market().await;
    let project = market.buyer.create_project(json!({})).await;
    let post =
        market.buyer.post("/posts", json!({ "kind": "post", "caption": "Day one" })).await.expect_success();

    market.buyer.attach_item(&project, "post", &post).await.expect_success();

    let posts = market.seller.get(&format_project_path(&project, "/posts")).await.expect_success();
    assert_eq!(pluck(&posts, "/caption"), ["Day one"]);
}

#[actix_web::test]
async fn only_the_owner_works_on_a_public_project() {
    let market = spawn_test_market().await;
    let project = market.buyer.create_project(json!({})).await;
    let (user, get_path) = (&market.seller, |suffix| format_project_path(&project, suffix));

    let responses = [
        user.put(&get_path(""), json!({ "title": "Mine" })).await,
        user.delete(&get_path("")).await,
        user.post_screenplay(&project, SCREENPLAY, "").await,
        user.post(&get_path("/scenes"), json!({ "heading": "INT. HALL", "characterNames": [] })).await,
        user.get(&get_path("/location-suggestions?heading=HALL")).await,
        user.put(&get_path("/budget-target"), json!({ "targetMinor": 1 })).await,
        user.post(&get_path("/payment"), json!({ "totalMinor": 1 })).await,
    ];

    assert_eq!(responses.map(|response| response.status), [404; 7]);
}

#[actix_web::test]
async fn search_finds_public_projects_despite_a_typo() {
    let market = spawn_test_market().await;
    market.buyer.create_project(json!({ "title": "Lighthouse" })).await;
    market.buyer.create_project(json!({ "title": "Lighthouse II", "visibility": "private" })).await;
    market.buyer.create_project(json!({ "title": "Desert" })).await;

    let page = market.seller.get("/projects?query=lighthuose").await.expect_success();
    let overview = market.seller.get("/search?query=lighthuose").await.expect_success();

    assert_eq!(pluck(&page, "/title"), ["Lighthouse"]);
    assert_eq!(overview["projects"][0]["title"], "Lighthouse");
}

#[actix_web::test]
async fn block_hides_a_project() {
    let market = spawn_test_market().await;
    let project = market.buyer.create_project(json!({})).await;

    market.buyer.put(&format!("/users/{}/block", market.seller.id), Value::Null).await.expect_success();

    market.seller.get(&format_project_path(&project, "")).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn export_holds_the_projects_until_erasure() {
    let market = spawn_test_market().await;
    market.buyer.create_project(json!({})).await;
    let mut connection = market.server.pool.acquire().await.unwrap();
    let user_id = market.buyer.id;
    assert_eq!(export_user_data(&mut connection, user_id).await.unwrap()["projects"][0]["title"], "Low Tide");

    erase_user_data(&mut connection, user_id, market.server.state.clock.now()).await.unwrap();

    assert_eq!(export_user_data(&mut connection, user_id).await.unwrap()["projects"], json!([]));
}
