mod emails;
mod fixtures;
mod inbox;
mod outbox;
