//! The moderators' queue of top-ups to confirm and withdrawals to pay.

use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    bank_transfers::{lock_bank_transfer, notify_transfer_owner, resolve_bank_transfer},
    models::{BankTransfer, BankTransferKind, BankTransferStatus},
};
use crate::{
    accounts::Moderator,
    error::ApiResult,
    http::{IdempotencyKeyHeader, IdempotentJson, Page, PageQuery, TimeCursor, ValidQuery},
    moderation::{ModerationAction, NewDecision, create_already_decided_error, record_decision},
    state::AppState,
    users::{UserRecord, UserSummary},
};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct TransferQueueFilters {
    #[garde(skip)]
    #[param(inline)]
    kind: Option<BankTransferKind>,
    /// A part of the reference. Case, spaces and punctuation are ignored.
    #[garde(length(chars, max = 100))]
    reference: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct PendingTransfer {
    #[serde(flatten)]
    transfer: BankTransfer,
    user: UserSummary,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TransferDecisionRequest {
    /// True when a top-up has arrived or a withdrawal is paid. False rejects or returns it.
    #[garde(skip)]
    is_confirmed: bool,
    /// Required unless `isConfirmed`, and shown to the user.
    #[serde(default)]
    #[garde(length(chars, min = usize::from(!self.is_confirmed), max = 1000))]
    note: String,
}

/// Lists pending top-ups and withdrawals, oldest first, without the moderator's own.
#[utoipa::path(params(TransferQueueFilters, PageQuery), responses((status = 200, body = Page<PendingTransfer>)))]
#[get("/admin/transfers")]
pub async fn list_pending_transfers(
    state: Data<AppState>,
    moderator: Moderator,
    ValidQuery(filters): ValidQuery<TransferQueueFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<PendingTransfer>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let reference =
        filters.reference.unwrap_or_default().replace(|character: char| !character.is_alphanumeric(), "");
    let rows = sqlx::query!(
        r#"SELECT transfer AS "transfer!: BankTransfer", owner AS "owner!: UserRecord"
           FROM bank_transfer_records transfer JOIN user_records owner ON owner.id = transfer.user_id
           WHERE transfer.status = 'pending' AND transfer.user_id <> $1
             AND ($2::bank_transfer_kind IS NULL OR transfer.kind = $2) AND strpos(transfer.reference, upper($3)) > 0
             AND (transfer.created_at, transfer.id) > ($4, $5)
           ORDER BY transfer.created_at, transfer.id LIMIT $6"#,
        moderator.id,
        filters.kind as Option<BankTransferKind>,
        reference,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.transfer.created_at, id: row.transfer.id },
        |row| PendingTransfer { transfer: row.transfer, user: row.owner.into_summary(&signer) },
    )))
}

/// Confirms or rejects a top-up, or marks a withdrawal as paid or returned.
#[utoipa::path(
    params(("transferId" = Uuid, Path), IdempotencyKeyHeader),
    request_body = TransferDecisionRequest,
    responses((status = 204)),
)]
#[post("/admin/transfers/{transferId}/decision")]
pub async fn decide_transfer(
    state: Data<AppState>,
    moderator: Moderator,
    path: Path<Uuid>,
    request: IdempotentJson<TransferDecisionRequest>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if !request.claim_key(&mut transaction, moderator.id, now).await?.is_first_use {
        return Ok(HttpResponse::NoContent().finish());
    }
    let transfer = lock_bank_transfer(&mut transaction, *path).await?;
    if transfer.status != BankTransferStatus::Pending {
        return Err(create_already_decided_error(transfer.id));
    }
    let (action, status) = match (request.body.is_confirmed, transfer.kind) {
        (true, _) => (ModerationAction::ConfirmTransfer, BankTransferStatus::Confirmed),
        (false, BankTransferKind::TopUp) => (ModerationAction::Reject, BankTransferStatus::Rejected),
        (false, BankTransferKind::Withdrawal) => {
            (ModerationAction::ReturnTransfer, BankTransferStatus::Rejected)
        }
    };
    let decision = NewDecision {
        action,
        subject_type: transfer.kind.into(),
        subject_id: transfer.id,
        affected_user_ids: &[transfer.user_id],
        note: &request.body.note,
    };
    record_decision(&mut transaction, moderator, decision, now).await?;
    let transfer = resolve_bank_transfer(&mut transaction, transfer, status, &request.body.note, now).await?;
    notify_transfer_owner(&mut transaction, &transfer, &describe_decision(&transfer), now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

fn describe_decision(transfer: &BankTransfer) -> String {
    let note = &transfer.decision_note;
    match (transfer.kind, transfer.status == BankTransferStatus::Confirmed) {
        (BankTransferKind::TopUp, true) if transfer.return_to.is_some() => {
            "Your top-up is in your wallet. You can finish your checkout now.".to_owned()
        }
        (BankTransferKind::TopUp, true) => "Your top-up is in your wallet.".to_owned(),
        (BankTransferKind::TopUp, false) => format!("We couldn't confirm your top-up: {note}"),
        (BankTransferKind::Withdrawal, true) => "Your withdrawal has been sent to your bank.".to_owned(),
        (BankTransferKind::Withdrawal, false) => format!("Your withdrawal is back in your wallet: {note}"),
    }
}
