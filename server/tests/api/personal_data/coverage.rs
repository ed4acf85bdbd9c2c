//! Fails when the schema gains a table that the footprint does not use, which no test would export or erase.

use super::{
    fixtures::TRANSIENT_TABLES,
    footprint::{Footprint, MARKER, spawn_footprint},
};
use crate::support::TestServer;

async fn list_empty_tables(server: &TestServer) -> Vec<String> {
    let statement = sqlx::query_scalar(
        "SELECT tablename::text FROM pg_tables
         WHERE schemaname = 'public' AND tablename <> ALL ($1)
           AND NOT xpath_exists('//row', query_to_xml(format('SELECT 1 FROM %I LIMIT 1', tablename), false, false, ''))
         ORDER BY 1",
    );
    statement.bind(TRANSIENT_TABLES).fetch_all(&server.pool).await.unwrap()
}

/// Returns the tables that refer to users and do not contain `user_id`.
async fn list_tables_without_user(server: &TestServer, user_id: &str) -> Vec<String> {
    let tables_with_user = server.find_tables_containing(user_id).await;
    let statement = sqlx::query_scalar(
        "SELECT DISTINCT conrelid::regclass::text FROM pg_constraint
         WHERE confrelid IN ('users'::regclass, 'accounts'::regclass) ORDER BY 1",
    );
    let mut tables: Vec<String> = statement.fetch_all(&server.pool).await.unwrap();
    tables.retain(|table| !tables_with_user.contains(table));
    tables
}

#[actix_web::test]
async fn footprint_reaches_every_table_and_every_column_type() {
    let Footprint { market, user, .. } = spawn_footprint().await;
    let server = &market.server;

    // A suspended user could not order, so suspensions has a test of its own.
    assert_eq!(list_tables_without_user(server, &user.id.to_string()).await, ["suspensions"]);
    // The others are the gazetteer.
    assert_eq!(
        list_empty_tables(server).await,
        ["addresses", "city_alternate_names", "gazetteer_version", "regions", "suspensions"]
    );
    let columns = server.find_columns_containing(MARKER).await;
    for expected in [
        "public.accounts.email",
        "public.users.skills",
        "public.bank_transfers.bank_details",
        "apalis.jobs.job",
    ] {
        assert!(columns.contains(&expected.to_owned()), "{expected} is not in {columns:?}");
    }
}
