use anyhow::anyhow;
use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use chrono::TimeDelta;
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;
use uuid::Uuid;

use super::AccountErrorCode;
use crate::{
    error::{ApiError, ApiResult},
    http::RateLimit,
    state::AppState,
};

/// Each hash takes 19 MiB and a core.
static HASH_PERMITS: Semaphore = Semaphore::const_new(4);

const PASSWORD_CHECK_LIMIT: RateLimit =
    RateLimit { name: "password_check", max_request_count: 20, window: TimeDelta::minutes(15) };

pub async fn hash_password(password: &str) -> anyhow::Result<String> {
    let hash = run_hasher(password, |password| Argon2::default().hash_password(password)).await?;
    Ok(hash.map_err(|error| anyhow!("password hashing failed: {error}"))?.to_string())
}

/// Takes the same time without a stored hash, so that timing does not reveal whether an account exists.
pub async fn verify_password(password: &str, stored_hash: Option<&str>) -> anyhow::Result<bool> {
    let Some(stored_hash) = stored_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    let hash = PasswordHash::new(stored_hash).map_err(|error| anyhow!("invalid password_hash: {error}"))?;
    run_hasher(password, move |password| Argon2::default().verify_password(password, &hash).is_ok()).await
}

/// Confirms the caller's identity before a sensitive change.
pub async fn require_current_password(state: &AppState, account_id: Uuid, password: &str) -> ApiResult<()> {
    PASSWORD_CHECK_LIMIT.enforce(state, account_id).await?;
    let stored_hash = sqlx::query_scalar!("SELECT password_hash FROM accounts WHERE id = $1", account_id)
        .fetch_optional(&state.pool)
        .await?;
    if verify_password(password, stored_hash.as_deref()).await? {
        Ok(())
    } else {
        Err(ApiError::forbidden(AccountErrorCode::IncorrectPassword, "the current password does not match"))
    }
}

async fn run_hasher<T: Send + 'static>(
    password: &str,
    hasher: impl FnOnce(&[u8]) -> T + Send + 'static,
) -> anyhow::Result<T> {
    // Keyboards differ in whether they type an accented letter composed or decomposed.
    let password: String = password.nfc().collect();
    let permit = HASH_PERMITS.acquire().await?;
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        hasher(password.as_bytes())
    });
    Ok(task.await?)
}
