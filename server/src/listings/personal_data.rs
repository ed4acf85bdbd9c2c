use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::list_listing_terms;
use crate::{
    catalog::{CatalogItemType, erase_owned_items, export_owned_items},
    error::ApiResult,
};

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let items = export_owned_items(connection, user_id, CatalogItemType::Listing).await?;
    let listing_ids: Vec<Uuid> = items.iter().map(|(id, _)| *id).collect();
    let terms_by_id = list_listing_terms(connection, &listing_ids).await?;
    let listings = items.into_iter().map(|(id, mut fields)| {
        fields["terms"] = json!(terms_by_id.get(&id));
        fields
    });
    Ok(listings.collect())
}

pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    erase_owned_items(transaction, user_id, CatalogItemType::Listing, now).await
}
