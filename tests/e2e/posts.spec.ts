import { createPost, followUser } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createImageFile, expect, test } from './support';

test('a follower likes and comments on a photo posted from the composer', async ({
  createUser,
  openApp,
  openPath,
}) => {
  const [author, follower] = [await createUser(), await createUser()];
  await followUser({ client: follower.client, path: { userId: author.id } });
  const authorPage = await openApp(author, '/create/post');
  await authorPage.getByLabel('Caption').fill('First day on set #bts');
  await authorPage.getByRole('button', { name: 'Photos' }).click();
  await chooseFiles(authorPage, [await createImageFile()], () =>
    authorPage.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await authorPage.getByText('Cover').waitFor();
  await authorPage.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(authorPage.getByText('No comments yet')).toBeVisible();

  const page = await openApp(follower, '/feed');
  await page.getByLabel('Photo 1 of 1').dblclick({ delay: 20 });
  await page.getByLabel('Comment, 0 comments').click();
  await page.getByLabel('Add a comment').fill('Break a leg');
  await page.getByLabel('Send comment').click();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');

  await openPath(authorPage, '/tags/bts');
  await expect(authorPage.getByLabel('Like, 1 like').last()).toBeVisible();
  await expect(authorPage.getByLabel('Comment, 1 comment').last()).toBeVisible();
});

test('a vote is counted and remembered', async ({ createUser, openApp, openPath }) => {
  const [author, voter] = [await createUser(), await createUser()];
  const { data: post } = await createPost({
    client: author.client,
    body: { kind: 'post', caption: 'Which lens?', poll: { options: ['35 mm', '50 mm'], durationHours: 24 } },
  });
  const page = await openApp(voter, `/posts/${post.id}`);

  await page.getByLabel('Vote for 50 mm').click();
  await page.getByText(/^1 vote/).waitFor();
  await openPath(page, `/posts/${post.id}`);

  await expect(page.getByLabel('50 mm, 100%, your vote')).toBeVisible();
});
