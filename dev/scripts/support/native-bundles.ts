import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';
import { runCommand } from './processes';

export const MAX_BUNDLE_BYTES = 6_000_000;

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];

export interface NativeBundle {
  platform: string;
  sizeBytes: number;
  /** Paths relative to the project root. */
  modules: string[];
}

function readBundle(platform: string): NativeBundle {
  const [relativePath] = globSync(`_expo/static/js/${platform}/*.hbc`, { cwd: OUTPUT_DIRECTORY });
  if (!relativePath) throw new Error(`expo export wrote no Hermes bundle for ${platform}`);
  const bundlePath = path.join(OUTPUT_DIRECTORY, relativePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modules = sources.map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));
  // Without this check, a change in the source map's path format would hide every dev/ module.
  if (!modules.includes('index.ts')) throw new Error(`${bundlePath}.map does not list index.ts`);
  return { platform, sizeBytes: statSync(bundlePath).size, modules };
}

/** Exports the Hermes bundle of each platform to dist/. */
export async function buildNativeBundles(): Promise<NativeBundle[]> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runCommand('expo', ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  return PLATFORMS.map(readBundle);
}
