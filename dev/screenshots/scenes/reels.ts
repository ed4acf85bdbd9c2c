import type { Page } from '@playwright/test';

import { chooseFiles } from '../../scripts/support/browser';
import { swipeElement } from '../../scripts/support/gestures';
import { createPressAction, pressButton, scrollDown } from '../actions';
import type { Scene, SceneContext } from '../scene';

const PORTRAIT_CLIP = 'video/tailor-marking-fabric-portrait.mp4';
const SETTLE_DELAY_MS = 1200;

export async function chooseSource(page: Page, context: SceneContext, ...names: string[]): Promise<void> {
  const paths = await Promise.all(names.map(context.getMediaPath));
  await chooseFiles(page, paths, () => pressButton(page, 'Choose from library'));
  await page.getByTestId('draft-preview').waitFor();
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function chooseTemplate(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Pause preview');
  await page.getByRole('radio', { name }).click();
}

async function openDetails(page: Page, context: SceneContext): Promise<void> {
  await chooseSource(page, context, PORTRAIT_CLIP);
  await chooseTemplate(page, 'Lower third');
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Chalk first, scissors later. #costume');
}

async function scrollToVideoCard(page: Page): Promise<void> {
  const video = page.getByRole('button', { name: 'Play video' }).first();
  while (!(await video.isVisible())) await scrollDown(page, 500);
  await video.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

const viewer = { user: 'tobi', path: '/reels' } as const;
const composer = { user: 'meher', path: '/create/reel' } as const;

const scenes: Scene[] = [
  { name: 'feed-card', user: 'meher', path: '/feed', actions: scrollToVideoCard },
  { ...viewer, name: 'viewer', actions: (page) => page.waitForTimeout(SETTLE_DELAY_MS) },
  {
    ...viewer,
    name: 'viewer-template',
    async actions(page) {
      await swipeElement(page.getByRole('button', { name: 'Share' }), { y: -550 });
      await page.waitForTimeout(SETTLE_DELAY_MS);
    },
  },
  { ...viewer, name: 'viewer-comments', actions: createPressAction(/^Comment,/) },
  { ...viewer, name: 'viewer-loading', loadingEndpoint: '/reels' },
  { ...viewer, name: 'viewer-error', failingEndpoint: '/reels' },
  { ...viewer, name: 'viewer-empty', emptyEndpoint: '/reels' },
  { ...composer, name: 'composer-source' },
  {
    ...composer,
    name: 'composer-edit',
    async actions(page, context) {
      await chooseSource(page, context, PORTRAIT_CLIP);
      await swipeElement(page.getByRole('slider', { name: 'Trim end' }), { x: -60 });
      await chooseTemplate(page, 'Lower third');
    },
  },
  {
    ...composer,
    name: 'composer-title-card',
    async actions(page, context) {
      await chooseSource(page, context, 'video/cameraman-on-set-landscape.mp4');
      await chooseTemplate(page, 'Widescreen');
      await pressButton(page, 'Edit title card');
    },
  },
  {
    ...composer,
    name: 'composer-slideshow',
    async actions(page, context) {
      await chooseSource(page, context, 'sets/dancer-on-stage.jpg', 'sets/music-video-blue-haze.jpg');
      await chooseTemplate(page, 'Showreel');
    },
  },
  { ...composer, name: 'composer-details', actions: openDetails },
  {
    ...composer,
    name: 'upload-sending',
    loadingEndpoint: /^\/media$/,
    async actions(page, context) {
      await openDetails(page, context);
      await pressButton(page, 'Publish reel');
    },
  },
  {
    ...composer,
    name: 'upload-failed',
    failingEndpoint: /^\/media$/,
    async actions(page, context) {
      await openDetails(page, context);
      await pressButton(page, 'Publish reel');
    },
  },
  {
    ...composer,
    name: 'upload-banner',
    loadingEndpoint: /^\/media$/,
    async actions(page, context) {
      await openDetails(page, context);
      await pressButton(page, 'Publish reel');
      await pressButton(page, 'Keep browsing');
    },
  },
];

export default scenes;
