mod checkout;
mod concurrency;
mod dated_orders;
pub mod disputes;
pub mod fixtures;
mod parties;
mod requests;
mod undated_orders;
mod views;
