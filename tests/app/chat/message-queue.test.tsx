import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession, startSession } from '@/lib/auth/session';
import { getSession } from '@/lib/auth/session-store';

import { simulateRestart } from '../support/app-state';
import { buildAccount, buildCurrentUser, buildMedia, buildPickedMedia } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { createChatBackend, getStoredTexts, renderThread, sendText } from './support';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function setOnline(services, isOnline: boolean) {
  return act(async () => services.connectivity.setOnline(isOnline));
}

test('a message written offline shows "Sending…" and is sent on reconnect', async () => {
  const { user, services, server } = await renderThread();
  await setOnline(services, false);
  await sendText(user, 'On my way');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  await setOnline(services, true);

  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(getStoredTexts(server)).toEqual(['On my way']);
});

test('three queued messages arrive once each, in order, after the token expires and an acknowledgement is lost', async () => {
  const { user, services, server, api } = await renderThread();
  api.on('POST /auth/refresh', NEW_TOKENS);
  await setOnline(services, false);
  for (const text of ['One', 'Two', 'Three']) await sendText(user, text);
  server.expireToken('access-1');
  server.dropNextAcknowledgement();

  await setOnline(services, true);

  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(getStoredTexts(server)).toEqual(['One', 'Two', 'Three']);
});

test('the queue survives a restart', async () => {
  const backend = createChatBackend();
  const { user, services } = await renderThread(backend);
  await setOnline(services, false);
  await sendText(user, 'Before the restart');

  await simulateRestart();
  await renderThread(backend);

  await screen.findByText(/^Sent /);
  expect(getStoredTexts(backend.server)).toEqual(['Before the restart']);
});

test("a signed-out user's queued message is neither stored nor sent for the next user", async () => {
  const { user, services, server, api } = await renderThread();
  await setOnline(services, false);
  await sendText(user, 'Private note');

  await act(endSession);
  api.on('GET /me', buildAccount({ id: 'user-ben', profile: buildCurrentUser({ id: 'user-ben' }) }));
  await setOnline(services, true);
  await act(() => startSession(NEW_TOKENS));
  await waitFor(() => expect(server.isConnected).toBe(true));

  expect(server.messages).toEqual([]);
  expect(screen.queryByText('Private note')).toBeNull();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'Private note',
  );
});

test('a refused message shows its reason and is sent by Retry', async () => {
  const { user, server } = await renderThread();
  server.refuseNextMessage('recipient_unavailable');
  await sendText(user, 'Hello');
  await screen.findByText("Not sent. This account can't receive your messages.");

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  await screen.findByText(/^Sent /);
  expect(getStoredTexts(server)).toEqual(['Hello']);
});

test('a refused message does not hold back the next one', async () => {
  const { user, server } = await renderThread();
  server.refuseNextMessage('rate_limited');

  await sendText(user, 'Refused');
  await sendText(user, 'Accepted');

  await screen.findByText(/^Sent /);
  expect(getStoredTexts(server)).toEqual(['Accepted']);
});

test('a photo chosen offline is uploaded and sent on reconnect', async () => {
  const { user, services, server, api } = await renderThread();
  api.on('POST /media', buildMedia());
  services.mediaPicker.pickMedia.mockResolvedValue([buildPickedMedia()]);
  await setOnline(services, false);
  await user.press(screen.getByLabelText('Add a photo or listing'));
  await chooseDialogAction(user, 'Choose from library');
  await screen.findByLabelText('Photo from You');

  await setOnline(services, true);

  await screen.findByText(/^Sent /);
  expect([api.getRequests('POST /media').length, server.messages.length]).toEqual([1, 1]);
});

test('a revoked login session signs out when its socket closes', async () => {
  const backend = createChatBackend();
  backend.api.on('POST /auth/refresh', apiError(401, 'unauthenticated'));
  await renderScreen('Threads', backend);

  await act(async () => backend.server.expireToken('access-1'));

  await waitFor(() => expect(getSession()).toBeNull());
});
