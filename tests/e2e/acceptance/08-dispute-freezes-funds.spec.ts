import { chooseFiles, createImageFile, expect } from '../support';
import { test } from '../support/orders';

test('a dispute keeps the funds frozen past the end date plus 72 hours', async ({
  market,
  openApp,
  openPath,
  advanceClock,
}) => {
  const orderPath = `/orders/${await market.createPaidRental()}`;
  const page = await openApp(market.buyer, orderPath);

  await page.getByRole('button', { name: 'Open dispute' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('One panel is cracked.');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await chooseFiles(page, [await createImageFile()], () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.getByRole('button', { name: 'Submit dispute' }).click();
  await expect(page.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
  await advanceClock({ days: 18 });

  const sellerPage = await openApp(market.seller, orderPath);
  await expect(sellerPage.getByRole('listitem', { name: /^Disputed, current step/ })).toBeVisible();
  await openPath(sellerPage, '/wallet');
  await expect(sellerPage.getByTestId('wallet-balance')).toHaveText('$0.00');
});
