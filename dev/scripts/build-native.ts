import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './support/paths';
import { runCommand, runScript } from './support/processes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];

function findBundle(platform: string): string {
  const [bundlePath] = globSync(`_expo/static/js/${platform}/*.hbc`, { cwd: OUTPUT_DIRECTORY });
  if (!bundlePath) throw new Error(`expo export wrote no Hermes bundle for ${platform}`);
  return path.join(OUTPUT_DIRECTORY, bundlePath);
}

/** Returns the bundle's modules as paths relative to the project root. */
function listModules(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));
}

function verifyBundle(platform: string): void {
  const bundlePath = findBundle(platform);
  const modules = listModules(bundlePath);
  // Without this check, a change in the source map's path format would hide every dev/ module.
  if (!modules.includes('index.ts')) throw new Error(`${bundlePath}.map does not list index.ts`);
  const devModules = modules.filter((module) => module.startsWith('dev/'));
  if (devModules.length > 0) throw new Error(`The ${platform} bundle contains ${devModules.join(', ')}`);

  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMegabytes} MB of Hermes bytecode, ${modules.length} modules, none from dev/`,
  );
}

runScript(async () => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runCommand('expo', ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  PLATFORMS.forEach(verifyBundle);
});
