use serde_json::{Value, json};
use setfolk::stories::personal_data::{erase_user_data, export_user_data};

use super::{list_stories, publish_story, spawn_author_and_viewer, view_story};
use crate::support::{ApiResponse, TestUser, get_id, pluck};

async fn list_viewers(user: &TestUser, story: &Value) -> ApiResponse {
    user.get(&format!("/stories/{}/viewers", get_id(story))).await
}

#[tokio::test]
async fn author_sees_each_other_viewer_once() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    let story = publish_story(&server, &author, "").await;

    for user in [&viewer, &viewer, &author] {
        view_story(user, &story).await.expect_success();
    }

    assert_eq!(pluck(&list_viewers(&author, &story).await.expect_success(), "/handle"), ["ben"]);
    assert_eq!(pluck(&list_stories(&author, &author).await, "/viewCount"), [1]);
}

#[tokio::test]
async fn viewers_and_their_count_are_hidden_from_others() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    let story = publish_story(&server, &author, "").await;

    view_story(&viewer, &story).await.expect_success();

    list_viewers(&viewer, &story).await.assert_error(404, "not_found");
    assert_eq!(pluck(&list_stories(&viewer, &author).await, "/viewCount"), [Value::Null]);
}

#[tokio::test]
async fn blocked_viewer_leaves_the_list_and_the_count() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    let story = publish_story(&server, &author, "").await;
    view_story(&viewer, &story).await.expect_success();

    author.block_user(&viewer).await;

    assert_eq!(list_viewers(&author, &story).await.expect_success()["items"], json!([]));
    assert_eq!(pluck(&list_stories(&author, &author).await, "/viewCount"), [0]);
}

#[tokio::test]
async fn post_of_another_kind_cannot_be_viewed_as_a_story() {
    let (_server, author, viewer) = spawn_author_and_viewer().await;
    let post = author.post("/posts", json!({ "kind": "post", "caption": "Wrap" })).await.expect_success();

    view_story(&viewer, &post).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn export_holds_the_stories_that_a_user_viewed() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    let story = publish_story(&server, &author, "").await;
    view_story(&viewer, &story).await.expect_success();

    let data = export_user_data(&mut server.pool.acquire().await.unwrap(), viewer.id).await.unwrap();

    assert_eq!(data["storyViews"][0]["storyId"], story["id"]);
}

#[tokio::test]
async fn erasure_deletes_the_views_of_a_user() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    let story = publish_story(&server, &author, "").await;
    view_story(&viewer, &story).await.expect_success();

    let now = server.state.clock.now();
    erase_user_data(&mut server.pool.acquire().await.unwrap(), viewer.id, now).await.unwrap();

    assert_eq!(list_viewers(&author, &story).await.expect_success()["items"], json!([]));
}
