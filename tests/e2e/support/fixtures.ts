import { type BrowserContext, test as baseTest, expect, type Page } from '@playwright/test';

import type { ApiUser } from '@/dev/scripts/support/api-user';
import { collectPageErrors, createStorageState } from '@/dev/scripts/support/browser';
import {
  type CapturedMail,
  convertToSeconds,
  type Duration,
  listMail,
  readEmailCode,
  ServerClock,
} from '@/dev/scripts/support/dev-routes';
import { createPreviewUrl, type PreviewServer, startPreviewServer } from '@/dev/scripts/support/preview';
import {
  createAccount,
  createUniqueCredentials,
  createUser,
  type TestUser,
  type UserDetails,
} from '@/dev/scripts/support/registration';
import type { RunningServer, ServerSettings } from '@/dev/scripts/support/server';
import { EMPTY_SNAPSHOT, startServerFromSnapshot } from '@/dev/scripts/support/snapshots';

interface WorkerFixtures {
  /** Set at the top of a file with `test.use({ serverSettings: { BANK_TRANSFER: 'true' } })`. */
  serverSettings: ServerSettings;
  /** Shared by the worker's tests, so a test must not assume that public lists are empty. */
  server: RunningServer;
  preview: PreviewServer;
}

interface TestFixtures {
  /** Creates an onboarded user with a unique email and handle. */
  createUser(details?: Partial<UserDetails>): Promise<TestUser>;
  createModerator(): Promise<TestUser>;
  /** Creates a confirmed account that has not been through onboarding. */
  createAccount(): Promise<ApiUser>;
  /** Opens the app at `path` as a new install: signed in as `user`, or signed out. Each call is another phone. */
  openApp(user?: ApiUser, path?: string): Promise<Page>;
  /** Loads `path` in an open app, like a deep link on a cold start. */
  openPath(page: Page, path: string): Promise<void>;
  setOffline(page: Page, isOffline: boolean): Promise<void>;
  /** Moves the clocks of the server and of every open app, and runs due timers. It is undone after the test. */
  advanceClock(duration: Duration): Promise<void>;
  /** Waits for the code at `index` among those mailed to `email`. The sign-up code has index 0. */
  readEmailCode(email: string, index?: number): Promise<string>;
  listMail(email: string): Promise<CapturedMail[]>;
  /** Keeps matching page and console errors from failing the test. */
  allowPageErrors(pattern: RegExp): void;
  serverClock: ServerClock;
  appContexts: BrowserContext[];
  pageErrors: { messages: string[]; allowedPatterns: RegExp[] };
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, use, workerInfo) => {
      const server = await startServerFromSnapshot(
        EMPTY_SNAPSHOT,
        `e2e_${workerInfo.parallelIndex}`,
        serverSettings,
      );
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  preview: [
    async ({}, use) => {
      const preview = await startPreviewServer();
      await use(preview);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  serverClock: async ({ server }, use) => {
    const clock = new ServerClock(server.apiUrl);
    await use(clock);
    await clock.setOffset(0);
  },

  appContexts: async ({}, use) => {
    const contexts: BrowserContext[] = [];
    await use(contexts);
    await Promise.all(contexts.map((context) => context.close()));
  },

  pageErrors: async ({}, use) => {
    const messages: string[] = [];
    const allowedPatterns: RegExp[] = [];
    await use({ messages, allowedPatterns });
    const unexpected = messages.filter(
      (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
    );
    expect(unexpected, 'page and console errors').toEqual([]);
  },

  allowPageErrors: ({ pageErrors }, use) => use((pattern) => pageErrors.allowedPatterns.push(pattern)),

  createUser: ({ server }, use) => use((details) => createUser(server.apiUrl, details)),

  createModerator: ({ server }, use) => use(() => createUser(server.apiUrl, { isModerator: true })),

  createAccount: ({ server }, use) => use(() => createAccount(server.apiUrl, createUniqueCredentials())),

  openPath: ({ preview, server }, use) =>
    use(async (page, path) => {
      await page.goto(createPreviewUrl(preview.origin, path, server));
    }),

  openApp: ({ browser, preview, serverClock, appContexts, pageErrors, openPath }, use) =>
    use(async (user, path = '/') => {
      const storageState = createStorageState(preview.origin, await user?.createSession());
      const context = await browser.newContext({ storageState });
      appContexts.push(context);
      if (serverClock.offsetSeconds !== 0) await context.clock.setSystemTime(serverClock.getNow());
      const page = await context.newPage();
      collectPageErrors(page, pageErrors.messages);
      await openPath(page, path);
      return page;
    }),

  setOffline: ({}, use) => use((page, isOffline) => page.context().setOffline(isOffline)),

  advanceClock: ({ serverClock, appContexts }, use) =>
    use(async (duration) => {
      await serverClock.setOffset(serverClock.offsetSeconds + convertToSeconds(duration));
      await Promise.all(appContexts.map((context) => context.clock.setSystemTime(serverClock.getNow())));
    }),

  readEmailCode: ({ server }, use) => use((email, index) => readEmailCode(server.apiUrl, email, index)),

  listMail: ({ server }, use) => use((email) => listMail(server.apiUrl, email)),
});
