use serde_json::{Value, json};

use crate::{
    listings::fixtures::TestMarket,
    orders::fixtures::spawn_order,
    support::{TestUser, get_id, pluck},
};

async fn create_completed_sale(market: &TestMarket) -> Value {
    market.buyer.perform_order_action(&market.create_paid_sale().await, "confirm_receipt").await
}

async fn list_user_reviews(market: &TestMarket, user: &TestUser) -> Value {
    market.moderator.get(&format!("/users/{}/reviews", user.id)).await.expect_success()
}

#[actix_web::test]
async fn second_review_is_refused() {
    let (market, order) = spawn_order(create_completed_sale).await;
    let reviewed_order = market.buyer.post_review(&order, 5).await.expect_success();

    market.buyer.post_review(&order, 1).await.assert_error(409, "already_reviewed");
    assert_eq!((&order["actions"], &reviewed_order["actions"]), (&json!(["review"]), &json!([])));
}

#[actix_web::test]
async fn only_a_party_reviews_and_only_a_completed_order() {
    let (market, order) = spawn_order(TestMarket::create_paid_sale).await;

    market.buyer.post_review(&order, 5).await.assert_error(409, "order_action_unavailable");
    market.moderator.post_review(&order, 5).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn stars_must_be_1_to_5() {
    let (market, order) = spawn_order(create_completed_sale).await;

    for stars in [0, 6] {
        market.buyer.post_review(&order, stars).await.assert_error(422, "invalid_request");
    }
}

#[actix_web::test]
async fn buyer_rates_the_item_and_the_seller_and_seller_rates_the_buyer() {
    let (market, order) = spawn_order(create_completed_sale).await;

    market.buyer.post_review(&order, 4).await.expect_success();
    market.seller.post_review(&order, 2).await.expect_success();

    let listing = market.get_ordered_listing(&order).await;
    let item_reviews = market.buyer.get(&format!("/catalog-items/{}/reviews", get_id(&listing))).await.body;
    assert_eq!([&listing["ratingAvg"], &listing["ownerRatingAvg"]], [4.0, 4.0]);
    assert_eq!(pluck(&item_reviews, "/author/handle"), ["buyer"]);
    assert_eq!(list_user_reviews(&market, &market.buyer).await["ratingAvg"], 2.0);
}

#[actix_web::test]
async fn user_rating_averages_all_reviews() {
    let (market, order) = spawn_order(create_completed_sale).await;
    market.buyer.post_review(&order, 5).await.expect_success();
    market.buyer.post_review(&create_completed_sale(&market).await, 4).await.expect_success();

    let reviews = list_user_reviews(&market, &market.seller).await;

    assert_eq!(pluck(&reviews, "/stars"), [4, 5]);
    assert_eq!((&reviews["ratingAvg"], &reviews["ratingCount"]), (&json!(4.5), &json!(2)));
}

#[actix_web::test]
async fn blocked_authors_review_keeps_only_its_stars() {
    let (market, order) = spawn_order(create_completed_sale).await;
    market.buyer.post_review(&order, 3).await.expect_success();

    market.moderator.put(&format!("/users/{}/block", market.buyer.id), json!({})).await.expect_success();

    let review = &list_user_reviews(&market, &market.seller).await["items"][0];
    assert_eq!(json!([review["author"], review["text"], review["stars"]]), json!([null, "", 3]));
}
