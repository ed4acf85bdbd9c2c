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
    models::MAX_CAPTION_LENGTH, publication::publish_post,
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{IdempotentJson, OptionalIdempotencyKeyHeader},
    media::{MediaKind, attach_media},
    state::AppState,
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
    #[serde(default)]
    #[garde(length(max = 10))]
    media_keys: Vec<Uuid>,
    #[garde(dive)]
    poll: Option<NewPoll>,
    group_id: Option<Uuid>,
    #[serde(default)]
    is_portfolio: bool,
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
        attach_media(&mut transaction, user.id, MediaKind::Image, &request.body.media_keys).await?;
        publish_post(&mut transaction, claim.resource_id, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_post(&state, user.id, claim.resource_id).await?))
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
                            poll_options, poll_closes_at, created_at)
         VALUES ($1, $2, $3, $4, 'uploading', $5, $6, $7, $8, $9, $10, $11)",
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
    )
    .execute(&mut *transaction)
    .await?;
    if request.is_portfolio {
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
