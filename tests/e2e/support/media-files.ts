import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';

import { test } from '@playwright/test';

import { runCommand } from '@/dev/scripts/support/processes';

async function renderFile(extension: string, ffmpegArgs: string[]) {
  mkdirSync(test.info().outputDir, { recursive: true });
  const filePath = test.info().outputPath(`${randomUUID()}.${extension}`);
  await runCommand('ffmpeg', ['-loglevel', 'error', '-nostdin', '-f', 'lavfi', ...ffmpegArgs, filePath]);
  return filePath;
}

/** Writes a test pattern as a JPEG in the test's output directory, and returns its path. */
export function createImageFile({ width = 640, height = 480 } = {}) {
  return renderFile('jpg', ['-i', `testsrc2=size=${width}x${height}`, '-frames:v', '1']);
}

/** Writes a silent H.264 test pattern, small and at a low frame rate so that long ones encode quickly. */
export function createVideoFile({ durationSeconds = 2, width = 180, height = 320 } = {}) {
  const source = `testsrc2=size=${width}x${height}:rate=5:duration=${durationSeconds}`;
  return renderFile('mp4', [
    '-i',
    source,
    '-preset',
    'ultrafast',
    '-pix_fmt',
    'yuv420p',
    '-movflags',
    'faststart',
  ]);
}
