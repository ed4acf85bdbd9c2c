import type { Page } from '@playwright/test';

import { listLocations } from '@/lib/api/generated/sdk.gen';

import { createPressAction, pressButton, scrollDown } from '../actions';
import { createListScenes, type Scene, type SceneContext } from '../scene';

async function getLoftId(context: SceneContext): Promise<string> {
  const { data } = await listLocations({
    client: context.getUser('meher').client,
    query: { query: 'Brick loft' },
  });
  return data.items[0]!.id;
}

async function getLoftPath(context: SceneContext): Promise<string> {
  const dates = `startDate=${context.getDateFromToday(12)}&endDate=${context.getDateFromToday(14)}`;
  return `/locations/${await getLoftId(context)}?${dates}`;
}

/** Returns the actions that open the Locations pane, and then press the named buttons. */
function createPaneActions(...buttonNames: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    await page.getByText('Locations', { exact: true }).click();
    for (const name of buttonNames) await pressButton(page, name);
  };
}

const market = { user: 'meher', path: '/market' } as const;
const detail = { user: 'meher', path: getLoftPath } as const;
const savedEditor = {
  user: 'walt',
  path: async (context: SceneContext) => `/location-editor/${await getLoftId(context)}`,
} as const;
const requests = { user: 'walt', path: '/booking-requests' } as const;

const scenes: Scene[] = [
  ...createListScenes({ name: 'browse', ...market, actions: createPaneActions() }, '/locations'),
  {
    name: 'scene-search',
    ...market,
    async actions(page) {
      await createPaneActions()(page);
      await page.getByRole('searchbox', { name: 'Describe the scene' }).fill('INT. WAREHOUSE - NIGHT');
      await page
        .getByText(/^Matches/)
        .first()
        .waitFor();
    },
  },
  { name: 'filters', ...market, actions: createPaneActions('Filters') },
  { name: 'filter-style', ...market, actions: createPaneActions('Style') },
  { name: 'map', ...market, actions: createPaneActions(/^Map$/, /^Modern villa.*a day$/) },
  { name: 'map-cluster', ...market, actions: createPaneActions(/^Map$/, /^\d+ locations/) },
  { name: 'map-error', ...market, actions: createPaneActions(/^Map$/), failingEndpoint: '/locations/pins' },
  { name: 'detail', ...detail },
  { name: 'detail-calendar', ...detail, actions: (page) => scrollDown(page, 560) },
  { name: 'detail-area', ...detail, actions: (page) => scrollDown(page, 1180) },
  { name: 'editor', user: 'walt', path: '/location-editor' },
  { name: 'editor-saved', ...savedEditor, actions: (page) => scrollDown(page, 800) },
  { name: 'editor-pin', ...savedEditor, actions: createPressAction('Move the pin') },
  {
    name: 'editor-address',
    ...savedEditor,
    async actions(page) {
      await pressButton(page, /^Address/);
      await page.getByRole('searchbox', { name: 'Search addresses' }).fill('Pasadena');
      await page.getByText('Postal area').first().waitFor();
    },
  },
  ...createListScenes({ name: 'mine', user: 'walt', path: '/my-locations' }, '/me/locations'),
  ...createListScenes({ name: 'requests', ...requests }, '/orders'),
  { name: 'calendar', ...requests, actions: (page) => page.getByText('Calendar', { exact: true }).click() },
  { name: 'search', user: 'meher', path: '/locations' },
  { name: 'approval-queue', user: 'dana.mod', path: '/admin?tab=locations' },
  { name: 'filter-dates', ...market, actions: createPaneActions(/dates$/i) },
];

export default scenes;
