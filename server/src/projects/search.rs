use actix_web::{
    get,
    web::{Data, Json},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{Project, models::ProjectRecord};
use crate::{
    accounts::AuthenticatedUser,
    casting::ProductionType,
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor, ValidQuery},
    state::AppState,
    text_search::{fetch_tiers, list_name_tiers, prepare_search_query},
};

#[derive(Default, Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct ProjectFilters {
    /// Matches the title, logline and city.
    #[garde(length(chars, max = 100))]
    pub query: Option<String>,
    #[param(inline)]
    pub production_type: Option<ProductionType>,
}

/// Lists public projects by relevance, then newest first.
#[utoipa::path(params(ProjectFilters, PageQuery), responses((status = 200, body = Page<Project>)))]
#[get("/projects")]
pub async fn list_projects(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(filters): ValidQuery<ProjectFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<Project>>> {
    Ok(Json(find_projects(&state, user.id, &filters, &page).await?))
}

/// Lists the caller's projects, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Project>)))]
#[get("/me/projects")]
pub async fn list_own_projects(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<Project>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query!(
        r#"SELECT record AS "record!: ProjectRecord", projects.id, created_at
           FROM projects JOIN project_records record USING (id)
           WHERE owner_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.id },
        |row| row.record.into_project(&signer),
    )))
}

pub async fn find_projects(
    state: &AppState,
    viewer_id: Uuid,
    filters: &ProjectFilters,
    page: &PageQuery,
) -> ApiResult<Page<Project>> {
    let (rank, cursor) = page.decode_cursor()?.unwrap_or((f32::MAX, TimeCursor::NEWEST));
    let query = prepare_search_query(filters.query.as_deref());
    let tiers = list_name_tiers(query.is_some());
    let rows = fetch_tiers(&state.pool, tiers, page.row_limit(), async |connection, tier, row_limit| {
        sqlx::query!(
            r#"SELECT record AS "record!: ProjectRecord", rank AS "rank!", created_at AS "created_at!", id AS "id!"
               FROM (
                   SELECT id, rank, created_at
                   FROM visible_projects($1), LATERAL (SELECT rank_search_tier(search_name, $2, $8) AS rank) ranking
                   WHERE visibility = 'public' AND ($3::production_type IS NULL OR production_type = $3)
                     AND matches_search_tier(search_name, keywords, $2, $8)
                     AND (rank < $4 OR rank = $4 AND (created_at, id) < ($5, $6))
                   ORDER BY rank DESC, created_at DESC, id DESC LIMIT $7
               ) page JOIN project_records record USING (id)
               ORDER BY rank DESC, created_at DESC, id DESC"#,
            viewer_id,
            query,
            filters.production_type as Option<ProductionType>,
            rank,
            cursor.time,
            cursor.id,
            row_limit,
            tier,
        )
        .fetch_all(connection)
        .await
    })
    .await?;
    let signer = state.create_media_signer();
    Ok(page.build_page(
        rows,
        |row| (row.rank, TimeCursor { time: row.created_at, id: row.id }),
        |row| row.record.into_project(&signer),
    ))
}
