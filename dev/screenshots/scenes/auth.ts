import type { Page } from '@playwright/test';

import { createAccount, createUniqueCredentials } from '../../scripts/support/registration';
import { createPressAction, pressButton } from '../actions';
import type { Scene, SceneContext } from '../scene';

async function signIn(page: Page, { email, password }: { email: string; password: string }): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

async function openOnboarding(page: Page, { apiUrl }: SceneContext): Promise<void> {
  const credentials = createUniqueCredentials();
  await createAccount(apiUrl, credentials);
  await signIn(page, credentials);
  await page.getByLabel('Name').fill('Noor Haddad');
  await page.getByLabel('Handle', { exact: true }).fill('noor.h');
  await page.getByRole('radio', { name: 'Director' }).click();
  await page.getByText('@noor.h is available.').waitFor();
}

const scenes: Scene[] = [
  { name: 'welcome', path: '/welcome' },
  { name: 'welcome-test-logins', path: '/welcome?testLogins' },
  { name: 'sign-up', path: '/sign-up' },
  { name: 'sign-up-invalid', path: '/sign-up', actions: createPressAction('Create account') },
  {
    name: 'confirm-email',
    path: '/sign-up',
    async actions(page) {
      await page.getByLabel('Email').fill('noor@example.com');
      await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
      for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
      await pressButton(page, 'Create account');
      await page.getByRole('textbox', { name: 'Code' }).fill('408');
    },
  },
  { name: 'sign-in', path: '/sign-in' },
  {
    name: 'sign-in-refused',
    path: '/sign-in',
    async actions(page) {
      await signIn(page, { email: 'noor@example.com', password: 'wrong password' });
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'forgot-password', path: '/forgot-password' },
  {
    name: 'reset-password',
    path: '/forgot-password?email=noor%40example.com',
    async actions(page) {
      await pressButton(page, 'Send code');
      await page.getByLabel('New password').waitFor();
    },
  },
  { name: 'onboarding', path: '/sign-in', actions: openOnboarding },
  {
    name: 'onboarding-city',
    path: '/sign-in',
    async actions(page, context) {
      await openOnboarding(page, context);
      await pressButton(page, 'City, Choose a city');
      await page.getByLabel('Search cities', { exact: true }).fill('San');
      await page.getByText('Santiago').first().waitFor();
    },
  },
  { name: 'terms', path: '/terms' },
  { name: 'privacy', path: '/privacy' },
];

export default scenes;
