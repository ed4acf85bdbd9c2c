//! The one place that writes ledger entries. The database checks that a transfer sums to zero.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{lock_available_funds, models::WalletTxnType};
use crate::{error::ApiResult, subject::SubjectType};

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "ledger_account", rename_all = "snake_case")]
pub enum LedgerAccount {
    Wallet,
    External,
    Escrow,
    Platform,
    PromotionBudgets,
    PendingWithdrawals,
}

/// A positive amount enters the account, and a negative one leaves it.
pub struct LedgerEntry {
    pub account: LedgerAccount,
    pub amount_minor: i64,
    pub user_id: Option<Uuid>,
    pub payee_id: Option<Uuid>,
    pub available_at: Option<DateTime<Utc>>,
}

impl LedgerEntry {
    pub fn new(account: LedgerAccount, amount_minor: i64) -> Self {
        Self { account, amount_minor, user_id: None, payee_id: None, available_at: None }
    }

    pub fn for_wallet(user_id: Uuid, amount_minor: i64) -> Self {
        Self { user_id: Some(user_id), ..Self::new(LedgerAccount::Wallet, amount_minor) }
    }

    pub fn reverse(self) -> Self {
        Self { amount_minor: -self.amount_minor, ..self }
    }
}

/// What a transfer is for, as the wallet's history shows it.
pub struct LedgerSubject<'a> {
    pub subject_type: SubjectType,
    pub id: Uuid,
    pub title: &'a str,
    pub currency: &'a str,
}

/// Entries of 0 are left out. Fails with `insufficient_balance` when a wallet cannot cover its entry.
pub async fn record_transfer(
    transaction: &mut PgConnection,
    txn_type: WalletTxnType,
    subject: LedgerSubject<'_>,
    entries: &[LedgerEntry],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    for entry in entries.iter().filter(|entry| entry.amount_minor < 0) {
        let Some(user_id) = entry.user_id else { continue };
        // An entry with a future `available_at` takes back held funds, so it needs no available ones.
        let is_held = entry.available_at.is_some_and(|available_at| available_at > now);
        let required_minor = if is_held { 0 } else { -entry.amount_minor };
        lock_available_funds(transaction, user_id, required_minor, now).await?;
    }
    sqlx::query!(
        "INSERT INTO ledger_entries (transfer_id, txn_type, subject_type, subject_id, title, currency, created_at,
                                     id, account, amount_minor, user_id, payee_id, available_at)
         SELECT $1, $2, $3, $4, $5, $6, $7, entry.*
         FROM unnest($8::uuid[], $9::ledger_account[], $10::bigint[], $11::uuid[], $12::uuid[], $13::timestamptz[])
             entry (id, account, amount_minor, user_id, payee_id, available_at)
         WHERE entry.amount_minor <> 0",
        Uuid::now_v7(),
        txn_type as WalletTxnType,
        subject.subject_type as SubjectType,
        subject.id,
        subject.title,
        subject.currency,
        now,
        &collect_column(entries, |_| Uuid::now_v7()),
        collect_column(entries, |entry| entry.account) as Vec<LedgerAccount>,
        &collect_column(entries, |entry| entry.amount_minor),
        collect_column(entries, |entry| entry.user_id) as Vec<Option<Uuid>>,
        collect_column(entries, |entry| entry.payee_id) as Vec<Option<Uuid>>,
        collect_column(entries, |entry| entry.available_at) as Vec<Option<DateTime<Utc>>>,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

fn collect_column<T>(entries: &[LedgerEntry], get_value: impl Fn(&LedgerEntry) -> T) -> Vec<T> {
    entries.iter().map(get_value).collect()
}
