use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    catalog::{AvailabilityCalendar, CatalogItem, CatalogSummary, CatalogSummaryRecord},
    media::MediaSigner,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "listing_category", rename_all = "snake_case")]
pub enum ListingCategory {
    Cameras,
    Lighting,
    Lenses,
    Sound,
    Costumes,
    Props,
    Makeup,
    Services,
}

impl ListingCategory {
    /// The words by which a text search finds every listing of the category.
    pub fn get_search_keywords(self) -> &'static str {
        match self {
            Self::Cameras => "cameras",
            Self::Lighting => "lighting",
            Self::Lenses => "lenses lens",
            Self::Sound => "sound audio",
            Self::Costumes => "costumes wardrobe",
            Self::Props => "props",
            Self::Makeup => "makeup",
            Self::Services => "services",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "listing_mode", rename_all = "snake_case")]
pub enum ListingMode {
    Sale,
    Rent,
    Service,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "listing_condition", rename_all = "snake_case")]
pub enum ListingCondition {
    New,
    Good,
    Used,
}

/// What a listing adds to a catalog item: a row of `listing_terms`.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "listing_terms")]
pub struct ListingTerms {
    #[serde(skip)]
    pub id: Uuid,
    pub category: ListingCategory,
    pub mode: ListingMode,
    /// Null for a service.
    #[schema(required)]
    pub condition: Option<ListingCondition>,
    /// Units in stock. Null unless the mode is sale.
    #[schema(required)]
    pub quantity: Option<i32>,
    pub offers_pickup: bool,
    pub offers_delivery: bool,
    /// The delivery time of a fixed-price service.
    #[schema(required)]
    pub delivery_days: Option<i32>,
    pub is_remote: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingSummary {
    #[serde(flatten)]
    pub item: CatalogSummary,
    #[serde(flatten)]
    pub terms: ListingTerms,
    /// From the search's `latitude` and `longitude` to the listing's city.
    #[schema(required)]
    pub distance_km: Option<f64>,
}

impl ListingSummary {
    pub fn new(record: CatalogSummaryRecord, terms: ListingTerms, signer: &MediaSigner) -> Self {
        Self { item: record.into_summary(signer), terms, distance_km: None }
    }
}

#[derive(Serialize, ToSchema)]
pub struct Listing {
    #[serde(flatten)]
    pub item: CatalogItem,
    #[serde(flatten)]
    pub terms: ListingTerms,
}

#[derive(Serialize, ToSchema)]
pub struct ListingDetail {
    #[serde(flatten)]
    pub listing: Listing,
    pub calendar: AvailabilityCalendar,
}
