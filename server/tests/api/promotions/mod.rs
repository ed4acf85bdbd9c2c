mod delivery;
mod ending;
pub mod fixtures;
mod purchase;
