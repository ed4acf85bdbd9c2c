//! Private messages.

mod errors;

pub use errors::ChatErrorCode;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

/// The payloads of Socket.IO events, which no HTTP operation mentions.
#[derive(utoipa::OpenApi)]
#[openapi(components(schemas()))]
pub struct SocketSchemas;
