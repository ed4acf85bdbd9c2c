use std::hash::{DefaultHasher, Hash, Hasher};

use reqwest::Url;
use setfolk::database::{MIGRATOR, connect_pool, run_migrations};
use sqlx::{AssertSqlSafe, PgConnection, PgPool};
use uuid::Uuid;

use super::PostgresCluster;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/setfolk";
const TEMPLATE_LOCK_KEY: i64 = 0x5e7f01c;
const TEMPLATE_FIXTURES: &str = include_str!("cities.sql");

/// A database on the PostgreSQL server at `DATABASE_URL`, dropped with this value, or in a test's own cluster.
pub struct TestDatabase {
    pub url: String,
    /// `None` in a test's own cluster, which takes the database with it.
    name_to_drop: Option<String>,
}

impl TestDatabase {
    /// Has every migration, and the cities that tests use.
    pub async fn create() -> Self {
        let mut connection = connect_to_maintenance_database().await;
        let template_name = create_template_once(&mut connection).await;
        Self::copy_template(&mut connection, &template_name).await
    }

    /// Like `create`, in `cluster`.
    pub async fn create_in(cluster: &PostgresCluster) -> Self {
        prepare_database(&cluster.url).await;
        Self { url: cluster.url.clone(), name_to_drop: None }
    }

    pub async fn create_empty() -> Self {
        Self::copy_template(&mut connect_to_maintenance_database().await, "template1").await
    }

    /// Applies the migrations up to `version` only, then runs `fixture_sql`.
    pub async fn create_at_version(version: i64, fixture_sql: &str) -> Self {
        let database = Self::create_empty().await;
        let mut connection = database.connect().await;
        MIGRATOR.run_to(version, &mut connection).await.unwrap();
        execute(&mut connection, format!("{TEMPLATE_FIXTURES}{fixture_sql}")).await;
        database
    }

    pub async fn connect(&self) -> PgConnection {
        connect_to_database(&self.url).await
    }

    /// Ends every connection to the database, as a restart of PostgreSQL would.
    pub async fn terminate_connections(&self) {
        let statement = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                         WHERE datname = current_database() AND pid <> pg_backend_pid()";
        execute(&mut self.connect().await, statement.to_owned()).await;
    }

    async fn copy_template(connection: &mut PgConnection, template_name: &str) -> Self {
        let name = format!("setfolk_test_{}", Uuid::new_v4().simple());
        execute(connection, format!("CREATE DATABASE {name} TEMPLATE {template_name}")).await;
        Self { url: build_database_url(&name), name_to_drop: Some(name) }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let Some(name) = &self.name_to_drop else { return };
        let statement = format!("DROP DATABASE {name} WITH (FORCE)");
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
        prepare_database(&build_database_url(&draft_name)).await;
        execute(connection, format!("ALTER DATABASE {draft_name} RENAME TO {name}")).await;
    }
    execute(connection, format!("SELECT pg_advisory_unlock({TEMPLATE_LOCK_KEY})")).await;
    name
}

async fn prepare_database(url: &str) {
    let pool = connect_pool(url, 2).await.unwrap();
    run_migrations(&pool).await.unwrap();
    sqlx::raw_sql(TEMPLATE_FIXTURES).execute(&pool).await.unwrap();
    pool.close().await;
}

async fn connect_to_maintenance_database() -> PgConnection {
    connect_to_database(&build_database_url("postgres")).await
}

/// A pool, unlike a single connection, retries while PostgreSQL is at its connection limit.
async fn connect_to_database(url: &str) -> PgConnection {
    let pool = PgPool::connect(url).await;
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
