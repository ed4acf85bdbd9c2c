//! The caller's own account, and onboarding.

use actix_web::{
    get, post,
    web::{Data, Json},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{AccountType, UserRecord, UserRole, UserSummary, handle::Handle};
use crate::{
    accounts::{AuthenticatedAccount, UserStatus},
    error::{ApiResult, ConstraintResultExt},
    gazetteer::{City, get_city},
    http::{ValidJson, ValidQuery},
    media::{MediaKind, attach_media},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    id: Uuid,
    email: String,
    status: UserStatus,
    is_moderator: bool,
    /// Null before onboarding.
    #[schema(required)]
    profile: Option<UserSummary>,
    /// The profile's city.
    #[schema(required)]
    city: Option<City>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct CreateProfileRequest {
    #[garde(length(chars, min = 2, max = 40))]
    display_name: String,
    #[garde(dive)]
    handle: Handle,
    role: UserRole,
    account_type: AccountType,
    city_id: i32,
    avatar_key: Option<Uuid>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct HandleQuery {
    #[garde(dive)]
    #[param(value_type = String)]
    handle: Handle,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HandleAvailability {
    /// The handle as it would be stored.
    handle: String,
    is_available: bool,
}

/// Returns the caller's account.
#[utoipa::path(responses((status = 200, body = Account)))]
#[get("/me")]
pub async fn get_account(state: Data<AppState>, account: AuthenticatedAccount) -> ApiResult<Json<Account>> {
    Ok(Json(load_account(&state, account.id).await?))
}

/// Completes onboarding. A repeat returns the existing profile unchanged.
#[utoipa::path(request_body = CreateProfileRequest, responses((status = 200, body = Account)))]
#[post("/me/profile")]
pub async fn create_profile(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    ValidJson(request): ValidJson<CreateProfileRequest>,
) -> ApiResult<Json<Account>> {
    if account.status.is_none() {
        insert_profile(&state, account.id, &request).await?;
    }
    Ok(Json(load_account(&state, account.id).await?))
}

/// Tells whether the caller can take a handle.
#[utoipa::path(params(HandleQuery), responses((status = 200, body = HandleAvailability)))]
#[get("/handle-availability")]
pub async fn get_handle_availability(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    ValidQuery(query): ValidQuery<HandleQuery>,
) -> ApiResult<Json<HandleAvailability>> {
    let is_available = sqlx::query_scalar!(
        r#"SELECT NOT EXISTS (SELECT FROM users WHERE handle = $1 AND id <> $2) AS "is_available!""#,
        query.handle.0,
        account.id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(HandleAvailability { handle: query.handle.0, is_available }))
}

async fn insert_profile(state: &AppState, account_id: Uuid, request: &CreateProfileRequest) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let city = get_city(&mut *transaction, request.city_id).await?;
    attach_media(&mut transaction, account_id, MediaKind::Image, request.avatar_key.as_slice()).await?;
    sqlx::query!(
        "INSERT INTO users (id, handle, display_name, role, account_type, city_id, city, avatar_key, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO NOTHING",
        account_id,
        request.handle.0,
        request.display_name,
        request.role as UserRole,
        request.account_type as AccountType,
        city.id,
        city.name,
        request.avatar_key,
        state.clock.now(),
    )
    .execute(&mut *transaction)
    .await
    .map_constraint("users_handle_unique", || request.handle.create_taken_error())?;
    Ok(transaction.commit().await?)
}

pub async fn load_account(state: &AppState, account_id: Uuid) -> ApiResult<Account> {
    let row = sqlx::query!(
        r#"SELECT email, users.is_moderator AS "is_moderator?", users.city_id,
                  (SELECT record FROM user_records record WHERE record.id = $1) AS "profile: UserRecord"
           FROM accounts LEFT JOIN users USING (id)
           WHERE id = $1"#,
        account_id,
    )
    .fetch_one(&state.pool)
    .await?;
    let city = match row.city_id {
        Some(city_id) => Some(get_city(&state.pool, city_id).await?),
        None => None,
    };
    Ok(Account {
        id: account_id,
        email: row.email,
        status: row.profile.as_ref().map_or(UserStatus::Active, |profile| profile.status),
        is_moderator: row.is_moderator.unwrap_or(false),
        profile: row.profile.map(|profile| profile.into_summary(&state.create_media_signer())),
        city,
    })
}
