//! The ads that moderators manage. The feed chooses where an ad appears.

mod editing;
mod events;
mod models;
mod personal_data;
mod queries;

pub use editing::remove_ad;
pub use events::{AdEvent, count_ad_event};
pub use models::{Ad, AdRecord};
pub use personal_data::{erase_user_data, export_user_data};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(queries::list_ad_campaigns)
        .service(queries::get_ad_campaign)
        .service(editing::create_ad)
        .service(editing::update_ad)
        .service(editing::set_ad_paused);
}
