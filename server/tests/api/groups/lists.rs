use super::fixtures::{TestGroup, create_group, spawn_server_with_group};
use crate::users::fixtures::pluck_all_pages;

#[tokio::test]
async fn scope_separates_joined_groups_from_the_others() {
    let TestGroup { server: _server, member, outsider, .. } = spawn_server_with_group("public").await;
    create_group(&outsider, "Editors", "private").await;

    assert_eq!(pluck_all_pages(&member, "/groups?scope=joined", "/name").await, ["Camera Crew"]);
    assert_eq!(pluck_all_pages(&member, "/groups?scope=discover", "/name").await, ["Editors"]);
}

#[tokio::test]
async fn groups_are_paged_largest_first() {
    let TestGroup { server: _server, outsider, .. } = spawn_server_with_group("public").await;
    create_group(&outsider, "Editors", "public").await;

    assert_eq!(pluck_all_pages(&outsider, "/groups?limit=1", "/name").await, ["Camera Crew", "Editors"]);
}

#[tokio::test]
async fn search_ranks_a_name_before_a_description() {
    let TestGroup { server: _server, outsider, .. } = spawn_server_with_group("public").await;
    create_group(&outsider, "Lighting Nerds", "public").await;

    assert_eq!(
        pluck_all_pages(&outsider, "/groups?query=lighting", "/name").await,
        ["Lighting Nerds", "Camera Crew"]
    );
}

#[tokio::test]
async fn search_tolerates_a_typo() {
    let TestGroup { server: _server, outsider, .. } = spawn_server_with_group("private").await;
    create_group(&outsider, "Editors", "public").await;

    assert_eq!(pluck_all_pages(&outsider, "/groups?query=camrea crew", "/name").await, ["Camera Crew"]);
}
