//! The one calculation of what a buyer pays. Detail screens show it and orders charge it.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;

use super::{CatalogErrorCode, DateRange, OrderableItem, check_dates_available, get_local_date};
use crate::error::{ApiError, ApiResult};

pub const MAX_AMOUNT_MINOR: i64 = 100_000_000;
const FEE_PERCENT: i64 = 5;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quote {
    /// The price of the item, or of one day.
    pub unit_price_minor: i64,
    /// Null for an item that is not ordered for dates.
    #[schema(required)]
    pub day_count: Option<i64>,
    pub amount_minor: i64,
    pub fee_minor: i64,
    pub total_minor: i64,
    pub currency: String,
}

/// Rounds half up to the minor unit.
pub fn calculate_fee(amount_minor: i64) -> i64 {
    (amount_minor * FEE_PERCENT + 50) / 100
}

pub fn calculate_quote(unit_price_minor: i64, day_count: Option<i64>, currency: &str) -> Quote {
    let amount_minor = unit_price_minor * day_count.unwrap_or(1);
    let fee_minor = calculate_fee(amount_minor);
    Quote {
        unit_price_minor,
        day_count,
        amount_minor,
        fee_minor,
        total_minor: amount_minor + fee_minor,
        currency: currency.to_owned(),
    }
}

/// Prices a new order. Fails unless `dates` suit the item, are not past and are free, and the amount is
/// within its limit.
pub async fn quote_order(
    executor: impl PgExecutor<'_>,
    item: &OrderableItem,
    dates: Option<DateRange>,
    now: DateTime<Utc>,
) -> ApiResult<Quote> {
    if item.is_dated != dates.is_some() {
        let reason = if item.is_dated { "is required for a dated item" } else { "needs a dated item" };
        return Err(ApiError::invalid_field("startDate", reason));
    }
    if let Some(dates) = dates {
        let today = get_local_date(&item.time_zone, now)?;
        if dates.start_date < today {
            let message = format!("startDate ({}) is before the item's date ({today})", dates.start_date);
            return Err(ApiError::unprocessable(CatalogErrorCode::DatesInPast, message));
        }
        check_dates_available(executor, item.id, dates).await?;
    }
    let quote = calculate_quote(item.price_minor, dates.map(DateRange::count_days), &item.currency);
    if quote.amount_minor > MAX_AMOUNT_MINOR {
        let message = format!("amountMinor ({}) exceeds {MAX_AMOUNT_MINOR}", quote.amount_minor);
        return Err(ApiError::unprocessable(CatalogErrorCode::AmountTooLarge, message));
    }
    Ok(quote)
}
