//! Builders of locations, for these tests and those of other features.

use serde_json::{Value, json};

use crate::{
    listings::fixtures::{TestMarket, merge_fields},
    support::{ApiResponse, TestUser, get_id, pluck},
};

pub const ADDRESS: &str = "418 Molino Street";
pub const PIN_LATITUDE: f64 = 34.041837;
pub const PIN_LONGITUDE: f64 = -118.233341;

impl TestUser {
    /// Posts a loft in Los Angeles for 25 people at 850.00 a day, with `overrides`.
    pub async fn post_location(&self, overrides: Value) -> ApiResponse {
        let photo_keys =
            tokio::join!(self.upload_test_image(), self.upload_test_image(), self.upload_test_image());
        let defaults = json!({
            "title": "Brick loft",
            "style": "industrial",
            "address": ADDRESS,
            "latitude": PIN_LATITUDE,
            "longitude": PIN_LONGITUDE,
            "area": "Arts District",
            "dailyRateMinor": 85000,
            "crewCapacity": 25,
            "photoKeys": photo_keys,
        });
        self.post("/locations", merge_fields(defaults, overrides)).await
    }

    /// Saves `location`, as its owner received it, again with `overrides`.
    pub async fn edit_location(&self, location: &Value, overrides: Value) -> ApiResponse {
        let photo_keys = pluck(&json!({ "items": location["photos"] }), "/key");
        let request_fields = json!({ "photoKeys": photo_keys, "dailyRateMinor": location["priceMinor"] });
        let changes = [location["exactAddress"].clone(), request_fields, overrides];
        let body = changes.into_iter().fold(location.clone(), merge_fields);
        self.put(&format!("/locations/{}", get_id(location)), body).await
    }

    pub async fn get_location(&self, location: &Value) -> ApiResponse {
        self.get(&format!("/locations/{}", get_id(location))).await
    }

    pub async fn get_location_address(&self, location: &Value) -> ApiResponse {
        self.get(&format!("/locations/{}/address", get_id(location))).await
    }

    pub async fn search_location_titles(&self, parameters: &str) -> Vec<Value> {
        pluck(&self.get(&format!("/locations?{parameters}")).await.expect_success(), "/title")
    }
}

impl TestMarket {
    /// See `post_location` for `overrides`.
    pub async fn create_live_location(&self, overrides: Value) -> Value {
        let location = self.seller.post_location(overrides).await.expect_success();
        self.moderator.decide_item(&location, true, "").await.expect_success();
        location
    }
}
