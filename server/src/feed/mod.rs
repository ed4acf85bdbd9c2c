//! The home feed, with the promoted posts and ads placed in it.

mod offers;
mod placements;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_feed)
        .service(offers::record_promotion_impression)
        .service(offers::record_ad_impression)
        .service(offers::record_ad_tap);
}
