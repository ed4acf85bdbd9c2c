import { openDispute, suspendUser } from '@/lib/api/generated/sdk.gen';

import { createIdempotencyHeaders, expect } from './support';
import { decideCase } from './support/moderation';
import { RENTAL_DATES, test } from './support/orders';

test('a rental is requested, accepted, paid and confirmed early', async ({
  market,
  openApp,
  openPath,
  advanceClock,
}) => {
  const listingId = await market.createLiveListing('rent');
  const page = await openApp(
    market.buyer,
    `/checkout/listing/${listingId}?${new URLSearchParams(RENTAL_DATES)}`,
  );
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Waiting for Tobi Ade to answer')).toBeVisible();
  const orderPath = new URL(page.url()).pathname;

  const sellerPage = await openApp(market.seller, '/orders');
  await sellerPage.getByRole('tab', { name: 'Selling' }).click();
  await sellerPage.getByRole('button', { name: 'Accept', exact: true }).click();
  await sellerPage.getByRole('button', { name: 'Yes, accept' }).click();

  await page.getByRole('button', { name: 'Pay now' }).click();
  await page.getByRole('button', { name: 'Pay $63.00' }).click();
  await page.getByRole('button', { name: 'Add money' }).click();
  await page.getByRole('button', { name: 'Pay $63.00' }).click();
  await expect(page.getByRole('listitem', { name: /^Paid, current step/ })).toBeVisible();

  await advanceClock({ days: 11 });
  await openPath(page, orderPath);
  await page.getByRole('button', { name: 'Confirm received' }).click();
  await page.getByRole('button', { name: 'Yes, confirm received' }).click();
  await expect(page.getByRole('listitem', { name: /^Completed, done/ })).toBeVisible();

  await openPath(sellerPage, '/wallet');
  await expect(sellerPage.getByTestId('wallet-balance')).toHaveText('$60.00');
  await expect(sellerPage.getByText(/^Available on/)).toBeVisible();
});

test('a moderator refunds a disputed order from the Admin Queue', async ({ market, openApp }) => {
  const path = { orderId: await market.createPaidRental() };
  const body = { reason: 'The panels never arrived.' };
  await openDispute({ client: market.buyer.client, headers: createIdempotencyHeaders(), path, body });

  await decideCase(
    await openApp(market.moderator, '/admin?tab=disputes'),
    body.reason,
    'Refund buyer',
    'Not delivered.',
  );

  const page = await openApp(market.buyer, '/wallet');
  await expect(page.getByTestId('wallet-balance')).toHaveText('$63.00');
});

test('a suspended buyer cancels a paid order for a refund', async ({ market, openApp, openPath }) => {
  await market.createPaidRental();
  await suspendUser({
    client: market.moderator.client,
    path: { userId: market.buyer.id },
    body: { note: 'Spam.' },
  });
  const page = await openApp(market.buyer, '/');

  await page.getByRole('button', { name: 'Orders' }).click();
  await page.getByText('LED softbox pair').click();
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Yes, cancel order' }).click();
  await expect(page.getByText("Refunded in full to the buyer's wallet")).toBeVisible();

  await openPath(page, '/wallet');
  await expect(page.getByTestId('wallet-balance')).toHaveText('$63.00');
});
