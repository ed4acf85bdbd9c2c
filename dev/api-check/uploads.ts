import { mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runQuery } from '../scripts/support/database';
import type { ServerStorage } from '../scripts/support/server';

const COPY_COUNT_PER_ACCOUNT = 600;

/** As `MediaStorage::get_directory` in the server. */
function getKeyDirectory({ mediaDirectory }: ServerStorage, key: string): string {
  return path.join(mediaDirectory, key.slice(-2), key);
}

/**
 * Gives every account copies of an unattached upload, and returns their keys by email. An upload can be attached
 * only once, and converting a new one for each request would take most of the run.
 */
export async function copyUpload(storage: ServerStorage, key: string): Promise<Record<string, string[]>> {
  const rows = await runQuery(
    (sql) => sql<{ email: string; keys: string[] }[]>`
      WITH copies AS (
        INSERT INTO media
        SELECT copy.* FROM media, accounts, generate_series(1, ${COPY_COUNT_PER_ACCOUNT}::int) number,
          jsonb_populate_record(
            media, jsonb_build_object('key', md5(email || number)::uuid, 'owner_id', accounts.id)
          ) copy
        WHERE media.key = ${key}
        RETURNING key, owner_id
      )
      SELECT email, json_agg(key) AS keys FROM copies JOIN accounts ON id = owner_id GROUP BY email`,
    storage.databaseName,
  );
  for (const copyKey of rows.flatMap((row) => row.keys)) {
    const directory = getKeyDirectory(storage, copyKey);
    mkdirSync(path.dirname(directory), { recursive: true });
    symlinkSync(getKeyDirectory(storage, key), directory);
  }
  return Object.fromEntries(rows.map(({ email, keys }) => [email, keys]));
}
