use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::WalletErrorCode;
use crate::error::{ApiError, ApiResult};

pub(super) struct Balance {
    pub balance_minor: i64,
    pub held_minor: i64,
}

pub(super) async fn get_balance(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Balance> {
    let balance = sqlx::query_as!(
        Balance,
        r#"SELECT coalesce((SELECT balance_minor FROM wallets WHERE user_id = $1), 0) AS "balance_minor!",
                  coalesce(sum(amount_minor), 0)::bigint AS "held_minor!"
           FROM ledger_entries WHERE user_id = $1 AND available_at > $2"#,
        user_id,
        now,
    )
    .fetch_one(executor)
    .await?;
    Ok(balance)
}

/// Returns what the user can spend or withdraw at `now`.
pub async fn get_available_balance(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<i64> {
    let balance = get_balance(executor, user_id, now).await?;
    Ok(balance.balance_minor - balance.held_minor)
}

/// Locks the wallet, and fails with `insufficient_balance` unless `required_minor` is available. A wallet is
/// the last lock that a transaction takes.
pub async fn lock_available_funds(
    transaction: &mut PgConnection,
    user_id: Uuid,
    required_minor: i64,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let locked_wallet = sqlx::query!("SELECT FROM wallets WHERE user_id = $1 FOR NO KEY UPDATE", user_id)
        .fetch_optional(&mut *transaction)
        .await?;
    // A statement of its own sees the entries of the transaction that held the lock before.
    let available_minor = match locked_wallet {
        Some(_) => get_available_balance(transaction, user_id, now).await?,
        None => 0,
    };
    if available_minor < required_minor {
        let message = format!("the available balance ({available_minor}) is below {required_minor}");
        return Err(ApiError::conflict(WalletErrorCode::InsufficientBalance, message)
            .with_field("shortfallMinor", (required_minor - available_minor).to_string()));
    }
    Ok(())
}

/// Whether the user has a balance, or a top-up or withdrawal that is pending.
pub async fn has_wallet_funds(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<bool> {
    let has_funds = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM wallets WHERE user_id = $1 AND balance_minor > 0)
               OR EXISTS (SELECT FROM bank_transfers WHERE user_id = $1 AND status = 'pending') AS "has_funds!""#,
        user_id,
    )
    .fetch_one(executor)
    .await?;
    Ok(has_funds)
}
