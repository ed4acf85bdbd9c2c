use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{removal::delete_applications, remove_casting_call};
use crate::error::ApiResult;

/// Returns the user's calls, applications and invitations. A creator's private note is exported to the creator only.
pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'castingCalls', ARRAY(
                   SELECT json_build_object(
                       'id', id, 'status', status, 'title', title, 'roleNeeded', role_needed,
                       'description', description, 'productionType', production_type, 'skills', skills,
                       'ageMin', age_min, 'ageMax', age_max, 'city', city, 'deadline', deadline,
                       'payMinor', pay_minor, 'payUnit', pay_unit, 'currency', currency,
                       'shootStartDate', shoot_start_date, 'shootEndDate', shoot_end_date, 'createdAt', created_at,
                       'privateNotes', ARRAY(
                           SELECT private_note FROM applications WHERE call_id = casting_calls.id AND private_note <> ''
                       ),
                       'invitedHandles', ARRAY(
                           SELECT handle FROM casting_invitations JOIN visible_users($1) invitee ON invitee.id = user_id
                           WHERE call_id = casting_calls.id ORDER BY handle
                       )
                   )
                   FROM casting_calls WHERE creator_id = $1 ORDER BY created_at
               ),
               'applications', ARRAY(
                   SELECT json_build_object(
                       'castingCallTitle', title, 'status', applications.status, 'note', note,
                       'demoReelPostId', demo_reel_post_id, 'selfTapeKey', self_tape_key,
                       'createdAt', applications.created_at
                   )
                   FROM applications JOIN casting_calls ON casting_calls.id = call_id
                   WHERE applicant_id = $1 ORDER BY applications.created_at
               ),
               'invitations', ARRAY(
                   SELECT json_build_object(
                       'castingCallTitle', (SELECT title FROM visible_casting_calls($1) WHERE id = call_id),
                       'createdAt', created_at
                   )
                   FROM casting_invitations WHERE user_id = $1 ORDER BY created_at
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
    let call_ids = sqlx::query_scalar!("SELECT id FROM casting_calls WHERE creator_id = $1", user_id)
        .fetch_all(&mut *transaction)
        .await?;
    for call_id in call_ids {
        remove_casting_call(transaction, call_id, now).await?;
    }
    let application_ids = sqlx::query_scalar!("SELECT id FROM applications WHERE applicant_id = $1", user_id)
        .fetch_all(&mut *transaction)
        .await?;
    delete_applications(transaction, &application_ids, now).await?;
    sqlx::query!("DELETE FROM casting_invitations WHERE user_id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("DELETE FROM casting_calls WHERE creator_id = $1", user_id).execute(transaction).await?;
    Ok(())
}
