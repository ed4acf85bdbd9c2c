import { screen, waitFor } from '@testing-library/react-native';

import { ListingResults } from '@/app/market/listing-results';
import { PermissionDeniedError } from '@/lib/device/errors';

import { buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderComponent, renderScreen } from '../support/render';
import { buildListing } from './builders';

function createApi(listings = [buildListing()]) {
  return new FakeApi()
    .on('GET /listings', buildPage(listings))
    .on('GET /listings/{listingId}', buildListing());
}

function waitForSearch(api, expectedQuery) {
  return waitFor(() => expect(api.getLastRequest('GET /listings').query).toMatchObject(expectedQuery));
}

async function renderFilterSheet() {
  const view = await renderScreen('Market', { api: createApi() });
  await view.user.press(await screen.findByRole('button', { name: 'Filters' }));
  const applyFilters = () => view.user.press(screen.getByRole('button', { name: 'Show results' }));
  return { ...view, applyFilters };
}

test('a card opens its listing', async () => {
  const { user } = await renderScreen('Market', { api: createApi() });

  await user.press(await screen.findByText('LED softbox pair'));

  expect(getCurrentRoute()).toEqual({ name: 'ListingDetail', params: { listingId: 'listing-1' } });
});

test('the text and the category are searched together', async () => {
  const { api, user } = await renderScreen('Market', { api: createApi() });

  await user.press(await screen.findByRole('radio', { name: 'Lenses' }));
  await user.paste(screen.getByLabelText('Search gear and services'), ' sigma ');

  await waitForSearch(api, { category: 'lenses', query: 'sigma' });
});

test('the filter sheet searches by mode, price and order', async () => {
  const { api, user, applyFilters } = await renderFilterSheet();

  await user.press(await screen.findByRole('radio', { name: 'Rent' }));
  await user.paste(screen.getByLabelText('Max price'), '19.99');
  await user.press(screen.getByRole('radio', { name: 'Lowest price' }));
  await applyFilters();

  await waitForSearch(api, { modes: 'rent', maxPriceMinor: '1999', sort: 'price_ascending' });
});

test('an inverted price range is refused', async () => {
  const { user, applyFilters } = await renderFilterSheet();

  await user.paste(await screen.findByLabelText('Min price'), '50');
  await user.paste(screen.getByLabelText('Max price'), '20');
  await applyFilters();

  expect(screen.getByText('Enter at least the min price.')).toBeOnTheScreen();
});

test('Near me searches around the device', async () => {
  const { api, user, applyFilters } = await renderFilterSheet();

  await user.press(await screen.findByRole('button', { name: 'Near me' }));
  await user.press(await screen.findByRole('radio', { name: '10 km' }));
  await applyFilters();

  await waitForSearch(api, { latitude: '34.05', longitude: '-118.24', radiusKm: '10' });
});

test('denied location access is explained', async () => {
  const { user, services } = await renderFilterSheet();
  services.deviceLocation.getCurrentPosition.mockRejectedValue(new PermissionDeniedError('location'));

  await user.press(await screen.findByRole('button', { name: 'Near me' }));

  expect(await screen.findByText('Allow location access')).toBeOnTheScreen();
});

test("Nearest without a place measures from the profile's city", async () => {
  const { api, user, applyFilters } = await renderFilterSheet();

  await user.press(await screen.findByRole('radio', { name: 'Nearest' }));
  await applyFilters();

  await waitForSearch(api, { sort: 'distance', latitude: '19.07', longitude: '72.88' });
});

test('an empty filtered result offers to clear the filters', async () => {
  const { user } = await renderScreen('Market', { api: createApi([]) });

  await user.press(await screen.findByRole('radio', { name: 'Props' }));
  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('the Services results search only services', async () => {
  const { api } = await renderComponent(<ListingResults kind="services" query="editor" />, {
    api: createApi(),
  });

  await waitForSearch(api, { modes: 'service', query: 'editor' });
});
