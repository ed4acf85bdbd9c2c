import { screen, waitFor } from '@testing-library/react-native';

import { LocationResults } from '@/app/locations/location-results';

import { getCurrentRoute, renderComponent, renderScreen } from '../support/render';
import { buildLocation, createLocationsApi } from './builders';

async function renderPane(locations = [buildLocation()]) {
  const view = await renderScreen('Market', { api: createLocationsApi(locations) });
  await view.user.press(await screen.findByText('Locations'));
  const pressButton = async (name) => view.user.press(await screen.findByRole('button', { name }));
  const waitForSearch = (expectedQuery) =>
    waitFor(() => expect(view.api.getLastRequest('GET /locations').query).toMatchObject(expectedQuery));
  return { ...view, pressButton, waitForSearch };
}

test('without a map, a card in the list still opens its location', async () => {
  const { user } = await renderPane();
  const card = await screen.findByText('Brick loft');
  expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();

  await user.press(card);

  expect(getCurrentRoute()).toEqual({ name: 'LocationDetail', params: { locationId: 'location-1' } });
});

test('a scene is searched and a result says what matched', async () => {
  const { user, waitForSearch } = await renderPane([
    buildLocation({ matchedTerms: ['warehouse', 'indoor'] }),
  ]);

  await user.paste(screen.getByLabelText('Describe the scene'), 'INT. WAREHOUSE - NIGHT');

  await waitForSearch({ query: 'INT. WAREHOUSE - NIGHT' });
  expect(await screen.findByText('Matches warehouse, indoor')).toBeOnTheScreen();
});

test('the budget chip filters by rate and shows the limit', async () => {
  const { user, pressButton, waitForSearch } = await renderPane();

  await pressButton('Budget');
  await user.paste(await screen.findByLabelText('Max price'), '900');
  await pressButton('Show results');

  await waitForSearch({ maxPriceMinor: '90000' });
  expect(await screen.findByText('Up to $900')).toBeOnTheScreen();
});

test('the filter sheet combines style, crew size and amenities', async () => {
  const { user, pressButton, waitForSearch } = await renderPane();

  await pressButton('Filters');
  await user.press(await screen.findByRole('checkbox', { name: 'Studio' }));
  await user.press(screen.getByRole('radio', { name: '25+' }));
  await user.press(screen.getByRole('checkbox', { name: 'Parking' }));
  await pressButton('Show results');

  await waitForSearch({ styles: 'studio', crewSize: '25', amenities: 'parking' });
});

test('Near me sorts by distance from the device', async () => {
  const { pressButton, waitForSearch } = await renderPane();

  await pressButton('Near me');

  await waitForSearch({ latitude: '34.05', longitude: '-118.24', radiusKm: '50', sort: 'distance' });
});

test('a link starts the search with its scene and dates', async () => {
  const params = { query: 'EXT. BEACH', startDate: '2099-06-09', endDate: '2099-06-11' };

  const { api } = await renderScreen('LocationSearch', { api: createLocationsApi(), params });

  await waitFor(() => expect(api.getLastRequest('GET /locations').query).toEqual(params));
});

test('the Search tab says when nothing is found', async () => {
  await renderComponent(<LocationResults query="submarine" />, { api: createLocationsApi([]) });

  expect(await screen.findByText('No locations found')).toBeOnTheScreen();
});
