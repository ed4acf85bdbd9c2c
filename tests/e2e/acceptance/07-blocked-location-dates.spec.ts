import { expect, test } from '../support';
import { createLiveLocation } from '../support/locations';

const YEAR = new Date().getFullYear() + 1;
const DATES = `startDate=${YEAR}-06-09&endDate=${YEAR}-06-11`;
const DATES_MESSAGE = "Those dates aren't available. Pick different ones.";

test('9-11 June is rejected when 10 June is blocked', async ({
  createUser,
  createModerator,
  openApp,
  openPath,
}) => {
  const locationId = await createLiveLocation(await createUser(), await createModerator(), {
    blockedDates: [`${YEAR}-06-10`],
  });

  const page = await openApp(await createUser(), `/locations/${locationId}?${DATES}`);

  await expect(page.getByText(DATES_MESSAGE).first()).toBeVisible();
  await expect(page.getByRole('button', { name: `10 June ${YEAR}, unavailable` })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Request booking' })).toBeHidden();

  await openPath(page, `/checkout/location/${locationId}?${DATES}`);

  await expect(page.getByText(DATES_MESSAGE)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send request' })).toBeHidden();
});
