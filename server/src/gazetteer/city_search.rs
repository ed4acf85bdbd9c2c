//! City autocomplete.

use sqlx::PgPool;

use super::City;

const MAX_AREA_WORD_COUNT: usize = 3;
const MIN_LENGTH_FOR_ONE_EDIT: usize = 4;
const MIN_LENGTH_FOR_TWO_EDITS: usize = 6;

/// One way to read a query: "paris tx" is the name "paris tx", or the name "paris" in the area "tx".
struct Interpretation {
    name: String,
    area: String,
}

/// Finds cities by the start of a name, and tolerates a typo if there is none.
pub async fn search_cities(pool: &PgPool, query: &str, limit: i64) -> sqlx::Result<Vec<City>> {
    let cities = search_cities_by_prefix(pool, query, limit).await?;
    if cities.is_empty() { search_cities_with_typo(pool, query, limit).await } else { Ok(cities) }
}

/// Ranks by population. A complete name counts ten times as much as a prefix, and the city's own name twenty
/// times as much as an alternate name, so that "n" does not offer Mumbai for "Numbai".
pub async fn search_cities_by_prefix(pool: &PgPool, query: &str, limit: i64) -> sqlx::Result<Vec<City>> {
    let (names, areas): (Vec<_>, Vec<_>) =
        list_interpretations(query).into_iter().map(|Interpretation { name, area }| (name, area)).unzip();
    sqlx::query_as!(
        City,
        r#"WITH interpretations AS MATERIALIZED (
               SELECT normalize_place_name(name) COLLATE "C" AS prefix, normalize_place_name(area) AS area
               FROM unnest($1::text[], $2::text[]) AS interpretation (name, area)
           ), ranked AS (
               SELECT id, max((population + 1) * weight * CASE WHEN search_name = prefix THEN 10 ELSE 1 END) AS score
               FROM interpretations, LATERAL (
                   SELECT id, population, country_code, region, search_name, 20::bigint AS weight
                   FROM cities
                   WHERE search_name BETWEEN prefix AND prefix || chr(1114111)
                   UNION ALL
                   SELECT id, population, country_code, region, alternate.search_name, 1
                   FROM city_alternate_names AS alternate JOIN cities ON id = city_id
                   WHERE octet_length(prefix) > 1 AND alternate.search_name BETWEEN prefix AND prefix || chr(1114111)
               ) AS matches
               WHERE prefix <> '' AND (area = '' OR is_region_in_area(country_code, region, area))
               GROUP BY id
               ORDER BY score DESC, id
               LIMIT $3
           )
           SELECT cities.id, name, region, country_code, latitude, longitude, time_zone
           FROM ranked JOIN cities USING (id)
           ORDER BY score DESC, id"#,
        &names,
        &areas,
        limit,
    )
    .fetch_all(pool)
    .await
}

/// Compares the query with each name that has its first letter. Swapping two letters counts as two edits.
pub async fn search_cities_with_typo(pool: &PgPool, query: &str, limit: i64) -> sqlx::Result<Vec<City>> {
    let (name, area) = query.split_once(',').unwrap_or((query, ""));
    let is_name = name.chars().all(|character| character.is_alphabetic() || " -.'’".contains(character));
    let max_edit_count = match name.chars().filter(|character| character.is_alphabetic()).count() {
        MIN_LENGTH_FOR_TWO_EDITS.. if is_name => 2,
        MIN_LENGTH_FOR_ONE_EDIT.. if is_name => 1,
        _ => return Ok(Vec::new()),
    };
    sqlx::query_as!(
        City,
        r#"WITH query AS MATERIALIZED (
               SELECT left(normalize_place_name($1), 100) COLLATE "C" AS typed, normalize_place_name($2) AS area
           )
           SELECT id, name, region, country_code, latitude, longitude, time_zone
           FROM query, cities, least(
               levenshtein_less_equal(typed, search_name, $3),
               levenshtein_less_equal(typed, left(search_name, length(typed)), $3)
           ) AS edit_count
           WHERE search_name BETWEEN left(typed, 1) AND left(typed, 1) || chr(1114111)
               AND edit_count <= $3
               AND (area = '' OR is_region_in_area(country_code, region, area))
           ORDER BY population / 20 ^ edit_count DESC, id
           LIMIT $4"#,
        name,
        area,
        max_edit_count,
        limit,
    )
    .fetch_all(pool)
    .await
}

fn list_interpretations(query: &str) -> Vec<Interpretation> {
    if let Some((name, area)) = query.split_once(',') {
        return vec![Interpretation { name: name.to_owned(), area: area.to_owned() }];
    }
    let words: Vec<&str> = query.split_whitespace().collect();
    (1..=words.len())
        .rev()
        .take(MAX_AREA_WORD_COUNT + 1)
        .map(|index| Interpretation { name: words[..index].join(" "), area: words[index..].join(" ") })
        .collect()
}
