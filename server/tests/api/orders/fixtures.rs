//! Builders of orders, for these tests and those of other features.

use serde_json::{Value, json};

use crate::{
    listings::fixtures::{TestMarket, merge_fields, spawn_test_market},
    support::{ApiResponse, TestUser, get_id},
};

// The times of the rental from 20 to 22 January 2027 in Los Angeles that the builders order.
pub const RENTAL_START: &str = "2027-01-20T08:00:00Z";
pub const DISPUTE_WINDOW_END: &str = "2027-01-26T08:00:00Z";
pub const BEFORE_DISPUTE_WINDOW_END: &str = "2027-01-26T07:55:00Z";

impl TestUser {
    /// `fields` needs at least `totalMinor`.
    pub async fn post_order(&self, item: &Value, fields: Value) -> ApiResponse {
        self.post("/orders", merge_fields(json!({ "targetId": get_id(item) }), fields)).await
    }

    pub async fn post_sale_order(&self, listing: &Value) -> ApiResponse {
        self.post_order(listing, json!({ "totalMinor": listing["unitQuote"]["totalMinor"] })).await
    }

    /// Requests a rental, a dated service or a location at its quoted total.
    pub async fn request_dates(&self, item: &Value, start_date: &str, end_date: &str) -> ApiResponse {
        let quote = self.get_dated_quote(item, start_date, end_date).await.body;
        let fields = json!({
            "startDate": start_date,
            "endDate": end_date,
            "totalMinor": quote["totalMinor"].as_i64().unwrap_or(0),
            "purpose": "Short film",
            "crewSize": 4,
        });
        self.post_order(item, fields).await
    }

    pub async fn post_order_action(&self, order: &Value, action: &str) -> ApiResponse {
        self.post(&format!("/orders/{}/actions", get_id(order)), json!({ "action": action })).await
    }

    pub async fn perform_order_action(&self, order: &Value, action: &str) -> Value {
        self.post_order_action(order, action).await.expect_success()
    }

    pub async fn pay_order(&self, order: &Value) -> ApiResponse {
        self.post(&format!("/orders/{}/payment", get_id(order)), json!({ "totalMinor": order["totalMinor"] }))
            .await
    }

    pub async fn open_dispute(&self, order: &Value) -> ApiResponse {
        self.post(&format!("/orders/{}/dispute", get_id(order)), json!({ "reason": "One panel is broken." }))
            .await
    }

    pub async fn decide_dispute(&self, dispute: &Value, in_favor_of: &str) -> ApiResponse {
        let body = json!({ "inFavorOf": in_favor_of, "note": "The photos are clear." });
        self.post(&format!("/admin/disputes/{}/decision", get_id(dispute)), body).await
    }

    pub async fn post_review(&self, order: &Value, stars: i32) -> ApiResponse {
        self.post(&format!("/orders/{}/review", get_id(order)), json!({ "stars": stars, "text": "Smooth." }))
            .await
    }

    pub async fn get_order(&self, order: &Value) -> Value {
        self.get(&format!("/orders/{}", get_id(order))).await.expect_success()
    }
}

impl TestMarket {
    /// Costs 100.00, and 105.00 with the fee.
    pub async fn create_sale_listing(&self, quantity: i32) -> Value {
        self.create_live_listing(json!({ "mode": "sale", "priceMinor": 10000, "quantity": quantity })).await
    }

    /// The buyer pays 105.00 for the last unit of a new listing.
    pub async fn create_paid_sale(&self) -> Value {
        let listing = self.create_sale_listing(1).await;
        self.buyer.top_up(10500).await;
        self.buyer.post_sale_order(&listing).await.expect_success()
    }

    /// The buyer requests a new listing for 63.00.
    pub async fn create_requested_rental(&self) -> Value {
        let listing = self.create_live_listing(json!({})).await;
        self.buyer.request_dates(&listing, "2027-01-20", "2027-01-22").await.expect_success()
    }

    pub async fn create_accepted_rental(&self) -> Value {
        self.seller.perform_order_action(&self.create_requested_rental().await, "accept").await
    }

    pub async fn create_paid_rental(&self) -> Value {
        self.accept_and_pay(&self.create_requested_rental().await).await
    }

    /// Tops up exactly the order's total.
    pub async fn accept_and_pay(&self, order: &Value) -> Value {
        self.seller.perform_order_action(order, "accept").await;
        self.buyer.top_up(order["totalMinor"].as_i64().unwrap()).await;
        self.buyer.pay_order(order).await.expect_success()
    }

    /// Reads the database, so that no handler applies a deadline.
    pub async fn read_order_status(&self, order: &Value) -> String {
        let statement = sqlx::query_scalar("SELECT status::text FROM orders WHERE id = $1::uuid");
        statement.bind(get_id(order)).fetch_one(&self.server.pool).await.unwrap()
    }

    /// Returns the listing of `order` as its seller sees it.
    pub async fn get_ordered_listing(&self, order: &Value) -> Value {
        self.seller.get_listing(&json!({ "id": order["targetId"] })).await.expect_success()
    }

    pub async fn count_booked_dates(&self, order: &Value) -> usize {
        self.get_ordered_listing(order).await["calendar"]["bookedDates"].as_array().unwrap().len()
    }
}

/// Starts a market and builds one order in it, for example with `TestMarket::create_paid_sale`.
pub async fn spawn_order(create_order: impl AsyncFnOnce(&TestMarket) -> Value) -> (TestMarket, Value) {
    let market = spawn_test_market().await;
    let order = create_order(&market).await;
    (market, order)
}
