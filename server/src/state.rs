use std::sync::Arc;

use sqlx::PgPool;

use crate::{
    clock::Clock, config::Config, mail::Mailer, media::MediaSigner, metrics::Metrics, posts::LikeLimiter,
    screenplay::ScreenplayParser, wallet::TopUpProvider,
};

/// What every handler, job and timer works with.
#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub like_limiter: Arc<LikeLimiter>,
    pub config: Arc<Config>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub metrics: Arc<Metrics>,
    pub top_up_provider: Arc<dyn TopUpProvider>,
    pub screenplay_parser: Arc<ScreenplayParser>,
}

impl AppState {
    pub fn create_media_signer(&self) -> MediaSigner<'_> {
        MediaSigner::new(&self.config, self.clock.now())
    }
}
