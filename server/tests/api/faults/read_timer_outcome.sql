WITH outage (ends_at) AS (SELECT $1::timestamptz),
overdue (table_name) AS (
    SELECT 'posts' FROM posts WHERE kind = 'story'
    UNION SELECT 'media' FROM media WHERE expires_at IS NOT NULL
    UNION SELECT 'verification_requests' FROM verification_requests WHERE evidence_keys <> '{}'
    UNION SELECT 'notifications' FROM notifications WHERE created_at < '2027-01-01'
    UNION SELECT 'idempotency_keys' FROM idempotency_keys WHERE created_at < '2027-01-05'
    UNION SELECT 'sign_ups' FROM sign_ups
    UNION SELECT 'email_codes' FROM email_codes
    UNION SELECT 'rate_limit_windows' FROM rate_limit_windows
),
notification_counts AS (
    SELECT handle || ' ' || kind AS label, count(*)
    FROM notifications JOIN users ON users.id = recipient_id
    WHERE notifications.created_at >= (SELECT ends_at FROM outage)
    GROUP BY label
)
SELECT jsonb_build_object(
    'orders', (SELECT jsonb_object_agg(title, status) FROM orders),
    'balances', (
        SELECT jsonb_object_agg(handle, balance_minor) FROM wallets JOIN users ON id = user_id
        WHERE balance_minor > 0
    ),
    'topUps', (SELECT jsonb_agg(status) FROM bank_transfers WHERE status <> 'confirmed'),
    'promotions', (SELECT jsonb_agg(status) FROM promotions),
    'applications', (SELECT jsonb_agg(status) FROM applications),
    'deletedUserCount', (SELECT count(*) FROM users WHERE status = 'deleted'),
    'overdueTables', (SELECT jsonb_agg(table_name) FROM overdue),
    'notificationCounts', (SELECT jsonb_object_agg(label, count) FROM notification_counts)
)
