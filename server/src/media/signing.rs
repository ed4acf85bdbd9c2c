use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use hmac::{Hmac, Mac};
use sha2::Sha256;
use uuid::Uuid;

use super::{Media, MediaRecord, models::UrlSignature};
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
        let MediaRecord { key, kind, width, height, duration_ms, placeholder, is_ready, failure_code } =
            record;
        let signature = URL_SAFE_NO_PAD.encode(self.build_mac(key, *expires).finalize().into_bytes());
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
            card_url: build_url("card"),
            thumbnail_url: build_url("thumbnail"),
            failure_code,
        }
    }

    pub fn sign_media_list(&self, records: Vec<MediaRecord>) -> Vec<Media> {
        records.into_iter().map(|record| self.sign_media(record)).collect()
    }

    /// Checks the signature only; the caller compares `expires` with the clock.
    pub(super) fn is_signature_valid(&self, key: Uuid, url: &UrlSignature) -> bool {
        let signature = URL_SAFE_NO_PAD.decode(&url.signature);
        signature.is_ok_and(|signature| self.build_mac(key, url.expires).verify_slice(&signature).is_ok())
    }

    fn build_mac(&self, key: Uuid, expires: i64) -> Hmac<Sha256> {
        self.mac.clone().chain_update(key).chain_update(expires.to_be_bytes())
    }
}
