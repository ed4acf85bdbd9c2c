import { screen, waitFor } from '@testing-library/react-native';

import { buildFeedPage } from '../posts/builders';
import { simulateRestart } from '../support/app-state';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, networkError, timeoutError } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildOwnReel, createComposerApi, openComposer, pressButton, publishReel } from './support';

function createApi(...createPostReplies) {
  return createComposerApi()
    .on('GET /feed', buildFeedPage([]))
    .on('POST /posts', ...createPostReplies)
    .on('POST /post-cancellations', { deletedPostId: 'reel-1' });
}

async function startUpload(api) {
  const view = await openComposer({ api });
  await publishReel(view.user);
  return view;
}

async function pressAndConfirm(user, buttonName: string, confirmLabel: string) {
  await pressButton(user, buttonName);
  await chooseDialogAction(user, confirmLabel);
}

function waitForRoute(name: string) {
  return waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

function listPublishKeys(api): string[] {
  return api.getRequests('POST /posts').map(({ headers }) => headers['Idempotency-Key']);
}

function listCancelledKeys(api): string[] {
  return api.getRequests('POST /post-cancellations').map(({ body }) => body.idempotencyKey);
}

test('Discard cancels a request that had no answer', async () => {
  const { user, api } = await startUpload(createApi(timeoutError));
  await screen.findByText('Your reel may not be published');

  await pressAndConfirm(user, 'Discard', 'Discard');

  await waitForRoute('Feed');
  expect(listCancelledKeys(api)).toEqual(listPublishKeys(api));
});

test('Edit draft cancels a request that had no answer before the composer opens', async () => {
  const { user, api } = await startUpload(createApi(timeoutError));

  await pressAndConfirm(user, 'Edit draft', 'Edit');

  await waitForRoute('ReelComposer');
  expect(listCancelledKeys(api)).toEqual(listPublishKeys(api));
});

test('Retry after an abandoned edit sends the file again under a new key', async () => {
  const { user, api } = await startUpload(createApi(timeoutError, buildOwnReel()));
  await pressAndConfirm(user, 'Edit draft', 'Edit');
  await waitForRoute('ReelComposer');
  await pressButton(user, 'Close');
  await pressButton(user, /^Your reel wasn't published/);
  await waitForRoute('Upload');

  await pressButton(user, 'Retry');

  await waitForRoute('PostDetail');
  expect(new Set(listPublishKeys(api)).size).toBe(2);
  expect(api.getRequests('POST /media')).toHaveLength(2);
});

test('the draft stays when the cancellation fails', async () => {
  const api = createApi(timeoutError).on('POST /post-cancellations', networkError);
  const { user, services } = await startUpload(api);

  await pressAndConfirm(user, 'Discard', 'Discard');

  await screen.findByText("You're offline.");
  expect(screen.getByText('Your reel may not be published')).toBeOnTheScreen();
  expect(services.fileStore.releaseFile).not.toHaveBeenCalled();
});

test('a refused request needs no cancellation', async () => {
  const { user, api } = await startUpload(createApi(apiError(422, 'video_too_long')));
  await screen.findByText("Your reel wasn't published");

  await pressAndConfirm(user, 'Discard', 'Discard');

  await waitForRoute('Feed');
  expect(listCancelledKeys(api)).toEqual([]);
});

test('a refused Retry leaves the first request unconfirmed', async () => {
  const { user, api } = await startUpload(createApi(timeoutError, apiError(429, 'rate_limited')));

  await pressButton(user, 'Retry');

  await waitFor(() => expect(listPublishKeys(api)).toHaveLength(2));
  expect(await screen.findByText('Your reel may not be published')).toBeOnTheScreen();
});

test('a request that a restart interrupted is unconfirmed', async () => {
  const { api } = await startUpload(createApi(() => new Promise(() => undefined)));
  await waitFor(() => expect(listPublishKeys(api)).toHaveLength(1));
  await simulateRestart();

  await renderScreen('Feed', { api: createApi(buildOwnReel()) });

  expect(await screen.findByText('Your reel may not be published')).toBeOnTheScreen();
});

test('Edit draft deletes a failed post whose Retry had no answer', async () => {
  const api = createApi(buildOwnReel({ status: 'failed', failureCode: 'processing_timed_out' }))
    .on('POST /posts/{postId}/retry', timeoutError)
    .on('DELETE /posts/{postId}', null);
  const { user } = await startUpload(api);
  await pressButton(user, 'Retry');

  await pressAndConfirm(user, 'Edit draft', 'Edit');

  await waitForRoute('ReelComposer');
  expect(api.getLastRequest('DELETE /posts/{postId}').params.postId).toBe('reel-1');
});
