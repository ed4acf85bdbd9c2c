use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::UserStatus;

/// A row of `user_histories`: the counts of past decisions about a user.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "user_histories")]
pub struct UserHistory {
    user_id: Uuid,
    status: UserStatus,
    joined_at: DateTime<Utc>,
    removal_count: i64,
    suspension_count: i64,
    rejection_count: i64,
    dismissal_count: i64,
}
