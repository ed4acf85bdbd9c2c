import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

const NO_FUNDS = { hasActivePromotions: false, hasOpenOrders: false, hasWalletFunds: false };

function createApi(funds = NO_FUNDS) {
  return new FakeApi().on('GET /me/outstanding-funds', funds);
}

async function submitDeletion(api: FakeApi) {
  const { user } = await renderScreen('DeleteAccount', { api });
  await user.type(screen.getByLabelText('Current password'), 'my password');
  await user.press(screen.getByRole('button', { name: 'Delete my account' }));
  await chooseDialogAction(user, 'Delete for good');
}

test('an erased account is signed out', async () => {
  const api = createApi().on('POST /me/deletion', { isErased: true });

  await submitDeletion(api);

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(api.getLastRequest('POST /me/deletion')?.body).toEqual({ currentPassword: 'my password' });
});

test('an account with a balance stays signed in to withdraw it', async () => {
  const api = createApi({ ...NO_FUNDS, hasWalletFunds: true });
  api.on('POST /me/deletion', () => {
    api.on('GET /me', buildAccount({ status: 'deleting' }));
    return { isErased: false };
  });

  await submitDeletion(api);

  expect(await screen.findByText('Deleting your account')).toBeOnTheScreen();
  expect(await screen.findByText('You still have money with us')).toBeOnTheScreen();
});

test('an incorrect password is shown under its field', async () => {
  await submitDeletion(createApi().on('POST /me/deletion', apiError(403, 'incorrect_password')));

  expect(await screen.findByText('Check 1 field above.')).toBeOnTheScreen();
});

test('an open order is named before the deletion', async () => {
  await renderScreen('DeleteAccount', { api: createApi({ ...NO_FUNDS, hasOpenOrders: true }) });

  expect(await screen.findByText('A paid order is still open')).toBeOnTheScreen();
});

test('the export is shared as a JSON file', async () => {
  const api = new FakeApi().on('GET /me/export', { profile: null });
  const { user, services } = await renderScreen('Settings', { api });

  await user.press(screen.getByRole('button', { name: /Export my data/ }));

  await waitFor(() =>
    expect(services.fileSharing.shareTextFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^setfolk-data-\d{4}-\d\d-\d\d\.json$/),
      mimeType: 'application/json',
      content: '{\n  "profile": null\n}',
    }),
  );
});

test('a rate-limited export says when to try again', async () => {
  const api = new FakeApi().on('GET /me/export', apiError(429, 'rate_limited'));
  const { user } = await renderScreen('Settings', { api });

  await user.press(screen.getByRole('button', { name: /Export my data/ }));

  expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen();
});
