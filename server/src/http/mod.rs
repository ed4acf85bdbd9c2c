//! Request and response conventions that every feature shares.

mod idempotency;
mod input;
mod pagination;
mod rate_limit;
mod route_registry;

pub use idempotency::{
    IdempotencyClaim, IdempotencyKeyHeader, IdempotentJson, OptionalIdempotencyKeyHeader,
    delete_expired_idempotency_keys, revoke_idempotency_key,
};
pub use input::{ValidJson, ValidQuery, parse_json_value};
pub use pagination::{Page, PageQuery, TimeCursor};
pub use rate_limit::{ClientAddress, RateLimit, delete_expired_rate_limit_windows};
pub use route_registry::RouteRegistry;

use actix_web::{HttpRequest, web::Data};

use crate::state::AppState;

pub fn get_app_state(request: &HttpRequest) -> Data<AppState> {
    request.app_data::<Data<AppState>>().expect("AppState is registered at startup").clone()
}
