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
    error::ApiResult,
    http::{Page, PageQuery, TimeCursor},
    posts::{Post, load_posts},
    state::AppState,
    users::{UserRecord, UserSummary},
};

const MAX_STORY_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StoryAuthor {
    #[serde(flatten)]
    user: UserSummary,
    has_unseen_story: bool,
    /// When the author's newest story expires.
    expires_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Story {
    #[serde(flatten)]
    post: Post,
    is_seen: bool,
    /// Null unless the caller is the author.
    #[schema(required)]
    view_count: Option<i64>,
}

#[derive(Serialize, ToSchema)]
struct StoryList {
    items: Vec<Story>,
}

/// Lists the caller, followed users and connections who have an active story.
///
/// The caller comes first, then authors with an unseen story, then the rest, each by their newest story.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<StoryAuthor>)))]
#[get("/story-authors")]
pub async fn list_story_authors(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<StoryAuthor>>> {
    let (priority, cursor) = page.decode_cursor()?.unwrap_or((i32::MAX, TimeCursor::NEWEST));
    let rows = sqlx::query!(
        r#"WITH authors AS (
               SELECT author_id, max(expires_at) AS expires_at, NOT bool_and(is_seen) AS has_unseen_story,
                      CASE WHEN author_id = $1 THEN 2 WHEN bool_and(is_seen) THEN 0 ELSE 1 END AS priority
               FROM feed_authors($1) author JOIN visible_stories($1, $2) story ON story.author_id = author.id
               GROUP BY author_id
           )
           SELECT (SELECT author FROM user_records author WHERE id = author_id) AS "author!: UserRecord",
                  has_unseen_story AS "has_unseen_story!", expires_at AS "expires_at!", priority AS "priority!"
           FROM authors WHERE (priority, expires_at, author_id) < ($3, $4, $5)
           ORDER BY priority DESC, expires_at DESC, author_id DESC LIMIT $6"#,
        user.id,
        state.clock.now(),
        priority,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(Json(page.build_page(
        rows,
        |row| (row.priority, TimeCursor { time: row.expires_at, id: row.author.id }),
        |row| StoryAuthor {
            user: row.author.into_summary(&signer),
            has_unseen_story: row.has_unseen_story,
            expires_at: row.expires_at,
        },
    )))
}

/// Lists a user's newest 100 active stories, oldest first.
#[utoipa::path(responses((status = 200, body = StoryList)))]
#[get("/users/{userId}/stories")]
pub async fn list_user_stories(
    state: Data<AppState>,
    user: AuthenticatedUser,
    author_id: Path<Uuid>,
) -> ApiResult<Json<StoryList>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", is_seen AS "is_seen!",
                  CASE WHEN author_id = $1 THEN (
                      SELECT count(*) FROM story_views JOIN visible_users($1) viewer ON viewer.id = user_id
                      WHERE story_id = story.id AND user_id <> $1
                  ) END AS view_count
           FROM visible_stories($1, $2) story WHERE author_id = $3
           ORDER BY expires_at DESC, id DESC LIMIT $4"#,
        user.id,
        state.clock.now(),
        *author_id,
        MAX_STORY_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    let story_ids: Vec<Uuid> = rows.iter().rev().map(|row| row.id).collect();
    let stories = load_posts(&state, user.id, &story_ids).await?.into_iter().filter_map(|post| {
        let row = rows.iter().find(|row| row.id == post.id)?;
        Some(Story { post, is_seen: row.is_seen, view_count: row.view_count })
    });
    Ok(Json(StoryList { items: stories.collect() }))
}
