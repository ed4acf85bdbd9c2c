use serde_json::{Value, json};
use setfolk::{
    catalog::add_user_rating,
    listings::{erase_user_data, export_user_data, remove_listing},
};

use super::fixtures::{TestMarket, parse_id, spawn_test_market};
use crate::support::pluck;

async fn assert_hidden_from_buyer(market: &TestMarket, listing: &Value) {
    market.buyer.get_listing(listing).await.assert_error(404, "not_found");
    market.buyer.get_dated_quote(listing, "2027-06-10", "2027-06-10").await.assert_error(404, "not_found");
    assert_eq!(market.buyer.get("/listings").await.body["items"], json!([]));
}

#[actix_web::test]
async fn pending_listing_is_visible_only_to_its_seller_and_moderators() {
    let market = spawn_test_market().await;

    let listing = market.create_pending_listing(json!({})).await;

    assert_hidden_from_buyer(&market, &listing).await;
    assert_eq!(market.moderator.get_listing(&listing).await.status, 200);
}

#[actix_web::test]
async fn archived_listing_is_hidden() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    market.seller.post_item_action(&listing, "archive").await.expect_success();

    assert_hidden_from_buyer(&market, &listing).await;
}

#[actix_web::test]
async fn block_hides_the_sellers_listings() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;

    let statement =
        sqlx::query("INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, now())");
    statement.bind(market.seller.id).bind(market.buyer.id).execute(&market.server.pool).await.unwrap();

    assert_hidden_from_buyer(&market, &listing).await;
}

#[actix_web::test]
async fn removed_listing_is_hidden_and_cannot_be_restored() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    let mut connection = market.server.pool.acquire().await.unwrap();

    remove_listing(&mut connection, parse_id(&listing), market.server.state.clock.now()).await.unwrap();

    assert_hidden_from_buyer(&market, &listing).await;
    market.seller.post_item_action(&listing, "restore").await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn sold_out_listing_leaves_the_search() {
    let market = spawn_test_market().await;

    market.create_live_listing(json!({ "mode": "sale", "priceMinor": 100, "quantity": 0 })).await;

    assert_eq!(market.buyer.get("/listings").await.body["items"], json!([]));
}

#[actix_web::test]
async fn own_listings_include_every_status_and_filter_by_one() {
    let market = spawn_test_market().await;
    market.create_live_listing(json!({})).await;
    market.create_pending_listing(json!({})).await;

    let all = market.seller.get("/me/listings").await.expect_success();
    let live = market.seller.get("/me/listings?status=live").await.expect_success();

    assert_eq!(pluck(&all, "/status"), ["pending_review", "live"]);
    assert_eq!(pluck(&live, "/status"), ["live"]);
}

#[actix_web::test]
async fn detail_shows_the_sellers_average_rating() {
    let market = spawn_test_market().await;
    let listing = market.create_live_listing(json!({})).await;
    let mut connection = market.server.pool.acquire().await.unwrap();
    for stars in [5, 4] {
        add_user_rating(&mut connection, market.seller.id, stars).await.unwrap();
    }

    let detail = market.buyer.get_listing(&listing).await.expect_success();

    assert_eq!([&detail["ownerRatingAvg"], &detail["ownerRatingCount"]], [4.5, 2.0]);
}

#[actix_web::test]
async fn export_holds_the_sellers_listings() {
    let market = spawn_test_market().await;
    market.create_pending_listing(json!({})).await;
    let mut connection = market.server.pool.acquire().await.unwrap();

    let listings = export_user_data(&mut connection, market.seller.id).await.unwrap();

    assert_eq!([&listings[0]["title"], &listings[0]["terms"]["mode"]], ["LED softbox pair", "rent"]);
}

#[actix_web::test]
async fn erasure_clears_the_text_and_photos() {
    let market = spawn_test_market().await;
    market.create_live_listing(json!({})).await;
    let mut connection = market.server.pool.acquire().await.unwrap();

    erase_user_data(&mut connection, market.seller.id, market.server.state.clock.now()).await.unwrap();

    let listing = &export_user_data(&mut connection, market.seller.id).await.unwrap()[0];
    assert_eq!(
        json!([listing["title"], listing["photoKeys"], listing["status"]]),
        json!(["", [], "removed"])
    );
}
