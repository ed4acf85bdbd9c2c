use actix_web::{
    post,
    web::{Data, Json, Path},
};
use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    TopUpOutcome, WalletErrorCode,
    bank_transfers::{
        NewBankTransfer, get_own_transfer, insert_bank_transfer, lock_bank_transfer, notify_transfer_owner,
        resolve_bank_transfer,
    },
    models::{BankTransfer, BankTransferKind, BankTransferStatus, TopUpReturnTarget},
};
use crate::{
    accounts::{AuthenticatedAccount, AuthenticatedUser},
    catalog::MAX_AMOUNT_MINOR,
    error::{ApiError, ApiResult},
    http::{IdempotencyKeyHeader, IdempotentJson},
    state::AppState,
};

const MAX_PENDING_DURATION: TimeDelta = TimeDelta::days(30);

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TopUpRequest {
    #[garde(range(min = 1, max = MAX_AMOUNT_MINOR))]
    amount_minor: i64,
    /// Lets the confirmed top-up lead back to the checkout that needed it.
    #[garde(skip)]
    return_to: Option<TopUpReturnTarget>,
}

/// Starts a top-up. It is either confirmed, or pending with instructions and a reference.
#[utoipa::path(
    params(IdempotencyKeyHeader),
    request_body = TopUpRequest,
    responses((status = 200, body = BankTransfer)),
)]
#[post("/wallet/top-ups")]
pub async fn create_top_up(
    state: Data<AppState>,
    user: AuthenticatedUser,
    request: IdempotentJson<TopUpRequest>,
) -> ApiResult<Json<BankTransfer>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_key(&mut transaction, user.id, now).await?;
    if !claim.is_first_use {
        return Ok(Json(get_own_transfer(&mut *transaction, user.id, claim.resource_id).await?));
    }
    let instructions = match state.top_up_provider.start_top_up() {
        TopUpOutcome::Confirmed => None,
        TopUpOutcome::AwaitingTransfer { instructions } => Some(instructions),
    };
    let new_top_up = NewBankTransfer {
        id: claim.resource_id,
        kind: BankTransferKind::TopUp,
        user_id: user.id,
        amount_minor: request.body.amount_minor,
        currency: state.config.currency.code(),
        instructions: instructions.as_deref(),
        return_to: request.body.return_to.as_ref(),
        bank_details: None,
    };
    let mut top_up = insert_bank_transfer(&mut transaction, new_top_up, now).await?;
    if instructions.is_none() {
        top_up =
            resolve_bank_transfer(&mut transaction, top_up, BankTransferStatus::Confirmed, "", now).await?;
    }
    transaction.commit().await?;
    Ok(Json(top_up))
}

/// Cancels a pending top-up whose money the user has not sent. A repeat changes nothing.
#[utoipa::path(params(("transferId" = Uuid, Path)), responses((status = 200, body = BankTransfer)))]
#[post("/wallet/top-ups/{transferId}/cancel")]
pub async fn cancel_top_up(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    path: Path<Uuid>,
) -> ApiResult<Json<BankTransfer>> {
    let mut transaction = state.pool.begin().await?;
    let top_up = lock_bank_transfer(&mut transaction, *path).await?;
    if top_up.user_id != account.id || top_up.kind != BankTransferKind::TopUp {
        return Err(ApiError::not_found("top-up", top_up.id));
    }
    let top_up = match top_up.status {
        BankTransferStatus::Cancelled => top_up,
        BankTransferStatus::Pending => {
            let status = BankTransferStatus::Cancelled;
            resolve_bank_transfer(&mut transaction, top_up, status, "", state.clock.now()).await?
        }
        status => {
            let message = format!("top-up {} has status {status:?}", top_up.id);
            return Err(ApiError::conflict(WalletErrorCode::TopUpNotPending, message));
        }
    };
    transaction.commit().await?;
    Ok(Json(top_up))
}

/// A top-up that stayed pending would extend every payment deadline and prevent the account's erasure.
pub async fn cancel_stale_top_ups(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let top_up_ids = sqlx::query_scalar!(
        "SELECT id FROM bank_transfers WHERE status = 'pending' AND kind = 'top_up' AND created_at <= $1
         FOR NO KEY UPDATE SKIP LOCKED",
        now - MAX_PENDING_DURATION,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for top_up_id in top_up_ids {
        let top_up = lock_bank_transfer(&mut transaction, top_up_id).await?;
        let top_up =
            resolve_bank_transfer(&mut transaction, top_up, BankTransferStatus::Cancelled, "", now).await?;
        let text = format!(
            "Top-up {} was cancelled because no money arrived in {} days. If you sent it, contact support.",
            top_up.reference,
            MAX_PENDING_DURATION.num_days(),
        );
        notify_transfer_owner(&mut transaction, &top_up, &text, now).await?;
    }
    Ok(transaction.commit().await?)
}
