import type { Handle } from '@/dev/seed/people';
import type { OrderSummary } from '@/lib/api/generated';
import { listListings, listLocations, listOrders } from '@/lib/api/generated/sdk.gen';

import { SUSPENDED_HANDLE } from '../../seed/steps/reports';
import { createPressAction, createTabAction, scrollDown } from '../actions';
import { createListScenes, type Scene, type SceneContext } from '../scene';

async function getListingId(context: SceneContext, query: string): Promise<string> {
  const { data } = await listListings({ client: context.getUser('meher').client, query: { query } });
  return data.items[0]!.id;
}

async function getLocationCheckoutPath(context: SceneContext): Promise<string> {
  const { client } = context.getUser('meher');
  const dates = { startDate: context.getDateFromToday(45), endDate: context.getDateFromToday(46) };
  const { data } = await listLocations({ client, query: dates });
  return `/checkout/location/${data.items[0]!.id}?${new URLSearchParams(dates)}`;
}

async function findOrder(
  context: SceneContext,
  user: Handle,
  isMatch: (order: OrderSummary) => boolean,
): Promise<OrderSummary> {
  const { data } = await listOrders({ client: context.getUser(user).client, query: { limit: 50 } });
  const order = data.items.find(isMatch);
  if (!order) throw new Error(`no seeded order of ${user} matches ${isMatch.toString()}`);
  return order;
}

function createOrderScene(
  name: string,
  user: Handle,
  isMatch: (order: OrderSummary) => boolean,
  subpath = '',
): Scene {
  return {
    name,
    user,
    path: async (context) => `/orders/${(await findOrder(context, user, isMatch)).id}${subpath}`,
  };
}

const saleCheckout = {
  path: async (context: SceneContext) =>
    `/checkout/listing/${await getListingId(context, '50 mm prime lens')}`,
};
const isInProgress = ({ status }: OrderSummary): boolean => status === 'in_progress';
const isDisputed = ({ status }: OrderSummary): boolean => status === 'disputed';

const scenes: Scene[] = [
  ...createListScenes({ name: 'list', user: 'meher', path: '/orders' }, '/orders'),
  { name: 'to-do', user: 'tobi', path: '/orders', actions: createTabAction(/To do/) },
  { name: 'list-suspended', user: SUSPENDED_HANDLE, path: '/orders' },
  { name: 'checkout-sale', user: 'meher', ...saleCheckout },
  {
    name: 'checkout-short-balance',
    user: 'sam.rivera',
    ...saleCheckout,
    actions: (page) => scrollDown(page, 600),
  },
  {
    name: 'checkout-rental',
    user: 'meher',
    path: async (context) =>
      `/checkout/listing/${await getListingId(context, 'LED softbox pair')}?startDate=${context.getDateFromToday(45)}&endDate=${context.getDateFromToday(47)}`,
  },
  { name: 'checkout-location', user: 'meher', path: getLocationCheckoutPath },
  createOrderScene('payment', 'meher', ({ actions }) => actions.includes('pay'), '/payment'),
  createOrderScene('detail-in-progress', 'meher', isInProgress),
  {
    ...createOrderScene('detail-confirm', 'meher', isInProgress),
    actions: createPressAction('Confirm received'),
  },
  createOrderScene('detail-request', 'tobi', ({ actions }) => actions.includes('accept')),
  {
    ...createOrderScene('detail-completed', 'meher', ({ status }) => status === 'completed'),
    actions: (page) => scrollDown(page, 600),
  },
  createOrderScene('detail-disputed', 'tobi', isDisputed),
  { name: 'dispute-queue', user: 'dana.mod', path: '/admin?tab=disputes' },
  createOrderScene('dispute-form', 'meher', isInProgress, '/dispute'),
  createOrderScene('review-form', 'meher', ({ actions }) => actions.includes('review'), '/review'),
  {
    name: 'item-reviews',
    user: 'meher',
    path: async (context) => `/reviews/${await getListingId(context, 'Cinema camera kit')}`,
  },
  { ...createOrderScene('detail-loading', 'meher', isInProgress), loadingEndpoint: /^\/orders\/./ },
  {
    name: 'checkout-service',
    user: 'meher',
    path: async (context) => `/checkout/listing/${await getListingId(context, 'Edit and colour grade')}`,
  },
];

export default scenes;
