import { screen, waitFor } from '@testing-library/react-native';

import { DisputeQueue } from '@/app/orders/dispute-queue';

import { moderatorAccount } from '../moderation/builders';
import { buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderComponent, renderScreen } from '../support/render';
import { buildDispute, buildOrder } from './builders';

const params = { orderId: 'order-1' };

function createApi(order) {
  return new FakeApi().on('GET /orders/{orderId}', order);
}

test('a dispute needs a reason', async () => {
  const api = createApi(buildOrder({ actions: ['open_dispute'] }));
  const { user } = await renderScreen('DisputeForm', { api, params });

  await user.press(await screen.findByRole('button', { name: 'Submit dispute' }));

  expect(await screen.findByText('Describe what happened.')).toBeOnTheScreen();
});

test('the other party responds to a dispute', async () => {
  const responseRoute = 'POST /orders/{orderId}/dispute/response';
  const order = buildOrder({ status: 'disputed', actions: ['respond_to_dispute'], dispute: buildDispute() });
  const { api, user } = await renderScreen('DisputeForm', {
    api: createApi(order).on(responseRoute, order),
    params,
  });

  await user.paste(await screen.findByLabelText('What happened?'), 'It arrived bent.');
  await user.press(screen.getByRole('button', { name: 'Send response' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderDetail'));
  expect(api.getLastRequest(responseRoute).body).toEqual({ response: 'It arrived bent.', photoKeys: [] });
});

test("a decided dispute shows who got the money and the moderator's note", async () => {
  const dispute = buildDispute({ status: 'resolved_seller', decisionNote: 'The photos show the damage.' });
  await renderScreen('OrderDetail', { api: createApi(buildOrder({ status: 'completed', dispute })), params });

  expect(await screen.findByText('$60.00 paid to Tobi Ade')).toBeOnTheScreen();
  expect(screen.getByText('Moderator: The photos show the damage.')).toBeOnTheScreen();
});

test('a moderator refunds the buyer of an overdue dispute', async () => {
  const decisionRoute = 'POST /admin/disputes/{disputeId}/decision';
  const disputeCase = { ...buildDispute({ isOverdue: true }), order: buildOrder(), timeline: [] };
  const api = new FakeApi()
    .on('GET /admin/disputes', buildPage([disputeCase]), buildPage([]))
    .on(decisionRoute, null);
  const { user } = await renderComponent(<DisputeQueue />, { api });
  await screen.findByText('Overdue');

  await user.press(screen.getByRole('button', { name: 'Refund buyer' }));
  await user.paste(await screen.findByLabelText('Note'), 'No proof of damage.');
  await user.press(screen.getByRole('button', { name: 'Confirm: Refund buyer' }));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(api.getLastRequest(decisionRoute).body).toEqual({ inFavorOf: 'buyer', note: 'No proof of damage.' });
});

test('a moderator opens the history of the party who did not open the dispute', async () => {
  const order = buildOrder();
  const disputeCase = { ...buildDispute({ openerId: order.buyerId }), order, timeline: [] };
  const api = new FakeApi().on('GET /admin/disputes', buildPage([disputeCase]));
  const { user } = await renderScreen('AdminQueue', {
    api,
    account: moderatorAccount,
    params: { tab: 'disputes' },
  });

  await user.press(await screen.findByText('Tobi Ade'));

  expect(getCurrentRoute()).toMatchObject({ name: 'UserHistory', params: { userId: order.sellerId } });
});
