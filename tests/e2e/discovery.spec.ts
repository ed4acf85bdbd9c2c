import { createIdempotencyHeaders } from '@/dev/scripts/support/api-user';
import { createPost, createTopUp, getWallet } from '@/lib/api/generated/sdk.gen';

import { expect, test } from './support';

test('a promoted post reaches a stranger, and stopping refunds the rest', async ({ createUser, openApp }) => {
  const [author, stranger] = [await createUser(), await createUser()];
  const { client } = author;
  await createTopUp({ client, headers: createIdempotencyHeaders(), body: { amountMinor: 1000 } });
  const { data: post } = await createPost({ client, body: { kind: 'post', caption: 'Hire me' } });
  for (const caption of ['First', 'Second']) {
    await createPost({ client: stranger.client, body: { kind: 'post', caption } });
  }
  const authorPage = await openApp(author, `/posts/${post.id}/promote`);
  await authorPage.getByRole('button', { name: 'Pay $10.00' }).click();
  await expect(authorPage.getByText('$0.00 of $10.00 spent')).toBeVisible();

  const strangerPage = await openApp(stranger, '/feed');
  await strangerPage.getByText('Hire me').scrollIntoViewIfNeeded();
  await expect(strangerPage.getByText('Promoted')).toBeVisible();
  await expect(async () => {
    await authorPage.reload();
    await expect(authorPage.getByText('$0.01 of $10.00 spent')).toBeVisible();
  }).toPass();

  await authorPage.getByRole('button', { name: 'Stop promotion' }).click();
  await authorPage.getByRole('button', { name: 'Stop and refund' }).click();
  await expect(authorPage.getByText('You stopped this promotion.')).toBeVisible();
  expect((await getWallet({ client })).data.balanceMinor).toBe(999);
});

test('typing on cancels the stale search, and opening a result keeps the search', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await createPost({ client: user.client, body: { kind: 'post', caption: 'Scouting São Paulo' } });
  const page = await openApp(user, '/search');
  // The first request never gets a response.
  await page.route(/\/search\?query=sa$/, () => undefined);
  const staleRequest = page.waitForRequest(/query=sa$/);
  await page.getByRole('searchbox').fill('sa');
  await staleRequest;

  const cancellation = page.waitForEvent('requestfailed', (request) => request.url().endsWith('query=sa'));
  await page.getByRole('searchbox').fill('sao paulo');
  await cancellation;
  await page.getByLabel('Scouting São Paulo').click();
  await page.getByLabel('Back').click();
  await page.getByLabel('Clear search').click();

  await expect(page.getByRole('button', { name: 'sao paulo', exact: true })).toBeVisible();
});
