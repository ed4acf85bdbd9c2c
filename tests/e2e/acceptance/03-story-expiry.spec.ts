import { followUser } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createImageFile, expect, swipeElement, test } from '../support';

test('a story leaves the strip after 25 hours', async ({ createUser, openApp, openPath, advanceClock }) => {
  const author = await createUser({ displayName: 'Asha Nair' });
  const follower = await createUser();
  await followUser({ client: follower.client, path: { userId: author.id } });
  const imagePath = await createImageFile();
  const page = await openApp(author);

  await page.getByRole('button', { name: 'Add to your story' }).click();
  await chooseFiles(page, [imagePath], () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await page.getByRole('button', { name: 'Publish story' }).click();
  await swipeElement(page.getByRole('button', { name: 'Next story' }), { y: 200 });

  await expect(page.getByRole('button', { name: 'View your story' })).toBeVisible();
  const followerPage = await openApp(follower);
  await expect(followerPage.getByRole('button', { name: "Asha Nair's story, new" })).toBeVisible();

  await advanceClock({ hours: 25 });

  await expect(page.getByRole('button', { name: 'View your story' })).toBeHidden({ timeout: 20_000 });
  const stripResponse = followerPage.waitForResponse(
    (response) => response.url().includes('/story-authors') && response.ok(),
  );
  await openPath(followerPage, '/');
  expect((await (await stripResponse).json()).items).toEqual([]);
  await expect(followerPage.getByRole('button', { name: "Asha Nair's story" })).toBeHidden();
});
