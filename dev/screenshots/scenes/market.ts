import { listListings, listOwnListings } from '@/lib/api/generated/sdk.gen';

import { createPressAction, pressButton, scrollDown } from '../actions';
import { createListScenes, type Scene, type SceneContext } from '../scene';

async function getListingPath(context: SceneContext, query: string): Promise<string> {
  const { data } = await listListings({ client: context.getUser('meher').client, query: { query } });
  return `/listings/${data.items[0]!.id}`;
}

async function getRejectedListingId(context: SceneContext): Promise<string> {
  const { data } = await listOwnListings({
    client: context.getUser('tobi').client,
    query: { status: 'rejected' },
  });
  return data.items[0]!.id;
}

async function getDatedRentalPath(context: SceneContext): Promise<string> {
  const path = await getListingPath(context, 'LED softbox pair');
  return `${path}?startDate=${context.getDateFromToday(15)}&endDate=${context.getDateFromToday(17)}`;
}

const market = { user: 'meher', path: '/market' } as const;
const rental = {
  user: 'meher',
  path: (context: SceneContext) => getListingPath(context, 'Cinema camera kit'),
} as const;
const editor = { user: 'meher', path: '/listing-editor' } as const;

const scenes: Scene[] = [
  ...createListScenes({ name: 'browse', ...market }, '/listings'),
  { name: 'filters', ...market, actions: createPressAction('Filters') },
  {
    name: 'filters-city',
    ...market,
    async actions(page) {
      await pressButton(page, 'Filters');
      await pressButton(page, 'Where');
      await page.getByRole('searchbox', { name: 'Search cities' }).fill('Pasadena');
      await pressButton(page, 'California');
    },
  },
  { name: 'detail-rental', ...rental },
  { name: 'detail-loading', ...rental, loadingEndpoint: /^\/listings\/./ },
  { name: 'detail-dates', user: 'meher', path: getDatedRentalPath, actions: (page) => scrollDown(page, 560) },
  { name: 'detail-sale', user: 'meher', path: (context) => getListingPath(context, '50 mm prime lens') },
  {
    name: 'detail-service',
    user: 'meher',
    path: (context) => getListingPath(context, 'Edit and colour grade'),
  },
  {
    name: 'detail-rejected',
    user: 'tobi',
    path: async (context) => `/listings/${await getRejectedListingId(context)}`,
  },
  { name: 'editor', ...editor },
  {
    name: 'editor-errors',
    ...editor,
    async actions(page) {
      await pressButton(page, 'Submit for review');
      await scrollDown(page, 900);
    },
  },
  {
    name: 'editor-service',
    ...editor,
    async actions(page) {
      await page.getByRole('tab', { name: 'Service' }).click();
      await scrollDown(page, 900);
    },
  },
  {
    name: 'editor-rejected',
    user: 'tobi',
    path: async (context) => `/listing-editor/${await getRejectedListingId(context)}`,
  },
  { name: 'approval-queue', user: 'dana.mod', path: '/admin?tab=listings' },
  ...createListScenes({ name: 'my-listings', user: 'tobi', path: '/my-listings' }, '/me/listings'),
  { name: 'detail-error', ...rental, failingEndpoint: /^\/listings\/./ },
  { name: 'photo-viewer', ...rental, actions: createPressAction(/photo 1/i) },
  {
    name: 'editor-discard',
    ...editor,
    async actions(page) {
      await page.getByLabel('Title').fill('Aputure 600d');
      await pressButton(page, 'Close');
    },
  },
];

export default scenes;
