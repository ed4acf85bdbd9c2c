pub mod fixtures;
mod ledger;
mod random_operations;
mod top_ups;
mod withdrawals;
