use actix_web::{
    HttpResponse, post,
    web::{Data, Json},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    AuthenticatedAccount,
    email_codes::{CodePurpose, consume_code, create_invalid_code_error, enforce_code_limits, enqueue_code},
    models::{EmailAddress, EmailRequest, NewPassword, TokenPair},
    passwords::{hash_password, require_current_password},
    sessions::{create_session, revoke_other_sessions},
};
use crate::{
    error::ApiResult,
    http::{ClientAddress, ValidJson},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ResetPasswordRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(length(max = 20))]
    code: String,
    #[garde(dive)]
    new_password: NewPassword,
    #[garde(length(chars, max = 100))]
    device_name: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChangePasswordRequest {
    #[garde(length(chars, max = 128))]
    current_password: String,
    #[garde(dive)]
    new_password: NewPassword,
}

/// Emails a reset code if the address has an account. The response is the same either way.
#[utoipa::path(security(()), request_body = EmailRequest, responses((status = 204)))]
#[post("/auth/request-password-reset")]
pub async fn request_password_reset(
    state: Data<AppState>,
    address: ClientAddress,
    ValidJson(request): ValidJson<EmailRequest>,
) -> ApiResult<HttpResponse> {
    enforce_code_limits(&state, &request.email.0, &address).await?;
    enqueue_code(&mut *state.pool.acquire().await?, &request.email.0, CodePurpose::ResetPassword).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sets a new password, revokes every login session and starts a new one.
#[utoipa::path(security(()), request_body = ResetPasswordRequest, responses((status = 200, body = TokenPair)))]
#[post("/auth/reset-password")]
pub async fn reset_password(
    state: Data<AppState>,
    ValidJson(request): ValidJson<ResetPasswordRequest>,
) -> ApiResult<Json<TokenPair>> {
    consume_code(&state, &request.email.0, CodePurpose::ResetPassword, &request.code).await?;
    let password_hash = hash_password(&request.new_password.0).await?;
    let mut transaction = state.pool.begin().await?;
    let account_id = sqlx::query_scalar!(
        "UPDATE accounts SET password_hash = $2 WHERE email = $1 RETURNING id",
        request.email.0,
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_invalid_code_error)?;
    revoke_other_sessions(&mut transaction, account_id, None).await?;
    let tokens = create_session(&state, &mut transaction, account_id, request.device_name.as_deref()).await?;
    transaction.commit().await?;
    Ok(Json(tokens))
}

/// Changes the password and revokes the caller's other login sessions.
#[utoipa::path(request_body = ChangePasswordRequest, responses((status = 204)))]
#[post("/auth/change-password")]
pub async fn change_password(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    ValidJson(request): ValidJson<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    require_current_password(&state, account.id, &request.current_password).await?;
    let password_hash = hash_password(&request.new_password.0).await?;
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("UPDATE accounts SET password_hash = $2 WHERE id = $1", account.id, password_hash)
        .execute(&mut *transaction)
        .await?;
    revoke_other_sessions(&mut transaction, account.id, Some(account.session_id)).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
