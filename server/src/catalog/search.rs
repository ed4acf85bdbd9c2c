//! The search that listings and locations share. Its SQL names only the filters in use, so that the planner can
//! choose their indexes.

use sqlx::{Arguments, FromRow, PgPool, Postgres, QueryBuilder, error::BoxDynError, postgres::PgArguments};
use uuid::Uuid;

use super::{
    CatalogItemType, CatalogSort, DateRange, TextMatch,
    geometry::format_bounding_box,
    search_order::{SearchCursor, SortTier},
};
use crate::{
    error::{ApiError, ApiResult},
    gazetteer::Point,
    http::{Page, PageQuery},
    text_search::fetch_tiers,
};

/// Adds conditions on the columns of `listings` or `locations`, each with a leading `AND`.
pub type PushConditions<'filters> = Box<dyn Fn(&mut QueryBuilder<Postgres>) + 'filters>;

pub struct CatalogSearch<'filters> {
    pub item_type: CatalogItemType,
    pub viewer_id: Uuid,
    pub text_match: Option<TextMatch>,
    pub owner_id: Option<Uuid>,
    pub min_price_minor: Option<i64>,
    pub max_price_minor: Option<i64>,
    pub dates: Option<DateRange>,
    pub city_id: Option<i32>,
    pub origin: Option<Point>,
    pub radius_km: Option<i32>,
    pub sort: CatalogSort,
    pub push_conditions: PushConditions<'filters>,
}

#[derive(FromRow)]
struct MatchRow {
    id: Uuid,
    distance_km: Option<f64>,
    sort_value: i64,
}

/// One page of a search, in order.
pub struct CatalogMatches {
    pub ids: Vec<Uuid>,
    pub next_cursor: Option<String>,
    rows: Vec<MatchRow>,
}

impl CatalogMatches {
    pub fn get_distance_km(&self, item_id: Uuid) -> Option<f64> {
        self.rows.iter().find(|row| row.id == item_id)?.distance_km
    }
}

