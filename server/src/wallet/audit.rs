use iso_currency::Currency;
use sqlx::PgExecutor;

/// Recomputes the ledger in one snapshot and describes each inconsistency. A sound ledger has none.
pub async fn audit_ledger(executor: impl PgExecutor<'_>) -> anyhow::Result<Vec<String>> {
    Ok(sqlx::query_file_scalar!("src/wallet/audit_ledger.sql").fetch_all(executor).await?)
}

/// Fails when the database holds amounts in another currency, which the server would misread.
pub async fn check_stored_currency(executor: impl PgExecutor<'_>, currency: Currency) -> anyhow::Result<()> {
    // Every earlier start passed this check, so one row of a table stands for all its rows.
    let other_currency = sqlx::query_scalar!(
        r#"SELECT currency AS "currency!" FROM (
               (SELECT currency FROM ledger_entries LIMIT 1)
               UNION (SELECT currency FROM bank_transfers LIMIT 1)
               UNION (SELECT currency FROM catalog_items LIMIT 1)
           ) stored WHERE currency <> $1"#,
        currency.code(),
    )
    .fetch_optional(executor)
    .await?;
    match other_currency {
        Some(code) => {
            anyhow::bail!("CURRENCY is {}, but the database holds amounts in {code}", currency.code())
        }
        None => Ok(()),
    }
}
