use std::sync::atomic::{AtomicI64, Ordering};

use chrono::{DateTime, TimeDelta, Utc};
use setfolk::clock::{Clock, SystemClock};

/// The system clock plus an offset.
#[derive(Default)]
pub struct AdjustableClock {
    offset_ms: AtomicI64,
}

impl AdjustableClock {
    pub fn advance(&self, duration: TimeDelta) {
        self.offset_ms.fetch_add(duration.num_milliseconds(), Ordering::SeqCst);
    }

    /// Rounds up, so that the clock never reads earlier than `time`.
    pub fn set_time(&self, time: DateTime<Utc>) {
        self.offset_ms.store((time - SystemClock.now()).num_milliseconds() + 1, Ordering::SeqCst);
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> DateTime<Utc> {
        SystemClock.now() + TimeDelta::milliseconds(self.offset_ms.load(Ordering::SeqCst))
    }
}
