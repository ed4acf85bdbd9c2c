use std::hash::{DefaultHasher, Hash, Hasher};

use reqwest::Url;
use setfolk::database::{MIGRATOR, connect_pool, run_migrations};
use sqlx::{AssertSqlSafe, PgConnection, PgPool};
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/setfolk";
const TEMPLATE_LOCK_KEY: i64 = 0x5e7f01c;
const TEMPLATE_FIXTURES: &str = include_str!("cities.sql");

/// A migrated database on the PostgreSQL server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub name: String,
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let mut connection = connect_to_maintenance_database().await;
        let template_name = create_template_once(&mut connection).await;
        Self::copy_template(&mut connection, &template_name).await
    }

    /// Applies the migrations up to `version` only, then runs `fixture_sql`.
    pub async fn create_at_version(version: i64, fixture_sql: &str) -> Self {
        let database = Self::copy_template(&mut connect_to_maintenance_database().await, "template1").await;
        let mut connection = connect_to_database(&database.name).await;
        MIGRATOR.run_to(version, &mut connection).await.unwrap();
        execute(&mut connection, format!("{TEMPLATE_FIXTURES}{fixture_sql}")).await;
        database
    }

    async fn copy_template(connection: &mut PgConnection, template_name: &str) -> Self {
        let name = format!("setfolk_test_{}", Uuid::new_v4().simple());
        execute(connection, format!("CREATE DATABASE {name} TEMPLATE {template_name}")).await;
        Self { url: build_database_url(&name), name }
    }

    pub async fn terminate_connections(&self) {
        let name = &self.name;
        let statement =
            format!("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '{name}'");
        execute(&mut connect_to_maintenance_database().await, statement).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // Drop cannot await, and the test's own runtime cannot be blocked on.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
            runtime
                .block_on(async { execute(&mut connect_to_maintenance_database().await, statement).await });
        });
        thread.join().unwrap();
    }
}

/// Copying a template is much faster than migrating. Its name changes with the migrations.
async fn create_template_once(connection: &mut PgConnection) -> String {
    let mut hasher = DefaultHasher::new();
    MIGRATOR.iter().for_each(|migration| migration.checksum.hash(&mut hasher));
    TEMPLATE_FIXTURES.hash(&mut hasher);
    let name = format!("setfolk_template_{:x}", hasher.finish());

    execute(connection, format!("SELECT pg_advisory_lock({TEMPLATE_LOCK_KEY})")).await;
    let existing = sqlx::query("SELECT FROM pg_database WHERE datname = $1").bind(&name);
    if existing.fetch_optional(&mut *connection).await.unwrap().is_none() {
        let draft_name = format!("{name}_draft");
        execute(connection, format!("DROP DATABASE IF EXISTS {draft_name} WITH (FORCE)")).await;
        execute(connection, format!("CREATE DATABASE {draft_name}")).await;
        let pool = connect_pool(&build_database_url(&draft_name), 2).await.unwrap();
        run_migrations(&pool).await.unwrap();
        sqlx::raw_sql(TEMPLATE_FIXTURES).execute(&pool).await.unwrap();
        pool.close().await;
        execute(connection, format!("ALTER DATABASE {draft_name} RENAME TO {name}")).await;
    }
    execute(connection, format!("SELECT pg_advisory_unlock({TEMPLATE_LOCK_KEY})")).await;
    name
}

async fn connect_to_maintenance_database() -> PgConnection {
    connect_to_database("postgres").await
}

/// A pool, unlike a single connection, retries while PostgreSQL is at its connection limit.
async fn connect_to_database(name: &str) -> PgConnection {
    let pool = PgPool::connect(&build_database_url(name)).await;
    pool.expect("PostgreSQL answers at DATABASE_URL").acquire().await.unwrap().detach()
}

async fn execute(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(connection).await.unwrap();
}

fn build_database_url(name: &str) -> String {
    let base_url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&base_url).unwrap();
    url.set_path(name);
    url.into()
}
