import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildCurrentUser, CURRENT_USER_ID } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { InMemoryChatServer } from '@/dev/stand-ins/in-memory-chat-server';
import { getCurrentRoute, renderScreen } from '../support/render';

const unverifiedAccount = buildAccount({ profile: buildCurrentUser({ verified: false }) });

function buildVerification(request) {
  return {
    latestRequest: {
      id: 'request-1',
      note: '',
      createdAt: '2020-06-01T12:00:00Z',
      decidedAt: null,
      ...request,
    },
  };
}

function renderStatus(request, services?) {
  const api = new FakeApi().on('GET /me/verification', buildVerification(request));
  return renderScreen('Verification', { api, account: unverifiedAccount, services });
}

test('a pending request cannot be sent again', async () => {
  await renderStatus({ status: 'pending' });

  await screen.findByText('In review');

  expect(screen.queryByRole('button', { name: /request/i })).not.toBeOnTheScreen();
});

test('a decision appears when its notification arrives', async () => {
  const server = new InMemoryChatServer(CURRENT_USER_ID);
  const { api } = await renderStatus({ status: 'pending' }, { createChatSocket: server.createSocket });
  await screen.findByText('In review');
  api.on(
    'GET /me/verification',
    buildVerification({ status: 'approved', decidedAt: '2020-06-02T12:00:00Z' }),
  );

  await act(() => server.eventListeners['notification:changed']());

  expect(await screen.findByText("You're verified")).toBeOnTheScreen();
});

test("a rejection shows the moderator's note and offers a new request", async () => {
  const { user } = await renderStatus({
    status: 'rejected',
    note: 'Blurred.',
    decidedAt: '2020-06-02T12:00:00Z',
  });
  expect(await screen.findByText('Blurred.')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Send a new request' }));

  expect(getCurrentRoute().name).toBe('VerificationRequest');
});

test('an approval refetches an account that is cached as unverified', async () => {
  const { api } = await renderStatus({ status: 'approved', decidedAt: '2020-06-02T12:00:00Z' });

  await waitFor(() => expect(api.getLastRequest('GET /me')).toBeDefined());
});

test('a request needs a photo', async () => {
  const { user } = await renderScreen('VerificationRequest');

  await user.press(screen.getByRole('button', { name: 'Send for review' }));

  expect(await screen.findByText('Add at least 1 photo.')).toBeOnTheScreen();
});
