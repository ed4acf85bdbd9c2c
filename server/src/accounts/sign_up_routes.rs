use actix_web::{
    HttpResponse, post,
    web::{Data, Json},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    email_codes::{CodePurpose, consume_code, create_invalid_code_error, enforce_code_limits, enqueue_code},
    models::{EmailAddress, EmailRequest, NewPassword, TokenPair},
    passwords::hash_password,
    sessions::create_session,
};
use crate::{
    error::ApiResult,
    http::{ClientAddress, ValidJson},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignUpRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(dive)]
    password: NewPassword,
    #[garde(custom(require_true))]
    accepts_terms: bool,
    /// The user confirms being 18 or older.
    #[garde(custom(require_true))]
    is_adult: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ConfirmEmailRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(length(max = 20))]
    code: String,
    /// The password typed at sign-up. It is sent again so that a stranger's sign-up for the same
    /// address cannot choose it.
    #[garde(dive)]
    password: NewPassword,
    #[garde(length(chars, max = 100))]
    device_name: Option<String>,
}

fn require_true(value: &bool, _: &()) -> garde::Result {
    if *value { Ok(()) } else { Err(garde::Error::new("must be true")) }
}

/// Starts a sign-up and emails a code. The response is the same for a registered email.
#[utoipa::path(security(()), request_body = SignUpRequest, responses((status = 204)))]
#[post("/auth/sign-up")]
pub async fn sign_up(
    state: Data<AppState>,
    address: ClientAddress,
    ValidJson(request): ValidJson<SignUpRequest>,
) -> ApiResult<HttpResponse> {
    let email = &request.email.0;
    enforce_code_limits(&state, email, &address).await?;
    let password_hash = hash_password(&request.password.0).await?;
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO sign_ups (email, password_hash, created_at) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET password_hash = $2, created_at = $3",
        email,
        password_hash,
        state.clock.now(),
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_code(&mut transaction, email, CodePurpose::ConfirmEmail).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Emails a new confirmation code, which replaces the previous one.
#[utoipa::path(security(()), request_body = EmailRequest, responses((status = 204)))]
#[post("/auth/resend-code")]
pub async fn resend_code(
    state: Data<AppState>,
    address: ClientAddress,
    ValidJson(request): ValidJson<EmailRequest>,
) -> ApiResult<HttpResponse> {
    enforce_code_limits(&state, &request.email.0, &address).await?;
    enqueue_code(&mut *state.pool.acquire().await?, &request.email.0, CodePurpose::ConfirmEmail).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Creates the account and signs it in.
#[utoipa::path(security(()), request_body = ConfirmEmailRequest, responses((status = 200, body = TokenPair)))]
#[post("/auth/confirm-email")]
pub async fn confirm_email(
    state: Data<AppState>,
    ValidJson(request): ValidJson<ConfirmEmailRequest>,
) -> ApiResult<Json<TokenPair>> {
    let email = &request.email.0;
    consume_code(&state, email, CodePurpose::ConfirmEmail, &request.code).await?;
    let password_hash = hash_password(&request.password.0).await?;
    let mut transaction = state.pool.begin().await?;
    let account_id = sqlx::query_scalar!(
        "WITH sign_up AS (DELETE FROM sign_ups WHERE email = $2 RETURNING created_at)
         INSERT INTO accounts (id, email, password_hash, terms_accepted_at, created_at)
         SELECT $1, $2, $3, created_at, $4 FROM sign_up
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        Uuid::now_v7(),
        email,
        password_hash,
        state.clock.now(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_invalid_code_error)?;
    let tokens = create_session(&state, &mut transaction, account_id, request.device_name.as_deref()).await?;
    transaction.commit().await?;
    Ok(Json(tokens))
}
