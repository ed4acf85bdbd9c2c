import { decideTransfer, listPendingTransfers } from '@/lib/api/generated/sdk.gen';

import { createIdempotencyHeaders, expect } from './support';
import { test } from './support/orders';

test.use({ serverSettings: { BANK_TRANSFER: 'true' } });

test('a checkout continues from the notification of a confirmed bank transfer', async ({
  market,
  openApp,
  openPath,
}) => {
  const page = await openApp(market.buyer, `/checkout/listing/${await market.createLiveListing('sale')}`);
  await page.getByRole('textbox', { name: /^Note/ }).fill('I can come after 6 pm.');
  await page.getByRole('button', { name: 'Pay $105.00' }).click();
  await page.getByRole('button', { name: 'Add money' }).click();
  await expect(page.getByText('Account 12345678')).toBeVisible();

  const { client } = market.moderator;
  const [transfer] = (await listPendingTransfers({ client })).data.items;
  await expect(page.getByText(transfer.reference)).toBeVisible();
  await decideTransfer({
    client,
    headers: createIdempotencyHeaders(),
    path: { transferId: transfer.id },
    body: { isConfirmed: true },
  });

  await openPath(page, '/notifications');
  await page.getByText('Your top-up is in your wallet.').click();
  await page.getByRole('button', { name: 'Continue to checkout' }).click();
  await page.getByRole('button', { name: 'Pay $105.00' }).click();

  await expect(page.getByRole('listitem', { name: /^Paid, current step/ })).toBeVisible();
  await expect(page.getByText('I can come after 6 pm.')).toBeVisible();
});
