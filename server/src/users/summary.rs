use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    accounts::UserStatus,
    error::{ApiError, ApiResult},
    media::{Media, MediaRecord, MediaSigner},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "user_role")]
pub enum UserRole {
    Artist,
    Director,
    Crew,
    Vendor,
    Photographer,
    Creator,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "account_type", rename_all = "snake_case")]
pub enum AccountType {
    Person,
    Company,
}

/// A row of `user_records` or `visible_users`.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "user_records")]
pub struct UserRecord {
    pub id: Uuid,
    pub handle: String,
    pub display_name: String,
    pub role: UserRole,
    pub account_type: AccountType,
    pub city: String,
    pub verified: bool,
    pub status: UserStatus,
    pub avatar: Option<MediaRecord>,
}

/// A user as shown beside their content.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserSummary {
    pub id: Uuid,
    pub handle: String,
    pub display_name: String,
    pub role: UserRole,
    pub account_type: AccountType,
    pub city: String,
    pub verified: bool,
    #[schema(required)]
    pub avatar: Option<Media>,
}

impl UserRecord {
    pub fn into_summary(self, signer: &MediaSigner) -> UserSummary {
        UserSummary {
            id: self.id,
            handle: self.handle,
            display_name: self.display_name,
            role: self.role,
            account_type: self.account_type,
            city: self.city,
            verified: self.verified,
            avatar: self.avatar.map(|avatar| signer.sign_media(avatar)),
        }
    }
}

/// Fails with 404 when the user is unknown, inactive, or blocked in either direction.
pub async fn get_visible_user(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<UserRecord> {
    sqlx::query_scalar!(
        r#"SELECT visible_user AS "user!: UserRecord" FROM visible_users($1) visible_user WHERE id = $2"#,
        viewer_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("user", user_id))
}
