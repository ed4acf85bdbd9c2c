//! The likes of one post wait for its row lock, each with a database connection. Limiting how many run at once
//! leaves the rest of the pool to other requests.

use std::time::Duration;

use actix_web::http::StatusCode;
use tokio::sync::{Semaphore, SemaphorePermit};

use crate::error::{ApiError, ApiResult, CommonErrorCode};

const CONNECTIONS_PER_PERMIT: u32 = 4;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);

pub struct LikeLimiter(Semaphore);

impl LikeLimiter {
    pub fn new(database_pool_size: u32) -> Self {
        Self(Semaphore::new(database_pool_size.div_ceil(CONNECTIONS_PER_PERMIT) as usize))
    }

    pub async fn acquire_permit(&self) -> ApiResult<SemaphorePermit<'_>> {
        let permit = tokio::time::timeout(ACQUIRE_TIMEOUT, self.0.acquire()).await;
        permit.ok().and_then(Result::ok).ok_or_else(|| {
            let message = format!("the like waited {ACQUIRE_TIMEOUT:?} for earlier likes");
            ApiError::new(StatusCode::SERVICE_UNAVAILABLE, CommonErrorCode::ServiceUnavailable, message)
        })
    }
}
