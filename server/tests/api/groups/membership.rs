use serde_json::json;

use super::fixtures::{TestGroup, get_group, join_group, spawn_server_with_group};
use crate::users::fixtures::{list_handles, list_inbox_texts, set_user_status};

#[tokio::test]
async fn joining_a_public_group_twice_counts_and_notifies_once() {
    let TestGroup { server: _server, id, owner, member, .. } = spawn_server_with_group("public").await;

    let group = join_group(&member, &id).await;

    assert_eq!(json!([group["membership"], group["memberCount"]]), json!(["member", 2]));
    assert_eq!(list_inbox_texts(&owner).await, ["joined Camera Crew."]);
}

#[tokio::test]
async fn joining_a_private_group_asks_the_owner() {
    let TestGroup { server: _server, id, path, owner, outsider, .. } =
        spawn_server_with_group("private").await;

    let group = join_group(&outsider, &id).await;

    assert_eq!(group["membership"], "requested");
    assert_eq!(list_handles(&owner, &format!("{path}/join-requests")).await, ["outsider"]);
    assert_eq!(list_inbox_texts(&owner).await, ["asked to join Camera Crew."]);
}

#[tokio::test]
async fn approval_makes_a_member_and_notifies_them() {
    let TestGroup { server: _server, id, member, .. } = spawn_server_with_group("private").await;

    assert_eq!(get_group(&member, &id).await["membership"], "member");
    assert_eq!(list_inbox_texts(&member).await, ["approved your request to join Camera Crew."]);
}

#[tokio::test]
async fn declined_user_is_not_a_member() {
    let TestGroup { server: _server, id, path, owner, outsider, .. } =
        spawn_server_with_group("private").await;
    join_group(&outsider, &id).await;

    owner.post(&format!("{path}/join-requests/{}/decline", outsider.id), json!({})).await.expect_success();

    assert_eq!(get_group(&outsider, &id).await["membership"], "none");
}

#[tokio::test]
async fn cancelled_request_cannot_be_approved() {
    let TestGroup { server: _server, id, path, owner, outsider, .. } =
        spawn_server_with_group("private").await;
    join_group(&outsider, &id).await;
    outsider.delete(&format!("{path}/membership")).await.expect_success();

    let response = owner.post(&format!("{path}/join-requests/{}/approve", outsider.id), json!({})).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn owner_cannot_leave() {
    let TestGroup { server: _server, path, owner, .. } = spawn_server_with_group("public").await;

    owner.delete(&format!("{path}/membership")).await.assert_error(409, "group_owner_cannot_leave");
}

#[tokio::test]
async fn former_owner_can_leave_after_a_transfer() {
    let TestGroup { server: _server, id, path, owner, member, .. } = spawn_server_with_group("public").await;
    owner.put(&format!("{path}/owner"), json!({ "userId": member.id })).await.expect_success();

    owner.delete(&format!("{path}/membership")).await.expect_success();

    let group = get_group(&member, &id).await;
    assert_eq!(json!([group["membership"], group["memberCount"]]), json!(["owner", 1]));
    assert_eq!(list_inbox_texts(&member).await, ["made you the owner of Camera Crew."]);
}

#[tokio::test]
async fn transfer_to_a_non_member_changes_nothing() {
    let TestGroup { server: _server, id, path, owner, outsider, .. } =
        spawn_server_with_group("public").await;

    owner
        .put(&format!("{path}/owner"), json!({ "userId": outsider.id }))
        .await
        .assert_error(404, "not_found");

    assert_eq!(get_group(&owner, &id).await["membership"], "owner");
}

#[tokio::test]
async fn owner_removes_a_member() {
    let TestGroup { server: _server, path, owner, member, .. } = spawn_server_with_group("public").await;

    owner.delete(&format!("{path}/members/{}", member.id)).await.expect_success();

    assert_eq!(list_handles(&owner, &format!("{path}/members")).await, ["owner"]);
}

#[tokio::test]
async fn suspended_member_leaves_the_count() {
    let TestGroup { server, id, owner, member, .. } = spawn_server_with_group("public").await;

    set_user_status(&server, &member, "suspended").await;

    assert_eq!(get_group(&owner, &id).await["memberCount"], 1);
}
