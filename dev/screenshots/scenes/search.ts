import type { Page } from '@playwright/test';

import { scrollDown } from '../actions';
import type { Scene } from '../scene';

const searchScene = { user: 'meher', path: '/search' } as const;

async function searchTab(page: Page, tabName: string, text: string): Promise<void> {
  await page.getByRole('tab', { name: tabName, exact: true }).click();
  await page.getByRole('searchbox').fill(text);
}

function createTabScene(tabName: string, text: string, name = tabName.toLowerCase()): Scene {
  return { ...searchScene, name, actions: (page) => searchTab(page, tabName, text) };
}

const scenes: Scene[] = [
  { ...searchScene, name: 'suggestions' },
  {
    ...searchScene,
    name: 'recent',
    async actions(page) {
      for (const text of ['gaffer', 'brick loft']) {
        await page.getByRole('searchbox').fill(text);
        await page.getByRole('searchbox').press('Enter');
      }
      await page.getByLabel('Clear search').click();
    },
  },
  createTabScene('All', 'light'),
  {
    ...searchScene,
    name: 'all-scrolled',
    async actions(page) {
      await searchTab(page, 'All', 'light');
      await page.getByLabel('See all: Posts').waitFor();
      await scrollDown(page, 3000);
    },
  },
  createTabScene('All', 'qwxz', 'all-empty'),
  { ...createTabScene('All', 'light', 'all-error'), failingEndpoint: '/search' },
  createTabScene('People', 'dance'),
  createTabScene('Auditions', ''),
  createTabScene('Gear', 'light'),
  createTabScene('Services', ''),
  createTabScene('Locations', 'loft'),
  createTabScene('Groups', ''),
  createTabScene('Posts', '#lighting'),
  createTabScene('Vendors', ''),
  {
    ...searchScene,
    name: 'people-filters',
    async actions(page) {
      await searchTab(page, 'People', '');
      await page.getByRole('button', { name: 'Filters' }).click();
    },
  },
  createTabScene('Projects', ''),
];

export default scenes;
