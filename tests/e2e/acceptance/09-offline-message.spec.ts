import { listMessages } from '@/lib/api/generated/sdk.gen';

import { expect, test } from '../support';
import { sendText } from '../support/chat';

test('a message sent offline shows "Sending…", then is sent once', async ({
  createUser,
  openApp,
  setOffline,
}) => {
  const [ana, ben] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(ana, `/messages/${ben.id}`);
  await expect(page.getByText('Start the conversation')).toBeVisible();

  await setOffline(page, true);
  await sendText(page, 'Running ten minutes late');
  await expect(page.getByText('Sending…')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText(/^Sent \d/)).toBeVisible();
  await expect(page.getByText('Running ten minutes late')).toHaveCount(1);
  const { data } = await listMessages({ client: ben.client, path: { userId: ana.id } });
  expect(data.items.map(({ text }) => text)).toEqual(['Running ten minutes late']);
});
