mod editing;
pub mod fixtures;
mod onboarding;
mod profiles;
mod search;
