use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    catalog::{CatalogItemType, DateRange},
    error::{ApiError, ApiResult},
    wallet::Escrow,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "order_status", rename_all = "snake_case")]
pub enum OrderStatus {
    Requested,
    Accepted,
    Paid,
    InProgress,
    Completed,
    Disputed,
    Refunded,
    Cancelled,
    Declined,
}

/// A booking is an order of a location. A service has dates only if it has a day rate.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "order_kind", rename_all = "snake_case")]
pub enum OrderKind {
    Sale,
    Rental,
    Booking,
    Service,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "order_role", rename_all = "snake_case")]
pub enum OrderRole {
    Buyer,
    Seller,
}

impl OrderRole {
    pub fn get_counterpart(self) -> Self {
        match self {
            Self::Buyer => Self::Seller,
            Self::Seller => Self::Buyer,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "order_fulfillment", rename_all = "snake_case")]
pub enum OrderFulfillment {
    Pickup,
    Delivery,
}

/// A row of `order_records`.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "order_records")]
pub struct OrderRecord {
    pub id: Uuid,
    pub buyer_id: Uuid,
    pub seller_id: Uuid,
    pub target_type: CatalogItemType,
    pub target_id: Uuid,
    pub kind: OrderKind,
    pub title: String,
    pub currency: String,
    pub unit_price_minor: i64,
    pub amount_minor: i64,
    pub fee_minor: i64,
    pub time_zone: String,
    pub start_date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
    pub free_cancellation_ends_at: Option<DateTime<Utc>>,
    pub starts_at: Option<DateTime<Utc>>,
    pub start_date_ends_at: Option<DateTime<Utc>>,
    pub ends_at: Option<DateTime<Utc>>,
    pub delivery_days: Option<i32>,
    pub fulfillment: Option<OrderFulfillment>,
    pub delivery_address: Option<String>,
    pub note: String,
    pub purpose: Option<String>,
    pub crew_size: Option<i32>,
    pub status: OrderStatus,
    pub status_changed_at: DateTime<Utc>,
    pub deadline_at: Option<DateTime<Utc>>,
    pub awaited_user_id: Option<Uuid>,
    pub was_paid: bool,
    pub has_dispute: bool,
    pub created_at: DateTime<Utc>,
}

impl OrderRecord {
    /// Fails with 404 for a user who is not a party.
    pub fn get_role(&self, user_id: Uuid) -> ApiResult<OrderRole> {
        [OrderRole::Buyer, OrderRole::Seller]
            .into_iter()
            .find(|role| self.get_party_id(*role) == user_id)
            .ok_or_else(|| ApiError::not_found("order", self.id))
    }

    pub fn get_party_id(&self, role: OrderRole) -> Uuid {
        match role {
            OrderRole::Buyer => self.buyer_id,
            OrderRole::Seller => self.seller_id,
        }
    }

    pub fn get_dates(&self) -> Option<DateRange> {
        Some(DateRange { start_date: self.start_date?, end_date: self.end_date? })
    }

    pub fn is_dated(&self) -> bool {
        self.start_date.is_some()
    }

    pub fn calculate_total(&self) -> i64 {
        self.amount_minor + self.fee_minor
    }

    pub(super) fn build_escrow(&self) -> Escrow<'_> {
        Escrow {
            order_id: self.id,
            title: &self.title,
            currency: &self.currency,
            buyer_id: self.buyer_id,
            seller_id: self.seller_id,
            amount_minor: self.amount_minor,
            fee_minor: self.fee_minor,
        }
    }
}
