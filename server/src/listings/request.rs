//! The body that creates or replaces a listing, and the fields that each mode needs.

use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ListingCategory, ListingCondition, ListingMode, ListingTerms};
use crate::{
    catalog::{CatalogItemType, ItemContent, MAX_AMOUNT_MINOR},
    error::{ApiError, ApiResult},
    gazetteer::City,
};

/// Fields that the mode does not use are ignored.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ListingRequest {
    #[garde(length(chars, min = 3, max = 80))]
    title: String,
    #[serde(default)]
    #[garde(length(chars, max = 2000))]
    description: String,
    category: ListingCategory,
    mode: ListingMode,
    #[garde(length(min = 1, max = 10))]
    photo_keys: Vec<Uuid>,
    pub city_id: i32,
    /// For a sale, or a fixed-price service.
    #[garde(range(min = 1, max = MAX_AMOUNT_MINOR))]
    price_minor: Option<i64>,
    /// For a rental, or a service with a day rate.
    #[garde(range(min = 1, max = MAX_AMOUNT_MINOR))]
    rate_per_day_minor: Option<i64>,
    /// Required for a sale or rental.
    condition: Option<ListingCondition>,
    /// A sale's stock. Without it an update keeps the stock, so that it cannot undo a concurrent sale.
    #[garde(range(min = 0, max = 999))]
    quantity: Option<i32>,
    /// A sale needs this or `offersDelivery`.
    #[serde(default)]
    offers_pickup: bool,
    #[serde(default)]
    offers_delivery: bool,
    /// Required for a fixed-price service.
    #[garde(range(min = 1, max = 90))]
    delivery_days: Option<i32>,
    /// For a service.
    #[serde(default)]
    is_remote: bool,
    #[serde(default)]
    #[garde(length(max = 731))]
    blocked_dates: Vec<NaiveDate>,
}

impl ListingRequest {
    pub fn build_content<'a>(
        &'a self,
        owner_id: Uuid,
        city: &'a City,
        currency: &'a str,
    ) -> ApiResult<ItemContent<'a>> {
        let is_dated = self.is_dated();
        Ok(ItemContent {
            item_type: CatalogItemType::Listing,
            owner_id,
            title: &self.title,
            description: &self.description,
            photo_keys: &self.photo_keys,
            city,
            currency,
            price_minor: if is_dated {
                self.require_field("ratePerDayMinor", self.rate_per_day_minor)?
            } else {
                self.require_field("priceMinor", self.price_minor)?
            },
            is_dated,
            blocked_dates: if is_dated { &self.blocked_dates } else { &[] },
            search_keywords: self.category.get_search_keywords(),
        })
    }

    pub fn build_terms(&self, listing_id: Uuid, stored_quantity: Option<i32>) -> ApiResult<ListingTerms> {
        let is_sale = self.mode == ListingMode::Sale;
        let is_service = self.mode == ListingMode::Service;
        if self.category == ListingCategory::Services && !is_service {
            return Err(ApiError::invalid_field("category", "services requires mode service"));
        }
        if is_sale && !self.offers_pickup && !self.offers_delivery {
            return Err(ApiError::invalid_field("offersPickup", "a sale needs pickup or delivery"));
        }
        let has_delivery_time = is_service && !self.is_dated();
        Ok(ListingTerms {
            id: listing_id,
            category: self.category,
            mode: self.mode,
            condition: (!is_service).then(|| self.require_field("condition", self.condition)).transpose()?,
            quantity: is_sale.then(|| self.quantity.or(stored_quantity).unwrap_or(1)),
            offers_pickup: is_sale && self.offers_pickup,
            offers_delivery: is_sale && self.offers_delivery,
            delivery_days: has_delivery_time
                .then(|| self.require_field("deliveryDays", self.delivery_days))
                .transpose()?,
            is_remote: is_service && self.is_remote,
        })
    }

    fn is_dated(&self) -> bool {
        match self.mode {
            ListingMode::Sale => false,
            ListingMode::Rent => true,
            ListingMode::Service => self.rate_per_day_minor.is_some(),
        }
    }

    fn require_field<T>(&self, field_name: &str, value: Option<T>) -> ApiResult<T> {
        value.ok_or_else(|| {
            ApiError::invalid_field(field_name, format!("is required for mode {:?}", self.mode))
        })
    }
}
