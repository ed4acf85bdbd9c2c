import { swipeElement } from '../../scripts/support/gestures';
import type { Handle } from '../../seed/people';
import { createListScenes, type Scene } from '../scene';

const threads: Scene = { name: 'threads', user: 'meher', path: '/messages' };

function createThreadScene(name: string, otherUser: Handle): Scene {
  return { name, user: 'meher', path: async (context) => `/messages/${await context.getUserId(otherUser)}` };
}

const scenes: Scene[] = [
  ...createListScenes(threads, '/threads'),
  {
    ...threads,
    name: 'threads-swiped',
    actions: (page) => swipeElement(page.getByRole('button', { name: /Lena Novak/ }), { x: -190 }),
  },
  createThreadScene('thread', 'tobi'),
  createThreadScene('thread-photo', 'kenji'),
  createThreadScene('thread-new', 'walt'),
  { ...createThreadScene('thread-loading', 'tobi'), loadingEndpoint: /^\/threads\// },
  { ...createThreadScene('thread-error', 'tobi'), failingEndpoint: /\/messages$/ },
  {
    ...createThreadScene('thread-offline', 'tobi'),
    isOffline: true,
    async actions(page) {
      await page.getByRole('textbox', { name: 'Message' }).fill('See you at eight.');
      await page.getByRole('button', { name: 'Send', exact: true }).click();
    },
  },
  {
    ...createThreadScene('share-listing', 'tobi'),
    async actions(page) {
      await page.getByLabel('Add a photo or listing').click();
      await page.getByRole('button', { name: 'Share listing' }).click();
      await page.getByText('Sony FX3 body').waitFor();
    },
  },
  {
    name: 'share',
    user: 'meher',
    path: '/feed',
    async actions(page) {
      await page
        .getByRole('button', { name: /^Share/ })
        .first()
        .click();
      await page.getByRole('checkbox', { name: 'Lena Novak' }).click();
    },
  },
  { name: 'new-message', user: 'meher', path: '/new-message' },
];

export default scenes;
