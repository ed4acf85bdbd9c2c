use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ErrorCode;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LocationErrorCode {
    CrewTooLarge,
}

impl ErrorCode for LocationErrorCode {}
