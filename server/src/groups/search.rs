use actix_web::{
    get,
    web::{Data, Json},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{Group, GroupRecord};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{Page, PageQuery, ValidQuery},
    state::AppState,
    text_search::{fetch_tiers, list_name_tiers, prepare_search_query},
};

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GroupScope {
    Joined,
    Discover,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct GroupFilters {
    /// Matches the name and description.
    #[garde(length(chars, max = 100))]
    pub query: Option<String>,
    /// `joined` lists the caller's groups, and `discover` the others.
    #[param(inline)]
    pub scope: Option<GroupScope>,
}

#[derive(Serialize, Deserialize)]
struct GroupCursor {
    rank: f32,
    member_count: i32,
    id: Uuid,
}

const FIRST_PAGE: GroupCursor = GroupCursor { rank: f32::MAX, member_count: i32::MAX, id: Uuid::max() };

/// Lists groups by relevance, then largest first.
#[utoipa::path(params(GroupFilters, PageQuery), responses((status = 200, body = Page<Group>)))]
#[get("/groups")]
pub async fn list_groups(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(filters): ValidQuery<GroupFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<Group>>> {
    Ok(Json(find_groups(&state, user.id, &filters, &page).await?))
}

pub async fn find_groups(
    state: &AppState,
    viewer_id: Uuid,
    filters: &GroupFilters,
    page: &PageQuery,
) -> ApiResult<Page<Group>> {
    let cursor = page.decode_cursor()?.unwrap_or(FIRST_PAGE);
    let query = prepare_search_query(filters.query.as_deref());
    let tiers = list_name_tiers(query.is_some());
    let rows = fetch_tiers(&state.pool, tiers, page.row_limit(), async |connection, tier, row_limit| {
        sqlx::query!(
            r#"SELECT build_group_record($1, source) AS "record!: GroupRecord", rank AS "rank!",
                      member_count AS "member_count!", id AS "id!"
               FROM visible_groups($1) source, LATERAL (SELECT rank_search_tier(search_name, $2, $9) AS rank) ranking
               WHERE matches_search_tier(search_name, keywords, $2, $9)
                 AND (NOT $3 OR id = ANY (ARRAY(SELECT group_id FROM group_members WHERE user_id = $1)))
                 AND (NOT $4 OR id NOT IN (SELECT group_id FROM group_members WHERE user_id = $1))
                 AND (rank < $5 OR rank = $5 AND (member_count, id) < ($6, $7))
               ORDER BY rank DESC, member_count DESC, id DESC
               LIMIT $8"#,
            viewer_id,
            query,
            filters.scope == Some(GroupScope::Joined),
            filters.scope == Some(GroupScope::Discover),
            cursor.rank,
            cursor.member_count,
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
        |row| GroupCursor { rank: row.rank, member_count: row.member_count, id: row.id },
        |row| row.record.into_group(&signer),
    ))
}
