use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    LocationAmenity, LocationFeatures, LocationStyle,
    addresses::{choose_public_point, list_addresses, write_address},
    models::LocationAddress,
    queries::get_location_features,
    request::LocationRequest,
};
use crate::{
    catalog::{insert_item, update_item},
    error::ApiResult,
    gazetteer::find_nearest_city,
    state::AppState,
};

/// Below 1 cm. A coordinate can change in its last digit when it is written as JSON and read again.
const PIN_TOLERANCE_DEGREES: f64 = 1e-8;

pub enum SaveMode {
    Create,
    /// The caller holds the item's lock.
    Update,
}

pub async fn save_location(
    state: &AppState,
    transaction: &mut PgConnection,
    owner_id: Uuid,
    location_id: Uuid,
    request: &LocationRequest,
    mode: SaveMode,
) -> ApiResult<()> {
    let pin = request.parse_pin()?;
    let city = find_nearest_city(&mut *transaction, pin).await?;
    let search_keywords = request.build_search_keywords();
    let content = request.build_content(owner_id, &city, state.config.currency.code(), &search_keywords);
    let features =
        request.build_features(location_id, choose_public_point(transaction, location_id, pin).await?);
    let address = request.build_address();
    let now = state.clock.now();
    match mode {
        SaveMode::Create => insert_item(transaction, location_id, &content, now).await?,
        SaveMode::Update => {
            let needs_review = has_reviewed_change(transaction, &features, &address).await?;
            update_item(transaction, location_id, &content, needs_review, now).await?;
        }
    }
    write_features(transaction, &features).await?;
    write_address(transaction, location_id, &address).await
}

async fn has_reviewed_change(
    transaction: &mut PgConnection,
    features: &LocationFeatures,
    address: &LocationAddress,
) -> ApiResult<bool> {
    let stored_features = get_location_features(&mut *transaction, features.id).await?;
    let stored_addresses = list_addresses(transaction, &[features.id]).await?;
    let has_same_address = stored_addresses.get(&features.id).is_some_and(|stored| {
        stored.address == address.address
            && (stored.latitude - address.latitude).abs() < PIN_TOLERANCE_DEGREES
            && (stored.longitude - address.longitude).abs() < PIN_TOLERANCE_DEGREES
    });
    Ok(!has_same_address || stored_features.style != features.style || stored_features.area != features.area)
}

async fn write_features(transaction: &mut PgConnection, features: &LocationFeatures) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO locations (id, style, area, tags, amenities, crew_capacity, house_rules, latitude, longitude)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO UPDATE
         SET style = $2, area = $3, tags = $4, amenities = $5, crew_capacity = $6, house_rules = $7,
             latitude = $8, longitude = $9",
        features.id,
        features.style as LocationStyle,
        features.area,
        &features.tags,
        &features.amenities as &[LocationAmenity],
        features.crew_capacity,
        features.house_rules,
        features.latitude,
        features.longitude,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
