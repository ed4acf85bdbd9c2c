/** Regenerates server/.sqlx, server/openapi.json and lib/api/generated. With --check, fails if one is stale. */
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DATABASE_NAME, dropDatabase, getDatabaseUrl, recreateDatabase } from './support/database';
import { DATA_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from './support/paths';
import { checkPrerequisites } from './support/prerequisites';
import { readCommandOutput, runCommand, runScript } from './support/processes';
import { hashFiles } from './support/source-files';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'lib/api/generated');

async function prepareQueries(prepareArgs: string[]): Promise<void> {
  // Compiles the dependencies offline, so that the online pass skips apalis's own queries. The result is ignored
  // because this workspace fails offline while .sqlx is stale; the online pass reports its real errors.
  console.log('Checking SQL queries against the migrations...');
  await runCommand('cargo', ['check', '--all-targets', '--keep-going'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'ignore',
  }).catch(() => undefined);

  const databaseName = `${DATABASE_NAME}_sqlx`;
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: getDatabaseUrl(databaseName), SQLX_OFFLINE: 'false' },
  };
  await recreateDatabase(databaseName);
  try {
    await runCommand('cargo', ['sqlx', 'migrate', 'run'], options);
    await runCommand(
      'cargo',
      ['sqlx', 'prepare', ...prepareArgs, '--workspace', '--', '--all-targets'],
      options,
    );
  } finally {
    await dropDatabase(databaseName);
  }
}

function readOpenApiDocument(): Promise<Buffer> {
  return readCommandOutput('cargo', ['run', '--bin', 'setfolk', '--', 'print-openapi'], {
    cwd: SERVER_DIRECTORY,
  });
}

async function generateFiles(): Promise<void> {
  await prepareQueries([]);
  await writeFile(OPENAPI_PATH, await readOpenApiDocument());
  await runCommand('openapi-ts', []);
}

function createStaleError(filePath: string): Error {
  return new Error(`${path.relative(ROOT_DIRECTORY, filePath)} is out of date. Run "npm run generate".`);
}

async function checkFiles(): Promise<void> {
  await prepareQueries(['--check']);
  if (!(await readOpenApiDocument()).equals(await readFile(OPENAPI_PATH)))
    throw createStaleError(OPENAPI_PATH);

  const expectedDirectory = path.join(DATA_DIRECTORY, 'expected-client');
  await runCommand('openapi-ts', ['--output', expectedDirectory]);
  const expectedHash = hashFiles(['**'], expectedDirectory);
  await rm(expectedDirectory, { recursive: true });
  if (hashFiles(['**'], CLIENT_DIRECTORY) !== expectedHash) throw createStaleError(CLIENT_DIRECTORY);
}

runScript(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  await checkPrerequisites(['cargo', 'cargo-sqlx']);
  await (values.check ? checkFiles() : generateFiles());
});
