//! Each test injects one fault, and checks that nothing acknowledged is lost and nothing happens twice.

mod database_crashes;
mod mail_outages;
mod missed_timers;
mod purchases;
mod server_crashes;
mod storage_failures;
