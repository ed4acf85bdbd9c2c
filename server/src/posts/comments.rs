use actix_web::{
    HttpResponse, delete, get, post,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    markup::extract_mentioned_handles, publication::notify_mentioned_users, queries::get_post_author_id,
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader, Page, PageQuery, TimeCursor},
    notifications::{NewNotification, NotificationKind, notify_users},
    state::AppState,
    subject::SubjectType,
    users::{UserRecord, UserSummary},
};

const EXCERPT_LENGTH: usize = 80;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Comment {
    id: Uuid,
    post_id: Uuid,
    author: UserSummary,
    text: String,
    /// True for the comment's author and for the post's.
    can_delete: bool,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
struct CreateCommentRequest {
    #[garde(length(chars, min = 1, max = 1000))]
    text: String,
}

struct CommentRow {
    id: Uuid,
    post_id: Uuid,
    author: UserRecord,
    text: String,
    created_at: DateTime<Utc>,
}

impl CommentRow {
    fn into_comment(self, state: &AppState, viewer_id: Uuid, post_author_id: Uuid) -> Comment {
        Comment {
            id: self.id,
            post_id: self.post_id,
            can_delete: viewer_id == self.author.id || viewer_id == post_author_id,
            author: self.author.into_summary(&state.create_media_signer()),
            text: self.text,
            created_at: self.created_at,
        }
    }
}

/// Lists a post's comments, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Comment>)))]
#[get("/posts/{postId}/comments")]
pub async fn list_comments(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Comment>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let post_author_id = get_post_author_id(&state.pool, user.id, *post_id, state.clock.now()).await?;
    let rows = sqlx::query_as!(
        CommentRow,
        r#"SELECT comments.id, post_id, author AS "author!: UserRecord", text, created_at
           FROM comments JOIN visible_users($1) author ON author.id = author_id
           WHERE post_id = $2 AND (created_at, comments.id) < ($3, $4)
           ORDER BY created_at DESC, comments.id DESC LIMIT $5"#,
        user.id,
        *post_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.id },
        |row| row.into_comment(&state, user.id, post_author_id),
    )))
}

/// Comments on a post.
#[utoipa::path(
    params(OptionalIdempotencyKeyHeader),
    request_body = CreateCommentRequest,
    responses((status = 200, body = Comment)),
)]
#[post("/posts/{postId}/comments")]
pub async fn create_comment(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
    request: IdempotentJson<CreateCommentRequest>,
) -> ApiResult<Json<Comment>> {
    let (post_id, text, now) = (*post_id, &request.body.text, state.clock.now());
    let mut transaction = state.pool.begin().await?;
    let post_author_id = get_post_author_id(&mut *transaction, user.id, post_id, now).await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, now).await?;
    if claim.is_first_use {
        sqlx::query!(
            "INSERT INTO comments (id, post_id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)",
            claim.resource_id,
            post_id,
            user.id,
            text,
            now,
        )
        .execute(&mut *transaction)
        .await
        .map_constraint("comments_post_id_fkey", || ApiError::not_found("post", post_id))?;
        notify_of_comment(&mut transaction, user.id, post_id, post_author_id, text, now).await?;
    }
    let row = sqlx::query_as!(
        CommentRow,
        r#"SELECT comments.id, post_id, author AS "author!: UserRecord", text, created_at
           FROM comments JOIN user_records author ON author.id = author_id WHERE comments.id = $1"#,
        claim.resource_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("comment", claim.resource_id))?;
    transaction.commit().await?;
    Ok(Json(row.into_comment(&state, user.id, post_author_id)))
}

/// Deletes a comment. Its author and the post's author may do so.
#[utoipa::path(responses((status = 204)))]
#[delete("/comments/{commentId}")]
pub async fn delete_comment(
    state: Data<AppState>,
    user: AuthenticatedUser,
    comment_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let comment_id = sqlx::query_scalar!(
        "SELECT comments.id FROM comments JOIN posts ON posts.id = post_id
         WHERE comments.id = $1 AND $2 IN (comments.author_id, posts.author_id)
         FOR NO KEY UPDATE OF posts",
        *comment_id,
        user.id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("own comment", comment_id))?;
    remove_comment(&mut transaction, comment_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Deletes a comment and the notifications that quote it, which share its author, post and time.
pub async fn remove_comment(transaction: &mut PgConnection, comment_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH comment AS (DELETE FROM comments WHERE id = $1 RETURNING post_id, author_id, created_at)
         DELETE FROM notifications USING comment
         WHERE subject_id = comment.post_id AND actor_id = comment.author_id
           AND notifications.created_at = comment.created_at AND kind IN ('comment', 'mention')",
        comment_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn notify_of_comment(
    transaction: &mut PgConnection,
    author_id: Uuid,
    post_id: Uuid,
    post_author_id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let excerpt = build_excerpt(text);
    let notification = NewNotification {
        kind: NotificationKind::Comment,
        actor_id: Some(author_id),
        subject_type: SubjectType::Post,
        subject_id: post_id,
        text: &format!("commented: {excerpt}"),
    };
    // An author who has left the post's private group may no longer read its comments.
    let recipients = sqlx::query!(
        "SELECT id, handle FROM users WHERE id = $1 AND EXISTS (SELECT FROM visible_posts($1, $2) WHERE id = $3)",
        post_author_id,
        now,
        post_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let recipient_ids: Vec<Uuid> = recipients.iter().map(|recipient| recipient.id).collect();
    notify_users(transaction, &recipient_ids, notification, now).await?;
    let mut handles = extract_mentioned_handles(text);
    handles.retain(|handle| recipients.iter().all(|recipient| recipient.handle != *handle));
    notify_mentioned_users(transaction, author_id, post_id, &handles, "mentioned you in a comment.", now)
        .await
}

fn build_excerpt(text: &str) -> String {
    let line = text.replace('\n', " ");
    match line.char_indices().nth(EXCERPT_LENGTH) {
        Some((end_index, _)) => format!("{}…", &line[..end_index]),
        None => line,
    }
}
