import { screen } from '@testing-library/react-native';

import { ListingQueue } from '@/app/market/listing-queue';

import { buildPage } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { renderComponent } from '../support/render';
import { buildListing } from './builders';

const DECISION_ROUTE = 'POST /admin/catalog-items/{itemId}/decision';

async function approveListing(decisionReply) {
  const firstPage = buildPage([buildListing({ status: 'pending_review', version: 3 })]);
  const editedPage = buildPage([
    buildListing({ status: 'pending_review', version: 4, title: 'Three softboxes' }),
  ]);
  const api = new FakeApi()
    .on('GET /admin/listings', firstPage, editedPage)
    .on(DECISION_ROUTE, decisionReply);
  const { user } = await renderComponent(<ListingQueue />, { api });
  await user.press(await screen.findByRole('button', { name: 'Approve' }));
  await user.press(await screen.findByRole('button', { name: 'Confirm: Approve' }));
  return api;
}

test('an approval names the version on screen', async () => {
  const api = await approveListing({});

  await screen.findByText('Approved and live.');

  expect(api.getLastRequest(DECISION_ROUTE).body).toEqual({ isApproved: true, version: 3, note: '' });
});

test('an edit made during the review is shown', async () => {
  await approveListing(apiError(409, 'item_changed'));

  expect(await screen.findByText('Three softboxes')).toBeOnTheScreen();
});
