import { act, screen, waitFor } from '@testing-library/react-native';

import { chooseDialogAction } from '../support/dialogs';
import { renderScreen } from '../support/render';
import { createChatBackend, LENA } from './support';

async function renderWithUnreadThread(name, params?) {
  const backend = createChatBackend();
  backend.server.storeIncomingMessage(LENA.id, { text: 'Call time is 6' });
  const view = await renderScreen(name, { ...backend, params });
  await screen.findByText('Lena Ortiz');
  return { ...view, server: backend.server };
}

test('a long press archives a thread', async () => {
  const { user, api } = await renderWithUnreadThread('Threads');
  api.on('PATCH /threads/{userId}', { isArchived: true });

  await user.longPress(screen.getByText('Call time is 6'));
  await chooseDialogAction(user, 'Archive');

  await screen.findByText('Conversation archived.');
  expect(api.getLastRequest('PATCH /threads/{userId}').body).toEqual({ isArchived: true });
});

test('a long press marks a thread read', async () => {
  const { user, server } = await renderWithUnreadThread('Threads');

  await user.longPress(screen.getByText('Call time is 6'));
  await chooseDialogAction(user, 'Mark read');

  await waitFor(() => expect(server.readSequences.get(LENA.id)).toBe(1));
});

test('a listed thread that was never opened has a composer offline', async () => {
  const { user, services } = await renderWithUnreadThread('Threads');
  await act(async () => services.connectivity.setOnline(false));

  await user.press(screen.getByText('Call time is 6'));

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('Share sends the subject and the note to the chosen person', async () => {
  const sharedSubject = { subjectType: 'post', subjectId: 'post-1' };
  const { user, server } = await renderWithUnreadThread('Share', sharedSubject);

  await user.press(screen.getByRole('checkbox', { name: 'Lena Ortiz' }));
  await user.paste(screen.getByPlaceholderText('Add a note (optional)'), 'Look at this');
  await user.press(screen.getByRole('button', { name: 'Send to Lena Ortiz' }));

  await waitFor(() => expect(server.messages[1]).toMatchObject({ text: 'Look at this', sharedSubject }));
});
