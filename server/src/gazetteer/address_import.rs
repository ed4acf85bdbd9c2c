//! The import-addresses subcommand.

use std::fs::File;
use std::io::{BufRead, BufReader, Write};
use std::path::Path;

use anyhow::{Context, ensure};
use sqlx::PgPool;

use super::address_csv::{AddressRow, Header, read_lines};
use super::prepare_gazetteer;
use crate::{config::DatabaseConfig, database::connect_pool};

const BATCH_ROW_COUNT: usize = 5_000;

/// Countries that write "20 West Street". The others write "Weststraße 20".
const NUMBER_FIRST_COUNTRY_CODES: [&str; 16] =
    ["AE", "AU", "CA", "FR", "GB", "IE", "IN", "JM", "LU", "MY", "NG", "NZ", "PH", "SG", "US", "ZA"];

#[derive(Debug, Default, PartialEq)]
pub struct ImportSummary {
    pub added_count: u64,
    pub duplicate_count: u64,
    pub invalid_count: u64,
}

/// Imports the valid rows of `csv_path`, and then fails if any row was invalid.
pub async fn import_address_file(database: &DatabaseConfig, csv_path: &Path) -> anyhow::Result<()> {
    let file = File::open(csv_path).with_context(|| format!("cannot open {}", csv_path.display()))?;
    prepare_gazetteer(database).await?;
    let pool = connect_pool(&database.database_url, database.database_pool_size).await?;
    let summary = import_addresses(&pool, BufReader::new(file), &mut std::io::stdout())
        .await
        .with_context(|| format!("cannot import {}", csv_path.display()))?;
    ensure!(
        summary.invalid_count == 0,
        "skipped {} invalid rows of {}; correct them and import the file again",
        summary.invalid_count,
        csv_path.display()
    );
    Ok(())
}

/// Commits batch by batch and skips stored addresses, so an interrupted import can run again. Writes progress and
/// each invalid line to `output`.
pub async fn import_addresses(
    pool: &PgPool,
    csv: impl BufRead,
    output: &mut impl Write,
) -> anyhow::Result<ImportSummary> {
    let mut lines = read_lines(csv);
    let header = Header::read(&mut lines)?;
    let mut lines = lines.peekable();
    let mut summary = ImportSummary::default();
    while lines.peek().is_some() {
        let mut rows = Vec::new();
        for (line_number, line) in lines.by_ref().take(BATCH_ROW_COUNT) {
            match header.parse_row(&line?) {
                Ok(row) => rows.extend(row),
                Err(error) => {
                    summary.invalid_count += 1;
                    writeln!(output, "line {line_number}: {error}")?;
                }
            }
        }
        let added_count = insert_addresses(pool, &rows).await?;
        summary.added_count += added_count;
        summary.duplicate_count += rows.len() as u64 - added_count;
        let ImportSummary { added_count, duplicate_count, invalid_count } = summary;
        writeln!(output, "{added_count} added, {duplicate_count} already stored, {invalid_count} invalid")?;
    }
    ensure!(summary != ImportSummary::default(), "no rows follow the header");
    sqlx::raw_sql("ANALYZE addresses").execute(pool).await?;
    Ok(summary)
}

async fn insert_addresses(pool: &PgPool, rows: &[AddressRow]) -> anyhow::Result<u64> {
    let (latitudes, longitudes): (Vec<f64>, Vec<f64>) =
        rows.iter().map(|row| (row.point.latitude, row.point.longitude)).unzip();
    let nearest_cities = sqlx::query!(
        "SELECT name, country_code
         FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS points (latitude, longitude, row_index)
         CROSS JOIN LATERAL find_nearest_city_id(points.latitude, points.longitude) AS city_id
         JOIN cities ON id = city_id
         ORDER BY row_index",
        &latitudes,
        &longitudes,
    )
    .fetch_all(pool)
    .await?;
    ensure!(nearest_cities.len() == rows.len(), "the cities table is empty");

    let (labels, city_names): (Vec<String>, Vec<String>) = rows
        .iter()
        .zip(nearest_cities)
        .map(|(row, nearest_city)| {
            let city_name = if row.city.is_empty() { nearest_city.name } else { row.city.clone() };
            (format_label(row, &city_name, &nearest_city.country_code), city_name)
        })
        .unzip();
    let result = sqlx::query!(
        "INSERT INTO addresses (kind, is_bundled, label, city_name, latitude, longitude)
         SELECT 'street_address', false, * FROM unnest($1::text[], $2::text[], $3::float8[], $4::float8[])
         ON CONFLICT DO NOTHING",
        &labels,
        &city_names,
        &latitudes,
        &longitudes,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected())
}

fn format_label(row: &AddressRow, city_name: &str, country_code: &str) -> String {
    let AddressRow { number, street, unit, region, postcode, .. } = row;
    let parts = if NUMBER_FIRST_COUNTRY_CODES.contains(&country_code) {
        [format!("{number} {street}"), unit.clone(), city_name.to_owned(), format!("{region} {postcode}")]
    } else {
        [format!("{street} {number}"), unit.clone(), format!("{postcode} {city_name}"), region.clone()]
    };
    parts.iter().map(|part| part.trim()).filter(|part| !part.is_empty()).collect::<Vec<_>>().join(", ")
}
