import postgres from 'postgres';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/setfolk';
export const DATABASE_NAME = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));

const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Returns the URL of another database on the server at DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

export async function runQuery<Result>(
  query: (sql: postgres.Sql) => Promise<Result>,
  databaseName = MAINTENANCE_DATABASE_NAME,
): Promise<Result> {
  const sql = postgres(getDatabaseUrl(databaseName), { max: 1, connect_timeout: 10, onnotice: false });
  try {
    return await query(sql);
  } finally {
    await sql.end();
  }
}

export async function getPostgresMajorVersion(): Promise<number> {
  const [row] = await runQuery(
    (sql) => sql`SELECT current_setting('server_version_num')::int / 10000 AS version`,
  );
  return row?.version;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery((sql) => sql`DROP DATABASE IF EXISTS ${sql(databaseName)} WITH (FORCE)`);
}

/** Replaces the database with a copy of `templateName`, or with an empty one. */
export async function recreateDatabase(
  databaseName: string,
  templateName = 'template0',
  strategy: 'wal_log' | 'file_copy' = 'wal_log',
): Promise<void> {
  await dropDatabase(databaseName);
  await runQuery(
    (sql) =>
      sql`CREATE DATABASE ${sql(databaseName)} TEMPLATE ${sql(templateName)} STRATEGY ${sql(strategy)}`,
  );
}

/** Returns the database's comment: '' when it has none, and undefined when the database does not exist. */
export async function getDatabaseComment(databaseName: string): Promise<string | undefined> {
  const [row] = await runQuery(
    (sql) => sql`
      SELECT coalesce(shobj_description(oid, 'pg_database'), '') AS comment
      FROM pg_database WHERE datname = ${databaseName}`,
  );
  return row?.comment;
}

export async function setDatabaseComment(databaseName: string, comment: string): Promise<void> {
  await runQuery(async (sql) => {
    // COMMENT takes no bind parameters, so PostgreSQL quotes the values.
    const [row] = await sql`
      SELECT format('COMMENT ON DATABASE %I IS %L', ${databaseName}::text, ${comment}::text) AS statement`;
    await sql.unsafe(row?.statement);
  });
}

export async function hasTables(databaseName: string): Promise<boolean> {
  const rows = await runQuery((sql) => sql`SELECT 1 FROM pg_stat_user_tables LIMIT 1`, databaseName);
  return rows.length > 0;
}
