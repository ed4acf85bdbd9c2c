import { screen } from '@testing-library/react-native';

import { OrderDetailScreen } from '@/app/orders/order-detail-screen';

import { buildAccount, buildCurrentUser, buildPage } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderComponent, renderScreen } from '../support/render';
import { buildOrder, buildStep } from './builders';

const ORDER_ROUTE = 'GET /orders/{orderId}';
const ACTION_ROUTE = 'POST /orders/{orderId}/actions';
const params = { orderId: 'order-1' };

function renderOrder(order) {
  return renderScreen('OrderDetail', { api: new FakeApi().on(ORDER_ROUTE, order), params });
}

function buildRequest() {
  const deadlineAt = new Date(Date.now() + 5.5 * 60 * 60 * 1000).toISOString();
  return buildOrder({
    status: 'requested',
    role: 'seller',
    actions: ['accept', 'decline'],
    needsAction: true,
    deadlineAt,
  });
}

test('an order offers only the actions that the server lists', async () => {
  await renderOrder(buildOrder({ actions: ['open_dispute'] }));

  expect(await screen.findByRole('button', { name: 'Open dispute' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Confirm received|Cancel order/ })).toBeNull();
});

test('the timeline shows future steps with their deadlines', async () => {
  const futureSteps = [
    buildStep({ status: 'in_progress' }),
    buildStep({ status: 'completed', dueAt: '2099-06-15T10:00:00Z' }),
  ];
  await renderOrder(buildOrder({ timeline: [...buildOrder().timeline, ...futureSteps] }));

  expect(await screen.findByLabelText('In progress, not yet, Starts on 9 Jun 2099')).toBeOnTheScreen();
  expect(screen.getByText(/^When you confirm, or on 15 Jun 2099/)).toBeOnTheScreen();
});

test('a delivery shows its address', async () => {
  await renderOrder(buildOrder({ fulfillment: 'delivery', deliveryAddress: '12 Alder Street' }));

  expect(await screen.findByText('12 Alder Street')).toBeOnTheScreen();
});

test.each([
  ['shared', { address: '410 Mill Street', latitude: 34, longitude: -118 }, '410 Mill Street'],
  ['withheld', apiError(404, 'not_found'), /^The exact address appears here once/],
])("a booking shows that the location's address is %s", async (_state, reply, expectedText) => {
  const api = new FakeApi()
    .on(ORDER_ROUTE, buildOrder({ kind: 'booking', targetType: 'location' }))
    .on('GET /locations/{locationId}/address', reply);
  await renderScreen('OrderDetail', { api, params });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['confirm_receipt', 'Confirm received', /releases \$60\.00 to Tobi Ade/],
  ['cancel', 'Cancel order', '$63.00, including the fee, goes back to your wallet now.'],
])('%s says what happens to the money first', async (action, label, expectedMessage) => {
  const { api, user } = await renderOrder(buildOrder({ actions: [action] }));

  await user.press(await screen.findByRole('button', { name: label }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests(ACTION_ROUTE)).toEqual([]);
});

test('a refused action shows the current order', async () => {
  const api = new FakeApi()
    .on(ORDER_ROUTE, buildRequest(), buildOrder({ status: 'cancelled' }))
    .on(ACTION_ROUTE, apiError(409, 'order_action_unavailable'));
  const { user } = await renderScreen('OrderDetail', { api, params });

  await user.press(await screen.findByRole('button', { name: 'Accept' }));
  await user.press(await screen.findByRole('button', { name: 'Yes, accept' }));

  expect(await screen.findByText('Nothing was charged')).toBeOnTheScreen();
});

test("an order opens the other party's profile", async () => {
  const { user } = await renderOrder(buildOrder());

  await user.press(await screen.findByText('Tobi Ade'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Profile', params: { userId: 'user-tobi' } });
});

test('a declined rental leads its buyer back to the listing', async () => {
  const { user } = await renderOrder(buildOrder({ status: 'declined' }));

  await user.press(await screen.findByRole('button', { name: 'Choose other dates' }));

  expect(getCurrentRoute()).toEqual({ name: 'ListingDetail', params: { listingId: 'listing-1' } });
});

test("the buyer's note comes before the timeline and the price", async () => {
  await renderOrder({ ...buildRequest(), note: 'Night shoot' });

  const [firstText] = await screen.findAllByText(/^(Night shoot|Paid|Not paid yet)$/);

  expect(firstText).toHaveTextContent('Night shoot');
});

test('a suspended user can finish an order but not message', async () => {
  const api = new FakeApi().on(ORDER_ROUTE, buildOrder({ actions: ['confirm_receipt'] }));
  const account = buildAccount({ status: 'suspended' });
  await renderComponent(<OrderDetailScreen route={{ params }} />, { api, account });

  expect(await screen.findByRole('button', { name: 'Confirm received' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message Tobi Ade' })).toBeNull();
});

test('a request in the list counts down', async () => {
  await renderScreen('Orders', { api: new FakeApi().on('GET /orders', buildPage([buildRequest()])) });

  expect(await screen.findByText('Accept or decline this request · 5 hours left')).toBeOnTheScreen();
});

test('a request is declined from the list with a reason', async () => {
  const declinedOrder = buildOrder({ status: 'declined' });
  const api = new FakeApi()
    .on('GET /orders', buildPage([buildRequest()]), buildPage([declinedOrder]))
    .on(ACTION_ROUTE, declinedOrder);
  const { user } = await renderScreen('Orders', { api });

  await user.press(await screen.findByRole('button', { name: 'Decline' }));
  await user.paste(await screen.findByLabelText('Reason (optional)'), 'In for repair');
  await user.press(screen.getByRole('button', { name: 'Yes, decline' }));

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(api.getLastRequest(ACTION_ROUTE).body).toEqual({ action: 'decline', note: 'In for repair' });
});

test.each([
  ['Selling', { role: 'seller' }, 'No sales yet'],
  ['To do', { needsAction: 'true' }, "You're all caught up"],
])('the %s tab filters the orders', async (label, expectedQuery, expectedTitle) => {
  const { api, user } = await renderScreen('Orders', { api: new FakeApi().on('GET /orders', buildPage([])) });

  await user.press(screen.getByRole('tab', { name: label }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(api.getLastRequest('GET /orders').query).toEqual(expectedQuery);
});

test("a vendor's orders open on Selling", async () => {
  const account = buildAccount({ profile: buildCurrentUser({ role: 'Vendor' }) });

  await renderScreen('Orders', { api: new FakeApi().on('GET /orders', buildPage([])), account });

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});

function createSellerApi() {
  const sales = [buildOrder({ role: 'seller' })];
  return new FakeApi().on('GET /orders', ({ query }) => buildPage(query.role === 'seller' ? sales : []));
}

test('a user with sales and no purchases opens on Selling', async () => {
  await renderScreen('Orders', { api: createSellerApi() });

  expect(await screen.findByText('LED softbox pair')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Selling' })).toBeSelected();
});

test('an empty tab that the user selects stays open', async () => {
  const { user } = await renderScreen('Orders', { api: createSellerApi() });
  await screen.findByText('LED softbox pair');

  await user.press(screen.getByRole('tab', { name: 'Buying' }));

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});
