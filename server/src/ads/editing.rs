use actix_web::{
    http::Uri,
    post, put,
    web::{Data, Json, Path},
};
use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{models::AdCampaign, queries::load_campaign};
use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    gazetteer::get_city,
    http::{IdempotentJson, OptionalIdempotencyKeyHeader, ValidJson},
    media::{release_media, replace_images},
    moderation::{ModerationAction, NewDecision, record_decision},
    state::AppState,
    subject::SubjectType,
    users::UserRole,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct AdRequest {
    #[garde(length(chars, min = 1, max = 40))]
    advertiser: String,
    #[garde(length(chars, min = 1, max = 60))]
    headline: String,
    #[serde(default)]
    #[garde(length(chars, max = 140))]
    description: String,
    #[garde(length(chars, min = 1, max = 20))]
    action_label: String,
    #[garde(length(chars, max = 2000), custom(validate_https_url))]
    url: String,
    image_key: Uuid,
    /// Empty for every role.
    #[serde(default)]
    #[garde(length(max = 6))]
    roles: Vec<UserRole>,
    city_id: Option<i32>,
    /// UTC dates, inclusive. Without `endDate` the ad runs until it is paused.
    start_date: NaiveDate,
    end_date: Option<NaiveDate>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct AdPauseRequest {
    is_paused: bool,
}

/// Refuses user information too, because `https://a.example@b.example` disguises its host.
fn validate_https_url(url: &str, _context: &()) -> garde::Result {
    let is_valid = url.parse::<Uri>().is_ok_and(|uri| {
        uri.scheme_str() == Some("https")
            && uri
                .authority()
                .is_some_and(|authority| !authority.host().is_empty() && !authority.as_str().contains('@'))
    });
    if is_valid { Ok(()) } else { Err(garde::Error::new("must be an https URL without user information")) }
}

/// Creates an ad, which runs from its start date.
#[utoipa::path(
    params(OptionalIdempotencyKeyHeader),
    request_body = AdRequest,
    responses((status = 200, body = AdCampaign)),
)]
#[post("/admin/ads")]
pub async fn create_ad(
    state: Data<AppState>,
    moderator: Moderator,
    request: IdempotentJson<AdRequest>,
) -> ApiResult<Json<AdCampaign>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, moderator.id, now).await?;
    let (ad_id, ad) = (claim.resource_id, &request.body);
    if claim.is_first_use {
        replace_images(&mut transaction, moderator.id, &[], &[ad.image_key], now).await?;
        upsert_ad(&mut transaction, ad_id, ad, now).await?;
        let decision = build_decision(ModerationAction::Create, ad_id, &ad.headline);
        record_decision(&mut transaction, moderator, decision, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_campaign(&state, ad_id).await?))
}

/// Replaces an ad's content, audience and schedule. Its counts stay.
#[utoipa::path(request_body = AdRequest, responses((status = 200, body = AdCampaign)))]
#[put("/admin/ads/{adId}")]
pub async fn update_ad(
    state: Data<AppState>,
    moderator: Moderator,
    ad_id: Path<Uuid>,
    ValidJson(ad): ValidJson<AdRequest>,
) -> ApiResult<Json<AdCampaign>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let old_image_key = sqlx::query_scalar!(
        "SELECT image_key FROM ads WHERE id = $1 AND NOT is_removed FOR NO KEY UPDATE",
        *ad_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("ad", *ad_id))?;
    replace_images(&mut transaction, moderator.id, old_image_key.as_slice(), &[ad.image_key], now).await?;
    upsert_ad(&mut transaction, *ad_id, &ad, now).await?;
    let decision = build_decision(ModerationAction::Update, *ad_id, &ad.headline);
    record_decision(&mut transaction, moderator, decision, now).await?;
    transaction.commit().await?;
    Ok(Json(load_campaign(&state, *ad_id).await?))
}

/// Pauses or resumes an ad.
#[utoipa::path(request_body = AdPauseRequest, responses((status = 200, body = AdCampaign)))]
#[put("/admin/ads/{adId}/pause")]
pub async fn set_ad_paused(
    state: Data<AppState>,
    moderator: Moderator,
    ad_id: Path<Uuid>,
    ValidJson(request): ValidJson<AdPauseRequest>,
) -> ApiResult<Json<AdCampaign>> {
    let mut transaction = state.pool.begin().await?;
    let changed_headline = sqlx::query_scalar!(
        "UPDATE ads SET is_paused = $2 WHERE id = $1 AND NOT is_removed AND is_paused <> $2 RETURNING headline",
        *ad_id,
        request.is_paused,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(headline) = changed_headline {
        let note = format!("{}: {headline}", if request.is_paused { "Paused" } else { "Resumed" });
        let decision = build_decision(ModerationAction::Update, *ad_id, &note);
        record_decision(&mut transaction, moderator, decision, state.clock.now()).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_campaign(&state, *ad_id).await?))
}

/// A moderator's removal of a reported ad. The row stays, so that the audit log can refer to it.
pub async fn remove_ad(transaction: &mut PgConnection, ad_id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
    let image_key =
        sqlx::query_scalar!("UPDATE ads SET is_removed = true WHERE id = $1 RETURNING image_key", ad_id)
            .fetch_optional(&mut *transaction)
            .await?;
    release_media(transaction, image_key.flatten().as_slice(), now).await
}

fn build_decision(action: ModerationAction, ad_id: Uuid, note: &str) -> NewDecision<'_> {
    NewDecision { action, subject_type: SubjectType::Ad, subject_id: ad_id, affected_user_ids: &[], note }
}

async fn upsert_ad(
    transaction: &mut PgConnection,
    ad_id: Uuid,
    ad: &AdRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if let Some(end_date) = ad.end_date.filter(|end_date| *end_date < ad.start_date) {
        return Err(ApiError::invalid_field(
            "endDate",
            format!("{end_date} is before startDate ({})", ad.start_date),
        ));
    }
    if let Some(city_id) = ad.city_id {
        get_city(&mut *transaction, city_id).await?;
    }
    sqlx::query!(
        "INSERT INTO ads (id, advertiser, headline, description, action_label, url, image_key, roles, city_id,
                          start_date, end_date, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
         ON CONFLICT (id) DO UPDATE
         SET advertiser = $2, headline = $3, description = $4, action_label = $5, url = $6, image_key = $7,
             roles = $8, city_id = $9, start_date = $10, end_date = $11",
        ad_id,
        ad.advertiser,
        ad.headline,
        ad.description,
        ad.action_label,
        ad.url,
        ad.image_key,
        &ad.roles as &[UserRole],
        ad.city_id,
        ad.start_date,
        ad.end_date,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
