//! What top-ups and withdrawals share: their rows, and the ledger entries of each status.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, types::Json};
use uuid::Uuid;

use super::{
    WalletErrorCode,
    ledger::{LedgerAccount, LedgerEntry, LedgerSubject, record_transfer},
    models::{
        BankDetails, BankTransfer, BankTransferKind, BankTransferStatus, TopUpReturnTarget, WalletTxnType,
    },
};
use crate::{
    error::{ApiError, ApiResult},
    notifications::{NewNotification, NotificationKind, notify_users},
};

const MAX_PENDING_COUNT: i64 = 10;
const REFERENCE_LENGTH: usize = 10;
/// Without the characters that are easily misread: 0, O, 1, I and L.
const REFERENCE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

pub struct NewBankTransfer<'a> {
    pub id: Uuid,
    pub kind: BankTransferKind,
    pub user_id: Uuid,
    pub amount_minor: i64,
    pub currency: &'a str,
    pub instructions: Option<&'a str>,
    pub return_to: Option<&'a TopUpReturnTarget>,
    pub bank_details: Option<&'a BankDetails>,
}

/// Inserts a pending transfer. A withdrawal leaves the wallet at once, or fails with `insufficient_balance`.
pub async fn insert_bank_transfer(
    transaction: &mut PgConnection,
    transfer: NewBankTransfer<'_>,
    now: DateTime<Utc>,
) -> ApiResult<BankTransfer> {
    let result = sqlx::query!(
        "INSERT INTO bank_transfers
             (id, kind, user_id, amount_minor, currency, reference, instructions, return_to, bank_details, created_at)
         SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10
         WHERE (SELECT count(*) FROM bank_transfers WHERE user_id = $3 AND kind = $2 AND status = 'pending') < $11",
        transfer.id,
        transfer.kind as BankTransferKind,
        transfer.user_id,
        transfer.amount_minor,
        transfer.currency,
        generate_reference(),
        transfer.instructions,
        transfer.return_to.map(Json) as Option<Json<&TopUpReturnTarget>>,
        transfer.bank_details.map(Json) as Option<Json<&BankDetails>>,
        now,
        MAX_PENDING_COUNT,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        let message =
            format!("the user has {MAX_PENDING_COUNT} pending transfers of kind {:?}", transfer.kind);
        return Err(ApiError::conflict(WalletErrorCode::TooManyPendingTransfers, message));
    }
    let transfer = get_own_transfer(&mut *transaction, transfer.user_id, transfer.id).await?;
    record_status_entries(transaction, &transfer, now).await?;
    Ok(transfer)
}

pub async fn get_own_transfer(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    transfer_id: Uuid,
) -> ApiResult<BankTransfer> {
    sqlx::query_scalar!(
        r#"SELECT record AS "record!: BankTransfer" FROM bank_transfer_records record
           WHERE id = $2 AND user_id = $1"#,
        user_id,
        transfer_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("transfer", transfer_id))
}

pub async fn lock_bank_transfer(
    transaction: &mut PgConnection,
    transfer_id: Uuid,
) -> ApiResult<BankTransfer> {
    let user_id = sqlx::query_scalar!(
        "SELECT user_id FROM bank_transfers WHERE id = $1 FOR NO KEY UPDATE",
        transfer_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("transfer", transfer_id))?;
    get_own_transfer(transaction, user_id, transfer_id).await
}

/// `transfer` is pending, and the caller holds its lock.
pub async fn resolve_bank_transfer(
    transaction: &mut PgConnection,
    transfer: BankTransfer,
    status: BankTransferStatus,
    decision_note: &str,
    now: DateTime<Utc>,
) -> ApiResult<BankTransfer> {
    sqlx::query!(
        "UPDATE bank_transfers SET status = $2, decision_note = $3, resolved_at = $4 WHERE id = $1",
        transfer.id,
        status as BankTransferStatus,
        decision_note,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    let transfer = get_own_transfer(&mut *transaction, transfer.user_id, transfer.id).await?;
    record_status_entries(transaction, &transfer, now).await?;
    Ok(transfer)
}

pub async fn notify_transfer_owner(
    transaction: &mut PgConnection,
    transfer: &BankTransfer,
    text: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let notification = NewNotification {
        kind: NotificationKind::Wallet,
        actor_id: None,
        subject_type: transfer.kind.into(),
        subject_id: transfer.id,
        text,
    };
    notify_users(transaction, &[transfer.user_id], notification, now).await
}

async fn record_status_entries(
    transaction: &mut PgConnection,
    transfer: &BankTransfer,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    use BankTransferKind::{TopUp, Withdrawal};
    use BankTransferStatus::{Cancelled, Confirmed, Pending, Rejected};

    let wallet = LedgerEntry::for_wallet(transfer.user_id, transfer.amount_minor);
    let external = LedgerEntry::new(LedgerAccount::External, transfer.amount_minor);
    let pending = LedgerEntry::new(LedgerAccount::PendingWithdrawals, transfer.amount_minor);
    let (txn_type, title, source, destination) = match (transfer.kind, transfer.status) {
        (TopUp, Pending | Rejected | Cancelled) => return Ok(()),
        (TopUp, Confirmed) => (WalletTxnType::Topup, "Top-up", external, wallet),
        (Withdrawal, Pending) => (WalletTxnType::Withdraw, "Withdrawal", wallet, pending),
        (Withdrawal, Confirmed) => (WalletTxnType::Withdraw, "Withdrawal", pending, external),
        (Withdrawal, Rejected | Cancelled) => (WalletTxnType::Refund, "Withdrawal returned", pending, wallet),
    };
    let subject = LedgerSubject {
        subject_type: transfer.kind.into(),
        id: transfer.id,
        title,
        currency: &transfer.currency,
    };
    record_transfer(transaction, txn_type, subject, &[source.reverse(), destination], now).await
}

fn generate_reference() -> String {
    let characters = (0..REFERENCE_LENGTH)
        .map(|_| char::from(REFERENCE_ALPHABET[rand::random_range(0..REFERENCE_ALPHABET.len())]));
    "SF".chars().chain(characters).collect()
}
