import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { CLIPS, SCENES, type Clip, type Scene } from './catalog.ts';
import { composeSvg, readMarkup } from './compose.ts';
import { PALETTES } from './palettes.ts';
import { drawPortrait, PORTRAITS } from './portraits.ts';

const runCommand = promisify(execFile);

const IMAGE_SIZE = 1200;
/** Twice the clip's long side, because zoompan rounds offsets to whole pixels and jitters on a small input. */
const CLIP_SOURCE_SIZE = 2560;
const CLIP_FRAME_RATE = 24;
const CLIP_FRAME_COUNT = 6 * CLIP_FRAME_RATE;

async function drawIllustration(name: string): Promise<string> {
  const portrait = PORTRAITS[name];
  if (portrait) return drawPortrait(portrait);

  const scene: Scene | undefined = SCENES[name] ?? CLIPS[name];
  if (!scene) throw new Error(`Unknown illustration name: ${name}`);
  const drawing = scene.drawing ?? name.replace(/\.jpg$/, '');
  return composeSvg(await readMarkup(`drawings/${drawing}.svg`), PALETTES[scene.palette]);
}

async function rasterizeSvg(svg: string, size: number, imagePath: string): Promise<void> {
  const svgPath = `${imagePath}.svg`;
  await writeFile(svgPath, svg);
  await runCommand('vips', ['thumbnail', svgPath, `${imagePath}[Q=90,strip]`, String(size)]);
}

async function encodeClip(svg: string, clip: Clip, clipPath: string): Promise<void> {
  const imagePath = `${clipPath}.jpg`;
  await rasterizeSvg(svg, CLIP_SOURCE_SIZE, imagePath);
  const [width, height] = clip.orientation === 'landscape' ? [1280, 720] : [720, 1280];
  const filters = [
    `crop=${width * 2}:${height * 2}`,
    'scale=out_range=tv',
    'format=yuv420p',
    `zoompan=z=1+0.15*on/${CLIP_FRAME_COUNT}:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2` +
      `:d=${CLIP_FRAME_COUNT}:s=${width}x${height}:fps=${CLIP_FRAME_RATE}`,
  ];
  await runCommand('ffmpeg', [
    ...['-loglevel', 'error', '-i', imagePath, '-vf', filters.join(',')],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '26', '-movflags', '+faststart', clipPath],
  ]);
}

/**
 * Renders the illustration `name` (such as `gear/camera-drone.jpg`) under `outputDirectory` and returns its
 * path. An existing file is reused.
 */
export async function renderIllustration(name: string, outputDirectory: string): Promise<string> {
  const svg = await drawIllustration(name);
  const outputPath = path.join(outputDirectory, name);
  if (existsSync(outputPath)) return outputPath;

  // Rendering into a temporary directory keeps an interrupted run from leaving a partial file to be reused.
  await mkdir(path.dirname(outputPath), { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(outputDirectory, '.render-'));
  try {
    const temporaryPath = path.join(temporaryDirectory, path.basename(name));
    const clip = CLIPS[name];
    await (clip ? encodeClip(svg, clip, temporaryPath) : rasterizeSvg(svg, IMAGE_SIZE, temporaryPath));
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
  return outputPath;
}
