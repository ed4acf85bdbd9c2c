import { listPendingLocations } from '@/lib/api/generated/sdk.gen';

import { chooseFiles, createImageFile, expect, swipeElement, test } from './support';
import { createLiveLocation } from './support/locations';

test('an owner submits a location with a suggested address and a moved pin', async ({
  createUser,
  createModerator,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/location-editor');
  const photoPath = await createImageFile();

  await page.getByRole('button', { name: 'Add photos' }).click();
  await chooseFiles(page, [photoPath, photoPath, photoPath], () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );
  await page.getByRole('textbox', { name: 'Title' }).fill('Orange grove');
  await page.getByRole('radio', { name: 'Nature' }).click();
  await page.getByRole('button', { name: /^Address/ }).click();
  await page.getByRole('searchbox', { name: 'Search addresses' }).fill('Pasadena California');
  await page.getByText('Pasadena, California, US').click();
  await page.getByRole('button', { name: 'Move the pin' }).click();
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await swipeElement(page.getByTestId('drawn-map').last(), { x: -120 });
  // The map reports its centre only when it has come to rest.
  await page.waitForTimeout(500);
  await page.getByRole('button', { name: 'Save pin' }).click();
  await page.getByRole('textbox', { name: 'Daily rate' }).fill('400');
  await page.getByRole('textbox', { name: 'Largest crew' }).fill('30');
  await page.getByRole('button', { name: 'Submit for review' }).click();

  await expect(page.getByText('In review')).toBeVisible();
  const { data } = await listPendingLocations({ client: (await createModerator()).client });
  const { city, exactAddress } = data.items.find(({ title }) => title === 'Orange grove');
  expect(city).toBe('Pasadena');
  // The centre of Pasadena is at -118.1445.
  expect(exactAddress.longitude).toBeGreaterThan(-118.144);
});

test('a crew books from the map, and the owner accepts into the calendar', async ({
  createUser,
  createModerator,
  openApp,
}) => {
  const owner = await createUser();
  await createLiveLocation(owner, await createModerator(), { title: 'Disused brewery', tags: ['warehouse'] });
  const page = await openApp(await createUser(), '/market');

  await page.getByText('Locations', { exact: true }).click();
  await page.getByRole('searchbox', { name: 'Describe the scene' }).fill('INT. BREWERY - NIGHT');
  await expect(page.getByText('Matches brewery, indoor')).toBeVisible();
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByRole('button', { name: 'Disused brewery, $850 a day' }).click();
  await page.getByTestId('pin-card').click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('button', { name: /\b15 \w+ \d{4}$/ }).click();
  await page.getByRole('button', { name: 'Request booking' }).click();
  await page.getByRole('textbox', { name: 'What are you shooting?' }).fill('Music video');
  await page.getByRole('textbox', { name: 'Crew size' }).fill('12');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText(/^Request sent/)).toBeVisible();

  const ownerPage = await openApp(owner, '/booking-requests');
  await expect(ownerPage.getByText('Music video · 12 crew')).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Accept' }).click();
  await ownerPage.getByRole('button', { name: 'Yes, accept' }).click();
  await ownerPage.getByRole('button', { name: 'See your calendar' }).click();
  await ownerPage.getByRole('button', { name: 'Next month' }).click();

  await expect(ownerPage.getByRole('button', { name: /\b15 \w+ \d{4}, booked$/ })).toBeVisible();
});
