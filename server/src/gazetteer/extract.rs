//! Imports the extract in server/data, which dev/gazetteer builds.

use std::io::Read;

use flate2::read::GzDecoder;
use sqlx::{PgConnection, PgPool};

use crate::{
    config::DatabaseConfig,
    database::{connect_pool, run_migrations},
};

const COPY_CHUNK_BYTES: usize = 64 * 1024;

/// Gzip files in the text format of COPY, with the columns of [`CREATE_STAGING_TABLES`].
pub struct Extract<'data> {
    pub version: &'data str,
    pub cities: &'data [u8],
    pub regions: &'data [u8],
    pub addresses: &'data [u8],
}

pub const BUNDLED_EXTRACT: Extract<'static> = Extract {
    version: include_str!("../../data/version.txt"),
    cities: include_bytes!("../../data/cities.tsv.gz"),
    regions: include_bytes!("../../data/regions.tsv.gz"),
    addresses: include_bytes!("../../data/addresses.tsv.gz"),
};

const CREATE_STAGING_TABLES: &str = "
    CREATE TEMPORARY TABLE staged_cities (
        id integer, name text, region text, country_code text, latitude float8, longitude float8,
        time_zone text, population integer, alternate_names text
    ) ON COMMIT DROP;
    CREATE TEMPORARY TABLE staged_regions (country_code text, name text, search_text text) ON COMMIT DROP;
    CREATE TEMPORARY TABLE staged_addresses (
        kind place_kind, label text, city_name text, latitude float8, longitude float8
    ) ON COMMIT DROP";

/// Migrates the database and imports the bundled extract. An entry point calls it before `start_server`.
pub async fn prepare_gazetteer(database: &DatabaseConfig) -> anyhow::Result<()> {
    let pool = connect_pool(&database.database_url, database.database_pool_size).await?;
    run_migrations(&pool).await?;
    import_extract(&pool, &BUNDLED_EXTRACT).await?;
    pool.close().await;
    Ok(())
}

/// Imports `extract` in one transaction unless its version is already stored. Returns whether it did.
pub async fn import_extract(pool: &PgPool, extract: &Extract<'_>) -> anyhow::Result<bool> {
    let mut transaction = pool.begin().await?;
    // A replica that starts at the same time waits here, and then reads the new version.
    sqlx::raw_sql("SET LOCAL statement_timeout = 0; LOCK TABLE gazetteer_version")
        .execute(&mut *transaction)
        .await?;
    let stored_version = sqlx::query_scalar!("SELECT version FROM gazetteer_version")
        .fetch_optional(&mut *transaction)
        .await?;
    if stored_version.as_deref() == Some(extract.version) {
        transaction.rollback().await?;
        return Ok(false);
    }

    tracing::info!(version = extract.version, "importing the gazetteer");
    sqlx::raw_sql(CREATE_STAGING_TABLES).execute(&mut *transaction).await?;
    copy_gzip_rows(&mut transaction, "COPY staged_cities FROM STDIN", extract.cities).await?;
    copy_gzip_rows(&mut transaction, "COPY staged_regions FROM STDIN", extract.regions).await?;
    copy_gzip_rows(&mut transaction, "COPY staged_addresses FROM STDIN", extract.addresses).await?;
    sqlx::raw_sql(include_str!("merge_extract.sql")).execute(&mut *transaction).await?;
    sqlx::query!("INSERT INTO gazetteer_version VALUES ($1)", extract.version)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(true)
}

async fn copy_gzip_rows(
    connection: &mut PgConnection,
    statement: &str,
    gzip_bytes: &[u8],
) -> anyhow::Result<()> {
    let mut copy = connection.copy_in_raw(statement).await?;
    let mut decoder = GzDecoder::new(gzip_bytes);
    let mut buffer = vec![0; COPY_CHUNK_BYTES];
    loop {
        let byte_count = decoder.read(&mut buffer)?;
        if byte_count == 0 {
            copy.finish().await?;
            return Ok(());
        }
        copy.send(&buffer[..byte_count]).await?;
    }
}
