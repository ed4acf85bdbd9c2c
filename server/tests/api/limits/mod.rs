//! Each limit accepts its boundary and refuses the next value. Deadlines are tested with their features.

mod amounts;
mod fields;
mod lifetimes;
mod rates;
mod sizes;

use crate::support::ApiResponse;

/// Checks that `send_value` is refused one step beyond `limit`, with a reason that names the field and the limit,
/// and accepted at it. `step` is 1 for a maximum and -1 for a minimum.
async fn assert_limit(field_name: &str, limit: i64, step: i64, send_value: impl AsyncFn(i64) -> ApiResponse) {
    let refusal = send_value(limit + step).await;
    refusal.assert_error(422, "invalid_request");
    let reason = refusal.body["fields"][field_name].as_str().unwrap_or_default();
    assert!(reason.contains(&limit.to_string()), "{field_name} does not name {limit}: {}", refusal.body);

    send_value(limit).await.expect_success();
}

async fn assert_maximum(field_name: &str, maximum: i64, send_value: impl AsyncFn(i64) -> ApiResponse) {
    assert_limit(field_name, maximum, 1, send_value).await;
}

async fn assert_range(
    field_name: &str,
    minimum: i64,
    maximum: i64,
    send_value: impl AsyncFn(i64) -> ApiResponse,
) {
    assert_limit(field_name, minimum, -1, &send_value).await;
    assert_limit(field_name, maximum, 1, &send_value).await;
}
