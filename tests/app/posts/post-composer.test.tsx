import { screen, waitFor } from '@testing-library/react-native';

import { loadDraft } from '@/lib/storage/drafts';

import { simulateRestart } from '../support/app-state';
import { buildMedia, buildPage, buildPickedMedia, buildUser } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi, networkError, timeoutError } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildPost } from './builders';

const privateGroup = { id: 'group-1', name: 'LA Gaffers', visibility: 'private' };

async function renderComposer(options = {}) {
  const api = new FakeApi()
    .on('POST /posts', buildPost())
    .on('POST /media', buildMedia())
    .on('GET /posts/{postId}', buildPost())
    .on('GET /groups', buildPage([privateGroup]))
    .on('GET /groups/{groupId}', privateGroup);
  const { user, services } = await renderScreen('PostComposer', { api, ...options });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  const fillField = async (label, text) => user.paste(await screen.findByLabelText(label), text);

  async function addPhoto() {
    services.mediaPicker.pickMedia.mockResolvedValue([buildPickedMedia()]);
    await pressButton('Photos');
    await chooseDialogAction(user, 'Choose from library');
    await screen.findByText('Cover');
  }

  async function publishPost() {
    await pressButton('Post');
    await waitFor(() => expect(getCurrentRoute().name).toBe('PostDetail'));
    return api.getLastRequest('POST /posts').body;
  }

  return { api, user, pressButton, fillField, addPhoto, publishPost };
}

test('a text post is published and opened', async () => {
  const { fillField, publishPost } = await renderComposer();

  await fillField('Caption', '  Wrapped! ');

  expect(await publishPost()).toEqual({
    kind: 'post',
    caption: 'Wrapped!',
    mediaKeys: [],
    poll: null,
    groupId: null,
    isPortfolio: false,
  });
});

test('an empty post is refused', async () => {
  const { pressButton } = await renderComposer();

  await pressButton('Post');

  expect(await screen.findByText('Write something or add a photo.')).toBeOnTheScreen();
});

test('a photo needs no caption', async () => {
  const { addPhoto, publishPost } = await renderComposer();

  await addPhoto();

  expect(await publishPost()).toMatchObject({ caption: '', mediaKeys: ['media-1'] });
});

test('a photo for a private group cannot join the portfolio', async () => {
  const { addPhoto } = await renderComposer({ params: { groupId: 'group-1' } });

  await addPhoto();

  expect(screen.queryByText('Add to portfolio')).toBeNull();
});

test('a post goes to the chosen group', async () => {
  const { user, pressButton, fillField, publishPost } = await renderComposer();
  await fillField('Caption', 'Spare stands?');

  await pressButton('Post to Everyone');
  await user.press(await screen.findByRole('radio', { name: /LA Gaffers/ }));

  expect(await publishPost()).toMatchObject({ groupId: 'group-1' });
});

test('a poll is sent without its blank options', async () => {
  const { pressButton, fillField, publishPost } = await renderComposer();
  await pressButton('Poll');
  await pressButton('Add option');

  await fillField('Question', 'Which lens?');
  await fillField('Option 1', '35 mm');
  await fillField('Option 3', '50 mm');

  expect((await publishPost()).poll).toEqual({ options: ['35 mm', '50 mm'], durationHours: 24 });
});

test('a poll needs two options', async () => {
  const { pressButton, fillField } = await renderComposer();
  await pressButton('Poll');
  await fillField('Option 1', '35 mm');

  await pressButton('Post');

  expect(await screen.findByText('Give people at least two options.')).toBeOnTheScreen();
});

test('a suggested person completes a mention', async () => {
  const { api, user, pressButton } = await renderComposer();
  api.on('GET /users', buildPage([buildUser()]));

  await user.type(await screen.findByLabelText('Caption'), 'By @le');
  await pressButton('Mention Lena Ortiz, @lena.dp');

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('By @lena.dp ');
});

