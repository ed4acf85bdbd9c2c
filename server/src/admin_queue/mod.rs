//! The parts of the Admin Queue that span features. Each feature serves its own tab.

mod counts;
mod user_overview;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(counts::get_queue_counts).service(user_overview::get_user_overview);
}
