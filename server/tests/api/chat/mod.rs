mod access;
mod attachments;
mod batches;
pub mod fixtures;
mod sending;
mod threads;
