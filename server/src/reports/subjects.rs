//! How each kind of content is read for a report, named and removed. A new kind adds an arm to each `match`.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::{self, SubjectContent};
use crate::{
    ads, casting,
    catalog::{self, CatalogItemType},
    chat,
    error::{ApiError, ApiResult},
    group_deletion, posts, projects,
    subject::SubjectType,
    users,
};

/// The part of `SubjectType` that can be reported.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "subject_type", rename_all = "snake_case")]
pub enum ReportSubjectType {
    User,
    Post,
    Comment,
    Message,
    Group,
    Project,
    Listing,
    Location,
    CastingCall,
    Ad,
    Review,
}

impl From<ReportSubjectType> for SubjectType {
    fn from(subject_type: ReportSubjectType) -> Self {
        match subject_type {
            ReportSubjectType::User => Self::User,
            ReportSubjectType::Post => Self::Post,
            ReportSubjectType::Comment => Self::Comment,
            ReportSubjectType::Message => Self::Message,
            ReportSubjectType::Group => Self::Group,
            ReportSubjectType::Project => Self::Project,
            ReportSubjectType::Listing => Self::Listing,
            ReportSubjectType::Location => Self::Location,
            ReportSubjectType::CastingCall => Self::CastingCall,
            ReportSubjectType::Ad => Self::Ad,
            ReportSubjectType::Review => Self::Review,
        }
    }
}

impl ReportSubjectType {
    /// What a removal takes away, in the user's words. It follows "your".
    pub fn describe_content(self) -> &'static str {
        match self {
            Self::User => "profile photo and details",
            Self::Post => "post",
            Self::Comment => "comment",
            Self::Message => "message",
            Self::Group => "group",
            Self::Project => "project",
            Self::Listing => "listing",
            Self::Location => "location",
            Self::CastingCall => "casting call",
            Self::Ad => "ad",
            Self::Review => "review text",
        }
    }
}

/// Fails with 404 unless `viewer_id` can see the subject.
pub async fn get_visible_content(
    pool: &PgPool,
    viewer_id: Uuid,
    subject_type: ReportSubjectType,
    subject_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<SubjectContent> {
    let content = match subject_type {
        ReportSubjectType::User => content::find_user(pool, viewer_id, subject_id).await,
        ReportSubjectType::Post => content::find_post(pool, viewer_id, subject_id, now).await,
        ReportSubjectType::Comment => content::find_comment(pool, viewer_id, subject_id, now).await,
        ReportSubjectType::Message => content::find_message(pool, viewer_id, subject_id).await,
        ReportSubjectType::Group => content::find_group(pool, viewer_id, subject_id).await,
        ReportSubjectType::Project => content::find_project(pool, viewer_id, subject_id).await,
        ReportSubjectType::Listing => {
            content::find_item(pool, viewer_id, subject_id, CatalogItemType::Listing).await
        }
        ReportSubjectType::Location => {
            content::find_item(pool, viewer_id, subject_id, CatalogItemType::Location).await
        }
        ReportSubjectType::CastingCall => content::find_casting_call(pool, viewer_id, subject_id).await,
        ReportSubjectType::Ad => content::find_ad(pool, viewer_id, subject_id, now).await,
        ReportSubjectType::Review => content::find_review(pool, viewer_id, subject_id).await,
    };
    content?.ok_or_else(|| ApiError::not_found("subject", subject_id))
}

/// Succeeds when the author has already deleted the subject.
pub async fn remove_content(
    transaction: &mut PgConnection,
    subject_type: ReportSubjectType,
    subject_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    match subject_type {
        ReportSubjectType::User => users::remove_user(transaction, subject_id, now).await,
        ReportSubjectType::Post => posts::remove_post(transaction, subject_id, now).await,
        ReportSubjectType::Comment => posts::remove_comment(transaction, subject_id).await,
        ReportSubjectType::Message => chat::remove_message(transaction, subject_id, now).await,
        ReportSubjectType::Group => group_deletion::remove_group(transaction, subject_id, now).await,
        ReportSubjectType::Project => projects::remove_project(transaction, subject_id, now).await,
        ReportSubjectType::Listing | ReportSubjectType::Location => {
            catalog::remove_item(transaction, subject_id, now).await
        }
        ReportSubjectType::CastingCall => casting::remove_casting_call(transaction, subject_id, now).await,
        ReportSubjectType::Ad => ads::remove_ad(transaction, subject_id, now).await,
        ReportSubjectType::Review => remove_review_text(transaction, subject_id).await,
    }
}

/// The stars stay, because they record a completed order.
async fn remove_review_text(transaction: &mut PgConnection, review_id: Uuid) -> ApiResult<()> {
    sqlx::query!("UPDATE reviews SET text = '' WHERE id = $1", review_id).execute(transaction).await?;
    Ok(())
}
