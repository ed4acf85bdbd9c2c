import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMedia, buildPage } from '../support/builders';
import { apiError } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { createChatBackend, LENA, renderThread, sendText } from './support';

const LISTING = { subjectType: 'listing', subjectId: 'listing-1' };
const CARD = {
  title: 'LED softbox pair',
  subtitle: 'Pasadena',
  image: buildMedia(),
  postKind: null,
  priceMinor: 2000,
  isPricePerDay: true,
  expiresAt: null,
};

function renderThreadWith(content) {
  const backend = createChatBackend();
  backend.server.storeIncomingMessage(LENA.id, content);
  return renderThread(backend);
}

test('an incoming message appears and is marked read', async () => {
  const { server } = await renderThread();

  await act(async () => server.deliverIncomingMessage(LENA.id, { text: 'Rolling' }));

  expect(await screen.findByText('Rolling')).toBeOnTheScreen();
  await waitFor(() => expect(server.readSequences.get(LENA.id)).toBe(1));
});

test('a message whose event was dropped is fetched when the next one shows the gap', async () => {
  const { server } = await renderThreadWith({ text: 'One' });
  await screen.findByText('One');
  server.storeIncomingMessage(LENA.id, { text: 'Two' });

  await act(async () => server.deliverIncomingMessage(LENA.id, { text: 'Three' }));

  await screen.findByText('Two');
  expect(screen.getAllByText(/^(One|Two|Three)$/).map((text) => text.props.children)).toEqual([
    'Three',
    'Two',
    'One',
  ]);
});

test('a last message whose event was dropped is fetched on the unread event', async () => {
  const { server } = await renderThreadWith({ text: 'One' });
  await screen.findByText('One');
  server.storeIncomingMessage(LENA.id, { text: 'Two' });

  await act(async () =>
    server.eventListeners['thread:unread']({ userId: LENA.id, unreadCount: 1, lastSequence: 2 }),
  );

  expect(await screen.findByText('Two')).toBeOnTheScreen();
});

test('a read receipt replaces the sent status', async () => {
  const { user, server } = await renderThread();
  await sendText(user, 'Hello');
  await screen.findByText(/^Sent /);
  const readAt = new Date(2027, 5, 9, 10, 4).toISOString();

  await act(async () => server.eventListeners['message:read']({ userId: LENA.id, sequence: 1, readAt }));

  expect(await screen.findByText('Read 10:04')).toBeOnTheScreen();
});

test('earlier messages load with the cursor of the last page', async () => {
  const backend = createChatBackend();
  const older = backend.server.storeIncomingMessage(LENA.id, {
    text: 'Older',
    createdAt: '2020-06-09T12:00:00Z',
  });
  const newer = backend.server.storeIncomingMessage(LENA.id, { text: 'Newer' });
  backend.api.on('GET /threads/{userId}/messages', ({ query }) =>
    query.cursor === 'page-2' ? buildPage([older]) : buildPage([newer], 'page-2'),
  );
  const { user } = await renderThread(backend);

  await user.press(await screen.findByRole('button', { name: 'Load earlier messages' }));

  await screen.findByText('Older');
  expect(screen.getAllByRole('heading', { name: /^(Today|9 Jun 2020)$/ })).toHaveLength(2);
});

test('a text over the limit cannot be sent, and says why', async () => {
  const { user } = await renderThread();

  await user.paste(screen.getByLabelText('Message'), 'a'.repeat(2001));

  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a shared listing shows its price and opens its screen', async () => {
  const { user } = await renderThreadWith({ sharedSubject: LISTING, sharedCard: CARD });

  await user.press(await screen.findByText('$20 / day · Pasadena'));

  expect(getCurrentRoute()).toEqual({ name: 'ListingDetail', params: { listingId: 'listing-1' } });
});

test.each([
  ['location', { name: 'LocationDetail', params: { locationId: 'subject-1' } }],
  ['casting_call', { name: 'CastingCallDetail', params: { castingCallId: 'subject-1' } }],
])('a shared %s opens its screen', async (subjectType, expectedRoute) => {
  const sharedSubject = { subjectType, subjectId: 'subject-1' };
  const { user } = await renderThreadWith({ sharedSubject, sharedCard: { ...CARD, title: 'Salt Road' } });

  await user.press(await screen.findByText('Salt Road'));

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('a cached card of an expired story shows as unavailable', async () => {
  const sharedCard = { ...CARD, postKind: 'story', expiresAt: '2020-01-01T00:00:00Z' };

  await renderThreadWith({ sharedSubject: { subjectType: 'post', subjectId: 'post-1' }, sharedCard });

  expect(await screen.findByText("This post isn't available.")).toBeOnTheScreen();
});

test('the menu of a received message offers Report and Block', async () => {
  const { user } = await renderThreadWith({ text: 'Pay me outside the app' });

  await user.longPress(await screen.findByText('Pay me outside the app'));

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block Lena Ortiz' })).toBeOnTheScreen();
});

test('a thread with a blocked user has no composer', async () => {
  const backend = createChatBackend();
  backend.api.on('GET /threads/{userId}', apiError(404, 'not_found'));

  await renderScreen('Thread', { ...backend, params: { userId: LENA.id } });

  expect(await screen.findByText("This conversation isn't available")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
