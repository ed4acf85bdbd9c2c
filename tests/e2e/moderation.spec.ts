import { createPost, restoreUser, suspendUser } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createImageFile, expect, test } from './support';
import { decideCase } from './support/moderation';

test('a member is verified after a moderator approves their evidence', async ({
  createUser,
  createModerator,
  openApp,
  openPath,
}) => {
  const page = await openApp(await createUser({ displayName: 'Noor Haddad' }), '/verification');
  await page.getByRole('button', { name: 'Request verification' }).click();
  await page.getByRole('button', { name: 'Add photos' }).click();
  const upload = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/media'),
  );
  await chooseFiles(page, [await createImageFile()], () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await upload;
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByText('In review')).toBeVisible();

  await decideCase(
    await openApp(await createModerator(), '/admin?tab=verifications'),
    'Noor Haddad',
    'Approve',
    '',
  );

  await openPath(page, '/verification');
  await expect(page.getByText("You're verified")).toBeVisible();
});

test('a reported post is removed and its author is told why', async ({
  createUser,
  createModerator,
  openApp,
}) => {
  const author = await createUser();
  const { data: post } = await createPost({
    client: author.client,
    body: { kind: 'post', caption: 'Pay to audition' },
  });
  const reporterPage = await openApp(await createUser(), `/posts/${post.id}`);
  await reporterPage.getByRole('button', { name: /options/i }).click();
  await reporterPage.getByRole('button', { name: 'Report' }).click();
  await reporterPage.getByRole('radio', { name: 'Scam or fraud' }).click();
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await expect(reporterPage.getByText('Thanks. A moderator will review your report.')).toBeVisible();

  await decideCase(
    await openApp(await createModerator(), '/admin'),
    'Pay to audition',
    'Remove',
    'Auditions are free.',
  );

  const authorPage = await openApp(author, '/notifications');
  await expect(authorPage.getByText('A moderator removed your post: Auditions are free.')).toBeVisible();
});

test('an open app follows a suspension and a restoration', async ({
  createUser,
  createModerator,
  openApp,
  setOffline,
  advanceClock,
}) => {
  const user = await createUser();
  const { client } = await createModerator();
  const page = await openApp(user, '/feed');
  await expect(page.getByText('Follow creators to fill your feed.')).toBeVisible();

  await suspendUser({ client, path: { userId: user.id }, body: { note: 'Repeated spam.' } });
  await expect(page.getByText('Repeated spam.')).toBeVisible();

  await restoreUser({ client, path: { userId: user.id }, body: { note: 'Our mistake.' } });
  await setOffline(page, true);
  await advanceClock({ minutes: 1 });
  await setOffline(page, false);
  await expect(page.getByText('Follow creators to fill your feed.')).toBeVisible();
});
