/** Runs Schemathesis against a seeded server, and fails on a 5xx or a response that differs from openapi.json. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runQuery } from '../scripts/support/database';
import { DATA_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../scripts/support/paths';
import { LOOPBACK_HOST } from '../scripts/support/ports';
import { checkPrerequisites, SERVER_PROGRAMS } from '../scripts/support/prerequisites';
import { describeError, runCommand, runScript } from '../scripts/support/processes';
import { prepareSeedSnapshot, SEED_SNAPSHOT } from '../scripts/support/seed-snapshot';
import { startServerFromSnapshot } from '../scripts/support/snapshots';
import { createSeedContext } from '../seed/context';
import { SEED_STEP_NAMES } from '../seed/run-seed';
import {
  buildCommonValues,
  loadSignedSamples,
  loadStoredSamples,
  type Sample,
  type SampleValues,
} from './samples';
import { copyUpload } from './uploads';

const DOCUMENT_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, 'api-check');
const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'assets/splash-icon.png');
const RATE_LIMIT_RESET_INTERVAL_MS = 1000;
/** Below this share of operations with a 2xx, the run has tested too little to pass. */
const MIN_SUCCESS_RATIO = 0.85;

type Role = 'member' | 'moderator';

interface CheckOptions {
  seed: string;
  examples: string;
}

/** What hooks.py reads. */
interface RunSettings {
  apiUrl: string;
  seed: string;
  /** Sends every request. When null, each request is sent by the user of its sample. */
  callerEmail: string | null;
  password: string;
  uploadKeysByEmail: Record<string, string[]>;
  commonValues: SampleValues;
  samples: Sample[];
  /** Receives a line "operationId status" for each response. */
  responseLogPath: string;
}

interface RunResult {
  hasPassed: boolean;
  successfulOperationIds: Set<string>;
}

async function runSchemathesis(settings: RunSettings, options: CheckOptions): Promise<boolean> {
  const settingsPath = path.join(OUTPUT_DIRECTORY, 'settings.json');
  await writeFile(settingsPath, JSON.stringify(settings));
  await writeFile(settings.responseLogPath, '');
  const args = ['--config-file', path.join(__dirname, 'schemathesis.toml'), 'run', DOCUMENT_PATH];
  args.push('--url', settings.apiUrl, '--seed', options.seed, '--max-examples', options.examples);
  const env = {
    API_CHECK_SETTINGS_PATH: settingsPath,
    SCHEMATHESIS_HOOKS: path.join(__dirname, 'hooks.py'),
    PYTHONDONTWRITEBYTECODE: '1',
    no_proxy: LOOPBACK_HOST,
  };
  try {
    await runCommand('schemathesis', args, { cwd: OUTPUT_DIRECTORY, env });
    return true;
  } catch (error) {
    console.error(describeError(error));
    return false;
  }
}

async function readSuccessfulOperationIds(responseLogPath: string): Promise<Set<string>> {
  const responseLog = await readFile(responseLogPath, 'utf8');
  return new Set(responseLog.match(/^\w+(?= 2\d\d$)/gm));
}

/** Each role has its own copy of the seed, because a run deletes and suspends much of it. */
async function checkRole(role: Role, options: CheckOptions): Promise<RunResult> {
  const server = await startServerFromSnapshot(SEED_SNAPSHOT, `api_${role}`);
  const resetRateLimits = () => runQuery((sql) => sql`DELETE FROM rate_limit_windows`, server.databaseName);
  const resetTimer = setInterval(() => resetRateLimits().catch(console.error), RATE_LIMIT_RESET_INTERVAL_MS);
  try {
    const context = createSeedContext(server.apiUrl);
    const member = context.getUser('meher');
    const image = await member.uploadMedia(IMAGE_PATH);
    const settings: RunSettings = {
      apiUrl: server.apiUrl,
      seed: options.seed,
      callerEmail: role === 'moderator' ? context.getUser('dana.mod').email : null,
      password: member.password,
      uploadKeysByEmail: await copyUpload(server, image.key),
      commonValues: buildCommonValues(context.getDateFromToday(60)),
      samples: [
        ...(await loadStoredSamples(server.databaseName, member.password)),
        ...(await loadSignedSamples(member, image)),
      ],
      responseLogPath: path.join(OUTPUT_DIRECTORY, `${role}-responses.log`),
    };
    const hasPassed = await runSchemathesis(settings, options);
    return { hasPassed, successfulOperationIds: await readSuccessfulOperationIds(settings.responseLogPath) };
  } finally {
    clearInterval(resetTimer);
    await server.stop();
  }
}

async function listOperationIds(): Promise<string[]> {
  const paths: Record<string, Record<string, { operationId: string }>> = JSON.parse(
    await readFile(DOCUMENT_PATH, 'utf8'),
  ).paths;
  return Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, examples: { type: 'string', default: '20' } },
  });
  await checkPrerequisites([...SERVER_PROGRAMS, 'schemathesis']);
  await prepareSeedSnapshot({ seedSteps: SEED_STEP_NAMES, shouldReseed: false });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const member = await checkRole('member', options);
  const moderator = await checkRole('moderator', options);

  const operationIds = await listOperationIds();
  const missedIds = operationIds.filter(
    (id) => !member.successfulOperationIds.has(id) && !moderator.successfulOperationIds.has(id),
  );
  const successCount = operationIds.length - missedIds.length;
  console.log(
    `${successCount} of ${operationIds.length} operations returned a 2xx ` +
      `(${member.successfulOperationIds.size} to members, ${moderator.successfulOperationIds.size} to the moderator).`,
  );
  console.log(`Without a 2xx: ${missedIds.join(', ')}`);
  if (!member.hasPassed || !moderator.hasPassed) throw new Error('Schemathesis found failures; see above');
  if (successCount < operationIds.length * MIN_SUCCESS_RATIO) {
    throw new Error(
      `Fewer than ${MIN_SUCCESS_RATIO * 100}% of the operations returned a 2xx; update samples.sql`,
    );
  }
});
