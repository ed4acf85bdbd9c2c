//! Address autocomplete over cities, postal localities and street addresses.

use sqlx::PgPool;

use super::city_search::{search_cities_by_prefix, search_cities_with_typo};
use super::{City, Place, PlaceKind, Point};

/// A shorter query matches too many addresses to rank.
const MIN_ADDRESS_QUERY_LENGTH: usize = 3;
const MAX_CITIES_BEFORE_ADDRESSES: usize = 3;

/// People and data sources each use either form.
const ABBREVIATIONS: [(&str, &str); 24] = [
    ("avenue", "ave"),
    ("boulevard", "blvd"),
    ("circle", "cir"),
    ("court", "ct"),
    ("drive", "dr"),
    ("east", "e"),
    ("fort", "ft"),
    ("highway", "hwy"),
    ("lane", "ln"),
    ("mount", "mt"),
    ("north", "n"),
    ("northeast", "ne"),
    ("northwest", "nw"),
    ("parkway", "pkwy"),
    ("place", "pl"),
    ("road", "rd"),
    ("saint", "st"),
    ("south", "s"),
    ("southeast", "se"),
    ("southwest", "sw"),
    ("square", "sq"),
    ("strasse", "str"),
    ("street", "st"),
    ("west", "w"),
];

/// Lists matching cities, then addresses: those closest to `near` first, if it is given.
pub async fn search_places(
    pool: &PgPool,
    query: &str,
    near: Option<Point>,
    limit: i64,
) -> sqlx::Result<Vec<Place>> {
    let (mut cities, addresses) = tokio::try_join!(
        search_cities_by_prefix(pool, query, limit),
        search_addresses(pool, query, near, limit)
    )?;
    if !addresses.is_empty() {
        cities.truncate(MAX_CITIES_BEFORE_ADDRESSES);
    } else if cities.is_empty() {
        cities = search_cities_with_typo(pool, query, limit).await?;
    }
    Ok(cities.into_iter().map(Place::from).chain(addresses).take(limit as usize).collect())
}

async fn search_addresses(
    pool: &PgPool,
    query: &str,
    near: Option<Point>,
    limit: i64,
) -> sqlx::Result<Vec<Place>> {
    let search_text =
        sqlx::query_scalar!(r#"SELECT normalize_place_name($1) AS "text!""#, query).fetch_one(pool).await?;
    if search_text.chars().count() < MIN_ADDRESS_QUERY_LENGTH {
        return Ok(Vec::new());
    }
    // The city that the source names is preferred to the nearest one, if it is within 50 km.
    let rows = sqlx::query!(
        r#"SELECT kind AS "kind: PlaceKind", label, matches.latitude, matches.longitude,
                  id, name, region, country_code, time_zone,
                  cities.latitude AS city_latitude, cities.longitude AS city_longitude
           FROM (
               SELECT kind, label, city_name, latitude, longitude,
                      search_vector @@ $2::text::tsquery AS is_complete,
                      calculate_distance_km(latitude, longitude, $3, $4) AS distance_km
               FROM addresses
               WHERE search_vector @@ $1::text::tsquery
               ORDER BY is_complete DESC, distance_km, length(label), label
               LIMIT $5
           ) AS matches
           CROSS JOIN LATERAL coalesce(
               (SELECT id FROM cities
                WHERE search_name = normalize_place_name(matches.city_name)
                    AND calculate_distance_km(latitude, longitude, matches.latitude, matches.longitude) < 50
                ORDER BY population DESC LIMIT 1),
               find_nearest_city_id(matches.latitude, matches.longitude)
           ) AS city_id
           JOIN cities ON id = city_id
           ORDER BY is_complete DESC, distance_km, length(label), label"#,
        format_tsquery(&search_text, true),
        format_tsquery(&search_text, false),
        near.map(|point| point.latitude),
        near.map(|point| point.longitude),
        limit,
    )
    .fetch_all(pool)
    .await?;
    let places = rows.into_iter().map(|row| Place {
        kind: row.kind,
        label: row.label,
        latitude: row.latitude,
        longitude: row.longitude,
        city: City {
            id: row.id,
            name: row.name,
            region: row.region,
            country_code: row.country_code,
            latitude: row.city_latitude,
            longitude: row.city_longitude,
            time_zone: row.time_zone,
        },
    });
    Ok(places.collect())
}

/// Requires every word. With `allows_prefixes` a word may be unfinished, except a number that another word follows.
fn format_tsquery(search_text: &str, allows_prefixes: bool) -> String {
    let words: Vec<&str> = search_text.split(' ').collect();
    let conditions = words.iter().enumerate().map(|(index, word)| {
        let is_finished_number =
            index + 1 < words.len() && word.starts_with(|first: char| first.is_ascii_digit());
        let prefix_mark = if allows_prefixes && !is_finished_number { ":*" } else { "" };
        let mut lexemes = vec![format!("{}{prefix_mark}", quote_lexeme(word))];
        lexemes.extend(list_synonyms(word).iter().map(|synonym| quote_lexeme(synonym)));
        format!("({})", lexemes.join("|"))
    });
    conditions.collect::<Vec<_>>().join("&")
}

/// Returns the other form of an abbreviation, and "26" for "26th".
fn list_synonyms(word: &str) -> Vec<&str> {
    let ordinal_number = ["st", "nd", "rd", "th"]
        .iter()
        .filter_map(|suffix| word.strip_suffix(suffix))
        .filter(|number| number.parse::<u32>().is_ok());
    let other_forms = ABBREVIATIONS
        .iter()
        .filter(|(full_form, short_form)| word == *full_form || word == *short_form)
        .map(|(full_form, short_form)| if word == *full_form { *short_form } else { *full_form });
    ordinal_number.chain(other_forms).collect()
}

fn quote_lexeme(word: &str) -> String {
    format!("'{}'", word.replace('\\', "\\\\").replace('\'', "''"))
}
