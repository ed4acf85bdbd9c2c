import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFeedPage } from '../posts/builders';
import { simulateRestart } from '../support/app-state';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, networkError, timeoutError } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import {
  buildOwnReel,
  buildVideoMedia,
  createComposerApi,
  openComposer,
  pressButton,
  publishReel,
} from './support';

const waitForever = () => new Promise(() => undefined);

async function startUpload(api = createComposerApi(), params = undefined) {
  const view = await openComposer({ api: api.on('GET /feed', buildFeedPage([])), params });
  await publishReel(view.user);
  return view;
}

function waitForRoute(name: string) {
  return waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

test('publishing leads to the reel once it is processed', async () => {
  await startUpload();

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'PostDetail', params: { postId: 'reel-1' } }),
  );
});

test('a requested demo reel returns to the previous screen', async () => {
  const { api } = await startUpload(createComposerApi(), { isDemoReel: true });

  await waitForRoute('Feed');
  expect(api.getLastRequest('POST /posts').body.isDemoReel).toBe(true);
});

test('an upload shows its progress', async () => {
  const { api } = await startUpload(createComposerApi().on('POST /media', waitForever));
  await screen.findByText('0%');

  await act(() => api.getLastRequest('POST /media').config.onUploadProgress({ progress: 0.42 }));

  expect(screen.getByText('42%')).toBeOnTheScreen();
});

test('an upload finishes while the user browses, without moving them', async () => {
  const response = Promise.withResolvers();
  const { user } = await startUpload(createComposerApi().on('POST /media', () => response.promise));
  await pressButton(user, 'Keep browsing');

  await act(() => response.resolve(buildVideoMedia()));

  expect(await screen.findByText('Your reel is published')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Feed');
});

test('cancelling aborts the request and keeps the draft', async () => {
  const { user, api } = await startUpload(createComposerApi().on('POST /media', waitForever));

  await pressButton(user, 'Cancel upload');

  expect(api.getLastRequest('POST /media').config.signal.aborted).toBe(true);
  expect(screen.getByText('The upload stopped. Your draft is saved.')).toBeOnTheScreen();
});

test('a refused file shows the cause', async () => {
  await startUpload(createComposerApi().on('POST /media', apiError(422, 'media_unreadable')));

  expect(
    await screen.findByText("That file is damaged or in a format we can't read. Choose another."),
  ).toBeOnTheScreen();
});

test('Retry after a lost response repeats the idempotency key and not the upload', async () => {
  const { user, api } = await startUpload(
    createComposerApi().on('POST /posts', timeoutError, buildOwnReel()),
  );

  await pressButton(user, 'Retry');

  await waitForRoute('PostDetail');
  const [firstKey, secondKey] = api
    .getRequests('POST /posts')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
  expect(api.getRequests('POST /media')).toHaveLength(1);
});

test('a failed rendering shows its cause, and Retry renders it again', async () => {
  const api = createComposerApi()
    .on('POST /posts', buildOwnReel({ status: 'failed', failureCode: 'processing_timed_out' }))
    .on('POST /posts/{postId}/retry', buildOwnReel());
  const { user } = await startUpload(api);
  await screen.findByText('That file took too long to process. Try again.');

  await pressButton(user, 'Retry');

  await waitForRoute('PostDetail');
});

test('a lost connection does not end the wait for processing', async () => {
  await startUpload(createComposerApi().on('GET /posts/{postId}', networkError, buildOwnReel()));

  await waitForRoute('PostDetail');
});

test('Edit draft reopens the composer with the same video', async () => {
  const { user } = await startUpload(createComposerApi().on('POST /media', networkError));

  await pressButton(user, 'Edit draft');

  expect(await screen.findByText('0:00 – 0:20 · 20 s of 90 s')).toBeOnTheScreen();
});

test('discarding deletes the failed post and the kept file', async () => {
  const api = createComposerApi()
    .on('POST /posts', buildOwnReel({ status: 'failed', failureCode: 'media_unreadable' }))
    .on('DELETE /posts/{postId}', null);
  const { user, services } = await startUpload(api);
  await screen.findByText("Your reel wasn't published");

  await pressButton(user, 'Discard');
  await chooseDialogAction(user, 'Discard');

  await waitForRoute('Feed');
  expect(api.getLastRequest('DELETE /posts/{postId}').params.postId).toBe('reel-1');
  expect(services.fileStore.releaseFile).toHaveBeenCalledTimes(1);
});

test('an upload that a restart interrupted can be retried from the feed', async () => {
  await startUpload(createComposerApi().on('POST /media', waitForever));
  await screen.findByText('Uploading your reel');
  await simulateRestart();
  const { user } = await renderScreen('Feed', {
    api: createComposerApi().on('GET /feed', buildFeedPage([])),
  });

  await user.press((await screen.findAllByRole('button', { name: 'Retry' }))[0]);

  expect(await screen.findByText('Your reel is published')).toBeOnTheScreen();
});

test('a post that was processing during a restart is announced without a tap', async () => {
  await startUpload(createComposerApi().on('GET /posts/{postId}', waitForever));
  await screen.findByRole('button', { name: 'Discard' });
  await simulateRestart();

  await renderScreen('Feed', { api: createComposerApi().on('POST /posts/{postId}/retry', buildOwnReel()) });

  expect(await screen.findByText('Your reel is published')).toBeOnTheScreen();
});
