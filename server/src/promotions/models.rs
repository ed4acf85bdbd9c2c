use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{posts::Post, users::UserRole};

/// How the wallet's history names a promotion.
pub const LEDGER_TITLE: &str = "Post promotion";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "promotion_status", rename_all = "snake_case")]
pub enum PromotionStatus {
    Active,
    Ended,
    /// Ended without an impression, so the whole budget went back.
    Refunded,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "promotion_end_reason", rename_all = "snake_case")]
pub enum PromotionEndReason {
    Completed,
    Stopped,
    PostUnavailable,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Promotion {
    pub id: Uuid,
    /// Null once the post is deleted or removed.
    #[schema(required)]
    pub post: Option<Post>,
    pub status: PromotionStatus,
    #[schema(required)]
    pub end_reason: Option<PromotionEndReason>,
    pub budget_minor: i64,
    pub spent_minor: i64,
    /// 0 while the promotion is active.
    pub refunded_minor: i64,
    pub impression_price_minor: i64,
    pub days: i32,
    pub roles: Vec<UserRole>,
    #[schema(required)]
    pub city: Option<String>,
    pub impression_count: i64,
    /// One count for each 24 hours from `startsAt`.
    pub daily_impression_counts: Vec<i64>,
    pub viewer_count: i64,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}
