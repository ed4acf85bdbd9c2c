import { screen } from '@testing-library/react-native';

import { formatHistoryPeriod } from '@/app/wallet/history-periods';
import { WalletScreen } from '@/app/wallet/wallet-screen';

import { buildAccount, buildPage } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderComponent, renderScreen } from '../support/render';
import { buildTxn, buildWallet } from './builders';

function createApi(wallet = buildWallet(), txns = [buildTxn()]) {
  return new FakeApi().on('GET /wallet', wallet).on('GET /wallet/transactions', buildPage(txns));
}

test('the wallet shows the money on its way', async () => {
  await renderScreen('Wallet', { api: createApi(buildWallet({ incomingMinor: 24000 })) });

  expect(await screen.findByText('$240.00 on its way from open orders')).toBeOnTheScreen();
});

test('a held payout says when it becomes available', async () => {
  const heldFunds = [
    { orderId: 'order-2', title: 'Drone', amountMinor: 5000, availableAt: '2099-06-15T12:00:00Z' },
  ];
  await renderScreen('Wallet', { api: createApi(buildWallet({ availableMinor: 15000, heldFunds })) });

  expect(await screen.findByText(/^Available on 1[56] Jun 2099/)).toBeOnTheScreen();
  expect(screen.getByText('$150.00 available now')).toBeOnTheScreen();
});

test('transactions of one period share a heading', async () => {
  const txns = [
    buildTxn(),
    buildTxn({ id: 'txn-2' }),
    buildTxn({ id: 'txn-3', createdAt: '2026-04-12T12:00:00Z' }),
  ];
  await renderScreen('Wallet', { api: createApi(buildWallet(), txns) });

  expect(await screen.findAllByText('May 2026')).toHaveLength(1);
  expect(screen.getByText('April 2026')).toBeOnTheScreen();
});

test.each([
  ['2027-06-07T00:00:00', 'This week'],
  ['2027-06-06T23:59:00', 'Last week'],
  ['2027-05-30T23:59:00', 'May 2027'],
])('on Wednesday 9 June, %s is in the period "%s"', (timestamp, expectedPeriod) => {
  expect(formatHistoryPeriod(timestamp, new Date(2027, 5, 9))).toBe(expectedPeriod);
});

test('a payment opens its order', async () => {
  const { user } = await renderScreen('Wallet', { api: createApi() });

  await user.press(await screen.findByText('−$63.00'));

  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

test('a suspended user can withdraw but not top up', async () => {
  await renderComponent(<WalletScreen />, {
    api: createApi(),
    account: buildAccount({ status: 'suspended' }),
  });

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Top up' })).toBeNull();
});

test('a balance that fails to load can be retried', async () => {
  const api = createApi().on('GET /wallet', apiError(429, 'rate_limited'), buildWallet());
  const { user } = await renderScreen('Wallet', { api });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('$200.00')).toBeOnTheScreen();
});
