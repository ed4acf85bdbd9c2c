import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { buildFeedPage, buildPost } from './builders';

const mockOnRender = jest.fn();

// The Profiler sits inside each card's memo boundary, so it reports only the cards that render.
jest.mock('@/components/posts/post-actions', () => {
  const { Profiler } = jest.requireActual('react');
  const { PostActions } = jest.requireActual('@/components/posts/post-actions');
  return {
    PostActions: (props) => (
      <Profiler id={props.post.id} onRender={mockOnRender}>
        <PostActions {...props} />
      </Profiler>
    ),
  };
});

const listRenderedPostIds = () => [...new Set(mockOnRender.mock.calls.map(([postId]) => postId))];

test('a like renders one card', async () => {
  const api = new FakeApi()
    .on('GET /feed', buildFeedPage([buildPost(), buildPost({ id: 'post-2', likeCount: 9 })]))
    .on('PUT /posts/{postId}/like', null);
  const { user } = await renderScreen('Feed', { api });
  const likeButton = await screen.findByLabelText('Like, 4 likes');
  mockOnRender.mockClear();

  await user.press(likeButton);
  // The first render is optimistic, and the second follows the cache update.
  await waitFor(() => expect(mockOnRender.mock.calls.length).toBeGreaterThan(1));

  expect(listRenderedPostIds()).toEqual(['post-1']);
});
