import { listUserPosts } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createVideoFile, expect, swipeElement, test } from '../support';

test('a 100 s video is published as a reel only after trimming to 90 s or less', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const videoPath = await createVideoFile({ durationSeconds: 100 });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('button', { name: /^Reel\b/ }).click();

  await chooseFiles(page, [videoPath], () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );

  await expect(page.getByText('Trim your reel to 90 seconds or less to publish it.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();

  // The filmstrip is 290 points wide, so 58 points are 20 s.
  await swipeElement(page.getByRole('slider', { name: 'Trim end' }), { x: -58 });
  await expect(page.getByText('0:00 – 1:20 · 80 s of 90 s')).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Publish reel' }).click();

  await expect(page.getByRole('heading', { name: 'Comments', exact: true })).toBeVisible({ timeout: 60_000 });
  const { data } = await listUserPosts({ client: user.client, path: { userId: user.id } });
  expect(data.items).toMatchObject([{ kind: 'reel', status: 'published', media: [{ durationMs: 80_000 }] }]);
});
