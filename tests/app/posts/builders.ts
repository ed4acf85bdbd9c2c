import type { Comment, FeedPlacement, Poll, Post } from '@/lib/api/generated';

import { buildUser } from '../support/builders';

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    author: buildUser(),
    group: null,
    kind: 'post',
    status: 'published',
    caption: 'Night three on set.',
    tags: [],
    media: [],
    templateId: null,
    poll: null,
    likeCount: 4,
    commentCount: 0,
    isLiked: false,
    isAuthorFollowed: true,
    isPortfolio: false,
    isDemoReel: false,
    isEdited: false,
    canDelete: false,
    expiresAt: null,
    createdAt: '2027-01-10T12:00:00Z',
    ...overrides,
  };
}

export function buildPoll(overrides: Partial<Poll> = {}): Poll {
  return {
    options: [
      { text: 'Wide', voteCount: 3 },
      { text: 'Close', voteCount: 1 },
    ],
    votedOptionIndex: null,
    closesAt: '2999-01-01T00:00:00Z',
    isClosed: false,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    postId: 'post-1',
    author: buildUser({ id: 'user-kenji', handle: 'kenji', displayName: 'Kenji Mori' }),
    text: 'This is the poster.',
    canDelete: false,
    createdAt: '2027-01-10T13:00:00Z',
    ...overrides,
  };
}

export function buildFeedPage(items: Post[], placements: FeedPlacement[] = []) {
  return { items, placements, nextCursor: null };
}
