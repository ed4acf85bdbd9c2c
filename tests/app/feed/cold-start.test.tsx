import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildFeedPage, buildPost } from '../posts/builders';
import { simulateRestart } from '../support/app-state';
import { buildAccount, buildConfig, buildMedia } from '../support/builders';
import { apiError, FakeApi, networkError, noResponse } from '../support/fake-api';
import { renderApp } from '../support/render';

const CAPTION = 'Night three on set.';

function createFeedApi(signature: string) {
  const url = `http://api.test/media/media-1?signature=${signature}`;
  const post = buildPost({ caption: CAPTION, media: [buildMedia({ url, cardUrl: url, thumbnailUrl: url })] });
  return new FakeApi()
    .on('GET /me', buildAccount())
    .on('GET /config', buildConfig())
    .on('GET /feed', buildFeedPage([post]));
}

function createExpiredTokenApi(refreshReply) {
  return new FakeApi().on('GET .*', apiError(401, 'unauthenticated')).on('POST /auth/refresh', refreshReply);
}

/** Returns the props that expo-image's native view receives for the post's photo. */
function getPhotoProps() {
  const [image] = screen.container.queryAll(({ props }) => props.recyclingKey === 'media-1');
  return { ...image.props.source[0], cachePolicy: image.props.cachePolicy };
}

beforeEach(async () => {
  await renderApp(createFeedApi('expired'));
  await waitFor(async () => expect(await AsyncStorage.getItem('account:query-cache')).toContain(CAPTION));
  await simulateRestart();
});

test('the stored feed shows before any response', async () => {
  const api = new FakeApi().on('GET .*', noResponse);

  await renderApp(api);

  expect(await screen.findByText(CAPTION)).toBeOnTheScreen();
  expect(api.getRequests('GET /feed')).toHaveLength(1);
});

test.each([
  ['is pending', noResponse],
  ['has failed', networkError],
])('the stored feed shows when the refresh of an expired access token %s', async (_state, refreshReply) => {
  const api = createExpiredTokenApi(refreshReply);

  await renderApp(api);

  await waitFor(() => expect(api.getRequests('POST /auth/refresh')).not.toHaveLength(0));
  expect(await screen.findByText(CAPTION)).toBeOnTheScreen();
});

test('the stored feed shows offline, without a request', async () => {
  const api = new FakeApi();

  await renderApp(api, { isOnline: false });

  expect(await screen.findByText(CAPTION)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('a stored photo with an expired URL has the disk cache key of the same photo with a new URL', async () => {
  await renderApp(new FakeApi(), { isOnline: false });
  await screen.findByText(CAPTION);
  const { uri, cacheKey, cachePolicy } = getPhotoProps();
  await simulateRestart();

  await renderApp(createFeedApi('new'));

  await waitFor(() => expect(getPhotoProps().uri).toContain('signature=new'));
  expect(uri).toContain('signature=expired');
  expect(cacheKey).toMatch(/^media-1:/);
  expect([getPhotoProps().cacheKey, cachePolicy]).toEqual([cacheKey, 'memory-disk']);
});
