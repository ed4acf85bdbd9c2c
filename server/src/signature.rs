use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

/// Starts an HMAC whose results are valid for `purpose` only.
pub fn create_mac(secret_key: &str, purpose: &str) -> Hmac<Sha256> {
    Hmac::<Sha256>::new_from_slice(secret_key.as_bytes())
        .expect("HMAC accepts a key of any length")
        .chain_update(purpose)
        .chain_update([0])
}
