use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ErrorCode;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WalletErrorCode {
    // The error's `fields.shortfallMinor` is the missing amount.
    InsufficientBalance,
    TooManyPendingTransfers,
    TopUpNotPending,
}

impl ErrorCode for WalletErrorCode {}