test('a retry after a timeout repeats the idempotency key', async () => {
  const { api, pressButton, fillField, publishPost } = await renderComposer();
  api.on('POST /posts', timeoutError, buildPost());
  await fillField('Caption', 'Wrapped!');
  await pressButton('Post');
  await screen.findByText(/too long/);

  await publishPost();

  const [firstKey, secondKey] = api
    .getRequests('POST /posts')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

describe('after a failed publish request', () => {
  const CANCELLATION_ROUTE = 'POST /post-cancellations';

  async function failPublishing(failure = timeoutError) {
    const composer = await renderComposer();
    composer.api.on('POST /posts', failure, buildPost()).on(CANCELLATION_ROUTE, { deletedPostId: 'post-1' });
    await composer.fillField('Caption', 'Wrapped!');
    await composer.addPhoto();
    await composer.pressButton('Post');
    await waitFor(() => expect(composer.api.getRequests('POST /posts')).toHaveLength(1));
    const idempotencyKey = composer.api.getLastRequest('POST /posts').headers['Idempotency-Key'];
    return { ...composer, idempotencyKey };
  }

  test('an edited post cancels the request and uses a new key', async () => {
    const { api, fillField, publishPost, idempotencyKey } = await failPublishing();
    await fillField('Caption', 'Wrapped at last!');

    await publishPost();

    expect(api.getLastRequest(CANCELLATION_ROUTE).body).toEqual({ idempotencyKey });
    expect(api.getLastRequest('POST /posts').headers['Idempotency-Key']).not.toBe(idempotencyKey);
  });

  test('an edited post uploads its photos again', async () => {
    const { api, fillField, publishPost } = await failPublishing();
    api.on('POST /media', buildMedia({ key: 'media-2' }));

    await fillField('Caption', 'Wrapped at last!');

    expect(await publishPost()).toMatchObject({ mediaKeys: ['media-2'] });
  });

  test('Discard cancels the request', async () => {
    const { api, user, pressButton, idempotencyKey } = await failPublishing();

    await pressButton('Close');
    await chooseDialogAction(user, 'Discard');

    await waitFor(() => expect(loadDraft('post')).toBeUndefined());
    expect(api.getLastRequest(CANCELLATION_ROUTE).body).toEqual({ idempotencyKey });
  });

  test('the draft stays when the cancellation fails', async () => {
    const { api, user, pressButton } = await failPublishing();
    api.on(CANCELLATION_ROUTE, networkError);

    await pressButton('Close');
    await chooseDialogAction(user, 'Discard');

    await screen.findByText("You're offline.");
    expect(loadDraft('post')).toMatchObject({ caption: 'Wrapped!' });
  });

  test('a retry after a restart repeats the idempotency key', async () => {
    const { idempotencyKey } = await failPublishing();
    await simulateRestart();
    const { api, publishPost } = await renderComposer();
    await screen.findByText('This post may already be published');

    await publishPost();

    expect(api.getLastRequest('POST /posts').headers['Idempotency-Key']).toBe(idempotencyKey);
  });

  test('a refused request needs no cancellation', async () => {
    const { api, fillField, publishPost } = await failPublishing(apiError(429, 'rate_limited'));
    await fillField('Caption', 'Wrapped at last!');

    await publishPost();

    expect(api.getRequests(CANCELLATION_ROUTE)).toEqual([]);
  });
});

test('a draft with a photo survives a restart', async () => {
  const { fillField, addPhoto } = await renderComposer();
  await fillField('Caption', 'Half a thought');
  await addPhoto();

  await simulateRestart();
  const { publishPost } = await renderComposer();

  expect(await publishPost()).toMatchObject({ caption: 'Half a thought', mediaKeys: ['media-1'] });
});

test('publishing is blocked offline', async () => {
  await renderComposer({ isOnline: false });

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('Video hands over to the video composer with the group', async () => {
  const { pressButton } = await renderComposer({ params: { groupId: 'group-1' } });

  await pressButton('Video');

  expect(getCurrentRoute()).toEqual({ name: 'ReelComposer', params: { kind: 'post', groupId: 'group-1' } });
});

test('Video moves the typed caption to the draft of the video', async () => {
  const { fillField, pressButton } = await renderComposer();
  await fillField('Caption', 'Night three');

  await pressButton('Video');

  await waitFor(() => expect(loadDraft('video:post:')).toMatchObject({ caption: 'Night three' }));
  expect(loadDraft('post')).toBeUndefined();
});
