import { act, screen } from '@testing-library/react-native';

import { buildAccount } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

const suspendedAccount = buildAccount({ status: 'suspended' });

afterEach(() => jest.useRealTimers());

test('an account_restricted error replaces the app with the reason for the suspension', async () => {
  const api = new FakeApi()
    .on('GET /feed', apiError(403, 'account_restricted'))
    .on('GET /me', suspendedAccount)
    .on('GET /me/suspension', { note: 'Repeated spam.', createdAt: '2020-06-01T12:00:00Z' });

  await renderScreen('Feed', { api });

  expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
  expect(await screen.findByText('Repeated spam.')).toBeOnTheScreen();
});

test('a restored account leaves the suspension screen without a focus change', async () => {
  jest.useFakeTimers();
  const { api } = await renderScreen('Feed', { account: suspendedAccount });
  await screen.findByText('Account suspended');
  api.on('GET /me', buildAccount());

  await act(() => jest.advanceTimersByTimeAsync(16_000));

  expect(screen.queryByText('Account suspended')).toBeNull();
});

test('a restricted account cannot open a profile', async () => {
  await renderScreen('Profile', { account: suspendedAccount, params: { userId: 'user-sam' } });

  expect(await screen.findByText('Your account is restricted')).toBeOnTheScreen();
});

test('an account that is being deleted reaches its orders and wallet', async () => {
  const funds = { hasActivePromotions: false, hasOpenOrders: true, hasWalletFunds: true };
  const api = new FakeApi().on('GET /me/outstanding-funds', funds);

  await renderScreen('Feed', { api, account: buildAccount({ status: 'deleting' }) });

  expect(await screen.findByText('Deleting your account')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^(Orders|Wallet)$/ })).toHaveLength(2);
});
