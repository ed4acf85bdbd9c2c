import { createPost, followUser } from '@/lib/api/generated/sdk.gen';

import { expect, test } from './support';

test('scrolling pages through the feed to its oldest post', async ({ createUser, openApp }) => {
  const [author, follower] = [await createUser(), await createUser()];
  await followUser({ client: follower.client, path: { userId: author.id } });
  for (let takeNumber = 1; takeNumber <= 25; takeNumber += 1) {
    await createPost({ client: author.client, body: { kind: 'post', caption: `Take ${takeNumber}` } });
  }
  const page = await openApp(follower, '/feed');
  await page.getByText('Take 25').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Take 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('"New posts" offers a post that was published while the user read', async ({ createUser, openApp }) => {
  const [author, follower] = [await createUser(), await createUser()];
  await followUser({ client: follower.client, path: { userId: author.id } });
  await createPost({ client: author.client, body: { kind: 'post', caption: 'Rolling' } });
  const page = await openApp(follower, '/feed');
  await page.clock.install();
  await page.reload();
  await page.waitForResponse(/\/feed$/);
  await page.getByText('Rolling').waitFor();
  await createPost({ client: author.client, body: { kind: 'post', caption: 'Wrapped' } });

  await page.clock.fastForward(61_000);
  await page.getByLabel('New posts').click();

  await expect(page.getByText('Wrapped')).toBeVisible();
});
