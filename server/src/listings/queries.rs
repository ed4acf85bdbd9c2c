use std::collections::HashMap;

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{
    ListingCategory, ListingCondition, ListingMode, ListingSummary, ListingTerms,
    models::{Listing, ListingDetail},
};
use crate::{
    accounts::AuthenticatedUser,
    catalog::{CatalogSummaryRecord, get_visible_item, load_calendar},
    error::{ApiError, ApiResult},
    gazetteer::City,
    state::AppState,
};

/// Applies no visibility rule.
pub async fn get_listing_terms(executor: impl PgExecutor<'_>, listing_id: Uuid) -> ApiResult<ListingTerms> {
    let mut terms_by_id = list_listing_terms(executor, &[listing_id]).await?;
    terms_by_id.remove(&listing_id).ok_or_else(|| ApiError::not_found("listing", listing_id))
}

pub async fn list_listing_terms(
    executor: impl PgExecutor<'_>,
    listing_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, ListingTerms>> {
    let rows = sqlx::query_scalar!(
        r#"SELECT terms AS "terms!: ListingTerms" FROM listing_terms terms WHERE id = ANY ($1)"#,
        listing_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(|terms| (terms.id, terms)).collect())
}

pub async fn write_listing_terms(
    transaction: &mut PgConnection,
    terms: &ListingTerms,
    city: &City,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO listings (id, category, mode, condition, quantity, offers_pickup, offers_delivery,
             delivery_days, is_remote, latitude, longitude)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (id) DO UPDATE
         SET category = $2, mode = $3, condition = $4, quantity = $5, offers_pickup = $6, offers_delivery = $7,
             delivery_days = $8, is_remote = $9, latitude = $10, longitude = $11",
        terms.id,
        terms.category as ListingCategory,
        terms.mode as ListingMode,
        terms.condition as Option<ListingCondition>,
        terms.quantity,
        terms.offers_pickup,
        terms.offers_delivery,
        terms.delivery_days,
        terms.is_remote,
        city.latitude,
        city.longitude,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn load_listing_detail(
    state: &AppState,
    viewer: AuthenticatedUser,
    listing_id: Uuid,
) -> ApiResult<ListingDetail> {
    let record = get_visible_item(&state.pool, viewer, listing_id).await?;
    let terms = get_listing_terms(&state.pool, listing_id).await?;
    let calendar = load_calendar(&state.pool, listing_id, &record.time_zone, state.clock.now()).await?;
    let item = record.into_item(&state.create_media_signer());
    Ok(ListingDetail { listing: Listing { item, terms }, calendar })
}

/// Returns the listings in the order of `listing_ids`. Applies no visibility rule.
pub async fn load_listing_summaries(
    state: &AppState,
    listing_ids: &[Uuid],
) -> ApiResult<Vec<ListingSummary>> {
    let rows = sqlx::query!(
        r#"SELECT record AS "record!: CatalogSummaryRecord", terms AS "terms!: ListingTerms"
           FROM unnest($1::uuid[]) WITH ORDINALITY requested (id, position)
           JOIN catalog_summary_records record USING (id) JOIN listing_terms terms USING (id)
           ORDER BY position"#,
        listing_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(rows.into_iter().map(|row| ListingSummary::new(row.record, row.terms, &signer)).collect())
}
