use actix_web::{
    get,
    web::{Data, Json, Path},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedUser,
    catalog::calculate_rating_average,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery},
    posts::{Post, load_posts},
    projects::{Credit, find_confirmed_credits},
    relationships::ConnectionState,
    state::AppState,
    users::{Handle, Person, PersonRecord},
};

const CREDIT_PAGE: PageQuery = PageQuery { cursor: None, limit: Some(2) };

/// The counts leave out users who are hidden from the caller, as the lists do.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Profile {
    #[serde(flatten)]
    person: Person,
    bio: String,
    languages: Vec<String>,
    follower_count: i64,
    following_count: i64,
    connection_count: i64,
    /// Requests that await an answer. Zero unless the profile is the caller's.
    connection_request_count: i64,
    /// Whether this user follows the caller.
    is_follower: bool,
    connection_state: ConnectionState,
    #[schema(required)]
    demo_reel: Option<Post>,
    /// Null without reviews.
    #[schema(required)]
    rating_avg: Option<f64>,
    rating_count: i32,
    has_listings: bool,
    /// The first page of confirmed credits.
    credits: Page<Credit>,
    created_at: DateTime<Utc>,
}

/// Returns a user's profile.
#[utoipa::path(responses((status = 200, body = Profile)))]
#[get("/users/{userId}")]
pub async fn get_profile(
    state: Data<AppState>,
    user: AuthenticatedUser,
    user_id: Path<Uuid>,
) -> ApiResult<Json<Profile>> {
    let profile = load_profile(&state, user.id, *user_id).await?;
    profile.map(Json).ok_or_else(|| ApiError::not_found("user", user_id))
}

/// Returns the profile with a handle. Case and a leading `@` are ignored.
#[utoipa::path(responses((status = 200, body = Profile)))]
#[get("/handles/{handle}")]
pub async fn get_profile_by_handle(
    state: Data<AppState>,
    user: AuthenticatedUser,
    handle: Path<String>,
) -> ApiResult<Json<Profile>> {
    let create_error = || ApiError::not_found("handle", &handle);
    let stored_handle = Handle::parse(&handle).ok_or_else(create_error)?;
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE handle = $1", stored_handle.0)
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(create_error)?;
    load_profile(&state, user.id, user_id).await?.map(Json).ok_or_else(create_error)
}

async fn load_profile(state: &AppState, viewer_id: Uuid, user_id: Uuid) -> ApiResult<Option<Profile>> {
    let query = sqlx::query_file!("src/profiles/load_profile.sql", viewer_id, user_id);
    let Some(row) = query.fetch_optional(&state.pool).await? else { return Ok(None) };
    let demo_reel = match row.demo_reel_post_id {
        Some(post_id) => load_posts(state, viewer_id, &[post_id]).await?.pop(),
        None => None,
    };
    Ok(Some(Profile {
        person: row.person.into_person(&state.create_media_signer()),
        bio: row.bio,
        languages: row.languages,
        follower_count: row.follower_count,
        following_count: row.following_count,
        connection_count: row.connection_count,
        connection_request_count: row.connection_request_count,
        is_follower: row.is_follower,
        connection_state: row.connection_state,
        demo_reel,
        rating_avg: calculate_rating_average(row.rating_sum, row.rating_count),
        rating_count: row.rating_count,
        has_listings: row.has_listings,
        credits: find_confirmed_credits(state, viewer_id, user_id, &CREDIT_PAGE).await?,
        created_at: row.created_at,
    }))
}
