import type { Page } from '@playwright/test';

import { sendChatMessage } from '@/dev/scripts/support/chat-socket';
import { followUser, listMessages } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createImageFile, expect, swipeElement, test } from './support';
import { sendText } from './support/chat';

/** Reloads `page` with a filter on the packets that the server sends to its socket. */
async function filterServerPackets(
  page: Page,
  shouldForward: (packet: string, close: () => void) => boolean,
) {
  await page.routeWebSocket(/socket\.io/, (client) => {
    client.connectToServer().onMessage((packet) => {
      if (shouldForward(String(packet), () => void client.close())) client.send(packet);
    });
  });
  await page.reload();
}

test('two users exchange a text and a photo, with a read receipt', async ({ createUser, openApp }) => {
  const [ana, ben] = await Promise.all([createUser(), createUser({ displayName: 'Ben Ito' })]);
  const anaPage = await openApp(ana, `/messages/${ben.id}`);
  const benPage = await openApp(ben, `/messages/${ana.id}`);

  await sendText(anaPage, 'Can you send the frame?');
  await expect(benPage.getByText('Can you send the frame?')).toBeVisible();
  await expect(anaPage.getByText(/^Read \d/)).toBeVisible();

  await benPage.getByLabel('Add a photo or listing').click();
  await chooseFiles(benPage, [await createImageFile()], () =>
    benPage.getByText('Choose from library').click(),
  );
  await anaPage.getByLabel('Photo from Ben Ito').click();
  await expect(anaPage.getByRole('button', { name: 'Close' })).toBeVisible();
});

test('queued messages arrive once each, in order, after token expiry and a lost acknowledgement', async ({
  createUser,
  openApp,
  setOffline,
  advanceClock,
}) => {
  const [ana, ben] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(ana, `/messages/${ben.id}`);
  let hasLostAcknowledgement = false;
  await filterServerPackets(page, (packet, close) => {
    if (hasLostAcknowledgement || !packet.includes('"One"')) return true;
    hasLostAcknowledgement = packet.includes('"status":"sent"');
    if (hasLostAcknowledgement) close();
    return false;
  });
  await expect(page.getByText('Start the conversation')).toBeVisible();

  await setOffline(page, true);
  for (const text of ['One', 'Two', 'Three']) await sendText(page, text);
  await advanceClock({ minutes: 16 });
  await setOffline(page, false);

  await expect(page.getByText('Sending…')).toHaveCount(0, { timeout: 30_000 });
  const { data } = await listMessages({ client: ben.client, path: { userId: ana.id } });
  expect(data.items.map(({ text }) => text)).toEqual(['Three', 'Two', 'One']);
  expect(hasLostAcknowledgement).toBe(true);
});

test('a recipient whose message:new event is dropped ends with the whole thread', async ({
  createUser,
  openApp,
}) => {
  const [ana, ben] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(ben, `/messages/${ana.id}`);
  await filterServerPackets(page, (packet) => !packet.includes('thread:unread') && !packet.includes('"Two"'));
  await sendChatMessage(ana, { recipientId: ben.id, text: 'One' });
  await expect(page.getByText('One', { exact: true })).toBeVisible();

  for (const text of ['Two', 'Three']) await sendChatMessage(ana, { recipientId: ben.id, text });

  await expect(page.getByText(/^(One|Two|Three)$/)).toHaveText(['Three', 'Two', 'One']);
});

test('a swipe archives a thread', async ({ createUser, openApp }) => {
  const [ana, ben] = await Promise.all([createUser(), createUser()]);
  await sendChatMessage(ana, { recipientId: ben.id, text: 'Wrap drinks?' });
  const page = await openApp(ben, '/messages');

  await swipeElement(page.getByRole('button', { name: /Wrap drinks/ }), { x: -170 });
  await page.getByText('Archive', { exact: true }).click();

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test("the feed's badges count a new message and a new notification", async ({ createUser, openApp }) => {
  const [ana, ben] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(ben, '/feed');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await sendChatMessage(ana, { recipientId: ben.id, text: 'Hello' });
  await followUser({ client: ana.client, path: { userId: ben.id } });

  await expect(page.getByRole('button', { name: 'Messages, 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notifications, 1' })).toBeVisible();
});
