use serde_json::json;

use super::{case::Case, fixture::Fixture};
use crate::{
    groups::fixtures::{TestGroup, create_group_photo_post, join_group, spawn_server_with_group},
    users::fixtures::create_test_users,
};

pub fn list_cases() -> Vec<Case> {
    let group =
        json!({ "name": "Grips", "description": "", "visibility": "private", "coverKey": "{upload}" });
    vec![
        // A private group shows its name and description to all but those whom its owner has blocked.
        Case::new("outsider", "GET /groups/{group}").refuse_user("blocked", 404),
        Case::new("member", "GET /groups/{group}/posts").omit_for_user("outsider", "post"),
        Case::new("member", "GET /groups/{group}/members").refuse_user("outsider", 403),
        Case::new("owner", "GET /groups/{group}/join-requests").refuse_user("member", 403),
        Case::new("member", "POST /posts")
            .with_body(json!({ "kind": "post", "groupId": "{group}", "mediaKeys": ["{upload}"] }))
            .refuse_user("outsider", 403)
            .refuse_foreign_upload(),
        Case::new("owner", "POST /groups").with_body(group.clone()).refuse_foreign_upload(),
        Case::new("owner", "PUT /groups/{group}")
            .with_body(group)
            .refuse_user("member", 403)
            .refuse_foreign_upload(),
        Case::new("outsider", "PUT /groups/{group}/membership").refuse_user("blocked", 404),
        Case::new("owner", "POST /groups/{group}/join-requests/{outsider}/decline")
            .refuse_user("member", 403),
        Case::new("owner", "POST /groups/{group}/join-requests/{requester}/approve")
            .refuse_user("member", 403)
            .refuse_user("requester", 403)
            .refuse_id("requester", "outsider", 404),
        Case::new("owner", "DELETE /groups/{group}/members/{requester}").refuse_user("member", 403),
        Case::new("owner", "PUT /groups/{group}/owner")
            .with_body(json!({ "userId": "{member}" }))
            .refuse_user("member", 403)
            .refuse_id("member", "outsider", 404),
        // From here on, "member" owns the group.
        Case::new("owner", "DELETE /groups/{group}/membership").ignore_user("outsider"),
        Case::new("member", "DELETE /groups/{group}").refuse_user("owner", 403),
    ]
}

#[actix_web::test]
async fn private_group_is_kept_from_other_users() {
    let TestGroup { server, id, owner, member, outsider, .. } = spawn_server_with_group("private").await;
    let [requester, blocked] = create_test_users(&server, ["requester", "blocked"]).await;
    let mut fixture = Fixture::create(&server, &[&owner, &member, &outsider, &requester, &blocked]).await;
    join_group(&requester, &id).await;
    owner.block_user(&blocked).await;
    fixture.add_value("group", &id);
    fixture.add_entity("post", &create_group_photo_post(&owner, &id).await);

    fixture.assert_cases_hold(list_cases()).await;
}
