import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { TransferQueue } from '@/app/wallet/transfer-queue';

import { buildPage, buildUser } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderComponent, renderScreen } from '../support/render';
import { BANK_DETAILS, buildTransfer, buildWallet } from './builders';

jest.mock('expo-clipboard');

const TRANSFER_ROUTE = 'GET /wallet/transfers/{transferId}';
const WITHDRAWAL_ROUTE = 'POST /wallet/withdrawals';

function renderTransfer(...replies) {
  const api = new FakeApi().on(TRANSFER_ROUTE, ...replies).on('POST /wallet/top-ups/{transferId}/cancel', {});
  return renderScreen('BankTransfer', { api, params: { transferId: 'transfer-1' } });
}

function renderWithdraw(wallet, reply = buildTransfer({ kind: 'withdrawal' })) {
  return renderScreen('Withdraw', {
    api: new FakeApi().on('GET /wallet', wallet).on(WITHDRAWAL_ROUTE, reply),
  });
}

test('a top-up by bank transfer shows its instructions', async () => {
  const api = new FakeApi().on('POST /wallet/top-ups', buildTransfer()).on(TRANSFER_ROUTE, buildTransfer());
  const { user } = await renderScreen('TopUp', { api });

  await user.press(screen.getByRole('button', { name: '$100' }));
  await user.press(screen.getByRole('button', { name: 'Add money' }));

  expect(await screen.findByText('Setfolk Ltd, account 12345678')).toBeOnTheScreen();
  expect(api.getLastRequest('POST /wallet/top-ups').body).toEqual({ amountMinor: 10000 });
});

test('the reference can be copied', async () => {
  const { user } = await renderTransfer(buildTransfer());

  await user.press(await screen.findByRole('button', { name: 'Copy reference' }));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7M2P9QX4A');
});

test('a pending top-up can be cancelled', async () => {
  const { user } = await renderTransfer(buildTransfer(), buildTransfer({ status: 'cancelled' }));

  await user.press(await screen.findByRole('button', { name: 'Cancel top-up' }));
  await chooseDialogAction(user, 'Cancel top-up');

  expect(await screen.findByText('Nothing was added to your wallet.')).toBeOnTheScreen();
});

test('a confirmed top-up leads back to the payment of its order', async () => {
  const returnTo = { subjectType: 'order', subjectId: 'order-1' } as const;
  const { user } = await renderTransfer(buildTransfer({ status: 'confirmed', returnTo }));

  await user.press(await screen.findByRole('button', { name: 'Continue to checkout' }));

  expect(getCurrentRoute()).toEqual({ name: 'OrderPayment', params: { orderId: 'order-1' } });
});

test('"Withdraw all" sends the available balance to the last bank account', async () => {
  const { api, user } = await renderWithdraw(
    buildWallet({ availableMinor: 15000, lastBankDetails: BANK_DETAILS }),
  );

  await user.press(await screen.findByRole('button', { name: 'Withdraw all' }));
  await user.press(screen.getByRole('button', { name: 'Request withdrawal' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('BankTransfer'));
  expect(api.getLastRequest(WITHDRAWAL_ROUTE).body).toEqual({
    amountMinor: 15000,
    bankDetails: BANK_DETAILS,
  });
});

test('a withdrawal above the balance is explained', async () => {
  const refusal = apiError(409, 'insufficient_balance', { shortfallMinor: '100' });
  const { user } = await renderWithdraw(buildWallet({ lastBankDetails: BANK_DETAILS }), refusal);

  await user.type(await screen.findByLabelText('Amount'), '201');
  await user.press(screen.getByRole('button', { name: 'Request withdrawal' }));

  expect(await screen.findByText("That's more than your available balance.")).toBeOnTheScreen();
});

test('an empty wallet has no withdrawal form', async () => {
  await renderWithdraw(buildWallet({ availableMinor: 0 }));

  expect(await screen.findByText('Nothing to withdraw yet')).toBeOnTheScreen();
});

test('a moderator confirms a top-up', async () => {
  const decisionRoute = 'POST /admin/transfers/{transferId}/decision';
  const api = new FakeApi()
    .on('GET /admin/transfers', buildPage([{ ...buildTransfer(), user: buildUser() }]), buildPage([]))
    .on(decisionRoute, null);
  const { user } = await renderComponent(<TransferQueue />, { api });

  await user.press(await screen.findByRole('button', { name: 'Mark received' }));
  await user.press(await screen.findByRole('button', { name: 'Confirm: Mark received' }));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(api.getLastRequest(decisionRoute).body).toEqual({ isConfirmed: true, note: '' });
});
