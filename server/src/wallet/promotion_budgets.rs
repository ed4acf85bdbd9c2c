//! The movements of a promotion's money. The caller holds the promotion's lock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    ledger::{LedgerAccount, LedgerEntry, LedgerSubject, record_transfer},
    models::WalletTxnType,
};
use crate::{error::ApiResult, subject::SubjectType};

pub struct PromotionBudget<'a> {
    pub promotion_id: Uuid,
    /// Stays in the ledger after an account's erasure, so it must not quote the post.
    pub title: &'a str,
    pub currency: &'a str,
    pub user_id: Uuid,
    pub budget_minor: i64,
}

impl PromotionBudget<'_> {
    fn build_subject(&self) -> LedgerSubject<'_> {
        LedgerSubject {
            subject_type: SubjectType::Promotion,
            id: self.promotion_id,
            title: self.title,
            currency: self.currency,
        }
    }
}

/// Moves the budget out of the wallet. Fails with `insufficient_balance`.
pub async fn fund_promotion(
    transaction: &mut PgConnection,
    budget: &PromotionBudget<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let entries = [
        LedgerEntry::for_wallet(budget.user_id, -budget.budget_minor),
        LedgerEntry::new(LedgerAccount::PromotionBudgets, budget.budget_minor),
    ];
    record_transfer(transaction, WalletTxnType::Promotion, budget.build_subject(), &entries, now).await
}

/// Pays `spent_minor` to the platform and returns the rest of the budget to the wallet.
pub async fn settle_promotion(
    transaction: &mut PgConnection,
    budget: &PromotionBudget<'_>,
    spent_minor: i64,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if !(0..=budget.budget_minor).contains(&spent_minor) {
        let budget_minor = budget.budget_minor;
        return Err(anyhow::anyhow!("spent_minor ({spent_minor}) is not in 0..={budget_minor}").into());
    }
    let entries = [
        LedgerEntry::new(LedgerAccount::PromotionBudgets, -budget.budget_minor),
        LedgerEntry::new(LedgerAccount::Platform, spent_minor),
        LedgerEntry::for_wallet(budget.user_id, budget.budget_minor - spent_minor),
    ];
    record_transfer(transaction, WalletTxnType::Refund, budget.build_subject(), &entries, now).await
}
