use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::subject::SubjectType;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "wallet_txn_type", rename_all = "snake_case")]
pub enum WalletTxnType {
    Topup,
    Payment,
    PayoutHold,
    Release,
    Refund,
    Withdraw,
    Promotion,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "bank_transfer_kind", rename_all = "snake_case")]
pub enum BankTransferKind {
    TopUp,
    Withdrawal,
}

impl From<BankTransferKind> for SubjectType {
    fn from(kind: BankTransferKind) -> Self {
        match kind {
            BankTransferKind::TopUp => Self::TopUp,
            BankTransferKind::Withdrawal => Self::Withdrawal,
        }
    }
}

/// A confirmed withdrawal is paid, and a rejected one is returned to the wallet.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "bank_transfer_status", rename_all = "snake_case")]
pub enum BankTransferStatus {
    Pending,
    Confirmed,
    Rejected,
    Cancelled,
}

#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankDetails {
    #[garde(length(chars, min = 2, max = 100))]
    pub account_holder: String,
    #[garde(length(chars, min = 2, max = 100))]
    pub bank_name: String,
    /// An account number or IBAN.
    #[garde(length(chars, min = 4, max = 50))]
    pub account_number: String,
    /// A routing number, sort code, IFSC or BIC. It may be empty.
    #[garde(length(chars, max = 30))]
    pub routing_code: String,
}

/// What a top-up is meant to pay for: a listing for sale, an accepted order, a post to promote or a project.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TopUpReturnTarget {
    pub subject_type: SubjectType,
    pub subject_id: Uuid,
}

/// A top-up or a withdrawal.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "bank_transfer_records")]
pub struct BankTransfer {
    pub id: Uuid,
    pub kind: BankTransferKind,
    pub user_id: Uuid,
    pub amount_minor: i64,
    pub currency: String,
    pub status: BankTransferStatus,
    /// Identifies the transfer on a bank statement.
    pub reference: String,
    /// Where to send the money. Null for a withdrawal, and for a top-up that was confirmed at once.
    #[schema(required)]
    pub instructions: Option<String>,
    #[schema(required, value_type = Option<TopUpReturnTarget>)]
    pub return_to: Option<Json<TopUpReturnTarget>>,
    /// Null for a top-up.
    #[schema(required, value_type = Option<BankDetails>)]
    pub bank_details: Option<Json<BankDetails>>,
    pub decision_note: String,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub resolved_at: Option<DateTime<Utc>>,
}
