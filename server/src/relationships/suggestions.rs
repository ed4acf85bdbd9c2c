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
    // They are ranked first, so that only as many are checked as it takes to fill the page.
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
           FROM (
               SELECT id, sum(score) + ln(1 + coalesce((SELECT follower_count FROM follower_counts WHERE user_id = id), 0))
                   AS rank
               FROM candidates WHERE id <> $1 GROUP BY id ORDER BY rank DESC, id
           ) ranking
           CROSS JOIN LATERAL (
               SELECT person FROM visible_people($1) person WHERE person.id = ranking.id AND NOT is_following LIMIT 1
           ) visible
           ORDER BY rank DESC, ranking.id LIMIT $2"#,
        user.id,
        SUGGESTION_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    let items = records.into_iter().map(|record| record.into_person(&signer)).collect();
    Ok(Json(Page { items, next_cursor: None }))
}
