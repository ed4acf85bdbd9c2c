//! The rules of every order, as functions without side effects.

use anyhow::Context;
use chrono::{DateTime, Days, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use utoipa::ToSchema;

use super::record::{OrderKind, OrderRecord, OrderRole, OrderStatus};
use crate::{catalog::DateRange, error::ApiResult};

const RESPONSE_PERIOD: TimeDelta = TimeDelta::hours(48);
const PAYMENT_PERIOD: TimeDelta = TimeDelta::hours(48);
const FREE_CANCELLATION_NOTICE: TimeDelta = TimeDelta::hours(72);
const DISPUTE_WINDOW: TimeDelta = TimeDelta::hours(72);
const DISPATCH_PERIOD: TimeDelta = TimeDelta::days(14);
const RECEIPT_PERIOD: TimeDelta = TimeDelta::days(14);

/// `void` cancels an unpaid order after a block, a suspension, an account's deletion or the item's removal.
/// `expire` is a missed deadline to answer, to pay or to dispatch.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "order_event", rename_all = "snake_case")]
pub enum OrderEvent {
    Request,
    Accept,
    Decline,
    DeclineOverlap,
    Cancel,
    Void,
    Expire,
    Pay,
    Start,
    Dispatch,
    ConfirmReceipt,
    AutoComplete,
    OpenDispute,
    ResolveForBuyer,
    ResolveForSeller,
}

/// Returns `None` when the order does not allow the event. `actor` is `None` for the platform. The order's due
/// deadlines must already be applied.
pub fn get_next_status(
    order: &OrderRecord,
    event: OrderEvent,
    actor: Option<OrderRole>,
    now: DateTime<Utc>,
) -> Option<OrderStatus> {
    use OrderEvent::*;
    use OrderRole::{Buyer, Seller};
    use OrderStatus::*;

    let has_started = order.starts_at.is_none_or(|starts_at| starts_at <= now);
    let can_buyer_cancel = order.kind == OrderKind::Sale
        || order.free_cancellation_ends_at.is_some_and(|ends_at| now <= ends_at);
    let is_in_dispute_window = calculate_dispute_window_end(order).is_some_and(|ends_at| now < ends_at);

    Some(match (order.status, event, actor) {
        (Requested, Accept, Some(Seller)) => Accepted,
        (Requested, Decline, Some(Seller)) | (Requested, DeclineOverlap, None) => Declined,
        (Requested, Cancel, Some(Buyer)) | (Accepted, Cancel, Some(_)) => Cancelled,
        (Requested | Accepted, Expire | Void, None) => Cancelled,
        (Accepted, Pay, Some(Buyer)) => Paid,
        (Paid, Start, None) => InProgress,
        (Paid, Dispatch, Some(Seller)) if !order.is_dated() => InProgress,
        (Paid, Cancel, Some(Seller)) | (Paid, Expire, None) => Refunded,
        (Paid, Cancel, Some(Buyer)) if can_buyer_cancel => Refunded,
        (Paid | InProgress, ConfirmReceipt, Some(Buyer)) if has_started => Completed,
        (InProgress, AutoComplete, None) => Completed,
        (Paid | InProgress, OpenDispute, Some(_)) => Disputed,
        (Completed, OpenDispute, Some(_)) if is_in_dispute_window && !order.has_dispute => Disputed,
        (Disputed, ResolveForBuyer, None) => Refunded,
        (Disputed, ResolveForSeller, None) => Completed,
        _ => return None,
    })
}

/// Returns when an order that enters `status` at `entered_at` leaves it by itself.
pub fn calculate_deadline(
    order: &OrderRecord,
    status: OrderStatus,
    entered_at: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    let limit_to_start_date =
        |time: DateTime<Utc>| order.start_date_ends_at.map_or(time, |end| end.min(time));
    let delivery_period = TimeDelta::days(order.delivery_days.unwrap_or(0).into());
    match status {
        OrderStatus::Requested => Some(limit_to_start_date(entered_at + RESPONSE_PERIOD)),
        OrderStatus::Accepted => Some(limit_to_start_date(entered_at + PAYMENT_PERIOD)),
        OrderStatus::Paid => Some(order.starts_at.unwrap_or(entered_at + delivery_period + DISPATCH_PERIOD)),
        OrderStatus::InProgress => {
            Some(calculate_dispute_window_end(order).unwrap_or(entered_at + RECEIPT_PERIOD))
        }
        _ => None,
    }
}

/// Returns the event that the order's deadline causes, and the time from which it applies, if that has come.
pub fn get_due_event(order: &OrderRecord, now: DateTime<Utc>) -> Option<(OrderEvent, DateTime<Utc>)> {
    let deadline_at = order.deadline_at.filter(|deadline_at| *deadline_at <= now)?;
    let event = match order.status {
        OrderStatus::Paid if order.is_dated() => OrderEvent::Start,
        OrderStatus::InProgress => OrderEvent::AutoComplete,
        _ => OrderEvent::Expire,
    };
    Some((event, deadline_at.max(order.status_changed_at)))
}

/// Returns the party for whom an order waits after `actor` moved it to `status`.
pub fn get_awaited_role(
    order: &OrderRecord,
    status: OrderStatus,
    actor: Option<OrderRole>,
) -> Option<OrderRole> {
    match status {
        OrderStatus::Requested => Some(OrderRole::Seller),
        OrderStatus::Accepted => Some(OrderRole::Buyer),
        OrderStatus::Paid if !order.is_dated() => Some(OrderRole::Seller),
        OrderStatus::InProgress if !order.is_dated() => Some(OrderRole::Buyer),
        OrderStatus::Disputed => actor.map(OrderRole::get_counterpart),
        _ => None,
    }
}

/// Returns `None` for an undated order, which cannot be disputed once it is completed.
pub fn calculate_dispute_window_end(order: &OrderRecord) -> Option<DateTime<Utc>> {
    order.ends_at.map(|ends_at| ends_at + DISPUTE_WINDOW)
}

/// The times of a dated order.
#[derive(Clone, Copy)]
pub struct Schedule {
    pub free_cancellation_ends_at: DateTime<Utc>,
    pub starts_at: DateTime<Utc>,
    pub start_date_ends_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

pub fn calculate_schedule(dates: DateRange, time_zone: &str) -> ApiResult<Schedule> {
    let zone: Tz = time_zone.parse().ok().with_context(|| format!("time zone {time_zone} is unknown"))?;
    let starts_at = calculate_day_start(dates.start_date, zone)?;
    Ok(Schedule {
        free_cancellation_ends_at: starts_at - FREE_CANCELLATION_NOTICE,
        starts_at,
        start_date_ends_at: calculate_day_start(dates.start_date + Days::new(1), zone)?,
        ends_at: calculate_day_start(dates.end_date + Days::new(1), zone)?,
    })
}

/// Where a clock change skips midnight, the day starts at its first hour that exists.
fn calculate_day_start(date: NaiveDate, zone: Tz) -> anyhow::Result<DateTime<Utc>> {
    let midnight = date.and_time(NaiveTime::MIN);
    (0..=24)
        .find_map(|hour| (midnight + TimeDelta::hours(hour)).and_local_timezone(zone).earliest())
        .map(|start| start.to_utc())
        .with_context(|| format!("{date} does not exist in {zone}"))
}
