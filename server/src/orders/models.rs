use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    actions::OrderAction,
    record::{OrderFulfillment, OrderKind, OrderRecord, OrderRole, OrderStatus},
    state_machine::calculate_dispute_window_end,
};
use crate::{
    catalog::{CatalogItemType, DateRange, Quote},
    media::{Media, MediaRecord, MediaSigner},
    users::{UserRecord, UserSummary},
};

/// A row of `order_card_records`.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "order_card_records")]
pub struct OrderCardRecord {
    pub id: Uuid,
    pub record: OrderRecord,
    pub buyer: UserRecord,
    pub seller: UserRecord,
    pub cover_photo: Option<MediaRecord>,
}

/// An order as its parties and moderators see it. It keeps the title and price that it was created with.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Order {
    pub id: Uuid,
    pub status: OrderStatus,
    pub kind: OrderKind,
    pub target_type: CatalogItemType,
    pub target_id: Uuid,
    pub title: String,
    #[schema(required)]
    pub cover_photo: Option<Media>,
    pub buyer_id: Uuid,
    pub seller_id: Uuid,
    pub buyer: UserSummary,
    pub seller: UserSummary,
    #[serde(flatten)]
    pub quote: Quote,
    #[schema(required)]
    pub start_date: Option<NaiveDate>,
    #[schema(required)]
    pub end_date: Option<NaiveDate>,
    pub time_zone: String,
    /// When the status changes by itself: the order expires, starts, is refunded or completes.
    #[schema(required)]
    pub deadline_at: Option<DateTime<Utc>>,
    /// Until when the buyer of a dated order can cancel it after paying.
    #[schema(required)]
    pub free_cancellation_ends_at: Option<DateTime<Utc>>,
    /// Until when a dated order can be disputed, even if it is completed.
    #[schema(required)]
    pub dispute_window_ends_at: Option<DateTime<Utc>>,
    /// The delivery time of a fixed-price service.
    #[schema(required)]
    pub delivery_days: Option<i32>,
    #[schema(required)]
    pub fulfillment: Option<OrderFulfillment>,
    #[schema(required)]
    pub delivery_address: Option<String>,
    pub note: String,
    #[schema(required)]
    pub purpose: Option<String>,
    #[schema(required)]
    pub crew_size: Option<i32>,
    pub created_at: DateTime<Utc>,
}

/// An order with what the caller can do about it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderSummary {
    #[serde(flatten)]
    pub order: Order,
    /// The caller's side.
    pub role: OrderRole,
    pub actions: Vec<OrderAction>,
    /// Whether the order waits for the caller.
    pub needs_action: bool,
}

impl OrderCardRecord {
    pub fn into_order(self, signer: &MediaSigner) -> Order {
        let record = self.record;
        let dispute_window_ends_at = calculate_dispute_window_end(&record);
        let quote = Quote {
            unit_price_minor: record.unit_price_minor,
            day_count: record.get_dates().map(DateRange::count_days),
            amount_minor: record.amount_minor,
            fee_minor: record.fee_minor,
            total_minor: record.calculate_total(),
            currency: record.currency,
        };
        Order {
            id: record.id,
            status: record.status,
            kind: record.kind,
            target_type: record.target_type,
            target_id: record.target_id,
            title: record.title,
            cover_photo: self.cover_photo.map(|photo| signer.sign_media(photo)),
            buyer_id: record.buyer_id,
            seller_id: record.seller_id,
            buyer: self.buyer.into_summary(signer),
            seller: self.seller.into_summary(signer),
            quote,
            start_date: record.start_date,
            end_date: record.end_date,
            time_zone: record.time_zone,
            deadline_at: record.deadline_at,
            free_cancellation_ends_at: record.free_cancellation_ends_at,
            dispute_window_ends_at,
            delivery_days: record.delivery_days,
            fulfillment: record.fulfillment,
            delivery_address: record.delivery_address,
            note: record.note,
            purpose: record.purpose,
            crew_size: record.crew_size,
            created_at: record.created_at,
        }
    }
}
