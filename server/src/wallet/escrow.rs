//! The movements of an order's money. The caller holds the order's lock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    ledger::{LedgerAccount, LedgerEntry, LedgerSubject, record_transfer},
    models::WalletTxnType,
};
use crate::{error::ApiResult, subject::SubjectType};

pub struct Escrow<'a> {
    pub order_id: Uuid,
    pub title: &'a str,
    pub currency: &'a str,
    pub buyer_id: Uuid,
    pub seller_id: Uuid,
    pub amount_minor: i64,
    pub fee_minor: i64,
}

impl Escrow<'_> {
    fn build_subject(&self) -> LedgerSubject<'_> {
        LedgerSubject {
            subject_type: SubjectType::Order,
            id: self.order_id,
            title: self.title,
            currency: self.currency,
        }
    }

    fn build_escrow_entries(&self) -> [LedgerEntry; 2] {
        let amount = LedgerEntry::new(LedgerAccount::Escrow, self.amount_minor);
        let fee = LedgerEntry::new(LedgerAccount::Escrow, self.fee_minor);
        [LedgerEntry { payee_id: Some(self.seller_id), ..amount }, fee]
    }

    fn build_payment_entries(&self) -> [LedgerEntry; 3] {
        let [amount, fee] = self.build_escrow_entries();
        [LedgerEntry::for_wallet(self.buyer_id, -(self.amount_minor + self.fee_minor)), amount, fee]
    }

    fn build_release_entries(&self, available_at: Option<DateTime<Utc>>) -> [LedgerEntry; 4] {
        let [amount, fee] = self.build_escrow_entries().map(LedgerEntry::reverse);
        let payout =
            LedgerEntry { available_at, ..LedgerEntry::for_wallet(self.seller_id, self.amount_minor) };
        [amount, fee, payout, LedgerEntry::new(LedgerAccount::Platform, self.fee_minor)]
    }
}

/// Moves the amount and the fee from the buyer to escrow. Fails with `insufficient_balance`.
pub async fn fund_escrow(
    transaction: &mut PgConnection,
    escrow: &Escrow<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let entries = escrow.build_payment_entries();
    record_transfer(transaction, WalletTxnType::Payment, escrow.build_subject(), &entries, now).await
}

/// Returns the amount and the fee to the buyer.
pub async fn refund_escrow(
    transaction: &mut PgConnection,
    escrow: &Escrow<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let entries = escrow.build_payment_entries().map(LedgerEntry::reverse);
    record_transfer(transaction, WalletTxnType::Refund, escrow.build_subject(), &entries, now).await
}

/// Pays the seller the amount and the platform the fee. The seller cannot spend it before `available_at`.
pub async fn release_escrow(
    transaction: &mut PgConnection,
    escrow: &Escrow<'_>,
    available_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let entries = escrow.build_release_entries(available_at);
    record_transfer(transaction, WalletTxnType::Release, escrow.build_subject(), &entries, now).await
}

/// Takes a release back into escrow. `available_at` is that of the release, so that the two holds cancel out.
pub async fn reverse_release(
    transaction: &mut PgConnection,
    escrow: &Escrow<'_>,
    available_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let entries = escrow.build_release_entries(available_at).map(LedgerEntry::reverse);
    record_transfer(transaction, WalletTxnType::PayoutHold, escrow.build_subject(), &entries, now).await
}
