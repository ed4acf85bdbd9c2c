use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use super::{CastingCall, ProductionType, load_casting_calls};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
    text_search::{fetch_tiers, list_name_tiers, prepare_search_query},
};

/// The rest of today and the next 7 days.
const CLOSING_SOON_PERIOD: TimeDelta = TimeDelta::days(8);

#[derive(Default, Deserialize, Validate, IntoParams)]
#[serde(default, rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct CastingCallFilters {
    /// Matches the title, role, description, city and skills.
    #[garde(length(chars, max = 200))]
    pub query: Option<String>,
    /// Keeps the calls that fit the caller's playing age, skills and area.
    #[param(required = false)]
    pub fits_me: bool,
    #[param(required = false)]
    pub is_paid: bool,
    /// Keeps the calls whose deadline is within 7 days, the nearest first.
    #[param(required = false)]
    pub is_closing_soon: bool,
    pub city_id: Option<i32>,
    /// A call must name every one, ignoring case and accents.
    #[param(required = false)]
    #[garde(length(max = 20), inner(length(chars, max = 40)))]
    pub skills: Vec<String>,
    #[param(inline)]
    pub production_type: Option<ProductionType>,
    pub creator_id: Option<Uuid>,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
struct SearchCursor {
    closes_at: DateTime<Utc>,
    rank: f32,
    created_at: DateTime<Utc>,
    id: Uuid,
}

const FIRST_PAGE: SearchCursor = SearchCursor {
    closes_at: TimeCursor::OLDEST.time,
    rank: f32::MAX,
    created_at: TimeCursor::NEWEST.time,
    id: Uuid::max(),
};

/// Lists the calls that accept applications, by relevance and then newest first.
#[utoipa::path(params(CastingCallFilters, PageQuery), responses((status = 200, body = Page<CastingCall>)))]
#[get("/casting-calls")]
pub async fn list_casting_calls(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(filters): ValidQuery<CastingCallFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<CastingCall>>> {
    Ok(Json(find_casting_calls(&state, user.id, &filters, &page).await?))
}

/// Lists the caller's drafts and published calls, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<CastingCall>)))]
#[get("/me/casting-calls")]
pub async fn list_own_casting_calls(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<CastingCall>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query_as!(
        TimeCursor,
        r#"SELECT created_at AS "time!", id AS "id!" FROM visible_casting_calls($1)
           WHERE creator_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_page(&state, user.id, page.build_page(rows, |row| *row, |row| row.id)).await?))
}

pub async fn find_casting_calls(
    state: &AppState,
    viewer_id: Uuid,
    filters: &CastingCallFilters,
    page: &PageQuery,
) -> ApiResult<Page<CastingCall>> {
    let cursor = page.decode_cursor()?.unwrap_or(FIRST_PAGE);
    let now = state.clock.now();
    let query = prepare_search_query(filters.query.as_deref());
    let tiers = list_name_tiers(query.is_some() && !filters.is_closing_soon);
    let rows = fetch_tiers(&state.pool, tiers, page.row_limit(), async |connection, tier, row_limit| {
        sqlx::query_as!(
            SearchCursor,
            r#"SELECT closes_at AS "closes_at!", rank AS "rank!", created_at AS "created_at!", id AS "id!"
               FROM visible_casting_calls($1) source,
                    LATERAL (SELECT rank_search_tier(search_name, $3, $16) AS rank) ranking
               WHERE status = 'open' AND closes_at > $2
                 AND matches_search_tier(search_name, keywords, $3, $16)
                 AND (NOT $4 OR id = ANY (ARRAY(
                     SELECT call_id FROM casting_matches WHERE user_id = $1 AND call_status = 'open'
                 )))
                 AND (NOT $5 OR pay_minor IS NOT NULL)
                 AND ($6::integer IS NULL OR city_id = $6)
                 AND (cardinality($7::text[]) = 0 OR search_skills @> normalize_labels($7))
                 AND ($8::production_type IS NULL OR production_type = $8)
                 AND ($9::uuid IS NULL OR creator_id = $9)
                 AND ($10::timestamptz IS NULL OR closes_at BETWEEN $11 AND $10)
                 AND ($10 IS NOT NULL AND closes_at > $11 OR rank < $12 OR rank = $12 AND (created_at, id) < ($13, $14))
               ORDER BY CASE WHEN $10 IS NOT NULL THEN closes_at END, rank DESC, created_at DESC, id DESC
               LIMIT $15"#,
            viewer_id,
            now,
            query,
            filters.fits_me,
            filters.is_paid,
            filters.city_id,
            &filters.skills,
            filters.production_type as Option<ProductionType>,
            filters.creator_id,
            filters.is_closing_soon.then_some(now + CLOSING_SOON_PERIOD),
            cursor.closes_at,
            cursor.rank,
            cursor.created_at,
            cursor.id,
            row_limit,
            tier,
        )
        .fetch_all(connection)
        .await
    })
    .await?;
    load_page(state, viewer_id, page.build_page(rows, |row| *row, |row| row.id)).await
}

async fn load_page(state: &AppState, viewer_id: Uuid, id_page: Page<Uuid>) -> ApiResult<Page<CastingCall>> {
    let items = load_casting_calls(state, viewer_id, &id_page.items).await?;
    Ok(Page { items, next_cursor: id_page.next_cursor })
}
