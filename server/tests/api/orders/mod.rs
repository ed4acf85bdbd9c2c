mod checkout;
mod concurrency;
mod dated_orders;
mod disputes;
pub mod fixtures;
mod parties;
mod requests;
mod undated_orders;
mod views;
