//! Changes that an author makes to a post: its caption, the portfolio flag and the demo reel.

use actix_web::{
    HttpResponse, delete, patch, put,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Post, PostErrorCode, PostStatus, load_post,
    markup::{collect_tags, extract_hashtags, extract_mentioned_handles},
    models::MAX_CAPTION_LENGTH,
    publication::notify_mentioned_users,
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::ValidJson,
    media::MediaKind,
    state::AppState,
};

/// A field that is left out stays as it is.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct UpdatePostRequest {
    #[garde(length(chars, max = MAX_CAPTION_LENGTH))]
    caption: Option<String>,
    is_portfolio: Option<bool>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct SetDemoReelRequest {
    post_id: Uuid,
}

/// Edits the caption of the caller's post, or adds it to or takes it from the portfolio.
#[utoipa::path(request_body = UpdatePostRequest, responses((status = 200, body = Post)))]
#[patch("/posts/{postId}")]
pub async fn update_post(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
    ValidJson(request): ValidJson<UpdatePostRequest>,
) -> ApiResult<Json<Post>> {
    let post = load_own_post(&state, user.id, *post_id).await?;
    let mut transaction = state.pool.begin().await?;
    if let Some(caption) = request.caption.filter(|caption| *caption != post.caption) {
        update_caption(&state, &mut transaction, &post, &caption).await?;
    }
    if let Some(is_portfolio) = request.is_portfolio {
        if is_portfolio {
            require_portfolio_eligible(&mut transaction, post.id).await?;
        }
        sqlx::query!("UPDATE posts SET is_portfolio = $2 WHERE id = $1", post.id, is_portfolio)
            .execute(&mut *transaction)
            .await?;
    }
    transaction.commit().await?;
    Ok(Json(load_post(&state, user.id, post.id).await?))
}

/// Makes one of the caller's videos their demo reel.
#[utoipa::path(request_body = SetDemoReelRequest, responses((status = 204)))]
#[put("/me/demo-reel")]
pub async fn set_demo_reel(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidJson(request): ValidJson<SetDemoReelRequest>,
) -> ApiResult<HttpResponse> {
    let post = load_own_post(&state, user.id, request.post_id).await?;
    if post.status != PostStatus::Published || !post.media.iter().any(|media| media.kind == MediaKind::Video)
    {
        let message = format!("post {} is not a published video", post.id);
        return Err(ApiError::unprocessable(PostErrorCode::NotPortfolioEligible, message));
    }
    let mut connection = state.pool.acquire().await?;
    require_portfolio_eligible(&mut connection, post.id).await?;
    sqlx::query!("UPDATE users SET demo_reel_post_id = $2 WHERE id = $1", user.id, post.id)
        .execute(&mut *connection)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Leaves the caller without a demo reel. The post stays.
#[utoipa::path(responses((status = 204)))]
#[delete("/me/demo-reel")]
pub async fn clear_demo_reel(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    sqlx::query!("UPDATE users SET demo_reel_post_id = NULL WHERE id = $1", user.id)
        .execute(&state.pool)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Portfolio work is public and permanent, and has a picture for the grid.
pub async fn require_portfolio_eligible(connection: &mut PgConnection, post_id: Uuid) -> ApiResult<()> {
    let is_eligible = sqlx::query_scalar!(
        r#"SELECT kind <> 'story' AND media_keys <> '{}' AND visibility IS DISTINCT FROM 'private' AS "is_eligible!"
           FROM posts LEFT JOIN groups ON groups.id = group_id WHERE posts.id = $1"#,
        post_id,
    )
    .fetch_one(connection)
    .await?;
    if !is_eligible {
        let message = format!("post {post_id} is a story, has no media or is in a private group");
        return Err(ApiError::unprocessable(PostErrorCode::NotPortfolioEligible, message));
    }
    Ok(())
}

async fn load_own_post(state: &AppState, user_id: Uuid, post_id: Uuid) -> ApiResult<Post> {
    let post = load_post(state, user_id, post_id).await?;
    if post.author.id == user_id { Ok(post) } else { Err(ApiError::not_found("own post", post_id)) }
}

async fn update_caption(
    state: &AppState,
    transaction: &mut PgConnection,
    post: &Post,
    caption: &str,
) -> ApiResult<()> {
    if caption.is_empty() && post.media.is_empty() {
        return Err(ApiError::invalid_field("caption", "is required for a post without media"));
    }
    let now = state.clock.now();
    let old_hashtags = extract_hashtags(&post.caption);
    let extra_tags: Vec<String> =
        post.tags.iter().filter(|tag| !old_hashtags.contains(tag)).cloned().collect();
    sqlx::query!(
        "UPDATE posts SET caption = $2, tags = $3, edited_at = $4 WHERE id = $1",
        post.id,
        caption,
        &collect_tags(caption, &extra_tags),
        now,
    )
    .execute(&mut *transaction)
    .await?;
    let old_handles = extract_mentioned_handles(&post.caption);
    let mut new_handles = extract_mentioned_handles(caption);
    new_handles.retain(|handle| !old_handles.contains(handle));
    notify_mentioned_users(
        transaction,
        post.author.id,
        post.id,
        &new_handles,
        "mentioned you in a post.",
        now,
    )
    .await
}
