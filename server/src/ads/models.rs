use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    media::{Media, MediaRecord, MediaSigner},
    users::UserRole,
};

/// A row of the `ad_records` view.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "ad_records")]
pub struct AdRecord {
    id: Uuid,
    advertiser: String,
    headline: String,
    description: String,
    action_label: String,
    url: String,
    image: MediaRecord,
    roles: Vec<UserRole>,
    city: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Ad {
    pub id: Uuid,
    advertiser: String,
    headline: String,
    description: String,
    action_label: String,
    url: String,
    image: Media,
    /// With `city`, why a viewer sees the ad. Empty for every role.
    roles: Vec<UserRole>,
    #[schema(required)]
    city: Option<String>,
}

impl AdRecord {
    pub fn into_ad(self, signer: &MediaSigner) -> Ad {
        let Self { id, advertiser, headline, description, action_label, url, image, roles, city } = self;
        let image = signer.sign_media(image);
        Ad { id, advertiser, headline, description, action_label, url, image, roles, city }
    }
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ad_status", rename_all = "snake_case")]
pub enum AdStatus {
    Scheduled,
    Running,
    Paused,
    Ended,
}

/// An ad with its schedule and results, as moderators see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdCampaign {
    #[serde(flatten)]
    pub ad: Ad,
    pub status: AdStatus,
    #[schema(required)]
    pub city_id: Option<i32>,
    pub start_date: NaiveDate,
    #[schema(required)]
    pub end_date: Option<NaiveDate>,
    pub impression_count: i64,
    pub tap_count: i64,
}
