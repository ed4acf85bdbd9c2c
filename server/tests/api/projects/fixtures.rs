//! Builders of projects, for these tests and those of other features.

use reqwest::{Method, multipart::Form};
use serde_json::{Value, json};

use crate::{
    listings::fixtures::{TestMarket, merge_fields},
    support::{ApiResponse, LOS_ANGELES, TestUser, get_id},
};

pub const SCREENPLAY: &str = "INT. WAREHOUSE - NIGHT\n\nMARA\nWho is there?\n\nDEV (O.S.)\nOnly me.\n\n\
                              EXT. CLIFF PATH - DAY\n\nMARA (V.O.)\nHe lied.\n";

pub fn format_project_path(project: &Value, suffix: &str) -> String {
    format!("/projects/{}{suffix}", get_id(project))
}

impl TestUser {
    /// Creates the public project "Low Tide", with `overrides`.
    pub async fn create_project(&self, overrides: Value) -> Value {
        let defaults = json!({ "title": "Low Tide", "visibility": "public" });
        self.post("/projects", merge_fields(defaults, overrides)).await.expect_success()
    }

    pub async fn get_project(&self, project: &Value) -> Value {
        self.get(&format_project_path(project, "")).await.expect_success()
    }

    pub async fn post_screenplay(&self, project: &Value, text: &str, query: &str) -> ApiResponse {
        let request =
            self.build_request(Method::POST, &format_project_path(project, &format!("/screenplay?{query}")));
        ApiResponse::receive(request.multipart(Form::new().text("file", text.to_owned()))).await
    }

    pub async fn attach_item(&self, project: &Value, item_type: &str, item: &Value) -> ApiResponse {
        let path = format_project_path(project, &format!("/attachments/{}", get_id(item)));
        self.put(&path, json!({ "itemType": item_type })).await
    }

    pub async fn confirm_credit(&self, credit: &Value, role: &str) -> ApiResponse {
        self.put(&format!("/credits/{}/confirmation", get_id(credit)), json!({ "role": role })).await
    }

    pub async fn list_own_credits(&self) -> Value {
        self.get("/me/credits").await.expect_success()["items"].take()
    }
}

impl TestMarket {
    /// Publishes the buyer's call for "Mara", and attaches it to `project`.
    pub async fn create_project_call(&self, project: &Value) -> Value {
        self.moderator.verify_user(&self.buyer).await;
        let body = json!({
            "title": "Lead role",
            "roleNeeded": "Mara",
            "productionType": "short_film",
            "cityId": LOS_ANGELES,
            "deadline": "2027-01-31",
        });
        let call = self.buyer.post("/casting-calls", body).await.expect_success();
        let path = format_project_path(project, &format!("/attachments/{}", get_id(&call)));
        self.buyer
            .put(&path, json!({ "itemType": "casting_call", "breakdownName": "MARA" }))
            .await
            .expect_success();
        call
    }

    /// Completes the buyer's purchase for `project`, and returns the seller's unconfirmed credit.
    pub async fn create_credit_offer(&self, project: &Value) -> Value {
        let order = self.create_paid_sale().await;
        self.buyer.attach_item(project, "order", &order).await.expect_success();
        self.buyer.perform_order_action(&order, "confirm_receipt").await;
        self.seller.list_own_credits().await[0].clone()
    }

    pub async fn create_confirmed_credit(&self, project: &Value) -> Value {
        let credit = self.create_credit_offer(project).await;
        self.buyer.confirm_credit(&credit, "Equipment").await.expect_success();
        self.seller.confirm_credit(&credit, "Equipment").await.expect_success();
        credit
    }

    /// The credits on the seller's profile, as a third user sees them.
    pub async fn list_seller_credits(&self) -> Value {
        self.moderator.get(&format!("/users/{}", self.seller.id)).await.expect_success()["credits"]["items"]
            .take()
    }
}
