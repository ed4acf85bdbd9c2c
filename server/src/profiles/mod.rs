//! The full profile, which combines a user with their relationships and demo reel.

mod routes;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(routes::get_profile).service(routes::get_profile_by_handle);
}
