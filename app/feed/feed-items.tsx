import type { ReactElement } from 'react';

import { getPostLayout, PostCard } from '@/components/posts/post-card';
import type { Post } from '@/lib/api/generated';
import type { Page } from '@/lib/query/pagination';

/** A row of the feed. `id` is its list key. */
export type FeedItem = { id: string; type: 'post'; post: Post; isPromoted: boolean };

export function toFeedPage({ items, nextCursor }: Page<Post>): Page<FeedItem> {
  return { items: items.map((post) => ({ id: post.id, type: 'post', post, isPromoted: false })), nextCursor };
}

export function getFeedItemPost(item: FeedItem): Post | null {
  return item.post;
}

export function getFeedItemLayout(item: FeedItem): string {
  return getPostLayout(item.post);
}

export function renderFeedItem(item: FeedItem): ReactElement {
  return <PostCard post={item.post} isPromoted={item.isPromoted} />;
}
