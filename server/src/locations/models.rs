use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::catalog::{AvailabilityCalendar, CatalogItem, CatalogSummary};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "location_style", rename_all = "snake_case")]
pub enum LocationStyle {
    Indoor,
    Outdoor,
    Studio,
    Residential,
    Industrial,
    Nature,
}

impl LocationStyle {
    /// The words by which a scene finds every location of the style.
    pub fn get_search_keywords(self) -> &'static str {
        match self {
            Self::Indoor => "indoor",
            Self::Outdoor => "outdoor",
            Self::Studio => "studio indoor",
            Self::Residential => "residential indoor",
            Self::Industrial => "industrial indoor",
            Self::Nature => "nature outdoor",
        }
    }
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "location_amenity", rename_all = "snake_case")]
pub enum LocationAmenity {
    Parking,
    ThreePhasePower,
    GreenRoom,
    MakeupRoom,
    CateringArea,
    Restrooms,
    Wifi,
    AirConditioning,
    NaturalLight,
    Blackout,
    Soundproofing,
    LoadingDock,
    StepFreeAccess,
    NightShoots,
}

impl LocationAmenity {
    /// `None` for an amenity that is not seen on screen: a scene in a park must not match `Parking`.
    pub fn get_search_keywords(self) -> Option<&'static str> {
        match self {
            Self::NaturalLight => Some("natural light"),
            Self::Blackout => Some("blackout"),
            Self::Soundproofing => Some("soundproof"),
            Self::LoadingDock => Some("loading dock"),
            Self::NightShoots => Some("night shoots"),
            _ => None,
        }
    }
}

/// What a location adds to a catalog item, all of it public: a row of `location_features`.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "location_features")]
pub struct LocationFeatures {
    #[serde(skip)]
    pub id: Uuid,
    pub style: LocationStyle,
    /// The neighbourhood. It can be empty.
    pub area: String,
    pub tags: Vec<String>,
    pub amenities: Vec<LocationAmenity>,
    pub crew_capacity: i32,
    pub house_rules: String,
    /// With `longitude`, a point about 500 m from the address.
    pub latitude: f64,
    pub longitude: f64,
}

/// The exact address and pin.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
pub struct LocationAddress {
    pub address: String,
    pub latitude: f64,
    pub longitude: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LocationSummary {
    #[serde(flatten)]
    pub item: CatalogSummary,
    #[serde(flatten)]
    pub features: LocationFeatures,
    /// From the search's `latitude` and `longitude` to the location's public point.
    #[schema(required)]
    pub distance_km: Option<f64>,
    /// The words by which the location matches the search's `query`, the strongest first.
    pub matched_terms: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Location {
    #[serde(flatten)]
    pub item: CatalogItem,
    #[serde(flatten)]
    pub features: LocationFeatures,
    /// Null except for the owner, a moderator, and a buyer who has paid and can no longer cancel for free.
    #[schema(required)]
    pub exact_address: Option<LocationAddress>,
}

#[derive(Serialize, ToSchema)]
pub struct LocationDetail {
    #[serde(flatten)]
    pub location: Location,
    pub calendar: AvailabilityCalendar,
}

/// A location on the map, at its public point.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LocationPin {
    pub id: Uuid,
    pub title: String,
    pub price_minor: i64,
    pub currency: String,
    pub latitude: f64,
    pub longitude: f64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LocationPinList {
    pub items: Vec<LocationPin>,
    /// Whether more locations match than `items` holds.
    pub is_truncated: bool,
}
