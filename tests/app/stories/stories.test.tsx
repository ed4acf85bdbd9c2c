import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { dropExpiredStories } from '@/app/stories/story-queries';

import { buildFeedPage, buildPost } from '../posts/builders';
import { buildVideoMedia, emitPlayerEvent, getPlayingUris, pressButton } from '../reels/support';
import { buildCurrentUser, buildMedia, buildPage, buildUser } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';

const FAR_FUTURE = '2999-01-01T00:00:00Z';
const LENA = buildUser();
const KENJI = buildUser({ id: 'user-kenji', handle: 'kenji', displayName: 'Kenji Mori' });

function buildStory(caption: string, overrides = {}) {
  const post = buildPost({
    id: caption,
    kind: 'story',
    caption,
    media: [buildMedia()],
    expiresAt: FAR_FUTURE,
  });
  return { ...post, isSeen: false, viewCount: null, ...overrides };
}

/** On a busy machine, `user.press` lasts long enough to count as a hold. */
function tapNextStory() {
  return fireEvent.press(screen.getByRole('button', { name: 'Next story' }));
}

function createApi(stories) {
  const authors = [...new Set(stories.map(({ author }) => author.id))].map((id) => ({
    ...stories.find(({ author }) => author.id === id).author,
    hasUnseenStory: true,
    expiresAt: FAR_FUTURE,
  }));
  return new FakeApi()
    .on('GET /feed', buildFeedPage([]))
    .on('GET /story-authors', buildPage(authors))
    .on('GET /users/{userId}/stories', ({ params }) => ({
      items: stories.filter(({ author }) => author.id === params.userId),
    }))
    .on('PUT /stories/{storyId}/view', null);
}

async function openFromStrip(api, name = "Lena Ortiz's story, new") {
  const view = await renderScreen('Feed', { api });
  await pressButton(view.user, name);
  await screen.findByRole('button', { name: 'Next story' });
  return view;
}

test('without a story, the own circle opens the composer', async () => {
  const { user } = await renderScreen('Feed', { api: createApi([]) });

  await pressButton(user, 'Add to your story');

  expect(getCurrentRoute().name).toBe('StoryComposer');
});

test("a verified author's circle has the badge", async () => {
  const api = createApi([buildStory('Morning', { author: { ...LENA, verified: true } })]);

  await renderScreen('Feed', { api });

  const circle = await screen.findByRole('button', { name: "Lena Ortiz's story, new" });
  expect(within(circle).getByLabelText('Verified')).toBeOnTheScreen();
});

test('the viewer starts at the first unseen story', async () => {
  await openFromStrip(createApi([buildStory('Morning', { isSeen: true }), buildStory('Evening')]));

  expect(screen.getByLabelText('Story 2 of 2')).toBeOnTheScreen();
});

test('a tap moves to the next story, then to the next author', async () => {
  const stories = [buildStory('Morning'), buildStory('Evening'), buildStory('Wrap', { author: KENJI })];
  await openFromStrip(createApi(stories));

  await tapNextStory();
  expect(screen.getByText('Evening')).toBeOnTheScreen();

  await tapNextStory();
  expect(await screen.findByText('Wrap')).toBeOnTheScreen();
});

test('after the last story the viewer closes and the ring shows as seen', async () => {
  await openFromStrip(createApi([buildStory('Morning')]));

  await tapNextStory();

  expect(await screen.findByRole('button', { name: "Lena Ortiz's story, seen" })).toBeOnTheScreen();
});

test('a photo advances by itself once it has loaded', async () => {
  await openFromStrip(createApi([buildStory('Morning'), buildStory('Evening')]));

  await fireEvent(screen.getByTestId('story-photo'), 'load', { nativeEvent: {} });

  expect(await screen.findByText('Evening')).toBeOnTheScreen();
});

test('a video advances when it ends', async () => {
  await openFromStrip(
    createApi([buildStory('Morning', { media: [buildVideoMedia()] }), buildStory('Evening')]),
  );
  await waitFor(() => expect(getPlayingUris()).toHaveLength(1));

  await emitPlayerEvent('playToEnd');

  expect(screen.getByText('Evening')).toBeOnTheScreen();
});

test('holding pauses a video', async () => {
  await openFromStrip(createApi([buildStory('Morning', { media: [buildVideoMedia()] })]));
  await waitFor(() => expect(getPlayingUris()).toHaveLength(1));

  await fireEvent(screen.getByRole('button', { name: 'Next story' }), 'pressIn');

  expect(getPlayingUris()).toEqual([]);
});

test("a story's post id opens the viewer at that story", async () => {
  const stories = [buildStory('Morning'), buildStory('Evening')];
  const api = createApi(stories).on('GET /posts/{postId}', stories[1]);

  await renderScreen('PostDetail', { api, params: { postId: 'Evening' } });

  expect(await screen.findByLabelText('Story 2 of 2')).toBeOnTheScreen();
});

test('Report opens the report form for the story', async () => {
  const { user } = await openFromStrip(createApi([buildStory('Morning')]));

  await pressButton(user, 'Story options');
  await chooseDialogAction(user, 'Report');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'Report',
      params: { subjectType: 'post', subjectId: 'Morning' },
    }),
  );
});

test('blocking the author closes the viewer', async () => {
  const { user } = await openFromStrip(
    createApi([buildStory('Morning')]).on('PUT /users/{userId}/block', null),
  );

  await pressButton(user, 'Story options');
  await chooseDialogAction(user, 'Block Lena Ortiz');
  await chooseDialogAction(user, 'Block');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Feed'));
});

test('the author sees who viewed', async () => {
  const api = createApi([buildStory('Morning', { author: buildCurrentUser(), viewCount: 1 })]);
  const { user } = await openFromStrip(
    api.on('GET /stories/{storyId}/viewers', buildPage([KENJI])),
    'View your story',
  );

  await pressButton(user, '1 view');

  expect(await screen.findByText('Kenji Mori')).toBeOnTheScreen();
});

test('deleting the only story closes the viewer and empties the own circle', async () => {
  const api = createApi([buildStory('Morning', { author: buildCurrentUser(), viewCount: 0 })]);
  const { user } = await openFromStrip(api.on('DELETE /posts/{postId}', null), 'View your story');
  api.on('GET /story-authors', buildPage([]));

  await pressButton(user, 'Delete story');
  await chooseDialogAction(user, 'Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Feed'));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'View your story' })).toBeNull());
});

test('an expired story leaves the cached strip while offline', async () => {
  const authors = [
    { ...LENA, hasUnseenStory: true, expiresAt: '2020-01-01T00:00:00Z' },
    { ...KENJI, hasUnseenStory: true, expiresAt: FAR_FUTURE },
  ];
  const { services } = await renderScreen('Feed', {
    api: createApi([]).on('GET /story-authors', buildPage(authors)),
  });
  await screen.findByText('lena.dp');
  await act(() => services.connectivity.setOnline(false));

  await act(dropExpiredStories);

  await waitFor(() => expect(screen.queryByText('lena.dp')).toBeNull());
  expect(screen.getByText('kenji')).toBeOnTheScreen();
});
