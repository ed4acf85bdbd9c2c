use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use super::deletion::delete_posts;
use crate::error::ApiResult;

pub async fn export_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let data = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'posts', ARRAY(SELECT posts FROM posts WHERE author_id = $1 ORDER BY created_at),
               'comments', ARRAY(SELECT comments FROM comments WHERE author_id = $1 ORDER BY created_at),
               'likes', ARRAY(SELECT post_likes FROM post_likes WHERE user_id = $1 ORDER BY created_at),
               'pollVotes', ARRAY(SELECT poll_votes FROM poll_votes WHERE user_id = $1 ORDER BY created_at)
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