impl CatalogSearch<'_> {
    pub async fn fetch_page(&self, pool: &PgPool, page: &PageQuery) -> ApiResult<CatalogMatches> {
        let rows = self.fetch_rows(pool, page.decode_cursor()?, page.row_limit()).await?;
        let Page { items: rows, next_cursor } =
            page.build_page(rows, |row| SearchCursor { sort_value: row.sort_value, id: row.id }, |row| row);
        Ok(CatalogMatches { ids: rows.iter().map(|row| row.id).collect(), next_cursor, rows })
    }

    pub async fn fetch_first_ids(&self, pool: &PgPool, row_limit: i64) -> ApiResult<Vec<Uuid>> {
        Ok(self.fetch_rows(pool, None, row_limit).await?.iter().map(|row| row.id).collect())
    }

    async fn fetch_rows(
        &self,
        pool: &PgPool,
        cursor: Option<SearchCursor>,
        row_limit: i64,
    ) -> ApiResult<Vec<MatchRow>> {
        let tiers = self.sort.list_tiers(self.text_match.as_ref(), self.origin);
        fetch_tiers(pool, tiers, row_limit, async |connection, tier, row_limit| {
            let mut sql = self.select_tier(&tier).map_err(sqlx::Error::Encode)?;
            self.push_item_conditions(&mut sql);
            self.push_place_conditions(&mut sql);
            (self.push_conditions)(&mut sql);
            self.sort.push_order(&mut sql, &tier, cursor);
            sql.push(" LIMIT ").push_bind(row_limit);
            // The statements vary with the filters, and would evict the others from the connection's cache.
            sql.build_query_as().persistent(false).fetch_all(connection).await
        })
        .await
    }

    fn select_tier(&self, tier: &SortTier) -> Result<QueryBuilder<Postgres>, BoxDynError> {
        let (visible_items, details) = match self.item_type {
            CatalogItemType::Listing => ("visible_listings", "listings"),
            CatalogItemType::Location => ("visible_locations", "locations"),
        };
        // Every item has its details, which the planner knows only from an outer join. A search by distance needs
        // an inner join to start from the details.
        let join = if self.origin.is_some() { "JOIN" } else { "LEFT JOIN" };
        let is_remote = self.format_is_remote();
        // When the rows are sorted before the join, only those of the page are joined.
        let details_order = if self.sort == CatalogSort::Distance { "ORDER BY distance_m, id" } else { "" };
        let SortTier { condition, sort_value } = tier;
        // A remote service has no distance, and sorts after the farthest point on Earth.
        let statement = format!(
            "SELECT item.id, distance_km, ({sort_value})::bigint AS sort_value
             FROM {visible_items}($1) item {join} (
                 SELECT *, (coalesce(distance_km, 40000) * 1000)::bigint AS distance_m
                 FROM {details}, LATERAL (
                     SELECT CASE WHEN NOT {is_remote} AND $4 IS NOT NULL
                         THEN calculate_distance_km(latitude, longitude, $4, $5) END AS distance_km
                 ) distance {details_order}
             ) details USING (id)
             WHERE item.status = 'live' AND {condition}"
        );
        let mut arguments = PgArguments::default();
        arguments.add(self.viewer_id)?;
        arguments.add(self.text_match.as_ref().map(|text_match| &text_match.text))?;
        arguments.add(self.text_match.as_ref().map(|text_match| &text_match.tsqueries))?;
        arguments.add(self.origin.map(|origin| origin.latitude))?;
        arguments.add(self.origin.map(|origin| origin.longitude))?;
        Ok(QueryBuilder::with_arguments(statement, arguments))
    }

    fn push_item_conditions(&self, sql: &mut QueryBuilder<Postgres>) {
        if let Some(owner_id) = self.owner_id {
            sql.push(" AND item.owner_id = ").push_bind(owner_id);
        }
        if let Some(min_price_minor) = self.min_price_minor {
            sql.push(" AND item.price_minor >= ").push_bind(min_price_minor);
        }
        if let Some(max_price_minor) = self.max_price_minor {
            sql.push(" AND item.price_minor <= ").push_bind(max_price_minor);
        }
        if let Some(dates) = self.dates {
            sql.push(" AND item.is_dated AND NOT EXISTS (SELECT FROM date_conflicts(item.id, ");
            sql.push_bind(dates.start_date).push(", ").push_bind(dates.end_date).push("))");
        }
    }

    fn push_place_conditions(&self, sql: &mut QueryBuilder<Postgres>) {
        let is_remote = self.format_is_remote();
        if let Some(city_id) = self.city_id {
            sql.push(format!(" AND ({is_remote} OR item.city_id = ")).push_bind(city_id).push(")");
        }
        if let Some((origin, radius_km)) = self.origin.zip(self.radius_km) {
            let bounding_box = format_bounding_box(origin, radius_km);
            sql.push(format!(" AND ({is_remote} OR {bounding_box} AND distance_km <= "));
            sql.push_bind(radius_km).push(")");
        }
    }

    fn format_is_remote(&self) -> &'static str {
        if self.item_type == CatalogItemType::Listing { "is_remote" } else { "false" }
    }
}

/// Returns the point that distances are measured from. Either coordinate requires the other, and so do a radius and
/// a sort by distance.
pub fn parse_search_origin(
    latitude: Option<f64>,
    longitude: Option<f64>,
    radius_km: Option<i32>,
    sort: Option<CatalogSort>,
) -> ApiResult<Option<Point>> {
    let reason = "must be a number for a search by distance";
    match (latitude, longitude) {
        (Some(latitude), Some(longitude)) => Point::new(latitude, longitude).map(Some),
        (None, None) if radius_km.is_none() && sort != Some(CatalogSort::Distance) => Ok(None),
        (None, _) => Err(ApiError::invalid_field("latitude", reason)),
        (_, None) => Err(ApiError::invalid_field("longitude", reason)),
    }
}
