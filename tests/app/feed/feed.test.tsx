import { act, screen, within } from '@testing-library/react-native';

import { listFeedQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/query/query-client';

import { buildFeedPage, buildPost } from '../posts/builders';
import { buildMedia, buildPage, buildUser } from '../support/builders';
import { FakeApi, timeoutError } from '../support/fake-api';
import { renderScreen } from '../support/render';

const oldPost = buildPost();
const newPost = buildPost({ id: 'post-2', caption: 'Just wrapped.' });
const createApi = (...posts) => new FakeApi().on('GET /feed', buildFeedPage(posts));

function checkForNewPosts() {
  return act(() => queryClient.refetchQueries({ queryKey: listFeedQueryKey({ query: { limit: 3 } }) }));
}

test('the feed is painted with one request', async () => {
  const { api } = await renderScreen('Feed', { api: createApi(oldPost) });

  expect(await screen.findByText('Night three on set.')).toBeOnTheScreen();
  expect(api.getRequests('GET /feed')).toHaveLength(1);
});

test('a failed feed can be retried', async () => {
  const { user } = await renderScreen('Feed', {
    api: new FakeApi().on('GET /feed', timeoutError, buildFeedPage([oldPost])),
  });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Night three on set.')).toBeOnTheScreen();
});

test('a newer post joins the list only when "New posts" is pressed', async () => {
  const { api, user } = await renderScreen('Feed', { api: createApi(oldPost) });
  await screen.findByText('Night three on set.');
  api.on('GET /feed', buildFeedPage([newPost, oldPost]));

  await checkForNewPosts();
  const prompt = await screen.findByLabelText('New posts');
  expect(screen.queryByText('Just wrapped.')).toBeNull();
  await user.press(prompt);

  expect(await screen.findByText('Just wrapped.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New posts')).toBeNull();
});

test('only the first video on screen plays', async () => {
  const buildVideoPost = (id) =>
    buildPost({ id, media: [buildMedia({ key: id, kind: 'video', durationMs: 9000 })] });
  await renderScreen('Feed', { api: createApi(buildVideoPost('a'), buildVideoPost('b')) });

  expect(await within(await screen.findByTestId('post-a')).findByLabelText(/^Turn sound/)).toBeOnTheScreen();
  expect(within(screen.getByTestId('post-b')).queryByLabelText(/^Turn sound/)).toBeNull();
});

describe('an empty feed', () => {
  async function followSuggestion() {
    const person = {
      ...buildUser(),
      isFollowing: false,
      disciplines: [],
      skills: [],
      ageMin: null,
      ageMax: null,
    };
    const api = createApi().on('GET /me/follow-suggestions', buildPage([person]), buildPage([]));
    const { user } = await renderScreen('Feed', { api });
    const followButton = await screen.findByRole('button', { name: /^Follow Lena/ });
    api.on('PUT /users/{userId}/follow', null).on('GET /feed', buildFeedPage([oldPost]));
    await user.press(followButton);
    await screen.findByText('Night three on set.');
    return user;
  }

  test('keeps its suggestions after a follow fills it', async () => {
    await followSuggestion();

    expect(screen.getByRole('button', { name: /^(Unfollow|Following)/ })).toBeOnTheScreen();
  });

  test('drops its prompt on "Show my feed"', async () => {
    const user = await followSuggestion();

    await user.press(screen.getByRole('button', { name: 'Show my feed' }));

    expect(screen.queryByText('Follow creators to fill your feed.')).toBeNull();
  });
});
