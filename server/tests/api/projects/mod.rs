mod breakdown;
mod budget;
mod credits;
pub mod fixtures;
mod visibility;
