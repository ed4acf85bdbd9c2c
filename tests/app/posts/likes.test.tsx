import { act, screen, waitFor, within } from '@testing-library/react-native';

import { invalidateOperations } from '@/lib/query/cache-updates';

import { buildPage } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { buildFeedPage, buildPost } from './builders';

const LIKE = 'PUT /posts/{postId}/like';
const UNLIKE = 'DELETE /posts/{postId}/like';

function createFeedApi() {
  const posts = [buildPost(), buildPost({ id: 'post-2', likeCount: 9, caption: 'Wrapped #bts' })];
  return new FakeApi()
    .on('GET /feed', buildFeedPage(posts))
    .on('GET /tagged-posts', buildPage([posts[1]]))
    .on(LIKE, null)
    .on(UNLIKE, null);
}

test('a like shows before the server answers', async () => {
  const { user } = await renderScreen('Feed', { api: createFeedApi().on(LIKE, () => new Promise(() => {})) });

  await user.press(await screen.findByLabelText('Like, 4 likes'));

  expect(screen.getByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
});

test('a failed like is taken back', async () => {
  const { user } = await renderScreen('Feed', {
    api: createFeedApi().on(LIKE, apiError(500, 'internal_error')),
  });

  await user.press(await screen.findByLabelText('Like, 4 likes'));

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Like, 4 likes')).toBeOnTheScreen();
});

test('rapid toggles reach the server one at a time, in order', async () => {
  const firstReply = Promise.withResolvers();
  const api = createFeedApi().on(LIKE, () => firstReply.promise, null);
  const listMethods = () =>
    api.requests.filter(({ path }) => path.endsWith('/like')).map(({ method }) => method);
  const { user } = await renderScreen('Feed', { api });

  await user.press(await screen.findByLabelText('Like, 4 likes'));
  await user.press(screen.getByLabelText('Unlike, 5 likes'));
  await user.press(screen.getByLabelText('Like, 4 likes'));
  expect(listMethods()).toEqual(['PUT']);
  firstReply.resolve(null);

  await waitFor(() => expect(listMethods()).toEqual(['PUT', 'DELETE', 'PUT']));
  expect(screen.getByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
});

test('a list response that predates a like does not undo it', async () => {
  const { user } = await renderScreen('Feed', { api: createFeedApi() });
  await user.press(await screen.findByLabelText('Like, 4 likes'));

  await act(() => invalidateOperations('listFeed'));

  expect(screen.getByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
});

test('a like in one list shows in another', async () => {
  const { user } = await renderScreen('Feed', { api: createFeedApi() });
  await user.press(await screen.findByRole('link', { name: '#bts' }));
  await user.press(await screen.findByLabelText('Like, 9 likes'));

  await user.press(screen.getByLabelText('Back'));

  expect(await within(screen.getByTestId('feed')).findByLabelText('Unlike, 10 likes')).toBeOnTheScreen();
});
