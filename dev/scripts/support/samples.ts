import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readCommandOutput } from './processes';

const ASPECT_RATIO_TOLERANCE = 0.01;

export interface SampleCase {
  name: string;
  /** Throws when the result is wrong. */
  run(): Promise<void>;
}

/** The default export of each file in dev/scripts/samples. */
export interface SampleSuite {
  subdirectory: string;
  createCases(directory: string, apiUrl: string): Promise<SampleCase[]>;
}

interface Size {
  width: number;
  height: number;
}

export interface PhoneFile extends Size {
  filePath: string;
  /** Undefined for an image. */
  durationSeconds?: number;
}

/** Reads MANIFEST.tsv, whose columns include file, displayed_size (WIDTHxHEIGHT) and duration_seconds. */
export function readPhoneFileManifest(directory: string): PhoneFile[] {
  const lines = readFileSync(path.join(directory, 'MANIFEST.tsv'), 'utf8').split(/\r?\n/).filter(Boolean);
  const [columnNames = [], ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((row) => {
    const getCell = (columnName: string): string => row[columnNames.indexOf(columnName)] ?? '';
    const [width, height] = getCell('displayed_size').split('x');
    return {
      filePath: path.join(directory, getCell('file')),
      width: Number(width),
      height: Number(height),
      durationSeconds: Number(getCell('duration_seconds')) || undefined,
    };
  });
}

/** Downloads `url` to a temporary file that exists while `inspect` runs. */
export async function inspectDownload(
  url: string,
  inspect: (filePath: string) => Promise<void>,
): Promise<void> {
  const response = await fetch(url);
  assert.equal(response.status, 200, `GET ${url} returned ${response.status}`);
  const directory = await mkdtemp(path.join(tmpdir(), 'setfolk-sample-'));
  try {
    const filePath = path.join(directory, 'download');
    await writeFile(filePath, await response.bytes());
    await inspect(filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns every tag that ExifTool finds in the file, by name, with numeric values unformatted. */
export async function readMetadata(filePath: string): Promise<Record<string, unknown>> {
  const output = await readCommandOutput('exiftool', ['-json', '-n', '-extractEmbedded', filePath]);
  return JSON.parse(output.toString())[0];
}

export function assertNoLocationTags(metadata: Record<string, unknown>): void {
  const tagNames = Object.keys(metadata).filter((name) => /^GPS|Location/.test(name));
  assert.deepEqual(tagNames, [], `The served file has location tags: ${tagNames.join(', ')}`);
}

export function assertAspectRatio(actual: Size, expected: Size): void {
  const relativeError = Math.abs(actual.width / actual.height / (expected.width / expected.height) - 1);
  assert.ok(
    relativeError <= ASPECT_RATIO_TOLERANCE,
    `Size ${actual.width}x${actual.height} does not have the aspect ratio of ${expected.width}x${expected.height}`,
  );
}
