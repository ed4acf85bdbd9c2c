import { screen } from '@testing-library/react-native';

import { formatFullDate, getMonthRange, getTodayDate } from '@/lib/format/dates';

import { buildOrder } from '../orders/builders';
import { buildPage, buildUser } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

function buildBooking(title, date) {
  return buildOrder({ id: title, title, kind: 'booking', role: 'seller', startDate: date, endDate: date });
}

test("the list holds the requests for the owner's locations", async () => {
  const request = buildOrder({
    role: 'seller',
    status: 'requested',
    needsAction: true,
    actions: ['accept', 'decline'],
  });
  const api = new FakeApi().on('GET /orders', buildPage([request]));

  await renderScreen('BookingRequests', { api });

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  expect(api.getLastRequest('GET /orders').query).toEqual({
    role: 'seller',
    targetType: 'location',
    status: 'requested',
  });
});

test('a request names its verified guest with the badge', async () => {
  const request = buildOrder({ role: 'seller', status: 'requested', buyer: buildUser({ verified: true }) });

  await renderScreen('BookingRequests', { api: new FakeApi().on('GET /orders', buildPage([request])) });

  expect(await screen.findByText('Lena Ortiz')).toBeOnTheScreen();
  expect(screen.getByLabelText('Verified')).toBeOnTheScreen();
});

test('a booked date from any page narrows the calendar to its bookings', async () => {
  const { startDate, endDate } = getMonthRange(getTodayDate());
  const api = new FakeApi()
    .on('GET /orders', buildPage([]))
    .on('GET /orders/calendar', ({ query }) =>
      query.cursor
        ? buildPage([buildBooking('Warehouse', endDate)])
        : buildPage([buildBooking('Loft', startDate)], 'page-2'),
    );
  const { user } = await renderScreen('BookingRequests', { api });

  await user.press(await screen.findByRole('button', { name: 'See your calendar' }));
  await user.press(await screen.findByRole('button', { name: `${formatFullDate(endDate)}, booked` }));

  expect(screen.getByText('Warehouse')).toBeOnTheScreen();
  expect(screen.queryByText('Loft')).toBeNull();
});

test('the calendar says where to block dates', async () => {
  const api = new FakeApi().on('GET /orders', buildPage([])).on('GET /orders/calendar', buildPage([]));
  const { user } = await renderScreen('BookingRequests', { api });

  await user.press(screen.getByRole('tab', { name: 'Calendar' }));

  expect(await screen.findByText(/^To block dates, edit the location/)).toBeOnTheScreen();
});
