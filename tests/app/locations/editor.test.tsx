import { screen, waitFor } from '@testing-library/react-native';

import { buildCity, buildPage } from '../support/builders';
import { networkError } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { buildLocation, createLocationsApi, EXACT_ADDRESS } from './builders';

const SAVED_LOCATION = buildLocation({ exactAddress: EXACT_ADDRESS });
const PLACE = {
  kind: 'street_address',
  label: '20 Main Street, Pasadena',
  latitude: 34.15,
  longitude: -118.14,
  city: buildCity(),
};

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function renderSavedLocation(updateReply = SAVED_LOCATION) {
  const api = createLocationsApi([SAVED_LOCATION])
    .on('GET /addresses', buildPage([PLACE]))
    .on('PUT /locations/{locationId}', updateReply);
  const { user } = await renderScreen('LocationEditor', { api, params: { locationId: 'location-1' } });

  async function typeAddress(text) {
    await pressButton(user, /^Address/);
    await user.paste(await screen.findByLabelText('Search addresses'), text);
  }

  async function saveAndGetBody() {
    await pressButton(user, 'Save changes');
    return waitFor(() => api.getLastRequest('PUT /locations/{locationId}').body);
  }

  return { user, typeAddress, saveAndGetBody };
}

test('an empty form names every missing field at once', async () => {
  const { user } = await renderScreen('LocationEditor');

  await pressButton(user, 'Submit for review');

  const messages = [
    'Add at least 3 photos.',
    'Add a title.',
    'Choose a style.',
    'Add the address.',
    'Set the pin.',
    'Enter an amount.',
    'Enter the number of people, such as 25.',
  ];
  for (const message of messages) expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an unchanged form sends the exact pin, not the public point', async () => {
  const { saveAndGetBody } = await renderSavedLocation();

  expect(await saveAndGetBody()).toMatchObject({
    latitude: 34.0418,
    longitude: -118.2333,
    dailyRateMinor: 85000,
    crewCapacity: 25,
    blockedDates: ['2099-06-15'],
  });
});

test('a suggested address moves the pin', async () => {
  const { user, typeAddress, saveAndGetBody } = await renderSavedLocation();

  await typeAddress('20 main');
  await user.press(await screen.findByText('20 Main Street, Pasadena'));

  expect(await saveAndGetBody()).toMatchObject({ address: '20 Main Street, Pasadena', latitude: 34.15 });
});

test('a freely typed address keeps the pin', async () => {
  const { user, typeAddress, saveAndGetBody } = await renderSavedLocation();

  await typeAddress('Gate 4, Old Quarry');
  await user.press(await screen.findByText('Use “Gate 4, Old Quarry”'));

  expect(await saveAndGetBody()).toMatchObject({ address: 'Gate 4, Old Quarry', latitude: 34.0418 });
});

test('a failed save keeps the input', async () => {
  const { user } = await renderSavedLocation(networkError);
  await user.paste(await screen.findByLabelText('Title'), 'Renamed loft');

  await pressButton(user, 'Save changes');

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed loft');
});
