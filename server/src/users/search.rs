use actix_web::{
    get,
    web::{Data, Json},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use super::{AccountType, Person, PersonRecord, UserRole};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, ValidQuery},
    state::AppState,
    text_search::{fetch_tiers, list_name_tiers, prepare_search_query},
};

#[derive(Default, Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct PeopleFilters {
    /// Matches the name, handle, city, disciplines and skills.
    #[garde(length(chars, max = 100))]
    pub query: Option<String>,
    #[param(inline)]
    pub role: Option<UserRole>,
    #[param(inline)]
    pub account_type: Option<AccountType>,
    #[garde(length(chars, max = 40))]
    pub discipline: Option<String>,
    /// A profile must have every one, ignoring case and accents.
    #[serde(default)]
    #[garde(length(max = 20), inner(length(chars, max = 40)))]
    pub skills: Vec<String>,
    #[garde(length(chars, max = 40))]
    pub language: Option<String>,
    /// With `ageMax`, matches playing ages by overlap. A profile without a range does not match.
    pub age_min: Option<i32>,
    pub age_max: Option<i32>,
    pub city_id: Option<i32>,
    pub verified: Option<bool>,
}

#[derive(Serialize, Deserialize)]
struct SearchCursor {
    rank: f32,
    verified: bool,
    id: Uuid,
}

/// Ranks above every tier of `list_name_tiers`.
const EXACT_HANDLE_TIER: i32 = 5;
const FIRST_PAGE: SearchCursor = SearchCursor { rank: f32::MAX, verified: true, id: Uuid::max() };

/// Lists people by relevance, then verified first, then newest first.
#[utoipa::path(params(PeopleFilters, PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/users")]
pub async fn search_people(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(filters): ValidQuery<PeopleFilters>,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    Ok(Json(find_people(&state, user.id, &filters, &page).await?))
}

pub async fn find_people(
    state: &AppState,
    viewer_id: Uuid,
    filters: &PeopleFilters,
    page: &PageQuery,
) -> ApiResult<Page<Person>> {
    if let (Some(age_min), Some(age_max)) = (filters.age_min, filters.age_max)
        && age_min > age_max
    {
        return Err(ApiError::invalid_field("ageMax", format!("{age_max} is less than ageMin ({age_min})")));
    }
    let cursor = page.decode_cursor()?.unwrap_or(FIRST_PAGE);
    let query = prepare_search_query(filters.query.as_deref());
    let mut tiers = list_name_tiers(query.is_some());
    if query.is_some() {
        tiers.insert(0, Some(EXACT_HANDLE_TIER));
    }
    let rows = fetch_tiers(&state.pool, tiers, page.row_limit(), async |connection, tier, row_limit| {
        sqlx::query!(
            r#"SELECT person AS "person!: PersonRecord", rank AS "rank!"
               FROM (
                   SELECT id, verified, rank_search_tier(search_name, $2, $16) AS rank
                   FROM users
                   WHERE CASE WHEN $2 IS NULL THEN true
                              WHEN $16 = $17 THEN handle = lower($2)
                              ELSE handle <> lower($2) AND matches_search_tier(search_name, keywords, $2, $16) END
                     AND ($16 IS DISTINCT FROM 0 OR search_name ~ ALL (build_word_patterns($2)))
                     AND ($3::user_role IS NULL OR role = $3)
                     AND ($4::account_type IS NULL OR account_type = $4)
                     AND (cardinality($5::text[]) = 0 OR search_disciplines @> normalize_labels($5))
                     AND (cardinality($6::text[]) = 0 OR search_skills @> normalize_labels($6))
                     AND (cardinality($7::text[]) = 0 OR search_languages @> normalize_labels($7))
                     AND ($8::integer IS NULL OR age_max >= $8)
                     AND ($9::integer IS NULL OR age_min <= $9)
                     AND ($10::integer IS NULL OR city_id = $10)
                     AND ($11::boolean IS NULL OR verified = $11)
               ) matches
               JOIN visible_people($1) person ON person.id = matches.id
               WHERE rank < $12 OR rank = $12 AND (verified, matches.id) < ($13, $14)
               ORDER BY rank DESC, verified DESC, matches.id DESC
               LIMIT $15"#,
            viewer_id,
            query,
            filters.role as Option<UserRole>,
            filters.account_type as Option<AccountType>,
            filters.discipline.as_slice(),
            &filters.skills,
            filters.language.as_slice(),
            filters.age_min,
            filters.age_max,
            filters.city_id,
            filters.verified,
            cursor.rank,
            cursor.verified,
            cursor.id,
            row_limit,
            tier,
            EXACT_HANDLE_TIER,
        )
        .fetch_all(connection)
        .await
    })
    .await?;
    let signer = state.create_media_signer();
    Ok(page.build_page(
        rows,
        |row| SearchCursor { rank: row.rank, verified: row.person.summary.verified, id: row.person.id },
        |row| row.person.into_person(&signer),
    ))
}
