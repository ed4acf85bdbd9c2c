//! The full profile, which combines a user with their relationships and demo reel.

mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::get_profile).service(routes::get_profile_by_handle);
}
