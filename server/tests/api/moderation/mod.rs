mod audit_log;
mod authorization;
pub mod fixtures;
mod hidden_content;
pub mod operations;
mod subcommands;
mod suspensions;
