//! Casting calls and applications.

mod announcements;
mod applicants;
mod applications;
mod applying;
mod editing;
mod errors;
mod invitations;
mod matches;
mod models;
mod personal_data;
mod queries;
mod removal;
mod request;
mod search;

pub use announcements::run_timers;
pub use errors::CastingErrorCode;
pub use models::{CastingCall, CastingCallStatus, ProductionType};
pub use personal_data::{erase_user_data, export_user_data};
pub use queries::load_casting_calls;
pub use removal::remove_casting_call;
pub use search::{CastingCallFilters, find_casting_calls};

use apalis::prelude::Monitor;

use crate::{http::RouteRegistry, jobs::register_worker, state::AppState};

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(search::list_casting_calls)
        .service(search::list_own_casting_calls)
        .service(queries::get_casting_call)
        .service(editing::create_casting_call)
        .service(editing::update_casting_call)
        .service(editing::close_casting_call)
        .service(removal::delete_casting_draft)
        .service(invitations::invite_to_casting_call)
        .service(applying::create_application)
        .service(applying::withdraw_application)
        .service(applications::list_own_applications)
        .service(applications::get_application)
        .service(applicants::list_applicants)
        .service(applicants::set_applicant_stages)
        .service(applicants::mark_application_viewed)
        .service(applicants::set_application_private_note);
}

pub fn register_workers(monitor: Monitor, state: &AppState) -> Monitor {
    register_worker::<matches::NotifyMatchingUsers>(monitor, state)
}
