import type { ReactElement } from 'react';

import { AdCard } from '@/app/ads/ad-card';
import { getPostLayout, PostCard } from '@/components/posts/post-card';
import type { FeedPage, FeedPlacement, Post } from '@/lib/api/generated';
import type { Page } from '@/lib/query/pagination';

/** A row of the feed. `id` is its list key. */
export type FeedItem = { id: string } & ({ type: 'post'; post: Post } | FeedPlacement);

export function toFeedPage({ items, placements, nextCursor }: FeedPage): Page<FeedItem> {
  const feedItems = items.flatMap((post): FeedItem[] => [
    { id: post.id, type: 'post', post },
    ...placements
      .filter(({ afterPostId }) => afterPostId === post.id)
      .map((placement) => ({ ...placement, id: `${placement.type}-after-${post.id}` })),
  ]);
  return { items: feedItems, nextCursor };
}

export function getFeedItemPost(item: FeedItem): Post | null {
  return item.type === 'ad' ? null : item.post;
}

export function getFeedItemLayout(item: FeedItem): string {
  return item.type === 'ad' ? 'ad' : getPostLayout(item.post);
}

export function renderFeedItem(item: FeedItem): ReactElement {
  if (item.type === 'ad') return <AdCard ad={item.ad} offerToken={item.offerToken} />;
  return <PostCard post={item.post} isPromoted={item.type === 'promotion'} />;
}
