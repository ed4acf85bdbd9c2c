import type { Page } from '@playwright/test';

import type { Handle } from '../../seed/people';
import { createPressAction } from '../actions';
import type { Scene } from '../scene';
import { chooseSource } from './reels';

function getViewerPath(handle: Handle): Scene['path'] {
  return async (context) => `/stories/${await context.getUserId(handle)}`;
}

function pauseStory(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Pause story' }).click();
}

const composer = { user: 'meher', path: '/create/story' } as const;

const scenes: Scene[] = [
  { name: 'viewer', user: 'walt', path: getViewerPath('lena.dp'), actions: pauseStory },
  { name: 'viewer-video', user: 'walt', path: getViewerPath('zoe.laurent'), actions: pauseStory },
  { name: 'viewer-own', user: 'meher', path: getViewerPath('meher'), actions: pauseStory },
  {
    name: 'viewers',
    user: 'meher',
    path: getViewerPath('meher'),
    actions: createPressAction(/^\d+ views?$/),
  },
  { name: 'viewer-ended', user: 'meher', path: getViewerPath('walt') },
  { name: 'viewer-error', user: 'meher', path: getViewerPath('kenji'), failingEndpoint: /\/stories$/ },
  {
    ...composer,
    name: 'composer-photo',
    actions: (page, context) => chooseSource(page, context, 'sets/dancer-on-stage.jpg'),
  },
  {
    ...composer,
    name: 'composer-too-long',
    actions: (page, context) => chooseSource(page, context, 'video/director-and-operator-landscape.mp4'),
  },
  { ...composer, name: 'composer-source' },
];

export default scenes;
