//! The sorts of the catalog search, each as the tiers that are read in turn.

use serde::{Deserialize, Serialize};
use sqlx::{Postgres, QueryBuilder};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{geometry::format_bounding_box, text_match::TextMatch};
use crate::gazetteer::Point;

/// A sort by distance reads ring after ring, so that it calculates no distance beyond the ring that fills the page.
const RING_RADII_KM: [i32; 5] = [3, 30, 300, 1000, 3000];

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CatalogSort {
    Relevance,
    Newest,
    PriceAscending,
    PriceDescending,
    Rating,
    Distance,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct SearchCursor {
    pub sort_value: i64,
    pub id: Uuid,
}

/// The rows that meet `condition`, ordered by the integer expression `sort_value` and then by id.
pub(super) struct SortTier {
    pub condition: String,
    pub sort_value: String,
}

impl CatalogSort {
    pub(super) fn list_tiers(self, text_match: Option<&TextMatch>, origin: Option<Point>) -> Vec<SortTier> {
        let condition = text_match.map_or("true".to_owned(), TextMatch::format_condition);
        let sort_value = match (self, text_match, origin) {
            (Self::Relevance, Some(text_match), _) => {
                let tiers = text_match.format_ranked_tiers().into_iter();
                return tiers.map(|(condition, sort_value)| SortTier { condition, sort_value }).collect();
            }
            (Self::Distance, _, Some(origin)) => return list_rings(&condition, origin),
            (Self::Relevance | Self::Newest | Self::Distance, ..) => "0",
            (Self::PriceAscending | Self::PriceDescending, ..) => "item.price_minor",
            (Self::Rating, ..) => "item.rating_score",
        };
        vec![SortTier { condition, sort_value: sort_value.to_owned() }]
    }

    /// Ends the conditions with the cursor, and adds the order.
    pub(super) fn push_order(
        self,
        sql: &mut QueryBuilder<Postgres>,
        tier: &SortTier,
        cursor: Option<SearchCursor>,
    ) {
        let is_ascending = matches!(self, Self::PriceAscending | Self::Distance);
        let (operator, direction) = if is_ascending { (">", "ASC") } else { ("<", "DESC") };
        if let Some(cursor) = cursor {
            // An index serves this form both when the sort value is a column and when it is a constant.
            let SortTier { sort_value, .. } = tier;
            sql.push(format!(" AND {sort_value} {operator}= ")).push_bind(cursor.sort_value);
            sql.push(format!(" AND ({sort_value} {operator} ")).push_bind(cursor.sort_value);
            sql.push(format!(" OR item.id {operator} ")).push_bind(cursor.id).push(")");
        }
        sql.push(format!(" ORDER BY sort_value {direction}, item.id {direction}"));
    }
}

fn list_rings(condition: &str, origin: Point) -> Vec<SortTier> {
    let inner_radii_km = [None].into_iter().chain(RING_RADII_KM.map(Some));
    let outer_radii_km = RING_RADII_KM.map(Some).into_iter().chain([None]);
    let format_ring = |(inner_radius_km, outer_radius_km): (Option<i32>, Option<i32>)| {
        let mut condition = condition.to_owned();
        if let Some(radius_km) = inner_radius_km {
            condition += &format!(" AND distance_m > {}", radius_km * 1000);
        }
        if let Some(radius_km) = outer_radius_km {
            let bounding_box = format_bounding_box(origin, radius_km);
            condition += &format!(" AND distance_m <= {} AND {bounding_box}", radius_km * 1000);
        }
        SortTier { condition, sort_value: "distance_m".to_owned() }
    };
    inner_radii_km.zip(outer_radii_km).map(format_ring).collect()
}
