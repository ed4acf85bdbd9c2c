import type { Page } from '@playwright/test';

import {
  createApplication,
  createPost,
  createProject,
  createTopUp,
  decideVerificationRequest,
  getPost,
  getProject,
  performOrderAction,
  requestVerification,
  setApplicantStages,
} from '@/lib/api/generated/sdk.gen';

import {
  CITY_IDS,
  createIdempotencyHeaders,
  createImageFile,
  createVideoFile,
  expect,
  type TestUser,
} from './support';
import { createLiveLocation } from './support/locations';
import { RENTAL_DATES, test } from './support/orders';

const SCREENPLAY = 'INT. CANNERY - NIGHT\n\nMARA\nWho is there?\n\nDEV (O.S.)\nOnly me.\n';

async function createTestProject({ client }: TestUser) {
  const body = {
    title: 'Low Tide',
    visibility: 'public',
    cityId: CITY_IDS.losAngeles,
    ...RENTAL_DATES,
  } as const;
  return (await createProject({ client, body })).data.id;
}

async function getWorkspace({ client }: TestUser, projectId: string) {
  return (await getProject({ client, path: { projectId } })).data.workspace;
}

async function verifyUser(user: TestUser, moderator: TestUser) {
  const evidenceKeys = [(await user.uploadMedia(await createImageFile())).key];
  const body = { statement: 'I direct short films in Los Angeles.', evidenceKeys };
  const { data: request } = await requestVerification({ client: user.client, body });
  await decideVerificationRequest({
    client: moderator.client,
    path: { requestId: request.latestRequest.id },
    body: { isApproved: true },
  });
}

async function publishDemoReel(actor: TestUser) {
  const { client } = actor;
  const video = await actor.uploadMedia(await createVideoFile({ durationSeconds: 1 }));
  const { data: reel } = await createPost({
    client,
    body: { kind: 'reel', mediaKeys: [video.key], isDemoReel: true },
  });
  await expect
    .poll(async () => (await getPost({ client, path: { postId: reel.id } })).data.status, { timeout: 60_000 })
    .toBe('published');
}

async function hireActor(owner: TestUser, actor: TestUser, castingCallId: string) {
  const path = { castingCallId };
  const { data: application } = await createApplication({ client: actor.client, path, body: {} });
  const body = { changes: [{ applicationId: application.id, stage: 'hired' as const }] };
  await setApplicantStages({ client: owner.client, path, body });
}

async function pasteScreenplay(page: Page, text: string) {
  await page.getByRole('button', { name: 'Import a script' }).click();
  await page.getByRole('tab', { name: 'Paste text' }).click();
  await page.getByRole('textbox', { name: 'Script' }).fill(text);
  await page.getByRole('button', { name: 'Break it down' }).click();
}

async function sendRequest(page: Page) {
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page).toHaveURL(/\/orders\//);
}

async function requestSuggestedLocation(page: Page) {
  await page.getByText('Cannery floor').click();
  await page.getByRole('button', { name: 'Request booking' }).click();
  await page.getByRole('textbox', { name: 'What are you shooting?' }).fill('Short film');
  await page.getByRole('textbox', { name: 'Crew size' }).fill('8');
  await sendRequest(page);
}

async function requestRental(page: Page) {
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.getByRole('button', { name: 'Find gear and services' }).click();
  await page.getByText('LED softbox pair').first().click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('button', { name: /\b15 \w+ \d{4}$/ }).click();
  await page.getByRole('button', { name: 'Rent', exact: true }).click();
  await sendRequest(page);
}

async function publishCharacterCall(page: Page) {
  await page.getByRole('tab', { name: 'Cast' }).click();
  await page.getByRole('button', { name: 'Cast Mara' }).click();
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('No applicants yet')).toBeVisible();
}

test('a script leads to a paid location, a paid rental, a hired actor and a confirmed credit', async ({
  market: { buyer: owner, seller, moderator, createLiveListing },
  createUser,
  openApp,
  openPath,
  advanceClock,
}) => {
  test.slow();
  const actor = await createUser({ displayName: 'Meher Rao' });
  const [projectId] = await Promise.all([
    createTestProject(owner),
    createLiveLocation(seller, moderator, { title: 'Cannery floor', dailyRateMinor: 10000 }),
    createLiveListing('rent'),
    verifyUser(owner, moderator),
    publishDemoReel(actor),
    createTopUp({ client: owner.client, headers: createIdempotencyHeaders(), body: { amountMinor: 40000 } }),
  ]);
  const projectPath = `/projects/${projectId}`;
  const page = await openApp(owner, projectPath);

  await pasteScreenplay(page, SCREENPLAY);
  await requestSuggestedLocation(page);
  await openPath(page, projectPath);
  await requestRental(page);
  for (const { order } of (await getWorkspace(owner, projectId)).orders) {
    const request = {
      client: seller.client,
      headers: createIdempotencyHeaders(),
      path: { orderId: order.id },
    };
    await performOrderAction({ ...request, body: { action: 'accept' } });
  }
  await openPath(page, projectPath);
  await page.getByRole('button', { name: 'Pay accepted' }).click();
  await page.getByRole('button', { name: 'Pay $336.00' }).click();
  await expect(page.getByTestId('scene-group').getByText('Paid')).toBeVisible();
  const { orders } = await getWorkspace(owner, projectId);
  expect(orders.map(({ order }) => `${order.kind} ${order.status}`)).toEqual(['rental paid', 'booking paid']);

  await publishCharacterCall(page);
  await hireActor(owner, actor, (await getWorkspace(owner, projectId)).calls[0].call.id);
  await advanceClock({ minutes: 1 });
  await openPath(page, projectPath);
  await page.getByRole('tab', { name: 'Cast' }).click();
  await page.getByRole('button', { name: 'Confirm credit' }).click();
  await expect(page.getByText('Waiting for Meher Rao')).toBeVisible();

  const actorPage = await openApp(actor, '/notifications');
  await actorPage.getByText(/asked you to confirm the credit/).click();
  await actorPage.getByRole('button', { name: 'Confirm credit' }).click();
  await expect(actorPage.getByText('Confirmed', { exact: true })).toBeVisible();
  await openPath(actorPage, '/profile');
  await actorPage.getByText('Mara · Low Tide').click();
  await expect(actorPage.getByRole('heading', { name: 'Team' })).toBeVisible();
});

test('a pasted 120-page script renders and fetches only the locations in view', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const page = await openApp(owner, `/projects/${await createTestProject(owner)}`);
  const dialogue = 'We keep on talking until the page is full. '.repeat(28);
  const scenes = Array.from(
    { length: 240 },
    (_, index) => `INT. ROOM ${index}A - DAY\n\nGUEST ${index % 60}\n${dialogue}\n\n`,
  );
  const suggestionUrls = new Set<string>();
  page.on(
    'request',
    (request) => request.url().includes('location-suggestions') && suggestionUrls.add(request.url()),
  );

  await pasteScreenplay(page, scenes.join(''));

  await expect(page.getByText('Found 240 scenes and 60 characters.')).toBeVisible();
  await expect(page.getByText('INT. ROOM 0A', { exact: true })).toBeVisible();
  expect(await page.getByTestId('scene-group').count()).toBeLessThan(20);
  await page.getByRole('tab', { name: 'Cast' }).click();
  await expect(page.getByRole('button', { name: 'Cast Guest 0' })).toBeVisible();
  expect(suggestionUrls.size).toBeLessThan(20);
});
