//! Calendar dates. They belong to an item's time zone, and a range includes both ends.

use std::ops::RangeInclusive;

use anyhow::Context;
use chrono::{DateTime, Datelike, NaiveDate, Utc};
use chrono_tz::Tz;

use crate::error::{ApiError, ApiResult};

const MAX_DAY_COUNT: i64 = 366;
const SUPPORTED_YEARS: RangeInclusive<i32> = 2000..=2999;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct DateRange {
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
}

impl DateRange {
    /// Validates a request's `startDate` and `endDate`. Returns `None` when both are absent.
    pub fn from_request(
        start_date: Option<NaiveDate>,
        end_date: Option<NaiveDate>,
    ) -> ApiResult<Option<Self>> {
        let (start_date, end_date) = match (start_date, end_date) {
            (Some(start_date), Some(end_date)) => (start_date, end_date),
            (None, None) => return Ok(None),
            (None, Some(_)) => return Err(ApiError::invalid_field("startDate", "is required with endDate")),
            (Some(_), None) => return Err(ApiError::invalid_field("endDate", "is required with startDate")),
        };
        check_year("startDate", start_date)?;
        let range = Self { start_date, end_date };
        if !(1..=MAX_DAY_COUNT).contains(&range.count_days()) {
            let reason = format!("{start_date} to {end_date} is not a range of 1 to {MAX_DAY_COUNT} days");
            return Err(ApiError::invalid_field("endDate", reason));
        }
        Ok(Some(range))
    }

    pub fn count_days(self) -> i64 {
        (self.end_date - self.start_date).num_days() + 1
    }
}

pub(super) fn check_year(field_name: &str, date: NaiveDate) -> ApiResult<()> {
    if !SUPPORTED_YEARS.contains(&date.year()) {
        let reason = format!("the year of {date} is not in {SUPPORTED_YEARS:?}");
        return Err(ApiError::invalid_field(field_name, reason));
    }
    Ok(())
}

pub fn get_local_date(time_zone: &str, now: DateTime<Utc>) -> ApiResult<NaiveDate> {
    let zone: Tz = time_zone.parse().ok().with_context(|| format!("time zone {time_zone} is unknown"))?;
    Ok(now.with_timezone(&zone).date_naive())
}
