//! A handler states its permission by taking one of these. Each checks the database, so a revoked
//! session, a suspension or a lost role applies from the next request.

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header::AUTHORIZATION};
use chrono::{DateTime, Utc};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::{
    UserStatus,
    tokens::{TokenKind, decode_token},
};
use crate::{
    error::{ApiError, ApiResult, CommonErrorCode},
    http::get_app_state,
    state::AppState,
};

/// Any signed-in caller: also one who has no profile yet, is suspended or is deleting the account.
#[derive(Clone, Copy)]
pub struct AuthenticatedAccount {
    pub id: Uuid,
    pub session_id: Uuid,
    pub token_expires_at: DateTime<Utc>,
    /// `None` before onboarding.
    pub status: Option<UserStatus>,
    pub is_moderator: bool,
}

/// A signed-in caller with an active profile.
#[derive(Clone, Copy)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub is_moderator: bool,
}

/// An active user who holds the moderator role.
#[derive(Clone, Copy)]
pub struct Moderator {
    pub id: Uuid,
}

impl AuthenticatedAccount {
    pub fn require_active_user(&self) -> ApiResult<AuthenticatedUser> {
        match self.status {
            Some(UserStatus::Active) => {
                Ok(AuthenticatedUser { id: self.id, is_moderator: self.is_moderator })
            }
            Some(status) => Err(ApiError::forbidden(
                CommonErrorCode::AccountRestricted,
                format!("user status is {status:?}"),
            )),
            None => Err(ApiError::forbidden(CommonErrorCode::ProfileRequired, "the account has no profile")),
        }
    }
}

pub async fn authenticate_token(state: &AppState, access_token: &str) -> ApiResult<AuthenticatedAccount> {
    let claims = decode_token(state, access_token, TokenKind::Access)?;
    let session = sqlx::query!(
        r#"SELECT users.status AS "status?: UserStatus", users.is_moderator AS "is_moderator?"
           FROM login_sessions LEFT JOIN users ON users.id = account_id
           WHERE login_sessions.id = $1"#,
        claims.session_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::unauthenticated("the login session is revoked"))?;
    Ok(AuthenticatedAccount {
        id: claims.account_id,
        session_id: claims.session_id,
        token_expires_at: claims.expires_at,
        status: session.status,
        is_moderator: session.is_moderator.unwrap_or(false),
    })
}

impl FromRequest for AuthenticatedAccount {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let header = request.headers().get(AUTHORIZATION).and_then(|value| value.to_str().ok());
            let access_token = header
                .and_then(|value| value.strip_prefix("Bearer "))
                .ok_or_else(|| ApiError::unauthenticated("the Authorization header has no bearer token"))?;
            authenticate_token(&get_app_state(&request), access_token).await
        })
    }
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let account = AuthenticatedAccount::from_request(request, payload);
        Box::pin(async move { account.await?.require_active_user() })
    }
}

impl FromRequest for Moderator {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let user = AuthenticatedUser::from_request(request, payload);
        Box::pin(async move {
            let user = user.await?;
            if !user.is_moderator {
                return Err(ApiError::forbidden(
                    CommonErrorCode::Forbidden,
                    "the moderator role is required",
                ));
            }
            Ok(Self { id: user.id })
        })
    }
}
