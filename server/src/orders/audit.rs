use sqlx::PgExecutor;

/// Describes each order for which escrow does not hold exactly the total while it is open, or nothing otherwise.
pub async fn audit_escrow(executor: impl PgExecutor<'_>) -> anyhow::Result<Vec<String>> {
    let problems = sqlx::query_scalar!(
        r#"SELECT format('escrow holds %s for order %s, not %s', coalesce(held_minor, 0), id, coalesce(open_minor, 0))
                      AS "problem!"
           FROM (SELECT id, amount_minor + fee_minor AS open_minor FROM orders
                 WHERE status IN ('paid', 'in_progress', 'disputed')) open_orders
           FULL JOIN (SELECT subject_id AS id, sum(amount_minor) AS held_minor FROM ledger_entries
                      WHERE account = 'escrow' GROUP BY subject_id) escrow USING (id)
           WHERE coalesce(held_minor, 0) <> coalesce(open_minor, 0)"#,
    )
    .fetch_all(executor)
    .await?;
    Ok(problems)
}
