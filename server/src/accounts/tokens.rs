use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::models::TokenPair;
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
pub const REFRESH_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum TokenKind {
    Access,
    Refresh,
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Claims {
    #[serde(rename = "sub")]
    pub account_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
    pub kind: TokenKind,
    pub generation: i32,
    /// Only shows the Admin Queue. The server reads the role from the database.
    pub is_moderator: bool,
}

pub struct TokenSubject {
    pub account_id: Uuid,
    pub session_id: Uuid,
    pub generation: i32,
    pub is_moderator: bool,
}

pub fn issue_tokens(state: &AppState, subject: &TokenSubject) -> anyhow::Result<TokenPair> {
    let key = EncodingKey::from_secret(state.config.secret_key.as_bytes())?;
    let encode_token = |kind: TokenKind, lifetime: TimeDelta| {
        let claims = Claims {
            account_id: subject.account_id,
            session_id: subject.session_id,
            expires_at: state.clock.now() + lifetime,
            kind,
            generation: subject.generation,
            is_moderator: subject.is_moderator,
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &key)
    };
    Ok(TokenPair {
        access_token: encode_token(TokenKind::Access, ACCESS_TOKEN_LIFETIME)?,
        refresh_token: encode_token(TokenKind::Refresh, REFRESH_TOKEN_LIFETIME)?,
    })
}

pub fn decode_token(state: &AppState, token: &str, expected_kind: TokenKind) -> ApiResult<Claims> {
    let mut validation = Validation::new(Algorithm::HS256);
    // jsonwebtoken would read the system time and allow 60 more seconds.
    validation.validate_exp = false;
    let key = DecodingKey::from_secret(state.config.secret_key.as_bytes()).map_err(anyhow::Error::from)?;
    let claims = jsonwebtoken::decode::<Claims>(token, &key, &validation)
        .map_err(|_| ApiError::unauthenticated("the token is malformed or its signature is invalid"))?
        .claims;
    if claims.kind != expected_kind {
        return Err(ApiError::unauthenticated(format!(
            "token kind {:?} is not {expected_kind:?}",
            claims.kind
        )));
    }
    if claims.expires_at <= state.clock.now() {
        return Err(ApiError::unauthenticated(format!("the token expired at {}", claims.expires_at)));
    }
    Ok(claims)
}
