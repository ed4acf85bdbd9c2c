//! The stock of a sale listing. Both functions do nothing for another mode.

use sqlx::PgConnection;
use uuid::Uuid;

use super::ListingErrorCode;
use crate::{
    catalog::lock_item,
    error::{ApiError, ApiResult, ConstraintResultExt},
};

/// Fails with `sold_out` when the quantity is 0.
pub async fn decrement_quantity(transaction: &mut PgConnection, listing_id: Uuid) -> ApiResult<()> {
    add_quantity(transaction, listing_id, -1).await
}

pub async fn increment_quantity(transaction: &mut PgConnection, listing_id: Uuid) -> ApiResult<()> {
    add_quantity(transaction, listing_id, 1).await
}

async fn add_quantity(transaction: &mut PgConnection, listing_id: Uuid, difference: i32) -> ApiResult<()> {
    lock_item(transaction, listing_id).await?;
    sqlx::query!("UPDATE listings SET quantity = quantity + $2 WHERE id = $1", listing_id, difference)
        .execute(transaction)
        .await
        .map_constraint("listings_quantity_not_negative", || {
            ApiError::conflict(ListingErrorCode::SoldOut, format!("listing {listing_id} has quantity 0"))
        })?;
    Ok(())
}
