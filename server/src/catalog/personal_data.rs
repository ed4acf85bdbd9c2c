use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{CatalogItemType, remove_item};
use crate::error::ApiResult;

/// Returns the id and the shared fields, as a JSON object, of each of the owner's items.
pub async fn export_owned_items(
    connection: &mut PgConnection,
    owner_id: Uuid,
    item_type: CatalogItemType,
) -> ApiResult<Vec<(Uuid, Value)>> {
    let rows = sqlx::query!(
        r#"SELECT id, jsonb_build_object(
               'id', id, 'title', title, 'description', description, 'photoKeys', photo_keys, 'city', city,
               'priceMinor', price_minor, 'isDated', is_dated, 'currency', currency, 'status', status,
               'createdAt', created_at,
               'blockedDates', ARRAY(
                   SELECT lower(dates) FROM unavailable_dates
                   WHERE item_id = id AND order_id IS NULL ORDER BY dates
               )
           ) AS "fields!"
           FROM catalog_items WHERE owner_id = $1 AND item_type = $2 ORDER BY id"#,
        owner_id,
        item_type as CatalogItemType,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.fields)).collect())
}

/// Removes the owner's items and clears their text. The rows remain, because orders refer to them.
pub async fn erase_owned_items(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    item_type: CatalogItemType,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let item_ids = sqlx::query_scalar!(
        "UPDATE catalog_items SET title = '', description = '', search_keywords = '', rejection_note = NULL
         WHERE owner_id = $1 AND item_type = $2 RETURNING id",
        owner_id,
        item_type as CatalogItemType,
    )
    .fetch_all(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM unavailable_dates WHERE item_id = ANY ($1) AND order_id IS NULL", &item_ids)
        .execute(&mut *transaction)
        .await?;
    for item_id in item_ids {
        remove_item(transaction, item_id, now).await?;
    }
    Ok(())
}
