//! Public facts about this deployment.

use actix_web::{
    get,
    web::{Data, Json},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{error::ApiResult, http::RouteRegistry, state::AppState};

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

#[derive(Serialize, ToSchema)]
struct Currency {
    code: &'static str,
    /// Decimal digits of the minor unit.
    exponent: u16,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClientConfig {
    currency: Currency,
    support_email: String,
    socket_url: String,
}

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(get_health).service(get_config);
}

/// Succeeds while the server can reach its database.
#[utoipa::path(security(()), responses((status = 200, body = Health)))]
#[get("/health")]
async fn get_health(state: Data<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query!("SELECT 1 AS value").fetch_one(&state.pool).await?;
    Ok(Json(Health { status: "ok" }))
}

/// Returns the settings that the app takes from the deployment.
#[utoipa::path(security(()), responses((status = 200, body = ClientConfig)))]
#[get("/config")]
async fn get_config(state: Data<AppState>) -> Json<ClientConfig> {
    let config = &state.config;
    Json(ClientConfig {
        currency: Currency {
            code: config.currency.code(),
            exponent: config.currency.exponent().unwrap_or(0),
        },
        support_email: config.support_email.to_string(),
        socket_url: config.public_socket_url.as_ref().unwrap_or(&config.public_url).clone(),
    })
}
