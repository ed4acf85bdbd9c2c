//! The stories strip and story views. A story is a post, which `posts` publishes, deletes and expires.

mod lists;
pub mod personal_data;
mod views;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(lists::list_story_authors)
        .service(lists::list_user_stories)
        .service(views::mark_story_viewed)
        .service(views::list_story_viewers);
}
