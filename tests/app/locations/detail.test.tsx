import { screen } from '@testing-library/react-native';

import { LocationQueue } from '@/app/locations/location-queue';

import { buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { renderComponent, renderScreen } from '../support/render';
import { buildLocation, createLocationsApi, EXACT_ADDRESS } from './builders';

function renderDetail(location) {
  return renderScreen('LocationDetail', {
    api: createLocationsApi([location]),
    params: { locationId: 'location-1' },
  });
}

test('the detail shows amenities, house rules and only the area', async () => {
  await renderDetail(buildLocation());

  for (const text of [
    '3-phase power',
    'No open flame.',
    'Arts District, Los Angeles',
    /exact address after paying/,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a blocked date cannot be chosen', async () => {
  await renderDetail(buildLocation());

  expect(await screen.findByRole('button', { name: /15 June 2099, unavailable/ })).toBeDisabled();
});

test('the detail shows the exact address when the server sends it', async () => {
  await renderDetail(buildLocation({ exactAddress: EXACT_ADDRESS }));

  expect(await screen.findByText('418 Molino Street')).toBeOnTheScreen();
});

test('the queue shows a moderator the address and the pin', async () => {
  const location = buildLocation({ status: 'pending_review', exactAddress: EXACT_ADDRESS });

  await renderComponent(<LocationQueue />, {
    api: new FakeApi().on('GET /admin/locations', buildPage([location])),
  });

  expect(await screen.findByText('418 Molino Street (pin 34.0418, -118.2333)')).toBeOnTheScreen();
});
