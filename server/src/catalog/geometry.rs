use crate::gazetteer::Point;

/// Rounded down, so that a box is never too small.
pub const KM_PER_LATITUDE_DEGREE: f64 = 111.0;

/// Returns a condition on `latitude` and `longitude` that holds for every point within `radius_km` of `origin`.
/// It narrows the rows through an index, and costs less than calculating their distances.
pub(super) fn format_bounding_box(origin: Point, radius_km: i32) -> String {
    let radius_degrees = f64::from(radius_km) / KM_PER_LATITUDE_DEGREE;
    let (south, north) = (origin.latitude - radius_degrees, origin.latitude + radius_degrees);
    let latitude_condition = format!("latitude BETWEEN {south} AND {north}");
    let contains_pole = south <= -90.0 || north >= 90.0;
    if contains_pole {
        return latitude_condition;
    }
    let half_width =
        (radius_degrees.to_radians().sin() / origin.latitude.to_radians().cos()).asin().to_degrees();
    let (west, east) = (origin.longitude - half_width, origin.longitude + half_width);
    let longitude_condition = if west < -180.0 {
        format!("longitude >= {} OR longitude <= {east}", west + 360.0)
    } else if east > 180.0 {
        format!("longitude >= {west} OR longitude <= {}", east - 360.0)
    } else {
        format!("longitude BETWEEN {west} AND {east}")
    };
    format!("{latitude_condition} AND ({longitude_condition})")
}
