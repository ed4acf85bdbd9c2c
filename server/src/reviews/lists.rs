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
    catalog::{calculate_rating_average, get_visible_item},
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor},
    orders::OrderRole,
    state::AppState,
    users::{UserRecord, UserSummary},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Review {
    id: Uuid,
    /// Null, and `text` empty, when the author is blocked, suspended or deleted. The stars still count.
    #[schema(required)]
    author: Option<UserSummary>,
    author_role: OrderRole,
    stars: i32,
    text: String,
    /// What the reviewed order was for.
    order_title: String,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReviewPage {
    items: Vec<Review>,
    #[schema(required)]
    next_cursor: Option<String>,
    #[schema(required)]
    rating_avg: Option<f64>,
    rating_count: i32,
}

impl ReviewPage {
    fn new(page: Page<Review>, rating_sum: i32, rating_count: i32) -> Self {
        let rating_avg = calculate_rating_average(rating_sum, rating_count);
        Self { items: page.items, next_cursor: page.next_cursor, rating_avg, rating_count }
    }
}

/// Lists the buyers' reviews of a listing or location, newest first.
#[utoipa::path(params(("itemId" = Uuid, Path), PageQuery), responses((status = 200, body = ReviewPage)))]
#[get("/catalog-items/{itemId}/reviews")]
pub async fn list_item_reviews(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<ReviewPage>> {
    let item = get_visible_item(&state.pool, user, *path).await?.summary;
    let reviews = list_reviews(&state, user.id, item.id, &page).await?;
    Ok(Json(ReviewPage::new(reviews, item.rating_sum, item.rating_count)))
}

/// Lists the reviews that a user received as a seller or a buyer, newest first.
#[utoipa::path(params(("userId" = Uuid, Path), PageQuery), responses((status = 200, body = ReviewPage)))]
#[get("/users/{userId}/reviews")]
pub async fn list_user_reviews(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<ReviewPage>> {
    let subject = sqlx::query!(
        "SELECT rating_sum, rating_count FROM users WHERE id = $2 AND EXISTS (SELECT FROM visible_users($1) WHERE id = $2)",
        user.id,
        *path,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("user", *path))?;
    let reviews = list_reviews(&state, user.id, *path, &page).await?;
    Ok(Json(ReviewPage::new(reviews, subject.rating_sum, subject.rating_count)))
}

async fn list_reviews(
    state: &AppState,
    viewer_id: Uuid,
    item_or_user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Review>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query!(
        r#"SELECT review.id AS "id!", author_role AS "author_role!: OrderRole", stars AS "stars!", text AS "text!",
                  review.created_at AS "created_at!", orders.title,
                  (SELECT author FROM visible_users($1) author WHERE author.id = author_id) AS "author: UserRecord"
           FROM (
               (SELECT * FROM reviews WHERE item_id = $2 AND (created_at, id) < ($3, $4)
                ORDER BY created_at DESC, id DESC LIMIT $5)
               UNION ALL
               (SELECT * FROM reviews WHERE subject_id = $2 AND (created_at, id) < ($3, $4)
                ORDER BY created_at DESC, id DESC LIMIT $5)
           ) review JOIN orders ON orders.id = order_id
           ORDER BY review.created_at DESC, review.id DESC"#,
        viewer_id,
        item_or_user_id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(page.build_page(
        rows,
        |row| TimeCursor { time: row.created_at, id: row.id },
        |row| Review {
            id: row.id,
            text: if row.author.is_some() { row.text } else { String::new() },
            author: row.author.map(|author| author.into_summary(&signer)),
            author_role: row.author_role,
            stars: row.stars,
            order_title: row.title,
            created_at: row.created_at,
        },
    ))
}
