import { expect, test } from '../support';

test('an unverified user sees the verification prompt and cannot publish a casting call', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/auditions');

  await page.getByRole('button', { name: 'New casting call' }).click();

  await expect(page.getByText('Get verified to post casting calls.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await page.getByRole('button', { name: 'Request verification' }).click();
  await expect(page).toHaveURL(/\/verification/);
});
