import type { Page } from '@playwright/test';

import { expect } from '../support';
import { test } from '../support/orders';

async function postReview(page: Page) {
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Post review' }).click();
}

test('a second review of a completed order is refused', async ({ market, openApp, advanceClock }) => {
  const orderPath = `/orders/${await market.createPaidRental()}`;
  await advanceClock({ days: 18 });
  const page = await openApp(market.buyer, orderPath);
  const secondPage = await openApp(market.buyer, `${orderPath}/review`);
  await expect(secondPage.getByRole('button', { name: 'Post review' })).toBeVisible();

  await page.getByRole('button', { name: 'Write a review' }).click();
  await postReview(page);
  await expect(page.getByText('Your review', { exact: true })).toBeVisible();
  await postReview(secondPage);

  await expect(secondPage.getByText("You've already reviewed this order.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Write a review' })).toBeHidden();
});
