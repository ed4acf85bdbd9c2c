import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildUser } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

const REVOKE_ROUTE = 'DELETE /me/login-sessions/{sessionId}';

async function signOutOtherDevice(reply) {
  const times = { lastActiveAt: '2020-06-02T12:00:00Z', createdAt: '2020-06-01T12:00:00Z' };
  const sessions = [
    { id: 'session-1', deviceName: 'iPhone', isCurrent: true, ...times },
    { id: 'session-2', deviceName: 'Pixel 9', isCurrent: false, ...times },
  ];
  const api = new FakeApi().on('GET /me/login-sessions', buildPage(sessions)).on(REVOKE_ROUTE, reply);
  const { user } = await renderScreen('Devices', { api });
  await user.press(await screen.findByRole('button', { name: 'Sign out Pixel 9' }));
  await chooseDialogAction(user, 'Sign out');
}

test('a device that is signed out leaves the list', async () => {
  await signOutOtherDevice(null);

  await waitFor(() => expect(screen.queryByText('Pixel 9')).not.toBeOnTheScreen());
  expect(screen.getByText('This device')).toBeOnTheScreen();
});

test('a device stays listed when signing it out fails', async () => {
  await signOutOtherDevice(apiError(503, 'service_unavailable'));

  expect(await screen.findByText(/Setfolk is unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('Pixel 9')).toBeOnTheScreen();
});

test('an unblocked user leaves the list', async () => {
  const api = new FakeApi()
    .addDefault('GET /me/blocks', buildPage([buildUser({ displayName: 'Sam Rivera' })]))
    .on('DELETE /users/{userId}/block', null);
  const { user } = await renderScreen('BlockedUsers', { api });
  await user.press(await screen.findByRole('button', { name: 'Unblock Sam Rivera' }));
  api.on('GET /me/blocks', buildPage([]));

  await chooseDialogAction(user, 'Unblock');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
