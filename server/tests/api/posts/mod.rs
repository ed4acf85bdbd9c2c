mod cancellation;
mod comments;
mod creation;
mod editing;
pub mod fixtures;
mod likes;
mod polls;
mod upgrade;
mod visibility;
