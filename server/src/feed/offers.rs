//! An offer token proves that the feed offered a promotion or an ad to a viewer. Only then does an event count.

use actix_web::{
    HttpResponse, post,
    web::{Data, Path},
};
use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use chrono::TimeDelta;
use garde::Validate;
use hmac::{Hmac, Mac};
use serde::Deserialize;
use sha2::Sha256;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser,
    ads::{AdEvent, count_ad_event},
    error::{ApiError, ApiResult},
    http::ValidJson,
    promotions::count_promotion_impression,
    signature::create_mac,
    state::AppState,
};

const OFFER_LIFETIME: TimeDelta = TimeDelta::hours(12);

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct PlacementOffer {
    offer_token: String,
}

/// Reports that a promoted post was on screen. Succeeds also when the impression does not count.
#[utoipa::path(request_body = PlacementOffer, responses((status = 204)))]
#[post("/promotions/{promotionId}/impressions")]
pub async fn record_promotion_impression(
    state: Data<AppState>,
    user: AuthenticatedUser,
    promotion_id: Path<Uuid>,
    ValidJson(offer): ValidJson<PlacementOffer>,
) -> ApiResult<HttpResponse> {
    offer.verify(&state, user.id, *promotion_id)?;
    count_promotion_impression(&state, user.id, *promotion_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Reports that an ad was on screen.
#[utoipa::path(request_body = PlacementOffer, responses((status = 204)))]
#[post("/ads/{adId}/impressions")]
pub async fn record_ad_impression(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ad_id: Path<Uuid>,
    ValidJson(offer): ValidJson<PlacementOffer>,
) -> ApiResult<HttpResponse> {
    offer.verify(&state, user.id, *ad_id)?;
    count_ad_event(&state, user.id, *ad_id, AdEvent::Impression).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Reports that an ad's link was opened, which implies an impression.
#[utoipa::path(request_body = PlacementOffer, responses((status = 204)))]
#[post("/ads/{adId}/taps")]
pub async fn record_ad_tap(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ad_id: Path<Uuid>,
    ValidJson(offer): ValidJson<PlacementOffer>,
) -> ApiResult<HttpResponse> {
    offer.verify(&state, user.id, *ad_id)?;
    for event in [AdEvent::Impression, AdEvent::Tap] {
        count_ad_event(&state, user.id, *ad_id, event).await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

pub fn sign_offer(state: &AppState, viewer_id: Uuid, subject_id: Uuid) -> String {
    let expires = (state.clock.now() + OFFER_LIFETIME).timestamp();
    let signature = build_mac(state, viewer_id, subject_id, expires).finalize().into_bytes();
    format!("{expires}.{}", URL_SAFE_NO_PAD.encode(signature))
}

impl PlacementOffer {
    fn verify(&self, state: &AppState, viewer_id: Uuid, subject_id: Uuid) -> ApiResult<()> {
        let is_valid = self.parse_token().is_some_and(|(expires, signature)| {
            expires > state.clock.now().timestamp()
                && build_mac(state, viewer_id, subject_id, expires).verify_slice(&signature).is_ok()
        });
        if !is_valid {
            let reason = format!("is not an unexpired offer of {subject_id} to the caller");
            return Err(ApiError::invalid_field("offerToken", reason));
        }
        Ok(())
    }

    fn parse_token(&self) -> Option<(i64, Vec<u8>)> {
        let (expires, signature) = self.offer_token.split_once('.')?;
        Some((expires.parse().ok()?, URL_SAFE_NO_PAD.decode(signature).ok()?))
    }
}

fn build_mac(state: &AppState, viewer_id: Uuid, subject_id: Uuid, expires: i64) -> Hmac<Sha256> {
    create_mac(&state.config.secret_key, "feed-offer")
        .chain_update(viewer_id)
        .chain_update(subject_id)
        .chain_update(expires.to_be_bytes())
}
