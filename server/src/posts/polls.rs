use actix_web::{
    put,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Post, PostErrorCode, load_post};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, ConstraintResultExt},
    http::ValidJson,
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VoteRequest {
    #[garde(range(min = 0))]
    option_index: i32,
}

/// Casts the caller's one vote. Repeating the same vote changes nothing.
#[utoipa::path(request_body = VoteRequest, responses((status = 200, body = Post)))]
#[put("/posts/{postId}/vote")]
pub async fn vote_in_poll(
    state: Data<AppState>,
    user: AuthenticatedUser,
    post_id: Path<Uuid>,
    ValidJson(request): ValidJson<VoteRequest>,
) -> ApiResult<Json<Post>> {
    let post_id = *post_id;
    let poll = load_post(&state, user.id, post_id)
        .await?
        .poll
        .ok_or_else(|| ApiError::not_found("poll", post_id))?;
    if poll.is_closed {
        return Err(ApiError::conflict(
            PostErrorCode::PollClosed,
            format!("the poll closed at {}", poll.closes_at),
        ));
    }
    if request.option_index as usize >= poll.options.len() {
        return Err(ApiError::invalid_field("optionIndex", format!("must be below {}", poll.options.len())));
    }
    let stored_index = sqlx::query_scalar!(
        "INSERT INTO poll_votes (post_id, user_id, option_index, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (post_id, user_id) DO UPDATE SET option_index = poll_votes.option_index
         RETURNING option_index",
        post_id,
        user.id,
        request.option_index,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await
    .map_constraint("poll_votes_post_id_fkey", || ApiError::not_found("post", post_id))?;
    if stored_index != request.option_index {
        let message = format!("the caller already voted for optionIndex {stored_index}");
        return Err(ApiError::conflict(PostErrorCode::AlreadyVoted, message));
    }
    Ok(Json(load_post(&state, user.id, post_id).await?))
}
