import { chooseFiles, createImageFile, createUniqueCredentials, expect, test } from './support';

test('a new user signs up, confirms the email and completes onboarding', async ({
  openApp,
  readEmailCode,
}) => {
  const { email, password } = createUniqueCredentials();
  const handle = `sam.${Date.now()}`;
  const page = await openApp();

  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('checkbox', { name: "I'm 18 or older" }).click();
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readEmailCode(email));

  await page.getByRole('button', { name: 'Add a photo' }).click();
  const photoPath = await createImageFile();
  await chooseFiles(page, [photoPath], () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await page.getByLabel('Name').fill('Sam Rivera');
  await page.getByLabel('Handle', { exact: true }).fill(handle);
  await expect(page.getByText(`@${handle} is available.`)).toBeVisible();
  await page.getByRole('radio', { name: 'Artist' }).click();
  await page.getByRole('button', { name: 'City, Choose a city' }).click();
  await page.getByLabel('Search cities', { exact: true }).fill('Bombay');
  await page
    .getByRole('button', { name: /^Mumbai/ })
    .first()
    .click();
  await expect(page.getByLabel('Uploading photo')).toBeHidden();
  await page.getByRole('button', { name: 'Join Setfolk' }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: `@${handle}` })).toBeVisible();
});

test('a user resets a forgotten password and is signed in', async ({
  createUser,
  openApp,
  readEmailCode,
}) => {
  const { email } = await createUser();
  const page = await openApp(undefined, '/forgot-password');

  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readEmailCode(email, 1));
  await page.getByLabel('New password').fill('a brand new password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('the account shows after a restart while the server is unreachable', async ({
  createUser,
  openApp,
  server,
  allowPageErrors,
}) => {
  allowPageErrors(/ERR_FAILED/);
  const user = await createUser();
  const page = await openApp(user, '/settings');
  await page.waitForFunction(() => localStorage.getItem('account:query-cache')?.includes('supportEmail'));
  await page.waitForFunction(
    (email) => localStorage.getItem('account:query-cache').includes(email),
    user.email,
  );

  await page.route(`${server.apiUrl}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(user.email)).toBeVisible();
});
