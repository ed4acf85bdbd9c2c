use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{CatalogErrorCode, CatalogItemRecord, CatalogItemType, CatalogStatus};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery},
};

/// What an order copies from a live item.
#[derive(Clone, Debug)]
pub struct OrderableItem {
    pub id: Uuid,
    pub item_type: CatalogItemType,
    pub owner_id: Uuid,
    pub title: String,
    pub price_minor: i64,
    pub is_dated: bool,
    pub currency: String,
    pub time_zone: String,
}

/// A moderator also sees the items that are not live, except removed ones.
pub async fn get_visible_item(
    executor: impl PgExecutor<'_>,
    viewer: AuthenticatedUser,
    item_id: Uuid,
) -> ApiResult<CatalogItemRecord> {
    sqlx::query_scalar!(
        r#"SELECT record AS "record!: CatalogItemRecord"
           FROM catalog_item_records record JOIN catalog_items USING (id)
           WHERE id = $2 AND (
               EXISTS (SELECT FROM visible_catalog_items($1) WHERE id = $2) OR ($3 AND NOT is_removed)
           )"#,
        viewer.id,
        item_id,
        viewer.is_moderator,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("item", item_id))
}

/// Lists the ids of an owner's items, newest first.
pub async fn list_owned_item_ids(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    item_type: CatalogItemType,
    status: Option<CatalogStatus>,
    page: &PageQuery,
) -> ApiResult<Page<Uuid>> {
    let item_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM visible_catalog_items($1)
           WHERE owner_id = $1 AND item_type = $2 AND ($3::catalog_status IS NULL OR status = $3) AND id < $4
           ORDER BY id DESC LIMIT $5"#,
        owner_id,
        item_type as CatalogItemType,
        status as Option<CatalogStatus>,
        page.decode_cursor()?.unwrap_or(Uuid::max()),
        page.row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(item_ids, |item_id| *item_id, |item_id| item_id))
}

/// Serializes changes to an item's price, stock and dates. Take it before the lock of any of its orders.
pub async fn lock_item(transaction: &mut PgConnection, item_id: Uuid) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM catalog_items WHERE id = $1 FOR NO KEY UPDATE", item_id)
        .fetch_optional(transaction)
        .await?;
    Ok(())
}

/// Fails with 404 unless the item is live and visible to the buyer, and with `own_item` for its owner.
pub async fn lock_orderable_item(
    transaction: &mut PgConnection,
    buyer_id: Uuid,
    item_id: Uuid,
) -> ApiResult<OrderableItem> {
    lock_item(transaction, item_id).await?;
    let item = get_live_item(transaction, buyer_id, item_id).await?;
    if item.owner_id == buyer_id {
        let message = format!("item {item_id} belongs to buyer {buyer_id}");
        return Err(ApiError::forbidden(CatalogErrorCode::OwnItem, message));
    }
    Ok(item)
}

pub(super) async fn get_live_item(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    item_id: Uuid,
) -> ApiResult<OrderableItem> {
    sqlx::query_as!(
        OrderableItem,
        r#"SELECT id, item_type AS "item_type: CatalogItemType", owner_id, title, price_minor, is_dated,
                  currency, time_zone
           FROM catalog_items
           WHERE id = $2 AND status = 'live' AND EXISTS (SELECT FROM visible_catalog_items($1) WHERE id = $2)"#,
        viewer_id,
        item_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("item", item_id))
}
