use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{addresses::list_addresses, queries::list_location_features};
use crate::{
    catalog::{CatalogItemType, erase_owned_items, export_owned_items},
    error::ApiResult,
};

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let items = export_owned_items(connection, user_id, CatalogItemType::Location).await?;
    let location_ids: Vec<Uuid> = items.iter().map(|(id, _)| *id).collect();
    let features_by_id = list_location_features(&mut *connection, &location_ids).await?;
    let addresses_by_id = list_addresses(connection, &location_ids).await?;
    let locations = items.into_iter().map(|(id, mut fields)| {
        fields["features"] = json!(features_by_id.get(&id));
        fields["exactAddress"] = json!(addresses_by_id.get(&id));
        fields
    });
    Ok(locations.collect())
}

/// Deletes the addresses too. Orders refer only to the catalog items, which remain.
pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    erase_owned_items(transaction, user_id, CatalogItemType::Location, now).await?;
    sqlx::query!(
        "DELETE FROM locations WHERE id IN (SELECT id FROM catalog_items WHERE owner_id = $1)",
        user_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}
