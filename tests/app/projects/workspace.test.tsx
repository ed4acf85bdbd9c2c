import { screen, waitFor } from '@testing-library/react-native';

import { findOrderProjectLink } from '@/app/projects/project-queries';

import { buildLocation } from '../locations/builders';
import { buildOrder } from '../orders/builders';
import { buildPage, buildUser } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildTransfer, buildWallet } from '../wallet/builders';
import {
  buildBreakdown,
  buildCredit,
  buildOwnProject,
  buildScene,
  createProjectApi,
  PROJECT_PARAMS as params,
} from './builders';

const SUGGESTIONS_ROUTE = 'GET /projects/project-1/location-suggestions';
const PAYMENT_ROUTE = 'POST /projects/project-1/payment';

function buildPayableProject() {
  return buildOwnProject({
    orders: [{ order: buildOrder({ status: 'accepted' }), locationName: null }],
    budget: { targetMinor: 5000, requestedMinor: 0, toPayMinor: 6300, paidMinor: 0 },
  });
}

async function confirmPayment(api) {
  const { user } = await renderScreen('ProjectDetail', { api, params });
  await user.press(await screen.findByRole('button', { name: 'Pay accepted' }));
  await user.press(await screen.findByRole('button', { name: 'Pay $63.00' }));
  return user;
}

async function payAcceptedOrders(reply) {
  const api = createProjectApi(buildPayableProject()).on(PAYMENT_ROUTE, reply);
  await confirmPayment(api);
  return api;
}

test('scenes are grouped by location name', async () => {
  const scenes = [
    buildScene(),
    buildScene({ locationName: 'HALL' }),
    buildScene({ characterNames: ['DEV'] }),
  ];
  const api = createProjectApi(buildOwnProject({ breakdown: buildBreakdown(scenes) }));

  await renderScreen('ProjectDetail', { api, params });

  expect(await screen.findByText('Scenes 1, 3 · Mara, Dev')).toBeOnTheScreen();
});

test("a suggestion opens with the project's dates and link", async () => {
  const location = buildLocation({ id: 'location-1', title: 'Cannery floor' });
  const api = createProjectApi().on(SUGGESTIONS_ROUTE, buildPage([location]));
  const { user } = await renderScreen('ProjectDetail', { api, params });

  await user.press(await screen.findByText('Cannery floor'));

  expect(getCurrentRoute().params).toEqual({
    locationId: 'location-1',
    startDate: '2099-06-15',
    endDate: '2099-06-17',
    linkedProjectId: 'project-1',
    breakdownName: 'WAREHOUSE',
  });
});

test('rebooking a declined order keeps its project and location name', async () => {
  const order = buildOrder({ status: 'declined', targetType: 'location', targetId: 'location-1' });
  const project = buildOwnProject({ orders: [{ order, locationName: 'WAREHOUSE' }] });
  const api = createProjectApi(project).on('GET /orders/order-1', order);
  const { user } = await renderScreen('ProjectDetail', { api, params });
  await user.press(await screen.findByRole('tab', { name: 'Bookings' }));
  await user.press(await screen.findByText(order.title));

  await user.press(await screen.findByRole('button', { name: 'Choose other dates' }));

  expect(getCurrentRoute()).toEqual({
    name: 'LocationDetail',
    params: { locationId: 'location-1', linkedProjectId: 'project-1', breakdownName: 'WAREHOUSE' },
  });
});

test("a deleted project's order has no project link", async () => {
  const api = createProjectApi(buildPayableProject()).on('DELETE /projects/project-1', null);
  const { user } = await renderScreen('ProjectDetail', { api, params });
  await user.press(await screen.findByRole('button', { name: 'Project options' }));
  api.on('GET /projects/project-1', apiError(404, 'not_found'));

  await chooseDialogAction(user, 'Delete project');
  await chooseDialogAction(user, 'Delete project');

  await screen.findByText('Project deleted.');
  expect(findOrderProjectLink('order-1')).toEqual({});
});

test('failed suggestions can be retried', async () => {
  const api = createProjectApi().on(SUGGESTIONS_ROUTE, apiError(429, 'rate_limited'), buildPage([]));
  const { user } = await renderScreen('ProjectDetail', { api, params });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(
    await screen.findByText('No matching location near Los Angeles is free on your dates.'),
  ).toBeOnTheScreen();
});

test.each([
  ['public', 'Mara in Low Tide'],
  ['private', 'Casting Mara'],
])('a character of a %s project prefills a call titled "%s"', async (visibility, expectedTitle) => {
  const api = createProjectApi({ ...buildOwnProject(), visibility });
  const { user } = await renderScreen('ProjectDetail', { api, params });

  await user.press(await screen.findByRole('tab', { name: 'Cast' }));
  await user.press(await screen.findByRole('button', { name: 'Cast Mara' }));

  expect(await screen.findByDisplayValue(expectedTitle)).toBeOnTheScreen();
});

test('the budget says how far it is over its target', async () => {
  const { user } = await renderScreen('ProjectDetail', {
    api: createProjectApi(buildPayableProject()),
    params,
  });

  await user.press(await screen.findByRole('tab', { name: 'Budget' }));

  expect(await screen.findByText('$13.00 over your $50.00 target')).toBeOnTheScreen();
});

test('Pay accepted sends the total that the user saw', async () => {
  const api = await payAcceptedOrders(null);

  await waitFor(() => expect(api.getLastRequest(PAYMENT_ROUTE)?.body).toEqual({ totalMinor: 6300 }));
});

test('a short balance opens Top up with the shortfall', async () => {
  await payAcceptedOrders(apiError(409, 'insufficient_balance', { shortfallMinor: '300' }));

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'TopUp', params: { amountMinor: 300 } }),
  );
});

async function openTopUp() {
  const api = createProjectApi(buildPayableProject())
    .on('GET /wallet', buildWallet({ availableMinor: 6000 }))
    .on(PAYMENT_ROUTE, apiError(409, 'insufficient_balance', { shortfallMinor: '300' }))
    .on('POST /wallet/top-ups', () => {
      api.on('GET /wallet', buildWallet({ availableMinor: 6300 }));
      return buildTransfer({ status: 'confirmed' });
    });
  const user = await confirmPayment(api);
  await screen.findByRole('button', { name: 'Add money' });
  return { api, user };
}

test('the payment sheet reopens after a top-up, without paying', async () => {
  const { api, user } = await openTopUp();

  await user.press(screen.getByRole('button', { name: 'Add money' }));

  expect(await screen.findByRole('button', { name: 'Pay $63.00' })).toBeOnTheScreen();
  expect(api.getRequests(PAYMENT_ROUTE)).toHaveLength(1);
});

test('the payment sheet stays closed after an abandoned top-up', async () => {
  const { user } = await openTopUp();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  await screen.findByRole('button', { name: 'Pay accepted' });
  expect(screen.queryByText('Pay accepted bookings')).toBeNull();
});

test('another user sees the team and no workspace', async () => {
  const credits = [buildCredit({ isConfirmed: true, needsConfirmation: false })];
  const api = createProjectApi({ ...buildOwnProject(), owner: buildUser(), workspace: null, credits });

  await renderScreen('ProjectDetail', { api, params });

  expect(await screen.findByText('Mara')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Budget' })).toBeNull();
});
