import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Hashes the relative paths and contents of the files that match the glob `patterns`. */
export function hashFiles(patterns: string[], directory = ROOT_DIRECTORY): string {
  const hash = createHash('sha256');
  for (const relativePath of globSync(patterns, { cwd: directory }).sort()) {
    const filePath = path.join(directory, relativePath);
    if (statSync(filePath).isFile()) hash.update(`${relativePath}\0`).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Calls `build` unless the inputs and `outputPath` are as the previous successful call left them. */
export async function buildIfChanged(
  inputPatterns: string[],
  outputPath: string,
  build: () => Promise<void>,
): Promise<void> {
  const stampPath = path.join(DATA_DIRECTORY, 'stamps', path.basename(outputPath));
  const inputHash = hashFiles(inputPatterns);
  const createStamp = (): string =>
    `${inputHash} ${statSync(outputPath, { throwIfNoEntry: false })?.mtimeMs}`;
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === createStamp()) return;

  await build();
  mkdirSync(path.dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, createStamp());
}

/** Returns the default export of each TypeScript file in `directory`, keyed by the file's base name. */
export function loadModules<DefaultExport>(directory: string): [string, DefaultExport][] {
  const requireModule = createRequire(__filename);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => [
      path.basename(fileName, '.ts'),
      requireModule(path.join(directory, fileName)).default,
    ]);
}
