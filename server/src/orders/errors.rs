use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OrderErrorCode {
    AlreadyRequested,
    OrderActionUnavailable,
    PriceChanged,
}

impl ErrorCode for OrderErrorCode {}

pub fn create_unavailable_error(order_id: Uuid, action: impl std::fmt::Debug) -> ApiError {
    let message = format!("order {order_id} does not allow {action:?} for the caller now");
    ApiError::conflict(OrderErrorCode::OrderActionUnavailable, message)
}
