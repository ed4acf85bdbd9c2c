use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{error::ApiResult, media::release_media};

/// Holds what the user wrote, and nothing that the other party wrote.
pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let orders = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'id', orders.id, 'role', role, 'title', title, 'status', orders.status, 'targetType', target_type,
               'targetId', target_id, 'startDate', start_date, 'endDate', end_date, 'amountMinor', amount_minor,
               'feeMinor', fee_minor, 'currency', currency, 'fulfillment', fulfillment, 'createdAt', orders.created_at,
               'request', CASE role WHEN 'buyer' THEN json_build_object(
                   'note', note, 'deliveryAddress', delivery_address, 'purpose', purpose, 'crewSize', crew_size
               ) END,
               'notes', ARRAY(SELECT event.note FROM order_events event
                              WHERE event.order_id = orders.id AND actor_role = role AND event.note <> ''
                              ORDER BY position),
               'disputeStatement', CASE opener_id WHEN $1 THEN reason ELSE response END,
               'disputePhotoKeys', CASE opener_id WHEN $1 THEN photo_keys ELSE response_photo_keys END
           ) AS "order!"
           FROM orders LEFT JOIN disputes ON disputes.order_id = orders.id,
                LATERAL (SELECT CASE buyer_id WHEN $1 THEN 'buyer' ELSE 'seller' END::order_role AS role) party
           WHERE buyer_id = $1 OR seller_id = $1 ORDER BY orders.created_at"#,
        user_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(orders.into())
}

/// Deletes what the user wrote and photographed. The orders stay, with an anonymised party.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let photo_keys = sqlx::query_scalar!(
        r#"WITH own_orders AS (
               SELECT id, CASE buyer_id WHEN $1 THEN 'buyer' ELSE 'seller' END::order_role AS role
               FROM orders WHERE buyer_id = $1 OR seller_id = $1
           ), erased_requests AS (
               UPDATE orders SET note = '', delivery_address = NULL, purpose = NULL WHERE buyer_id = $1
           ), erased_notes AS (
               UPDATE order_events SET note = '' WHERE (order_id, actor_role) IN (SELECT id, role FROM own_orders)
           ), erased_reasons AS (
               UPDATE disputes SET reason = '', photo_keys = '{}'
               WHERE order_id IN (SELECT id FROM own_orders) AND opener_id = $1
           ), erased_responses AS (
               UPDATE disputes SET response = '', response_photo_keys = '{}'
               WHERE order_id IN (SELECT id FROM own_orders) AND opener_id <> $1 AND response IS NOT NULL
           )
           SELECT unnest(CASE opener_id WHEN $1 THEN photo_keys ELSE response_photo_keys END) AS "photo_key!"
           FROM disputes WHERE order_id IN (SELECT id FROM own_orders)"#,
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    release_media(transaction, &photo_keys, now).await
}
