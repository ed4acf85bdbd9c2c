use serde_json::{Value, json};
use setfolk::notifications::{
    NotificationKind::{CastingMatch, Comment, Follow, Order},
    notify_users,
};
use uuid::Uuid;

use super::fixtures::{build_notification, notify_user};
use crate::{
    chat::fixtures::spawn_server_with_pair,
    support::{TestServer, TestUser, get_id, pluck},
};

async fn get_unread_count(user: &TestUser) -> Value {
    user.get("/notifications/unread-count").await.expect_success()["count"].take()
}

/// Returns "ana", whose post "ben" and then "cleo" liked, and "cleo".
async fn spawn_server_with_two_likes() -> (TestServer, TestUser, TestUser) {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let cleo = server.create_test_user("cleo").await;
    let post_id = ana.create_text_post("Hello").await;
    for actor in [&ben, &cleo] {
        actor.like_post(&post_id).await;
    }
    (server, ana, cleo)
}

#[actix_web::test]
async fn likes_of_one_post_are_one_item() {
    let (_server, ana, _) = spawn_server_with_two_likes().await;

    let page = ana.get("/notifications").await.expect_success();

    assert_eq!(pluck(&page, "/actor/handle"), ["cleo"]);
    assert_eq!(pluck(&page, "/otherActorCount"), [1]);
    assert_eq!(get_unread_count(&ana).await, 1);
}

#[actix_web::test]
async fn blocked_user_leaves_a_group_of_likes() {
    let (_server, ana, cleo) = spawn_server_with_two_likes().await;

    ana.put(&format!("/users/{}/block", cleo.id), json!({})).await.expect_success();

    let page = ana.get("/notifications").await.expect_success();
    assert_eq!(pluck(&page, "/actor/handle"), ["ben"]);
    assert_eq!(pluck(&page, "/otherActorCount"), [0]);
}

#[actix_web::test]
async fn own_like_is_not_counted_among_the_other_actors() {
    let (_server, ana, _) = spawn_server_with_two_likes().await;
    let like = &ana.get("/notifications").await.body["items"][0];

    ana.like_post(like["subjectId"].as_str().unwrap()).await;

    assert_eq!(pluck(&ana.get("/notifications").await.body, "/otherActorCount"), [1]);
}

#[actix_web::test]
async fn suspended_user_leaves_a_group_of_likes() {
    let (server, ana, cleo) = spawn_server_with_two_likes().await;
    let statement = sqlx::query("UPDATE users SET status = 'suspended' WHERE id = $1");

    statement.bind(cleo.id).execute(&server.pool).await.unwrap();

    let page = ana.get("/notifications").await.expect_success();
    assert_eq!(pluck(&page, "/actor/handle"), ["ben"]);
    assert_eq!(pluck(&page, "/otherActorCount"), [0]);
}

#[actix_web::test]
async fn pages_order_groups_of_likes_and_other_items_by_their_latest_event() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    let cleo = server.create_test_user("cleo").await;
    let post_ids = [ana.create_text_post("First").await, ana.create_text_post("Second").await];
    ben.like_post(&post_ids[0]).await;
    ben.like_post(&post_ids[1]).await;
    notify_user(&server, &ana, build_notification(Follow, Some(&ben), "followed you.")).await;
    cleo.like_post(&post_ids[0]).await;

    let first_page = ana.get("/notifications?limit=2").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = ana.get(&format!("/notifications?limit=2&cursor={cursor}")).await.expect_success();

    assert_eq!(pluck(&first_page, "/kind"), ["like", "follow"]);
    assert_eq!(pluck(&second_page, "/subjectId"), [post_ids[1].as_str()]);
}

#[actix_web::test]
async fn block_hides_social_notifications_and_keeps_order_ones() {
    let (server, ana, ben) = spawn_server_with_pair().await;
    notify_user(&server, &ana, build_notification(Comment, Some(&ben), "commented: Hi")).await;
    notify_user(&server, &ana, build_notification(Order, Some(&ben), "paid.")).await;

    ana.put(&format!("/users/{}/block", ben.id), json!({})).await.expect_success();

    assert_eq!(pluck(&ana.get("/notifications").await.body, "/kind"), ["order"]);
    assert_eq!(get_unread_count(&ana).await, 1);
}

#[actix_web::test]
async fn marking_one_item_read_leaves_the_others_unread() {
    let (server, ana, cleo) = spawn_server_with_two_likes().await;
    notify_user(&server, &ana, build_notification(Follow, Some(&cleo), "followed you.")).await;
    let like = &ana.get("/notifications").await.body["items"][1];

    ana.post(&format!("/notifications/{}/read", get_id(like)), json!({})).await.expect_success();

    assert_eq!(pluck(&ana.get("/notifications").await.body, "/isRead"), [false, true]);
}

#[actix_web::test]
async fn marking_all_read_clears_the_count() {
    let (_server, ana, _) = spawn_server_with_two_likes().await;

    ana.post("/notifications/read", json!({})).await.expect_success();

    assert_eq!(get_unread_count(&ana).await, 0);
}

#[actix_web::test]
async fn another_users_notification_cannot_be_marked_read() {
    let (_server, ana, cleo) = spawn_server_with_two_likes().await;
    let like = &ana.get("/notifications").await.body["items"][0];

    let response = cleo.post(&format!("/notifications/{}/read", get_id(like)), json!({})).await;

    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn suspended_user_reads_the_inbox() {
    let (server, ana, _) = spawn_server_with_two_likes().await;
    let statement = sqlx::query("UPDATE users SET status = 'suspended' WHERE id = $1");

    statement.bind(ana.id).execute(&server.pool).await.unwrap();

    assert_eq!(pluck(&ana.get("/notifications").await.body, "/kind"), ["like"]);
}

#[actix_web::test]
async fn one_of_thousands_of_recipients_is_told_on_another_replica() {
    let (server, ana, _) = spawn_server_with_pair().await;
    let replica = server.spawn_replica().await;
    let mut socket = replica.connect_socket(&ana).await;
    let statement = "INSERT INTO users (id, handle, display_name, role, account_type, city, created_at)
                     SELECT gen_random_uuid(), 'user' || index, 'User', 'Artist', 'person', 'Pune', now()
                     FROM generate_series(1, 3000) index RETURNING id";
    let mut recipient_ids: Vec<Uuid> = sqlx::query_scalar(statement).fetch_all(&server.pool).await.unwrap();
    recipient_ids.push(ana.id);
    let mut connection = server.pool.acquire().await.unwrap();

    let notification = build_notification(CastingMatch, None, "A new audition fits you.");
    notify_users(&mut connection, &recipient_ids, notification, server.state.clock.now()).await.unwrap();

    socket.receive_event("notification:changed").await;
    assert_eq!(get_unread_count(&ana).await, 1);
}
