mod applying;
mod decisions;
mod editing;
pub mod fixtures;
mod matching;
mod privacy;
mod search;
