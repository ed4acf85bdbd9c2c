use actix_web::{
    get,
    web::{Data, Json},
};

use crate::{
    accounts::AuthenticatedUser,
    error::ApiResult,
    http::Page,
    state::AppState,
    users::{Person, PersonRecord},
};

const SUGGESTION_COUNT: i64 = 20;

/// Lists, as one page, people whom the caller does not follow yet: those whom their followed users follow,
/// those in their city, and the most followed.
#[utoipa::path(responses((status = 200, body = Page<Person>)))]
#[get("/me/follow-suggestions")]
pub async fn list_follow_suggestions(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Page<Person>>> {
    // Each source of candidates is bounded, so the cost does not grow with the number of users.
    let records = sqlx::query_scalar!(
        r#"WITH candidates (id, score) AS (
               SELECT second_degree.followee_id, 1
               FROM (SELECT followee_id FROM follows WHERE follower_id = $1 ORDER BY created_at DESC LIMIT 30) followed,
               LATERAL (
                   SELECT followee_id FROM follows WHERE follower_id = followed.followee_id
                   ORDER BY created_at DESC LIMIT 20
               ) second_degree
               UNION ALL (SELECT id, 1 FROM users WHERE city_id = (SELECT city_id FROM users WHERE id = $1)
                          ORDER BY verified DESC, id DESC LIMIT 50)
               UNION ALL (SELECT user_id, 0 FROM follower_counts ORDER BY follower_count DESC LIMIT 100)
               UNION ALL (SELECT id, 0 FROM users ORDER BY verified DESC, id DESC LIMIT 50)
           )
           SELECT person AS "person!: PersonRecord"
           FROM (SELECT id, sum(score) AS score FROM candidates GROUP BY id) scores
           JOIN visible_people($1) person ON person.id = scores.id
           LEFT JOIN follower_counts ON user_id = scores.id
           WHERE scores.id <> $1 AND NOT person.is_following
           ORDER BY score + ln(1 + coalesce(follower_count, 0)) DESC, scores.id
           LIMIT $2"#,
        user.id,
        SUGGESTION_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    let items = records.into_iter().map(|record| record.into_person(&signer)).collect();
    Ok(Json(Page { items, next_cursor: None }))
}
