use std::collections::HashMap;

use actix_web::{
    get,
    web::{Data, Json, Path},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Project,
    breakdown::{ProjectBreakdown, load_breakdown},
    budget::{ProjectBudget, ProjectOrder, calculate_budget, load_project_orders},
    credits::{Credit, load_project_credits},
    queries::load_project,
};
use crate::{
    accounts::{AuthenticatedAccount, AuthenticatedUser},
    casting::{CastingCall, load_casting_calls},
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor},
    posts::{Post, load_post_page},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProjectDetail {
    #[serde(flatten)]
    project: Project,
    /// The confirmed credits, and the offers of which the caller is a side.
    credits: Vec<Credit>,
    open_calls: Vec<CastingCall>,
    /// Null unless the caller is the owner.
    #[schema(required)]
    workspace: Option<ProjectWorkspace>,
}

/// What only the owner sees.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProjectWorkspace {
    breakdown: ProjectBreakdown,
    calls: Vec<ProjectCall>,
    orders: Vec<ProjectOrder>,
    budget: ProjectBudget,
    post_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProjectCall {
    call: CastingCall,
    #[schema(required)]
    character_name: Option<String>,
}

/// Returns a project's public page and, to its owner, the breakdown, bookings and budget.
#[utoipa::path(responses((status = 200, body = ProjectDetail)))]
#[get("/projects/{projectId}")]
pub async fn get_project(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    project_id: Path<Uuid>,
) -> ApiResult<Json<ProjectDetail>> {
    let user = account.require_active_user()?;
    let project = load_project(&state, user.id, *project_id).await?;
    let calls = load_project_calls(&state, user.id, project.id).await?;
    let open_calls = calls.iter().map(|link| &link.call).filter(|call| call.is_accepting_applications);
    let open_calls = open_calls.cloned().collect();
    let workspace = if project.owner.id == user.id {
        Some(load_workspace(&state, account, project.id, calls).await?)
    } else {
        None
    };
    let credits = load_project_credits(&state, user.id, project.id).await?;
    Ok(Json(ProjectDetail { project, credits, open_calls, workspace }))
}

/// Lists the posts linked to a project, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Post>)))]
#[get("/projects/{projectId}/posts")]
pub async fn list_project_posts(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Post>>> {
    let project = load_project(&state, user.id, *project_id).await?;
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let sort_keys = sqlx::query_as!(
        TimeCursor,
        r#"SELECT created_at AS "time!", id AS "id!" FROM project_posts JOIN visible_posts($1, $2) ON id = post_id
           WHERE project_id = $3 AND status = 'published' AND (created_at, id) < ($4, $5)
           ORDER BY created_at DESC, id DESC LIMIT $6"#,
        user.id,
        state.clock.now(),
        project.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_post_page(&state, user.id, &page, sort_keys).await?))
}

async fn load_project_calls(
    state: &AppState,
    viewer_id: Uuid,
    project_id: Uuid,
) -> ApiResult<Vec<ProjectCall>> {
    let links = sqlx::query!(
        "SELECT call_id, character_name FROM project_calls WHERE project_id = $1 ORDER BY call_id DESC",
        project_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let call_ids: Vec<Uuid> = links.iter().map(|link| link.call_id).collect();
    let mut character_names: HashMap<Uuid, String> =
        links.into_iter().filter_map(|link| Some((link.call_id, link.character_name?))).collect();
    let calls = load_casting_calls(state, viewer_id, &call_ids).await?.into_iter();
    Ok(calls.map(|call| ProjectCall { character_name: character_names.remove(&call.id), call }).collect())
}

async fn load_workspace(
    state: &AppState,
    owner: AuthenticatedAccount,
    project_id: Uuid,
    calls: Vec<ProjectCall>,
) -> ApiResult<ProjectWorkspace> {
    let orders = load_project_orders(state, owner, project_id).await?;
    let row = sqlx::query!(
        r#"SELECT budget_target_minor, ARRAY(SELECT post_id FROM project_posts WHERE project_id = $1) AS "post_ids!"
           FROM projects WHERE id = $1"#,
        project_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(ProjectWorkspace {
        breakdown: load_breakdown(&state.pool, project_id).await?,
        calls,
        budget: calculate_budget(row.budget_target_minor, &orders),
        orders,
        post_ids: row.post_ids,
    })
}
