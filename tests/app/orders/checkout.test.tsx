import { act, screen, waitFor } from '@testing-library/react-native';

import { buildQuote } from '../market/builders';
import { simulateRestart } from '../support/app-state';
import { apiError, FakeApi, timeoutError } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildTransfer, buildWallet } from '../wallet/builders';
import { buildCheckout, buildOrder } from './builders';

const SHORT_BALANCE = apiError(409, 'insufficient_balance', { shortfallMinor: '2500' });
const DATES = { startDate: '2099-06-09', endDate: '2099-06-11' };

function createApi(...orderReplies) {
  return new FakeApi()
    .on('GET /checkout', buildCheckout())
    .on('GET /wallet', buildWallet())
    .on('GET /orders/{orderId}', buildOrder())
    .on('POST /orders', ...(orderReplies.length > 0 ? orderReplies : [buildOrder()]));
}

function renderCheckout(api, dates = {}) {
  return renderScreen('Checkout', {
    api,
    params: { targetType: 'listing', targetId: 'listing-1', ...dates },
  });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

function waitForRoute(expectedName) {
  return waitFor(() => expect(getCurrentRoute().name).toBe(expectedName));
}

test('paying for a sale sends the shown total and opens the order', async () => {
  const { api, user } = await renderCheckout(createApi());

  await pressButton(user, 'Pay $105.00');

  await waitForRoute('OrderDetail');
  expect(api.getLastRequest('POST /orders').body).toEqual({
    targetId: 'listing-1',
    totalMinor: 10500,
    fulfillment: 'pickup',
    note: '',
  });
});

test('a delivery needs an address', async () => {
  const { api, user } = await renderCheckout(createApi());

  await user.press(await screen.findByRole('radio', { name: /Delivery/ }));
  await pressButton(user, 'Pay $105.00');

  expect(await screen.findByText('Add the address to deliver to.')).toBeOnTheScreen();
  expect(api.getRequests('POST /orders')).toEqual([]);
});

test('a short balance leads to Top up with the shortfall, and back with the input kept', async () => {
  const api = createApi(SHORT_BALANCE).on('POST /wallet/top-ups', buildTransfer({ status: 'confirmed' }));
  const { user } = await renderCheckout(api);
  await user.paste(await screen.findByLabelText('Note to Tobi Ade (optional)'), 'After 6 pm');

  await pressButton(user, 'Pay $105.00');
  await pressButton(user, 'Add money');

  await waitForRoute('Checkout');
  expect(api.getLastRequest('POST /wallet/top-ups').body).toEqual({
    amountMinor: 2500,
    returnTo: { subjectType: 'listing', subjectId: 'listing-1' },
  });
  expect(screen.getByDisplayValue('After 6 pm')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a changed price is explained before it can be paid', async () => {
  const quote = buildQuote({ dayCount: null, amountMinor: 12000, feeMinor: 600, totalMinor: 12600 });
  const api = createApi(apiError(409, 'price_changed')).on(
    'GET /checkout',
    buildCheckout(),
    buildCheckout({ quote }),
  );
  const { user } = await renderCheckout(api);

  await pressButton(user, 'Pay $105.00');

  expect(await screen.findByText('The total was $105.00 and is now $126.00.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay $126.00' })).toBeOnTheScreen();
});

test('a retry after a lost response keeps its idempotency key, even after an edit', async () => {
  const { api, user } = await renderCheckout(
    createApi(timeoutError, apiError(409, 'idempotency_key_reused')),
  );
  await pressButton(user, 'Pay $105.00');
  await screen.findByText(/That took too long/);

  await user.paste(screen.getByLabelText('Note to Tobi Ade (optional)'), 'After 6 pm');
  await pressButton(user, 'Pay $105.00');

  await waitForRoute('Orders');
  const [firstKey, secondKey] = api
    .getRequests('POST /orders')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('paying is blocked while offline', async () => {
  const { api, services, user } = await renderCheckout(createApi());
  await screen.findByText('$200.00 available');

  await act(async () => services.connectivity.setOnline(false));
  await pressButton(user, 'Pay $105.00');

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(api.getRequests('POST /orders')).toEqual([]);
});

test('a location request sends its dates, purpose and crew size', async () => {
  const api = createApi().on('GET /checkout', buildCheckout({ kind: 'booking', fulfillmentOptions: [] }));
  const { user } = await renderCheckout(api, DATES);

  await user.paste(await screen.findByLabelText('What are you shooting?'), 'Music video');
  await user.paste(screen.getByLabelText('Crew size'), ' 12');
  await pressButton(user, 'Send request');

  await waitForRoute('OrderDetail');
  expect(api.getLastRequest('POST /orders').body).toMatchObject({
    ...DATES,
    purpose: 'Music video',
    crewSize: 12,
  });
});

test('unavailable dates are explained', async () => {
  await renderCheckout(createApi().on('GET /checkout', apiError(409, 'dates_unavailable')), DATES);

  expect(await screen.findByText("Those dates aren't available. Pick different ones.")).toBeOnTheScreen();
});

test('an accepted order is paid from its detail screen', async () => {
  const paymentRoute = 'POST /orders/{orderId}/payment';
  const api = createApi()
    .on('GET /orders/{orderId}', buildOrder({ status: 'accepted', actions: ['pay', 'cancel'] }))
    .on(paymentRoute, buildOrder());
  const { user } = await renderScreen('OrderDetail', { api, params: { orderId: 'order-1' } });

  await pressButton(user, 'Pay now');
  await pressButton(user, 'Pay $63.00');

  await waitForRoute('OrderDetail');
  expect(api.getLastRequest(paymentRoute).body).toEqual({ totalMinor: 6300 });
});

test('after a lost response and a restart, checkout warns and keeps its idempotency key', async () => {
  const { api, user } = await renderCheckout(createApi(timeoutError, buildOrder()));
  await pressButton(user, 'Pay $105.00');
  await screen.findByText(/That took too long/);

  await simulateRestart();
  await renderCheckout(api);
  await screen.findByText('Your last attempt may have gone through');
  await pressButton(user, 'Pay $105.00');

  await waitForRoute('OrderDetail');
  const keys = api.getRequests('POST /orders').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
