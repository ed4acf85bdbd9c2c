// Rebuilds the gazetteer extract in server/data. Usage: npx tsx dev/gazetteer/build-extract.ts
import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { fetchSources } from './sources';
import { buildTables, type Row } from './tables';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../server/data');

/** Formats rows in the text format of PostgreSQL's COPY, in which a backslash starts an escape. */
function formatRows(rows: Row[]): string {
  return rows.map((row) => `${row.join('\t').replaceAll('\\', '\\\\')}\n`).join('');
}

function writeExtract(tables: Record<string, Row[]>): void {
  const hash = createHash('sha256');
  for (const [tableName, rows] of Object.entries(tables)) {
    const text = formatRows(rows);
    hash.update(text);
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${tableName}.tsv.gz`), gzipSync(text, { level: 9 }));
    console.log(`${tableName}: ${rows.length} rows`);
  }
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'version.txt'), hash.digest('hex'));
}

const installDirectory = mkdtempSync(path.join(tmpdir(), 'setfolk-gazetteer-'));
try {
  writeExtract(buildTables(fetchSources(installDirectory)));
} finally {
  rmSync(installDirectory, { recursive: true });
}
