import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  DATABASE_NAME,
  dropDatabase,
  getDatabaseComment,
  recreateDatabase,
  setDatabaseComment,
} from './database';
import { DATA_DIRECTORY } from './paths';
import {
  type RunningServer,
  runWithServer,
  type ServerSettings,
  type ServerStorage,
  startBackgroundServer,
} from './server';
import { hashFiles } from './source-files';

const SCHEMA_PATTERNS = ['server/migrations/**', 'server/data/**', 'server/Cargo.lock'];

/** A migrated database without users. */
export const EMPTY_SNAPSHOT = 'empty';

function getStorage(name: string): ServerStorage {
  const databaseName = `${DATABASE_NAME}_${name}`;
  return { databaseName, mediaDirectory: path.join(DATA_DIRECTORY, 'snapshots', databaseName) };
}

function removeMedia(storage: ServerStorage): Promise<void> {
  return rm(storage.mediaDirectory, { recursive: true, force: true });
}

interface SnapshotContent {
  /** Identifies what `populate` creates. The snapshot is rebuilt when this or the schema changes. */
  version: string;
  /** Rebuilds the snapshot even when it is up to date. */
  isForced: boolean;
  populate(server: RunningServer): Promise<void>;
}

/** Creates the named snapshot, a database and a media directory to copy, unless it is up to date. */
export async function prepareSnapshot(name: string, content?: SnapshotContent): Promise<void> {
  const storage = getStorage(name);
  const version = `${hashFiles(SCHEMA_PATTERNS)} ${content?.version ?? ''}`;
  const isUpToDate =
    existsSync(storage.mediaDirectory) && (await getDatabaseComment(storage.databaseName)) === version;
  if (isUpToDate && !content?.isForced) return;

  await recreateDatabase(storage.databaseName);
  await removeMedia(storage);
  await runWithServer(storage, async (server) => content?.populate(server));
  await setDatabaseComment(storage.databaseName, version);
}

/** Starts a server on a copy of a prepared snapshot. Stopping the server deletes the copy. */
export async function startServerFromSnapshot(
  snapshotName: string,
  copyName: string,
  settings?: ServerSettings,
): Promise<RunningServer & ServerStorage> {
  const snapshot = getStorage(snapshotName);
  const copy = getStorage(copyName);
  await recreateDatabase(copy.databaseName, snapshot.databaseName);
  await removeMedia(copy);
  await cp(snapshot.mediaDirectory, copy.mediaDirectory, { recursive: true });

  const server = await startBackgroundServer(copy, settings);
  return {
    ...server,
    ...copy,
    async stop() {
      await server.stop();
      await Promise.all([dropDatabase(copy.databaseName), removeMedia(copy)]);
    },
  };
}
