//! Search across every area. Each area owns its query; only the text search of posts is here.

mod overview;
mod posts;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(overview::search_all).service(posts::search_posts);
}
