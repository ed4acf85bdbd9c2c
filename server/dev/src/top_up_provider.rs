use setfolk::wallet::{TopUpOutcome, TopUpProvider};

/// Credits every top-up at once.
pub struct FakeTopUpProvider;

impl TopUpProvider for FakeTopUpProvider {
    fn start_top_up(&self) -> TopUpOutcome {
        TopUpOutcome::Confirmed
    }
}
