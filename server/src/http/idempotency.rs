//! Makes a repeated request take effect once. The key is stored in the handler's own transaction.

use actix_web::{FromRequest, HttpRequest, dev::Payload};
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::LocalBoxFuture;
use garde::Validate;
use serde::de::DeserializeOwned;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::input::{parse_json_body, read_body};
use crate::{
    error::{ApiError, ApiResult, CommonErrorCode},
    state::AppState,
};

const HEADER_NAME: &str = "Idempotency-Key";
const MAX_KEY_BYTES: usize = 128;
const KEY_RETENTION: TimeDelta = TimeDelta::days(30);

/// Documents the header of an operation that moves money.
#[derive(IntoParams)]
#[into_params(parameter_in = Header)]
pub struct IdempotencyKeyHeader {
    #[param(rename = "Idempotency-Key", min_length = 1, max_length = 128)]
    pub key: String,
}

/// Documents the header of an operation that publishes.
#[derive(IntoParams)]
#[into_params(parameter_in = Header)]
pub struct OptionalIdempotencyKeyHeader {
    #[param(rename = "Idempotency-Key", min_length = 1, max_length = 128, nullable = false)]
    pub key: Option<String>,
}

/// A `ValidJson` body together with its `Idempotency-Key`.
pub struct IdempotentJson<T> {
    pub body: T,
    key: Option<String>,
    request_hash: Vec<u8>,
}

pub struct IdempotencyClaim {
    /// False for a repeat: the handler changes nothing and returns the existing entity.
    pub is_first_use: bool,
    /// The id for the entity that the request creates, the same on every repeat.
    pub resource_id: Uuid,
}

impl<T> IdempotentJson<T> {
    /// Claims the key of a request that moves money. A concurrent repeat waits here for the first to commit.
    pub async fn claim_key(
        &self,
        transaction: &mut PgConnection,
        user_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<IdempotencyClaim> {
        let key =
            self.key.as_ref().ok_or_else(|| ApiError::invalid_field(HEADER_NAME, "header is required"))?;
        let new_resource_id = Uuid::now_v7();
        let stored = store_key(transaction, user_id, key, &self.request_hash, new_resource_id, now).await?;
        if stored.request_hash != self.request_hash {
            let message = format!("{HEADER_NAME} {key} was used for a different request");
            return Err(ApiError::conflict(CommonErrorCode::IdempotencyKeyReused, message));
        }
        Ok(IdempotencyClaim {
            is_first_use: stored.resource_id == new_resource_id,
            resource_id: stored.resource_id,
        })
    }

    /// Claims the key of a request that publishes. Without a key, the request counts as new.
    pub async fn claim_optional_key(
        &self,
        transaction: &mut PgConnection,
        user_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<IdempotencyClaim> {
        match self.key {
            Some(_) => self.claim_key(transaction, user_id, now).await,
            None => Ok(IdempotencyClaim { is_first_use: true, resource_id: Uuid::now_v7() }),
        }
    }
}

impl<T: DeserializeOwned + Validate<Context = ()> + 'static> FromRequest for IdempotentJson<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let key = read_key(request);
        let hasher = Sha256::new().chain_update(request.path());
        let bytes = read_body(request, payload);
        Box::pin(async move {
            let bytes = bytes.await?;
            let request_hash = hasher.chain_update(&bytes).finalize().to_vec();
            Ok(Self { body: parse_json_body(&bytes)?, key: key?, request_hash })
        })
    }
}

fn read_key(request: &HttpRequest) -> ApiResult<Option<String>> {
    let Some(header) = request.headers().get(HEADER_NAME) else { return Ok(None) };
    match header.to_str() {
        Ok(key) if (1..=MAX_KEY_BYTES).contains(&key.len()) => Ok(Some(key.to_owned())),
        _ => Err(ApiError::invalid_field(
            HEADER_NAME,
            format!("must be 1 to {MAX_KEY_BYTES} ASCII characters"),
        )),
    }
}

/// Makes sure that no request with `key` takes effect from now on, waiting for one that is running.
/// Returns the id of the entity that such a request created, or an unused id if there was none.
pub async fn revoke_idempotency_key(
    transaction: &mut PgConnection,
    user_id: Uuid,
    key: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    // No request has an empty hash, so one that arrives later is refused.
    Ok(store_key(transaction, user_id, key, &[], Uuid::now_v7(), now).await?.resource_id)
}

struct StoredKey {
    request_hash: Vec<u8>,
    resource_id: Uuid,
}

/// Inserts the key unless it exists, and returns its row, locked.
async fn store_key(
    transaction: &mut PgConnection,
    user_id: Uuid,
    key: &str,
    request_hash: &[u8],
    resource_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<StoredKey> {
    sqlx::query_as!(
        StoredKey,
        "INSERT INTO idempotency_keys (user_id, key, request_hash, resource_id, created_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
         RETURNING request_hash, resource_id",
        user_id,
        key,
        request_hash,
        resource_id,
        now,
    )
    .fetch_one(transaction)
    .await
}

pub async fn delete_expired_idempotency_keys(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM idempotency_keys WHERE created_at < $1", state.clock.now() - KEY_RETENTION)
        .execute(&state.pool)
        .await?;
    Ok(())
}
