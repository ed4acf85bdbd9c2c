use serde_json::json;

use super::fixtures::{TestGroup, build_group_request, create_group_photo_post, spawn_server_with_group};
use crate::support::{get_id, pluck};

#[tokio::test]
async fn non_member_reads_a_public_group_but_cannot_post() {
    let TestGroup { server: _server, id, path, member, outsider, .. } =
        spawn_server_with_group("public").await;
    create_group_photo_post(&member, &id).await;

    let response =
        outsider.post("/posts", json!({ "kind": "post", "groupId": id, "caption": "Hello" })).await;

    response.assert_error(403, "not_group_member");
    assert_eq!(
        pluck(&outsider.get(&format!("{path}/posts")).await.expect_success(), "/caption"),
        ["Budget #plan"]
    );
}

#[tokio::test]
async fn feed_has_a_followed_members_group_post_once() {
    let TestGroup { server: _server, id, owner, member, .. } = spawn_server_with_group("public").await;
    owner.follow_user(&member).await;
    create_group_photo_post(&member, &id).await;

    let feed = owner.get("/feed").await.expect_success();

    assert_eq!(feed["items"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn owner_deletes_a_members_post() {
    let TestGroup { server: _server, id, owner, member, .. } = spawn_server_with_group("private").await;
    let post_path = format!("/posts/{}", get_id(&create_group_photo_post(&member, &id).await));

    owner.delete(&post_path).await.expect_success();

    member.get(&post_path).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn post_leaves_the_portfolio_when_its_group_becomes_private() {
    let TestGroup { server: _server, id, path, owner, member, .. } = spawn_server_with_group("public").await;
    let post = create_group_photo_post(&member, &id).await;
    member.patch(&format!("/posts/{}", get_id(&post)), json!({ "isPortfolio": true })).await.expect_success();

    owner.put(&path, build_group_request("Camera Crew", "private")).await.expect_success();

    assert_eq!(member.get_post(get_id(&post)).await["isPortfolio"], false);
}
