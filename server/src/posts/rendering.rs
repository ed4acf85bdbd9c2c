//! A post with a video or a slideshow stays `uploading` until a job has rendered it.

use actix_web::{
    post,
    web::{Data, Json, Path},
};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json as JsonColumn};
use uuid::Uuid;

use super::{Post, PostKind, load_post, publication::publish_post};
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    jobs::{Job, enqueue_job},
    media::{
        MediaFailureCode, MediaKind, MediaRecord, attach_media, insert_media, list_media, release_media,
        storage::MediaStorage,
    },
    state::AppState,
    video::{
        VIDEO_JOB_CONCURRENCY, VIDEO_JOB_MAX_ATTEMPTS, VideoEdit, classify_failure, render_media,
        validate_edit,
    },
};

fn get_max_duration_ms(kind: PostKind) -> i32 {
    match kind {
        PostKind::Post => 300_000,
        PostKind::Reel => 90_000,
        PostKind::Story => 15_000,
    }
}

/// Checks the edit of a new post against its attached sources, and queues the rendering.
pub async fn queue_video(
    transaction: &mut PgConnection,
    post_id: Uuid,
    kind: PostKind,
    sources: &[MediaRecord],
    edit: &VideoEdit,
) -> ApiResult<()> {
    validate_edit(edit, sources, get_max_duration_ms(kind))?;
    sqlx::query!(
        "UPDATE posts SET video_edit = $2, template_id = $3 WHERE id = $1",
        post_id,
        JsonColumn(edit) as _,
        edit.template_id,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(enqueue_job(transaction, &RenderPost { post_id }).await?)
}

/// Renders the caller's `failed` post again. A post in another status is returned unchanged.
#[utoipa::path(responses((status = 200, body = Post)))]
#[post("/posts/{postId}/retry")]
pub async fn retry_post(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
) -> ApiResult<Json<Post>> {
    let post_id = post_id.into_inner();
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE posts SET status = 'uploading', failure_code = NULL
         WHERE id = $1 AND author_id = $2 AND status = 'failed'",
        post_id,
        user.id,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 1 {
        enqueue_job(&mut transaction, &RenderPost { post_id }).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_post(&state, user.id, post_id).await?))
}

#[derive(Clone, Deserialize, Serialize)]
pub struct RenderPost {
    post_id: Uuid,
}

struct PendingPost {
    id: Uuid,
    author_id: Uuid,
    media_keys: Vec<Uuid>,
    edit: JsonColumn<VideoEdit>,
}

impl Job for RenderPost {
    const QUEUE_NAME: &'static str = "render_post";
    const MAX_ATTEMPTS: usize = VIDEO_JOB_MAX_ATTEMPTS;
    const CONCURRENCY: usize = VIDEO_JOB_CONCURRENCY;

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let Some(post) = find_pending_post(state, self.post_id).await? else { return Ok(()) };
        let storage = MediaStorage::new(&state.config)?;
        let sources = list_media(&state.pool, &post.media_keys).await?;
        let output = match render_media(&storage, &sources, &post.edit).await {
            Ok(output) => output,
            Err(error) => return record_failure(state, post.id, classify_failure(error)?).await,
        };

        // The video gets a key of its own, because phones have cached the source's poster by key. Until it
        // is attached it expires like any upload, so a crash from here on leaves no file for good.
        insert_media(&state.pool, post.author_id, &output.record, state.clock.now()).await?;
        if let Err(error) = storage.store_files(output.directory.path(), output.record.key).await {
            return record_failure(state, post.id, classify_failure(error)?).await;
        }
        Ok(publish_video(state, &post, output.record.key).await?)
    }
}

async fn find_pending_post(state: &AppState, post_id: Uuid) -> sqlx::Result<Option<PendingPost>> {
    sqlx::query_as!(
        PendingPost,
        r#"SELECT id, author_id, media_keys, video_edit AS "edit!: JsonColumn<VideoEdit>"
           FROM posts WHERE id = $1 AND status = 'uploading'"#,
        post_id,
    )
    .fetch_optional(&state.pool)
    .await
}

/// Swaps the sources for the video, or discards the video if the post was deleted or published meanwhile.
async fn publish_video(state: &AppState, post: &PendingPost, video_key: Uuid) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE posts SET media_keys = ARRAY[$2::uuid], video_edit = NULL WHERE id = $1 AND status = 'uploading'",
        post.id,
        video_key,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 1 {
        attach_media(&mut transaction, post.author_id, MediaKind::Video, &[video_key]).await?;
        release_media(&mut transaction, &post.media_keys, now).await?;
        publish_post(&mut transaction, post.id, now).await?;
        sqlx::query!(
            "UPDATE users SET demo_reel_post_id = posts.id
             FROM posts WHERE posts.id = $1 AND becomes_demo_reel AND users.id = author_id",
            post.id,
        )
        .execute(&mut *transaction)
        .await?;
    } else {
        release_media(&mut transaction, &[video_key], now).await?;
    }
    Ok(transaction.commit().await?)
}

async fn record_failure(
    state: &AppState,
    post_id: Uuid,
    failure_code: MediaFailureCode,
) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE posts SET status = 'failed', failure_code = $2 WHERE id = $1 AND status = 'uploading'",
        post_id,
        failure_code as MediaFailureCode,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
