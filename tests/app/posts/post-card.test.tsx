import { fireEvent, screen } from '@testing-library/react-native';

import { PostCard } from '@/components/posts/post-card';

import { buildCurrentUser, buildMedia, buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderComponent } from '../support/render';
import { buildPoll, buildPost } from './builders';

const renderCard = (overrides, api = new FakeApi()) =>
  renderComponent(<PostCard post={buildPost(overrides)} />, { api });

const video = buildMedia({ kind: 'video', durationMs: 84_000 });
const ownPost = { author: buildCurrentUser(), canDelete: true };

async function listMenuActions(user) {
  await user.press(await screen.findByLabelText('Post options'));
  const labels = [
    'Edit caption',
    'Add to portfolio',
    'Use as demo reel',
    'Promote',
    'Delete',
    'Report',
    'Remove from group',
  ];
  await screen.findByLabelText('Close');
  return labels.filter((label) => screen.queryByText(label));
}

test('a hashtag opens its posts', async () => {
  const { user } = await renderCard(
    { caption: 'Haze #BTS' },
    new FakeApi().on('GET /tagged-posts', buildPage([])),
  );

  await user.press(await screen.findByRole('link', { name: '#BTS' }));

  expect(getCurrentRoute()).toEqual({ name: 'TagPosts', params: { tag: 'bts' } });
});

test('"more" shows the rest of a long caption', async () => {
  const { user } = await renderCard({ caption: `${'Haze. '.repeat(40)}The end.`, media: [buildMedia()] });
  expect(screen.queryByText(/The end/)).toBeNull();

  await user.press(await screen.findByText('more'));

  expect(screen.getByText(/The end/)).toBeOnTheScreen();
});

test('a tap on a photo opens the viewer', async () => {
  const { user } = await renderCard({ media: [buildMedia()] });

  await user.press(await screen.findByLabelText('Photo 1 of 1'));

  expect(await screen.findByLabelText('Close')).toBeOnTheScreen();
});

test('a double tap on a photo likes the post', async () => {
  await renderCard({ media: [buildMedia()] }, new FakeApi().on('PUT /posts/{postId}/like', null));
  const photo = await screen.findByLabelText('Photo 1 of 1');

  await fireEvent.press(photo);
  await fireEvent.press(photo);

  expect(await screen.findByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
});

test('a promoted post says so', async () => {
  await renderComponent(<PostCard post={buildPost()} isPromoted />);

  expect(await screen.findByText('Promoted')).toBeOnTheScreen();
});

test('a closed poll shows its results to someone who did not vote', async () => {
  await renderCard({ poll: buildPoll({ isClosed: true }) });

  expect(await screen.findByLabelText('Wide, 75%')).toBeOnTheScreen();
  expect(screen.getByText('4 votes · Final results')).toBeOnTheScreen();
});

test('a failed video names the cause', async () => {
  await renderCard({
    ...ownPost,
    status: 'failed',
    failureCode: 'processing_timed_out',
    media: [video],
  });

  expect(await screen.findByText(/^It took too long to process/)).toBeOnTheScreen();
});

test('Retry processes a failed video again', async () => {
  const post = buildPost({ ...ownPost, status: 'failed', media: [video] });
  const api = new FakeApi().on('POST /posts/{postId}/retry', { ...post, status: 'uploading' });
  const { user } = await renderCard(post, api);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Processing your video')).toBeOnTheScreen();
});

test.each([
  [
    'an own video',
    { ...ownPost, media: [video] },
    ['Edit caption', 'Add to portfolio', 'Use as demo reel', 'Promote', 'Delete'],
  ],
  ['an own text post', ownPost, ['Edit caption', 'Promote', 'Delete']],
  [
    'an own video in a private group',
    { ...ownPost, media: [video], group: { id: 'group-1', name: 'Gaffers', isPrivate: true } },
    ['Edit caption', 'Delete'],
  ],
  ["a post in the user's group", { canDelete: true }, ['Report', 'Remove from group']],
])('the menu of %s offers what applies to it', async (_name, overrides, expectedActions) => {
  const { user } = await renderCard(overrides);

  expect(await listMenuActions(user)).toEqual(expectedActions);
});
