use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_status", rename_all = "snake_case")]
pub enum UserStatus {
    Active,
    Suspended,
    /// Hidden, and erased once no money is held for the user.
    Deleting,
    Deleted,
}

/// An email address in lower case.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(from = "String")]
#[garde(transparent)]
pub struct EmailAddress(#[garde(email, length(max = 254))] pub String);

impl From<String> for EmailAddress {
    fn from(address: String) -> Self {
        Self(address.to_lowercase())
    }
}

/// A password of 10 to 128 characters.
#[derive(Deserialize, Validate, ToSchema)]
#[garde(transparent)]
pub struct NewPassword(#[garde(length(chars, min = 10, max = 128))] pub String);

#[derive(Deserialize, Validate, ToSchema)]
pub struct EmailRequest {
    #[garde(dive)]
    pub email: EmailAddress,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TokenPair {
    pub access_token: String,
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoginSession {
    pub id: Uuid,
    #[schema(required)]
    pub device_name: Option<String>,
    pub is_current: bool,
    pub last_active_at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
}
