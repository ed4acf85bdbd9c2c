//! An owner's changes, and which of them need a new review.

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{CatalogItemType, CatalogStatus, availability::replace_blocked_dates};
use crate::{
    error::{ApiError, ApiResult},
    gazetteer::City,
    media::{MediaKind, attach_media, replace_images},
};

/// The shared part of a validated create or update request.
pub struct ItemContent<'a> {
    pub item_type: CatalogItemType,
    pub owner_id: Uuid,
    pub title: &'a str,
    pub description: &'a str,
    pub photo_keys: &'a [Uuid],
    pub city: &'a City,
    pub currency: &'a str,
    pub price_minor: i64,
    pub is_dated: bool,
    pub blocked_dates: &'a [NaiveDate],
    /// Words beside the title and description by which search finds the item, such as its category.
    pub search_keywords: &'a str,
}

/// Creates an item that is pending review.
pub async fn insert_item(
    transaction: &mut PgConnection,
    item_id: Uuid,
    content: &ItemContent<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    attach_media(transaction, content.owner_id, MediaKind::Image, content.photo_keys).await?;
    sqlx::query!(
        "INSERT INTO catalog_items (id, item_type, owner_id, title, description, photo_keys, city_id, city,
             time_zone, currency, price_minor, is_dated, search_keywords, submitted_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $14)",
        item_id,
        content.item_type as CatalogItemType,
        content.owner_id,
        content.title,
        content.description,
        content.photo_keys,
        content.city.id,
        content.city.name,
        content.city.time_zone,
        content.currency,
        content.price_minor,
        content.is_dated,
        content.search_keywords,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    replace_blocked_dates(transaction, item_id, content.blocked_dates).await
}

/// Fails with 404 unless `content.owner_id` owns the item. The item returns to review when its title,
/// description, photos or city change, when it was rejected, or when `has_reviewed_change` reports a change
/// to a field of its own type, such as a category or an address.
pub async fn update_item(
    transaction: &mut PgConnection,
    item_id: Uuid,
    content: &ItemContent<'_>,
    has_reviewed_change: bool,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let stored = sqlx::query!(
        r#"SELECT title, description, photo_keys, city_id, review_status AS "review_status: CatalogStatus"
           FROM catalog_items WHERE id = $1 AND owner_id = $2 AND item_type = $3 AND NOT is_removed
           FOR NO KEY UPDATE"#,
        item_id,
        content.owner_id,
        content.item_type as CatalogItemType,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("item", item_id))?;
    let needs_review = has_reviewed_change
        || stored.review_status == CatalogStatus::Rejected
        || stored.title != content.title
        || stored.description != content.description
        || stored.photo_keys != content.photo_keys
        || stored.city_id != content.city.id;

    check_distinct_photos(content.photo_keys)?;
    replace_images(transaction, content.owner_id, &stored.photo_keys, content.photo_keys, now).await?;
    write_content(transaction, item_id, content).await?;
    if needs_review {
        submit_for_review(transaction, item_id, now).await?;
    }
    replace_blocked_dates(transaction, item_id, content.blocked_dates).await
}

/// Fails with 404 unless `owner_id` owns the item. Archiving keeps the result of the item's review.
pub(super) async fn set_archived(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    item_id: Uuid,
    is_archived: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE catalog_items SET is_archived = $3 WHERE id = $1 AND owner_id = $2 AND NOT is_removed
         RETURNING id",
        item_id,
        owner_id,
        is_archived,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("item", item_id))?;
    Ok(())
}

fn check_distinct_photos(photo_keys: &[Uuid]) -> ApiResult<()> {
    match photo_keys.iter().enumerate().find(|(index, key)| photo_keys[..*index].contains(key)) {
        Some((_, key)) => Err(ApiError::invalid_field("photoKeys", format!("{key} is repeated"))),
        None => Ok(()),
    }
}

async fn write_content(
    transaction: &mut PgConnection,
    item_id: Uuid,
    content: &ItemContent<'_>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE catalog_items
         SET title = $2, description = $3, photo_keys = $4, city_id = $5, city = $6, time_zone = $7,
             price_minor = $8, is_dated = $9, search_keywords = $10, version = version + 1
         WHERE id = $1",
        item_id,
        content.title,
        content.description,
        content.photo_keys,
        content.city.id,
        content.city.name,
        content.city.time_zone,
        content.price_minor,
        content.is_dated,
        content.search_keywords,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// An item that is already pending keeps its position in the queue.
async fn submit_for_review(
    transaction: &mut PgConnection,
    item_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE catalog_items SET review_status = 'pending_review', rejection_note = NULL, submitted_at = $2
         WHERE id = $1 AND review_status <> 'pending_review'",
        item_id,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
