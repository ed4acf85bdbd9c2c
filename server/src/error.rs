//! The one error type of the API. Each feature declares its own codes in its `errors.rs`.

use std::{collections::BTreeMap, fmt};

use actix_web::{
    HttpResponse, ResponseError,
    http::{StatusCode, header},
};
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

/// datetime_field_overflow and character_not_in_repertoire: valid in Rust, but not in PostgreSQL.
const UNSTORABLE_VALUE_SQL_STATES: [&str; 2] = ["22008", "22021"];
/// admin_shutdown, crash_shutdown and cannot_connect_now.
const SHUTDOWN_SQL_STATES: [&str; 3] = ["57P01", "57P02", "57P03"];

pub type ApiResult<T> = Result<T, ApiError>;

/// A feature's enum of stable error codes.
pub trait ErrorCode: Serialize {}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CommonErrorCode {
    InvalidRequest,
    Unauthenticated,
    Forbidden,
    NotFound,
    ProfileRequired,
    AccountRestricted,
    PayloadTooLarge,
    RateLimited,
    IdempotencyKeyReused,
    ServiceUnavailable,
    InternalError,
}

impl ErrorCode for CommonErrorCode {}

#[derive(Debug, Serialize)]
pub struct ApiError {
    #[serde(skip)]
    status: StatusCode,
    code: Value,
    message: String,
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    fields: BTreeMap<String, String>,
    #[serde(skip)]
    retry_after_seconds: Option<i64>,
    /// Logged, and never sent to the client.
    #[serde(skip)]
    cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: impl ErrorCode, message: impl Into<String>) -> Self {
        Self {
            status,
            code: json!(code),
            message: message.into(),
            fields: BTreeMap::new(),
            retry_after_seconds: None,
            cause: None,
        }
    }

    pub fn unauthenticated(message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNAUTHORIZED, CommonErrorCode::Unauthenticated, message)
    }

    pub fn forbidden(code: impl ErrorCode, message: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, message)
    }

    /// Also the answer for an entity that exists but is hidden from the caller.
    pub fn not_found(entity_name: &str, id: impl fmt::Display) -> Self {
        Self::new(
            StatusCode::NOT_FOUND,
            CommonErrorCode::NotFound,
            format!("{entity_name} {id} was not found"),
        )
    }

    pub fn conflict(code: impl ErrorCode, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn unprocessable(code: impl ErrorCode, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    pub fn invalid_field(field_name: &str, reason: impl Into<String>) -> Self {
        let reason = reason.into();
        Self::unprocessable(CommonErrorCode::InvalidRequest, format!("{field_name}: {reason}"))
            .with_field(field_name, reason)
    }

    pub fn rate_limited(limit_name: &str, retry_after_seconds: i64) -> Self {
        let message = format!("rate limit {limit_name} exceeded; retry in {retry_after_seconds} seconds");
        Self {
            retry_after_seconds: Some(retry_after_seconds),
            ..Self::new(StatusCode::TOO_MANY_REQUESTS, CommonErrorCode::RateLimited, message)
        }
    }

    pub fn with_field(mut self, field_name: &str, reason: impl Into<String>) -> Self {
        self.fields.insert(field_name.to_owned(), reason.into());
        self
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match &self.cause {
            Some(cause) => write!(formatter, "{cause:#}"),
            None => formatter.write_str(&self.message),
        }
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status);
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(self)
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(cause: anyhow::Error) -> Self {
        Self {
            cause: Some(cause),
            ..Self::new(StatusCode::INTERNAL_SERVER_ERROR, CommonErrorCode::InternalError, "internal error")
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = error.as_database_error().and_then(|error| error.code()).unwrap_or_default();
        if UNSTORABLE_VALUE_SQL_STATES.contains(&sql_state.as_ref()) {
            let message = "a date or text in the request is outside the supported range";
            return Self::unprocessable(CommonErrorCode::InvalidRequest, message);
        }
        let is_shutdown = SHUTDOWN_SQL_STATES.contains(&sql_state.as_ref());
        if !is_shutdown && !matches!(error, sqlx::Error::PoolTimedOut | sqlx::Error::Io(_)) {
            return anyhow::Error::from(error).into();
        }
        let message = "the database is unavailable";
        Self {
            cause: Some(error.into()),
            ..Self::new(StatusCode::SERVICE_UNAVAILABLE, CommonErrorCode::ServiceUnavailable, message)
        }
    }
}

pub trait ConstraintResultExt<T> {
    /// Maps a violation of the named database constraint to an API error.
    fn map_constraint(self, constraint_name: &str, create_error: impl FnOnce() -> ApiError) -> ApiResult<T>;
}

impl<T> ConstraintResultExt<T> for Result<T, sqlx::Error> {
    fn map_constraint(self, constraint_name: &str, create_error: impl FnOnce() -> ApiError) -> ApiResult<T> {
        self.map_err(|error| match error.as_database_error().and_then(|error| error.constraint()) {
            Some(violated_name) if violated_name == constraint_name => create_error(),
            _ => error.into(),
        })
    }
}
