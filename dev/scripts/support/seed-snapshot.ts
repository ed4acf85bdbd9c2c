import { runSeed } from '../../seed/run-seed';
import { buildServer } from './server';
import { prepareSnapshot } from './snapshots';
import { hashFiles } from './source-files';

export const SEED_SNAPSHOT = 'seeded';

/** Seeded stories and deadlines expire, so a snapshot is reused only within one such period. */
const SNAPSHOT_PERIOD_MS = 6 * 60 * 60 * 1000;

interface SeedOptions {
  seedSteps: readonly string[];
  shouldReseed: boolean;
}

export async function prepareSeedSnapshot({ seedSteps, shouldReseed }: SeedOptions): Promise<void> {
  await buildServer();
  const period = Math.floor(Date.now() / SNAPSHOT_PERIOD_MS);
  await prepareSnapshot(SEED_SNAPSHOT, {
    version: [hashFiles(['dev/seed/**']), seedSteps, process.env.SEED_MEDIA_DIRECTORY, period].join(' '),
    isForced: shouldReseed,
    populate: (server) => runSeed(server.apiUrl, seedSteps),
  });
}
