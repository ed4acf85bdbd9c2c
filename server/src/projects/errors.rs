use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ErrorCode},
    screenplay::ScreenplayError,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProjectErrorCode {
    NoScenes,
    ScannedPdf,
    EncryptedPdf,
    ScreenplayEncodingInvalid,
    ScreenplayUnreadable,
    ScreenplayTypeUnsupported,
    ScreenplayTooLarge,
    TooManyScenes,
    BreakdownEdited,
    AttachedToOtherProject,
    NoAcceptedOrders,
    CreditRoleChanged,
}

impl ErrorCode for ProjectErrorCode {}

impl From<ScreenplayError> for ApiError {
    fn from(error: ScreenplayError) -> Self {
        let code = match error {
            ScreenplayError::NoScenes => ProjectErrorCode::NoScenes,
            ScreenplayError::ScannedPdf => ProjectErrorCode::ScannedPdf,
            ScreenplayError::EncryptedPdf => ProjectErrorCode::EncryptedPdf,
            ScreenplayError::InvalidEncoding => ProjectErrorCode::ScreenplayEncodingInvalid,
            ScreenplayError::UnreadableFile(_) => ProjectErrorCode::ScreenplayUnreadable,
            ScreenplayError::UnsupportedType(_) => ProjectErrorCode::ScreenplayTypeUnsupported,
        };
        Self::unprocessable(code, error.to_string())
    }
}
