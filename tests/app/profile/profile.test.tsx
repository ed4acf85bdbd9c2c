import { screen, waitFor } from '@testing-library/react-native';

import { buildListing } from '../market/builders';
import { buildPost } from '../posts/builders';
import { buildAccount, buildCurrentUser, buildMedia, buildPage } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildProfile } from './builders';

function createApi(...profileReplies) {
  return new FakeApi()
    .on('GET /users/{userId}', ...profileReplies)
    .on('GET /users/{userId}/posts', buildPage([]));
}

function renderOtherProfile(api) {
  return renderScreen('Profile', { api, params: { userId: 'user-lena' } });
}

test('a profile shows its details, counts and demo reel', async () => {
  const demoReel = buildPost({ media: [buildMedia({ kind: 'video', durationMs: 84_000 })] });
  await renderOtherProfile(
    createApi(buildProfile({ ageMin: 22, ageMax: 30, followerCount: 2410, demoReel })),
  );

  expect(await screen.findByText('Crew · Los Angeles · Plays 22–30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2,410 followers' })).toBeOnTheScreen();
  expect(screen.getByText('Demo reel · 1:24')).toBeOnTheScreen();
});

test('the Posts segment lists posts that are not portfolio work', async () => {
  const api = createApi(buildProfile()).on('GET /users/{userId}/posts', ({ query }) =>
    buildPage(query.filter ? [] : [buildPost({ caption: 'Night three' })]),
  );
  const { user } = await renderOtherProfile(api);

  await user.press(await screen.findByRole('tab', { name: 'Posts' }));

  expect(await screen.findByText('Night three')).toBeOnTheScreen();
});

test("a vendor's profile opens on their listings", async () => {
  const api = createApi(buildProfile({ role: 'Vendor', hasListings: true }));
  api.on('GET /listings', buildPage([buildListing({ title: 'Aputure 600d' })]));

  await renderOtherProfile(api);

  expect(await screen.findByText('Aputure 600d')).toBeOnTheScreen();
  expect(api.getLastRequest('GET /listings').query).toEqual({ sellerId: 'user-lena' });
});

test('a hidden profile says that it is not available', async () => {
  await renderOtherProfile(createApi(apiError(404, 'not_found')));

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});

test('a mention opens the profile by its handle', async () => {
  const api = createApi(null).on('GET /handles/lena.dp', buildProfile());

  await renderScreen('ProfileByHandle', { api, params: { handle: 'lena.dp' } });

  expect(await screen.findByText('Lena Ortiz')).toBeOnTheScreen();
});

test('Connect becomes Requested', async () => {
  const api = createApi(buildProfile(), buildProfile({ connectionState: 'outgoing' }));
  api.on('PUT /users/user-lena/connection', { connectionState: 'outgoing' });
  const { user } = await renderOtherProfile(api);

  await user.press(await screen.findByRole('button', { name: 'Connect' }));

  expect(await screen.findByRole('button', { name: 'Requested' })).toBeOnTheScreen();
});

test('an incoming request is accepted on the profile', async () => {
  const api = createApi(
    buildProfile({ connectionState: 'incoming' }),
    buildProfile({ connectionState: 'connected' }),
  );
  api.on('POST /me/connection-requests/user-lena/accept', { connectionState: 'connected' });
  const { user } = await renderOtherProfile(api);

  await user.press(await screen.findByRole('button', { name: 'Accept Lena Ortiz' }));

  expect(await screen.findByRole('button', { name: 'Connected' })).toBeOnTheScreen();
});

test('a connection stays when its removal is cancelled', async () => {
  const { user, api } = await renderOtherProfile(createApi(buildProfile({ connectionState: 'connected' })));

  await user.press(await screen.findByRole('button', { name: 'Connected' }));
  await chooseDialogAction(user, 'Cancel');

  expect(api.getRequests('DELETE /users/{userId}/connection')).toHaveLength(0);
});

test('blocking a user leaves their profile', async () => {
  const api = createApi(buildProfile()).on('PUT /users/user-lena/block', null);
  const { user } = await renderOtherProfile(api);

  await user.press(await screen.findByRole('button', { name: 'Profile options' }));
  await chooseDialogAction(user, 'Block Lena Ortiz');
  await chooseDialogAction(user, 'Block');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Feed'));
});

test('the menu opens Settings when the own profile fails to load', async () => {
  const { user } = await renderScreen('OwnProfile', { api: createApi(apiError(403, 'forbidden')) });

  await user.press(await screen.findByRole('button', { name: 'Menu' }));
  await chooseDialogAction(user, 'Settings');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Settings'));
});

test.each([
  [true, 1],
  [false, 0],
])('with isModerator %s the menu has %i Admin Queue entries', async (isModerator, expectedCount) => {
  const api = createApi(buildProfile(buildCurrentUser()));
  const { user } = await renderScreen('OwnProfile', { api, account: buildAccount({ isModerator }) });

  await user.press(await screen.findByRole('button', { name: 'Menu' }));

  await screen.findByRole('button', { name: 'Settings' });
  expect(screen.queryAllByRole('button', { name: 'Admin Queue' })).toHaveLength(expectedCount);
});

test('a chosen video becomes the demo reel', async () => {
  const video = buildPost({ id: 'post-7', caption: 'Showreel', media: [buildMedia({ kind: 'video' })] });
  const api = new FakeApi().on('GET /users/{userId}/posts', buildPage([video])).on('PUT /me/demo-reel', null);
  const { user } = await renderScreen('DemoReel', { api });

  await user.press(await screen.findByRole('button', { name: 'Showreel' }));
  await chooseDialogAction(user, 'Use this video');

  await waitFor(() => expect(api.getLastRequest('PUT /me/demo-reel')?.body).toEqual({ postId: 'post-7' }));
});
