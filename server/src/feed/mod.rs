//! The home feed, with the promoted posts and ads placed in it.

mod offers;
mod placements;
mod routes;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(routes::list_feed)
        .service(offers::record_promotion_impression)
        .service(offers::record_ad_impression)
        .service(offers::record_ad_tap);
}
