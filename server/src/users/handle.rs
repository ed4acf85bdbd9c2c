use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::UserErrorCode;
use crate::error::ApiError;

/// 3 to 30 of `a-z 0-9 _ .`. Case and a leading `@` are ignored.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(from = "String")]
#[garde(transparent)]
pub struct Handle(#[garde(length(min = 3, max = 30), custom(validate_characters))] pub String);

impl Handle {
    /// Returns `None` when `input` cannot be a handle.
    pub fn parse(input: &str) -> Option<Self> {
        Some(Self::from(input.to_owned())).filter(|handle| handle.validate().is_ok())
    }

    pub(super) fn create_taken_error(&self) -> ApiError {
        ApiError::conflict(UserErrorCode::HandleTaken, format!("handle {} is taken", self.0))
    }
}

impl From<String> for Handle {
    fn from(input: String) -> Self {
        Self(input.trim().trim_start_matches('@').to_lowercase())
    }
}

fn validate_characters(handle: &str, _: &()) -> garde::Result {
    if handle.chars().all(|character| matches!(character, 'a'..='z' | '0'..='9' | '_' | '.')) {
        Ok(())
    } else {
        Err(garde::Error::new("may contain only a-z, 0-9, _ and ."))
    }
}
