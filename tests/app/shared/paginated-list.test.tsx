import { useInfiniteQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { PaginatedList } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { listLoginSessionsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';

import { buildPage } from '../support/builders';
import { apiError, FakeApi, timeoutError } from '../support/fake-api';
import { renderComponent } from '../support/render';

const ROUTE = 'GET /me/login-sessions';
const PHONE = { id: '1', deviceName: 'Phone' };
const TABLET = { id: '2', deviceName: 'Tablet' };

function DeviceList() {
  const query = useInfiniteQuery({ ...listLoginSessionsInfiniteOptions(), ...cursorPagination });
  return (
    <PaginatedList
      testID="list"
      query={query}
      renderItem={(device) => <Text>{device.deviceName}</Text>}
      skeleton={<SkeletonRows />}
      emptyState={<EmptyState title="No devices" />}
    />
  );
}

test('the skeleton shows until the first page arrives', async () => {
  await renderComponent(<DeviceList />, { api: new FakeApi().on(ROUTE, () => new Promise(() => {})) });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an empty first page shows the empty state', async () => {
  await renderComponent(<DeviceList />, { api: new FakeApi().on(ROUTE, buildPage([])) });

  expect(await screen.findByText('No devices')).toBeOnTheScreen();
});

test('reaching the end loads the next page with its cursor', async () => {
  const api = new FakeApi().on(ROUTE, buildPage([PHONE], 'cursor-1'), buildPage([TABLET]));
  await renderComponent(<DeviceList />, { api });

  expect(await screen.findByText('Tablet')).toBeOnTheScreen();
  expect(api.getRequests(ROUTE).map((request) => request.query)).toEqual([{}, { cursor: 'cursor-1' }]);
});

test('Retry reloads after an error', async () => {
  const api = new FakeApi().on(ROUTE, apiError(429, 'rate_limited'), buildPage([PHONE]));
  const { user } = await renderComponent(<DeviceList />, { api });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Phone')).toBeOnTheScreen();
});

test('a failed next page keeps the items and can be retried', async () => {
  const api = new FakeApi().on(ROUTE, buildPage([PHONE], 'cursor-1'), timeoutError, buildPage([TABLET]));
  const { user } = await renderComponent(<DeviceList />, { api });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Tablet')).toBeOnTheScreen();
  expect(screen.getByText('Phone')).toBeOnTheScreen();
});

test('a list opened offline says so and loads on reconnect', async () => {
  const api = new FakeApi().on(ROUTE, buildPage([PHONE]));
  const { services } = await renderComponent(<DeviceList />, { api, isOnline: false });
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();

  await act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText('Phone')).toBeOnTheScreen();
});

test('pull to refresh reloads the first page only', async () => {
  const api = new FakeApi().on(
    ROUTE,
    buildPage([PHONE], 'cursor-1'),
    buildPage([TABLET]),
    buildPage([PHONE], 'cursor-2'),
    () => new Promise(() => {}),
  );
  await renderComponent(<DeviceList />, { api });
  await screen.findByText('Tablet');

  await act(() => screen.getByTestId('list').props.refreshControl.props.onRefresh());

  await waitFor(() => expect(screen.queryByText('Tablet')).toBeNull());
  expect(screen.getByText('Phone')).toBeOnTheScreen();
});

test('cached items disappear once access to the list is lost', async () => {
  const api = new FakeApi().on(ROUTE, buildPage([PHONE]), apiError(403, 'forbidden'));
  await renderComponent(<DeviceList />, { api });
  await screen.findByText('Phone');

  await act(() => invalidateOperations('listLoginSessions'));

  expect(await screen.findByText("You don't have access to that.")).toBeOnTheScreen();
  expect(screen.queryByText('Phone')).toBeNull();
});
