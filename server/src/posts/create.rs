use actix_web::{
    post,
    web::{Data, Json},
};
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Post, PostErrorCode, PostKind, edit::require_portfolio_eligible, load_post, markup::collect_tags,
    models::MAX_CAPTION_LENGTH, publication::publish_post, rendering::queue_video,
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader},
    media::{MediaKind, attach_media, list_media},
    state::AppState,
    video::{TitleCardText, TrimRange, VideoEdit},
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct CreatePostRequest {
    kind: PostKind,
    #[serde(default)]
    #[garde(length(chars, max = MAX_CAPTION_LENGTH))]
    caption: String,
    /// Tags in addition to the caption's hashtags.
    #[serde(default)]
    #[garde(length(max = 20), inner(length(chars, max = 50)))]
    tags: Vec<String>,
    /// One video, or up to 10 photos. A reel's photos become a slideshow.
    #[serde(default)]
    #[garde(length(max = 10))]
    media_keys: Vec<Uuid>,
    #[garde(dive)]
    poll: Option<NewPoll>,
    group_id: Option<Uuid>,
    #[serde(default)]
    is_portfolio: bool,
    /// Makes the video the author's demo reel once it is published.
    #[serde(default)]
    is_demo_reel: bool,
    /// The kept range may last 15 seconds in a story, 90 seconds in a reel and 5 minutes in a post.
    trim: Option<TrimRange>,
    #[serde(default)]
    is_muted: bool,
    /// The position of the cover frame in the source video or the slideshow, within `trim`.
    cover_ms: Option<i32>,
    /// The id of a reel template.
    template_id: Option<String>,
    #[garde(dive)]
    title_card: Option<TitleCardText>,
}

impl CreatePostRequest {
    fn build_video_edit(&self) -> VideoEdit {
        VideoEdit {
            trim: self.trim,
            is_muted: self.is_muted,
            cover_ms: self.cover_ms,
            template_id: self.template_id.clone(),
            title_card: self.title_card.clone().unwrap_or_default(),
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewPoll {
    #[garde(length(min = 2, max = 4), inner(length(chars, min = 1, max = 60)))]
    options: Vec<String>,
    /// From 1 hour to 14 days.
    #[garde(range(min = 1, max = 336))]
    duration_hours: i64,
}

/// Publishes a post, reel or story.
///
/// One with a video or a slideshow is returned as `uploading`, and later becomes `published` or `failed`.
#[utoipa::path(
    params(OptionalIdempotencyKeyHeader),
    request_body = CreatePostRequest,
    responses((status = 200, body = Post)),
)]
#[post("/posts")]
pub async fn create_post(
    state: Data<AppState>,
    user: AuthenticatedUser,
    request: IdempotentJson<CreatePostRequest>,
) -> ApiResult<Json<Post>> {
    validate_content(&request.body)?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let claim = request.claim_optional_key(&mut transaction, user.id, now).await?;
    if claim.is_first_use {
        insert_post(&mut transaction, claim.resource_id, user.id, &request.body, now).await?;
        start_publication(&mut transaction, claim.resource_id, user.id, &request.body, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_post(&state, user.id, claim.resource_id).await?))
}

/// Attaches the post's media, then publishes the post or queues the rendering that will.
async fn start_publication(
    transaction: &mut PgConnection,
    post_id: Uuid,
    author_id: Uuid,
    request: &CreatePostRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let sources = list_media(&mut *transaction, &request.media_keys).await?;
    // Several keys have to be photos, so attaching refuses a video among them.
    let media_kind = match sources.as_slice() {
        [source] => source.kind,
        _ => MediaKind::Image,
    };
    attach_media(transaction, author_id, media_kind, &request.media_keys).await?;
    if media_kind == MediaKind::Video || request.kind == PostKind::Reel {
        queue_video(transaction, post_id, request.kind, &sources, &request.build_video_edit()).await
    } else if request.is_demo_reel {
        Err(ApiError::unprocessable(PostErrorCode::NotPortfolioEligible, "isDemoReel requires a video"))
    } else {
        publish_post(transaction, post_id, now).await
    }
}

fn validate_content(request: &CreatePostRequest) -> ApiResult<()> {
    let media_count = request.media_keys.len();
    let (field_name, reason) = match request.kind {
        _ if request.poll.is_some() && media_count > 0 => ("poll", "cannot be combined with mediaKeys"),
        PostKind::Post if media_count == 0 && request.caption.is_empty() => {
            ("caption", "is required without mediaKeys")
        }
        PostKind::Reel if media_count == 0 => ("mediaKeys", "must not be empty for a reel"),
        PostKind::Story if media_count != 1 => ("mediaKeys", "must hold exactly one key for a story"),
        PostKind::Story if request.group_id.is_some() => ("groupId", "must be null for a story"),
        _ => return Ok(()),
    };
    Err(ApiError::invalid_field(field_name, reason))
}

async fn insert_post(
    transaction: &mut PgConnection,
    post_id: Uuid,
    author_id: Uuid,
    request: &CreatePostRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if let Some(group_id) = request.group_id {
        require_membership(transaction, author_id, group_id).await?;
    }
    sqlx::query!(
        "INSERT INTO posts (id, author_id, group_id, kind, status, caption, tags, media_keys, is_portfolio,
                            poll_options, poll_closes_at, created_at, becomes_demo_reel)
         VALUES ($1, $2, $3, $4, 'uploading', $5, $6, $7, $8, $9, $10, $11, $12)",
        post_id,
        author_id,
        request.group_id,
        request.kind as PostKind,
        request.caption,
        &collect_tags(&request.caption, &request.tags),
        &request.media_keys,
        request.is_portfolio,
        request.poll.as_ref().map(|poll| poll.options.as_slice()),
        request.poll.as_ref().map(|poll| now + TimeDelta::hours(poll.duration_hours)),
        now,
        request.is_demo_reel,
    )
    .execute(&mut *transaction)
    .await?;
    if request.is_portfolio || request.is_demo_reel {
        require_portfolio_eligible(transaction, post_id).await?;
    }
    Ok(())
}

async fn require_membership(transaction: &mut PgConnection, user_id: Uuid, group_id: Uuid) -> ApiResult<()> {
    let is_member = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM group_members JOIN readable_groups($1) readable ON readable.id = group_id
               WHERE user_id = $1 AND group_id = $2
           ) AS "is_member!""#,
        user_id,
        group_id,
    )
    .fetch_one(transaction)
    .await?;
    if !is_member {
        let message = format!("the caller is not a member of group {group_id}");
        return Err(ApiError::forbidden(PostErrorCode::NotGroupMember, message));
    }
    Ok(())
}
