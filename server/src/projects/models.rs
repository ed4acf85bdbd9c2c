use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    casting::ProductionType,
    media::{Media, MediaRecord, MediaSigner},
    users::{UserRecord, UserSummary},
};

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "project_visibility", rename_all = "snake_case")]
pub enum ProjectVisibility {
    Public,
    #[default]
    Private,
}

/// A row of `project_records`.
#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "project_records")]
pub struct ProjectRecord {
    id: Uuid,
    title: String,
    logline: String,
    production_type: Option<ProductionType>,
    visibility: ProjectVisibility,
    city_id: Option<i32>,
    city: Option<String>,
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
    cover: Option<MediaRecord>,
    owner: UserRecord,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Project {
    pub id: Uuid,
    pub title: String,
    pub logline: String,
    #[schema(required)]
    pub production_type: Option<ProductionType>,
    pub visibility: ProjectVisibility,
    #[schema(required)]
    pub city_id: Option<i32>,
    #[schema(required)]
    pub city: Option<String>,
    /// With `endDate`, the shoot dates.
    #[schema(required)]
    pub start_date: Option<NaiveDate>,
    #[schema(required)]
    pub end_date: Option<NaiveDate>,
    #[schema(required)]
    pub cover: Option<Media>,
    pub owner: UserSummary,
}

impl ProjectRecord {
    pub fn into_project(self, signer: &MediaSigner) -> Project {
        Project {
            id: self.id,
            title: self.title,
            logline: self.logline,
            production_type: self.production_type,
            visibility: self.visibility,
            city_id: self.city_id,
            city: self.city,
            start_date: self.start_date,
            end_date: self.end_date,
            cover: self.cover.map(|cover| signer.sign_media(cover)),
            owner: self.owner.into_summary(signer),
        }
    }
}
