//! What listings and locations share: content, approval, availability, pricing and ratings.

mod approval;
mod availability;
mod dates;
mod editing;
mod errors;
mod geometry;
mod models;
mod personal_data;
mod pricing;
mod queries;
mod ratings;
mod routes;
mod search;
mod search_order;
mod text_match;

pub use approval::{list_pending_items, remove_item};
pub use availability::{
    AvailabilityCalendar, check_dates_available, free_dates, load_calendar, reserve_dates,
};
pub use dates::{DateRange, get_local_date};
pub use editing::{ItemContent, insert_item, update_item};
pub use errors::CatalogErrorCode;
pub use geometry::KM_PER_LATITUDE_DEGREE;
pub use models::{
    CatalogItem, CatalogItemRecord, CatalogItemType, CatalogStatus, CatalogSummary, CatalogSummaryRecord,
    OwnedItemsQuery,
};
pub use personal_data::{erase_owned_items, export_owned_items};
pub use pricing::{MAX_AMOUNT_MINOR, Quote, calculate_fee, calculate_quote, quote_order};
pub use queries::{OrderableItem, get_visible_item, list_owned_item_ids, lock_item, lock_orderable_item};
pub use ratings::{add_item_rating, add_user_rating, calculate_rating_average};
pub use search::{CatalogSearch, parse_search_origin};
pub use search_order::CatalogSort;
pub use text_match::{TITLE_CONTAINS_TEXT, TextMatch, TextTier};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(routes::get_catalog_quote)
        .service(routes::get_catalog_calendar)
        .service(routes::archive_catalog_item)
        .service(routes::restore_catalog_item)
        .service(approval::decide_catalog_item);
}
