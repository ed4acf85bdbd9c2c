use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ErrorCode;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CastingErrorCode {
    VerificationRequired,
    DeadlinePassed,
    CastingCallClosed,
    OwnCastingCall,
    DemoReelRequired,
    AlreadyApplied,
    ApplicationDecided,
}

impl ErrorCode for CastingErrorCode {}
