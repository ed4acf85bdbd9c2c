mod cleanup;
pub mod fixtures;
mod image_uploads;
mod limits;
mod serving;
pub mod support;
mod video_uploads;
