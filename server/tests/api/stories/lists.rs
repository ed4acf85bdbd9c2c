use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{list_stories, publish_story, spawn_author_and_viewer, view_story};
use crate::{
    relationships::fixtures::connect_users,
    support::{TestUser, get_id, pluck},
};

async fn list_strip(viewer: &TestUser) -> Value {
    viewer.get("/story-authors").await.expect_success()
}

#[tokio::test]
async fn strip_holds_followed_users_and_connections_only() {
    let (server, followed, viewer) = spawn_author_and_viewer().await;
    let connection = server.create_test_user("cara").await;
    let stranger = server.create_test_user("dev").await;
    viewer.follow_user(&followed).await;
    connect_users(&viewer, &connection).await;

    for author in [&followed, &connection, &stranger] {
        publish_story(&server, author, "").await;
    }

    assert_eq!(pluck(&list_strip(&viewer).await, "/handle"), ["cara", "asha"]);
}

#[tokio::test]
async fn strip_pages_through_own_then_unseen_then_seen_authors() {
    let (server, unseen_author, viewer) = spawn_author_and_viewer().await;
    let seen_author = server.create_test_user("cara").await;
    viewer.follow_user(&unseen_author).await;
    viewer.follow_user(&seen_author).await;
    publish_story(&server, &viewer, "").await;
    publish_story(&server, &unseen_author, "").await;
    view_story(&viewer, &publish_story(&server, &seen_author, "").await).await.expect_success();

    let first_page = viewer.get("/story-authors?limit=2").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = viewer.get(&format!("/story-authors?cursor={cursor}")).await.expect_success();

    assert_eq!(pluck(&first_page, "/handle"), ["ben", "asha"]);
    assert_eq!(pluck(&second_page, "/handle"), ["cara"]);
}

#[tokio::test]
async fn author_is_unseen_until_every_story_is_seen() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    viewer.follow_user(&author).await;
    let first_story = publish_story(&server, &author, "").await;
    let second_story = publish_story(&server, &author, "").await;

    view_story(&viewer, &first_story).await.expect_success();
    assert_eq!(pluck(&list_strip(&viewer).await, "/hasUnseenStory"), [true]);

    view_story(&viewer, &second_story).await.expect_success();
    assert_eq!(pluck(&list_strip(&viewer).await, "/hasUnseenStory"), [false]);
}

#[tokio::test]
async fn stories_are_listed_oldest_first_with_their_seen_state() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    view_story(&viewer, &publish_story(&server, &author, "Morning").await).await.expect_success();
    publish_story(&server, &author, "Evening").await;

    let stories = list_stories(&viewer, &author).await;

    assert_eq!(pluck(&stories, "/caption"), ["Morning", "Evening"]);
    assert_eq!(pluck(&stories, "/isSeen"), [true, false]);
}

#[tokio::test]
async fn expired_story_is_hidden_before_the_timer_runs() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    viewer.follow_user(&author).await;
    let story = publish_story(&server, &author, "").await;

    server.clock.advance(TimeDelta::hours(24));

    assert_eq!(list_strip(&viewer).await["items"], json!([]));
    assert_eq!(list_stories(&viewer, &author).await["items"], json!([]));
    viewer.get(&format!("/posts/{}", get_id(&story))).await.assert_error(404, "not_found");
    assert_eq!(server.get_media_status(&story["media"][0]["url"]).await, 404);
}

#[tokio::test]
async fn timer_deletes_the_files_of_an_expired_story() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    view_story(&viewer, &publish_story(&server, &author, "").await).await.expect_success();

    server.advance_clock(TimeDelta::hours(25)).await;

    assert_eq!(server.list_media_files(), Vec::<String>::new());
}

#[tokio::test]
async fn blocked_user_sees_no_stories() {
    let (server, author, viewer) = spawn_author_and_viewer().await;
    viewer.follow_user(&author).await;
    publish_story(&server, &author, "").await;

    author.block_user(&viewer).await;

    assert_eq!(list_strip(&viewer).await["items"], json!([]));
    assert_eq!(list_stories(&viewer, &author).await["items"], json!([]));
}
