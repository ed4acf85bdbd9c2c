//! Stand-ins and routes for development and tests. The production binary contains none of this.

mod clock;
mod mailer;
mod routes;
mod top_up_provider;

use std::{path::PathBuf, sync::Arc};

pub use clock::AdjustableClock;
pub use mailer::CapturingMailer;
use setfolk::{screenplay::ScreenplayParser, server::Dependencies};
pub use top_up_provider::FakeTopUpProvider;

/// The browser preview is served from another origin.
const CORS_HEADERS: [(&str, &str); 5] = [
    ("Access-Control-Allow-Origin", "*"),
    ("Access-Control-Allow-Methods", "*"),
    ("Access-Control-Allow-Headers", "Authorization, *"),
    ("Access-Control-Expose-Headers", "*"),
    ("Access-Control-Max-Age", "7200"),
];

/// `executable_path` is the production binary, which parses screenplays.
pub fn create_dev_dependencies(
    clock: Arc<AdjustableClock>,
    mailer: Arc<CapturingMailer>,
    executable_path: PathBuf,
) -> Dependencies {
    Dependencies {
        clock: clock.clone(),
        mailer: mailer.clone(),
        top_up_provider: Arc::new(FakeTopUpProvider),
        screenplay_parser: Arc::new(ScreenplayParser::new(executable_path)),
        extra_routes: Arc::new(move |config| routes::configure_routes(config, clock.clone(), mailer.clone())),
        response_headers: CORS_HEADERS.to_vec(),
    }
}
