use actix_web::{
    get,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use super::models::{AdCampaign, AdRecord, AdStatus};
use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor},
    state::AppState,
};

/// Lists every ad that is not removed, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<AdCampaign>)))]
#[get("/admin/ads")]
pub async fn list_ad_campaigns(
    state: Data<AppState>,
    _moderator: Moderator,
    page: PageQuery,
) -> ApiResult<Json<Page<AdCampaign>>> {
    Ok(Json(find_campaigns(&state, None, &page).await?))
}

/// Returns one ad with its schedule and results.
#[utoipa::path(responses((status = 200, body = AdCampaign)))]
#[get("/admin/ads/{adId}")]
pub async fn get_ad_campaign(
    state: Data<AppState>,
    _moderator: Moderator,
    ad_id: Path<Uuid>,
) -> ApiResult<Json<AdCampaign>> {
    Ok(Json(load_campaign(&state, *ad_id).await?))
}

pub async fn load_campaign(state: &AppState, ad_id: Uuid) -> ApiResult<AdCampaign> {
    let mut page = find_campaigns(state, Some(ad_id), &PageQuery::default()).await?;
    page.items.pop().ok_or_else(|| ApiError::not_found("ad", ad_id))
}

async fn find_campaigns(
    state: &AppState,
    ad_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Page<AdCampaign>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query!(
        r#"SELECT ads.id, record AS "record!: AdRecord", get_ad_status(ads, $1) AS "status!: AdStatus",
                  city_id, start_date, end_date, impression_count, tap_count, created_at
           FROM ads JOIN ad_records record USING (id)
           WHERE ($2::uuid IS NULL OR id = $2) AND (created_at, id) < ($3, $4)
           ORDER BY created_at DESC, id DESC LIMIT $5"#,
        state.clock.now().date_naive(),
        ad_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.id },
        |row| AdCampaign {
            ad: row.record.into_ad(&signer),
            status: row.status,
            city_id: row.city_id,
            start_date: row.start_date,
            end_date: row.end_date,
            impression_count: row.impression_count,
            tap_count: row.tap_count,
        },
    ))
}
