import { expect } from '../support';
import { test } from '../support/orders';

test('an empty wallet leads to Top up, and a 105.00 top-up pays a 100.00 sale', async ({
  market,
  openApp,
  openPath,
}) => {
  const page = await openApp(market.buyer, `/listings/${await market.createLiveListing('sale')}`);
  await page.getByRole('button', { name: 'Buy' }).click();

  await page.getByRole('button', { name: 'Pay $105.00' }).click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('105.00');
  await page.getByRole('button', { name: 'Add money' }).click();
  await expect(page.getByText('$105.00 available', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Pay $105.00' }).click();

  await expect(page.getByRole('listitem', { name: /^Paid, current step/ })).toBeVisible();
  await openPath(page, '/wallet');
  await expect(page.getByText('−$105.00')).toBeVisible();
  await expect(page.getByTestId('wallet-balance')).toHaveText('$0.00');
});
