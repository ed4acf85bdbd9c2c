import path from 'node:path';

import { chromium } from '@playwright/test';
import pMap from 'p-map';

import { getLaunchOptions } from '../scripts/support/browser';
import { checkPrerequisites, SERVER_PROGRAMS } from '../scripts/support/prerequisites';
import { buildPreview, startPreviewServer } from '../scripts/support/preview';
import { runScript } from '../scripts/support/processes';
import { prepareSeedSnapshot, SEED_SNAPSHOT } from '../scripts/support/seed-snapshot';
import { startServerFromSnapshot } from '../scripts/support/snapshots';
import { loadModules } from '../scripts/support/source-files';
import { createSeedContext } from '../seed/context';
import { type CaptureEnvironment, captureScene, getScreenshotPath } from './capture';
import { writeContactSheets } from './contact-sheets';
import { getVariantName, parseOptions } from './options';
import type { Scene } from './scene';

const SCENE_CONCURRENCY = 2;

interface Area {
  name: string;
  scenes: Scene[];
}

function selectAreas(filters: string[]): Area[] {
  const isSelected = (id: string): boolean =>
    filters.length === 0 || filters.some((filter) => id.includes(filter));
  const areas = loadModules<Scene[]>(path.join(__dirname, 'scenes'))
    .map(([name, scenes]) => ({
      name,
      scenes: scenes.filter((scene) => isSelected(`${name}/${scene.name}`)),
    }))
    .filter((area) => area.scenes.length > 0);
  if (areas.length === 0) throw new Error(`No scene matches filters [${filters.join(', ')}]`);
  return areas;
}

/** Captures an area's scenes and writes its contact sheets. Returns the number of scenes that failed. */
async function captureArea({ name, scenes }: Area, environment: CaptureEnvironment): Promise<number> {
  const results = await pMap(
    scenes,
    async (scene) => {
      const errors = await captureScene(name, scene, environment);
      if (errors.length > 0)
        console.error(`FAILED ${name}/${scene.name}\n${[...new Set(errors)].join('\n')}\n`);
      return errors;
    },
    { concurrency: SCENE_CONCURRENCY },
  );

  const { width } = environment.options.viewport;
  for (const theme of environment.options.themes) {
    const variantName = getVariantName(theme, environment.options);
    const imagePaths = scenes.map((scene) => getScreenshotPath(name, scene, variantName));
    const sheetPaths = await writeContactSheets(
      environment.browser,
      `${name}-${variantName}`,
      imagePaths,
      width,
    );
    console.log(sheetPaths.join('\n'));
  }
  return results.filter((errors) => errors.length > 0).length;
}

runScript(async () => {
  const options = parseOptions();
  const areas = selectAreas(options.filters);
  await checkPrerequisites(SERVER_PROGRAMS);
  await Promise.all([prepareSeedSnapshot(options), buildPreview()]);

  const [server, preview, browser] = await Promise.all([
    startServerFromSnapshot(SEED_SNAPSHOT, 'screenshots'),
    startPreviewServer(),
    chromium.launch(getLaunchOptions()),
  ]);
  try {
    const sceneContext = createSeedContext(server.apiUrl);
    const environment = { browser, server, previewOrigin: preview.origin, sceneContext, options };
    let failureCount = 0;
    for (const area of areas) failureCount += await captureArea(area, environment);
    if (failureCount > 0) throw new Error(`${failureCount} scenes failed`);
  } finally {
    await Promise.all([browser.close(), preview.stop(), server.stop()]);
  }
});
