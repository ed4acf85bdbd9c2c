mod connections;
pub mod fixtures;
mod follows;
