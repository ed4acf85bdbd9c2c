import { CITY_IDS } from '@/dev/scripts/support/registration';
import { updateProfile } from '@/lib/api/generated/sdk.gen';

import { expect, test } from '../support';

const PROFILES = [
  { displayName: 'Match Inside', role: 'Artist', skills: ['Dance'], ageMin: 19, ageMax: 24 },
  { displayName: 'Match Overlap', role: 'Artist', skills: ['Improv', 'DANCE'], ageMin: 24, ageMax: 30 },
  { displayName: 'Other Age', role: 'Artist', skills: ['Dance'], ageMin: 26, ageMax: 30 },
  { displayName: 'Other Unset', role: 'Artist', skills: ['Dance'] },
  { displayName: 'Other Skill', role: 'Artist', skills: ['Singing'], ageMin: 19, ageMax: 24 },
  { displayName: 'Other Role', role: 'Crew', skills: ['Dance'], ageMin: 19, ageMax: 24 },
] as const;

test('role Artist, skill "dance" and age 18-25 return only matching profiles', async ({
  createUser,
  openApp,
}) => {
  for (const profile of PROFILES) {
    const { client, handle } = await createUser();
    const defaults = {
      handle,
      accountType: 'person',
      cityId: CITY_IDS.london,
      bio: '',
      disciplines: [],
      languages: [],
    };
    await updateProfile({ client, body: { ...defaults, ...profile } });
  }
  const page = await openApp(await createUser(), '/search');
  await page.getByRole('tab', { name: 'People' }).click();
  await expect(page.getByText('Other Role')).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Artist' }).click();
  await page.getByRole('textbox', { name: 'Skills' }).fill('dance');
  await page.getByRole('textbox', { name: 'Skills' }).press('Enter');
  await page.getByRole('textbox', { name: 'Minimum age' }).fill('18');
  await page.getByRole('textbox', { name: 'Maximum age' }).fill('25');
  await page.getByRole('button', { name: 'Show results' }).click();

  await expect(page.getByText(/^(Match|Other) /)).toHaveText(['Match Overlap', 'Match Inside']);
});
