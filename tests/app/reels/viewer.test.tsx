import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildComment } from '../posts/builders';
import { buildPage } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildReel, emitPlayerEvent, getPlayers, getPlayingUris, pressButton } from './support';

const PAGE_HEIGHT = Dimensions.get('window').height;
const REELS = ['a', 'b', 'c', 'd', 'e'].map((id) => buildReel(id, { isAuthorFollowed: false }));

async function openViewer(api = new FakeApi(), params = undefined) {
  const view = await renderScreen('ReelViewer', { api: api.on('GET /reels', buildPage(REELS)), params });
  await waitFor(() => expect(getPlayingUris()).toHaveLength(1));
  return view;
}

async function scrollToPage(index: number) {
  const pager = screen.getByTestId('reel-pager');
  const layoutMeasurement = { width: 390, height: PAGE_HEIGHT };
  await fireEvent(pager, 'layout', { nativeEvent: { layout: layoutMeasurement } });
  await fireEvent(pager, 'contentSizeChange', 390, REELS.length * PAGE_HEIGHT);
  await fireEvent.scroll(pager, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * PAGE_HEIGHT },
      contentSize: { width: 390, height: REELS.length * PAGE_HEIGHT },
      layoutMeasurement,
    },
  });
}

test('the first reel plays while the next one preloads', async () => {
  await openViewer();

  expect(getPlayers().map(({ source, playing }) => [source.uri, playing])).toEqual([
    ['http://api.test/media/a/display', true],
    ['http://api.test/media/b/display', false],
  ]);
});

test('paging through five reels uses three players', async () => {
  await openViewer();
  const usedPlayers = new Set();

  for (const [index, { id }] of REELS.entries()) {
    await scrollToPage(index);
    await waitFor(() => expect(getPlayingUris()).toEqual([`http://api.test/media/${id}/display`]));
    getPlayers().forEach((player) => usedPlayers.add(player));
  }

  expect(usedPlayers.size).toBe(3);
});

test('the viewer opens at the given post', async () => {
  await openViewer(new FakeApi().on('GET /posts/{postId}', REELS[3]), { postId: 'd' });

  expect(getPlayingUris()).toEqual(['http://api.test/media/d/display']);
});

test('a tap pauses the reel', async () => {
  const { user } = await openViewer();

  await pressButton(user, "Pause Lena Ortiz's reel");

  await waitFor(() => expect(getPlayingUris()).toEqual([]));
});

test('following an author shows on their other reels', async () => {
  const { user } = await openViewer(new FakeApi().on('PUT /users/{userId}/follow', null));

  await pressButton(user, 'Follow Lena Ortiz');
  await scrollToPage(1);

  expect(await screen.findByRole('button', { name: 'Following Lena Ortiz' })).toBeOnTheScreen();
});

test('Comment opens the comments over the playing reel', async () => {
  const api = new FakeApi().on('GET /posts/{postId}/comments', buildPage([buildComment()]));
  const { user } = await openViewer(api);

  await pressButton(user, /^Comment,/);

  expect(await screen.findByText('This is the poster.')).toBeOnTheScreen();
  expect(api.getLastRequest('GET /posts/{postId}/comments').params).toEqual({ postId: 'a' });
  expect(getPlayingUris()).toEqual(['http://api.test/media/a/display']);
});

test('Share opens the chat picker and stops the video', async () => {
  const { user } = await openViewer();

  await pressButton(user, 'Share');

  expect(getCurrentRoute()).toEqual({ name: 'Share', params: { subjectType: 'post', subjectId: 'a' } });
  expect(getPlayingUris()).toEqual([]);
});

test('a video that fails can be played again', async () => {
  const { user } = await openViewer();
  await emitPlayerEvent('statusChange', { status: 'error' });

  await pressButton(user, 'Play again');

  await waitFor(() => expect(getPlayingUris()).toEqual(['http://api.test/media/a/display']));
});

test('a removed video says so', async () => {
  const api = new FakeApi().on('GET /posts/{postId}', apiError(404, 'not_found'));

  await renderScreen('ReelViewer', { api, params: { postId: 'a' } });

  expect(await screen.findByText("This video isn't available")).toBeOnTheScreen();
});
