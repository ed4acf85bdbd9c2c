use actix_web::{
    get, put,
    web::{Data, Json},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::NotificationKind;
use crate::{accounts::AuthenticatedAccount, error::ApiResult, http::ValidJson, state::AppState};

/// What a user can turn off: a kind's emails, or the in-app notifications of matching casting calls.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_category", rename_all = "snake_case")]
pub enum NotificationCategory {
    OrderEmail,
    DisputeEmail,
    ApplicationEmail,
    VerificationEmail,
    ModerationEmail,
    WalletEmail,
    CastingMatch,
}

impl NotificationCategory {
    pub fn from_kind(kind: NotificationKind) -> Option<Self> {
        match kind {
            NotificationKind::Order => Some(Self::OrderEmail),
            NotificationKind::Dispute => Some(Self::DisputeEmail),
            NotificationKind::Application => Some(Self::ApplicationEmail),
            NotificationKind::Verification => Some(Self::VerificationEmail),
            NotificationKind::Moderation => Some(Self::ModerationEmail),
            NotificationKind::Wallet => Some(Self::WalletEmail),
            NotificationKind::CastingMatch => Some(Self::CastingMatch),
            _ => None,
        }
    }

    /// `None` for a category that sends no email.
    pub fn get_email_subject(self) -> Option<&'static str> {
        match self {
            Self::OrderEmail => Some("An update on your Setfolk order"),
            Self::DisputeEmail => Some("An update on your Setfolk dispute"),
            Self::ApplicationEmail => Some("An update on a Setfolk audition"),
            Self::VerificationEmail => Some("An update on your Setfolk verification"),
            Self::ModerationEmail => Some("A decision from Setfolk's moderators"),
            Self::WalletEmail => Some("An update on your Setfolk wallet"),
            Self::CastingMatch => None,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    disabled_categories: Vec<NotificationCategory>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct UpdateNotificationPreferenceRequest {
    category: NotificationCategory,
    is_enabled: bool,
}

/// Returns the categories that the caller turned off.
#[utoipa::path(responses((status = 200, body = NotificationPreferences)))]
#[get("/me/notification-preferences")]
pub async fn get_notification_preferences(
    state: Data<AppState>,
    account: AuthenticatedAccount,
) -> ApiResult<Json<NotificationPreferences>> {
    Ok(Json(load_preferences(&state.pool, account.id).await?))
}

/// Turns one category on or off.
#[utoipa::path(
    request_body = UpdateNotificationPreferenceRequest,
    responses((status = 200, body = NotificationPreferences)),
)]
#[put("/me/notification-preferences")]
pub async fn update_notification_preference(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    ValidJson(request): ValidJson<UpdateNotificationPreferenceRequest>,
) -> ApiResult<Json<NotificationPreferences>> {
    let statement = if request.is_enabled {
        sqlx::query!(
            "DELETE FROM disabled_notification_categories WHERE user_id = $1 AND category = $2",
            account.id,
            request.category as NotificationCategory,
        )
    } else {
        sqlx::query!(
            "INSERT INTO disabled_notification_categories (user_id, category)
             SELECT id, $2 FROM users WHERE id = $1 ON CONFLICT DO NOTHING",
            account.id,
            request.category as NotificationCategory,
        )
    };
    statement.execute(&state.pool).await?;
    Ok(Json(load_preferences(&state.pool, account.id).await?))
}

pub async fn load_preferences(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> ApiResult<NotificationPreferences> {
    let disabled_categories = sqlx::query_scalar!(
        r#"SELECT category AS "category: NotificationCategory" FROM disabled_notification_categories
           WHERE user_id = $1 ORDER BY category"#,
        user_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(NotificationPreferences { disabled_categories })
}
