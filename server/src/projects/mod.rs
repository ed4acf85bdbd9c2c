//! Projects, their script breakdown, budget and credits.

mod attachments;
mod breakdown;
mod breakdown_routes;
mod budget;
mod credit_decisions;
mod credits;
mod detail;
mod editing;
mod errors;
mod import;
mod models;
mod personal_data;
mod queries;
mod search;
mod suggestions;

pub use credit_decisions::announce_credit_offers as run_timers;
pub use credits::{Credit, find_confirmed_credits};
pub use editing::remove_project;
pub use errors::ProjectErrorCode;
pub use models::Project;
pub use personal_data::{erase_user_data, export_user_data};
pub use search::{ProjectFilters, find_projects};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(search::list_projects)
        .service(search::list_own_projects)
        .service(detail::get_project)
        .service(detail::list_project_posts)
        .service(editing::create_project)
        .service(editing::update_project)
        .service(editing::delete_project)
        .service(import::import_screenplay)
        .service(breakdown_routes::create_scene)
        .service(breakdown_routes::update_scene)
        .service(breakdown_routes::delete_scene)
        .service(breakdown_routes::correct_character)
        .service(suggestions::list_location_suggestions)
        .service(attachments::attach_project_item)
        .service(attachments::detach_project_item)
        .service(budget::set_budget_target)
        .service(budget::pay_project_orders)
        .service(credits::list_user_credits)
        .service(credits::list_own_credits)
        .service(credit_decisions::confirm_credit)
        .service(credit_decisions::decline_credit);
}
