use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{UserRecord, UserSummary};
use crate::{
    http::{Page, PageQuery, TimeCursor},
    media::MediaSigner,
    state::AppState,
};

/// A row of `visible_people`.
#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "person_record")]
pub struct PersonRecord {
    pub id: Uuid,
    pub summary: UserRecord,
    pub disciplines: Vec<String>,
    pub skills: Vec<String>,
    pub age_min: Option<i32>,
    pub age_max: Option<i32>,
    pub is_following: bool,
}

/// A user as shown in a list of people.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Person {
    #[serde(flatten)]
    pub summary: UserSummary,
    pub disciplines: Vec<String>,
    pub skills: Vec<String>,
    #[schema(required)]
    pub age_min: Option<i32>,
    #[schema(required)]
    pub age_max: Option<i32>,
    /// Whether the caller follows this user.
    pub is_following: bool,
}

impl PersonRecord {
    pub fn into_person(self, signer: &MediaSigner) -> Person {
        Person {
            summary: self.summary.into_summary(signer),
            disciplines: self.disciplines,
            skills: self.skills,
            age_min: self.age_min,
            age_max: self.age_max,
            is_following: self.is_following,
        }
    }
}

/// A row of a list of people that is ordered by `created_at` and then by user id.
pub struct PersonRow {
    pub person: PersonRecord,
    pub created_at: DateTime<Utc>,
}

pub fn build_people_page(state: &AppState, page: &PageQuery, rows: Vec<PersonRow>) -> Page<Person> {
    let signer = state.create_media_signer();
    page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.person.id },
        |row| row.person.into_person(&signer),
    )
}
