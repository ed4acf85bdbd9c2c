//! Fixed-window rate limits, counted in PostgreSQL so that replicas share them.

use std::{
    fmt::Display,
    future::{Ready, ready},
    net::{IpAddr, Ipv6Addr},
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header::X_FORWARDED_FOR};
use chrono::TimeDelta;

use super::get_app_state;
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

pub struct RateLimit {
    pub name: &'static str,
    pub max_request_count: i32,
    pub window: TimeDelta,
}

impl RateLimit {
    /// Counts one request for `key`, and fails with 429 once the window's allowance is used.
    pub async fn enforce(&self, state: &AppState, key: impl Display) -> ApiResult<()> {
        let now = state.clock.now();
        let window = sqlx::query!(
            "INSERT INTO rate_limit_windows AS stored (name, key, request_count, expires_at)
             VALUES ($1, $2, 1, $4)
             ON CONFLICT (name, key) DO UPDATE SET
                 request_count = CASE WHEN stored.expires_at <= $3 THEN 1 ELSE stored.request_count + 1 END,
                 expires_at = CASE WHEN stored.expires_at <= $3 THEN $4 ELSE stored.expires_at END
             RETURNING request_count, expires_at",
            self.name,
            key.to_string(),
            now,
            now + self.window,
        )
        .fetch_one(&state.pool)
        .await?;
        if window.request_count > self.max_request_count {
            // Rounded up, so that a retry at Retry-After falls in the next window.
            let retry_after_seconds = (window.expires_at - now).as_seconds_f64().ceil() as i64;
            return Err(ApiError::rate_limited(self.name, retry_after_seconds));
        }
        Ok(())
    }
}

pub async fn delete_expired_rate_limit_windows(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM rate_limit_windows WHERE expires_at <= $1", state.clock.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}

/// The caller's address as a rate-limit key. An IPv6 caller is its /64, which one subscriber holds whole.
pub struct ClientAddress(pub IpAddr);

impl ClientAddress {
    /// Counts from the right, because the caller controls every entry before those that the proxies append.
    pub fn from_forwarded_headers<'a>(
        header_values: impl Iterator<Item = &'a str>,
        trusted_proxy_count: usize,
    ) -> Option<Self> {
        let index_from_end = trusted_proxy_count.checked_sub(1)?;
        let entries: Vec<&str> = header_values.flat_map(|value| value.split(',')).collect();
        entries.iter().rev().nth(index_from_end)?.trim().parse().ok().map(Self::new)
    }

    fn new(address: IpAddr) -> Self {
        match address.to_canonical() {
            IpAddr::V6(address) => Self(Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into()),
            address => Self(address),
        }
    }
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let peer_address = request.peer_addr().map_or(Ipv6Addr::UNSPECIFIED.into(), |address| address.ip());
        let header_values =
            request.headers().get_all(X_FORWARDED_FOR).filter_map(|value| value.to_str().ok());
        let forwarded_address =
            Self::from_forwarded_headers(header_values, get_app_state(request).config.trusted_proxy_count);
        ready(Ok(forwarded_address.unwrap_or(Self::new(peer_address))))
    }
}
