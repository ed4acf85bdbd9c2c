import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

import type { TokenPair } from '@/lib/api/generated/types.gen';

import { findExecutable } from './prerequisites';

const TOKEN_STORAGE_KEY = 'setfolk.preview.tokens';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Chromium logs these itself for a refused or offline request, which the app is expected to handle. */
const HANDLED_NETWORK_ERROR =
  /^Failed to load resource: (net::ERR_|.* status of 4\d\d)|^WebSocket connection to/;

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
} satisfies BrowserContextOptions;

/** Uses CHROMIUM_PATH, then a Chromium on PATH, then the browser from `npx playwright install chromium`. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findExecutable).find(Boolean),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

/** Returns browser storage in which the preview is signed in with `tokens`, or signed out without them. */
export function createStorageState(
  origin: string,
  tokens?: TokenPair,
): BrowserContextOptions['storageState'] {
  const localStorage = tokens ? [{ name: TOKEN_STORAGE_KEY, value: JSON.stringify(tokens) }] : [];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Appends the page's uncaught exceptions and console errors to `errors` as they occur. */
export function collectPageErrors(page: Page, errors: string[]): void {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error' || HANDLED_NETWORK_ERROR.test(message.text())) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });
}

/** Calls `openPicker`, and answers the file dialog that it opens with `filePaths`. */
export async function chooseFiles(
  page: Page,
  filePaths: string[],
  openPicker: () => Promise<void>,
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(filePaths);
}
