mod emails;
pub mod fixtures;
mod inbox;
mod outbox;
