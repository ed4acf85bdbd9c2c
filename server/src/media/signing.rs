use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use hmac::{Hmac, Mac};
use sha2::Sha256;

use super::{Media, MediaRecord};
use crate::{config::Config, signature::create_mac};

/// URLs are identical throughout a window, and work until the end of the next one.
const WINDOW_SECONDS: i64 = 6 * 60 * 60;

pub struct MediaSigner<'a> {
    public_url: &'a str,
    mac: Hmac<Sha256>,
    expires: i64,
}

impl<'a> MediaSigner<'a> {
    pub fn new(config: &'a Config, now: DateTime<Utc>) -> Self {
        Self {
            public_url: &config.public_url,
            mac: create_mac(&config.secret_key, "media-url"),
            expires: (now.timestamp() / WINDOW_SECONDS + 2) * WINDOW_SECONDS,
        }
    }

    pub fn sign_media(&self, record: MediaRecord) -> Media {
        let Self { public_url, expires, .. } = self;
        let MediaRecord { key, kind, width, height, duration_ms, placeholder, is_ready } = record;
        let mac = self.mac.clone().chain_update(key).chain_update(expires.to_be_bytes());
        let signature = URL_SAFE_NO_PAD.encode(mac.finalize().into_bytes());
        let build_url = |variant: &str| {
            format!("{public_url}/media/{key}/{variant}?expires={expires}&signature={signature}")
        };
        let url = is_ready.then(|| build_url("display"));
        Media {
            key,
            kind,
            width,
            height,
            duration_ms,
            placeholder,
            url,
            thumbnail_url: build_url("thumbnail"),
        }
    }

    pub fn sign_media_list(&self, records: Vec<MediaRecord>) -> Vec<Media> {
        records.into_iter().map(|record| self.sign_media(record)).collect()
    }
}
