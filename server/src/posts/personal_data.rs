use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::deletion::delete_posts;
use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let data = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'posts', ARRAY(
                   SELECT json_build_object(
                       'id', id, 'groupId', group_id, 'kind', kind, 'status', status, 'caption', caption,
                       'tags', tags, 'mediaKeys', media_keys, 'templateId', template_id, 'videoEdit', video_edit,
                       'isPortfolio', is_portfolio, 'pollOptions', poll_options, 'pollClosesAt', poll_closes_at,
                       'expiresAt', expires_at, 'editedAt', edited_at, 'createdAt', created_at
                   )
                   FROM posts WHERE author_id = $1 ORDER BY created_at
               ),
               'comments', ARRAY(
                   SELECT json_build_object('id', id, 'postId', post_id, 'text', text, 'createdAt', created_at)
                   FROM comments WHERE author_id = $1 ORDER BY created_at
               ),
               'likes', ARRAY(
                   SELECT json_build_object('postId', post_id, 'createdAt', created_at)
                   FROM post_likes WHERE user_id = $1 ORDER BY created_at
               ),
               'pollVotes', ARRAY(
                   SELECT json_build_object('postId', post_id, 'optionIndex', option_index, 'createdAt', created_at)
                   FROM poll_votes WHERE user_id = $1 ORDER BY created_at
               )
           ) AS "data!""#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(data)
}

pub async fn erase_user_data(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let post_ids = sqlx::query_scalar!("SELECT id FROM posts WHERE author_id = $1", user_id)
        .fetch_all(&mut *transaction)
        .await?;
    delete_posts(transaction, &post_ids, now).await?;
    sqlx::query!("DELETE FROM comments WHERE author_id = $1", user_id).execute(&mut *transaction).await?;
    sqlx::query!("DELETE FROM post_likes WHERE user_id = $1", user_id).execute(&mut *transaction).await?;
    sqlx::query!("DELETE FROM poll_votes WHERE user_id = $1", user_id).execute(transaction).await?;
    Ok(())
}
