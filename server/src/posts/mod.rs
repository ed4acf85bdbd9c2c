//! Posts, reels and stories, with their likes, comments and polls.

mod cancellation;
mod comments;
mod create;
mod deletion;
mod edit;
mod errors;
mod like_limiter;
mod likes;
mod lists;
mod markup;
mod models;
pub mod personal_data;
mod polls;
mod publication;
mod queries;
mod rendering;

pub use comments::remove_comment;
pub use deletion::{delete_expired_stories as run_timers, delete_group_posts, remove_post};
pub use errors::PostErrorCode;
pub use like_limiter::LikeLimiter;
pub use markup::normalize_tag;
pub use models::{Post, PostKind, PostStatus};
pub use queries::{load_post, load_post_page, load_posts};

use apalis::prelude::Monitor;

use crate::{http::RouteRegistry, jobs::register_worker, state::AppState};

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(create::create_post)
        .service(cancellation::cancel_post_request)
        .service(rendering::retry_post)
        .service(lists::get_post)
        .service(lists::list_tag_posts)
        .service(lists::list_reels)
        .service(lists::list_user_posts)
        .service(lists::list_group_posts)
        .service(edit::update_post)
        .service(edit::set_demo_reel)
        .service(edit::clear_demo_reel)
        .service(deletion::delete_post)
        .service(likes::like_post)
        .service(likes::unlike_post)
        .service(likes::list_post_likers)
        .service(comments::list_comments)
        .service(comments::create_comment)
        .service(comments::delete_comment)
        .service(polls::vote_in_poll);
}

pub fn register_workers(monitor: Monitor, state: &AppState) -> Monitor {
    register_worker::<rendering::RenderPost>(monitor, state)
}
