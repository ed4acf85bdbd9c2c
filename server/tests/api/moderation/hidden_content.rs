//! Each kind of content carries a marker word. The tests call every GET operation and look for the markers.

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;

use super::{
    fixtures::{TestCommunity, spawn_test_community},
    operations::{Operation, list_operations},
};
use crate::{
    chat::fixtures::build_message,
    groups::fixtures::{create_group, join_group},
    support::{LOS_ANGELES, TestUser, get_id},
    users::fixtures::put_profile,
};

const NO_MARKERS: [&str; 0] = [];

struct MarkedSubject {
    subject_type: &'static str,
    id: String,
    marker: &'static str,
}

struct MarkedContent {
    subjects: Vec<MarkedSubject>,
    /// The values to try for each path parameter.
    path_values: Vec<String>,
}

/// Creates content by `author` that `viewer` follows, joins, shares and is notified of.
async fn create_marked_content(community: &TestCommunity) -> MarkedContent {
    let TestCommunity { server, author, viewer, moderator } = community;
    put_profile(author, json!({ "handle": "author", "displayName": "Markedname", "bio": "markedbio" }))
        .await
        .expect_success();
    viewer.follow_user(author).await;
    author.follow_user(viewer).await;
    let viewer_post_id = viewer.create_text_post("On set today").await;
    author.like_post(&viewer_post_id).await;
    let post_id = author.create_text_post("markedpost @viewer #marked").await;
    let story =
        json!({ "kind": "story", "caption": "markedstory", "mediaKeys": [author.upload_test_image().await] });
    let story = author.create_post(story).await;
    let comment_id = author.create_comment(&viewer_post_id, "markedcomment").await;
    let message = server.send_test_message(author, viewer, "markedmessage").await;
    let group_id = create_group(author, "markedgroup", "public").await;
    let listing = author.post_listing(json!({ "title": "markedlisting" })).await.expect_success();
    moderator.decide_item(&listing, true, "").await.expect_success();
    let location = author.post_location(json!({ "title": "markedlocation" })).await.expect_success();
    moderator.decide_item(&location, true, "").await.expect_success();
    let call_id = publish_casting_call(community, "markedcall").await;
    let project = author.create_project(json!({ "title": "markedproject" })).await;
    share_in_chat(community, "location", get_id(&location)).await;
    share_in_chat(community, "casting_call", &call_id).await;
    share_in_chat(community, "post", &post_id).await;
    share_in_chat(community, "listing", get_id(&listing)).await;

    let subjects = [
        ("user", author.id.to_string(), "markedbio"),
        ("post", post_id, "markedpost"),
        ("post", get_id(&story).to_owned(), "markedstory"),
        ("comment", comment_id, "markedcomment"),
        ("message", get_id(&message).to_owned(), "markedmessage"),
        ("group", group_id, "markedgroup"),
        ("listing", get_id(&listing).to_owned(), "markedlisting"),
        ("location", get_id(&location).to_owned(), "markedlocation"),
        ("casting_call", call_id, "markedcall"),
        ("project", get_id(&project).to_owned(), "markedproject"),
    ];
    let subjects = subjects.map(|(subject_type, id, marker)| MarkedSubject { subject_type, id, marker });
    let mut path_values =
        vec![viewer.id.to_string(), moderator.id.to_string(), viewer_post_id, "author".to_owned()];
    path_values.extend(subjects.iter().map(|subject| subject.id.clone()));
    MarkedContent { subjects: subjects.into(), path_values }
}

async fn publish_casting_call(community: &TestCommunity, title: &str) -> String {
    community.moderator.verify_user(&community.author).await;
    let deadline = (community.server.state.clock.now() + TimeDelta::days(7)).date_naive();
    let request = json!({
        "title": title,
        "roleNeeded": "Lead",
        "productionType": "series",
        "cityId": LOS_ANGELES,
        "deadline": deadline,
    });
    get_id(&community.author.post("/casting-calls", request).await.expect_success()).to_owned()
}

async fn share_in_chat(community: &TestCommunity, subject_type: &str, subject_id: &str) {
    let mut message = build_message(&community.moderator, "");
    message["sharedSubject"] = json!({ "subjectType": subject_type, "subjectId": subject_id });
    let acknowledgement =
        community.server.connect_socket(&community.viewer).await.send_message(message).await;
    assert_eq!(acknowledgement["status"], "sent", "{acknowledgement}");
}

fn build_urls(operation: &Operation, path_values: &[String]) -> Vec<String> {
    let mut urls: Vec<String> = path_values.iter().map(|value| operation.build_path(value)).collect();
    urls.dedup();
    for name in ["query", "tag"].into_iter().filter(|name| operation.has_parameter(name)) {
        urls.push(format!("{}?{name}=marked", urls[0]));
    }
    urls
}

impl MarkedContent {
    fn list_markers(&self) -> Vec<&'static str> {
        self.subjects.iter().map(|subject| subject.marker).collect()
    }

    /// Returns those of `markers` that are in any GET response to `user`.
    async fn find_markers(&self, user: &TestUser, markers: &[&'static str]) -> Vec<&'static str> {
        let mut bodies = String::new();
        for operation in list_operations().iter().filter(|operation| operation.method == Method::GET) {
            for url in build_urls(operation, &self.path_values) {
                let response = user.get(&url).await;
                assert!(response.status < 500, "{url} returned {}", response.status);
                bodies.push_str(&response.body.to_string());
            }
        }
        markers.iter().copied().filter(|marker| bodies.contains(marker)).collect()
    }
}

#[actix_web::test]
async fn removed_content_is_absent_from_every_response() {
    let community = spawn_test_community().await;
    let content = create_marked_content(&community).await;
    let group = content.subjects.iter().find(|subject| subject.subject_type == "group").unwrap();
    join_group(&community.viewer, &group.id).await;
    let markers = content.list_markers();
    assert_eq!(content.find_markers(&community.viewer, &markers).await, markers);

    for subject in &content.subjects {
        let case = community.open_report_case(subject.subject_type, &subject.id).await;
        community.moderator.decide_report_case(&case, "remove", "Spam.").await.expect_success();
    }

    assert_eq!(content.find_markers(&community.viewer, &markers).await, NO_MARKERS);
    assert_eq!(content.find_markers(&community.moderator, &markers).await, NO_MARKERS);
}

#[actix_web::test]
async fn suspended_user_and_their_content_are_absent_from_every_response() {
    let community = spawn_test_community().await;
    let content = create_marked_content(&community).await;
    let markers = [content.list_markers(), vec!["Markedname"]].concat();
    assert_eq!(content.find_markers(&community.viewer, &markers).await, markers);

    community.moderator.post_user_action(&community.author, "suspend", "Spam.").await.expect_success();

    assert_eq!(content.find_markers(&community.viewer, &markers).await, NO_MARKERS);
}

#[actix_web::test]
async fn restored_user_gets_all_their_content_back() {
    let community = spawn_test_community().await;
    let content = create_marked_content(&community).await;
    let markers = content.list_markers();
    community.moderator.post_user_action(&community.author, "suspend", "Spam.").await.expect_success();

    community.moderator.post_user_action(&community.author, "restore", "Our mistake.").await.expect_success();

    assert_eq!(content.find_markers(&community.viewer, &markers).await, markers);
}
