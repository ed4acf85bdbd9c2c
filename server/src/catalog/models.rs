use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{Quote, calculate_quote, calculate_rating_average};
use crate::{
    media::{Media, MediaRecord, MediaSigner},
    subject::SubjectType,
    users::{UserRecord, UserSummary},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "catalog_item_type", rename_all = "snake_case")]
pub enum CatalogItemType {
    Listing,
    Location,
}

impl From<CatalogItemType> for SubjectType {
    fn from(item_type: CatalogItemType) -> Self {
        match item_type {
            CatalogItemType::Listing => Self::Listing,
            CatalogItemType::Location => Self::Location,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "catalog_status", rename_all = "snake_case")]
pub enum CatalogStatus {
    PendingReview,
    Live,
    Rejected,
    Archived,
    Removed,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct OwnedItemsQuery {
    #[param(inline)]
    pub status: Option<CatalogStatus>,
}

/// A row of `catalog_summary_records`.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "catalog_summary_records")]
pub struct CatalogSummaryRecord {
    pub id: Uuid,
    pub item_type: CatalogItemType,
    pub owner_id: Uuid,
    pub title: String,
    pub cover_photo: Option<MediaRecord>,
    pub city: String,
    pub currency: String,
    pub price_minor: i64,
    pub is_dated: bool,
    pub status: CatalogStatus,
    pub rejection_note: Option<String>,
    pub rating_sum: i32,
    pub rating_count: i32,
}

/// A listing or location as a card shows it.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogSummary {
    pub id: Uuid,
    pub item_type: CatalogItemType,
    pub owner_id: Uuid,
    pub title: String,
    /// Null for a removed item.
    #[schema(required)]
    pub cover_photo: Option<Media>,
    pub city: String,
    pub currency: String,
    /// The price of one unit, or of one day.
    pub price_minor: i64,
    /// Null unless the item is ordered for dates.
    #[schema(required)]
    pub rate_per_day_minor: Option<i64>,
    pub status: CatalogStatus,
    /// Null unless the item is rejected.
    #[schema(required)]
    pub rejection_note: Option<String>,
    #[schema(required)]
    pub rating_avg: Option<f64>,
    pub rating_count: i32,
}

impl CatalogSummaryRecord {
    pub fn into_summary(self, signer: &MediaSigner) -> CatalogSummary {
        CatalogSummary {
            id: self.id,
            item_type: self.item_type,
            owner_id: self.owner_id,
            title: self.title,
            cover_photo: self.cover_photo.map(|photo| signer.sign_media(photo)),
            city: self.city,
            currency: self.currency,
            price_minor: self.price_minor,
            rate_per_day_minor: self.is_dated.then_some(self.price_minor),
            status: self.status,
            rejection_note: self.rejection_note,
            rating_avg: calculate_rating_average(self.rating_sum, self.rating_count),
            rating_count: self.rating_count,
        }
    }
}

/// A row of `catalog_item_records`.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "catalog_item_records")]
pub struct CatalogItemRecord {
    pub id: Uuid,
    pub summary: CatalogSummaryRecord,
    pub description: String,
    pub photos: Vec<MediaRecord>,
    pub city_id: i32,
    pub time_zone: String,
    pub version: i32,
    pub submitted_at: DateTime<Utc>,
    pub owner: UserRecord,
    pub owner_rating_sum: i32,
    pub owner_rating_count: i32,
}

/// A listing or location as its detail screen and the approval queue show it.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogItem {
    #[serde(flatten)]
    pub summary: CatalogSummary,
    pub description: String,
    pub photos: Vec<Media>,
    pub city_id: i32,
    pub time_zone: String,
    pub version: i32,
    pub submitted_at: DateTime<Utc>,
    pub owner: UserSummary,
    #[schema(required)]
    pub owner_rating_avg: Option<f64>,
    pub owner_rating_count: i32,
    /// The total of one unit, or of one day.
    pub unit_quote: Quote,
}

impl CatalogItemRecord {
    pub fn into_item(self, signer: &MediaSigner) -> CatalogItem {
        let day_count = self.summary.is_dated.then_some(1);
        CatalogItem {
            unit_quote: calculate_quote(self.summary.price_minor, day_count, &self.summary.currency),
            summary: self.summary.into_summary(signer),
            description: self.description,
            photos: signer.sign_media_list(self.photos),
            city_id: self.city_id,
            time_zone: self.time_zone,
            version: self.version,
            submitted_at: self.submitted_at,
            owner: self.owner.into_summary(signer),
            owner_rating_avg: calculate_rating_average(self.owner_rating_sum, self.owner_rating_count),
            owner_rating_count: self.owner_rating_count,
        }
    }
}
