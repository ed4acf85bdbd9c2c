//! The exact address, who may read it, and the public point that stands in for it.

use std::{collections::HashMap, f64::consts::TAU, ops::Range};

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::LocationAddress;
use crate::{catalog::KM_PER_LATITUDE_DEGREE, error::ApiResult, gazetteer::Point};

/// A range, because a fixed distance would put the pin on a known circle.
const OFFSET_RANGE_KM: Range<f64> = 0.35..0.65;
/// A public point is kept while the pin is this far from it. Several points for one pin could be averaged.
const KEPT_OFFSET_RANGE_KM: Range<f64> = 0.2..0.8;

/// Returns the location's stored public point if it still suits `pin`, or else a new one.
pub async fn choose_public_point(
    transaction: &mut PgConnection,
    location_id: Uuid,
    pin: Point,
) -> ApiResult<Point> {
    let stored_point = sqlx::query_as!(
        Point,
        "SELECT latitude, longitude FROM locations
         WHERE id = $1 AND calculate_distance_km(latitude, longitude, $2, $3) BETWEEN $4 AND $5",
        location_id,
        pin.latitude,
        pin.longitude,
        KEPT_OFFSET_RANGE_KM.start,
        KEPT_OFFSET_RANGE_KM.end,
    )
    .fetch_optional(transaction)
    .await?;
    Ok(stored_point.unwrap_or_else(|| {
        offset_point(pin, rand::random_range(OFFSET_RANGE_KM), rand::random_range(0.0..TAU))
    }))
}

/// Follows a great circle, so that it also holds at the poles and across the antimeridian.
fn offset_point(origin: Point, distance_km: f64, bearing_radians: f64) -> Point {
    let (distance_sin, distance_cos) = (distance_km / KM_PER_LATITUDE_DEGREE).to_radians().sin_cos();
    let (origin_sin, origin_cos) = origin.latitude.to_radians().sin_cos();
    let latitude_sin = origin_sin * distance_cos + origin_cos * distance_sin * bearing_radians.cos();
    let longitude_change =
        (bearing_radians.sin() * distance_sin * origin_cos).atan2(distance_cos - origin_sin * latitude_sin);
    Point {
        latitude: latitude_sin.clamp(-1.0, 1.0).asin().to_degrees(),
        longitude: (origin.longitude + longitude_change.to_degrees() + 180.0).rem_euclid(360.0) - 180.0,
    }
}

pub async fn write_address(
    transaction: &mut PgConnection,
    location_id: Uuid,
    address: &LocationAddress,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO location_addresses (location_id, address, latitude, longitude) VALUES ($1, $2, $3, $4)
         ON CONFLICT (location_id) DO UPDATE SET address = $2, latitude = $3, longitude = $4",
        location_id,
        address.address,
        address.latitude,
        address.longitude,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Applies no permission rule.
pub async fn list_addresses(
    executor: impl PgExecutor<'_>,
    location_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, LocationAddress>> {
    let rows = sqlx::query!("SELECT * FROM location_addresses WHERE location_id = ANY ($1)", location_ids)
        .fetch_all(executor)
        .await?;
    let entries = rows.into_iter().map(|row| {
        let address =
            LocationAddress { address: row.address, latitude: row.latitude, longitude: row.longitude };
        (row.location_id, address)
    });
    Ok(entries.collect())
}

/// A buyer keeps the address after a block, a suspension or the location's removal: the shoot still happens.
pub async fn find_permitted_address(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    location_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Option<LocationAddress>> {
    let address = sqlx::query_as!(
        LocationAddress,
        "SELECT address, latitude, longitude
         FROM location_addresses JOIN catalog_items item ON item.id = location_id
         WHERE location_id = $2 AND (
             item.owner_id = $1
             OR EXISTS (SELECT FROM users WHERE id = $1 AND is_moderator AND status = 'active')
             OR has_binding_booking($1, $2, $3)
         )",
        viewer_id,
        location_id,
        now,
    )
    .fetch_optional(executor)
    .await?;
    Ok(address)
}
