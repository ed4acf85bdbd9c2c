import { screen, waitFor } from '@testing-library/react-native';

import { buildCurrentUser, buildMedia, buildPage, buildUser } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi, networkError } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildComment, buildFeedPage, buildPoll, buildPost } from './builders';

const CREATE_COMMENT = 'POST /posts/{postId}/comments';
const ownPost = buildPost({ author: buildCurrentUser(), canDelete: true });

function createApi(post = buildPost(), comments = []) {
  return new FakeApi()
    .on('GET /feed', buildFeedPage([post]))
    .on('GET /posts/{postId}', post)
    .on('GET /posts/{postId}/comments', buildPage(comments));
}

const renderDetail = (api) => renderScreen('PostDetail', { api, params: { postId: 'post-1' } });

async function sendComment(user, text) {
  await user.paste(await screen.findByLabelText('Add a comment'), text);
  await user.press(screen.getByLabelText('Send comment'));
}

test('a post opens from the feed before its own request is answered', async () => {
  const api = createApi().on('GET /posts/{postId}', () => new Promise(() => {}));
  const { user } = await renderScreen('Feed', { api });

  await user.press(await screen.findByLabelText('Comment, 0 comments'));

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('a sent comment is listed and counted, and the input is cleared', async () => {
  const { user } = await renderDetail(createApi().on(CREATE_COMMENT, buildComment({ text: 'Lovely' })));

  await sendComment(user, 'Lovely');

  expect(await screen.findByText('Lovely')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment, 1 comment')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('a comment that fails keeps its text', async () => {
  const { user } = await renderDetail(createApi().on(CREATE_COMMENT, networkError));

  await sendComment(user, 'Lovely');

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Lovely');
});

test('a comment over 1000 characters is not sent', async () => {
  const { user, api } = await renderDetail(createApi());

  await sendComment(user, 'a'.repeat(1001));

  expect(await screen.findByText('Use at most 1000 characters.')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_COMMENT)).toHaveLength(0);
});

test('a deleted comment leaves the list and the count', async () => {
  const api = createApi(buildPost({ commentCount: 1 }), [buildComment({ canDelete: true })]);
  const { user } = await renderDetail(api.on('DELETE /comments/{commentId}', null));

  await user.press(await screen.findByLabelText("Options for Kenji Mori's comment"));
  await chooseDialogAction(user, 'Delete comment');
  await chooseDialogAction(user, 'Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment, 0 comments')).toBeOnTheScreen();
});

test('a vote shows the results', async () => {
  const api = createApi(buildPost({ poll: buildPoll() }));
  api.on('PUT /posts/{postId}/vote', buildPost({ poll: buildPoll({ votedOptionIndex: 1 }) }));
  const { user } = await renderDetail(api);

  await user.press(await screen.findByLabelText('Vote for Close'));

  expect(await screen.findByLabelText('Close, 25%, your vote')).toBeOnTheScreen();
  expect(api.getLastRequest('PUT /posts/{postId}/vote').body).toEqual({ optionIndex: 1 });
});

test('a vote in a poll that has since closed shows the final results', async () => {
  const api = createApi()
    .on(
      'GET /posts/{postId}',
      buildPost({ poll: buildPoll() }),
      buildPost({ poll: buildPoll({ isClosed: true }) }),
    )
    .on('PUT /posts/{postId}/vote', apiError(409, 'poll_closed'));
  const { user } = await renderDetail(api);

  await user.press(await screen.findByLabelText('Vote for Close'));

  expect(await screen.findByText('This poll has closed.')).toBeOnTheScreen();
  expect(await screen.findByText('4 votes · Final results')).toBeOnTheScreen();
});

test('the like count opens the people who liked the post', async () => {
  const liker = buildUser({ id: 'user-tobi', displayName: 'Tobi Adeyemi' });
  const { user } = await renderDetail(createApi().on('GET /posts/{postId}/likes', buildPage([liker])));

  await user.press(await screen.findByText('4 likes'));

  expect(await screen.findByText('Tobi Adeyemi')).toBeOnTheScreen();
});

test('an edited caption shows in the post', async () => {
  const api = createApi(ownPost).on('PATCH /posts/{postId}', ({ body }) => ({ ...ownPost, ...body }));
  const { user } = await renderDetail(api);
  await screen.findByText('No comments yet');
  await user.press(screen.getByLabelText('Post options'));
  await chooseDialogAction(user, 'Edit caption');

  await user.paste(await screen.findByLabelText('Caption'), 'Night four.');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Night four.')).toBeOnTheScreen();
});

test('deleting a post returns to a feed without it', async () => {
  const { user } = await renderDetail(createApi(ownPost).on('DELETE /posts/{postId}', null));
  await screen.findByText('No comments yet');

  await user.press(screen.getByLabelText('Post options'));
  await chooseDialogAction(user, 'Delete');
  await chooseDialogAction(user, 'Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Feed'));
  expect(await screen.findByText('Follow creators to fill your feed.')).toBeOnTheScreen();
});

test('a video that is being processed appears when it is ready', async () => {
  const readyPost = { ...ownPost, media: [buildMedia({ kind: 'video', durationMs: 9000 })] };
  const api = createApi()
    .on('GET /feed', buildFeedPage([]))
    .on('GET /posts/{postId}', { ...readyPost, status: 'uploading' });
  await renderDetail(api);
  await screen.findByText('Processing your video');

  api.on('GET /posts/{postId}', readyPost);

  expect(await screen.findByLabelText('Add a comment')).toBeOnTheScreen();
});

test('a removed post says so, although the feed still has it', async () => {
  await renderDetail(createApi().on('GET /posts/{postId}', apiError(404, 'not_found')));

  expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add a comment')).toBeNull();
});
