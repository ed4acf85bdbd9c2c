use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ErrorCode;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PromotionErrorCode {
    PostNotPromotable,
    PostAlreadyPromoted,
}

impl ErrorCode for PromotionErrorCode {}
