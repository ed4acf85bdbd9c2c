//! Extractors that normalize and validate input before a handler sees it.

use std::future::{Ready, ready};

use actix_web::{
    FromRequest, HttpRequest,
    dev::Payload,
    http::StatusCode,
    web::{self, Bytes},
};
use futures_util::future::LocalBoxFuture;
use garde::Validate;
use serde::de::DeserializeOwned;
use serde_json::Value;

use crate::{
    error::{ApiError, ApiResult, CommonErrorCode},
    text::normalize_text,
};

const MAX_JSON_BYTES: usize = 256 * 1024;
const NUL_REASON: &str = "must not contain U+0000";

/// A JSON body whose strings have passed `normalize_text` and whose garde rules hold.
pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()> + 'static> FromRequest for ValidJson<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = read_body(request, payload);
        Box::pin(async move { parse_json_body(&body.await?).map(Self) })
    }
}

/// Query parameters whose garde rules hold. A repeated parameter fills a `Vec`.
pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_query(request.query_string()).and_then(validate).map(Self))
    }
}

pub(super) fn parse_query<T: DeserializeOwned>(query_string: &str) -> ApiResult<T> {
    if query_string.contains("%00") {
        return Err(ApiError::invalid_field("query", NUL_REASON));
    }
    actix_web_lab::extract::Query::<T>::from_query(query_string)
        .map(|query| query.into_inner())
        .map_err(|error| ApiError::invalid_field(&error.path().to_string(), error.source().to_string()))
}

pub(super) fn read_body(
    request: &HttpRequest,
    payload: &mut Payload,
) -> LocalBoxFuture<'static, ApiResult<Bytes>> {
    let payload = web::Payload::from_request(request, payload);
    Box::pin(async move {
        let create_read_error = |error| create_malformed_body_error(format!("cannot read the body: {error}"));
        let payload = payload.await.map_err(create_read_error)?;
        let body = payload.to_bytes_limited(MAX_JSON_BYTES).await.map_err(|_| {
            let message = format!("the JSON body exceeds {MAX_JSON_BYTES} bytes");
            ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, CommonErrorCode::PayloadTooLarge, message)
        })?;
        body.map_err(create_read_error)
    })
}

pub(super) fn parse_json_body<T: DeserializeOwned + Validate<Context = ()>>(body: &[u8]) -> ApiResult<T> {
    let value = serde_json::from_slice(body)
        .map_err(|error| create_malformed_body_error(format!("the body is not JSON: {error}")))?;
    parse_json_value(value)
}

/// Applies the rules of `ValidJson` to a payload that did not arrive over HTTP.
pub fn parse_json_value<T: DeserializeOwned + Validate<Context = ()>>(mut value: Value) -> ApiResult<T> {
    normalize_strings("body", &mut value)?;
    let input = serde_path_to_error::deserialize(value)
        .map_err(|error| ApiError::invalid_field(&error.path().to_string(), error.inner().to_string()))?;
    validate(input)
}

fn normalize_strings(field_name: &str, value: &mut Value) -> ApiResult<()> {
    match value {
        Value::String(text) if text.contains('\0') => {
            return Err(ApiError::invalid_field(field_name, NUL_REASON));
        }
        // Spaces around a password are part of it.
        Value::String(_) if field_name == "password" || field_name.ends_with("Password") => {}
        Value::String(text) => *text = normalize_text(text),
        Value::Array(items) => items.iter_mut().try_for_each(|item| normalize_strings(field_name, item))?,
        Value::Object(fields) => {
            fields.iter_mut().try_for_each(|(name, item)| normalize_strings(name, item))?
        }
        _ => {}
    }
    Ok(())
}

fn validate<T: Validate<Context = ()>>(input: T) -> ApiResult<T> {
    let Err(report) = input.validate() else { return Ok(input) };
    let fields: Vec<(String, &str)> = report
        .iter()
        .map(|(path, error)| (convert_to_camel_case(&path.to_string()), error.message()))
        .collect();
    let descriptions: Vec<String> = fields.iter().map(|(name, reason)| format!("{name}: {reason}")).collect();
    let error = ApiError::unprocessable(CommonErrorCode::InvalidRequest, descriptions.join("; "));
    Err(fields.into_iter().fold(error, |error, (name, reason)| error.with_field(&name, reason)))
}

fn convert_to_camel_case(snake_case_name: &str) -> String {
    let mut words = snake_case_name.split('_');
    let mut name = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        name.extend(characters.next().map(|initial| initial.to_ascii_uppercase()));
        name.extend(characters);
    }
    name
}

fn create_malformed_body_error(message: String) -> ApiError {
    ApiError::new(StatusCode::BAD_REQUEST, CommonErrorCode::InvalidRequest, message)
}
