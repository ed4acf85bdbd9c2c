import { screen } from '@testing-library/react-native';

import { buildCurrentUser, CURRENT_USER_ID } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildListing, buildQuote, buildSaleListing } from './builders';

const DATES = { startDate: '2099-06-09', endDate: '2099-06-11' };
const THREE_DAY_QUOTE = buildQuote({ dayCount: 3, amountMinor: 6000, feeMinor: 300, totalMinor: 6300 });

function renderDetail(listing, { quote = THREE_DAY_QUOTE, dates = {} } = {}) {
  const api = new FakeApi()
    .on('GET /listings/{listingId}', listing)
    .on('GET /catalog-items/{itemId}/quote', quote);
  return renderScreen('ListingDetail', { api, params: { listingId: 'listing-1', ...dates } });
}

test('a sale shows its total with the fee and its seller rating', async () => {
  await renderDetail(buildSaleListing());

  expect(await screen.findAllByText('$105.00')).toHaveLength(2);
  expect(screen.getByText('Seller · Rated 4.8 from 4 reviews')).toBeOnTheScreen();
});

test("chosen dates show the server's total", async () => {
  const { api, user } = await renderDetail(buildListing());

  await user.press(await screen.findByLabelText(/ 9 June 2099/));
  await user.press(screen.getByLabelText(/ 11 June 2099/));

  expect(await screen.findByText('$20.00 × 3 days')).toBeOnTheScreen();
  expect(api.getLastRequest('GET /catalog-items/{itemId}/quote').query).toEqual(DATES);
});

test('Rent opens Checkout with the dates', async () => {
  const { user } = await renderDetail(buildListing(), { dates: DATES });

  await user.press(await screen.findByRole('button', { name: 'Rent' }));

  const params = {
    targetType: 'listing',
    targetId: 'listing-1',
    startDate: '2099-06-09',
    endDate: '2099-06-11',
  };
  expect(getCurrentRoute()).toEqual({ name: 'Checkout', params });
});

test('a blocked date cannot be chosen', async () => {
  await renderDetail(buildListing());

  expect(await screen.findByLabelText(/ 15 June 2099/)).toBeDisabled();
});

test('unavailable dates are explained and cannot be ordered', async () => {
  await renderDetail(buildListing(), { quote: apiError(409, 'dates_unavailable'), dates: DATES });

  expect(await screen.findAllByText("Those dates aren't available. Pick different ones.")).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Choose dates' })).toBeOnTheScreen();
});

test('a sold-out listing cannot be bought', async () => {
  await renderDetail(buildSaleListing({ quantity: 0 }));

  expect(await screen.findByRole('button', { name: 'Sold out' })).toBeDisabled();
});

test('the seller of a rejected listing sees the note and no verified badge', async () => {
  const owner = { ownerId: CURRENT_USER_ID, owner: buildCurrentUser() };
  await renderDetail(buildListing({ ...owner, status: 'rejected', rejectionNote: 'The photo is blurred.' }));

  expect(await screen.findByText('The photo is blurred.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit and resubmit' })).toBeOnTheScreen();
  expect(screen.queryByText('Verified')).toBeNull();
});

test('a hidden listing says that it is unavailable', async () => {
  await renderDetail(apiError(404, 'not_found'));

  expect(await screen.findByText("This listing isn't available")).toBeOnTheScreen();
});
