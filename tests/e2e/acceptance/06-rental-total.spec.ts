import { expect } from '../support';
import { RENTAL_DATES, test } from '../support/orders';

test('3 days at 20.00 cost 60.00 plus a 3.00 fee', async ({ market, openApp }) => {
  const listingId = await market.createLiveListing('rent');

  const page = await openApp(
    market.buyer,
    `/checkout/listing/${listingId}?${new URLSearchParams(RENTAL_DATES)}`,
  );

  await expect(page.getByText('$20.00 × 3 days$60.00')).toBeVisible();
  await expect(page.getByText('Service fee (5%)$3.00')).toBeVisible();
  await expect(page.getByText('Total$63.00')).toBeVisible();
});
