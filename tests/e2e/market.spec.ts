import type { Page } from '@playwright/test';

import { decideCatalogItem, listPendingListings } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createImageFile, expect } from './support';
import { test } from './support/orders';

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

test('Market opens Orders and Wallet', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/market');

  await page.getByRole('button', { name: 'Orders' }).click();
  await expect(page.getByText('No orders yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Wallet' }).click();

  await expect(page.getByTestId('wallet-balance')).toHaveText('$0.00');
});

test('a shared listing appears in the thread with its seller', async ({ market, openApp }) => {
  const page = await openApp(market.buyer, `/listings/${await market.createLiveListing('sale')}`);

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('searchbox').fill(market.seller.handle);
  await page.getByRole('checkbox', { name: 'Tobi Ade' }).first().click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Is this still for sale?');
  await page.getByRole('button', { name: 'Send to Tobi Ade' }).click();
  await page.getByRole('button', { name: 'Message Tobi Ade' }).click();

  await expect(page.getByText('Is this still for sale?')).toBeVisible();
  await expect(page.getByText('LED softbox pair').filter({ visible: true })).toBeVisible();
});

test('a listing is reported from its menu', async ({ market, openApp }) => {
  const page = await openApp(market.buyer, `/listings/${await market.createLiveListing('sale')}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thanks. A moderator will review your report.')).toBeVisible();
});
