import { networkInterfaces } from 'node:os';
import path from 'node:path';

import accounts from '../../seed/accounts.json';
import { runSeed } from '../../seed/run-seed';
import {
  DATABASE_NAME,
  getDatabaseComment,
  hasTables,
  recreateDatabase,
  setDatabaseComment,
} from './database';
import { DATA_DIRECTORY } from './paths';
import { ALL_INTERFACES_HOST, LOOPBACK_HOST, readPortSetting } from './ports';
import { checkPrerequisites, SERVER_PROGRAMS } from './prerequisites';
import { buildServer, type RunningServer, runWithServer, type ServerStorage, startServer } from './server';

const SEED_STARTED = 'Setfolk development seed: incomplete';
const SEED_COMPLETED = 'Setfolk development seed: complete';

/** Every interface, so that a phone on the same network can connect. */
export const DEV_HOST = process.env.HTTP_HOST ?? ALL_INTERFACES_HOST;

/** Returns the host at which a phone reaches this computer. */
export function getPublicHost(): string {
  if (DEV_HOST !== ALL_INTERFACES_HOST) return DEV_HOST;
  const entries = Object.values(networkInterfaces()).flat();
  return entries.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? LOOPBACK_HOST;
}

/** Seeds a new or empty database, restarts an interrupted seed, and leaves any other database as it is. */
async function seedOnce(storage: ServerStorage): Promise<void> {
  const { databaseName } = storage;
  const comment = await getDatabaseComment(databaseName);
  if (comment === SEED_COMPLETED) return;
  if (comment === undefined || comment === SEED_STARTED) {
    await recreateDatabase(databaseName);
  } else if (await hasTables(databaseName)) {
    console.log(
      `Database "${databaseName}" already has tables, so it was not seeded. Drop it to get the seed.`,
    );
    return;
  }
  await setDatabaseComment(databaseName, SEED_STARTED);
  await runWithServer(storage, (server) => runSeed(server.apiUrl));
  await setDatabaseComment(databaseName, SEED_COMPLETED);
}

/** Builds, seeds and starts the development server that the environment variables describe. */
export async function startSeededServer(): Promise<RunningServer> {
  await checkPrerequisites(SERVER_PROGRAMS);
  const httpPort = await readPortSetting('HTTP_PORT', 8080, DEV_HOST);
  const socketPort = await readPortSetting('SOCKET_PORT', 8082, DEV_HOST);
  const storage = {
    databaseName: DATABASE_NAME,
    mediaDirectory: path.resolve(process.env.MEDIA_DIRECTORY ?? path.join(DATA_DIRECTORY, 'media')),
  };
  await buildServer();
  await seedOnce(storage);
  return startServer(storage, { host: DEV_HOST, publicHost: getPublicHost(), httpPort, socketPort });
}

export function printServerSummary(server: RunningServer): void {
  console.log(`\nAPI      ${server.apiUrl}`);
  console.log(`Mail     ${server.apiUrl}/dev/mail?to=EMAIL`);
  for (const { email, password, isModerator } of accounts) {
    console.log(`Login    ${email.padEnd(26)}${password}${isModerator ? '  (moderator)' : ''}`);
  }
}
