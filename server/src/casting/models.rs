use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{catalog::MAX_AMOUNT_MINOR, users::UserSummary};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "casting_call_status", rename_all = "snake_case")]
pub enum CastingCallStatus {
    Draft,
    Open,
    Closed,
    Removed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "production_type", rename_all = "snake_case")]
pub enum ProductionType {
    FeatureFilm,
    ShortFilm,
    Series,
    Commercial,
    MusicVideo,
    Documentary,
    Theatre,
    PhotoShoot,
    Other,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "pay_unit", rename_all = "snake_case")]
pub enum PayUnit {
    Hour,
    Day,
    Flat,
}

/// What the applicant sees.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "application_status", rename_all = "snake_case")]
pub enum ApplicationStatus {
    Submitted,
    Viewed,
    Shortlisted,
    Hired,
    Rejected,
    Withdrawn,
}

/// Where the call's creator has put an applicant.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "applicant_stage", rename_all = "snake_case")]
pub enum ApplicantStage {
    New,
    Shortlisted,
    Hired,
    Rejected,
}

#[derive(Clone, Copy, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CastingPay {
    #[garde(range(min = 1, max = MAX_AMOUNT_MINOR))]
    pub amount_minor: i64,
    pub unit: PayUnit,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct ApplicationReference {
    pub id: Uuid,
    pub status: ApplicationStatus,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct ApplicantCounts {
    pub new: i64,
    pub shortlisted: i64,
    pub hired: i64,
    pub rejected: i64,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CastingCall {
    pub id: Uuid,
    pub creator: UserSummary,
    pub status: CastingCallStatus,
    pub title: String,
    pub role_needed: String,
    pub description: String,
    pub production_type: ProductionType,
    pub skills: Vec<String>,
    /// Null for any age.
    #[schema(required)]
    pub age_min: Option<i32>,
    #[schema(required)]
    pub age_max: Option<i32>,
    pub city_id: i32,
    pub city: String,
    /// The last day to apply, in the city's time zone.
    pub deadline: NaiveDate,
    /// 0 on the deadline day, and negative after it.
    pub remaining_day_count: i32,
    pub is_accepting_applications: bool,
    /// Null for unpaid work.
    #[schema(required)]
    pub pay: Option<CastingPay>,
    pub currency: String,
    #[schema(required)]
    pub shoot_start_date: Option<NaiveDate>,
    #[schema(required)]
    pub shoot_end_date: Option<NaiveDate>,
    pub application_count: i64,
    /// Whether the call fits the caller's profile.
    pub is_match: bool,
    pub is_invited: bool,
    #[schema(required)]
    pub own_application: Option<ApplicationReference>,
    /// Null unless the caller is the creator.
    #[schema(required)]
    pub applicant_counts: Option<ApplicantCounts>,
    #[schema(required)]
    pub closed_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}
