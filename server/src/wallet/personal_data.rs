use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::BankTransfer;
use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let row = sqlx::query!(
        r#"SELECT ARRAY(
               SELECT json_build_object(
                   'id', id, 'type', txn_type, 'amountMinor', amount_minor, 'currency', currency, 'title', title,
                   'subjectType', subject_type, 'subjectId', subject_id, 'createdAt', created_at
               )
               FROM ledger_entries WHERE user_id = $1 ORDER BY created_at, id
           ) AS "transactions!",
           ARRAY(SELECT record FROM bank_transfer_records record WHERE user_id = $1 ORDER BY created_at, id)
               AS "transfers!: Vec<BankTransfer>",
           coalesce((SELECT balance_minor FROM wallets WHERE user_id = $1), 0) AS "balance_minor!""#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(
        json!({ "balanceMinor": row.balance_minor, "transactions": row.transactions, "transfers": row.transfers }),
    )
}

/// Deletes the bank details. The ledger stays, under the anonymised user.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    _now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE bank_transfers SET bank_details = NULL, return_to = NULL, decision_note = '' WHERE user_id = $1",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
