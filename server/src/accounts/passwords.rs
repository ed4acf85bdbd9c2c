use anyhow::Context;
use argon2::{
    Algorithm, Argon2, Block, Params, Version,
    password_hash::{
        phc::{Output, ParamsString, PasswordHash, Salt},
        try_generate_salt,
    },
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

/// glibc returns an allocation of this size to the system when it is freed. It keeps a smaller one in the arena of
/// each thread that has hashed, which adds up to hundreds of megabytes. Unused capacity takes no memory.
const MIN_MAPPED_BYTES: usize = 32 * 1024 * 1024;

const PASSWORD_CHECK_LIMIT: RateLimit =
    RateLimit { name: "password_check", max_request_count: 20, window: TimeDelta::minutes(15) };

pub async fn hash_password(password: &str) -> anyhow::Result<String> {
    let mut hash = PasswordHash {
        algorithm: Algorithm::Argon2id.ident(),
        version: Some(Version::V0x13.into()),
        params: ParamsString::try_from(Params::DEFAULT)?,
        salt: Some(Salt::new(&try_generate_salt()?)?),
        hash: None,
    };
    hash.hash = Some(run_hasher(password, hash.clone()).await?);
    Ok(hash.to_string())
}

/// Takes the same time without a stored hash, so that timing does not reveal whether an account exists.
pub async fn verify_password(password: &str, stored_hash: Option<&str>) -> anyhow::Result<bool> {
    let Some(stored_hash) = stored_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    let hash = PasswordHash::new(stored_hash).context("invalid password_hash")?;
    // `Output` compares in constant time.
    Ok(hash.hash == Some(run_hasher(password, hash.clone()).await?))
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

async fn run_hasher(password: &str, settings: PasswordHash) -> anyhow::Result<Output> {
    // Keyboards differ in whether they type an accented letter composed or decomposed.
    let password: String = password.nfc().collect();
    let permit = HASH_PERMITS.acquire().await?;
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        calculate_output(password.as_bytes(), &settings)
    });
    task.await?.context("password hashing failed")
}

/// Hashes `password` with the algorithm, version, costs and salt of `settings`.
fn calculate_output(password: &[u8], settings: &PasswordHash) -> anyhow::Result<Output> {
    let algorithm = Algorithm::try_from(settings.algorithm.as_str())?;
    let version = Version::try_from(settings.version.context("the hash has no version")?)?;
    let salt = settings.salt.context("the hash has no salt")?;
    let params = Params::try_from(settings)?;
    let mut output = vec![0; params.output_len().unwrap_or(Params::DEFAULT_OUTPUT_LEN)];
    let mut blocks = Vec::with_capacity(MIN_MAPPED_BYTES / Block::SIZE);
    blocks.resize(params.block_count(), Block::new());
    Argon2::new(algorithm, version, params).hash_password_into_with_memory(
        password,
        &salt,
        &mut output,
        blocks,
    )?;
    Ok(Output::new(&output)?)
}
