import { expect, test } from './support';

test('a signed-in user opens the app at a deep link', async ({ createUser, openApp }) => {
  const user = await createUser();

  const page = await openApp(user, '/settings');

  await expect(page.getByText(user.email)).toBeVisible();
});

test('a user stays signed in after the access token expires', async ({
  createUser,
  openApp,
  openPath,
  advanceClock,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');
  await expect(page.getByText(user.email)).toBeVisible();

  await advanceClock({ hours: 25 });
  await openPath(page, '/settings');

  await expect(page.getByText(user.email)).toBeVisible();
});
