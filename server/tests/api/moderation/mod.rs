mod audit_log;
mod authorization;
pub mod fixtures;
mod hidden_content;
mod operations;
mod subcommands;
mod suspensions;
