//! The market search.

use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use sqlx::{Postgres, QueryBuilder};
use utoipa::IntoParams;
use uuid::Uuid;

use super::{ListingCategory, ListingMode, ListingSummary, queries::load_listing_summaries};
use crate::{
    catalog::{
        CatalogItemType, CatalogSearch, CatalogSort, DateRange, TITLE_CONTAINS_TEXT, TextMatch, TextTier,
        parse_search_origin,
    },
    error::ApiResult,
    http::{Page, PageQuery},
    state::AppState,
    text_search::prepare_search_query,
};

const TITLE_HAS_WORDS: &str =
    "ts_filter(item.search_vector, '{a}') @@ plainto_tsquery('english', normalize_search_text($2))";
const ITEM_HAS_WORDS: &str = "item.search_vector @@ plainto_tsquery('english', normalize_search_text($2))";

#[derive(Default, Deserialize, Validate, IntoParams)]
#[serde(default, rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct ListingFilters {
    #[garde(length(chars, max = 200))]
    pub query: Option<String>,
    #[param(inline)]
    pub category: Option<ListingCategory>,
    #[param(inline, required = false)]
    pub modes: Vec<ListingMode>,
    pub seller_id: Option<Uuid>,
    /// Compared with the price, or the rate per day.
    pub min_price_minor: Option<i64>,
    pub max_price_minor: Option<i64>,
    /// A remote service matches every city and radius.
    pub city_id: Option<i32>,
    #[garde(range(min = -90.0, max = 90.0))]
    pub latitude: Option<f64>,
    #[garde(range(min = -180.0, max = 180.0))]
    pub longitude: Option<f64>,
    /// Around `latitude` and `longitude`.
    #[garde(range(min = 1, max = 20_000))]
    pub radius_km: Option<i32>,
    /// With `endDate`, keeps the listings that have a day rate and are free on all of these dates.
    pub start_date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
    /// The default is relevance, which without `query` is newest first.
    #[param(inline)]
    pub sort: Option<CatalogSort>,
}

pub async fn search_listings(
    state: &AppState,
    viewer_id: Uuid,
    filters: &ListingFilters,
    page: &PageQuery,
) -> ApiResult<Page<ListingSummary>> {
    let search = CatalogSearch {
        item_type: CatalogItemType::Listing,
        viewer_id,
        text_match: prepare_search_query(filters.query.as_deref()).map(build_text_match),
        owner_id: filters.seller_id,
        min_price_minor: filters.min_price_minor,
        max_price_minor: filters.max_price_minor,
        dates: DateRange::from_request(filters.start_date, filters.end_date)?,
        city_id: filters.city_id,
        origin: parse_search_origin(filters.latitude, filters.longitude, filters.radius_km, filters.sort)?,
        radius_km: filters.radius_km,
        sort: filters.sort.unwrap_or(CatalogSort::Relevance),
        push_conditions: Box::new(|sql| push_term_conditions(sql, filters)),
    };
    let matches = search.fetch_page(&state.pool, page).await?;
    let mut items = load_listing_summaries(state, &matches.ids).await?;
    for listing in &mut items {
        listing.distance_km = matches.get_distance_km(listing.item.id);
    }
    Ok(Page { items, next_cursor: matches.next_cursor })
}

fn build_text_match(text: String) -> TextMatch {
    let tiers = [TITLE_HAS_WORDS, TITLE_CONTAINS_TEXT, ITEM_HAS_WORDS].map(TextTier::new).into();
    TextMatch { text, tsqueries: Vec::new(), tiers }
}

fn push_term_conditions(sql: &mut QueryBuilder<Postgres>, filters: &ListingFilters) {
    sql.push(" AND (quantity IS NULL OR quantity > 0)");
    if let Some(category) = filters.category {
        sql.push(" AND category = ").push_bind(category);
    }
    if !filters.modes.is_empty() {
        sql.push(" AND mode = ANY (").push_bind(&filters.modes).push(")");
    }
}
