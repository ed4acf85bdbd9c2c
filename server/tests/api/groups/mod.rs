mod editing;
pub mod fixtures;
mod lists;
mod membership;
mod posts;
mod privacy;
