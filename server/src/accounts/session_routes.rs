use actix_web::{
    HttpResponse, delete, get,
    http::StatusCode,
    post,
    web::{Data, Json, Path},
};
use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    AccountErrorCode, AuthenticatedAccount,
    models::{EmailAddress, LoginSession, TokenPair},
    passwords::verify_password,
    sessions::{create_session, revoke_session, rotate_refresh_token},
    tokens::{TokenKind, decode_token},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{ClientAddress, Page, PageQuery, RateLimit, TimeCursor, ValidJson},
    state::AppState,
};

const EMAIL_LIMIT: RateLimit =
    RateLimit { name: "sign_in_by_email", max_request_count: 30, window: TimeDelta::minutes(15) };
const ADDRESS_LIMIT: RateLimit =
    RateLimit { name: "sign_in_by_address", max_request_count: 600, window: TimeDelta::minutes(15) };

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(length(chars, max = 128))]
    password: String,
    /// Shown in the list of signed-in devices.
    #[garde(length(chars, max = 100))]
    device_name: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshTokenRequest {
    #[garde(skip)]
    refresh_token: String,
}

/// Starts a login session.
#[utoipa::path(security(()), request_body = SignInRequest, responses((status = 200, body = TokenPair)))]
#[post("/auth/sign-in")]
pub async fn sign_in(
    state: Data<AppState>,
    address: ClientAddress,
    ValidJson(request): ValidJson<SignInRequest>,
) -> ApiResult<Json<TokenPair>> {
    let email = &request.email.0;
    ADDRESS_LIMIT.enforce(&state, address.0).await?;
    EMAIL_LIMIT.enforce(&state, email).await?;
    let account = sqlx::query!("SELECT id, password_hash FROM accounts WHERE email = $1", email)
        .fetch_optional(&state.pool)
        .await?;
    let stored_hash = account.as_ref().map(|account| account.password_hash.as_str());
    let is_match = verify_password(&request.password, stored_hash).await?;
    let Some(account) = account.filter(|_| is_match) else {
        return Err(create_sign_in_error(&state, email, &request.password).await?);
    };
    let mut connection = state.pool.acquire().await?;
    Ok(Json(create_session(&state, &mut connection, account.id, request.device_name.as_deref()).await?))
}

async fn create_sign_in_error(state: &AppState, email: &str, password: &str) -> ApiResult<ApiError> {
    let sign_up_hash = sqlx::query_scalar!("SELECT password_hash FROM sign_ups WHERE email = $1", email)
        .fetch_optional(&state.pool)
        .await?;
    Ok(if verify_password(password, sign_up_hash.as_deref()).await? {
        ApiError::forbidden(AccountErrorCode::EmailNotConfirmed, "the sign-up's email is not confirmed")
    } else {
        let message = "email and password do not match an account";
        ApiError::new(StatusCode::UNAUTHORIZED, AccountErrorCode::InvalidCredentials, message)
    })
}

/// Exchanges a refresh token for a new pair. Reusing an old one revokes the login session.
#[utoipa::path(security(()), request_body = RefreshTokenRequest, responses((status = 200, body = TokenPair)))]
#[post("/auth/refresh")]
pub async fn refresh_tokens(
    state: Data<AppState>,
    ValidJson(request): ValidJson<RefreshTokenRequest>,
) -> ApiResult<Json<TokenPair>> {
    Ok(Json(rotate_refresh_token(&state, &request.refresh_token).await?))
}

/// Revokes the refresh token's login session. It needs no access token, which may have expired.
#[utoipa::path(security(()), request_body = RefreshTokenRequest, responses((status = 204)))]
#[post("/auth/sign-out")]
pub async fn sign_out(
    state: Data<AppState>,
    ValidJson(request): ValidJson<RefreshTokenRequest>,
) -> ApiResult<HttpResponse> {
    let claims = decode_token(&state, &request.refresh_token, TokenKind::Refresh)?;
    revoke_session(&state, claims.account_id, claims.session_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the caller's signed-in devices, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<LoginSession>)))]
#[get("/me/login-sessions")]
pub async fn list_login_sessions(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    page: PageQuery,
) -> ApiResult<Json<Page<LoginSession>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let sessions = sqlx::query_as!(
        LoginSession,
        r#"SELECT id, device_name, id = $2 AS "is_current!", refreshed_at AS last_active_at, created_at
           FROM login_sessions
           WHERE account_id = $1 AND (created_at, id) < ($3, $4)
           ORDER BY created_at DESC, id DESC LIMIT $5"#,
        account.id,
        account.session_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(sessions, |row| TimeCursor { time: row.created_at, id: row.id }, |row| row)))
}

/// Signs one of the caller's devices out.
#[utoipa::path(responses((status = 204)))]
#[delete("/me/login-sessions/{sessionId}")]
pub async fn revoke_login_session(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    session_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    if !revoke_session(&state, account.id, *session_id).await? {
        return Err(ApiError::not_found("login session", session_id));
    }
    Ok(HttpResponse::NoContent().finish())
}
