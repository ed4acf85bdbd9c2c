mod approval;
mod availability;
mod editing;
pub mod fixtures;
mod pricing;
mod search;
mod visibility;
