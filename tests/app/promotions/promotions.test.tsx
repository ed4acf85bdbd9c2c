import { screen, waitFor } from '@testing-library/react-native';

import { buildPost } from '../posts/builders';
import { buildPage } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildEstimate, buildPromotion, ownPost } from './builders';

const ESTIMATE_ROUTE = 'GET /posts/{postId}/promotion-estimate';
const CREATE_ROUTE = 'POST /posts/{postId}/promotions';

function renderPromote({ estimate = buildEstimate(), reply = buildPromotion() } = {}) {
  const api = new FakeApi()
    .on('GET /posts/{postId}', ownPost)
    .on('GET /promotions/{promotionId}', buildPromotion())
    .on(ESTIMATE_ROUTE, estimate)
    .on(CREATE_ROUTE, reply);
  return renderScreen('Promote', { api, params: { postId: ownPost.id } });
}

function renderDetail(api = new FakeApi()) {
  api.on('GET /promotions/{promotionId}', buildPromotion());
  return renderScreen('PromotionDetail', { api, params: { promotionId: 'promotion-1' } });
}

test('paying sends the chosen terms and opens the promotion', async () => {
  const { api, user } = await renderPromote();

  await user.press(await screen.findByRole('checkbox', { name: 'Director' }));
  await user.press(screen.getByRole('button', { name: 'Pay $10.00' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('PromotionDetail'));
  expect(api.getLastRequest(CREATE_ROUTE).body).toEqual({ budgetMinor: 1000, days: 7, roles: ['Director'] });
});

test('the estimate follows the audience', async () => {
  const { api, user } = await renderPromote();
  await screen.findByText('Up to 120 people');
  api.on(ESTIMATE_ROUTE, buildEstimate({ maxViewerCount: 9 }));

  await user.press(screen.getByRole('checkbox', { name: 'Director' }));

  expect(await screen.findByText('Up to 9 people')).toBeOnTheScreen();
});

test('a short balance opens Top up with the shortfall', async () => {
  const { user } = await renderPromote({
    reply: apiError(409, 'insufficient_balance', { shortfallMinor: '400' }),
  });

  await user.press(await screen.findByRole('button', { name: 'Pay $10.00' }));

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'TopUp', params: { amountMinor: 400 } }),
  );
});

test('a budget below one impression a day names the minimum', async () => {
  const { user } = await renderPromote({ estimate: buildEstimate({ impressionPriceMinor: 200 }) });

  await user.press(await screen.findByRole('button', { name: 'Pay' }));

  expect(await screen.findByText('Enter at least $14.00 for 7 days.')).toBeOnTheScreen();
});

test('a post that is being promoted leads to its results', async () => {
  const { user } = await renderPromote({ estimate: buildEstimate({ activePromotionId: 'promotion-1' }) });

  await user.press(await screen.findByRole('button', { name: 'See results' }));

  expect(await screen.findByText('$0.42 of $10.00 spent')).toBeOnTheScreen();
});

test("the chart gives each day's impressions to a screen reader", async () => {
  await renderDetail();

  expect(await screen.findByLabelText(/^10 Jun.*: 30 impressions$/)).toBeOnTheScreen();
});

test('stopping shows the refund', async () => {
  const stoppedPromotion = buildPromotion({ status: 'ended', endReason: 'stopped', refundedMinor: 958 });
  const { user } = await renderDetail(
    new FakeApi().on('POST /promotions/{promotionId}/stop', stoppedPromotion),
  );

  await user.press(await screen.findByRole('button', { name: 'Stop promotion' }));
  await chooseDialogAction(user, 'Stop and refund');

  expect(await screen.findByText('You stopped this promotion.')).toBeOnTheScreen();
  expect(screen.getByText('$9.58')).toBeOnTheScreen();
});

test("the post picker leaves out a private group's post", async () => {
  const privatePost = buildPost({ id: 'post-2', caption: 'Members only', group: { isPrivate: true } });
  const api = new FakeApi().on('GET /users/{userId}/posts', buildPage([ownPost, privatePost]));

  await renderScreen('PromotionPostPicker', { api });

  expect(await screen.findByLabelText(ownPost.caption)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Members only')).toBeNull();
});
