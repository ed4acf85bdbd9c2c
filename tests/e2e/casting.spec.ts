import { waitForPublication } from '@/dev/scripts/support/publication';
import { createPost, decideVerificationRequest, requestVerification } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createImageFile, createVideoFile, expect, test, type TestUser } from './support';

async function verifyUser(user: TestUser, moderator: TestUser) {
  const evidenceKeys = [(await user.uploadMedia(await createImageFile())).key];
  const { data } = await requestVerification({
    client: user.client,
    body: { statement: 'My credits.', evidenceKeys },
  });
  await decideVerificationRequest({
    client: moderator.client,
    path: { requestId: data.latestRequest.id },
    body: { isApproved: true, note: '' },
  });
}

async function publishReel(user: TestUser, caption: string) {
  const { key } = await user.uploadMedia(await createVideoFile({ durationSeconds: 2 }));
  const { data } = await createPost({
    client: user.client,
    body: { kind: 'reel', caption, mediaKeys: [key] },
  });
  await waitForPublication(user, data.id);
}

test('a call goes from publication to a hire', async ({
  createUser,
  createModerator,
  openApp,
  openPath,
  advanceClock,
}) => {
  const [creator, artist] = await Promise.all([
    createUser({ displayName: 'Cora Lind' }),
    createUser({ displayName: 'Asha Nair' }),
  ]);
  await Promise.all([verifyUser(creator, await createModerator()), publishReel(artist, 'My best work')]);
  const creatorPage = await openApp(creator, '/casting-editor');
  const artistPage = await openApp(artist, '/notifications');

  await test.step('the creator publishes a call', async () => {
    await creatorPage.getByLabel('Title').fill('Lead: the lighthouse keeper');
    await creatorPage.getByLabel('Role needed').fill('Actor');
    await creatorPage.getByRole('radio', { name: 'Per day' }).click();
    await creatorPage.getByLabel('Rate').fill('350');
    await creatorPage.getByRole('button', { name: 'Publish' }).click();
    await expect(creatorPage.getByRole('button', { name: 'Review applicants' })).toBeVisible();
  });

  await test.step('the notified artist adds a demo reel and applies with a self-tape', async () => {
    await artistPage.getByText(/posted a casting call that fits you/).click();
    await artistPage.getByRole('button', { name: 'Apply', exact: true }).click();
    await artistPage.getByLabel('Note (optional)').fill('I grew up by the sea.');
    await artistPage.getByRole('button', { name: 'Add a demo reel' }).click();
    await artistPage.getByRole('button', { name: /My best work/ }).click();
    await artistPage.getByRole('button', { name: 'Use this video' }).click();
    await artistPage.getByRole('button', { name: /Add a self-tape/ }).click();
    await chooseFiles(artistPage, [await createVideoFile({ durationSeconds: 2 })], () =>
      artistPage.getByRole('button', { name: /library/i }).click(),
    );
    await expect(artistPage.getByText('Self-tape · 0:02')).toBeVisible();
    await artistPage.getByRole('button', { name: 'Send application' }).click();
    await expect(artistPage.getByRole('button', { name: 'Play video' })).toHaveCount(2);
  });

  await test.step('the creator undoes a rejection and hires', async () => {
    await creatorPage.getByRole('button', { name: 'Review applicants' }).click();
    await creatorPage.getByRole('button', { name: /^Asha Nair/ }).click();
    await expect(creatorPage.getByText('I grew up by the sea.')).toBeVisible();
    await creatorPage.getByRole('button', { name: 'Reject', exact: true }).click();
    await creatorPage.getByRole('button', { name: 'Undo' }).click();
    await creatorPage.getByRole('button', { name: 'Hire', exact: true }).click();
    await expect(creatorPage.getByText('Asha Nair hired.')).toBeVisible();
  });

  await test.step('the artist hears of the hire only', async () => {
    await advanceClock({ minutes: 1 });
    await openPath(artistPage, '/notifications');
    await expect(artistPage.getByText(/hired you for/)).toBeVisible();
    await expect(artistPage.getByText(/didn't select you/)).toBeHidden();
    await artistPage.getByText(/hired you for/).click();
    await expect(artistPage.getByText('You got the role')).toBeVisible();
  });
});
