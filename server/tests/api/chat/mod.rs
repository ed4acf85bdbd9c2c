mod access;
mod attachments;
pub mod fixtures;
mod sending;
mod threads;
