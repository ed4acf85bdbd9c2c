SELECT format('transfer %s sums to %s', transfer_id, sum(amount_minor)) AS "problem!"
FROM ledger_entries GROUP BY transfer_id HAVING sum(amount_minor) <> 0

UNION ALL
SELECT format('the ledger has %s currencies', count(DISTINCT currency))
FROM ledger_entries HAVING count(DISTINCT currency) > 1

UNION ALL
SELECT format('wallet %s has balance %s, and its entries sum to %s', user_id, balance_minor, entries_minor)
FROM wallets FULL JOIN (
    SELECT user_id, sum(amount_minor) AS entries_minor FROM ledger_entries WHERE account = 'wallet' GROUP BY user_id
) entries USING (user_id)
WHERE balance_minor IS DISTINCT FROM entries_minor OR entries_minor < 0

UNION ALL
SELECT format('account %s holds %s for %s', account, sum(amount_minor), subject_id)
FROM ledger_entries WHERE account IN ('escrow', 'promotion_budgets', 'pending_withdrawals')
GROUP BY account, subject_id HAVING sum(amount_minor) < 0

UNION ALL
SELECT format('the entries of %s %s do not match its status %s', kind, id, status)
FROM bank_transfers transfer, LATERAL (
    SELECT coalesce(sum(amount_minor) FILTER (WHERE account = 'external'), 0) AS external_minor,
           coalesce(sum(amount_minor) FILTER (WHERE account = 'pending_withdrawals'), 0) AS pending_minor
    FROM ledger_entries WHERE subject_id = transfer.id
) entries
WHERE external_minor <> CASE WHEN status <> 'confirmed' THEN 0 WHEN kind = 'top_up' THEN -amount_minor ELSE amount_minor END
   OR pending_minor <> CASE WHEN status = 'pending' AND kind = 'withdrawal' THEN amount_minor ELSE 0 END
