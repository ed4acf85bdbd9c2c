import { once } from 'node:events';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { ROOT_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';
import { runCommand } from './processes';
import type { RunningServer } from './server';
import { buildIfChanged } from './source-files';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist-preview');
const INDEX_PATH = path.join(PREVIEW_DIRECTORY, 'index.html');
const SOURCE_PATTERNS = [
  '{app,assets,components,constants,hooks,lib}/**',
  'dev/!(scripts|screenshots|seed)/**',
  'dev/*.*',
  'dev/seed/accounts.json',
  '{app,babel,metro,tailwind}.config.*',
  '{global.css,package-lock.json}',
];

export interface PreviewServer {
  origin: string;
  stop(): Promise<void>;
}

function bundleScript(): Promise<void> {
  return runCommand('expo', [
    'export:embed',
    '--entry-file=dev/preview.tsx',
    '--platform=web',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${PREVIEW_DIRECTORY}/preview.js`,
    `--assets-dest=${PREVIEW_DIRECTORY}`,
  ]);
}

/** `expo export:embed` emits no CSS, so the Tailwind CLI compiles it. */
function compileStylesheet(): Promise<void> {
  return runCommand(
    'tailwindcss',
    ['--input', 'global.css', '--output', `${PREVIEW_DIRECTORY}/preview.css`],
    {
      env: { NATIVEWIND_OS: 'web' },
    },
  );
}

async function writeIndexPage(): Promise<void> {
  const template = await readFile(path.join(ROOT_DIRECTORY, 'dev/public/index.html'), 'utf8');
  const html = template
    .replace(/src="\/dev\/preview\.bundle[^"]*"/, 'src="/preview.js"')
    .replace('</head>', '<link rel="stylesheet" href="/preview.css" /></head>');
  await writeFile(INDEX_PATH, html);
}

/** Builds the static browser preview into dist-preview, unless no source has changed. */
export function buildPreview(): Promise<void> {
  return buildIfChanged(SOURCE_PATTERNS, INDEX_PATH, async () => {
    await rm(PREVIEW_DIRECTORY, { recursive: true, force: true });
    await mkdir(PREVIEW_DIRECTORY);
    await Promise.all([bundleScript(), compileStylesheet()]);
    await writeIndexPage();
  });
}

/** Serves the static preview on a free port. Any path that is not a file gets index.html. */
export async function startPreviewServer(): Promise<PreviewServer> {
  // `ignores: false` keeps a path with a dot, such as /users/lena.dp, from counting as a missing file.
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, ignores: false }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function createPreviewUrl(origin: string, appPath: string, server: RunningServer): string {
  const url = new URL(appPath, origin);
  url.searchParams.set('apiUrl', server.apiUrl);
  return url.href;
}
