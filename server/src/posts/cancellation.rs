//! Undoes a `POST /posts` for a client that never received its response, and so has no post id.

use actix_web::{
    post,
    web::{Data, Json},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::deletion::delete_posts;
use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::{ValidJson, revoke_idempotency_key},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PostCancellationRequest {
    /// The `Idempotency-Key` that was sent with `POST /posts`.
    #[garde(length(chars, min = 1, max = 128))]
    #[schema(min_length = 1, max_length = 128)]
    idempotency_key: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PostCancellation {
    /// Null when the request had created no post, or the post was deleted before.
    #[schema(required)]
    deleted_post_id: Option<Uuid>,
}

/// Cancels a request to publish: deletes the post that it created, or refuses it if it arrives later.
#[utoipa::path(request_body = PostCancellationRequest, responses((status = 200, body = PostCancellation)))]
#[post("/post-cancellations")]
pub async fn cancel_post_request(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidJson(request): ValidJson<PostCancellationRequest>,
) -> ApiResult<Json<PostCancellation>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let post_id = revoke_idempotency_key(&mut transaction, user.id, &request.idempotency_key, now).await?;
    let deleted_post_id =
        sqlx::query_scalar!("SELECT id FROM posts WHERE id = $1 AND author_id = $2", post_id, user.id)
            .fetch_optional(&mut *transaction)
            .await?;
    delete_posts(&mut transaction, deleted_post_id.as_slice(), now).await?;
    transaction.commit().await?;
    Ok(Json(PostCancellation { deleted_post_id }))
}
