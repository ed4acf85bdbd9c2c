import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { searchAddresses } from '@/lib/api/generated/sdk.gen';

import { DATABASE_NAME, getDatabaseUrl } from '../support/database';
import { SERVER_DIRECTORY } from '../support/paths';
import { readCommandOutput } from '../support/processes';
import { createAccount, createUniqueCredentials } from '../support/registration';
import type { SampleSuite } from '../support/samples';

const BINARY_PATH = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target', 'debug/setfolk');

/** Imports into the database of the server that check-samples started. */
async function importAddresses(csvPath: string): Promise<string> {
  const env = { DATABASE_URL: getDatabaseUrl(`${DATABASE_NAME}_samples`), RUST_LOG: 'error' };
  return (await readCommandOutput(BINARY_PATH, ['import-addresses', csvPath], { env })).toString().trim();
}

/** The samples have no quoted fields, and start with the columns LON, LAT, NUMBER, STREET, UNIT and CITY. */
async function checkAddressFile(csvPath: string, apiUrl: string): Promise<void> {
  const rows = readFileSync(csvPath, 'utf8').trim().split(/\r?\n/).slice(1);
  assert.equal(await importAddresses(csvPath), `${rows.length} added, 0 already stored, 0 invalid`);
  assert.equal(await importAddresses(csvPath), `0 added, ${rows.length} already stored, 0 invalid`);

  const { client } = await createAccount(apiUrl, createUniqueCredentials());
  for (const row of rows) {
    const [longitude, latitude, number, street, , cityName] = row.split(',');
    const point = { latitude: Number(latitude), longitude: Number(longitude) };
    const { data } = await searchAddresses({ client, query: { query: `${number} ${street}`, ...point } });
    const place = data.items.find(
      (item) => item.latitude === point.latitude && item.longitude === point.longitude,
    );
    assert.ok(place, `The search does not find ${row}`);
    assert.ok(place.label.includes(cityName || place.city.name), `${place.label} lacks the city of ${row}`);
  }
}

const suite: SampleSuite = {
  subdirectory: 'addresses',
  async createCases(directory, apiUrl) {
    return readdirSync(directory)
      .filter((name) => name.endsWith('.csv'))
      .map((name) => ({ name, run: () => checkAddressFile(path.join(directory, name), apiUrl) }));
  },
};

export default suite;
