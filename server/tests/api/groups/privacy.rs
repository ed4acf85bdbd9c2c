use serde_json::json;

use super::fixtures::{
    TestGroup, build_group_request, create_group_photo_post, get_group, join_group, spawn_server_with_group,
};
use crate::support::{get_id, pluck};

#[tokio::test]
async fn private_group_shows_a_requester_its_name_but_no_members() {
    let TestGroup { server: _server, id, path, outsider, .. } = spawn_server_with_group("private").await;

    let group = join_group(&outsider, &id).await;

    assert_eq!(json!([group["name"], group["newestMembers"]]), json!(["Camera Crew", []]));
    outsider.get(&format!("{path}/members")).await.assert_error(403, "group_membership_required");
}

#[tokio::test]
async fn only_the_owner_sees_the_request_count() {
    let TestGroup { server: _server, id, owner, member, outsider, .. } =
        spawn_server_with_group("private").await;
    join_group(&outsider, &id).await;

    let groups = [get_group(&owner, &id).await, get_group(&member, &id).await];

    assert_eq!(groups.map(|group| group["joinRequestCount"].clone()), [1, 0]);
}

#[tokio::test]
async fn private_group_cannot_become_public() {
    let TestGroup { server: _server, path, owner, .. } = spawn_server_with_group("private").await;

    let response = owner.put(&path, build_group_request("Camera Crew", "public")).await;

    response.assert_error(409, "group_cannot_become_public");
}

#[tokio::test]
async fn former_member_receives_nothing_of_a_private_post() {
    let TestGroup { server: _server, id, path, owner, member, .. } = spawn_server_with_group("private").await;
    let post = create_group_photo_post(&owner, &id).await;
    let post_path = format!("/posts/{}", get_id(&post));
    owner.post(&format!("{post_path}/comments"), json!({ "text": "Budget comment" })).await.expect_success();
    let read_paths = [
        format!("{post_path}/comments"),
        post_path,
        format!("{path}/posts"),
        format!("/users/{}/posts", owner.id),
        "/feed".to_owned(),
        "/tagged-posts?tag=plan".to_owned(),
    ];
    for read_path in &read_paths {
        assert!(member.get(read_path).await.body.to_string().contains("Budget"), "{read_path} as a member");
    }

    member.delete(&format!("{path}/membership")).await.expect_success();

    for read_path in &read_paths {
        let body = member.get(read_path).await.body.to_string();
        assert!(!body.contains("Budget") && !body.contains("/media/"), "{read_path} returned {body}");
    }
}

#[tokio::test]
async fn former_member_loses_the_notifications_about_a_private_post() {
    let TestGroup { server: _server, id, path, owner, member, .. } = spawn_server_with_group("private").await;
    let post = create_group_photo_post(&member, &id).await;
    owner.create_comment(get_id(&post), "Budget comment").await;
    assert_eq!(pluck(&member.get("/notifications").await.body, "/kind"), ["comment", "group"]);

    member.delete(&format!("{path}/membership")).await.expect_success();

    assert_eq!(pluck(&member.get("/notifications").await.body, "/kind"), ["group"]);
    assert_eq!(member.get("/notifications/unread-count").await.body["count"], 1);
}
