//! Private messages, and the Socket.IO server that delivers them.

mod errors;
mod messages;
mod models;
pub mod personal_data;
mod routes;
mod shared_cards;
mod socket;
mod threads;
mod writer;

pub use errors::ChatErrorCode;
pub use messages::{get_message, remove_message};
pub use models::MessageRecord;
pub use socket::{SocketSchemas, SocketServer};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(routes::list_threads)
        .service(routes::get_unread_thread_count)
        .service(routes::get_thread)
        .service(routes::update_thread)
        .service(routes::list_messages);
}
