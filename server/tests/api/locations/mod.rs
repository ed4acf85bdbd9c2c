mod booking;
mod editing;
pub mod fixtures;
mod privacy;
mod scenes;
mod search;
