import { screen } from '@testing-library/react-native';

import { InMemoryChatServer } from '@/dev/stand-ins/in-memory-chat-server';

import { buildPage, buildUser, CURRENT_USER_ID } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

export const LENA = buildUser();

/** Returns an in-memory chat server, and an API that reads the thread with Lena from it. */
export function createChatBackend() {
  const server = new InMemoryChatServer(CURRENT_USER_ID);
  const thread = { user: LENA, isArchived: false, readSequence: 0, otherReadSequence: 0, otherReadAt: null };
  const listThreads = () =>
    server
      .listMessages(LENA.id)
      .slice(0, 1)
      .map((lastMessage) => ({ user: LENA, isArchived: false, unreadCount: 1, lastMessage }));
  const api = new FakeApi()
    .on('GET /threads', () => buildPage(listThreads()))
    .on('GET /threads/{userId}', thread)
    .on('GET /threads/{userId}/messages', () => buildPage(server.listMessages(LENA.id)));
  return { server, api, services: { createChatSocket: server.createSocket } };
}

export async function renderThread(backend = createChatBackend(), options = {}) {
  const view = await renderScreen('Thread', { ...backend, params: { userId: LENA.id }, ...options });
  await screen.findByLabelText('Message');
  return { ...view, server: backend.server };
}

export async function sendText(user, text: string) {
  await user.paste(screen.getByLabelText('Message'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

export function getStoredTexts(server: InMemoryChatServer) {
  return server.messages.map(({ text }) => text);
}
