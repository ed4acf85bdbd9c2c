import { createUniqueCredentials, expect, test } from '../support';

test('a new install signs in, finishes onboarding and sees the empty feed with the follow prompt', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openApp();

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByLabel('Email').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByLabel('Name').fill('Noor Haddad');
  await page.getByLabel('Handle', { exact: true }).fill(createUniqueCredentials().handle);
  await page.getByRole('radio', { name: 'Director' }).click();
  await page.getByRole('button', { name: 'City, Choose a city' }).click();
  await page.getByLabel('Search cities', { exact: true }).fill('Bombay');
  await page.getByText('Mumbai').first().click();
  await page.getByRole('button', { name: 'Join Setfolk' }).click();

  await expect(page.getByText('Follow creators to fill your feed.')).toBeVisible();
  await expect(page.getByLabel('Post options')).toHaveCount(0);
});
