use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::remove_project;
use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'projects', ARRAY(
                   SELECT json_build_object(
                       'id', id, 'title', title, 'logline', logline, 'productionType', production_type,
                       'visibility', visibility, 'coverKey', cover_key, 'city', city, 'startDate', start_date,
                       'endDate', end_date, 'budgetTargetMinor', budget_target_minor, 'breakdown', breakdown,
                       'createdAt', created_at,
                       'castingCalls', ARRAY(
                           SELECT json_build_object('id', call_id, 'characterName', character_name)
                           FROM project_calls WHERE project_id = projects.id ORDER BY call_id
                       ),
                       'orders', ARRAY(
                           SELECT json_build_object('id', order_id, 'locationName', location_name)
                           FROM project_orders WHERE project_id = projects.id ORDER BY order_id
                       ),
                       'postIds', ARRAY(SELECT post_id FROM project_posts WHERE project_id = projects.id ORDER BY 1),
                       'team', ARRAY(
                           SELECT json_build_object('handle', handle, 'role', credits.role, 'isConfirmed', is_confirmed)
                           FROM credits JOIN visible_users($1) member ON member.id = user_id
                           WHERE project_id = projects.id AND NOT is_declined ORDER BY credits.created_at
                       )
                   )
                   FROM projects LEFT JOIN project_breakdowns ON project_id = id
                   WHERE owner_id = $1 ORDER BY created_at
               ),
               'credits', ARRAY(
                   SELECT json_build_object(
                       'role', role, 'isConfirmed', is_confirmed, 'createdAt', created_at,
                       'projectTitle', (SELECT title FROM visible_projects($1) WHERE id = project_id)
                   )
                   FROM credits WHERE user_id = $1 AND NOT is_declined ORDER BY created_at
               )
           ) AS "data!""#,
        user_id,
    );
    Ok(query.fetch_one(connection).await?)
}

pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let project_ids = sqlx::query_scalar!("SELECT id FROM projects WHERE owner_id = $1", user_id)
        .fetch_all(&mut *transaction)
        .await?;
    for project_id in project_ids {
        remove_project(transaction, project_id, now).await?;
    }
    sqlx::query!("DELETE FROM credits WHERE user_id = $1", user_id).execute(transaction).await?;
    Ok(())
}
