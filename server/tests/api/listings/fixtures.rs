//! Builders of listings, for these tests and those of other features.

use serde_json::{Value, json};
use setfolk::{
    catalog::{DateRange, reserve_dates},
    error::ApiResult,
};
use uuid::Uuid;

use crate::support::{ApiResponse, LOS_ANGELES, TestServer, TestUser, get_id, spawn_test_server};

pub const PASADENA: i32 = 5381396;
pub const AUCKLAND: i32 = 2193733;

/// A server with the three users that most tests need.
pub struct TestMarket {
    pub server: TestServer,
    pub seller: TestUser,
    pub buyer: TestUser,
    pub moderator: TestUser,
}

pub async fn spawn_test_market() -> TestMarket {
    TestMarket::create(spawn_test_server().await).await
}

/// Returns `base` with the fields of `overrides`.
pub fn merge_fields(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    base
}

impl TestUser {
    /// Posts a rental in Los Angeles at 20.00 a day, with `overrides`. A sale needs only `mode` and
    /// `priceMinor`.
    pub async fn post_listing(&self, overrides: Value) -> ApiResponse {
        let defaults = json!({
            "title": "LED softbox pair",
            "description": "Two panels with stands.",
            "category": "lighting",
            "mode": "rent",
            "condition": "good",
            "ratePerDayMinor": 2000,
            "offersPickup": true,
            "cityId": LOS_ANGELES,
            "photoKeys": [self.upload_test_image().await],
        });
        self.post("/listings", merge_fields(defaults, overrides)).await
    }

    /// Saves `listing` again, with `overrides`.
    pub async fn edit_listing(&self, listing: &Value, overrides: Value) -> ApiResponse {
        let photos = listing["photos"].as_array().unwrap();
        let photo_keys: Vec<&Value> = photos.iter().map(|photo| &photo["key"]).collect();
        let body = merge_fields(listing.clone(), json!({ "photoKeys": photo_keys }));
        self.put(&format!("/listings/{}", get_id(listing)), merge_fields(body, overrides)).await
    }

    pub async fn get_listing(&self, listing: &Value) -> ApiResponse {
        self.get(&format!("/listings/{}", get_id(listing))).await
    }

    /// Decides on the `version` in `item`, a listing or location.
    pub async fn decide_item(&self, item: &Value, is_approved: bool, note: &str) -> ApiResponse {
        let body = json!({ "isApproved": is_approved, "version": item["version"], "note": note });
        self.post(&format!("/admin/catalog-items/{}/decision", get_id(item)), body).await
    }

    /// `action` is "archive" or "restore".
    pub async fn post_item_action(&self, item: &Value, action: &str) -> ApiResponse {
        self.post(&format!("/catalog-items/{}/{action}", get_id(item)), json!({})).await
    }

    pub async fn get_dated_quote(&self, item: &Value, start_date: &str, end_date: &str) -> ApiResponse {
        self.get(&format!("/catalog-items/{}/quote?startDate={start_date}&endDate={end_date}", get_id(item)))
            .await
    }
}

impl TestMarket {
    pub async fn create(server: TestServer) -> Self {
        let seller = server.create_test_user("seller").await;
        let buyer = server.create_test_user("buyer").await;
        let moderator = server.create_test_moderator("moderator").await;
        Self { server, seller, buyer, moderator }
    }

    /// See `post_listing` for `overrides`.
    pub async fn create_pending_listing(&self, overrides: Value) -> Value {
        self.seller.post_listing(overrides).await.expect_success()
    }

    /// See `post_listing` for `overrides`.
    pub async fn create_live_listing(&self, overrides: Value) -> Value {
        let listing = self.create_pending_listing(overrides).await;
        self.moderator.decide_item(&listing, true, "").await.expect_success();
        listing
    }

    /// Reserves dates as an accepted order does, and returns the order's id.
    pub async fn reserve_dates(&self, item: &Value, start_date: &str, end_date: &str) -> ApiResult<Uuid> {
        let dates =
            DateRange { start_date: start_date.parse().unwrap(), end_date: end_date.parse().unwrap() };
        let order_id = Uuid::now_v7();
        let mut transaction = self.server.pool.begin().await?;
        reserve_dates(&mut transaction, parse_id(item), order_id, dates).await?;
        transaction.commit().await?;
        Ok(order_id)
    }
}

pub fn parse_id(entity: &Value) -> Uuid {
    get_id(entity).parse().unwrap()
}
