import type { Page } from '@playwright/test';

import { decideCatalogItem, listPendingListings } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createImageFile, expect, test } from './support';

async function submitSaleListing(page: Page, title: string) {
  await page.getByRole('button', { name: /^Sell/ }).click();
  await page.getByRole('button', { name: 'Add photos' }).click();
  await chooseFiles(page, [await createImageFile()], () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await expect(page.getByText('Cover')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: 'Lenses' }).last().click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('100');
  await page.getByRole('button', { name: 'Submit for review' }).click();
  await expect(page.getByText('In review')).toBeVisible();
}

test('a buyer finds a new listing once it is approved', async ({ createUser, createModerator, openApp }) => {
  const title = 'Anamorphic prime';
  await submitSaleListing(await openApp(await createUser(), '/market'), title);
  const { client } = await createModerator();
  const { id, version } = (await listPendingListings({ client })).data.items.find(
    (item) => item.title === title,
  );
  await decideCatalogItem({ client, path: { itemId: id }, body: { isApproved: true, version } });

  const page = await openApp(await createUser(), '/market');
  await page.getByRole('searchbox').fill('anamorfic');
  await page.getByText(title).click();

  await expect(page.getByText('Verified')).toBeVisible();
  await expect(page.getByText('$105.00').first()).toBeVisible();
});
