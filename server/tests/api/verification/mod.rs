pub mod fixtures;
mod requests;
