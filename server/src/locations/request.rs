//! The body that creates or replaces a location.

use std::collections::{BTreeSet, HashSet};

use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{LocationAmenity, LocationFeatures, LocationStyle, models::LocationAddress};
use crate::{
    catalog::{CatalogItemType, ItemContent, MAX_AMOUNT_MINOR},
    error::ApiResult,
    gazetteer::{City, Point},
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct LocationRequest {
    #[garde(length(chars, min = 3, max = 80))]
    title: String,
    #[serde(default)]
    #[garde(length(chars, max = 2000))]
    description: String,
    style: LocationStyle,
    #[garde(length(min = 3, max = 20))]
    photo_keys: Vec<Uuid>,
    /// Private, like the pin.
    #[garde(length(chars, min = 3, max = 200))]
    address: String,
    /// With `longitude`, the pin. It determines the city and the time zone.
    latitude: f64,
    longitude: f64,
    /// The neighbourhood, which is public.
    #[serde(default)]
    #[garde(length(chars, max = 60))]
    area: String,
    #[garde(range(min = 1, max = MAX_AMOUNT_MINOR))]
    daily_rate_minor: i64,
    #[garde(range(min = 1, max = 10_000))]
    crew_capacity: i32,
    #[serde(default)]
    #[garde(length(max = 15), inner(length(chars, min = 1, max = 40)))]
    tags: Vec<String>,
    #[serde(default)]
    #[schema(value_type = Vec<LocationAmenity>)]
    amenities: BTreeSet<LocationAmenity>,
    #[serde(default)]
    #[garde(length(chars, max = 1000))]
    house_rules: String,
    #[serde(default)]
    #[garde(length(max = 731))]
    blocked_dates: Vec<NaiveDate>,
}

impl LocationRequest {
    pub fn parse_pin(&self) -> ApiResult<Point> {
        Point::new(self.latitude, self.longitude)
    }

    pub fn build_address(&self) -> LocationAddress {
        LocationAddress { address: self.address.clone(), latitude: self.latitude, longitude: self.longitude }
    }

    /// The address is left out, or a search could confirm a guess at it.
    pub fn build_search_keywords(&self) -> String {
        let mut keywords = vec![self.style.get_search_keywords(), &self.area];
        keywords.extend(self.tags.iter().map(String::as_str));
        keywords.extend(self.amenities.iter().filter_map(|amenity| amenity.get_search_keywords()));
        keywords.join(", ")
    }

    pub fn build_content<'a>(
        &'a self,
        owner_id: Uuid,
        city: &'a City,
        currency: &'a str,
        search_keywords: &'a str,
    ) -> ItemContent<'a> {
        ItemContent {
            item_type: CatalogItemType::Location,
            owner_id,
            title: &self.title,
            description: &self.description,
            photo_keys: &self.photo_keys,
            city,
            currency,
            price_minor: self.daily_rate_minor,
            is_dated: true,
            blocked_dates: &self.blocked_dates,
            search_keywords,
        }
    }

    pub fn build_features(&self, location_id: Uuid, public_point: Point) -> LocationFeatures {
        let mut seen_tags = HashSet::new();
        LocationFeatures {
            id: location_id,
            style: self.style,
            area: self.area.clone(),
            tags: self.tags.iter().filter(|tag| seen_tags.insert(tag.to_lowercase())).cloned().collect(),
            amenities: self.amenities.iter().copied().collect(),
            crew_capacity: self.crew_capacity,
            house_rules: self.house_rules.clone(),
            latitude: public_point.latitude,
            longitude: public_point.longitude,
        }
    }
}
