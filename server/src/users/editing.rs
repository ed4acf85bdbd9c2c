use std::collections::HashSet;

use actix_web::{
    put,
    web::{Data, Json},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    AccountType, Handle, UserRole,
    account_routes::{Account, load_account},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, ConstraintResultExt},
    gazetteer::get_city,
    http::ValidJson,
    media::{release_media, replace_images},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct UpdateProfileRequest {
    #[garde(length(chars, min = 2, max = 40))]
    display_name: String,
    #[garde(dive)]
    handle: Handle,
    role: UserRole,
    account_type: AccountType,
    city_id: i32,
    /// The current key to keep the avatar, a new upload's key to replace it, or null to remove it.
    avatar_key: Option<Uuid>,
    #[garde(length(chars, max = 500))]
    bio: String,
    #[garde(length(max = 20), inner(length(chars, min = 1, max = 40)))]
    skills: Vec<String>,
    #[garde(length(max = 10), inner(length(chars, min = 1, max = 40)))]
    disciplines: Vec<String>,
    #[garde(length(max = 10), inner(length(chars, min = 1, max = 40)))]
    languages: Vec<String>,
    /// The playing age. Both ends are set, or neither.
    #[garde(range(min = 1, max = 100))]
    age_min: Option<i32>,
    #[garde(range(min = 1, max = 100))]
    age_max: Option<i32>,
}

/// Replaces the caller's profile.
#[utoipa::path(request_body = UpdateProfileRequest, responses((status = 200, body = Account)))]
#[put("/me/profile")]
pub async fn update_profile(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidJson(request): ValidJson<UpdateProfileRequest>,
) -> ApiResult<Json<Account>> {
    validate_age_range(request.age_min, request.age_max)?;
    let mut transaction = state.pool.begin().await?;
    let city = get_city(&mut *transaction, request.city_id).await?;
    let old_avatar_key = lock_avatar_key(&mut transaction, user.id).await?;
    let (old_keys, new_keys) = (old_avatar_key.as_slice(), request.avatar_key.as_slice());
    replace_images(&mut transaction, user.id, old_keys, new_keys, state.clock.now()).await?;
    sqlx::query!(
        "UPDATE users SET handle = $2, display_name = $3, role = $4, account_type = $5, city_id = $6, city = $7,
                          avatar_key = $8, bio = $9, skills = $10, disciplines = $11, languages = $12,
                          age_min = $13, age_max = $14
         WHERE id = $1",
        user.id,
        request.handle.0,
        request.display_name,
        request.role as UserRole,
        request.account_type as AccountType,
        city.id,
        city.name,
        request.avatar_key,
        request.bio,
        &deduplicate_labels(request.skills),
        &deduplicate_labels(request.disciplines),
        &deduplicate_labels(request.languages),
        request.age_min,
        request.age_max,
    )
    .execute(&mut *transaction)
    .await
    .map_constraint("users_handle_unique", || request.handle.create_taken_error())?;
    transaction.commit().await?;
    Ok(Json(load_account(&state, user.id).await?))
}

/// Removes a profile's avatar, bio and labels. The account stays; suspension is a separate decision.
pub async fn remove_user(transaction: &mut PgConnection, user_id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
    let avatar_key = lock_avatar_key(transaction, user_id).await?;
    release_media(transaction, avatar_key.as_slice(), now).await?;
    sqlx::query!(
        "UPDATE users SET avatar_key = NULL, bio = '', skills = '{}', disciplines = '{}', languages = '{}'
         WHERE id = $1",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn lock_avatar_key(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<Option<Uuid>> {
    sqlx::query_scalar!("SELECT avatar_key FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id)
        .fetch_optional(transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("user", user_id))
}

pub fn validate_age_range(age_min: Option<i32>, age_max: Option<i32>) -> ApiResult<()> {
    match (age_min, age_max) {
        (Some(_), None) => Err(ApiError::invalid_field("ageMax", "is required with ageMin")),
        (None, Some(_)) => Err(ApiError::invalid_field("ageMin", "is required with ageMax")),
        (Some(age_min), Some(age_max)) if age_min > age_max => {
            Err(ApiError::invalid_field("ageMax", format!("{age_max} is less than ageMin ({age_min})")))
        }
        _ => Ok(()),
    }
}

/// Keeps the first of the labels that differ only in case.
pub fn deduplicate_labels(mut labels: Vec<String>) -> Vec<String> {
    let mut seen_labels = HashSet::new();
    labels.retain(|label| seen_labels.insert(label.to_lowercase()));
    labels
}
