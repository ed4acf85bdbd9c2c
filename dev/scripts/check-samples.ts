/** Sends real files through the real API. Each file in ./samples checks one subdirectory of the argument. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import { checkPrerequisites, SERVER_PROGRAMS } from './support/prerequisites';
import { describeError, runScript } from './support/processes';
import type { SampleCase, SampleSuite } from './support/samples';
import { buildServer } from './support/server';
import { EMPTY_SNAPSHOT, prepareSnapshot, startServerFromSnapshot } from './support/snapshots';
import { loadModules } from './support/source-files';

async function runCase(suiteName: string, sampleCase: SampleCase): Promise<boolean> {
  try {
    await sampleCase.run();
    console.log(`ok      ${suiteName}: ${sampleCase.name}`);
    return true;
  } catch (error) {
    console.log(`FAILED  ${suiteName}: ${sampleCase.name}\n${describeError(error)}`);
    return false;
  }
}

async function runSuite(
  name: string,
  suite: SampleSuite,
  rootDirectory: string,
  apiUrl: string,
): Promise<boolean[]> {
  const directory = path.resolve(rootDirectory, suite.subdirectory);
  if (!existsSync(directory)) throw new Error(`${directory} does not exist; the ${name} suite reads it`);
  const cases = await suite.createCases(directory, apiUrl);
  if (cases.length === 0) throw new Error(`${directory} has no file for the ${name} suite`);
  const results: boolean[] = [];
  for (const sampleCase of cases) results.push(await runCase(name, sampleCase));
  return results;
}

runScript(async () => {
  const [rootDirectory, ...suiteNames] = process.argv.slice(2);
  if (!rootDirectory) throw new Error('Usage: npm run check:samples -- DIRECTORY [SUITE...]');
  const suites = loadModules<SampleSuite>(path.join(__dirname, 'samples')).filter(
    ([name]) => suiteNames.length === 0 || suiteNames.includes(name),
  );
  if (suites.length === 0) throw new Error(`No suite is named ${suiteNames.join(' or ')}`);

  await checkPrerequisites([...SERVER_PROGRAMS, 'exiftool']);
  await buildServer();
  await prepareSnapshot(EMPTY_SNAPSHOT);
  const server = await startServerFromSnapshot(EMPTY_SNAPSHOT, 'samples');
  const results: boolean[] = [];
  try {
    for (const [name, suite] of suites)
      results.push(...(await runSuite(name, suite, rootDirectory, server.apiUrl)));
  } finally {
    await server.stop();
  }

  const failureCount = results.filter((hasPassed) => !hasPassed).length;
  console.log(`${results.length - failureCount} passed, ${failureCount} failed`);
  if (failureCount > 0) throw new Error('Some sample files gave a wrong result');
});
