import type { InfiniteData } from '@tanstack/react-query';

import type { FeedPage, Post } from '@/lib/api/generated';
import { getPostQueryKey, listFeedInfiniteQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations, updateCachedEntity } from '@/lib/query/cache-updates';
import { flattenPages, type Page } from '@/lib/query/pagination';
import { prependCachedItem } from '@/lib/query/prepend-cached-item';
import { queryClient } from '@/lib/query/query-client';

/** Stores the server's copy of `post` in its detail query and in every list that has it. */
export function updateCachedPost(post: Post): void {
  updateCachedEntity<Post>(post.id, post);
  queryClient.setQueryData(getPostQueryKey({ path: { postId: post.id } }), post);
}

/** Shows a post that the user has just published in its detail screen, the feed and the other lists. */
export function addCachedPost(post: Post): void {
  updateCachedPost(post);
  prependCachedItem(listFeedInfiniteQueryKey(), post);
  void invalidateOperations('listUserPosts', 'listGroupPosts', 'listTagPosts', 'listReels');
}

const POST_LIST_OPERATIONS = [
  'listFeed',
  'listUserPosts',
  'listGroupPosts',
  'listTagPosts',
  'listReels',
  'searchPosts',
];

function listPromotedPosts(): Post[] {
  const pages = queryClient.getQueryData<InfiniteData<FeedPage>>(listFeedInfiniteQueryKey())?.pages ?? [];
  return pages
    .flatMap((page) => page.placements)
    .flatMap((placement) => (placement.type === 'promotion' ? placement.post : []));
}

export function findCachedPost(postId: string): Post | undefined {
  return POST_LIST_OPERATIONS.flatMap((operation) =>
    queryClient.getQueriesData<InfiniteData<Page<Post>>>({ queryKey: [{ _id: operation, _infinite: true }] }),
  )
    .flatMap(([, data]) => flattenPages(data))
    .concat(listPromotedPosts())
    .find((post) => post.id === postId);
}

export function changeCachedCommentCount(postId: string, difference: number): void {
  const post =
    queryClient.getQueryData<Post>(getPostQueryKey({ path: { postId } })) ?? findCachedPost(postId);
  if (post) updateCachedEntity<Post>(postId, { commentCount: post.commentCount + difference });
}
