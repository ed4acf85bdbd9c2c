use actix_web::{
    post,
    web::{Data, Json},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    bank_transfers::{NewBankTransfer, get_own_transfer, insert_bank_transfer},
    models::{BankDetails, BankTransfer, BankTransferKind},
};
use crate::{
    accounts::AuthenticatedAccount,
    catalog::MAX_AMOUNT_MINOR,
    error::ApiResult,
    http::{IdempotencyKeyHeader, IdempotentJson},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WithdrawalRequest {
    #[garde(range(min = 1, max = MAX_AMOUNT_MINOR))]
    amount_minor: i64,
    #[garde(dive)]
    bank_details: BankDetails,
}

/// Takes available funds out of the wallet, until a moderator pays or returns them. A suspended or deleting
/// user can withdraw too.
#[utoipa::path(
    params(IdempotencyKeyHeader),
    request_body = WithdrawalRequest,
    responses((status = 200, body = BankTransfer)),
)]
#[post("/wallet/withdrawals")]
pub async fn create_withdrawal(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    request: IdempotentJson<WithdrawalRequest>,
) -> ApiResult<Json<BankTransfer>> {
    if account.status.is_none() {
        account.require_active_user()?;
    }
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_key(&mut transaction, account.id, now).await?;
    if !claim.is_first_use {
        return Ok(Json(get_own_transfer(&mut *transaction, account.id, claim.resource_id).await?));
    }
    let new_withdrawal = NewBankTransfer {
        id: claim.resource_id,
        kind: BankTransferKind::Withdrawal,
        user_id: account.id,
        amount_minor: request.body.amount_minor,
        currency: state.config.currency.code(),
        instructions: None,
        return_to: None,
        bank_details: Some(&request.body.bank_details),
    };
    let withdrawal = insert_bank_transfer(&mut transaction, new_withdrawal, now).await?;
    transaction.commit().await?;
    Ok(Json(withdrawal))
}
