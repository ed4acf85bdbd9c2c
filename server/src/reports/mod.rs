//! Reports of content, and their resolution.

mod content;
mod creation;
mod decisions;
mod errors;
mod personal_data;
mod queue;
mod snapshots;
mod subjects;

pub use errors::ReportErrorCode;
pub use personal_data::{erase_user_data, export_user_data};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(creation::create_report)
        .service(queue::list_report_cases)
        .service(decisions::decide_report_case);
}
