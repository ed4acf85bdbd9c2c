use actix_web::{
    get,
    web::{Data, Json, Path},
};
use uuid::Uuid;

use super::{
    end_due_promotions,
    models::{Promotion, PromotionEndReason, PromotionStatus},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor},
    posts::load_posts,
    state::AppState,
    users::UserRole,
};

/// Lists the caller's promotions, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Promotion>)))]
#[get("/promotions")]
pub async fn list_promotions(
    state: Data<AppState>,
    user: AuthenticatedUser,
    page: PageQuery,
) -> ApiResult<Json<Page<Promotion>>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let sort_keys = sqlx::query_as!(
        TimeCursor,
        "SELECT starts_at AS time, id FROM promotions WHERE user_id = $1 AND (starts_at, id) < ($2, $3)
         ORDER BY starts_at DESC, id DESC LIMIT $4",
        user.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let id_page = page.build_page(sort_keys, |sort_key| *sort_key, |sort_key| sort_key.id);
    let items = load_promotions(&state, user.id, &id_page.items).await?;
    Ok(Json(Page { items, next_cursor: id_page.next_cursor }))
}

/// Returns one of the caller's promotions.
#[utoipa::path(responses((status = 200, body = Promotion)))]
#[get("/promotions/{promotionId}")]
pub async fn get_promotion(
    state: Data<AppState>,
    user: AuthenticatedUser,
    promotion_id: Path<Uuid>,
) -> ApiResult<Json<Promotion>> {
    Ok(Json(load_promotion(&state, user.id, *promotion_id).await?))
}

pub async fn load_promotion(state: &AppState, user_id: Uuid, promotion_id: Uuid) -> ApiResult<Promotion> {
    let promotion = load_promotions(state, user_id, &[promotion_id]).await?.pop();
    promotion.ok_or_else(|| ApiError::not_found("promotion", promotion_id))
}

/// Ends the user's due promotions first, in case the timer is late.
async fn load_promotions(state: &AppState, user_id: Uuid, ids: &[Uuid]) -> ApiResult<Vec<Promotion>> {
    end_due_promotions(state, Some(user_id)).await?;
    let rows = sqlx::query!(
        r#"SELECT id, post_id, status AS "status: PromotionStatus", end_reason AS "end_reason: PromotionEndReason",
                  budget_minor, impression_price_minor, days, roles AS "roles: Vec<UserRole>",
                  (SELECT name FROM cities WHERE cities.id = city_id) AS city,
                  impression_count, daily_impression_counts, viewer_count, starts_at, ends_at
           FROM promotions WHERE user_id = $1 AND id = ANY ($2) ORDER BY starts_at DESC, id DESC"#,
        user_id,
        ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let post_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.post_id).collect();
    let posts = load_posts(state, user_id, &post_ids).await?;
    let promotions = rows.into_iter().map(|row| {
        let spent_minor = row.impression_count * row.impression_price_minor;
        Promotion {
            id: row.id,
            post: posts.iter().find(|post| Some(post.id) == row.post_id).cloned(),
            status: row.status,
            end_reason: row.end_reason,
            budget_minor: row.budget_minor,
            spent_minor,
            refunded_minor: if row.status == PromotionStatus::Active {
                0
            } else {
                row.budget_minor - spent_minor
            },
            impression_price_minor: row.impression_price_minor,
            days: row.days,
            roles: row.roles,
            city: row.city,
            impression_count: row.impression_count,
            daily_impression_counts: row.daily_impression_counts,
            viewer_count: row.viewer_count,
            starts_at: row.starts_at,
            ends_at: row.ends_at,
        }
    });
    Ok(promotions.collect())
}
