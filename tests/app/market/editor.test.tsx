import { screen, waitFor } from '@testing-library/react-native';

import { simulateRestart } from '../support/app-state';
import { buildMedia, buildPage, buildPickedMedia } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildListing, buildSaleListing } from './builders';

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

function renderSavedListing(listing, updateReply = listing) {
  const api = new FakeApi()
    .on('GET /listings/{listingId}', listing)
    .on('PUT /listings/{listingId}', updateReply);
  return renderScreen('ListingEditor', { api, params: { listingId: 'listing-1' } });
}

test('an empty form names every missing field at once', async () => {
  const { user } = await renderScreen('ListingEditor');

  await pressButton(user, 'Submit for review');

  const messages = [
    'Add at least 1 photo.',
    'Add a title.',
    'Choose a category.',
    'Choose the condition.',
    'Enter an amount.',
  ];
  for (const message of messages) expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a new rental is sent with its day rate and then opened', async () => {
  const listing = buildListing({ status: 'pending_review' });
  const api = new FakeApi()
    .on('POST /media', buildMedia({ key: 'photo-1' }))
    .on('POST /listings', listing)
    .on('GET /listings/{listingId}', listing);
  const { user, services } = await renderScreen('ListingEditor', { api });
  services.mediaPicker.pickMedia.mockResolvedValue([buildPickedMedia()]);

  await user.press(await screen.findByText('Rent out'));
  await pressButton(user, 'Add photos');
  await chooseDialogAction(user, 'Choose from library');
  await screen.findByText('Cover');
  await user.paste(screen.getByLabelText('Title'), 'LED softbox pair');
  await user.press(screen.getByRole('radio', { name: 'Lighting' }));
  await user.press(screen.getByRole('radio', { name: 'Good' }));
  await user.paste(screen.getByLabelText('Day rate'), '19.99');
  await pressButton(user, 'Submit for review');

  await waitFor(() => expect(getCurrentRoute().name).toBe('ListingDetail'));
  expect(api.getLastRequest('POST /listings').body).toMatchObject({
    mode: 'rent',
    ratePerDayMinor: 1999,
    category: 'lighting',
    photoKeys: ['photo-1'],
    cityId: 1275339,
  });
});

test('a draft survives a restart', async () => {
  const { user, unmount } = await renderScreen('ListingEditor');
  await user.paste(await screen.findByLabelText('Title'), 'Carbon tripod');

  await unmount();
  await simulateRestart();
  await renderScreen('ListingEditor');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Carbon tripod');
});

test('an edit leaves out a quantity that was not changed', async () => {
  const { api, user } = await renderSavedListing(buildSaleListing());

  await user.paste(await screen.findByLabelText('Price'), '90');
  await pressButton(user, 'Save changes');

  await screen.findByText('Listing saved.');
  const { priceMinor, quantity } = api.getLastRequest('PUT /listings/{listingId}').body;
  expect({ priceMinor, quantity }).toEqual({ priceMinor: 9000, quantity: undefined });
});

test('an edit adds a blocked date to the saved ones', async () => {
  const { api, user } = await renderSavedListing(buildListing());

  await pressButton(user, /^Blocked dates/);
  await user.press(await screen.findByLabelText(/ 10 June 2099/));
  await pressButton(user, 'Done');
  await pressButton(user, 'Save changes');

  await screen.findByText('Listing saved.');
  expect(api.getLastRequest('PUT /listings/{listingId}').body.blockedDates).toEqual([
    '2099-06-10',
    '2099-06-15',
  ]);
});

test('a failed save keeps the input', async () => {
  const failure = apiError(409, 'dates_unavailable', {
    blockedDates: 'includes a date that an order reserves',
  });
  const { user } = await renderSavedListing(buildListing(), failure);

  await user.paste(await screen.findByLabelText('Day rate'), '25');
  await pressButton(user, 'Save changes');

  expect(await screen.findByText("Those dates aren't available. Pick different ones.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Day rate')).toHaveDisplayValue('25');
});

test('My listings shows the new status after an archive', async () => {
  const api = new FakeApi()
    .on('GET /me/listings', buildPage([buildListing()]), buildPage([buildListing({ status: 'archived' })]))
    .on('POST /catalog-items/{itemId}/archive', {});
  const { user } = await renderScreen('MyListings', { api });

  await pressButton(user, 'Options for LED softbox pair');
  await chooseDialogAction(user, /^Archive/);

  // The other match is the filter chip.
  await waitFor(() => expect(screen.getAllByText('Archived')).toHaveLength(2));
});
