//! Trimming, templates and transcoding.

mod errors;
mod filters;
mod models;
mod output;
mod render;
mod routes;
mod templates;
mod text_line;
mod title_card;
mod transcoding;
mod validation;

pub use errors::VideoErrorCode;
pub use models::{TitleCardText, TrimRange, VideoEdit};
pub use output::{
    RenderOutput, VIDEO_JOB_CONCURRENCY, VIDEO_JOB_MAX_ATTEMPTS, classify_failure, render_media,
};
pub use transcoding::attach_video;
pub use validation::validate_edit;

use apalis::prelude::Monitor;

use crate::{http::RouteRegistry, jobs::register_worker, state::AppState};

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config.service(routes::list_reel_templates);
}

pub fn register_workers(monitor: Monitor, state: &AppState) -> Monitor {
    register_worker::<transcoding::TranscodeVideo>(monitor, state)
}
