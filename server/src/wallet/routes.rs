//! Reads of the caller's own wallet. A suspended or deleting user can make them too.

use actix_web::{
    get,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, types::Json as SqlJson};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    balance::get_balance,
    bank_transfers::get_own_transfer,
    models::{BankDetails, BankTransfer, WalletTxnType},
};
use crate::{
    accounts::AuthenticatedAccount,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor},
    state::AppState,
    subject::SubjectType,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Wallet {
    currency: &'static str,
    /// The sum of the user's transactions.
    balance_minor: i64,
    /// What can be spent or withdrawn now: the balance without `heldFunds`.
    available_minor: i64,
    held_funds: Vec<HeldFunds>,
    /// What buyers have paid for the user's unfinished orders. It is not in the balance yet.
    incoming_minor: i64,
    /// Pending top-ups and withdrawals, newest first.
    pending_transfers: Vec<BankTransfer>,
    /// The details of the latest withdrawal.
    #[schema(required)]
    last_bank_details: Option<BankDetails>,
}

/// A payout that is in the balance, but cannot be spent until its order's dispute window ends.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HeldFunds {
    order_id: Uuid,
    title: String,
    amount_minor: i64,
    available_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WalletTxn {
    id: Uuid,
    #[serde(rename = "type")]
    txn_type: WalletTxnType,
    /// Negative when money left the wallet.
    amount_minor: i64,
    currency: String,
    title: String,
    /// An order, a top-up, a withdrawal or a promotion.
    subject_type: SubjectType,
    subject_id: Uuid,
    #[schema(required)]
    order_id: Option<Uuid>,
    created_at: DateTime<Utc>,
}

/// Returns the balance and the money that is on its way in or out.
#[utoipa::path(responses((status = 200, body = Wallet)))]
#[get("/wallet")]
pub async fn get_wallet(state: Data<AppState>, account: AuthenticatedAccount) -> ApiResult<Json<Wallet>> {
    let now = state.clock.now();
    // One snapshot, so that money in motion is counted exactly once.
    let mut transaction = state.pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
    let balance = get_balance(&mut *transaction, account.id, now).await?;
    let held_funds = list_held_funds(&mut transaction, account.id, now).await?;
    let row = sqlx::query!(
        r#"SELECT (SELECT coalesce(sum(amount_minor), 0)::bigint FROM ledger_entries WHERE payee_id = $1)
                      AS "incoming_minor!",
                  ARRAY(SELECT record FROM bank_transfer_records record WHERE user_id = $1 AND status = 'pending'
                        ORDER BY created_at DESC, id DESC) AS "pending_transfers!: Vec<BankTransfer>",
                  (SELECT bank_details FROM bank_transfers WHERE user_id = $1 AND kind = 'withdrawal'
                   ORDER BY created_at DESC, id DESC LIMIT 1) AS "last_bank_details: SqlJson<BankDetails>""#,
        account.id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(Wallet {
        currency: state.config.currency.code(),
        balance_minor: balance.balance_minor,
        available_minor: balance.balance_minor - balance.held_minor,
        held_funds,
        incoming_minor: row.incoming_minor,
        pending_transfers: row.pending_transfers,
        last_bank_details: row.last_bank_details.map(|details| details.0),
    }))
}

async fn list_held_funds(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Vec<HeldFunds>> {
    let held_funds = sqlx::query_as!(
        HeldFunds,
        r#"SELECT subject_id AS order_id, title, sum(amount_minor)::bigint AS "amount_minor!",
                  available_at AS "available_at!"
           FROM ledger_entries WHERE user_id = $1 AND available_at > $2
           GROUP BY available_at, subject_id, title HAVING sum(amount_minor) > 0
           ORDER BY available_at, subject_id"#,
        user_id,
        now,
    )
    .fetch_all(connection)
    .await?;
    Ok(held_funds)
}

/// Lists the wallet's transactions, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<WalletTxn>)))]
#[get("/wallet/transactions")]
pub async fn list_wallet_txns(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    page: PageQuery,
) -> ApiResult<Json<Page<WalletTxn>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let txns = sqlx::query_as!(
        WalletTxn,
        r#"SELECT id, txn_type AS "txn_type: WalletTxnType", amount_minor, currency, title,
                  subject_type AS "subject_type: SubjectType", subject_id,
                  CASE subject_type WHEN 'order' THEN subject_id END AS order_id, created_at
           FROM ledger_entries WHERE user_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        account.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(txns, |txn| TimeCursor { time: txn.created_at, id: txn.id }, |txn| txn)))
}

/// Returns one of the caller's top-ups or withdrawals.
#[utoipa::path(params(("transferId" = Uuid, Path)), responses((status = 200, body = BankTransfer)))]
#[get("/wallet/transfers/{transferId}")]
pub async fn get_bank_transfer(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    path: Path<Uuid>,
) -> ApiResult<Json<BankTransfer>> {
    Ok(Json(get_own_transfer(&state.pool, account.id, *path).await?))
}
