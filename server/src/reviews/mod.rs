//! Reviews of completed orders.

mod creation;
mod errors;
mod lists;
mod personal_data;

pub use errors::ReviewErrorCode;
pub use personal_data::{erase_user_data, export_user_data};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(creation::create_review)
        .service(lists::list_item_reviews)
        .service(lists::list_user_reviews);
}
