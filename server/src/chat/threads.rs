use uuid::Uuid;

use super::models::Thread;
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
    users::UserRecord,
};

pub struct ReadPosition {
    pub read_sequence: i32,
    pub last_sequence: i32,
    pub unread_count: i32,
}

pub async fn load_thread(state: &AppState, viewer_id: Uuid, user_id: Uuid) -> ApiResult<Thread> {
    let row = sqlx::query!(
        r#"SELECT other_user AS "user!: UserRecord", coalesce(own.is_archived, false) AS "is_archived!",
                  coalesce(own.read_sequence, 0) AS "read_sequence!",
                  coalesce(other.read_sequence, 0) AS "other_read_sequence!", other.read_at AS "other_read_at?"
           FROM visible_users($1) other_user
           LEFT JOIN thread_members own ON own.user_id = $1 AND own.other_user_id = $2
           LEFT JOIN thread_members other ON other.user_id = $2 AND other.other_user_id = $1
           WHERE other_user.id = $2 AND $1 <> $2"#,
        viewer_id,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("user", user_id))?;
    Ok(Thread {
        user: row.user.into_summary(&state.create_media_signer()),
        is_archived: row.is_archived,
        read_sequence: row.read_sequence,
        other_read_sequence: row.other_read_sequence,
        other_read_at: row.other_read_at,
    })
}

/// Moves the reader's position forward to `sequence`. Returns `None` if that changes nothing.
pub async fn advance_read_position(
    state: &AppState,
    reader_id: Uuid,
    user_id: Uuid,
    sequence: i32,
) -> ApiResult<Option<ReadPosition>> {
    // Subtracting, unlike recounting, keeps a message that commits while this statement waits for the row.
    Ok(sqlx::query_as!(
        ReadPosition,
        "UPDATE thread_members member SET
             read_sequence = least($3, last_sequence),
             read_at = $4,
             unread_count = unread_count - (
                 SELECT count(*) FROM messages
                 WHERE messages.thread_id = member.thread_id AND recipient_id = $1
                   AND sequence > member.read_sequence AND sequence <= $3
             )
         FROM threads
         WHERE user_id = $1 AND other_user_id = $2 AND threads.id = member.thread_id
           AND read_sequence < least($3, last_sequence)
           AND EXISTS (SELECT FROM visible_users($1) WHERE id = $2)
         RETURNING read_sequence, last_sequence, unread_count",
        reader_id,
        user_id,
        sequence,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?)
}
