//! Search across every area. Each area owns its query; only the text search of posts is here.

mod overview;
mod post_matches;
mod posts;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(overview::search_all).service(posts::search_posts);
}
