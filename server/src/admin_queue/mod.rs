//! The parts of the Admin Queue that span features. Each feature serves its own tab.

mod counts;
mod user_overview;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(counts::get_queue_counts).service(user_overview::get_user_overview);
}
