import { createGroup, createPost } from '@/lib/api/generated/sdk.gen';

import { expect, test } from './support';

test('two users connect', async ({ createUser, openApp, openPath }) => {
  const [meher, lena] = [await createUser({ displayName: 'Meher Rao' }), await createUser()];
  const meherPage = await openApp(meher, `/users/${lena.id}`);
  await meherPage.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(meherPage.getByRole('button', { name: 'Requested' })).toBeVisible();

  const lenaPage = await openApp(lena, '/profile');
  await lenaPage.getByRole('button', { name: '1 connection request' }).click();
  await lenaPage.getByRole('button', { name: 'Accept Meher Rao' }).click();
  await expect(lenaPage.getByText('No requests')).toBeVisible();

  await openPath(meherPage, `/users/${lena.id}`);
  await expect(meherPage.getByRole('button', { name: 'Connected' })).toBeVisible();
});

test('an edited profile shows at once', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Actor and Kathak dancer.');
  await page.getByRole('textbox', { name: 'Minimum age' }).fill('22');
  await page.getByRole('textbox', { name: 'Maximum age' }).fill('30');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Artist · Los Angeles · Plays 22–30')).toBeVisible();
});

test("a private group's posts show once the owner approves", async ({ createUser, openApp, openPath }) => {
  const [owner, requester] = [await createUser(), await createUser({ displayName: 'Marcus Bell' })];
  const { client } = owner;
  const { data: group } = await createGroup({
    client,
    body: { name: 'Readers', description: '', visibility: 'private' },
  });
  await createPost({ client, body: { kind: 'post', groupId: group.id, caption: 'Two pages at seven' } });
  const requesterPage = await openApp(requester, `/groups/${group.id}`);
  await requesterPage.getByRole('button', { name: 'Ask to join' }).click();
  await expect(requesterPage.getByRole('button', { name: 'Requested' })).toBeVisible();

  const ownerPage = await openApp(owner, `/groups/${group.id}`);
  await ownerPage.getByRole('button', { name: '1 request to join' }).click();
  await ownerPage.getByRole('button', { name: 'Approve Marcus Bell' }).click();
  await expect(ownerPage.getByText('No requests')).toBeVisible();

  await openPath(requesterPage, `/groups/${group.id}`);
  // Once in the group, and once in the feed that a link opens beneath it.
  await expect(requesterPage.getByText('Two pages at seven')).toHaveCount(2);
});

test("switching a profile's segment keeps the segments in place", async ({ createUser, openApp }) => {
  const user = await createUser();
  await createPost({ client: user.client, body: { kind: 'post', caption: 'Call sheet\n'.repeat(40) } });
  const page = await openApp(user, '/profile');
  await page.setViewportSize({ width: 390, height: 520 });
  const reviewsTab = page.getByRole('tab', { name: 'Reviews' });
  const getTabPosition = async () => Math.round((await reviewsTab.boundingBox())?.y ?? 0);
  await page.getByRole('tab', { name: 'Posts' }).click();
  await expect(page.getByRole('button', { name: 'Post options' }).last()).toBeAttached();
  await page.mouse.wheel(0, (await getTabPosition()) - 150);
  await expect.poll(getTabPosition).toBe(150);

  await reviewsTab.click();

  await expect(reviewsTab).toHaveAttribute('aria-selected', 'true');
  await expect.poll(getTabPosition).toBe(150);
});
