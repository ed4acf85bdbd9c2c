import { readFile } from 'node:fs/promises';

import { createUniqueCredentials, expect, test } from './support';

test('a member exports their data and deletes their account', async ({ createUser, openApp }) => {
  const credentials = createUniqueCredentials();
  const page = await openApp(await createUser(credentials), '/settings');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export my data/ }).click();
  const exportedData = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exportedData.account.email).toBe(credentials.email);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/erased right away/)).toBeVisible();
  await page.getByLabel('Current password', { exact: true }).fill(credentials.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});
