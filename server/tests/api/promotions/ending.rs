use chrono::TimeDelta;
use serde_json::{Value, json};
use setfolk::posts::remove_post;

use super::fixtures::{TestPromoter, spawn_test_promoter};
use crate::users::fixtures::set_user_status;

/// The budget is 300, and one impression is spent.
async fn spawn_viewed_promotion() -> (TestPromoter, Value) {
    let promoter = spawn_test_promoter().await;
    let promotion = promoter.create_promotion(json!({})).await;
    promoter.server.create_feed_reader("viewer").await.view_placements().await;
    (promoter, promotion)
}

#[actix_web::test]
async fn concurrent_stops_refund_the_unspent_budget_once() {
    let (TestPromoter { server, author, .. }, promotion) = spawn_viewed_promotion().await;

    let (first, second) = tokio::join!(author.stop_promotion(&promotion), author.stop_promotion(&promotion));

    assert_eq!([&first.body["endReason"], &second.body["endReason"]], ["stopped", "stopped"]);
    assert_eq!(
        server.describe_ledger_transfers(&promotion).await,
        [
            "promotion: wallet -300, promotion_budgets 300",
            "refund: promotion_budgets -300, wallet 299, platform 1"
        ]
    );
}

#[actix_web::test]
async fn last_day_ends_with_a_refund_and_a_notification() {
    let (TestPromoter { server, author, .. }, _) = spawn_viewed_promotion().await;

    server.advance_clock(TimeDelta::days(3)).await;

    assert_eq!(author.get_balance().await, 999);
    assert_eq!(
        server.list_notification_texts(&author).await.last().unwrap(),
        "Your promotion has finished. The unspent budget is back in your wallet."
    );
}

#[actix_web::test]
async fn promotion_ends_on_time_when_the_timer_is_late() {
    let promoter = spawn_test_promoter().await;
    let promotion = promoter.create_promotion(json!({})).await;
    let viewer = promoter.server.create_feed_reader("viewer").await;

    promoter.server.clock.advance(TimeDelta::days(3));

    assert_eq!(viewer.list_placements().await.len(), 0);
    assert_eq!(promoter.author.get_promotion(&promotion).await["status"], "refunded");
}

#[actix_web::test]
async fn deleted_post_ends_its_promotion() {
    let (TestPromoter { server, author, post_id }, promotion) = spawn_viewed_promotion().await;

    author.delete(&format!("/posts/{post_id}")).await.expect_success();
    server.advance_clock(TimeDelta::minutes(1)).await;

    assert_eq!(author.get_balance().await, 999);
    let promotion = author.get_promotion(&promotion).await;
    assert_eq!([&promotion["endReason"], &promotion["post"]], [&json!("post_unavailable"), &Value::Null]);
}

#[actix_web::test]
async fn removed_post_ends_its_promotion() {
    let (TestPromoter { server, author, post_id }, _) = spawn_viewed_promotion().await;
    let mut connection = server.pool.acquire().await.unwrap();

    remove_post(&mut connection, post_id.parse().unwrap(), server.state.clock.now()).await.unwrap();
    server.advance_clock(TimeDelta::minutes(1)).await;

    assert_eq!(author.get_balance().await, 999);
}

async fn get_balance_after_status_change(status: &str) -> i64 {
    let (TestPromoter { server, author, .. }, _) = spawn_viewed_promotion().await;
    set_user_status(&server, &author, status).await;
    server.advance_clock(TimeDelta::minutes(1)).await;
    author.get_balance().await
}

#[actix_web::test]
async fn suspended_author_is_refunded() {
    assert_eq!(get_balance_after_status_change("suspended").await, 999);
}

#[actix_web::test]
async fn deleting_author_is_refunded() {
    assert_eq!(get_balance_after_status_change("deleting").await, 999);
}
