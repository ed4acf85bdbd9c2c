import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { collectPageErrors, createStorageState, PHONE_OPTIONS } from '../scripts/support/browser';
import { createPreviewUrl } from '../scripts/support/preview';
import { describeError } from '../scripts/support/processes';
import type { RunningServer } from '../scripts/support/server';
import { simulateLongText } from './long-text';
import { SceneNetwork } from './network';
import { getVariantName, OUTPUT_DIRECTORY, type ScreenshotOptions } from './options';
import type { Scene, SceneContext } from './scene';
import { applyTextScale } from './text-scale';

const ACTION_TIMEOUT_MS = 20_000;
const SIMULATED_FAILURE_LOG = /status of 500/;

export interface CaptureEnvironment {
  browser: Browser;
  server: RunningServer;
  previewOrigin: string;
  sceneContext: SceneContext;
  options: ScreenshotOptions;
}

export function getScreenshotPath(area: string, scene: Scene, variantName: string): string {
  return path.join(OUTPUT_DIRECTORY, area, `${scene.name}-${variantName}.png`);
}

async function openPage(scene: Scene, environment: CaptureEnvironment): Promise<Page> {
  const { browser, previewOrigin, sceneContext, options } = environment;
  const tokens = scene.user && (await sceneContext.getUser(scene.user).getTokens());
  const page = await browser.newPage({
    ...PHONE_OPTIONS,
    viewport: options.viewport,
    deviceScaleFactor: options.scale,
    colorScheme: options.themes[0],
    storageState: createStorageState(previewOrigin, tokens),
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return page;
}

/** On a busy machine the network can be idle before the screen has sent its first request. */
function waitUntilLoaded(page: Page): Promise<void> {
  return page.getByRole('progressbar', { name: 'Loading', exact: true }).first().waitFor({ state: 'hidden' });
}

async function arrangeScene(
  scene: Scene,
  page: Page,
  network: SceneNetwork,
  { server, previewOrigin, sceneContext, options }: CaptureEnvironment,
): Promise<void> {
  const appPath = typeof scene.path === 'string' ? scene.path : await scene.path(sceneContext);
  if (options.hasLongText) await simulateLongText(page, server.apiUrl);
  await network.simulateResponses(scene);
  await page.goto(createPreviewUrl(previewOrigin, appPath, server));
  if (options.textScale > 1) await applyTextScale(page, options.textScale);
  await page.waitForFunction('document.getElementById("root").innerText !== ""');
  if (!scene.loadingEndpoint) await waitUntilLoaded(page);
  if (scene.isOffline) {
    await network.waitUntilIdle();
    await page.context().setOffline(true);
  }
  if (scene.actions) {
    await network.waitUntilIdle();
    await scene.actions(page, sceneContext);
  }
  if (scene.failingEndpoint) {
    await page
      .getByRole('button', { name: /retry|try again/i })
      .first()
      .waitFor();
  }
}

/** Writes the scene's picture in each theme, also when the scene fails, and returns the errors that occurred. */
export async function captureScene(
  area: string,
  scene: Scene,
  environment: CaptureEnvironment,
): Promise<string[]> {
  const { options } = environment;
  const errors: string[] = [];
  const recordError = (error: unknown): number => errors.push(describeError(error));
  const page = await openPage(scene, environment);
  const network = new SceneNetwork(page, environment.server.apiUrl);
  collectPageErrors(page, errors);

  await arrangeScene(scene, page, network, environment).catch(recordError);
  // The app follows the system theme live, so one page load serves both themes.
  for (const theme of options.themes) {
    await page.emulateMedia({ colorScheme: theme });
    await network.waitUntilIdle().catch(recordError);
    await page.screenshot({ path: getScreenshotPath(area, scene, getVariantName(theme, options)) });
  }
  // A response that is still being rewritten would fail once the page is closed.
  if (options.hasLongText) await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
  return errors.filter((error) => !(scene.failingEndpoint && SIMULATED_FAILURE_LOG.test(error)));
}
