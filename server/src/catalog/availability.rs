//! Blocked dates and reservations. One exclusion constraint keeps them from overlapping.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{CatalogErrorCode, DateRange, dates::check_year, get_local_date, lock_item};
use crate::error::{ApiError, ApiResult, ConstraintResultExt};

const OVERLAP_CONSTRAINT: &str = "unavailable_dates_no_overlap";

/// An item's unavailable dates from `today` on.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AvailabilityCalendar {
    /// The current date in the item's time zone.
    pub today: NaiveDate,
    pub blocked_dates: Vec<NaiveDate>,
    pub booked_dates: Vec<NaiveDate>,
}

pub async fn load_calendar(
    executor: impl PgExecutor<'_>,
    item_id: Uuid,
    time_zone: &str,
    now: DateTime<Utc>,
) -> ApiResult<AvailabilityCalendar> {
    let today = get_local_date(time_zone, now)?;
    let row = sqlx::query!(
        r#"SELECT array_agg(day ORDER BY day) FILTER (WHERE order_id IS NULL) AS blocked_dates,
                  array_agg(day ORDER BY day) FILTER (WHERE order_id IS NOT NULL) AS booked_dates
           FROM date_conflicts($1, $2, NULL),
                LATERAL (SELECT lower(dates) + generate_series(0, upper(dates) - lower(dates) - 1) AS day) days
           WHERE day >= $2"#,
        item_id,
        today,
    )
    .fetch_one(executor)
    .await?;
    Ok(AvailabilityCalendar {
        today,
        blocked_dates: row.blocked_dates.unwrap_or_default(),
        booked_dates: row.booked_dates.unwrap_or_default(),
    })
}

/// Fails with `dates_unavailable` when any of the dates is blocked or reserved.
pub async fn check_dates_available(
    executor: impl PgExecutor<'_>,
    item_id: Uuid,
    dates: DateRange,
) -> ApiResult<()> {
    let has_conflict = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM date_conflicts($1, $2, $3)) AS "has_conflict!""#,
        item_id,
        dates.start_date,
        dates.end_date,
    )
    .fetch_one(executor)
    .await?;
    if has_conflict {
        return Err(create_unavailable_error(dates));
    }
    Ok(())
}

/// Fails with `dates_unavailable` when any of the dates is blocked or reserved.
pub async fn reserve_dates(
    transaction: &mut PgConnection,
    item_id: Uuid,
    order_id: Uuid,
    dates: DateRange,
) -> ApiResult<()> {
    // Concurrent inserts that violate an exclusion constraint can deadlock, so writers take the item's lock.
    lock_item(transaction, item_id).await?;
    sqlx::query!(
        "INSERT INTO unavailable_dates (item_id, order_id, dates) VALUES ($1, $2, daterange($3, $4, '[]'))",
        item_id,
        order_id,
        dates.start_date,
        dates.end_date,
    )
    .execute(transaction)
    .await
    .map_constraint(OVERLAP_CONSTRAINT, || create_unavailable_error(dates))?;
    Ok(())
}

/// Does nothing when the order has no reservation.
pub async fn free_dates(transaction: &mut PgConnection, order_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM unavailable_dates WHERE order_id = $1", order_id).execute(transaction).await?;
    Ok(())
}

/// The caller holds the item's lock.
pub(super) async fn replace_blocked_dates(
    transaction: &mut PgConnection,
    item_id: Uuid,
    blocked_dates: &[NaiveDate],
) -> ApiResult<()> {
    blocked_dates.iter().try_for_each(|date| check_year("blockedDates", *date))?;
    sqlx::query!("DELETE FROM unavailable_dates WHERE item_id = $1 AND order_id IS NULL", item_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO unavailable_dates (item_id, dates)
         SELECT DISTINCT $1::uuid, daterange(day, day, '[]') FROM unnest($2::date[]) day",
        item_id,
        blocked_dates,
    )
    .execute(transaction)
    .await
    .map_constraint(OVERLAP_CONSTRAINT, || {
        let reason = "includes a date that an order reserves";
        ApiError::conflict(CatalogErrorCode::DatesUnavailable, format!("blockedDates {reason}"))
            .with_field("blockedDates", reason)
    })?;
    Ok(())
}

fn create_unavailable_error(dates: DateRange) -> ApiError {
    let message = format!("{} to {} includes a blocked or reserved date", dates.start_date, dates.end_date);
    ApiError::conflict(CatalogErrorCode::DatesUnavailable, message)
}
