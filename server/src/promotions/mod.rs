//! Paid promotion of posts. The feed chooses where a promoted post appears.

mod ending;
mod errors;
mod impressions;
mod models;
mod personal_data;
mod purchase;
mod queries;

pub use ending::{end_due_promotions, run_timers};
pub use errors::PromotionErrorCode;
pub use impressions::count_promotion_impression;
pub use personal_data::{erase_user_data, export_user_data};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(purchase::estimate_promotion)
        .service(purchase::create_promotion)
        .service(queries::list_promotions)
        .service(queries::get_promotion)
        .service(ending::stop_promotion);
}
