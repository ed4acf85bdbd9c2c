use serde_json::{Value, json};

use crate::{
    listings::fixtures::merge_fields,
    support::{ApiResponse, TestUser},
};

impl TestUser {
    pub async fn post_ad(&self, overrides: Value) -> ApiResponse {
        let defaults = json!({
            "advertiser": "Halide",
            "headline": "Film stock",
            "actionLabel": "Shop",
            "url": "https://halide.example/stock?size=35#colour",
            "imageKey": self.upload_test_image().await,
            "startDate": "2027-01-04",
        });
        self.post("/admin/ads", merge_fields(defaults, overrides)).await
    }
}
